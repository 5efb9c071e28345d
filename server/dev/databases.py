"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    # urlunsplit would drop the empty host of a Unix socket address.
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{database_name}" + (f"?{url.query}" if url.query else "")


def execute_on_database(database_url: str, statement: str) -> None:
    """Run `statement` from the maintenance database, with {name} as this database's name."""
    name = unquote(urlsplit(database_url).path.lstrip("/")).replace('"', '""')

    async def execute() -> None:
        connection = await asyncpg.connect(database_url, database="postgres", timeout=5)
        try:
            await connection.execute(statement.format(name=f'"{name}"'))
        finally:
            await connection.close()

    asyncio.run(execute())


async def has_database(database_url: str) -> bool:
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        return False
    await connection.close()
    return True


def create_database(database_url: str) -> None:
    execute_on_database(database_url, "CREATE DATABASE {name}")


def drop_database(database_url: str) -> None:
    execute_on_database(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    if not asyncio.run(has_database(database_url)):
        create_database(database_url)
    command.upgrade(build_alembic_config(database_url), "head")
