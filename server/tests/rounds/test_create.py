import asyncio
import re

import pytest

from tests.factories import (
    build_round,
    build_timestamp,
    create_id,
    create_round,
    get_round,
    post_message,
    read_error,
    read_json,
)


def build_round_with(collection, **fields):
    """Build a round whose first hole or player has `fields`."""
    body = build_round()
    body[collection][0].update(fields)
    return body


async def test_snapshot_returns_what_was_created(host, client):
    body = build_round(4, allowancePct=90, startingHole=10, currency="GBP")
    body["players"][2]["handicapIndex"] = 12.4

    snapshot = await get_round(client, read_json(await host.post("/rounds", json=body)))

    assert {name: snapshot[name] for name in body} == body | {
        "createdAt": body["createdAt"].replace("+00:00", "Z"),
        "players": [player | {"isClaimed": False} for player in body["players"]],
    }


async def test_code_has_six_unambiguous_characters(golf_round):
    assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", golf_round["code"])


async def test_creator_is_the_host(golf_round):
    membership = golf_round["membership"]

    assert (membership["role"], membership["canScore"]) == ("host", True)


async def test_host_claims_their_own_player_and_takes_its_name(host):
    body = build_round()
    body["hostPlayerId"] = body["players"][1]["id"]

    snapshot = read_json(await host.post("/rounds", json=body))

    assert [player["isClaimed"] for player in snapshot["players"]] == [False, True]
    assert snapshot["membership"]["displayName"] == "Bo"


async def test_concurrent_repeats_create_one_round(host):
    body = build_round()

    responses = await asyncio.gather(*(host.post("/rounds", json=body) for _ in range(4)))

    assert len({read_json(response)["code"] for response in responses}) == 1


async def test_another_device_cannot_take_a_round_id(golf_round, create_phone):
    stranger = await create_phone()

    response = await stranger.post("/rounds", json=build_round(id=golf_round["id"]))

    assert read_error(response) == (409, "id_conflict")


async def test_two_rounds_can_share_player_ids(host):
    players = build_round()["players"]

    rounds = [await create_round(host, players=players) for _ in range(2)]

    assert rounds[0]["players"] == rounds[1]["players"]


async def test_future_creation_time_is_clamped(host):
    snapshot = await create_round(host, createdAt=build_timestamp(days=1))

    assert snapshot["createdAt"] < build_timestamp(minutes=1)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (build_round(courseName="  "), "courseName"),
        (build_round(courseName="Pine\x00Valley"), "U+0000"),
        (build_round(stakeCents=0), "stakeCents"),
        (build_round(stakeCents=1_000_100), "stakeCents"),
        (build_round(stakeCents=150), "multiple of 100"),
        (build_round(pressTrigger=5), "pressTrigger"),
        (build_round(allowancePct=90), "must be 100 for singles"),
        (build_round(4, allowancePct=92), "multiple of 5"),
        (build_round(format="fourball"), "takes 4 players"),
        (build_round(holes=build_round()["holes"][:9]), "at least 18"),
        (build_round(hostPlayerId=create_id()), "hostPlayerId"),
        (build_round(createdAt="0001-01-01T00:00:00+14:00"), "year must be"),
        (build_round_with("holes", par=7), "holes.0.par"),
        (build_round_with("holes", strokeIndex=2), "each strokeIndex"),
        (build_round_with("holes", number=2), "each hole number"),
        (build_round_with("players", handicapIndex=54.1), "handicapIndex"),
        (build_round_with("players", handicapIndex=12.45), "one decimal"),
        (build_round_with("players", name="x" * 25), "players.0.name"),
        (build_round_with("players", team="B"), "teams must be equal"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_invalid_round_is_refused_with_the_reason(host, body, expected_message):
    response = await host.post("/rounds", json=body)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


async def test_deleted_round_is_not_found_by_code(host, client, golf_round):
    await host.delete(f"/rounds/{golf_round['id']}")

    response = await client.get(f"/rounds/{golf_round['code']}")

    assert response.status_code == 404
    assert response.json() == {"code": "round_not_found", "message": "Round not found"}


async def test_member_is_told_that_the_round_was_deleted(host, player, golf_round):
    await host.delete(f"/rounds/{golf_round['id']}")

    assert read_error(await post_message(player, golf_round)) == (404, "round_deleted")


async def test_unknown_round_id_is_not_reported_as_deleted(host):
    assert read_error(await post_message(host, build_round())) == (404, "round_not_found")


async def test_repeated_delete_succeeds(host, golf_round):
    await host.delete(f"/rounds/{golf_round['id']}")

    assert (await host.delete(f"/rounds/{golf_round['id']}")).status_code == 204


async def test_repeated_create_does_not_revive_a_deleted_round(host, golf_round):
    await host.delete(f"/rounds/{golf_round['id']}")

    response = await host.post("/rounds", json=build_round(id=golf_round["id"]))

    assert read_error(response) == (404, "round_deleted")


async def test_snapshot_is_not_cached(host, golf_round):
    response = await host.get(f"/rounds/{golf_round['code']}")

    assert response.headers["Cache-Control"] == "no-store"
