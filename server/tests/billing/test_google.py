import pytest

from tests.billing.app_store import get_time
from twodown.billing.errors import InvalidPurchaseError, StoreUnavailableError


async def verify_subscription(google_play, **fields):
    token = google_play.set_subscription(**fields)
    return await google_play.create_verifier().verify_purchase(token)


async def test_reads_the_plan_and_expiry(google_play):
    purchase = await verify_subscription(google_play)

    assert (purchase.plan, purchase.expires_at) == ("yearly", get_time(20))


@pytest.mark.parametrize(
    ("state", "expected_is_revoked"),
    [
        ("ACTIVE", False),
        ("IN_GRACE_PERIOD", False),
        ("CANCELED", False),
        ("ON_HOLD", True),
        ("PAUSED", True),
        ("EXPIRED", True),
    ],
)
async def test_subscription_state_decides_access(google_play, state, expected_is_revoked):
    purchase = await verify_subscription(google_play, state=state)

    assert purchase.is_revoked is expected_is_revoked


@pytest.mark.parametrize(("phase", "expected"), [("freeTrial", True), ("basePrice", False)])
async def test_offer_phase_marks_a_trial(google_play, phase, expected):
    purchase = await verify_subscription(google_play, line_item={"offerPhase": {phase: {}}})

    assert purchase.is_trial is expected


async def test_cancelled_subscription_will_not_renew(google_play):
    purchase = await verify_subscription(google_play, state="CANCELED")

    assert not purchase.renewal.will_renew


async def test_acknowledges_a_paid_purchase(google_play):
    purchase = await verify_subscription(google_play)

    assert google_play.is_acknowledged(purchase.purchase_id)


async def test_failed_acknowledgement_does_not_withhold_access(google_play):
    google_play.acknowledge_status = 503

    purchase = await verify_subscription(google_play)

    assert not purchase.is_revoked


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"state": "PENDING", "startTime": None}, "unpaid"),
        ({"line_item": {"productId": "other_product"}}, "productId"),
        ({"testPurchase": {}}, "testPurchase"),
    ],
)
async def test_refuses_and_does_not_acknowledge(google_play, fields, expected_message):
    token = google_play.set_subscription(**fields)

    with pytest.raises(InvalidPurchaseError, match=expected_message):
        await google_play.create_verifier().verify_purchase(token)
    assert not google_play.is_acknowledged(token)


async def test_accepts_a_license_tester_when_test_purchases_are_enabled(google_play):
    token = google_play.set_subscription(testPurchase={})

    purchase = await google_play.create_verifier(accepts_test_purchases=True).verify_purchase(token)

    assert not purchase.is_revoked


async def test_refuses_an_unknown_token(google_play):
    with pytest.raises(InvalidPurchaseError, match="status 400"):
        await google_play.create_verifier().verify_purchase("unknown")


@pytest.mark.parametrize("proof", ["..", "a/b", "a?b", "a b", "a" * 1025])
async def test_refuses_a_malformed_token_without_a_request(google_play, proof):
    with pytest.raises(InvalidPurchaseError):
        await google_play.create_verifier().verify_purchase(proof)
    assert google_play.api_request_count == 0


@pytest.mark.parametrize("status", [200, 401, 403, 429, 503])
async def test_api_failure_or_empty_body_is_retryable(google_play, status):
    google_play.failure_statuses["token"] = status

    with pytest.raises(StoreUnavailableError):
        await google_play.create_verifier().verify_purchase("token")


async def test_connection_failure_is_retryable(google_play):
    google_play.shutdown()
    google_play.server_close()

    with pytest.raises(StoreUnavailableError, match="ConnectError"):
        await verify_subscription(google_play)


async def test_reuses_the_access_token(google_play):
    verifier = google_play.create_verifier()

    await verifier.verify_purchase(google_play.set_subscription())
    await verifier.verify_purchase(google_play.set_subscription())

    assert google_play.token_request_count == 1
