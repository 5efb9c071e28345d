"""Every write to a round, tried in every role."""

from dataclasses import dataclass

import pytest

from tests.billing.factories import subscribe_device
from tests.duels.factories import (
    Group,
    build_duel,
    build_settlement,
    create_group,
    finish_rounds,
    get_duel,
    post_duel,
    post_join,
)
from tests.factories import (
    build_finish,
    build_operation,
    build_score,
    build_timestamp,
    create_id,
    get_round,
    join_round,
    post_message,
    read_json,
)
from tests.live.factories import post_session
from tests.media.clips import create_clip
from tests.moments.factories import upload_moment
from twodown.export_openapi import build_openapi

HOST = {"host"}
PLAYERS = {"host", "player"}
MEMBERS = {"host", "player", "viewer"}

# Writes that need no membership, and so have no roles.
PUBLIC_WRITES = {
    "POST /devices",
    "DELETE /devices/me",
    "POST /rounds",
    "POST /rounds/{code}/join",
    "POST /rounds/{code}/reports",
    "POST /billing/purchases",
    "POST /billing/apple-notifications",
}


@dataclass
class Requests:
    """Each method sets up what its route needs, and returns the arguments of a valid request.

    `path` holds the path parameters other than roundId. Existing content belongs to `author`, a
    player who is none of the callers.
    """

    group: Group
    other_group: Group
    author: object
    clip: bytes

    async def build_empty(self):
        return {}

    async def build_scores(self):
        return {"json": {"scores": [build_score(self.group.round)]}}

    async def build_update(self):
        return {"json": build_operation(stakeCents=500)}

    async def build_press(self):
        return {"json": build_operation(parentKey="front", startHole=2)}

    async def build_finish(self):
        return {"json": build_finish(self.group.round, earlyEnd="void")}

    async def build_reopen(self):
        return {"json": build_operation()}

    async def build_member(self):
        member = (await get_round(self.author, self.group.round))["membership"]
        return {"path": {"memberId": member["id"], "playerId": member["playerId"]}}

    async def build_message(self):
        return {"json": {"id": create_id(), "text": "Fore"}}

    async def build_message_removal(self):
        message = read_json(await post_message(self.author, self.group.round))
        return {"path": {"messageId": message["id"]}}

    async def build_moment(self):
        fields = {"id": create_id(), "roundId": self.group.round["id"]}
        return {"data": fields, "files": {"file": self.clip}}

    async def build_moment_removal(self):
        moment = read_json(await upload_moment(self.author, self.group.round, self.clip))
        return {"path": {"momentId": moment["id"]}}

    async def build_live_start(self):
        return {"json": {"id": create_id()}}

    async def build_live_stop(self):
        session = read_json(await post_session(self.group.phone, self.group.round))
        return {"path": {"sessionId": session["id"], "sequence": 0}}

    async def build_segment(self):
        segment = {"params": {"recordedAt": build_timestamp()}, "files": {"file": self.clip}}
        return await self.build_live_stop() | segment

    async def build_duel(self):
        return {"json": build_duel(self.group)}

    async def build_duel_join(self):
        duel = read_json(await post_duel(self.other_group))
        lineup = {"roundId": self.group.round["id"], "playerIds": self.group.player_ids}
        return {"path": {"code": duel["code"]}, "json": lineup | {"revision": duel["revision"]}}

    async def build_duel_removal(self):
        return {"path": {"duelId": read_json(await post_duel(self.group))["id"]}}

    async def build_duel_settlement(self):
        duel = read_json(await post_duel(self.group))
        read_json(await post_join(self.other_group, duel))
        await finish_rounds(self.group, self.other_group)
        settlement = build_settlement(await get_duel(self.group.phone, duel))
        return {"path": {"duelId": duel["id"]}, "json": settlement}


ROUTES = {
    "PUT /rounds/{roundId}/scores": (PLAYERS, Requests.build_scores),
    "PATCH /rounds/{roundId}": (HOST, Requests.build_update),
    "DELETE /rounds/{roundId}": (HOST, Requests.build_empty),
    "POST /rounds/{roundId}/presses": (HOST, Requests.build_press),
    "POST /rounds/{roundId}/presses/cancel": (HOST, Requests.build_press),
    "POST /rounds/{roundId}/finish": (HOST, Requests.build_finish),
    "POST /rounds/{roundId}/reopen": (HOST, Requests.build_reopen),
    "GET /rounds/{roundId}/members": (HOST, Requests.build_empty),
    "DELETE /rounds/{roundId}/players/{playerId}/claim": (HOST, Requests.build_member),
    "PUT /rounds/{roundId}/members/{memberId}/mute": (HOST, Requests.build_member),
    "DELETE /rounds/{roundId}/members/{memberId}/mute": (HOST, Requests.build_member),
    "POST /rounds/{roundId}/chat": (MEMBERS, Requests.build_message),
    "DELETE /rounds/{roundId}/chat/{messageId}": (HOST, Requests.build_message_removal),
    "POST /moments": (PLAYERS, Requests.build_moment),
    "DELETE /moments/{momentId}": (HOST, Requests.build_moment_removal),
    "POST /rounds/{roundId}/live": (HOST, Requests.build_live_start),
    "DELETE /rounds/{roundId}/live/{sessionId}": (HOST, Requests.build_live_stop),
    "PUT /rounds/{roundId}/live/{sessionId}/segments/{sequence}": (HOST, Requests.build_segment),
    "POST /duels": (HOST, Requests.build_duel),
    "POST /duels/{code}/join": (HOST, Requests.build_duel_join),
    "DELETE /duels/{duelId}": (HOST, Requests.build_duel_removal),
    "PUT /duels/{duelId}/settlement": (HOST, Requests.build_duel_settlement),
}


@pytest.fixture(scope="module")
def clip(tmp_path_factory):
    return create_clip(tmp_path_factory.mktemp("clips") / "clip.mp4").read_bytes()


@pytest.fixture
async def callers(host, player, viewer, create_phone, client):
    """Every device is subscribed, so that only its role decides."""
    phones = {"host": host, "player": player, "viewer": viewer, "stranger": await create_phone()}
    for phone in phones.values():
        await subscribe_device(phone)
    return phones | {"anonymous": client}


@pytest.fixture
async def requests(host, golf_round, callers, create_phone, clip):
    author = await create_phone()
    await subscribe_device(author)
    await join_round(author, golf_round, player_index=0)
    return Requests(Group(host, golf_round), await create_group(create_phone), author, clip)


async def prepare_request(requests, route):
    """Return a function that sends a valid request for `route` from a given client."""
    method, path = route.split()
    arguments = await ROUTES[route][1](requests)
    url = path.format(roundId=requests.group.round["id"], **arguments.pop("path", {}))
    return lambda client: client.request(method, url, **arguments)


@pytest.mark.parametrize(
    ("route", "role"), [(route, role) for route in ROUTES for role in sorted(ROUTES[route][0])]
)
async def test_allowed_role_succeeds(callers, requests, route, role):
    send_request = await prepare_request(requests, route)

    response = await send_request(callers[role])

    assert response.is_success, response.text


@pytest.mark.parametrize("route", ROUTES)
async def test_other_roles_are_refused_and_change_nothing(
    host, golf_round, callers, requests, route
):
    send_request = await prepare_request(requests, route)
    snapshot = await get_round(host, golf_round)
    refused_roles = callers.keys() - ROUTES[route][0]

    statuses = {role: (await send_request(callers[role])).status_code for role in refused_roles}

    assert statuses == {role: 401 if role == "anonymous" else 403 for role in refused_roles}
    assert await get_round(host, golf_round) == snapshot


def test_table_covers_every_write():
    writes = {
        f"{method.upper()} {path}"
        for path, operations in build_openapi()["paths"].items()
        for method in operations.keys() - {"get"}
    }

    assert writes - ROUTES.keys() == PUBLIC_WRITES


async def test_round_id_does_not_work_as_a_code(client, golf_round):
    assert (await client.get(f"/rounds/{golf_round['id']}")).status_code == 404
