"""What the rounds package calls, inside its transaction, for a locked round that is in a duel."""

from collections.abc import Sequence

from sqlalchemy import select

from twodown.context import Context
from twodown.duels.access import lock_duel
from twodown.duels.changes import copy_players, copy_terms, publish_duel_state
from twodown.duels.fields import DuelSummary
from twodown.duels.models import Duel, DuelSide
from twodown.duels.schemas import DuelScoreEvent
from twodown.rounds.fields import ScoreCell
from twodown.rounds.models import Round
from twodown.rounds.queries import list_players


async def find_summary(context: Context, golf_round: Round) -> DuelSummary | None:
    rows = await context.session.execute(
        select(Duel.id, Duel.code, DuelSide.side)
        .join(DuelSide)
        .where(DuelSide.round_id == golf_round.id)
    )
    row = rows.first()
    return DuelSummary.model_validate(row._asdict()) if row else None


async def handle_scores(context: Context, golf_round: Round, scores: Sequence[ScoreCell]) -> None:
    """Relay changed cells. An open duel hides them, so that no group joins knowing the result."""
    duel = await lock_duel(context, golf_round.duel_id)
    side = duel.get_side(golf_round.id)
    duel_scores = [score for score in scores if score.player_id in side.player_ids]
    if duel.status == "open" or duel.has_deleted_round or not duel_scores:
        return
    side.round_revision = golf_round.revision
    duel.revision += 1
    event = DuelScoreEvent(
        revision=duel.revision,
        side=side.side,
        round_revision=side.round_revision,
        scores=duel_scores,
    )
    context.publish(duel.code, event)


async def handle_round_change(context: Context, golf_round: Round) -> None:
    """Follow an edit, a finish or a reopening. After linking, an edit can only rename players."""
    duel = await lock_duel(context, golf_round.duel_id)
    if duel.has_deleted_round:
        return
    side = duel.get_side(golf_round.id)
    players = await list_players(context.session, golf_round.id)
    if duel.status == "open":
        copy_terms(duel, golf_round)
        side.players = copy_players(player for player in players if player.id in side.player_ids)
    else:
        names_by_id = {str(player.id): player.name for player in players}
        side.players = [player | {"name": names_by_id[player["id"]]} for player in side.players]

    side.round_revision = golf_round.revision
    side.is_finished = golf_round.status == "finished"
    if duel.status == "finished" and not side.is_finished:
        duel.status = "underReview"
    publish_duel_state(context, duel, "updated")


async def handle_round_deletion(context: Context, golf_round: Round) -> None:
    await detach_round(context, await lock_duel(context, golf_round.duel_id), golf_round)


async def detach_round(context: Context, duel: Duel, golf_round: Round) -> None:
    """Void a duel that was never settled, and let the last settlement of any other stand.

    A duel that has no round left is deleted.
    """
    golf_round.duel_id = None
    duel.get_side(golf_round.id).round_id = None
    if all(side.round_id is None for side in duel.sides):
        publish_duel_state(context, duel, "cancelled")
        await context.session.delete(duel)
    else:
        duel.status = "finished" if duel.settlement else "void"
        publish_duel_state(context, duel, "round_deleted")
    await context.session.flush()
