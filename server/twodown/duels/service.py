"""Creating, joining and cancelling a duel."""

from uuid import UUID

from twodown.clock import get_current_time
from twodown.codes.service import assign_code
from twodown.context import Context
from twodown.devices.models import Device
from twodown.duels.access import lock_duel
from twodown.duels.changes import copy_players, copy_terms, publish_duel_state
from twodown.duels.errors import (
    DuelChangedError,
    DuelFullError,
    DuelLineupError,
    DuelLinkedError,
    OwnDuelError,
    RoundInDuelError,
)
from twodown.duels.fields import DuelFormat
from twodown.duels.hooks import detach_round
from twodown.duels.models import Duel, DuelSide
from twodown.duels.schemas import DuelCreate, DuelJoin
from twodown.errors import IdConflictError
from twodown.rounds.access import require_host
from twodown.rounds.changes import publish_state, require_active
from twodown.rounds.errors import UnknownPlayerError
from twodown.rounds.fields import Team
from twodown.rounds.models import Player, Round
from twodown.rounds.queries import list_players


async def create_duel(context: Context, device: Device, body: DuelCreate) -> Duel:
    golf_round = (await require_host(context, device, body.round_id)).round
    if golf_round.duel_id == body.id:
        return await context.session.get_one(Duel, body.id)
    await release_round(context, golf_round)
    players = await select_lineup(context, golf_round, body.format, body.player_ids)
    await context.rate_limiter.consume(
        "duel creation", context.settings.round_creation_rate_limit, device.id
    )
    code = await assign_code(context.session, "duel", body.id)
    if code is None:
        raise IdConflictError(f"Duel id {body.id} was used before")

    duel = Duel(
        **body.model_dump(by_alias=False, exclude={"round_id", "player_ids"}),
        code=code,
        revision=1,
        status="open",
        settlement=None,
        created_at=get_current_time(),
    )
    copy_terms(duel, golf_round)
    link_round(context, duel, golf_round, "A", players)
    context.session.add(duel)
    await context.commit()
    return duel


async def join_duel(context: Context, device: Device, duel_id: UUID, body: DuelJoin) -> Duel:
    """Link the round as side B. Of two concurrent joins, the second waits and finds it full."""
    golf_round = (await require_host(context, device, body.round_id)).round
    duel = await lock_duel(context, duel_id)
    if golf_round.duel_id == duel.id:
        if duel.get_side(golf_round.id).side == "A":
            raise OwnDuelError
        return duel
    if duel.status != "open":
        raise DuelFullError
    if body.revision != duel.revision:
        raise DuelChangedError(f"revision must be {duel.revision}, got {body.revision}")
    await release_round(context, golf_round)

    players = await select_lineup(context, golf_round, duel.format, body.player_ids)
    opponent_ids = duel.sides[0].player_ids
    if len(players) != len(opponent_ids):
        raise DuelLineupError(f"side B needs {len(opponent_ids)} players, got {len(players)}")
    if any(player.id in opponent_ids for player in players):
        raise IdConflictError("playerIds must differ from the ids of side A's players")

    link_round(context, duel, golf_round, "B", players)
    duel.status = "linked"
    publish_duel_state(context, duel, "linked")
    await context.commit()
    return duel


async def cancel_duel(context: Context, device: Device, duel_id: UUID) -> None:
    duel = await context.session.get(Duel, duel_id)
    if duel is None:
        return
    round_id = duel.sides[0].round_id
    if round_id is None:
        raise DuelLinkedError
    golf_round = (await require_host(context, device, round_id)).round
    if golf_round.duel_id != duel_id:
        return
    duel = await lock_duel(context, duel_id)
    if duel.status != "open":
        raise DuelLinkedError
    await detach_round(context, duel, golf_round)
    publish_state(context, golf_round, "duel")
    await context.commit()


async def release_round(context: Context, golf_round: Round) -> None:
    """Require an active round with no duel. A void duel is discarded to make room."""
    require_active(golf_round)
    if golf_round.duel_id is None:
        return
    # Read without a lock: void is final, and locking two duels could deadlock two joins.
    current_duel = await context.session.get_one(Duel, golf_round.duel_id)
    if current_duel.status != "void":
        raise RoundInDuelError
    await detach_round(context, current_duel, golf_round)


async def select_lineup(
    context: Context, golf_round: Round, duel_format: DuelFormat, player_ids: list[UUID]
) -> list[Player]:
    """Return the players with `player_ids`. Only bestBall2 lets a group leave players out."""
    group = await list_players(context.session, golf_round.id)
    players = [player for player in group if player.id in player_ids]
    if len(players) != len(player_ids):
        raise UnknownPlayerError("playerIds must be distinct players of the round")
    expected_count = {"bestBall2": 2, "bestBall4": 4, "aggregate2": len(group)}[duel_format]
    if len(players) != expected_count:
        raise DuelLineupError(
            f"format {duel_format} takes {expected_count} players, got {len(players)}"
        )
    return players


def link_round(
    context: Context, duel: Duel, golf_round: Round, side: Team, players: list[Player]
) -> None:
    golf_round.duel_id = duel.id
    publish_state(context, golf_round, "duel")
    duel.sides.append(
        DuelSide(
            side=side,
            round_id=golf_round.id,
            round_revision=golf_round.revision,
            is_finished=False,
            players=copy_players(players),
        )
    )
