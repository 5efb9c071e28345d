"""Finds and locks duels."""

from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from twodown.codes.service import look_up_code
from twodown.context import Context, CurrentContext
from twodown.duels.errors import DuelNotFoundError
from twodown.duels.models import Duel


async def get_duel_by_code(context: CurrentContext, request: Request, code: str) -> Duel:
    """Look up the code as the user typed it, under the limit on failed lookups."""

    async def find_duel(parsed_code: str) -> Duel | None:
        return await context.session.scalar(select(Duel).filter_by(code=parsed_code))

    duel = await look_up_code(context, request, code, find_duel)
    if duel is None:
        raise DuelNotFoundError
    return duel


DuelByCode = Annotated[Duel, Depends(get_duel_by_code)]


async def lock_duel(context: Context, duel_id: UUID | None) -> Duel:
    """Lock the duel until the commit, and reload it with its sides."""
    duel = await context.session.scalar(
        select(Duel)
        .filter_by(id=duel_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if duel is None:
        raise DuelNotFoundError
    return duel


async def read_duel_revisions(session: AsyncSession, codes: Collection[str]) -> dict[str, int]:
    rows = await session.execute(select(Duel.code, Duel.revision).where(Duel.code.in_(codes)))
    return {row.code: row.revision for row in rows}
