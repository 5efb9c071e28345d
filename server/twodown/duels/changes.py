"""Writes to a duel that the caller has locked. Each revision has exactly one event."""

from collections.abc import Iterable
from typing import Any

from twodown.context import Context
from twodown.duels.models import Duel
from twodown.duels.schemas import DuelPlayer, DuelStateEvent, DuelStateReason
from twodown.rounds.models import Player, Round


def publish_duel_state(context: Context, duel: Duel, reason: DuelStateReason) -> None:
    duel.revision += 1
    context.publish(duel.code, DuelStateEvent(revision=duel.revision, reason=reason))


def copy_terms(duel: Duel, golf_round: Round) -> None:
    duel.course_name = golf_round.course_name
    duel.currency = golf_round.currency
    duel.allowance_pct = golf_round.allowance_pct
    duel.starting_hole = golf_round.starting_hole
    duel.holes = [hole.model_dump(by_alias=False) for hole in golf_round.holes]


def copy_players(players: Iterable[Player]) -> list[dict[str, Any]]:
    return [
        DuelPlayer.model_validate(player).model_dump(mode="json", by_alias=False)
        for player in players
    ]
