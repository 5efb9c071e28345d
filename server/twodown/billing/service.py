from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from twodown.billing.apple import AppleVerifier
from twodown.billing.errors import StoreNotConfiguredError
from twodown.billing.models import AppleNotification, Entitlement, Subscription
from twodown.billing.schemas import EntitlementRead, PurchaseCreate
from twodown.billing.subscriptions import filter_not_replaced, save_subscription
from twodown.clock import get_current_time
from twodown.context import Context

MAX_DEVICE_COUNT = 5


async def get_entitlement(session: AsyncSession, device_id: UUID) -> EntitlementRead:
    """Describe the device's active subscription that lasts longest, or else its latest one."""
    subscriptions = await session.scalars(
        select(Subscription)
        .join(Entitlement)
        .where(Entitlement.device_id == device_id, filter_not_replaced())
    )
    current_time = get_current_time()
    subscription = max(
        subscriptions,
        key=lambda candidate: (candidate.is_active(current_time), candidate.access_expires_at),
        default=None,
    )
    if subscription is None:
        return EntitlementRead()
    return EntitlementRead(
        active=subscription.is_active(current_time),
        trial=subscription.is_trial,
        expires_at=subscription.access_expires_at,
        plan=subscription.plan,
        store=subscription.store,
        will_renew=subscription.will_renew,
    )


async def register_purchase(
    context: Context, device_id: UUID, body: PurchaseCreate
) -> EntitlementRead:
    verifier = context.integrations.purchase_verifiers.get(body.store)
    if verifier is None:
        raise StoreNotConfiguredError
    # Returns the database connection to the pool while the store answers.
    await context.commit()
    purchase = await verifier.verify_purchase(body.proof)

    subscription = await save_subscription(context.session, purchase)
    await link_device(context.session, subscription.id, device_id)
    entitlement = await get_entitlement(context.session, device_id)
    await context.commit()
    return entitlement


async def link_device(session: AsyncSession, subscription_id: UUID, device_id: UUID) -> None:
    """Link the device, and unlink all but the MAX_DEVICE_COUNT most recently linked."""
    linked_at = datetime.now(UTC)
    await session.execute(
        insert(Entitlement)
        .values(subscription_id=subscription_id, device_id=device_id, linked_at=linked_at)
        .on_conflict_do_update(
            index_elements=[Entitlement.device_id, Entitlement.subscription_id],
            set_={"linked_at": linked_at},
        )
    )
    excess_device_ids = (
        select(Entitlement.device_id)
        .where(Entitlement.subscription_id == subscription_id)
        .order_by(Entitlement.linked_at.desc())
        .offset(MAX_DEVICE_COUNT)
    )
    await session.execute(
        delete(Entitlement).where(
            Entitlement.subscription_id == subscription_id,
            Entitlement.device_id.in_(excess_device_ids),
        )
    )


async def apply_apple_notification(context: Context, signed_payload: str) -> None:
    verifier = context.integrations.purchase_verifiers.get("apple")
    if not isinstance(verifier, AppleVerifier):
        raise StoreNotConfiguredError
    notification = await verifier.verify_notification(signed_payload)

    inserted_id = await context.session.scalar(
        insert(AppleNotification)
        .values(id=notification.id, received_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(AppleNotification.id)
    )
    if inserted_id and notification.purchase:
        await save_subscription(context.session, notification.purchase)
    await context.commit()
