import asyncio
import json

import pytest
from websockets import ConnectionClosed

from tests.factories import build_score, create_round, put_scores
from tests.servers import connect_socket, open_socket, receive_event
from twodown.realtime.presence import Presence
from twodown.realtime.subscriber import Subscriber
from twodown.rounds.access import read_round_revisions
from twodown.rounds.schemas import StateEvent


@pytest.fixture
def settings(settings):
    settings.heartbeat_interval_seconds = 0.1
    return settings


@pytest.fixture
def socket_path(golf_round):
    return f"/rounds/{golf_round['code']}/socket"


class StalledSocket:
    """A peer that has stopped reading, so that a send never completes."""

    close_code = None

    async def receive(self):
        await asyncio.Future()

    async def send_text(self, frame):
        await self.receive()

    async def close(self, code, reason):
        self.close_code = code


async def test_first_frame_carries_the_current_revision(host, golf_round, server_url, socket_path):
    await put_scores(host, golf_round, build_score(golf_round))

    async with connect_socket(server_url, socket_path) as connection:
        assert json.loads(await connection.recv()) == {"type": "heartbeat", "revision": 2}


async def test_heartbeat_reveals_a_lost_event(
    host, resources, golf_round, server_url, socket_path, monkeypatch
):
    async def drop_event(code, event):
        pass

    monkeypatch.setattr(resources.hub, "publish", drop_event)

    async with open_socket(server_url, socket_path) as connection:
        await put_scores(host, golf_round, build_score(golf_round))

        assert await receive_event(connection, "heartbeat", revision=2)


async def test_events_of_another_round_are_not_delivered(host, golf_round, server_url, socket_path):
    other_round = await create_round(host)

    async with open_socket(server_url, socket_path) as connection:
        await put_scores(host, other_round, build_score(other_round, gross=9))
        await put_scores(host, golf_round, build_score(golf_round, gross=4))

        assert (await receive_event(connection, "score"))["scores"][0]["gross"] == 4


async def test_unknown_code_closes_the_socket(server_url):
    async with connect_socket(server_url, "/rounds/ZZZZZZ/socket") as connection:
        with pytest.raises(ConnectionClosed, match="4404"):
            await connection.recv()


async def test_deleting_the_round_closes_its_sockets(host, golf_round, server_url, socket_path):
    async with open_socket(server_url, socket_path) as connection:
        await host.delete(f"/rounds/{golf_round['id']}")

        with pytest.raises(ConnectionClosed, match="4404"):
            await receive_event(connection, "score")


async def test_viewer_count_follows_sockets_that_are_viewers(server_url, socket_path):
    async with open_socket(server_url, f"{socket_path}?isViewer=false") as host_socket:
        async with open_socket(server_url, socket_path):
            assert await receive_event(host_socket, "viewers", viewerCount=1)

        assert await receive_event(host_socket, "viewers", viewerCount=0)


async def test_viewers_of_a_crashed_process_expire(resources, golf_round, server_url, socket_path):
    crashed_process = Presence(resources.redis, lifetime_seconds=2)

    async with open_socket(server_url, socket_path) as connection:
        await crashed_process.store_counts({golf_round["code"]: 5})

        assert await receive_event(connection, "viewers", viewerCount=6)
        assert await receive_event(connection, "viewers", viewerCount=1)


@pytest.mark.parametrize("frame", ["{", "\x00", b"\xff\xfe", '{"type": "score"}'], ids=ascii)
async def test_frame_from_the_client_is_ignored(host, golf_round, server_url, socket_path, frame):
    async with open_socket(server_url, socket_path) as connection:
        await connection.send(frame)
        await put_scores(host, golf_round, build_score(golf_round))

        assert (await receive_event(connection, "score"))["revision"] == 2


async def test_protocol_violation_closes_only_that_socket(
    host, golf_round, server_url, socket_path
):
    async with (
        open_socket(server_url, socket_path) as faulty_connection,
        open_socket(server_url, socket_path) as connection,
    ):
        frame_with_reserved_opcode = b"\x8f\x80\x00\x00\x00\x00"
        faulty_connection.transport.write(frame_with_reserved_opcode)
        await faulty_connection.wait_closed()
        await put_scores(host, golf_round, build_score(golf_round))

        assert faulty_connection.close_code == 1002
        assert await receive_event(connection, "score")


async def test_slow_socket_is_closed_and_delays_no_other(
    resources, golf_round, server_url, socket_path
):
    code, stalled_socket = golf_round["code"], StalledSocket()
    subscriber = Subscriber(stalled_socket, queue_size=32, is_viewer=True)

    async with open_socket(server_url, socket_path) as connection, asyncio.TaskGroup() as tasks:
        tasks.create_task(resources.hub.stream_events(subscriber, code, read_round_revisions))
        for revision in range(40):
            await resources.hub.publish(code, StateEvent(revision=revision, reason="updated"))
            await receive_event(connection, "state", revision=revision)

    assert stalled_socket.close_code == 4408


async def test_code_of_a_round_does_not_open_a_duel_socket(golf_round, server_url, socket_path):
    async with (
        open_socket(server_url, socket_path),
        connect_socket(server_url, f"/duels/{golf_round['code']}/socket") as connection,
    ):
        with pytest.raises(ConnectionClosed, match="4404"):
            await connection.recv()


async def test_concurrent_revision_reads_share_one_query(resources):
    queried_codes = []

    async def read_revisions(session, codes):
        queried_codes.append(codes)
        return {"AAAAAA": 7}

    revisions = await asyncio.gather(
        resources.hub.revisions.load_revision(read_revisions, "AAAAAA"),
        resources.hub.revisions.load_revision(read_revisions, "BBBBBB"),
    )

    assert (revisions, queried_codes) == ([7, None], [{"AAAAAA", "BBBBBB"}])
