"""Each run has its own PostgreSQL database, and each test its own Redis prefix."""

import asyncio
import secrets

import httpx
import pytest
from redis import Redis
from sqlalchemy import text

from dev.billing import create_fake_verifiers
from dev.databases import drop_database, prepare_database, replace_database_name
from dev.settings import DevSettings
from tests.factories import Phone, create_round, join_round, register_phone
from tests.servers import serve_app
from twodown.app import create_app
from twodown.context import Integrations, Resources
from twodown.models import Base
from twodown.task_queue import create_celery
from twodown.worker import create_worker


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(DevSettings().database_url, f"twodown_test_{secrets.token_hex(4)}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    """A test may assign to a field: the app reads most of them on each use."""
    settings = DevSettings(
        database_url=database_url,
        redis_prefix=f"twodown-test-{secrets.token_hex(4)}",
        media_directory=tmp_path / "media",
        public_url="https://twodown.test",
        viewer_count_interval_seconds=0.02,
    )
    redis_url = settings.redis_url
    yield settings
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_prefix}:*", count=10_000):
            redis.delete(key)


@pytest.fixture
def integrations():
    return Integrations(purchase_verifiers=create_fake_verifiers())


@pytest.fixture
def queued_tasks():
    """The (name, arguments) of each Celery task that the app has queued."""
    return []


@pytest.fixture(scope="session")
def shared_app():
    """Routes are slow to build, so tests share the app and replace its resources."""
    return create_app(DevSettings(), Integrations(purchase_verifiers={}))


@pytest.fixture
async def app(shared_app, settings, integrations, queued_tasks, monkeypatch):
    """The running app, on an empty database."""
    app = shared_app
    resources = app.state.resources = Resources(settings, integrations, create_celery(settings))
    monkeypatch.setattr(resources.celery, "send_task", lambda *task: queued_tasks.append(task))
    deletes = "".join(f"DELETE FROM {table.name};" for table in Base.metadata.sorted_tables[::-1])
    async with resources.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    """`async with resources.open_context() as context` gives a session on the test database."""
    return app.state.resources


@pytest.fixture
async def client(app):
    """A client with no token."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="https://twodown.test"
    ) as client:
        yield client


@pytest.fixture
def create_phone(app):
    """`await create_phone()` registers a device and returns a client that sends its token."""

    async def create(hardware_id=None):
        phone = Phone(transport=httpx.ASGITransport(app), base_url="https://twodown.test")
        return await register_phone(phone, hardware_id)

    return create


@pytest.fixture
async def host(create_phone):
    return await create_phone()


@pytest.fixture
async def golf_round(host):
    """A Singles round in which players may score."""
    return await create_round(host, playersMayScore=True)


@pytest.fixture
async def player(create_phone, golf_round):
    """A phone that has claimed the round's second player."""
    phone = await create_phone()
    await join_round(phone, golf_round, player_index=1, display_name="Bo")
    return phone


@pytest.fixture
async def viewer(create_phone, golf_round):
    phone = await create_phone()
    await join_round(phone, golf_round, display_name="Eve")
    return phone


@pytest.fixture
async def server_url(app):
    """The app on a loopback port, for `open_socket` and for programs that need a real address."""
    async with serve_app(app) as url:
        yield url


@pytest.fixture
def run_tasks(settings, integrations, queued_tasks, monkeypatch):
    """`await run_tasks()` runs the queued tasks as a worker would; a name runs that task first."""

    async def run(task_name=None, *arguments):
        worker = create_worker(settings, integrations)
        monkeypatch.setattr(worker, "send_task", lambda *task: queued_tasks.append(task))
        if task_name:
            queued_tasks.insert(0, (task_name, arguments))
        while queued_tasks:
            name, task_arguments = queued_tasks.pop(0)
            await asyncio.to_thread(worker.tasks[name].apply, task_arguments, throw=True)

    return run
