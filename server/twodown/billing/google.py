"""Google Play subscriptions, for which purchases.subscriptionsv2.get is authoritative."""

from dataclasses import dataclass
from datetime import UTC, datetime

import structlog

from twodown.billing.errors import InvalidPurchaseError, StoreUnavailableError
from twodown.billing.google_api import GooglePlayApi
from twodown.billing.verification import Renewal, VerifiedPurchase, get_plan

logger = structlog.get_logger()

# Each of these grants access until the line item's expiryTime.
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


@dataclass(frozen=True)
class GoogleVerifier:
    api: GooglePlayApi
    accepts_test_purchases: bool

    async def verify_purchase(self, proof: str) -> VerifiedPurchase:
        requested_at = datetime.now(UTC)
        subscription = await self.api.get_subscription(proof)
        if subscription.test_purchase is not None and not self.accepts_test_purchases:
            raise InvalidPurchaseError("testPurchase is set and test purchases are not accepted")

        line_item = max(subscription.line_items, key=lambda item: item.expiry_time or requested_at)
        if subscription.start_time is None or line_item.expiry_time is None:
            raise InvalidPurchaseError(
                f"purchase is unpaid, with subscriptionState {subscription.subscription_state}"
            )
        plan = get_plan(line_item.product_id)

        is_entitled = subscription.subscription_state in ENTITLED_STATES
        if is_entitled and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            await self._acknowledge_purchase(line_item.product_id, proof)

        return VerifiedPurchase(
            store="google",
            purchase_id=proof,
            plan=plan,
            is_trial=line_item.offer_phase.free_trial is not None,
            purchased_at=subscription.start_time,
            expires_at=line_item.expiry_time,
            reported_at=requested_at,
            is_revoked=not is_entitled,
            renewal=Renewal(
                will_renew=line_item.auto_renewing_plan.auto_renew_enabled,
                reported_at=requested_at,
            ),
            replaced_purchase_id=subscription.linked_purchase_token,
        )

    async def _acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """Google refunds a purchase left unacknowledged for three days.

        A failure does not withhold access: the periodic refresh verifies again and retries.
        """
        try:
            await self.api.acknowledge_subscription(product_id, purchase_token)
        except StoreUnavailableError as error:
            logger.warning("google_acknowledgement_failed", reason=str(error))
