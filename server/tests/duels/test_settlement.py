import asyncio

from tests.duels.factories import (
    create_group,
    finish_rounds,
    get_duel,
    post_duel,
    post_join,
    put_settlement,
)
from tests.factories import (
    build_operation,
    build_score,
    join_round,
    put_scores,
    read_error,
    read_json,
)
from tests.servers import open_socket, receive_event


async def reopen_round(group):
    read_json(await group.phone.post(f"/rounds/{group.round['id']}/reopen", json=build_operation()))


async def delete_round(group):
    assert (await group.phone.delete(f"/rounds/{group.round['id']}")).status_code == 204


async def test_the_joining_captain_can_settle(linked_duel, group_a, group_b):
    await finish_rounds(group_a, group_b)

    duel = read_json(await put_settlement(group_b.phone, linked_duel))

    assert duel["status"] == "finished"
    assert duel["settlement"]["netCentsByPlayer"][group_a.player_ids[0]] == 1000


async def test_settling_needs_both_rounds_finished(linked_duel, group_a):
    await finish_rounds(group_a)

    assert read_error(await put_settlement(group_a.phone, linked_duel)) == (409, "duel_unfinished")


async def test_only_a_captain_settles(linked_duel, group_a, group_b, create_phone):
    player = await create_phone()
    await join_round(player, group_a.round, player_index=1)
    await finish_rounds(group_a, group_b)

    assert read_error(await put_settlement(player, linked_duel)) == (403, "host_only")


async def test_settling_refuses_a_stale_round_revision(linked_duel, group_a, group_b):
    await finish_rounds(group_a, group_b)

    response = await put_settlement(
        group_a.phone, linked_duel, roundRevisionB=linked_duel["sideB"]["roundRevision"]
    )

    assert read_error(response) == (409, "duel_changed")


async def test_settling_refuses_lines_that_do_not_match_the_nets(linked_duel, group_a, group_b):
    await finish_rounds(group_a, group_b)

    response = await put_settlement(group_a.phone, linked_duel, lines=[])

    assert read_error(response) == (422, "invalid_request")


async def test_both_captains_settling_at_once_store_one_result(linked_duel, group_a, group_b):
    await finish_rounds(group_a, group_b)

    first, second = await asyncio.gather(
        put_settlement(group_a.phone, linked_duel), put_settlement(group_b.phone, linked_duel)
    )

    assert read_json(first) == read_json(second)


async def test_reopening_puts_the_settlement_under_review(settled_duel, group_b):
    await reopen_round(group_b)

    duel = await get_duel(group_b.phone, settled_duel)
    assert (duel["status"], duel["settlement"]) == ("underReview", settled_duel["settlement"])


async def test_finishing_again_allows_a_new_settlement(settled_duel, group_b):
    await reopen_round(group_b)
    await finish_rounds(group_b)

    duel = read_json(await put_settlement(group_b.phone, settled_duel, amount_cents=3000))

    assert duel["status"] == "finished"
    assert duel["settlement"]["lines"][0]["amountCents"] == 3000


async def test_deleting_a_round_voids_an_unsettled_duel(linked_duel, group_a, group_b):
    await delete_round(group_a)

    duel = await get_duel(group_b.phone, linked_duel)
    assert (duel["status"], duel["sideA"]["isDeleted"]) == ("void", True)


async def test_the_other_group_is_told_of_a_deletion(linked_duel, group_a, server_url):
    async with open_socket(server_url, f"/duels/{linked_duel['code']}/socket") as connection:
        await delete_round(group_a)

        assert (await receive_event(connection, "state"))["reason"] == "round_deleted"


async def test_a_round_whose_duel_is_void_can_create_another(linked_duel, group_a, group_b):
    await delete_round(group_a)

    assert read_json(await post_duel(group_b))["status"] == "open"


async def test_a_round_whose_duel_is_void_can_join_another(
    linked_duel, group_a, group_b, create_phone
):
    await delete_round(group_a)
    other_duel = read_json(await post_duel(await create_group(create_phone)))

    assert read_json(await post_join(group_b, other_duel))["status"] == "linked"


async def test_a_losing_captain_cannot_erase_the_settlement(settled_duel, group_a, group_b):
    await reopen_round(group_b)
    await put_scores(group_b.phone, group_b.round, build_score(group_b.round, gross=2))

    await delete_round(group_b)

    duel = await get_duel(group_a.phone, settled_duel)
    assert (duel["status"], duel["settlement"]) == ("finished", settled_duel["settlement"])
    assert [score["gross"] for score in duel["sideB"]["scores"]] == [7]


async def test_the_remaining_round_cannot_change_a_standing_settlement(
    settled_duel, group_a, group_b
):
    await delete_round(group_b)
    expected_duel = await get_duel(group_a.phone, settled_duel)

    await reopen_round(group_a)
    await put_scores(group_a.phone, group_a.round, build_score(group_a.round))

    assert await get_duel(group_a.phone, settled_duel) == expected_duel


async def test_deleting_both_rounds_at_once_deletes_the_duel(
    settled_duel, group_a, group_b, client
):
    await asyncio.gather(delete_round(group_a), delete_round(group_b))

    assert read_error(await client.get(f"/duels/{settled_duel['code']}")) == (404, "duel_not_found")


async def test_deleting_a_device_voids_its_duel(linked_duel, group_a, group_b):
    await group_a.phone.delete("/devices/me")

    assert (await get_duel(group_b.phone, linked_duel))["status"] == "void"
