from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories import read_json
from tests.live.factories import start_stream
from tests.media.clips import create_clip


@pytest.fixture(scope="session")
def clip(tmp_path_factory):
    path = tmp_path_factory.mktemp("live") / "clip.mp4"
    return create_clip(path, duration_seconds=0.5).read_bytes()


@pytest.fixture
def clock():
    """The wall clock, stopped. `clock.shift(seconds)` advances it."""
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def stream(host, clock):
    return await start_stream(host)


@pytest.fixture
async def live_stream(stream, clip, run_tasks):
    """A stream with segments 0 to 2 published."""
    for sequence in range(3):
        read_json(await stream.upload(clip, sequence))
    await run_tasks()
    return stream
