import asyncio

import pytest

from tests.factories import (
    build_round,
    build_score,
    get_round,
    join_round,
    patch_round,
    post_message,
    put_scores,
    read_error,
    read_json,
)


async def post_claim(phone, golf_round, player_id):
    body = {"displayName": "Guest", "playerId": player_id}
    return await phone.post(f"/rounds/{golf_round['code']}/join", json=body)


async def get_rights(phone, golf_round):
    membership = (await get_round(phone, golf_round))["membership"]
    return membership["role"], membership["canScore"]


async def test_joiner_who_claims_a_player_is_a_player(player, golf_round):
    assert await get_rights(player, golf_round) == ("player", True)


async def test_joiner_with_no_claim_is_a_viewer(viewer, golf_round):
    assert await get_rights(viewer, golf_round) == ("viewer", False)


async def test_stranger_has_no_membership(create_phone, golf_round):
    assert (await get_round(await create_phone(), golf_round))["membership"] is None


async def test_viewer_only_code_ignores_a_claim(host, create_phone, golf_round):
    await patch_round(host, golf_round, joinRole="viewer")

    snapshot = await join_round(await create_phone(), golf_round, player_index=1)

    assert (snapshot["membership"]["role"], snapshot["players"][1]["isClaimed"]) == (
        "viewer",
        False,
    )


async def test_one_of_two_concurrent_claims_succeeds(create_phone, golf_round):
    phones = [await create_phone(), await create_phone()]
    player_id = golf_round["players"][1]["id"]

    responses = await asyncio.gather(*(post_claim(each, golf_round, player_id) for each in phones))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_claim_of_an_unknown_player_is_refused(create_phone, golf_round):
    response = await post_claim(await create_phone(), golf_round, build_round()["players"][0]["id"])

    assert read_error(response) == (422, "unknown_player")


async def test_joining_again_renames_a_player_and_keeps_the_claim(player, golf_round):
    membership = (await join_round(player, golf_round, display_name="Bob"))["membership"]

    assert (membership["displayName"], membership["role"]) == ("Bob", "player")


async def test_host_who_claims_a_player_stays_the_host(host, golf_round):
    snapshot = await join_round(host, golf_round, player_index=0)

    assert (snapshot["membership"]["role"], snapshot["players"][0]["isClaimed"]) == ("host", True)


async def test_released_player_becomes_a_viewer(host, player, golf_round):
    await host.delete(f"/rounds/{golf_round['id']}/players/{golf_round['players'][1]['id']}/claim")

    assert await get_rights(player, golf_round) == ("viewer", False)
    assert not (await get_round(host, golf_round))["players"][1]["isClaimed"]


async def test_host_sees_who_has_joined(host, viewer, player, golf_round):
    members = read_json(await host.get(f"/rounds/{golf_round['id']}/members"))["members"]

    assert [(member["displayName"], member["role"]) for member in members] == [
        ("Ann", "host"),
        ("Bo", "player"),
        ("Eve", "viewer"),
    ]


@pytest.mark.usefixtures("viewer", "player")
async def test_full_member_list_omits_viewers_first(host, golf_round, monkeypatch):
    monkeypatch.setattr("twodown.rounds.members.MAX_LISTED_MEMBER_COUNT", 2)

    members = read_json(await host.get(f"/rounds/{golf_round['id']}/members"))["members"]

    assert [member["role"] for member in members] == ["host", "player"]


async def test_no_response_reveals_a_device_id(host, player, golf_round):
    responses = [
        await put_scores(player, golf_round, build_score(golf_round)),
        await post_message(player, golf_round),
        await host.get(f"/rounds/{golf_round['id']}/members"),
        await host.get(f"/rounds/{golf_round['code']}"),
    ]

    text = "".join(str(read_json(response)) for response in responses)
    assert host.device_id not in text
    assert player.device_id not in text
