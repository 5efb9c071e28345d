import asyncio

import pytest
import time_machine

from tests.billing.app_store import get_time, get_timestamp
from tests.billing.factories import get_entitlement, post_purchase
from tests.factories import read_error, read_json
from twodown.billing.dependencies import require_entitlement
from twodown.billing.errors import SubscriptionRequiredError
from twodown.devices.models import Device
from twodown.schemas import format_timestamp


async def check_entitlement(resources, phone):
    async with resources.open_context() as context:
        await require_entitlement(context, await context.session.get(Device, phone.device_id))


async def link_phones(create_phone, proof, count):
    phones = [await create_phone() for _ in range(count)]
    for phone in phones:
        await post_purchase(phone, "apple", proof)
    return phones


async def list_active_flags(phones):
    return [(await get_entitlement(phone))["active"] for phone in phones]


async def test_new_device_has_no_entitlement(host):
    entitlement = await get_entitlement(host)

    assert (entitlement["active"], entitlement["expiresAt"]) == (False, None)


async def test_purchase_returns_the_entitlement(host, app_store):
    proof = app_store.sign_transaction(offerDiscountType="FREE_TRIAL")

    assert read_json(await post_purchase(host, "apple", proof)) == {
        "active": True,
        "trial": True,
        "expiresAt": format_timestamp(get_time(20)),
        "plan": "monthly",
        "store": "apple",
        "willRenew": None,
    }


async def test_purchase_entitles_only_its_device(host, create_phone, google_play):
    await post_purchase(host, "google", google_play.set_subscription())

    assert await list_active_flags([host, await create_phone()]) == [True, False]


async def test_purchase_requires_a_token(client, app_store):
    response = await post_purchase(client, "apple", app_store.sign_transaction())

    assert read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("store", ["apple", "google"])
async def test_invalid_proof_is_refused(host, store):
    assert read_error(await post_purchase(host, store, "a.b.c")) == (422, "invalid_purchase")


@pytest.mark.parametrize("proof", ["", "\x00", "é", "a" * 16_385])
async def test_malformed_proof_is_refused(host, proof):
    assert read_error(await post_purchase(host, "apple", proof)) == (422, "invalid_request")


async def test_unconfigured_store_refuses_purchases(host, integrations, app_store):
    del integrations.purchase_verifiers["apple"]

    response = await post_purchase(host, "apple", app_store.sign_transaction())

    assert read_error(response) == (409, "store_not_configured")


async def test_lists_only_configured_stores(client, integrations):
    del integrations.purchase_verifiers["apple"]

    assert read_json(await client.get("/billing/stores")) == {"stores": ["google"]}


async def test_store_outage_keeps_the_entitlement(host, google_play):
    token = google_play.set_subscription()
    await post_purchase(host, "google", token)
    google_play.failure_statuses[token] = 503

    assert read_error(await post_purchase(host, "google", token)) == (503, "store_unavailable")
    assert (await get_entitlement(host))["active"]


async def test_purchases_are_rate_limited(host, settings, app_store):
    settings.purchase_rate_limit = "1/hour"
    await post_purchase(host, "apple", app_store.sign_transaction())

    response = await post_purchase(host, "apple", app_store.sign_transaction())

    assert read_error(response) == (429, "rate_limited")


async def test_sixth_device_replaces_the_first(create_phone, app_store):
    phones = await link_phones(create_phone, app_store.sign_transaction(), 6)

    assert await list_active_flags(phones) == [False, True, True, True, True, True]


async def test_restore_makes_a_device_the_most_recent(create_phone, app_store):
    proof = app_store.sign_transaction()
    phones = await link_phones(create_phone, proof, 5)

    await post_purchase(phones[0], "apple", proof)
    await link_phones(create_phone, proof, 1)

    assert await list_active_flags(phones) == [True, False, True, True, True]


async def test_concurrent_restores_link_five_devices(create_phone, app_store):
    proof = app_store.sign_transaction()
    phones = [await create_phone() for _ in range(8)]

    await asyncio.gather(*(post_purchase(phone, "apple", proof) for phone in phones))

    assert sum(await list_active_flags(phones)) == 5


async def test_expired_purchase_does_not_hide_an_active_one(host, app_store, google_play):
    await post_purchase(host, "google", google_play.set_subscription())

    expired_proof = app_store.sign_transaction(expiresDate=get_timestamp(-1))
    entitlement = read_json(await post_purchase(host, "apple", expired_proof))

    assert (entitlement["active"], entitlement["store"]) == (True, "google")


async def test_linked_purchase_token_retires_the_old_entitlement(host, create_phone, google_play):
    old_token = google_play.set_subscription()
    await post_purchase(host, "google", old_token)
    new_phone = await create_phone()

    new_token = google_play.set_subscription(linkedPurchaseToken=old_token)
    await post_purchase(new_phone, "google", new_token)

    assert await list_active_flags([host, new_phone]) == [False, True]


async def test_retired_token_grants_nothing_when_it_arrives_last(host, create_phone, google_play):
    old_token = google_play.set_subscription()
    new_token = google_play.set_subscription(linkedPurchaseToken=old_token)
    await post_purchase(await create_phone(), "google", new_token)

    assert not read_json(await post_purchase(host, "google", old_token))["active"]


async def test_purchase_can_be_restored_after_deleting_the_device(host, create_phone, app_store):
    proof = app_store.sign_transaction()
    await post_purchase(host, "apple", proof)
    assert (await host.delete("/devices/me")).is_success

    assert read_json(await post_purchase(await create_phone(), "apple", proof))["active"]


async def test_require_entitlement_refuses_a_device_with_no_purchase(resources, host):
    with pytest.raises(SubscriptionRequiredError):
        await check_entitlement(resources, host)


async def test_require_entitlement_admits_a_subscriber_until_expiry(resources, host, app_store):
    await post_purchase(host, "apple", app_store.sign_transaction())
    await check_entitlement(resources, host)

    with time_machine.travel(get_time(20)), pytest.raises(SubscriptionRequiredError):
        await check_entitlement(resources, host)
