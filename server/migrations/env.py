"""Migrates the database at DATABASE_URL, or the one in the `database_url` attribute."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from twodown.database import create_engine
from twodown.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url, statement_timeout_seconds=None)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Set DATABASE_URL, for example to postgresql:///twodown")
asyncio.run(migrate_database(database_url))
