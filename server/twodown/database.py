from datetime import datetime
from typing import Any, ClassVar, Literal, get_args

import asyncpg
from sqlalchemy import CheckConstraint, DateTime, MetaData, Text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 30


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        Literal: Text,
    }


def constrain_to_literal(column_name: str, literal_type: object) -> CheckConstraint:
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def constrain_to_range(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column_name} BETWEEN {minimum} AND {maximum}", name=column_name)


def create_engine(
    database_url: str,
    pool_size: int = 1,
    statement_timeout_seconds: float | None = STATEMENT_TIMEOUT_SECONDS,
) -> AsyncEngine:
    """Create an engine. asyncpg parses `database_url`, so libpq options such as sslmode work."""

    async def connect() -> object:
        try:
            return await asyncpg.connect(
                database_url,
                timeout=CONNECT_TIMEOUT_SECONDS,
                command_timeout=statement_timeout_seconds,
            )
        except OSError as error:
            # Name resolution and a missing Unix socket raise other subclasses of OSError.
            raise ConnectionError(str(error)) from error

    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


def is_database_unavailable(error: Exception) -> bool:
    """Tell an outage, which the client should retry, from a fault in the code."""
    if isinstance(error, DBAPIError):
        # Classes 08, 40, 53 and 57: connection, rollback, resources, operator intervention.
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate[:2] in {"08", "40", "53", "57"}
    return isinstance(error, ConnectionError | TimeoutError | PoolTimeoutError)
