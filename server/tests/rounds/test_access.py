"""Every route by round id, tried in every role."""

import pytest

from tests.factories import (
    build_finish,
    build_operation,
    build_score,
    create_id,
    get_round,
    join_round,
    post_message,
    read_json,
)
from twodown.export_openapi import build_openapi

ROLES = ["host", "player", "viewer", "stranger", "anonymous"]
HOST = {"host"}
MEMBERS = {"host", "player", "viewer"}


def build_press(golf_round):
    return build_operation(parentKey="front", startHole=2)


# Method, path below /rounds/{roundId}, roles that are allowed, and a builder of the body.
ROUTES = [
    ("PUT", "/scores", {"host", "player"}, lambda snapshot: {"scores": [build_score(snapshot)]}),
    ("PATCH", "", HOST, lambda _: build_operation(stakeCents=500)),
    ("DELETE", "", HOST, None),
    ("POST", "/presses", HOST, build_press),
    ("POST", "/presses/cancel", HOST, build_press),
    ("POST", "/finish", HOST, lambda snapshot: build_finish(snapshot, earlyEnd="void")),
    ("POST", "/reopen", HOST, lambda _: build_operation()),
    ("GET", "/members", HOST, None),
    ("DELETE", "/players/{playerId}/claim", HOST, None),
    ("PUT", "/members/{memberId}/mute", HOST, None),
    ("DELETE", "/members/{memberId}/mute", HOST, None),
    ("POST", "/chat", MEMBERS, lambda _: {"id": create_id(), "text": "Fore"}),
    ("DELETE", "/chat/{messageId}", HOST, None),
]


@pytest.fixture
async def path_parameters(create_phone, golf_round):
    """The player, member and message of somebody who is none of the callers."""
    author = await create_phone()
    membership = (await join_round(author, golf_round, player_index=0))["membership"]
    message = read_json(await post_message(author, golf_round))
    return {
        "playerId": membership["playerId"],
        "memberId": membership["id"],
        "messageId": message["id"],
    }


@pytest.fixture
async def callers(host, player, viewer, create_phone, client):
    return dict(zip(ROLES, [host, player, viewer, await create_phone(), client], strict=True))


@pytest.fixture
def send_request(callers, golf_round, path_parameters):
    def send(role, method, path, build_body):
        url = f"/rounds/{golf_round['id']}{path.format(**path_parameters)}"
        return callers[role].request(method, url, json=build_body and build_body(golf_round))

    return send


for_each_route = pytest.mark.parametrize(
    ("method", "path", "allowed_roles", "build_body"),
    ROUTES,
    ids=[f"{method} {path}" for method, path, *_ in ROUTES],
)


@for_each_route
async def test_allowed_roles_succeed(send_request, method, path, allowed_roles, build_body):
    responses = {role: await send_request(role, method, path, build_body) for role in allowed_roles}

    assert {role for role, response in responses.items() if response.is_success} == allowed_roles


@for_each_route
async def test_other_roles_are_refused_and_change_nothing(
    host, golf_round, send_request, method, path, allowed_roles, build_body
):
    snapshot = await get_round(host, golf_round)
    expected_statuses = {
        role: 401 if role == "anonymous" else 403 for role in ROLES if role not in allowed_roles
    }

    statuses = {
        role: (await send_request(role, method, path, build_body)).status_code
        for role in expected_statuses
    }

    assert statuses == expected_statuses
    assert await get_round(host, golf_round) == snapshot


def test_table_covers_every_round_and_chat_route_by_id():
    documented_routes = {
        (method.upper(), path.removeprefix("/rounds/{roundId}"))
        for path, operations in build_openapi()["paths"].items()
        for method, operation in operations.items()
        if path.startswith("/rounds/{roundId}") and operation["tags"][0] in {"rounds", "chat"}
    }

    assert documented_routes == {(method, path) for method, path, *_ in ROUTES}


async def test_round_id_does_not_work_as_a_code(client, golf_round):
    assert (await client.get(f"/rounds/{golf_round['id']}")).status_code == 404
