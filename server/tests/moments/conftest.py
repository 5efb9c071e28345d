import pytest

from tests.billing.factories import subscribe_device
from tests.factories import create_round, join_round, read_json
from tests.media.clips import create_clip
from tests.moments.factories import list_moments, upload_moment


@pytest.fixture(scope="session")
def clip(tmp_path_factory):
    """The bytes of a valid one-second clip."""
    return create_clip(tmp_path_factory.mktemp("clips") / "clip.mp4").read_bytes()


@pytest.fixture
async def golf_round(host):
    """A round whose host is subscribed."""
    await subscribe_device(host)
    return await create_round(host)


@pytest.fixture
async def player(create_phone, golf_round):
    """A subscribed phone that has joined as a player."""
    phone = await create_phone()
    await subscribe_device(phone)
    await join_round(phone, golf_round, player_index=1, display_name="Bo")
    return phone


@pytest.fixture
def publish_moment(golf_round, clip, run_tasks):
    """`await publish_moment(phone)` uploads a clip, converts it, and returns the Moment."""

    async def publish(phone, **fields):
        read_json(await upload_moment(phone, golf_round, clip, **fields))
        await run_tasks()
        return (await list_moments(phone, golf_round))[0]

    return publish


@pytest.fixture
def list_stored_files(settings):
    """Names the files and directories under the Moments directory."""
    return lambda: sorted(path.name for path in (settings.media_directory / "moments").rglob("*"))
