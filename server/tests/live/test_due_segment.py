import asyncio
import os
import time

import pytest

from twodown.live import due_segment
from twodown.live.due_segment import wait_for_due_segment


@pytest.fixture
def create_playlist(tmp_path, clock):
    def create_file(age_seconds):
        path = tmp_path / "playlist.m3u8"
        path.touch()
        os.utime(path, (0, time.time() - age_seconds))
        return path

    return create_file


@pytest.fixture
def long_timeout(monkeypatch):
    monkeypatch.setattr(due_segment, "TIMEOUT_SECONDS", 600)


async def is_finished_within(task, timeout_seconds):
    finished_tasks, _ = await asyncio.wait([task], timeout=timeout_seconds)
    return task in finished_tasks


@pytest.mark.usefixtures("long_timeout")
@pytest.mark.parametrize("age_seconds", [1, 30], ids=["fresh", "stalled"])
async def test_request_is_not_held_when_no_segment_is_due(create_playlist, age_seconds):
    task = asyncio.create_task(wait_for_due_segment(create_playlist(age_seconds)))

    assert await is_finished_within(task, 10)


@pytest.mark.usefixtures("long_timeout")
async def test_request_is_held_until_the_due_segment_is_published(create_playlist):
    path = create_playlist(4)
    task = asyncio.create_task(wait_for_due_segment(path))
    assert not await is_finished_within(task, 0.5)

    path.touch()

    assert await is_finished_within(task, 10)


async def test_request_is_released_when_the_due_segment_does_not_come(create_playlist):
    task = asyncio.create_task(wait_for_due_segment(create_playlist(4)))

    assert await is_finished_within(task, 10)
