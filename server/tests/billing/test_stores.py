import json

import pytest
from pydantic import ValidationError

from tests.billing.factories import build_fake_purchase
from twodown.billing.errors import InvalidPurchaseError
from twodown.billing.settings import BillingSettings
from twodown.billing.stores import create_purchase_verifiers


@pytest.fixture
def production_verifiers(google_play, tmp_path):
    key_path = tmp_path / "service-account.json"
    key_path.write_text(json.dumps(google_play.build_service_account()))
    settings = BillingSettings(
        apple_bundle_id="com.twodown.app",
        google_package_name="com.twodown.app",
        google_service_account_path=key_path,
        accepts_test_purchases=True,
    )
    return create_purchase_verifiers(settings)


def test_no_store_is_configured_by_default():
    assert create_purchase_verifiers(BillingSettings()) == {}


def test_google_package_name_requires_a_key():
    with pytest.raises(ValidationError, match="must be set together"):
        BillingSettings(google_package_name="com.twodown.app")


@pytest.mark.parametrize("store", ["apple", "google"])
async def test_production_refuses_a_fake_store_purchase(production_verifiers, store):
    with pytest.raises(InvalidPurchaseError):
        await production_verifiers[store].verify_purchase(build_fake_purchase()["proof"])


async def test_production_refuses_the_test_certificate_chain(production_verifiers, app_store):
    with pytest.raises(InvalidPurchaseError, match="pinned root"):
        await production_verifiers["apple"].verify_purchase(app_store.sign_transaction())
