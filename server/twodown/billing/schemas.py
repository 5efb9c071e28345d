from typing import Annotated

from pydantic import StringConstraints

from twodown.billing.verification import Plan, Store
from twodown.schemas import Schema, Timestamp

MAX_PROOF_LENGTH = 16_384
MAX_NOTIFICATION_LENGTH = 131_072
PRINTABLE_ASCII = r"^[ -~]+$"


class PurchaseCreate(Schema):
    store: Store
    proof: Annotated[str, StringConstraints(max_length=MAX_PROOF_LENGTH, pattern=PRINTABLE_ASCII)]
    """An App Store signed transaction or a Google Play purchase token."""


class AppleNotificationCreate(Schema):
    signed_payload: Annotated[
        str, StringConstraints(max_length=MAX_NOTIFICATION_LENGTH, pattern=PRINTABLE_ASCII)
    ]


class EntitlementRead(Schema):
    """The nullable fields are null for a device with no subscription."""

    active: bool = False
    trial: bool = False
    expires_at: Timestamp | None = None
    plan: Plan | None = None
    store: Store | None = None
    will_renew: bool | None = None


class StoreList(Schema):
    stores: list[Store]
