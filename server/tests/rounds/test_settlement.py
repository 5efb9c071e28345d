import pytest
from sqlalchemy import select

from tests.factories import (
    build_bet,
    build_card,
    build_finish,
    build_operation,
    build_score,
    create_id,
    get_round,
    patch_round,
    put_scores,
    read_error,
    read_json,
)
from twodown.rounds.models import Settlement


@pytest.fixture
async def scored_round(host, golf_round):
    await put_scores(host, golf_round, *build_card(golf_round))
    return await get_round(host, golf_round)


@pytest.fixture
def post_finish(host, golf_round):
    return lambda body: host.post(f"/rounds/{golf_round['id']}/finish", json=body)


@pytest.fixture
def post_reopen(host, golf_round):
    return lambda body: host.post(f"/rounds/{golf_round['id']}/reopen", json=body)


def build_amounts(golf_round, amount_cents=1000):
    """The second player owes the first 1,000 cents, and pays `amount_cents`."""
    winner_id, loser_id = (player["id"] for player in golf_round["players"])
    return {
        "netCentsByPlayer": {winner_id: 1000, loser_id: -1000},
        "lines": [{"fromPlayerId": loser_id, "toPlayerId": winner_id, "amountCents": amount_cents}],
    }


async def test_viewers_see_the_settlement(client, scored_round, post_finish):
    amounts = build_amounts(scored_round)

    await post_finish(build_finish(scored_round, **amounts))

    snapshot = await get_round(client, scored_round)
    assert snapshot["status"] == "finished"
    assert snapshot["settlement"] == amounts | {
        "earlyEnd": None,
        "computedAt": snapshot["finishedAt"],
    }


async def test_finish_stores_a_bet_list_larger_than_other_bodies(
    resources, scored_round, post_finish
):
    bets = [build_bet(key="total" + "/18" * 17, parentKey="total" + "/18" * 16)] * 2000

    await post_finish(build_finish(scored_round, bets=bets))

    async with resources.open_context() as context:
        stored_bets = await context.session.scalar(select(Settlement.bets))
    assert [bet["key"] for bet in stored_bets] == [bet["key"] for bet in bets]


async def test_correction_before_an_offline_finish_settles_nothing(
    player, scored_round, post_finish
):
    await put_scores(player, scored_round, build_score(scored_round, hole=7, gross=3))

    response = await post_finish(build_finish(scored_round))

    assert read_error(response) == (409, "card_changed")
    assert (await get_round(player, scored_round))["settlement"] is None


@pytest.mark.parametrize(
    "changed_inputs",
    [{"stakeCents": 500}, {"manualPresses": [{"parentKey": "back", "startHole": 12}]}],
    ids=str,
)
async def test_conflict_names_the_input_that_differs(scored_round, post_finish, changed_inputs):
    response = await post_finish(build_finish(scored_round | changed_inputs))

    assert response.json()["message"].endswith(f": {next(iter(changed_inputs))}")


async def test_changed_handicap_is_a_conflict(host, scored_round, post_finish):
    players = [player | {"handicapIndex": 10.1} for player in scored_round["players"]]
    await patch_round(host, scored_round, players=players)

    assert read_error(await post_finish(build_finish(scored_round))) == (409, "card_changed")


async def test_order_of_inputs_is_not_a_conflict(scored_round, post_finish):
    reversed_lists = {name: scored_round[name][::-1] for name in ("scores", "players", "holes")}

    response = await post_finish(build_finish(scored_round | reversed_lists))

    assert response.status_code == 200


async def test_cleared_cell_is_not_a_conflict(host, golf_round, post_finish):
    await put_scores(host, golf_round, build_score(golf_round, gross=None))

    response = await post_finish(build_finish(golf_round, earlyEnd="pay"))

    assert read_json(response)["settlement"]["earlyEnd"] == "pay"


@pytest.mark.parametrize(
    ("unscored_holes", "expected_message"),
    [
        ({7}, "Hole 7 unscored"),
        ({16, 17, 18}, "Holes 16–18 unscored"),
        ({4, 16, 17, 18}, "Holes 4, 16–18 unscored"),
    ],
)
async def test_unscored_holes_block_the_finish(
    host, golf_round, post_finish, unscored_holes, expected_message
):
    await put_scores(host, golf_round, *build_card(golf_round, {*range(1, 19)} - unscored_holes))

    response = await post_finish(build_finish(await get_round(host, golf_round)))

    assert response.json() == {"code": "holes_unscored", "message": expected_message}


async def test_lines_must_add_up_to_the_nets(scored_round, post_finish):
    response = await post_finish(build_finish(scored_round, **build_amounts(scored_round, 900)))

    assert read_error(response) == (422, "invalid_request")


async def test_lines_must_name_players_of_the_round(scored_round, post_finish):
    amounts = build_amounts(scored_round)
    amounts["lines"][0]["toPlayerId"] = create_id()

    response = await post_finish(build_finish(scored_round, **amounts))

    assert read_error(response) == (422, "invalid_request")


async def test_second_finish_changes_nothing(scored_round, post_finish):
    finished_round = read_json(await post_finish(build_finish(scored_round)))

    assert read_json(await post_finish(build_finish(scored_round))) == finished_round


async def test_reopen_clears_the_settlement(scored_round, post_finish, post_reopen):
    await post_finish(build_finish(scored_round))

    snapshot = read_json(await post_reopen(build_operation()))

    assert snapshot == scored_round | {"revision": scored_round["revision"] + 2}


async def test_delayed_repeat_does_not_finish_a_reopened_round(
    scored_round, post_finish, post_reopen
):
    finish = build_finish(scored_round)
    await post_finish(finish)
    await post_reopen(build_operation())

    assert read_json(await post_finish(finish))["status"] == "active"


async def test_delayed_repeat_does_not_reopen_a_finished_round(
    scored_round, post_finish, post_reopen
):
    reopen = build_operation()
    await post_finish(build_finish(scored_round))
    await post_reopen(reopen)
    await post_finish(build_finish(scored_round))

    assert read_json(await post_reopen(reopen))["status"] == "finished"
