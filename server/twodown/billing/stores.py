from twodown.billing.apple import AppleVerifier
from twodown.billing.apple_jws import load_root_certificate
from twodown.billing.google import GoogleVerifier
from twodown.billing.google_api import GooglePlayApi, ServiceAccount
from twodown.billing.settings import BillingSettings
from twodown.billing.verification import PurchaseVerifier, PurchaseVerifiers, Store


def create_purchase_verifiers(settings: BillingSettings) -> PurchaseVerifiers:
    """Returns a verifier for each configured store. Any other store's purchases are refused."""
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.apple_bundle_id:
        verifiers["apple"] = AppleVerifier(
            bundle_id=settings.apple_bundle_id,
            accepts_test_purchases=settings.accepts_test_purchases,
            root_certificate=load_root_certificate(),
        )
    if settings.google_package_name and settings.google_service_account_path:
        service_account = ServiceAccount.model_validate_json(
            settings.google_service_account_path.read_bytes()
        )
        verifiers["google"] = GoogleVerifier(
            api=GooglePlayApi(settings.google_package_name, service_account),
            accepts_test_purchases=settings.accepts_test_purchases,
        )
    return verifiers
