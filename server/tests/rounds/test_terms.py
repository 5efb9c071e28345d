from tests.factories import (
    build_operation,
    build_round,
    build_score,
    finish_round,
    get_round,
    patch_round,
    put_scores,
    read_error,
    read_json,
)


def edit_first_player(golf_round, **fields):
    first_player, *other_players = golf_round["players"]
    return [first_player | fields, *other_players]


async def test_update_changes_only_the_given_fields(host, golf_round):
    await patch_round(host, golf_round, autoPressTotal=False)

    assert await get_round(host, golf_round) == golf_round | {
        "autoPressTotal": False,
        "revision": 2,
    }


async def test_host_corrects_the_card(host, golf_round):
    holes = [hole | {"par": 3, "strokeIndex": 19 - hole["number"]} for hole in golf_round["holes"]]

    await patch_round(host, golf_round, holes=holes[::-1])

    assert (await get_round(host, golf_round))["holes"] == holes


async def test_update_that_changes_nothing_keeps_the_revision(host, golf_round):
    response = await patch_round(host, golf_round, players=golf_round["players"], stakeCents=1000)

    assert read_json(response) == golf_round


async def test_delayed_repeat_does_not_undo_a_later_update(host, golf_round):
    first_update = build_operation(stakeCents=500)
    await patch_round(host, golf_round, **first_update)
    await patch_round(host, golf_round, stakeCents=2000)

    response = await patch_round(host, golf_round, **first_update)

    assert read_json(response)["stakeCents"] == 2000


async def test_mid_round_change_of_rules_and_handicap_is_announced(host, client, golf_round):
    await put_scores(host, golf_round, build_score(golf_round))

    players = edit_first_player(golf_round, handicapIndex=14.2, name="Anne")
    await patch_round(host, golf_round, autoPressMode="off", players=players)

    changes = (await get_round(client, golf_round))["termChanges"]
    assert [
        (change["field"], change["playerId"], change["previousValue"], change["value"])
        for change in changes
    ] == [("autoPressMode", None, "standard", "off"), ("handicapIndex", players[0]["id"], 10, 14.2)]


async def test_change_before_the_first_score_is_not_announced(host, golf_round):
    assert read_json(await patch_round(host, golf_round, stakeCents=500))["termChanges"] == []


async def test_players_cannot_be_replaced(host, golf_round):
    response = await patch_round(host, golf_round, players=build_round()["players"])

    assert read_error(response) == (422, "unknown_player")


async def test_singles_allowance_is_fixed(host, golf_round):
    response = await patch_round(host, golf_round, allowancePct=90)

    assert read_error(response) == (422, "invalid_request")


async def test_finished_round_refuses_a_change_that_moves_money(host, golf_round):
    await finish_round(host, golf_round)

    response = await patch_round(host, golf_round, stakeCents=500)

    assert read_error(response) == (409, "round_finished")


async def test_finished_round_accepts_a_corrected_name(host, golf_round):
    await finish_round(host, golf_round)

    response = await patch_round(host, golf_round, players=edit_first_player(golf_round, name="Al"))

    assert read_json(response)["players"][0]["name"] == "Al"
