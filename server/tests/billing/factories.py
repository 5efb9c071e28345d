import json
import uuid
from datetime import UTC, datetime, timedelta

from tests.factories import read_json

REMAINING_DAYS = {"trial": 14, "active": 365, "expired": -1}


def build_fake_purchase(state="active"):
    """Build the request body for a purchase from the app's fake store."""
    purchase = {
        "purchaseId": str(uuid.uuid4()),
        "plan": "yearly",
        "isTrial": state == "trial",
        "expiresAt": (datetime.now(UTC) + timedelta(days=REMAINING_DAYS[state])).isoformat(),
    }
    return {"store": "apple", "proof": json.dumps(purchase)}


async def subscribe_device(client, headers=None, state="active"):
    response = await client.post(
        "/billing/purchases", json=build_fake_purchase(state), headers=headers
    )
    assert response.status_code == 200, response.text


async def post_purchase(phone, store, proof):
    return await phone.post("/billing/purchases", json={"store": store, "proof": proof})


async def get_entitlement(phone):
    return read_json(await phone.get("/billing/entitlement"))
