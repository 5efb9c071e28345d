import asyncio

import pytest

from tests.factories import (
    build_card,
    build_operation,
    build_score,
    build_timestamp,
    create_id,
    finish_round,
    get_round,
    patch_round,
    put_scores,
    read_error,
    read_json,
)


async def get_grosses(client, golf_round):
    return [score["gross"] for score in (await get_round(client, golf_round))["scores"]]


async def test_later_edit_wins_a_cell(host, player, golf_round):
    earlier = build_score(golf_round, gross=5, updatedAt=build_timestamp(minutes=-1))
    await put_scores(host, golf_round, earlier)

    await put_scores(player, golf_round, build_score(golf_round, gross=4))

    assert await get_grosses(host, golf_round) == [4]


async def test_earlier_edit_that_arrives_last_is_answered_with_the_standing_value(
    host, player, golf_round
):
    standing = read_json(await put_scores(player, golf_round, build_score(golf_round, gross=4)))

    earlier = build_score(golf_round, gross=5, updatedAt=build_timestamp(minutes=-1))
    response = await put_scores(host, golf_round, earlier)

    assert response.json() == standing


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
async def test_higher_operation_id_breaks_a_tie(host, golf_round, arrival_order):
    updated_at = build_timestamp(minutes=-1)
    scores = [
        build_score(golf_round, gross=gross, updatedAt=updated_at, operationId=operation_id)
        for gross, operation_id in zip((5, 4), sorted([create_id(), create_id()]), strict=True)
    ]

    for index in arrival_order:
        await put_scores(host, golf_round, scores[index])

    assert await get_grosses(host, golf_round) == [4]


async def test_correction_stands_when_a_phone_with_a_fast_clock_retries(host, player, golf_round):
    fast_score = build_score(golf_round, gross=5, updatedAt=build_timestamp(minutes=10))
    await put_scores(player, golf_round, fast_score)
    await put_scores(host, golf_round, build_score(golf_round, gross=4))

    await put_scores(player, golf_round, fast_score)

    assert await get_grosses(host, golf_round) == [4]


async def test_repeat_does_not_raise_the_revision(host, golf_round):
    score = build_score(golf_round)

    responses = [read_json(await put_scores(host, golf_round, score)) for _ in range(2)]

    assert responses[0] == responses[1]


async def test_concurrent_writes_each_get_their_own_revision(host, golf_round):
    card = build_card(golf_round)

    responses = await asyncio.gather(*(put_scores(host, golf_round, score) for score in card))

    assert sorted(read_json(response)["revision"] for response in responses) == [*range(2, 38)]


async def test_one_request_writes_a_whole_card(host, golf_round):
    await put_scores(host, golf_round, *build_card(golf_round))

    assert await get_grosses(host, golf_round) == [4] * 36


@pytest.mark.parametrize("is_picked_up", [True, False])
async def test_pick_up_or_cleared_cell_replaces_a_score(host, golf_round, is_picked_up):
    await put_scores(host, golf_round, build_score(golf_round))

    await put_scores(host, golf_round, build_score(golf_round, gross=None, isPickedUp=is_picked_up))

    [score] = (await get_round(host, golf_round))["scores"]
    assert (score["gross"], score["isPickedUp"]) == (None, is_picked_up)


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"gross": 0},
        {"gross": 16},
        {"gross": True},
        {"hole": 19},
        {"hole": 1},
        {"isPickedUp": True},
        {"playerId": "00000000-0000-0000-0000-000000000000"},
        {"updatedAt": "2026-01-01T10:00:00"},
    ],
    ids=str,
)
async def test_one_invalid_cell_refuses_the_whole_request(host, golf_round, invalid_fields):
    invalid_score = build_score(golf_round, hole=2) | invalid_fields

    response = await put_scores(host, golf_round, build_score(golf_round), invalid_score)

    assert response.status_code == 422
    assert await get_round(host, golf_round) == golf_round


async def test_history_shows_who_changed_a_score(host, player, client, golf_round):
    await put_scores(host, golf_round, build_score(golf_round, gross=5))
    await put_scores(player, golf_round, build_score(golf_round, gross=4))
    await put_scores(host, golf_round, build_score(golf_round, hole=2))

    response = await client.get(
        f"/rounds/{golf_round['code']}/score-history",
        params={"playerId": golf_round["players"][0]["id"], "hole": 1},
    )

    edits = [(edit["enteredByName"], edit["gross"]) for edit in read_json(response)["edits"]]
    assert edits == [("Bo", 4), ("Ann", 5)]


async def test_history_lists_the_latest_50_edits(host, golf_round):
    edits = [
        build_score(golf_round, updatedAt=build_timestamp(minutes=offset))
        for offset in range(-51, 0)
    ]
    for edit in edits:
        await put_scores(host, golf_round, edit)

    response = await host.get(
        f"/rounds/{golf_round['code']}/score-history",
        params={"playerId": golf_round["players"][0]["id"], "hole": 1},
    )

    listed_ids = [edit["operationId"] for edit in read_json(response)["edits"]]
    assert listed_ids == [edit["operationId"] for edit in reversed(edits[1:])]


async def test_player_cannot_score_once_the_host_disallows_it(host, player, golf_round):
    await patch_round(host, golf_round, playersMayScore=False)

    response = await put_scores(player, golf_round, build_score(golf_round))

    assert read_error(response) == (403, "scoring_not_allowed")


async def test_score_after_the_finish_is_refused(host, player, golf_round):
    await finish_round(host, golf_round)

    response = await put_scores(player, golf_round, build_score(golf_round))

    assert read_error(response) == (409, "round_finished")
    assert await get_grosses(host, golf_round) == []


async def test_only_the_host_sees_a_late_score(host, player, golf_round):
    await finish_round(host, golf_round)

    await put_scores(player, golf_round, build_score(golf_round, gross=3))

    [late_score] = (await get_round(host, golf_round))["lateScores"]
    assert (late_score["enteredByName"], late_score["gross"]) == ("Bo", 3)
    assert (await get_round(player, golf_round))["lateScores"] == []


async def test_late_score_is_kept_until_the_next_finish(host, player, golf_round):
    await finish_round(host, golf_round)
    await put_scores(player, golf_round, build_score(golf_round))

    response = await host.post(f"/rounds/{golf_round['id']}/reopen", json=build_operation())

    assert len(read_json(response)["lateScores"]) == 1
    assert (await finish_round(host, golf_round))["lateScores"] == []


async def test_repeat_of_an_accepted_score_succeeds_after_the_finish(host, player, golf_round):
    score = build_score(golf_round)
    await put_scores(player, golf_round, score)
    await finish_round(host, golf_round)

    response = await put_scores(player, golf_round, score)

    assert response.status_code == 200
    assert (await get_round(host, golf_round))["lateScores"] == []


async def test_snapshot_lists_at_most_72_late_scores(host, player, golf_round):
    await finish_round(host, golf_round)

    for _ in range(3):
        await put_scores(player, golf_round, *build_card(golf_round))

    assert len((await get_round(host, golf_round))["lateScores"]) == 72
