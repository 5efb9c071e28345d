import asyncio

from tests.duels.factories import create_group, get_duel, post_join
from tests.factories import (
    build_card,
    build_score,
    build_timestamp,
    finish_round,
    post_message,
    put_scores,
    read_json,
)
from tests.servers import open_socket, receive_event


async def test_an_open_duel_hides_the_creators_scores(open_duel, group_a, client):
    await put_scores(group_a.phone, group_a.round, build_score(group_a.round))

    assert await get_duel(client, open_duel) == open_duel


async def test_scores_from_before_linking_count(open_duel, group_a, group_b):
    await put_scores(group_a.phone, group_a.round, *build_card(group_a.round, range(1, 6)))

    duel = read_json(await post_join(group_b, open_duel))

    assert {score["hole"] for score in duel["sideA"]["scores"]} == {1, 2, 3, 4, 5}


async def test_a_duel_leaves_out_players_who_are_not_in_it(open_duel, create_phone):
    group = await create_group(create_phone, 4)
    await post_join(group, open_duel)

    await put_scores(group.phone, group.round, *build_card(group.round, [1]))

    scores = (await get_duel(group.phone, open_duel))["sideB"]["scores"]
    assert {score["playerId"] for score in scores} == set(group.player_ids[:2])


async def test_nine_holes_scored_offline_arrive_together(linked_duel, group_b):
    card = build_card(group_b.round, range(1, 10))
    scores = [score | {"updatedAt": build_timestamp(hours=-2)} for score in card]

    await put_scores(group_b.phone, group_b.round, *scores)

    assert len((await get_duel(group_b.phone, linked_duel))["sideB"]["scores"]) == 18


async def test_a_group_can_edit_after_the_other_has_finished(linked_duel, group_a, group_b):
    await put_scores(group_b.phone, group_b.round, build_score(group_b.round, gross=4))
    await finish_round(group_a.phone, group_a.round)

    await put_scores(group_b.phone, group_b.round, build_score(group_b.round, gross=6))

    duel = await get_duel(group_a.phone, linked_duel)
    assert [score["gross"] for score in duel["sideB"]["scores"]] == [6]


async def test_simultaneous_scores_each_raise_the_revision(linked_duel, group_a, group_b):
    await asyncio.gather(
        *(
            put_scores(group.phone, group.round, build_score(group.round, hole))
            for hole in range(1, 6)
            for group in (group_a, group_b)
        )
    )

    assert (await get_duel(group_a.phone, linked_duel))["revision"] == linked_duel["revision"] + 10


async def test_the_socket_carries_a_score_with_its_side(linked_duel, group_b, server_url):
    async with open_socket(server_url, f"/duels/{linked_duel['code']}/socket") as connection:
        result = read_json(
            await put_scores(group_b.phone, group_b.round, build_score(group_b.round, gross=3))
        )

        assert await receive_event(connection, "score") == {
            "type": "score",
            "revision": linked_duel["revision"] + 1,
            "side": "B",
            "roundRevision": result["revision"],
            "scores": [
                {"playerId": group_b.player_ids[0], "hole": 1, "gross": 3, "isPickedUp": False}
            ],
        }


async def test_the_socket_announces_the_second_group(open_duel, group_b, server_url):
    async with open_socket(server_url, f"/duels/{open_duel['code']}/socket") as connection:
        await post_join(group_b, open_duel)

        assert (await receive_event(connection, "state"))["reason"] == "linked"


async def test_chat_does_not_change_the_duel(linked_duel, group_a):
    await post_message(group_a.phone, group_a.round)

    assert await get_duel(group_a.phone, linked_duel) == linked_duel
