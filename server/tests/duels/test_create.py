import re

import pytest

from tests.duels.factories import Group, create_group, get_duel, post_duel
from tests.factories import (
    create_id,
    finish_round,
    get_round,
    join_round,
    patch_round,
    read_error,
    read_json,
)


async def test_create_opens_a_duel_with_its_own_code(open_duel, group_a):
    assert open_duel["status"] == "open"
    assert re.fullmatch(r"[A-HJ-NP-Z2-9]{6}", open_duel["code"])
    assert open_duel["code"] != group_a.round["code"]


async def test_create_takes_the_card_and_allowance_from_the_round(create_phone):
    group = await create_group(create_phone, 4, allowancePct=85, startingHole=10, currency="EUR")

    duel = read_json(await post_duel(group))

    for field in ("holes", "allowancePct", "startingHole", "currency", "courseName"):
        assert duel[field] == group.round[field]


async def test_create_is_idempotent(open_duel, group_a):
    assert read_json(await post_duel(group_a, id=open_duel["id"])) == open_duel


async def test_create_refuses_the_id_of_another_duel(open_duel, group_b):
    assert read_error(await post_duel(group_b, id=open_duel["id"])) == (409, "id_conflict")


async def test_a_round_takes_one_duel(open_duel, group_a):
    assert read_error(await post_duel(group_a)) == (409, "round_in_duel")


async def test_only_the_host_creates_a_duel(group_a, create_phone):
    player = await create_phone()
    await join_round(player, group_a.round, player_index=1)

    assert read_error(await post_duel(Group(player, group_a.round))) == (403, "host_only")


async def test_create_refuses_a_finished_round(group_a):
    await finish_round(group_a.phone, group_a.round)

    assert read_error(await post_duel(group_a)) == (409, "round_finished")


@pytest.mark.parametrize(
    ("duel_format", "group_size", "lineup_size", "expected_status"),
    [
        ("bestBall2", 4, 2, 201),
        ("bestBall2", 4, 4, 422),
        ("bestBall4", 4, 4, 201),
        ("bestBall4", 2, 2, 422),
        ("aggregate2", 2, 2, 201),
        ("aggregate2", 4, 4, 201),
        ("aggregate2", 4, 2, 422),
    ],
)
async def test_the_lineup_must_fit_the_format(
    create_phone, duel_format, group_size, lineup_size, expected_status
):
    group = await create_group(create_phone, group_size)

    response = await post_duel(group, format=duel_format, playerIds=group.player_ids[:lineup_size])

    assert response.status_code == expected_status


async def test_create_refuses_a_player_of_another_round(group_a):
    response = await post_duel(group_a, playerIds=[group_a.player_ids[0], create_id()])

    assert read_error(response) == (422, "unknown_player")


async def test_create_refuses_the_same_player_twice(group_a):
    response = await post_duel(group_a, playerIds=[group_a.player_ids[0]] * 2)

    assert read_error(response) == (422, "unknown_player")


@pytest.mark.parametrize("overrides", [{"stakeCents": 0}, {"pressTrigger": 5}, {"format": "skins"}])
async def test_create_refuses_invalid_terms(group_a, overrides):
    assert read_error(await post_duel(group_a, **overrides)) == (422, "invalid_request")


async def test_a_code_is_read_in_any_case(open_duel, client):
    assert await get_duel(client, {"code": open_duel["code"].lower()}) == open_duel


async def test_a_round_code_is_not_a_duel_code(group_a, client):
    response = await client.get(f"/duels/{group_a.round['code']}")

    assert read_error(response) == (404, "duel_not_found")


async def test_a_duel_code_is_not_a_round_code(open_duel, client):
    assert read_error(await client.get(f"/rounds/{open_duel['code']}")) == (404, "round_not_found")


async def test_failed_duel_lookups_are_rate_limited(client, settings):
    settings.failed_lookup_rate_limit = "1/minute"
    await client.get("/duels/AAAAAA")

    assert read_error(await client.get("/duels/BBBBBB")) == (429, "rate_limited")


async def test_players_see_the_duel_in_their_round(open_duel, group_a, create_phone):
    snapshot = await join_round(await create_phone(), group_a.round, player_index=1)

    assert snapshot["duel"] == {"id": open_duel["id"], "code": open_duel["code"], "side": "A"}


async def test_viewers_do_not_see_the_duel(open_duel, group_a, create_phone):
    assert (await join_round(await create_phone(), group_a.round))["duel"] is None


async def test_an_open_duel_follows_a_handicap_correction(open_duel, group_a):
    players = [player | {"handicapIndex": 20.5} for player in group_a.round["players"]]

    await patch_round(group_a.phone, group_a.round, players=players)

    duel = await get_duel(group_a.phone, open_duel)
    assert duel["sideA"]["players"][0]["handicapIndex"] == 20.5


async def test_cancel_removes_the_duel(open_duel, group_a):
    await group_a.phone.delete(f"/duels/{open_duel['id']}")

    response = await group_a.phone.get(f"/duels/{open_duel['code']}")
    assert read_error(response) == (404, "duel_not_found")
    assert (await get_round(group_a.phone, group_a.round))["duel"] is None


async def test_cancel_frees_the_round_for_another_duel(open_duel, group_a):
    await group_a.phone.delete(f"/duels/{open_duel['id']}")

    assert (await post_duel(group_a)).status_code == 201


async def test_cancel_is_idempotent(open_duel, group_a):
    await group_a.phone.delete(f"/duels/{open_duel['id']}")

    assert (await group_a.phone.delete(f"/duels/{open_duel['id']}")).status_code == 204


async def test_only_the_creator_cancels(open_duel, group_b):
    response = await group_b.phone.delete(f"/duels/{open_duel['id']}")

    assert read_error(response) == (403, "not_a_member")


async def test_a_linked_duel_cannot_be_cancelled(linked_duel, group_a):
    response = await group_a.phone.delete(f"/duels/{linked_duel['id']}")

    assert read_error(response) == (409, "duel_linked")
