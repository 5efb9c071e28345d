"""Storing a duel's result. A captain's phone computes it; the server checks its revisions."""

from uuid import UUID

from sqlalchemy import exists, select

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.devices.models import Device
from twodown.duels.access import lock_duel
from twodown.duels.changes import publish_duel_state
from twodown.duels.errors import DuelChangedError, DuelUnfinishedError
from twodown.duels.models import Duel, DuelSide
from twodown.duels.schemas import DuelSettle
from twodown.duels.snapshot import list_duel_scores
from twodown.rounds.errors import HostOnlyError
from twodown.rounds.models import Member
from twodown.rounds.schemas import Settlement
from twodown.rounds.settlement import validate_amounts


async def settle_duel(context: Context, device: Device, duel_id: UUID, body: DuelSettle) -> Duel:
    """Store the settlement. Both captains may send it; the first one stands."""
    duel = await lock_duel(context, duel_id)
    await require_captain(context, device, duel)
    if duel.status == "finished":
        return duel
    if duel.status in {"open", "void"} or not all(side.is_finished for side in duel.sides):
        raise DuelUnfinishedError
    round_revisions = [side.round_revision for side in duel.sides]
    if [body.round_revision_a, body.round_revision_b] != round_revisions:
        raise DuelChangedError(f"roundRevisionA and roundRevisionB must be {round_revisions}")
    validate_amounts(body, {player_id for side in duel.sides for player_id in side.player_ids})

    for side in duel.sides:
        scores = await list_duel_scores(context.session, duel, side)
        side.settled_scores = [score.model_dump(mode="json") for score in scores]
    settlement = Settlement(
        early_end=body.early_end,
        net_cents_by_player=body.net_cents_by_player,
        lines=body.lines,
        computed_at=get_current_time(),
    )
    duel.settlement = settlement.model_dump(mode="json")
    duel.settled_bets = [bet.model_dump(mode="json") for bet in body.bets]
    duel.status = "finished"
    publish_duel_state(context, duel, "settled")
    await context.commit()
    return duel


async def require_captain(context: Context, device: Device, duel: Duel) -> None:
    is_captain = exists().where(
        DuelSide.duel_id == duel.id,
        Member.round_id == DuelSide.round_id,
        Member.device_id == device.id,
        Member.role == "host",
    )
    if not await context.session.scalar(select(is_captain)):
        raise HostOnlyError
