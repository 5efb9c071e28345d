"""fixtures/database.sql is a dump from the first release. Never regenerate it: migrate it."""

import json
import secrets
from datetime import UTC, datetime
from pathlib import Path

import asyncpg
import httpx
import pytest
import time_machine
from alembic import command
from sqlalchemy import select

from dev.databases import (
    build_alembic_config,
    create_database,
    drop_database,
    prepare_database,
    replace_database_name,
)
from dev.settings import DevSettings
from tests.factories import read_json
from tests.mail import receive_mail
from twodown.app import create_app
from twodown.chat.reports import SEND_REPORTS_TASK
from twodown.context import open_standalone_context
from twodown.models import Base
from twodown.task_queue import create_celery

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
STORED_RESPONSES = json.loads((FIXTURE_DIRECTORY / "responses.json").read_text())
# When the responses were stored. The host's subscription expires a year later.
DUMP_TIME = datetime(2027, 1, 10, 21, tzinfo=UTC)


@pytest.fixture
def empty_database_url():
    url = replace_database_name(DevSettings().database_url, f"twodown_test_{secrets.token_hex(4)}")
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture
async def stored_row_counts(empty_database_url):
    """Restores the dump, and counts the rows of each table before any migration."""
    connection = await asyncpg.connect(empty_database_url)
    await connection.execute((FIXTURE_DIRECTORY / "database.sql").read_text())
    tables = await connection.fetch(
        "SELECT tablename FROM pg_tables"
        " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    )
    row_counts = {
        name: await connection.fetchval(f"SELECT count(*) FROM {name}") for (name,) in tables
    }
    await connection.close()
    return row_counts


@pytest.fixture
def database_url(empty_database_url, stored_row_counts):
    """The dump, restored and migrated to the latest revision."""
    prepare_database(empty_database_url)
    return empty_database_url


def select_fields(value, template):
    """Drop the fields that `template` lacks: the API may have gained them since the dump."""
    if isinstance(template, dict):
        return {name: select_fields(value[name], template[name]) for name in template}
    if isinstance(template, list):
        return [select_fields(*pair) for pair in zip(value, template, strict=True)]
    return value


@pytest.fixture
def clock():
    with time_machine.travel(DUMP_TIME):
        yield


def test_every_stored_table_has_rows(stored_row_counts):
    assert [name for name, row_count in stored_row_counts.items() if row_count == 0] == []


async def test_every_stored_row_loads_into_its_model(settings, integrations, stored_row_counts):
    async with open_standalone_context(settings, integrations, create_celery(settings)) as context:
        loaded_row_counts = {
            mapper.local_table.name: len((await context.session.scalars(select(mapper))).all())
            for mapper in Base.registry.mappers
        }

    assert select_fields(loaded_row_counts, stored_row_counts) == stored_row_counts


async def test_stored_report_is_mailed(settings, run_tasks):
    with receive_mail(settings) as inbox:
        await run_tasks(SEND_REPORTS_TASK)

    [mail] = inbox
    assert mail.get_body(["plain"]).get_content().splitlines() == [
        "Round: https://twodown.test/r/4E2LTD",
        "Reported message: ff39a776-7cce-4f87-8d40-109ff5a68259",
        "Author: Eve",
        "Text: Nice putt",
    ]


@pytest.mark.usefixtures("clock")
async def test_stored_database_opens_whole(settings, integrations):
    app = create_app(settings, integrations)

    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url=settings.public_url,
            headers={"Authorization": "Bearer fixture-host"},
        ) as host,
    ):
        responses = {path: read_json(await host.get(path)) for path in STORED_RESPONSES}

    assert select_fields(responses, STORED_RESPONSES) == STORED_RESPONSES


def test_migrations_go_down_and_up_to_match_the_models(database_url):
    config = build_alembic_config(database_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    command.check(config)  # Raises if the tables differ from the models.
