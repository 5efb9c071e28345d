"""The production entry points as separate processes, and what happens when each one stops."""

import asyncio
import json
import signal
from contextlib import asynccontextmanager
from uuid import UUID

import pytest
from websockets import ConnectionClosed

from tests.billing.factories import build_fake_purchase
from tests.factories import (
    Phone,
    build_card,
    build_score,
    create_round,
    get_round,
    post_message,
    put_scores,
    read_error,
    read_json,
    register_phone,
    report_new_message,
)
from tests.media.clips import create_clip
from tests.moments.factories import get_upload, list_moments, upload_moment
from tests.operations.clients import Scorer, Viewer
from tests.operations.cluster import create_scheduler, run_cluster
from tests.servers import open_socket, receive_event, wait_until
from twodown.billing.schemas import PurchaseCreate
from twodown.billing.service import register_purchase
from twodown.context import open_standalone_context
from twodown.moments.storage import VIDEO_NAME
from twodown.task_queue import create_celery


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture
async def host(cluster):
    async with Phone(base_url=cluster.writer_api.url, trust_env=False, timeout=20) as client:

        async def is_ready():
            responses = [
                await client.get(f"{api.url}/ready")
                for api in (cluster.writer_api, cluster.viewer_api)
            ]
            return all(response.json().get("isRedisAvailable") for response in responses)

        await wait_until(is_ready)
        yield await register_phone(client)


@pytest.fixture
async def subscribed_host(cluster, host, integrations):
    """The cluster's APIs have no store, so this process registers the purchase."""
    settings = cluster.settings
    async with open_standalone_context(settings, integrations, create_celery(settings)) as context:
        purchase = PurchaseCreate(**build_fake_purchase())
        await register_purchase(context, UUID(host.device_id), purchase)
    return host


@pytest.fixture
def scheduler(cluster, tmp_path):
    with create_scheduler(tmp_path, cluster.settings) as scheduler:
        yield scheduler


@pytest.fixture
def slow_clip(tmp_path):
    """The bytes of a clip that takes seconds to transcode."""
    path = tmp_path / "clip.mp4"
    create_clip(path, duration_seconds=15, width=1280, height=720, video_codec="mpeg4")
    return path.read_bytes()


@pytest.fixture
def open_viewer_socket(cluster, golf_round):
    return lambda api=cluster.viewer_api: open_socket(
        api.url, f"/rounds/{golf_round['code']}/socket"
    )


@asynccontextmanager
async def stop_temporarily(program, stop_signal=None):
    await asyncio.to_thread(program.stop, stop_signal)
    try:
        yield
    finally:
        await asyncio.to_thread(program.start)


async def wait_for_mail(cluster, golf_round):
    return await wait_until(
        lambda: [
            mail
            for mail in cluster.inbox
            if golf_round["code"] in mail.get_body(["plain"]).get_content()
        ],
        timeout_seconds=60,
    )


async def test_event_reaches_a_socket_on_another_process(host, golf_round, open_viewer_socket):
    async with open_viewer_socket() as connection:
        await put_scores(host, golf_round, build_score(golf_round, gross=6))

        assert (await receive_event(connection, "score"))["scores"][0]["gross"] == 6


async def test_viewer_count_spans_processes(cluster, host, golf_round, open_viewer_socket):
    async with open_viewer_socket() as connection, open_viewer_socket(cluster.writer_api):
        await receive_event(connection, "viewers", viewerCount=2)

        assert (await get_round(host, golf_round))["viewerCount"] == 2


async def test_logs_hold_request_ids_but_no_token_code_or_text(
    cluster, host, golf_round, open_viewer_socket
):
    async with open_viewer_socket(cluster.writer_api):
        await get_round(host, golf_round)
        response = await post_message(host, golf_round, "private words")

    request_id = response.headers["X-Request-Id"]
    await wait_until(lambda: request_id in cluster.writer_api.log_path.read_text())
    log_text = cluster.writer_api.log_path.read_text()
    entries = [json.loads(line) for line in log_text.splitlines()]
    [entry] = [entry for entry in entries if entry.get("request_id") == request_id]
    assert (entry["route"], entry["status"]) == ("/rounds/{roundId}/chat", 201)
    secrets = [host.headers["Authorization"].split()[1], golf_round["code"], "private words"]
    assert [secret for secret in secrets if secret in log_text] == []


@pytest.mark.parametrize("program_name", ["writer_api", "viewer_api", "redis", "postgres"])
async def test_crash_mid_round_loses_no_acknowledged_score(cluster, host, golf_round, program_name):
    program = getattr(cluster, program_name)
    crash_signal = None if program is cluster.postgres else signal.SIGKILL
    card = build_card(golf_round)
    scorer, viewer = Scorer(host, golf_round), Viewer(cluster.viewer_api.url, golf_round)

    async with asyncio.TaskGroup() as tasks:
        following = tasks.create_task(viewer.follow_round())
        await scorer.write_scores(card[:10])
        await wait_until(lambda: viewer.operation_ids)
        writing = tasks.create_task(scorer.write_scores(card[10:]))
        async with stop_temporarily(program, crash_signal):
            await wait_until(lambda: scorer.failure_count or writing.done())
        await wait_until(lambda: len(viewer.operation_ids) == len(card))
        await writing
        following.cancel()

    snapshot = await get_round(host, golf_round)
    stored_ids = {score["operationId"] for score in snapshot["scores"]}
    assert stored_ids == viewer.operation_ids == {score["operationId"] for score in card}
    assert snapshot["revision"] == 1 + len(card)


async def test_without_postgres_the_process_is_alive_but_not_ready(cluster, host):
    async with stop_temporarily(cluster.postgres):
        assert (await host.get("/health")).status_code == 204
        for _ in range(2):
            assert read_error(await host.get("/ready")) == (503, "service_unavailable")


async def test_shutdown_tells_sockets_to_reconnect(cluster, open_viewer_socket):
    async with open_viewer_socket() as connection, stop_temporarily(cluster.viewer_api):
        with pytest.raises(ConnectionClosed, match="1012"):
            await receive_event(connection, "state")


async def test_shutdown_completes_a_request_in_flight(cluster, host, golf_round):
    body = json.dumps({"scores": [build_score(golf_round)]}).encode()

    async def send_body_across_the_shutdown():
        yield body[:10]
        await get_round(host, golf_round)
        cluster.writer_api.process.terminate()
        await wait_until(lambda: not cluster.writer_api.is_ready())
        yield body[10:]

    response = await host.put(
        f"/rounds/{golf_round['id']}/scores",
        content=send_body_across_the_shutdown(),
        headers={"Content-Type": "application/json"},
    )

    async with stop_temporarily(cluster.writer_api):
        assert response.status_code == 200


@pytest.mark.usefixtures("scheduler")
async def test_moment_is_published_after_the_worker_is_killed_mid_conversion(
    cluster, subscribed_host, golf_round, slow_clip
):
    upload = read_json(await upload_moment(subscribed_host, golf_round, slow_clip))
    await wait_until(lambda: any(cluster.settings.media_directory.rglob(VIDEO_NAME)), 60)

    async with stop_temporarily(cluster.worker, signal.SIGKILL):
        assert (await get_upload(subscribed_host, upload))["status"] == "processing"

    [moment] = await wait_until(lambda: list_moments(subscribed_host, golf_round), 120)
    assert (moment["id"], round(moment["durationSec"])) == (upload["id"], 15)
    assert (await subscribed_host.get(moment["videoUrl"])).status_code == 200


async def test_worker_log_holds_no_reported_text_or_code(cluster, host, golf_round):
    def count_completed_tasks():
        return cluster.worker.log_path.read_text().count("succeeded")

    initial_count = count_completed_tasks()

    await report_new_message(host, golf_round, text="private words")

    [mail] = await wait_for_mail(cluster, golf_round)
    assert "private words" in mail.get_body(["plain"]).get_content()
    await wait_until(lambda: count_completed_tasks() > initial_count)
    log_text = cluster.worker.log_path.read_text()
    assert [secret for secret in ("private words", golf_round["code"]) if secret in log_text] == []


async def test_worker_log_omits_the_message_of_a_failure(cluster, host, golf_round, monkeypatch):
    monkeypatch.setattr(cluster.inbox, "refusal", "554 Spam: private words")

    await report_new_message(host, golf_round, text="private words")

    await wait_until(lambda: "SMTPDataError" in cluster.worker.log_path.read_text())
    assert "private words" not in cluster.worker.log_path.read_text()


async def test_socket_is_closed_by_a_frame_one_byte_over_the_limit(open_viewer_socket):
    async with open_viewer_socket() as connection:
        await connection.send("x" * 1024)
        await (await connection.ping())

        await connection.send("x" * 1025)

        with pytest.raises(ConnectionClosed, match="1009"):
            await receive_event(connection, "state")


async def test_report_made_while_the_worker_is_down_is_mailed_later(cluster, host, golf_round):
    async with stop_temporarily(cluster.worker, signal.SIGKILL):
        await report_new_message(host, golf_round)

    assert len(await wait_for_mail(cluster, golf_round)) == 1


async def test_report_made_while_redis_is_down_is_mailed_by_the_next_task(
    cluster, host, golf_round
):
    async with stop_temporarily(cluster.redis):
        await report_new_message(host, golf_round)

    await report_new_message(host, await create_round(host))

    assert len(await wait_for_mail(cluster, golf_round)) == 1
