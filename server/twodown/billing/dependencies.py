from twodown.billing.errors import SubscriptionRequiredError
from twodown.billing.service import get_entitlement
from twodown.context import CurrentContext
from twodown.devices.auth import CurrentDevice


async def require_entitlement(context: CurrentContext, device: CurrentDevice) -> None:
    """Refuse a device that has no active subscription or trial."""
    entitlement = await get_entitlement(context.session, device.id)
    if not entitlement.active:
        raise SubscriptionRequiredError
