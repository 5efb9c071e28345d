"""Reads of a round's children."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from twodown.rounds import fields, schemas
from twodown.rounds.models import LateScore, ManualPress, Member, Player, Score, ScoreEdit


def build_score_query(model: type[Score | ScoreEdit | LateScore]) -> Select[*tuple[object, ...]]:
    """Select the fields of `schemas.Score` for the round in parameter `round_id`."""
    return (
        select(model.__table__, Member.display_name.label("entered_by_name"))
        .outerjoin(Member, Member.id == model.entered_by)
        .where(model.round_id == bindparam("round_id"))
    )


SELECT_SCORES = build_score_query(Score).order_by(Score.hole, Score.player_id)
SELECT_PLAYERS = (
    select(Player).where(Player.round_id == bindparam("round_id")).order_by(Player.position)
)
SELECT_MANUAL_PRESSES = (
    select(ManualPress.parent_key, ManualPress.start_hole)
    .where(ManualPress.round_id == bindparam("round_id"))
    .order_by(ManualPress.revision)
)


async def list_players(session: AsyncSession, round_id: UUID) -> Sequence[Player]:
    return (await session.scalars(SELECT_PLAYERS, {"round_id": round_id})).all()


async def list_scores(
    session: AsyncSession, round_id: UUID, query: Select[*tuple[object, ...]] = SELECT_SCORES
) -> list[schemas.Score]:
    rows = await session.execute(query, {"round_id": round_id})
    return [schemas.Score.model_validate(row._asdict()) for row in rows]


async def list_manual_presses(session: AsyncSession, round_id: UUID) -> list[fields.ManualPress]:
    rows = await session.execute(SELECT_MANUAL_PRESSES, {"round_id": round_id})
    return [fields.ManualPress.model_validate(row._asdict()) for row in rows]
