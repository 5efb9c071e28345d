"""Calls that set up a live session through the API."""

from dataclasses import dataclass

import httpx

from tests.billing.factories import subscribe_device
from tests.factories import build_timestamp, create_id, create_round, get_round, read_json


@dataclass
class Stream:
    host: httpx.AsyncClient
    round: dict
    session: dict

    @property
    def path(self):
        return f"/rounds/{self.round['id']}/live/{self.session['id']}"

    async def upload(self, content, sequence=0, phone=None):
        return await (phone or self.host).put(
            f"{self.path}/segments/{sequence}",
            params={"recordedAt": build_timestamp()},
            files={"file": content},
        )

    async def get_state(self):
        return (await get_round(self.host, self.round))["live"]["state"]


async def post_session(phone, golf_round, session_id=None):
    return await phone.post(
        f"/rounds/{golf_round['id']}/live", json={"id": session_id or create_id()}
    )


async def create_subscribed_round(host):
    await subscribe_device(host)
    return await create_round(host)


async def start_stream(host):
    golf_round = await create_subscribed_round(host)
    return Stream(host, golf_round, read_json(await post_session(host, golf_round)))
