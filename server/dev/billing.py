"""A verifier for the proofs of the app's fake store (test/fakeBilling.ts)."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from twodown.billing.errors import InvalidPurchaseError
from twodown.billing.verification import Plan, PurchaseVerifiers, Renewal, VerifiedPurchase


class FakePurchase(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    purchase_id: UUID
    plan: Plan
    is_trial: bool
    expires_at: AwareDatetime


class FakeVerifier:
    async def verify_purchase(self, proof: str) -> VerifiedPurchase:
        try:
            purchase = FakePurchase.model_validate_json(proof)
        except ValidationError as error:
            raise InvalidPurchaseError("proof is not a fake store purchase") from error
        now = datetime.now(UTC)
        return VerifiedPurchase(
            store="apple",
            purchase_id=str(purchase.purchase_id),
            plan=purchase.plan,
            is_trial=purchase.is_trial,
            purchased_at=now,
            expires_at=purchase.expires_at,
            reported_at=now,
            renewal=Renewal(will_renew=True, reported_at=now),
        )


def create_fake_verifiers() -> PurchaseVerifiers:
    return {"apple": FakeVerifier()}
