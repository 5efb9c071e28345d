import asyncio
import json

from tests.duels.factories import Group, create_group, get_duel, post_duel, post_join
from tests.factories import (
    finish_round,
    get_round,
    join_round,
    patch_round,
    read_error,
    read_json,
)


async def test_join_links_the_round_as_side_b(linked_duel, group_b):
    assert linked_duel["status"] == "linked"
    assert [player["id"] for player in linked_duel["sideB"]["players"]] == group_b.player_ids
    assert (await get_round(group_b.phone, group_b.round))["duel"]["side"] == "B"


async def test_join_is_idempotent(open_duel, linked_duel, group_b):
    assert read_json(await post_join(group_b, open_duel)) == linked_duel


async def test_acceptance_check_11_a_third_round_is_told_duel_full(linked_duel, create_phone):
    response = await post_join(await create_group(create_phone), linked_duel)

    assert response.status_code == 409
    assert response.json() == {"code": "duel_full", "message": "Duel full"}


async def test_exactly_one_of_several_simultaneous_joins_gets_in(open_duel, create_phone):
    groups = [await create_group(create_phone) for _ in range(6)]

    responses = await asyncio.gather(*(post_join(group, open_duel) for group in groups))

    refusals = [read_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "duel_full")] * 5
    snapshots = [await get_round(group.phone, group.round) for group in groups]
    assert [snapshot["duel"] is not None for snapshot in snapshots] == [
        response.is_success for response in responses
    ]


async def test_a_round_that_joins_two_duels_at_once_gets_into_one(group_b, create_phone):
    duels = [read_json(await post_duel(await create_group(create_phone))) for _ in range(2)]

    responses = await asyncio.gather(*(post_join(group_b, duel) for duel in duels))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_two_creators_who_join_each_other_at_once_are_refused(open_duel, group_a, group_b):
    other_duel = read_json(await post_duel(group_b))

    responses = await asyncio.gather(post_join(group_a, other_duel), post_join(group_b, open_duel))

    assert [read_error(response) for response in responses] == [(409, "round_in_duel")] * 2


async def test_a_round_cannot_join_its_own_duel(open_duel, group_a):
    assert read_error(await post_join(group_a, open_duel)) == (409, "own_duel")


async def test_only_the_host_links_a_round(open_duel, group_b, create_phone):
    player = await create_phone()
    await join_round(player, group_b.round, player_index=1)

    response = await post_join(Group(player, group_b.round), open_duel)

    assert read_error(response) == (403, "host_only")


async def test_a_finished_round_cannot_join(open_duel, group_b):
    await finish_round(group_b.phone, group_b.round)

    assert read_error(await post_join(group_b, open_duel)) == (409, "round_finished")


async def test_a_group_can_join_after_the_creator_has_finished(open_duel, group_a, group_b):
    await finish_round(group_a.phone, group_a.round)

    duel = read_json(await post_join(group_b, await get_duel(group_b.phone, open_duel)))

    assert duel["sideA"]["isFinished"]


async def test_a_group_of_four_picks_its_pair(open_duel, create_phone):
    group = await create_group(create_phone, 4)

    duel = read_json(await post_join(group, open_duel, playerIds=group.player_ids[1:3]))

    assert [player["name"] for player in duel["sideB"]["players"]] == ["Bo", "Cy"]


async def test_aggregate_needs_groups_of_the_same_size(group_a, create_phone):
    duel = read_json(await post_duel(group_a, format="aggregate2"))
    group = await create_group(create_phone, 4)

    response = await post_join(group, duel, playerIds=group.player_ids)

    assert read_error(response) == (422, "duel_lineup_invalid")


async def test_join_refuses_player_ids_that_side_a_uses(open_duel, group_a, create_phone):
    group = await create_group(create_phone, players=group_a.round["players"])

    assert read_error(await post_join(group, open_duel)) == (409, "id_conflict")


async def test_join_refuses_terms_that_changed_after_they_were_shown(open_duel, group_a, group_b):
    await patch_round(group_a.phone, group_a.round, startingHole=10)

    assert read_error(await post_join(group_b, open_duel)) == (409, "duel_changed")


async def test_edits_after_linking_change_no_terms_or_handicaps(linked_duel, group_a):
    players = [player | {"handicapIndex": 54} for player in group_a.round["players"]]

    await patch_round(group_a.phone, group_a.round, players=players, startingHole=10)

    duel = await get_duel(group_a.phone, linked_duel)
    assert duel["startingHole"] == linked_duel["startingHole"]
    assert duel["sideA"]["players"] == linked_duel["sideA"]["players"]


async def test_a_name_correction_reaches_a_linked_duel(linked_duel, group_b):
    first, second = group_b.round["players"]

    await patch_round(group_b.phone, group_b.round, players=[first | {"name": "Anne"}, second])

    assert (await get_duel(group_b.phone, linked_duel))["sideB"]["players"][0]["name"] == "Anne"


async def test_a_duel_reveals_neither_round(linked_duel, group_a, group_b):
    snapshot_text = json.dumps(linked_duel)

    for group in (group_a, group_b):
        assert group.round["id"] not in snapshot_text
        assert group.round["code"] not in snapshot_text


async def test_a_duel_grants_no_access_to_the_other_round(linked_duel, group_a, group_b):
    response = await group_b.phone.get(f"/rounds/{group_a.round['id']}/members")

    assert read_error(response) == (403, "not_a_member")
