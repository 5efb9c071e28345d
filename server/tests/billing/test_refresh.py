import pytest
import time_machine

from tests.billing.app_store import get_time
from tests.billing.factories import get_entitlement, post_purchase
from twodown.billing.refresh import MAX_CONSECUTIVE_FAILURE_COUNT
from twodown.billing.tasks import REFRESH_TASK
from twodown.schemas import format_timestamp


@pytest.fixture
def run_refresh(run_tasks):
    async def run(elapsed_days):
        with time_machine.travel(get_time(elapsed_days)):
            await run_tasks(REFRESH_TASK)

    return run


async def subscribe_phone(phone, google_play, **fields):
    token = google_play.set_subscription(**fields)
    assert (await post_purchase(phone, "google", token)).is_success
    return token


async def test_picks_up_a_renewal_soon_after_expiry(host, google_play, run_refresh):
    token = await subscribe_phone(host, google_play, expiry_days=0.125)
    google_play.set_subscription(token, expiry_days=30)

    await run_refresh(elapsed_days=0.25)

    assert (await get_entitlement(host))["expiresAt"] == format_timestamp(get_time(30))


async def test_picks_up_a_refund(host, google_play, run_refresh):
    token = await subscribe_phone(host, google_play)
    google_play.set_subscription(token, state="EXPIRED")

    await run_refresh(elapsed_days=1)

    assert not (await get_entitlement(host))["active"]


async def test_retries_a_failed_acknowledgement(host, google_play, run_refresh):
    google_play.acknowledge_status = 503
    token = await subscribe_phone(host, google_play)
    google_play.acknowledge_status = 200

    await run_refresh(elapsed_days=1)

    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize("elapsed_days", [0.25, 81], ids=["recent report", "long expired"])
async def test_skips_a_subscription_that_is_not_due(host, google_play, run_refresh, elapsed_days):
    await subscribe_phone(host, google_play)
    google_play.api_request_count = 0

    await run_refresh(elapsed_days)

    assert google_play.api_request_count == 0


@pytest.mark.parametrize("status", [410, 503])
async def test_one_failure_does_not_stop_the_others(
    host, create_phone, google_play, run_refresh, status
):
    failing_token = await subscribe_phone(await create_phone(), google_play)
    google_play.failure_statuses[failing_token] = status
    google_play.set_subscription(await subscribe_phone(host, google_play), state="EXPIRED")

    await run_refresh(elapsed_days=1)

    assert not (await get_entitlement(host))["active"]


async def test_stops_during_an_outage(host, google_play, run_refresh):
    for _ in range(MAX_CONSECUTIVE_FAILURE_COUNT + 1):
        google_play.failure_statuses[await subscribe_phone(host, google_play)] = 503
    google_play.api_request_count = 0

    await run_refresh(elapsed_days=1)

    assert google_play.api_request_count == MAX_CONSECUTIVE_FAILURE_COUNT
