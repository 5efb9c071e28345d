import asyncio

import pytest

from tests.billing.factories import subscribe_device
from tests.factories import (
    build_score,
    create_id,
    create_round,
    finish_round,
    get_round,
    join_round,
    put_scores,
    read_error,
    read_json,
)
from tests.media.clips import create_clip
from tests.moments.factories import get_upload, list_moments, upload_moment
from tests.servers import open_socket, receive_event
from twodown.moments.router import MAX_UPLOAD_BYTES

MEGABYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


async def test_published_moment_has_its_author_hole_caption_and_duration(player, publish_moment):
    moment = await publish_moment(player, hole=7, caption=" Für Eagle 🦅 <b> ")

    assert moment["authorName"] == "Bo"
    assert moment["hole"] == 7
    assert moment["caption"] == "Für Eagle 🦅 <b>"
    assert moment["durationSec"] == pytest.approx(1, abs=0.1)


async def test_hole_and_caption_are_optional(host, publish_moment):
    moment = await publish_moment(host)

    assert (moment["hole"], moment["caption"]) == (None, None)


async def test_moment_is_not_listed_before_it_is_converted(host, golf_round, clip):
    upload = read_json(await upload_moment(host, golf_round, clip))

    assert upload["status"] == "processing"
    assert await list_moments(host, golf_round) == []


async def test_moment_event_carries_the_next_revision(host, golf_round, publish_moment, server_url):
    async with open_socket(server_url, f"/rounds/{golf_round['code']}/socket") as socket:
        moment = await publish_moment(host)

        event = await receive_event(socket, "moment")

    assert event["moment"] == moment
    assert event["revision"] == golf_round["revision"] + 1


async def test_only_the_outputs_remain_after_conversion(host, publish_moment, list_stored_files):
    moment = await publish_moment(host)

    media_key = moment["videoUrl"].split("/")[-2]
    assert list_stored_files() == [media_key, "thumbnail.jpg", "video.mp4"]


async def test_moment_can_be_posted_after_the_finish(host, golf_round, publish_moment):
    await finish_round(host, golf_round)

    assert (await publish_moment(host, caption="Late"))["caption"] == "Late"


async def test_repeated_upload_makes_no_duplicate(host, golf_round, clip, publish_moment):
    moment = await publish_moment(host)

    repeat = read_json(await upload_moment(host, golf_round, clip, id=moment["id"]))

    assert repeat["status"] == "ready"
    assert await list_moments(host, golf_round) == [moment]


async def test_concurrent_repeats_store_one_file(host, golf_round, clip, list_stored_files):
    moment_id = create_id()

    responses = await asyncio.gather(
        *(upload_moment(host, golf_round, clip, id=moment_id) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [202] * 4
    assert list_stored_files().count("upload") == 1


async def test_rejected_upload_can_be_replaced(host, golf_round, run_tasks, publish_moment):
    upload = read_json(await upload_moment(host, golf_round, b"damaged"))
    await run_tasks()

    assert (await publish_moment(host, id=upload["id"]))["id"] == upload["id"]


async def test_another_members_id_is_refused(host, player, golf_round, clip):
    upload = read_json(await upload_moment(host, golf_round, clip))

    response = await upload_moment(player, golf_round, clip, id=upload["id"])

    assert read_error(response) == (409, "id_conflict")


async def test_upload_state_is_visible_only_to_its_author(host, player, golf_round, clip):
    upload = read_json(await upload_moment(player, golf_round, clip))

    assert read_error(await host.get(f"/moments/{upload['id']}")) == (404, "moment_not_found")


async def test_stalled_uploads_do_not_delay_a_score(host, golf_round, settings):
    upload_count = settings.database_pool_size + 1
    all_stalled = asyncio.Barrier(upload_count + 1)
    resumed = asyncio.Event()

    async def stream_with_stall():
        yield FILE_PART_START
        await all_stalled.wait()
        await resumed.wait()

    async with asyncio.TaskGroup() as uploads:
        for _ in range(upload_count):
            uploads.create_task(
                host.post("/moments", headers=MULTIPART_HEADERS, content=stream_with_stall())
            )
        async with asyncio.timeout(20):
            await all_stalled.wait()
            response = await put_scores(host, golf_round, build_score(golf_round))
        resumed.set()

    assert response.status_code == 200


class TestAccess:
    async def test_token_is_required(self, client, golf_round, clip):
        assert read_error(await upload_moment(client, golf_round, clip)) == (401, "unauthorized")

    async def test_expired_subscription_is_refused(self, create_phone, clip):
        phone = await create_phone()
        await subscribe_device(phone, state="expired")

        response = await upload_moment(phone, await create_round(phone), clip)

        assert read_error(response) == (402, "subscription_required")

    async def test_non_member_is_refused(self, create_phone, golf_round, clip, list_stored_files):
        phone = await create_phone()
        await subscribe_device(phone)

        assert read_error(await upload_moment(phone, golf_round, clip)) == (403, "not_a_member")
        assert list_stored_files() == []

    async def test_viewer_is_refused(self, create_phone, golf_round, clip):
        phone = await create_phone()
        await subscribe_device(phone)
        await join_round(phone, golf_round)

        assert read_error(await upload_moment(phone, golf_round, clip)) == (403, "players_only")

    async def test_muted_player_is_refused(self, host, player, golf_round, clip):
        member_id = (await get_round(player, golf_round))["membership"]["id"]
        await host.put(f"/rounds/{golf_round['id']}/members/{member_id}/mute")

        assert read_error(await upload_moment(player, golf_round, clip)) == (403, "muted")

    async def test_uploads_are_rate_limited(self, host, golf_round, clip, settings):
        settings.moment_upload_rate_limit = "1/hour"
        await upload_moment(host, golf_round, clip)

        assert read_error(await upload_moment(host, golf_round, clip)) == (429, "rate_limited")


class TestBadInput:
    @pytest.fixture(autouse=True)
    def check_nothing_is_stored(self, list_stored_files):
        yield
        assert list_stored_files() == []

    @pytest.fixture
    def get_rejection_code(self, host, golf_round, run_tasks):
        async def get_code(content):
            upload = read_json(await upload_moment(host, golf_round, content))
            await run_tasks()
            return (await get_upload(host, upload))["rejectionCode"]

        return get_code

    async def test_empty_file(self, host, golf_round):
        assert read_error(await upload_moment(host, golf_round, b"")) == (422, "empty_file")

    async def test_truncated_file(self, get_rejection_code, clip):
        assert await get_rejection_code(clip[: len(clip) // 3]) == "invalid_video"

    async def test_non_video_file(self, get_rejection_code):
        assert await get_rejection_code(b"%PDF-1.7 scorecard") == "invalid_video"

    async def test_40_second_clip(self, get_rejection_code, tmp_path):
        long_clip = create_clip(tmp_path / "long.mp4", duration_seconds=40, audio_codec=None)

        assert await get_rejection_code(long_clip.read_bytes()) == "clip_too_long"

    async def test_oversized_file_is_cut_off_while_it_streams(self, host, golf_round):
        sent_bytes = 0

        async def stream_oversized_file():
            nonlocal sent_bytes
            yield FILE_PART_START
            while sent_bytes < 2 * MAX_UPLOAD_BYTES:
                sent_bytes += MEGABYTE
                yield bytes(MEGABYTE)

        response = await host.post(
            "/moments", headers=MULTIPART_HEADERS, content=stream_oversized_file()
        )

        assert read_error(response) == (413, "body_too_large")
        assert sent_bytes <= MAX_UPLOAD_BYTES + MEGABYTE

    @pytest.mark.parametrize(
        "fields", [{"hole": 0}, {"hole": 19}, {"caption": "x" * 121}, {"id": "1"}], ids=str
    )
    async def test_invalid_field(self, host, golf_round, clip, fields):
        response = await upload_moment(host, golf_round, clip, **fields)

        assert read_error(response) == (422, "invalid_request")

    async def test_body_without_a_file(self, host, golf_round):
        response = await host.post("/moments", json={"roundId": golf_round["id"]})

        assert read_error(response) == (422, "invalid_request")
