"""The store-independent result of verifying a purchase."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from twodown.billing.errors import InvalidPurchaseError

Store = Literal["apple", "google"]
Plan = Literal["monthly", "yearly"]

# The same in App Store Connect, Play Console and src/services/native/billing.ts.
PLANS_BY_PRODUCT_ID: dict[str, Plan] = {
    "two_down_live_monthly": "monthly",
    "two_down_live_yearly": "yearly",
}


@dataclass(frozen=True)
class Renewal:
    will_renew: bool
    reported_at: datetime
    grace_expires_at: datetime | None = None


@dataclass(frozen=True)
class VerifiedPurchase:
    """The state of one subscription, as its store reported it at `reported_at`."""

    store: Store
    # Apple's originalTransactionId or Google's purchase token.
    purchase_id: str
    plan: Plan
    is_trial: bool
    purchased_at: datetime
    expires_at: datetime
    reported_at: datetime
    # The store withholds access regardless of expires_at: refunded, paused or on hold.
    is_revoked: bool = False
    # None when the proof does not include the renewal state.
    renewal: Renewal | None = None
    replaced_purchase_id: str | None = None


class PurchaseVerifier(Protocol):
    async def verify_purchase(self, proof: str) -> VerifiedPurchase:
        """Raises InvalidPurchaseError, or StoreUnavailableError when a retry may succeed."""


PurchaseVerifiers = Mapping[Store, PurchaseVerifier]


def get_plan(product_id: str) -> Plan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"productId {product_id!r} is not a Two Down Live product")
    return PLANS_BY_PRODUCT_ID[product_id]
