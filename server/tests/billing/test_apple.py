import jwt
import pytest
from cryptography.hazmat.primitives import hashes

from tests.billing.app_store import AppStore, get_time, get_timestamp
from twodown.billing.apple_jws import load_root_certificate
from twodown.billing.errors import InvalidPurchaseError
from twodown.billing.verification import VerifiedPurchase


async def verify_transaction(app_store, **fields):
    return await app_store.create_verifier().verify_purchase(app_store.sign_transaction(**fields))


def test_pinned_root_has_the_fingerprint_of_apple_root_ca_g3():
    fingerprint = load_root_certificate().fingerprint(hashes.SHA256()).hex()

    assert fingerprint == "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


async def test_reads_a_signed_transaction(app_store):
    assert await verify_transaction(app_store) == VerifiedPurchase(
        store="apple",
        purchase_id=app_store.original_transaction_id,
        plan="monthly",
        is_trial=False,
        purchased_at=get_time(-10),
        expires_at=get_time(20),
        reported_at=get_time(-10),
    )


async def test_free_trial_offer_marks_a_trial(app_store):
    purchase = await verify_transaction(app_store, offerDiscountType="FREE_TRIAL")

    assert purchase.is_trial


async def test_revocation_date_marks_a_refund(app_store):
    purchase = await verify_transaction(app_store, revocationDate=get_timestamp(-1))

    assert purchase.is_revoked


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"bundleId": "com.example.other"}, "bundleId"),
        ({"productId": "other_product"}, "productId"),
        ({"environment": "Sandbox"}, "environment"),
        ({"expiresDate": None}, "not a TransactionPayload"),
        ({"signedDate": get_timestamp(-400)}, "not valid at signedDate"),
        ({"signedDate": get_timestamp(400)}, "not valid at signedDate"),
    ],
)
async def test_refuses_a_transaction_with_an_invalid_field(app_store, fields, expected_message):
    with pytest.raises(InvalidPurchaseError, match=expected_message):
        await verify_transaction(app_store, **fields)


async def test_accepts_sandbox_when_test_purchases_are_enabled(app_store):
    verifier = app_store.create_verifier(accepts_test_purchases=True)

    purchase = await verifier.verify_purchase(app_store.sign_transaction(environment="Sandbox"))

    assert purchase.expires_at == get_time(20)


@pytest.mark.parametrize("environment", ["Xcode", "LocalTesting"])
async def test_never_accepts_a_local_environment(app_store, environment):
    verifier = app_store.create_verifier(accepts_test_purchases=True)

    with pytest.raises(InvalidPurchaseError, match="environment"):
        await verifier.verify_purchase(app_store.sign_transaction(environment=environment))


async def test_accepts_a_leaf_that_expired_after_signing():
    purchase = await verify_transaction(AppStore(leaf_expiry_days=-5))

    assert purchase.expires_at == get_time(20)


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
async def test_refuses_a_certificate_without_its_oid(missing_oid):
    with pytest.raises(InvalidPurchaseError, match="lacks the extension"):
        await verify_transaction(AppStore(**{missing_oid: None}))


async def test_refuses_a_chain_to_another_root(app_store):
    with pytest.raises(InvalidPurchaseError, match="pinned root"):
        await app_store.create_verifier().verify_purchase(AppStore().sign_transaction())


async def test_refuses_a_leaf_from_another_intermediate(app_store):
    other_store = AppStore()
    other_store.x5c[1:] = app_store.x5c[1:]

    with pytest.raises(InvalidPurchaseError, match="pinned root"):
        await app_store.create_verifier().verify_purchase(other_store.sign_transaction())


async def test_refuses_a_signature_from_another_key(app_store):
    app_store.leaf.key = AppStore().leaf.key

    with pytest.raises(InvalidPurchaseError, match="InvalidSignatureError"):
        await verify_transaction(app_store)


@pytest.mark.parametrize("x5c", [None, [], ["a", "b"], ["a", "b", "c"], [1, 2, 3]])
async def test_refuses_a_malformed_chain(app_store, x5c):
    app_store.x5c = x5c

    with pytest.raises(InvalidPurchaseError, match="x5c"):
        await verify_transaction(app_store)


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
async def test_refuses_an_algorithm_other_than_es256(app_store, algorithm, key):
    proof = jwt.encode(app_store.build_transaction(), key, algorithm, {"x5c": app_store.x5c})

    with pytest.raises(InvalidPurchaseError, match="ES256"):
        await app_store.create_verifier().verify_purchase(proof)
