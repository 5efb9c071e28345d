from uuid import uuid4

import pytest

from tests.billing.app_store import AppStore, get_time, get_timestamp
from tests.billing.factories import get_entitlement, post_purchase
from tests.factories import read_error, read_json
from twodown.schemas import format_timestamp

REFUND = {"signedDate": get_timestamp(-1), "revocationDate": get_timestamp(-1)}
RENEWAL = {
    "purchaseDate": get_timestamp(-2),
    "signedDate": get_timestamp(-2),
    "expiresDate": get_timestamp(50),
}


@pytest.fixture
async def subscriber(host, app_store):
    await post_purchase(host, "apple", app_store.sign_transaction())
    return host


@pytest.fixture
def send_notification(client, app_store):
    async def send(notification_type, transaction, renewal=None, notification_id=None):
        signed_payload = app_store.sign_notification(
            notification_type,
            notification_id,
            signedTransactionInfo=app_store.sign_transaction(**transaction),
            signedRenewalInfo=app_store.sign_renewal(**(renewal or {})),
        )
        assert (await post_notification(client, signed_payload)).status_code == 200

    return send


async def post_notification(client, signed_payload):
    return await client.post("/billing/apple-notifications", json={"signedPayload": signed_payload})


async def test_renewal_extends_the_entitlement(subscriber, send_notification):
    await send_notification("DID_RENEW", RENEWAL)

    assert (await get_entitlement(subscriber))["expiresAt"] == format_timestamp(get_time(50))


async def test_refund_ends_the_entitlement(subscriber, send_notification):
    await send_notification("REFUND", REFUND)

    assert not (await get_entitlement(subscriber))["active"]


async def test_old_transaction_does_not_undo_a_refund(host, app_store, send_notification):
    await send_notification("REFUND", REFUND)

    response = await post_purchase(host, "apple", app_store.sign_transaction())

    assert not read_json(response)["active"]


async def test_reversed_refund_restores_the_entitlement(subscriber, send_notification):
    await send_notification("REFUND", REFUND)

    await send_notification("REFUND_REVERSED", {"signedDate": get_timestamp(0)})

    assert (await get_entitlement(subscriber))["active"]


async def test_refund_of_a_past_period_leaves_the_current_one(subscriber, send_notification):
    await send_notification("DID_RENEW", RENEWAL)

    await send_notification("REFUND", REFUND)

    assert (await get_entitlement(subscriber))["active"]


async def test_cancellation_keeps_access_until_expiry(subscriber, send_notification):
    await send_notification("DID_CHANGE_RENEWAL_STATUS", {}, {"autoRenewStatus": 0})

    entitlement = await get_entitlement(subscriber)
    assert (entitlement["active"], entitlement["willRenew"]) == (True, False)


async def test_late_renewal_state_does_not_replace_a_newer_one(subscriber, send_notification):
    await send_notification("DID_CHANGE_RENEWAL_STATUS", {}, {"autoRenewStatus": 0})

    await send_notification("SUBSCRIBED", {}, {"signedDate": get_timestamp(-10)})

    assert (await get_entitlement(subscriber))["willRenew"] is False


async def test_grace_period_keeps_access_after_expiry(host, app_store, send_notification):
    expired = {"expiresDate": get_timestamp(-1)}
    await send_notification(
        "DID_FAIL_TO_RENEW", expired, {"gracePeriodExpiresDate": get_timestamp(5)}
    )

    proof = app_store.sign_transaction(**expired, signedDate=get_timestamp(0))

    assert read_json(await post_purchase(host, "apple", proof))["active"]


async def test_repeated_notification_uuid_is_ignored(subscriber, send_notification):
    notification_id = uuid4()
    await send_notification("DID_RENEW", {}, notification_id=notification_id)

    await send_notification("REFUND", REFUND, notification_id=notification_id)

    assert (await get_entitlement(subscriber))["active"]


async def test_accepts_a_notification_with_no_transaction(client, app_store):
    response = await post_notification(client, app_store.sign_notification("TEST"))

    assert response.status_code == 200


async def test_refuses_a_notification_from_another_chain(client):
    response = await post_notification(client, AppStore().sign_notification("TEST"))

    assert read_error(response) == (422, "invalid_purchase")


async def test_refuses_a_notification_for_another_app(client, app_store):
    signed_payload = app_store.sign_notification("TEST", bundleId="com.example.other")

    assert read_error(await post_notification(client, signed_payload)) == (422, "invalid_purchase")


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo"])
async def test_refuses_nested_data_from_another_chain(client, app_store, field):
    data = {
        "signedTransactionInfo": app_store.sign_transaction(),
        field: AppStore().sign_transaction(autoRenewStatus=1),
    }

    response = await post_notification(client, app_store.sign_notification("DID_RENEW", **data))

    assert read_error(response) == (422, "invalid_purchase")


async def test_unconfigured_server_refuses_notifications(client, integrations, app_store):
    del integrations.purchase_verifiers["apple"]

    response = await post_notification(client, app_store.sign_notification("TEST"))

    assert read_error(response) == (409, "store_not_configured")
