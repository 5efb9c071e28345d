"""fixtures/database.sql is a dump from the first release. Never regenerate it: migrate it."""

import asyncio
import json
import secrets
from pathlib import Path

import asyncpg
import httpx
import pytest
from alembic import command

from dev.databases import (
    build_alembic_config,
    create_database,
    drop_database,
    prepare_database,
    replace_database_name,
)
from dev.settings import DevSettings
from tests.factories import read_json
from twodown.app import create_app

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
STORED_RESPONSES = json.loads((FIXTURE_DIRECTORY / "responses.json").read_text())


@pytest.fixture
def database_url():
    """The dump, restored and migrated to the latest revision."""
    url = replace_database_name(DevSettings().database_url, f"twodown_test_{secrets.token_hex(4)}")

    async def restore_dump():
        connection = await asyncpg.connect(url)
        await connection.execute((FIXTURE_DIRECTORY / "database.sql").read_text())
        await connection.close()

    create_database(url)
    try:
        asyncio.run(restore_dump())
        prepare_database(url)
        yield url
    finally:
        drop_database(url)


def select_fields(value, template):
    """Drop the fields that `template` lacks: the API may have gained them since the dump."""
    if isinstance(template, dict):
        return {name: select_fields(value[name], template[name]) for name in template}
    if isinstance(template, list):
        return [select_fields(*pair) for pair in zip(value, template, strict=True)]
    return value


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
