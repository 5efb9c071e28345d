import pytest

from tests.factories import (
    build_operation,
    build_score,
    finish_round,
    join_round,
    patch_round,
    post_message,
    put_scores,
)
from tests.servers import open_socket, receive_event


@pytest.fixture
async def viewer_socket(server_url, golf_round):
    async with open_socket(server_url, f"/rounds/{golf_round['code']}/socket") as connection:
        yield connection


async def test_score_event_carries_the_changed_cell(host, golf_round, viewer_socket):
    response = await put_scores(host, golf_round, build_score(golf_round, gross=5))

    assert await receive_event(viewer_socket, "score") == {"type": "score", **response.json()}


async def test_bet_event_carries_the_manual_presses(host, golf_round, viewer_socket):
    press = {"parentKey": "front", "startHole": 3}

    await host.post(f"/rounds/{golf_round['id']}/presses", json=build_operation(**press))

    assert (await receive_event(viewer_socket, "bet"))["manualPresses"] == [press]


async def test_chat_event_carries_the_message(host, golf_round, viewer_socket):
    response = await post_message(host, golf_round)

    assert (await receive_event(viewer_socket, "chat"))["message"] == response.json()


async def test_each_write_raises_the_revision_by_one(host, golf_round, viewer_socket):
    await put_scores(host, golf_round, build_score(golf_round))
    await post_message(host, golf_round)
    await patch_round(host, golf_round, stakeCents=500)
    await finish_round(host, golf_round)

    events = [
        await receive_event(viewer_socket, name) for name in ("score", "chat", "state", "state")
    ]
    assert [event["revision"] for event in events] == [2, 3, 4, 5]


async def test_state_event_names_a_player_who_joins(create_phone, golf_round, viewer_socket):
    await join_round(await create_phone(), golf_round, player_index=1, display_name="Bo")

    event = await receive_event(viewer_socket, "state")
    assert (event["reason"], event["joinedName"]) == ("player_joined", "Bo")


async def test_viewers_event_names_a_viewer_who_joins(create_phone, golf_round, viewer_socket):
    await join_round(await create_phone(), golf_round, display_name="Eve")

    event = await receive_event(viewer_socket, "viewers", joinedName="Eve")
    assert event["revision"] == golf_round["revision"]


async def test_state_event_announces_a_late_score(host, player, golf_round, viewer_socket):
    finished_round = await finish_round(host, golf_round)

    await put_scores(player, golf_round, build_score(golf_round))

    event = await receive_event(viewer_socket, "state", reason="late_score")
    assert event["revision"] == finished_round["revision"] + 1


async def test_state_event_announces_the_deletion(host, golf_round, viewer_socket):
    await host.delete(f"/rounds/{golf_round['id']}")

    assert (await receive_event(viewer_socket, "state"))["reason"] == "deleted"
