"""The host's edits of names, handicaps, the card and the rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_camel

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.duels import hooks as duel_hooks
from twodown.errors import InvalidRequestError
from twodown.rounds.changes import publish_state, record_operation, require_active
from twodown.rounds.errors import StartingHoleLockedError, UnknownPlayerError
from twodown.rounds.fields import RoundFormat
from twodown.rounds.models import Player, Round, TermChange
from twodown.rounds.queries import list_manual_presses, list_players
from twodown.rounds.schemas import MatchRules, PlayerInput, RoundUpdate

ROUND_FIELDS = [
    name for name in RoundUpdate.model_fields if name not in {"operation_id", "players"}
]
PLAYER_FIELDS = ["name", "handicap_index", "team"]
MONEY_FIELDS = {*MatchRules.model_fields, "currency", "handicap_index", "team"}


@dataclass(frozen=True)
class Edit:
    target: Round | Player
    field: str
    previous_value: object
    value: object


def validate_allowance(round_format: RoundFormat, allowance_pct: int) -> None:
    if round_format == "singles" and allowance_pct != 100:
        raise InvalidRequestError(f"allowancePct must be 100 for singles, got {allowance_pct}")


async def update_round(context: Context, golf_round: Round, body: RoundUpdate) -> None:
    if not await record_operation(context, golf_round, body.operation_id):
        return
    edits = find_edits(golf_round, body, ROUND_FIELDS)
    if body.players:
        edits += find_player_edits(await list_players(context.session, golf_round.id), body.players)
    money_edits = [edit for edit in edits if edit.field in MONEY_FIELDS]

    if money_edits:
        require_active(golf_round)
    validate_allowance(golf_round.format, body.allowance_pct or golf_round.allowance_pct)
    is_start_moved = any(edit.field == "starting_hole" for edit in edits)
    if is_start_moved and await list_manual_presses(context.session, golf_round.id):
        raise StartingHoleLockedError

    if edits:
        for edit in edits:
            setattr(edit.target, edit.field, edit.value)
        publish_state(context, golf_round, "updated")
        if golf_round.card_updated_at:
            record_term_changes(context, golf_round, money_edits)
        if golf_round.duel_id:
            await duel_hooks.handle_round_change(context, golf_round)
    await context.commit()


def find_edits(
    target: Round | Player, source: RoundUpdate | PlayerInput, fields: list[str]
) -> list[Edit]:
    return [
        Edit(target, field, getattr(target, field), value)
        for field in fields
        if (value := getattr(source, field)) is not None and value != getattr(target, field)
    ]


def find_player_edits(players: Sequence[Player], inputs: list[PlayerInput]) -> list[Edit]:
    inputs_by_id: dict[UUID, PlayerInput] = {player.id: player for player in inputs}
    if inputs_by_id.keys() != {player.id for player in players}:
        raise UnknownPlayerError("players must have the same ids as the round's players")
    return [
        edit
        for player in players
        for edit in find_edits(player, inputs_by_id[player.id], PLAYER_FIELDS)
    ]


def record_term_changes(context: Context, golf_round: Round, edits: list[Edit]) -> None:
    context.session.add_all(
        TermChange(
            round_id=golf_round.id,
            revision=golf_round.revision,
            position=position,
            changed_at=get_current_time(),
            field=to_camel(edit.field),
            player_id=edit.target.id if isinstance(edit.target, Player) else None,
            previous_value=None if edit.field == "holes" else edit.previous_value,
            value=None if edit.field == "holes" else edit.value,
        )
        for position, edit in enumerate(edits)
    )
