"""App Store transactions and App Store Server Notifications V2."""

from dataclasses import dataclass, replace
from uuid import UUID

from cryptography import x509
from pydantic import Field

from twodown.billing.apple_jws import AppleModel, SignedPayload, Timestamp, decode_signed_payload
from twodown.billing.errors import InvalidPurchaseError
from twodown.billing.verification import Renewal, VerifiedPurchase, get_plan

AUTO_RENEW_ON = 1


class TransactionPayload(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    purchase_date: Timestamp
    expires_date: Timestamp
    revocation_date: Timestamp | None = None
    offer_discount_type: str | None = None


class RenewalPayload(SignedPayload):
    auto_renew_status: int
    grace_period_expires_date: Timestamp | None = None


class NotificationData(AppleModel):
    bundle_id: str
    environment: str
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(SignedPayload):
    notification_uuid: UUID = Field(alias="notificationUUID")
    data: NotificationData | None = None


@dataclass(frozen=True)
class VerifiedNotification:
    id: UUID
    # None for types that carry no transaction, such as TEST.
    purchase: VerifiedPurchase | None


@dataclass(frozen=True)
class AppleVerifier:
    bundle_id: str
    accepts_test_purchases: bool
    root_certificate: x509.Certificate

    async def verify_purchase(self, proof: str) -> VerifiedPurchase:
        transaction = decode_signed_payload(proof, TransactionPayload, self.root_certificate)
        self._check_origin(transaction.bundle_id, transaction.environment)
        return VerifiedPurchase(
            store="apple",
            purchase_id=transaction.original_transaction_id,
            plan=get_plan(transaction.product_id),
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            purchased_at=transaction.purchase_date,
            expires_at=transaction.expires_date,
            reported_at=transaction.signed_date,
            is_revoked=transaction.revocation_date is not None,
        )

    async def verify_notification(self, signed_payload: str) -> VerifiedNotification:
        notification = decode_signed_payload(
            signed_payload, NotificationPayload, self.root_certificate
        )
        data = notification.data
        purchase = None
        if data:
            self._check_origin(data.bundle_id, data.environment)
            if data.signed_transaction_info:
                purchase = await self.verify_purchase(data.signed_transaction_info)
            if purchase and data.signed_renewal_info:
                purchase = replace(purchase, renewal=self._verify_renewal(data.signed_renewal_info))
        return VerifiedNotification(id=notification.notification_uuid, purchase=purchase)

    def _verify_renewal(self, signed_renewal_info: str) -> Renewal:
        renewal = decode_signed_payload(signed_renewal_info, RenewalPayload, self.root_certificate)
        return Renewal(
            will_renew=renewal.auto_renew_status == AUTO_RENEW_ON,
            reported_at=renewal.signed_date,
            grace_expires_at=renewal.grace_period_expires_date,
        )

    def _check_origin(self, bundle_id: str, environment: str) -> None:
        if bundle_id != self.bundle_id:
            raise InvalidPurchaseError(f"bundleId must be {self.bundle_id!r}, got {bundle_id!r}")
        environments = ["Production", "Sandbox"] if self.accepts_test_purchases else ["Production"]
        if environment not in environments:
            raise InvalidPurchaseError(
                f"environment must be one of {environments}, got {environment!r}"
            )
