from sqlalchemy.ext.asyncio import AsyncSession

from twodown.duels.models import Duel, DuelSide
from twodown.duels.schemas import DuelGroup, DuelPlayer, DuelSnapshot, DuelTerms
from twodown.rounds.fields import ScoreCell
from twodown.rounds.queries import list_scores


async def build_snapshot(session: AsyncSession, duel: Duel) -> DuelSnapshot:
    """Read the scores after the duel itself, so none is older than its revision."""
    groups = {side.side: await build_group(session, duel, side) for side in duel.sides}
    return DuelSnapshot.model_validate(
        {name: getattr(duel, name) for name in DuelTerms.model_fields}
        | {"side_a": groups["A"], "side_b": groups.get("B"), "settlement": duel.settlement}
    )


async def build_group(session: AsyncSession, duel: Duel, side: DuelSide) -> DuelGroup:
    return DuelGroup(
        players=[DuelPlayer.model_validate(player) for player in side.players],
        scores=await list_duel_scores(session, duel, side),
        round_revision=side.round_revision,
        is_finished=side.is_finished,
        is_deleted=side.round_id is None,
    )


async def list_duel_scores(session: AsyncSession, duel: Duel, side: DuelSide) -> list[ScoreCell]:
    if duel.status == "open":
        return []
    if side.round_id is None or duel.has_deleted_round:
        return [ScoreCell.model_validate(score) for score in side.settled_scores]
    return [
        ScoreCell.model_validate(score.model_dump())
        for score in await list_scores(session, side.round_id)
        if score.player_id in side.player_ids and not score.is_cleared
    ]
