import os
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from tests.factories import read_json
from tests.moments.factories import get_upload, list_moments, upload_moment
from twodown.clock import get_current_time
from twodown.moments import processing
from twodown.moments.processing import MAX_ATTEMPT_COUNT, PROCESS_MOMENT_TASK
from twodown.moments.storage import MomentDirectory, generate_media_key
from twodown.moments.tasks import DELETE_ORPHANS_TASK, REQUEUE_TASK


@pytest.fixture
async def upload(host, golf_round, clip):
    return read_json(await upload_moment(host, golf_round, clip))


@pytest.fixture
def media_key(upload, queued_tasks):
    """Takes the upload's task off the queue, as if it had been lost."""
    _, (key,) = queued_tasks.pop()
    return key


@pytest.fixture
def crash_worker(media_key, run_tasks, monkeypatch):
    """Runs the task with a conversion that dies after writing part of the video."""

    def write_partial_video(source, video_path, thumbnail_path):
        video_path.write_bytes(b"partial")
        raise OSError("ffmpeg stopped with status -9")

    async def crash():
        with monkeypatch.context() as patch:
            patch.setattr(processing, "convert_clip", write_partial_video)
            with pytest.raises(OSError, match="status -9"):
                await run_tasks(PROCESS_MOMENT_TASK, media_key)

    return crash


@pytest.fixture
def run_requeue_task(run_tasks):
    async def run():
        with time_machine.travel(get_current_time() + timedelta(minutes=1)):
            await run_tasks(REQUEUE_TASK)

    return run


async def test_lost_task_is_queued_again(host, upload, media_key, run_requeue_task):
    await run_requeue_task()

    assert (await get_upload(host, upload))["status"] == "ready"


async def test_clip_survives_a_crash_during_conversion(
    host, upload, crash_worker, run_requeue_task
):
    await crash_worker()

    await run_requeue_task()

    assert (await get_upload(host, upload))["status"] == "ready"


async def test_clip_that_keeps_crashing_the_worker_is_rejected(
    host, upload, crash_worker, run_requeue_task
):
    for _ in range(MAX_ATTEMPT_COUNT):
        await crash_worker()

    await run_requeue_task()

    assert (await get_upload(host, upload))["rejectionCode"] == "processing_failed"


async def test_repeated_task_changes_nothing(host, golf_round, media_key, run_tasks):
    await run_tasks(PROCESS_MOMENT_TASK, media_key)
    [moment] = await list_moments(host, golf_round)

    await run_tasks(PROCESS_MOMENT_TASK, media_key)

    assert await list_moments(host, golf_round) == [moment]
    assert (await host.get(moment["videoUrl"])).status_code == 200


async def test_second_worker_leaves_a_locked_upload_alone(
    settings, media_key, run_tasks, monkeypatch
):
    convert_clip = Mock()
    monkeypatch.setattr(processing, "convert_clip", convert_clip)

    with MomentDirectory(settings.media_directory, media_key).lock_upload():
        await run_tasks(PROCESS_MOMENT_TASK, media_key)

    convert_clip.assert_not_called()


async def test_missing_upload_file_is_rejected(host, upload, settings, media_key, run_tasks):
    await MomentDirectory(settings.media_directory, media_key).delete()

    await run_tasks(PROCESS_MOMENT_TASK, media_key)

    assert (await get_upload(host, upload))["rejectionCode"] == "processing_failed"


@pytest.mark.parametrize(("age", "is_kept"), [(timedelta(days=1), False), (timedelta(), True)])
async def test_directory_without_a_moment_is_deleted_once_old(settings, run_tasks, age, is_kept):
    path = MomentDirectory(settings.media_directory, generate_media_key()).path
    path.mkdir(parents=True)
    modified_time = (get_current_time() - age).timestamp()
    os.utime(path, (modified_time, modified_time))

    await run_tasks(DELETE_ORPHANS_TASK)

    assert path.exists() == is_kept


async def test_old_moment_keeps_its_files(host, publish_moment, run_tasks):
    moment = await publish_moment(host)

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        await run_tasks(DELETE_ORPHANS_TASK)

    assert (await host.get(moment["videoUrl"])).status_code == 200
