from fastapi import APIRouter, Response

from twodown.billing import service
from twodown.billing.schemas import (
    AppleNotificationCreate,
    EntitlementRead,
    PurchaseCreate,
    StoreList,
)
from twodown.context import CurrentContext
from twodown.devices.auth import CurrentDevice

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/stores")
async def list_stores(context: CurrentContext) -> StoreList:
    """List the stores whose purchases this server can verify. The app sells through no other."""
    return StoreList(stores=list(context.integrations.purchase_verifiers))


@router.get("/entitlement")
async def get_entitlement(context: CurrentContext, device: CurrentDevice) -> EntitlementRead:
    return await service.get_entitlement(context.session, device.id)


@router.post("/purchases")
async def register_purchase(
    context: CurrentContext, device: CurrentDevice, body: PurchaseCreate
) -> EntitlementRead:
    """Verify a new or restored purchase and link it to this device. Idempotent."""
    await context.rate_limiter.consume("purchase", context.settings.purchase_rate_limit, device.id)
    return await service.register_purchase(context, device.id, body)


@router.post("/apple-notifications", response_class=Response)
async def receive_apple_notification(
    context: CurrentContext, body: AppleNotificationCreate
) -> None:
    """Receive App Store Server Notifications V2. The signature is the authentication."""
    await service.apply_apple_notification(context, body.signed_payload)
