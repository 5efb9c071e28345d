"""Finishing and reopening. The phone's engine computes the money; the server checks its inputs."""

from collections import Counter
from itertools import groupby
from uuid import UUID

from sqlalchemy import delete

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.duels import hooks as duel_hooks
from twodown.errors import InvalidRequestError
from twodown.rounds.changes import publish_state, record_operation
from twodown.rounds.errors import CardChangedError, HolesUnscoredError
from twodown.rounds.models import LateScore, Round, Settlement
from twodown.rounds.queries import list_manual_presses, list_players, list_scores
from twodown.rounds.schemas import (
    EngineInputs,
    EnginePlayer,
    MatchRules,
    RoundFinish,
    SettlementAmounts,
)


async def finish_round(context: Context, golf_round: Round, body: RoundFinish) -> None:
    if not await record_operation(context, golf_round, body.operation_id):
        return
    inputs = await load_engine_inputs(context, golf_round)
    if changed_fields := find_changed_fields(body.inputs, inputs):
        raise CardChangedError(
            f"These inputs differ from the server's: {', '.join(changed_fields)}"
        )
    if body.early_end is None and (unscored_holes := find_unscored_holes(inputs)):
        raise HolesUnscoredError(format_unscored_holes(unscored_holes))
    validate_amounts(body, {player.id for player in inputs.players})

    if golf_round.status == "active":
        golf_round.finished_at = get_current_time()
        context.session.add(
            Settlement(
                **body.model_dump(mode="json", by_alias=False, exclude={"operation_id", "inputs"}),
                round_id=golf_round.id,
                computed_at=golf_round.finished_at,
            )
        )
        await context.session.execute(delete(LateScore).filter_by(round_id=golf_round.id))
        publish_state(context, golf_round, "finished")
        if golf_round.duel_id:
            await duel_hooks.handle_round_change(context, golf_round)
    await context.commit()


async def reopen_round(context: Context, golf_round: Round, operation_id: UUID) -> None:
    is_first_attempt = await record_operation(context, golf_round, operation_id)
    if is_first_attempt and golf_round.status == "finished":
        golf_round.finished_at = None
        await context.session.execute(delete(Settlement).filter_by(round_id=golf_round.id))
        publish_state(context, golf_round, "reopened")
        if golf_round.duel_id:
            await duel_hooks.handle_round_change(context, golf_round)
    await context.commit()


async def load_engine_inputs(context: Context, golf_round: Round) -> EngineInputs:
    players = await list_players(context.session, golf_round.id)
    return EngineInputs(
        **{name: getattr(golf_round, name) for name in MatchRules.model_fields},
        players=[EnginePlayer.model_validate(player) for player in players],
        scores=[*await list_scores(context.session, golf_round.id)],
        manual_presses=await list_manual_presses(context.session, golf_round.id),
    )


def normalize_inputs(inputs: EngineInputs) -> dict[str, object]:
    """Drop what cannot change the result: cleared cells, and the order of list entries."""
    return inputs.model_dump(include=set(MatchRules.model_fields)) | {
        "players": Counter((each.id, each.handicap_index, each.team) for each in inputs.players),
        "scores": Counter(
            (each.player_id, each.hole, each.gross) for each in inputs.scores if not each.is_cleared
        ),
        "manualPresses": {(each.parent_key, each.start_hole) for each in inputs.manual_presses},
    }


def find_changed_fields(settled_inputs: EngineInputs, stored_inputs: EngineInputs) -> list[str]:
    settled, stored = normalize_inputs(settled_inputs), normalize_inputs(stored_inputs)
    return [name for name in stored if settled[name] != stored[name]]


def find_unscored_holes(inputs: EngineInputs) -> list[int]:
    score_counts = Counter(score.hole for score in inputs.scores if not score.is_cleared)
    return [hole.number for hole in inputs.holes if score_counts[hole.number] < len(inputs.players)]


def format_unscored_holes(holes: list[int]) -> str:
    """Format ascending hole numbers as in "Holes 4, 16–18 unscored"."""
    ranges = []
    for _, group in groupby(enumerate(holes), lambda entry: entry[1] - entry[0]):
        first, *rest = (hole for _, hole in group)
        ranges.append(f"{first}–{rest[-1]}" if rest else str(first))
    return f"{'Hole' if len(holes) == 1 else 'Holes'} {', '.join(ranges)} unscored"


def validate_amounts(body: SettlementAmounts, player_ids: set[UUID]) -> None:
    """Require the lines to pay each player of the round exactly their net."""
    if body.net_cents_by_player.keys() != player_ids:
        raise InvalidRequestError("netCentsByPlayer must have one entry for each player")
    balances = dict.fromkeys(player_ids, 0)
    for line in body.lines:
        if not {line.from_player_id, line.to_player_id} <= player_ids:
            raise InvalidRequestError("lines must name players of this round")
        balances[line.from_player_id] -= line.amount_cents
        balances[line.to_player_id] += line.amount_cents
    if balances != body.net_cents_by_player:
        raise InvalidRequestError("lines must add up to netCentsByPlayer")
