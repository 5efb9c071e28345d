"""Pages of a round's chat or Moments, newest first. The cursor is a row's sequence."""

from collections.abc import Sequence
from typing import Annotated, TypeVar

from fastapi import Query
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

ModelT = TypeVar("ModelT")

PageCursor = Annotated[int | None, Query(ge=1, lt=2**31)]
PageSize = Annotated[int, Query(ge=1, le=100)]


async def fetch_page(
    session: AsyncSession,
    query: Select[ModelT],
    sequence_column: InstrumentedAttribute[int | None],
    before: int | None,
    limit: int,
) -> tuple[Sequence[ModelT], int | None]:
    """Return up to `limit` rows below `before`, and the next page's cursor or None at the end."""
    if before is not None:
        query = query.where(sequence_column < before)
    rows = (await session.scalars(query.order_by(sequence_column.desc()).limit(limit + 1))).all()
    next_before = getattr(rows[limit - 1], sequence_column.key) if len(rows) > limit else None
    return rows[:limit], next_before
