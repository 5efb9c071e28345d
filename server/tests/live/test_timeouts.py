from datetime import timedelta

import pytest

from tests.factories import get_round, read_error
from tests.live.factories import post_session
from tests.servers import open_socket, receive_event
from twodown.live.service import SWEEP_TASK
from twodown.live.storage import list_room_names


@pytest.mark.parametrize(
    ("seconds", "expected_state"),
    [(29, "live"), (30, "reconnecting"), (119, "reconnecting"), (120, "ended")],
)
async def test_state_follows_the_time_since_the_last_segment(
    live_stream, clock, seconds, expected_state
):
    clock.shift(seconds)

    assert await live_stream.get_state() == expected_state


async def test_session_that_never_sends_a_segment_ends(stream, clock):
    clock.shift(120)

    assert await stream.get_state() == "ended"


async def test_new_segment_makes_a_reconnecting_session_live(live_stream, clip, clock, run_tasks):
    clock.shift(100)
    await run_tasks(SWEEP_TASK)

    await live_stream.upload(clip, sequence=25)
    await run_tasks()

    assert await live_stream.get_state() == "live"


async def test_repeated_segment_does_not_keep_a_session_live(live_stream, clip, clock, run_tasks):
    clock.shift(30)

    await live_stream.upload(clip, sequence=2)
    await run_tasks()

    assert await live_stream.get_state() == "reconnecting"


async def test_timed_out_session_refuses_segments(stream, clip, clock):
    clock.shift(120)

    assert read_error(await stream.upload(clip)) == (409, "live_session_ended")


async def test_segment_packaged_after_the_timeout_does_not_revive_the_session(
    stream, clip, clock, run_tasks
):
    await stream.upload(clip)
    clock.shift(120)

    await run_tasks()

    assert await stream.get_state() == "ended"


async def test_session_ends_at_the_maximum_duration(stream, clock, monkeypatch):
    monkeypatch.setattr("twodown.live.state.ENDED_TIMEOUT", timedelta(days=1))

    clock.shift(timedelta(hours=8))

    assert await stream.get_state() == "ended"


@pytest.mark.parametrize("seconds", [30, 120])
async def test_sweep_announces_a_timeout(stream, clock, run_tasks, server_url, seconds):
    async with open_socket(server_url, f"/rounds/{stream.round['code']}/socket") as connection:
        clock.shift(seconds)
        await run_tasks(SWEEP_TASK)

        assert (await receive_event(connection, "state"))["reason"] == "live"


async def test_sweep_announces_a_timeout_once(stream, clock, run_tasks):
    revision = (await get_round(stream.host, stream.round))["revision"]
    clock.shift(30)

    await run_tasks(SWEEP_TASK)
    await run_tasks(SWEEP_TASK)

    assert (await get_round(stream.host, stream.round))["revision"] == revision + 1


async def test_stopped_stream_stays_playable_for_viewers_who_are_behind(
    live_stream, client, clock, run_tasks
):
    await live_stream.host.delete(live_stream.path)
    clock.shift(60)

    await run_tasks(SWEEP_TASK)

    assert (await client.get(live_stream.session["playlistUrl"])).status_code == 200


async def test_sweep_deletes_the_media_of_an_ended_stream(live_stream, settings, clock, run_tasks):
    clock.shift(120)

    await run_tasks(SWEEP_TASK)

    assert list_room_names(settings.media_directory) == []


async def test_sweep_deletes_the_media_of_a_replaced_session(live_stream, settings, run_tasks):
    await post_session(live_stream.host, live_stream.round)

    await run_tasks(SWEEP_TASK)

    assert list_room_names(settings.media_directory) == []


async def test_deleting_the_round_deletes_its_media(stream, clip, settings, run_tasks):
    await stream.upload(clip)

    await stream.host.delete(f"/rounds/{stream.round['id']}")
    await run_tasks()

    assert list_room_names(settings.media_directory) == []
