"""Creating and deleting a round."""

from uuid import uuid4

from twodown.clock import get_current_time
from twodown.codes.service import assign_code
from twodown.context import Context
from twodown.devices.models import Device
from twodown.duels import hooks as duel_hooks
from twodown.errors import IdConflictError
from twodown.live import hooks as live_hooks
from twodown.moments import hooks as moment_hooks
from twodown.rounds.access import Access, require_host
from twodown.rounds.changes import publish_state
from twodown.rounds.errors import HostOnlyError, NotAMemberError, UnknownPlayerError
from twodown.rounds.models import Member, Player, Round
from twodown.rounds.schemas import RoundCreate, RoundDetails
from twodown.rounds.terms import validate_allowance


async def create_round(context: Context, device: Device, body: RoundCreate) -> Access:
    """Create the round, or return it for a repeat. A repeat never revives a deleted round."""
    validate_allowance(body.format, body.allowance_pct)
    names_by_player_id = {player.id: player.name for player in body.players}
    if body.host_player_id and body.host_player_id not in names_by_player_id:
        raise UnknownPlayerError(f"hostPlayerId {body.host_player_id} is not in players")

    session = context.session
    code = await assign_code(session, "round", body.id)
    if code is None:
        try:
            return await require_host(context, device, body.id, lock=False)
        except (NotAMemberError, HostOnlyError):
            raise IdConflictError(f"Round id {body.id} belongs to another host") from None
    await context.rate_limiter.consume(
        "round creation", context.settings.round_creation_rate_limit, device.id
    )

    current_time = get_current_time()
    details = {name: getattr(body, name) for name in RoundDetails.model_fields}
    golf_round = Round(**details, code=code, revision=1)
    golf_round.created_at = min(body.created_at, current_time)
    session.add(golf_round)
    await session.flush()
    session.add_all(
        Player(**player.model_dump(by_alias=False), round_id=body.id, position=position)
        for position, player in enumerate(body.players)
    )
    await session.flush()
    host = Member(
        id=uuid4(),
        round_id=body.id,
        device_id=device.id,
        display_name=(
            body.host_name or names_by_player_id[body.host_player_id or body.players[0].id]
        ),
        role="host",
        player_id=body.host_player_id,
        joined_at=current_time,
    )
    session.add(host)
    await context.commit()
    return Access(golf_round, host)


async def delete_round(context: Context, golf_round: Round) -> None:
    """Delete a locked round with everything in it. The caller commits."""
    if golf_round.duel_id:
        await duel_hooks.handle_round_deletion(context, golf_round)
    await live_hooks.handle_round_deletion(context, golf_round)
    await moment_hooks.handle_round_deletion(context, golf_round)
    publish_state(context, golf_round, "deleted")
    await context.session.delete(golf_round)
    await context.session.flush()
