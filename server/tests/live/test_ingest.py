import asyncio
import os
import time

import pytest

from tests.factories import join_round, read_error, read_json
from tests.live.factories import post_session
from tests.live.segments import list_segment_names
from tests.servers import open_socket, receive_event
from twodown.live.router import MAX_SEGMENT_BYTES
from twodown.live.service import PACKAGE_TASK
from twodown.task_queue import LIVE_QUEUE, create_celery


async def read_segment_names(client, stream):
    return list_segment_names((await client.get(stream.session["playlistUrl"])).text)


async def test_playlist_needs_no_token(live_stream, client):
    assert await read_segment_names(client, live_stream) == ["0.ts", "1.ts", "2.ts"]


async def test_playlist_request_waits_for_a_due_segment(
    live_stream, client, clip, run_tasks, settings, monkeypatch
):
    monkeypatch.setattr("twodown.live.due_segment.TIMEOUT_SECONDS", 60)
    (playlist_path,) = settings.media_directory.rglob("playlist.m3u8")
    os.utime(playlist_path, (0, time.time() - 4))
    request = asyncio.create_task(read_segment_names(client, live_stream))

    await live_stream.upload(clip, sequence=3)
    await run_tasks()

    assert "3.ts" in await request


async def test_playlist_is_served_as_uncached_hls(live_stream, client):
    headers = (await client.get(live_stream.session["playlistUrl"])).headers

    assert headers["content-type"] == "application/vnd.apple.mpegurl"
    assert headers["cache-control"] == "no-cache"


async def test_listed_segment_is_served_as_a_transport_stream(live_stream, client):
    response = await client.get(live_stream.session["playlistUrl"].replace("playlist.m3u8", "0.ts"))

    assert response.headers["content-type"] == "video/mp2t"
    assert response.content.startswith(b"\x47")


@pytest.mark.parametrize("file_name", ["playlist.m3u8", "0.ts"])
async def test_unpublished_file_is_not_found(stream, client, file_name):
    response = await client.get(stream.session["playlistUrl"].replace("playlist.m3u8", file_name))

    assert read_error(response) == (404, "stream_not_found")


async def test_session_is_live_once_the_playlist_is_playable(live_stream):
    assert await live_stream.get_state() == "live"


async def test_session_is_connecting_while_the_playlist_is_too_short(stream, clip, run_tasks):
    await stream.upload(clip)
    await run_tasks()

    assert await stream.get_state() == "connecting"


async def test_repeated_segment_is_accepted_with_no_second_effect(stream, clip, client, run_tasks):
    for _ in range(2):
        read_json(await stream.upload(clip, sequence=0))
        await run_tasks()

    assert await read_segment_names(client, stream) == ["0.ts"]


async def test_receipt_carries_the_viewer_count(stream, clip, server_url):
    async with open_socket(server_url, f"/rounds/{stream.round['code']}/socket") as connection:
        await receive_event(connection, "viewers", viewerCount=1)

        assert read_json(await stream.upload(clip)) == {"viewerCount": 1}


async def test_stop_closes_the_playlist(live_stream, client, run_tasks):
    await live_stream.host.delete(live_stream.path)
    await run_tasks()

    playlist = (await client.get(live_stream.session["playlistUrl"])).text
    assert playlist.endswith("#EXT-X-ENDLIST\n")


async def test_upload_needs_a_token(stream, clip, client):
    assert (await stream.upload(clip, phone=client)).status_code == 401


async def test_player_cannot_upload(stream, clip, create_phone):
    player = await create_phone()
    await join_round(player, stream.round, player_index=1)

    assert read_error(await stream.upload(clip, phone=player)) == (403, "host_only")


async def test_upload_to_a_stopped_session_is_refused(stream, clip):
    await stream.host.delete(stream.path)

    assert read_error(await stream.upload(clip)) == (409, "live_session_ended")


async def test_upload_to_a_replaced_session_is_refused(stream, clip):
    await post_session(stream.host, stream.round)

    assert read_error(await stream.upload(clip)) == (409, "live_session_ended")


async def test_oversized_segment_is_refused(stream):
    response = await stream.upload(bytes(MAX_SEGMENT_BYTES + 1))

    assert read_error(response) == (413, "body_too_large")


async def test_file_that_is_not_a_video_is_refused(stream):
    assert read_error(await stream.upload(b"not a video")) == (422, "invalid_segment")


async def test_refused_file_is_not_kept(stream, settings):
    await stream.upload(b"not a video")

    assert not any(path.is_file() for path in settings.media_directory.rglob("*"))


async def test_uploads_are_rate_limited(stream, clip, settings):
    settings.live_segment_rate_limit = "1/minute"
    await stream.upload(clip, sequence=0)

    assert read_error(await stream.upload(clip, sequence=1)) == (429, "rate_limited")


def test_packaging_runs_on_the_live_queue(settings):
    route = create_celery(settings).amqp.router.route({}, PACKAGE_TASK)

    assert route["queue"].name == LIVE_QUEUE
