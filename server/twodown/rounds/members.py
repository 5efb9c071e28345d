"""Joining a round, claiming a player, and muting."""

from uuid import UUID, uuid4

from sqlalchemy import and_, case, delete, select
from sqlalchemy.dialects.postgresql import insert

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.devices.models import Device
from twodown.errors import InvalidRequestError
from twodown.realtime.schemas import ViewersEvent
from twodown.rounds import schemas
from twodown.rounds.access import Access, lock_round
from twodown.rounds.changes import publish_state
from twodown.rounds.errors import MemberNotFoundError, PlayerClaimedError, UnknownPlayerError
from twodown.rounds.models import Member, Mute, Player, Round

MAX_LISTED_MEMBER_COUNT = 500


async def find_member(context: Context, round_id: UUID, device: Device) -> Member | None:
    return await context.session.scalar(
        select(Member).filter_by(round_id=round_id, device_id=device.id)
    )


async def join_round(
    context: Context, device: Device, round_id: UUID, body: schemas.RoundJoin
) -> Access:
    """Add or rename the member. Joining again never lowers a role."""
    golf_round = await lock_round(context, round_id)
    existing_member = await find_member(context, round_id, device)
    member = existing_member or Member(
        id=uuid4(),
        round_id=round_id,
        device_id=device.id,
        role="viewer",
        joined_at=get_current_time(),
    )
    member.display_name = body.display_name

    may_claim = golf_round.join_role == "player" or member.role == "host"
    if may_claim and body.player_id and body.player_id != member.player_id:
        await claim_player(context, member, body.player_id)
        publish_state(context, golf_round, "player_joined", member.display_name)
    elif existing_member is None:
        # A `state` event would make every viewer refetch for each new viewer.
        event = ViewersEvent(
            revision=golf_round.revision,
            viewer_count=await context.hub.get_viewer_count(golf_round.code),
            joined_name=member.display_name,
        )
        context.publish(golf_round.code, event)
    context.session.add(member)
    await context.commit()
    return Access(golf_round, member)


async def find_claimant(context: Context, round_id: UUID, player_id: UUID) -> Member | None:
    if await context.session.get(Player, (round_id, player_id)) is None:
        raise UnknownPlayerError
    return await context.session.scalar(
        select(Member).filter_by(round_id=round_id, player_id=player_id)
    )


async def claim_player(context: Context, member: Member, player_id: UUID) -> None:
    if await find_claimant(context, member.round_id, player_id):
        raise PlayerClaimedError
    member.player_id = player_id
    if member.role == "viewer":
        member.role = "player"


async def release_player(context: Context, golf_round: Round, player_id: UUID) -> None:
    """Free the player for another device. Its claimant becomes a viewer, unless it is the host."""
    if member := await find_claimant(context, golf_round.id, player_id):
        member.player_id = None
        if member.role == "player":
            member.role = "viewer"
        publish_state(context, golf_round, "members_changed")
        await context.commit()


async def list_members(context: Context, round_id: UUID) -> list[schemas.Member]:
    is_muted = and_(Mute.round_id.is_not(None), Member.role != "host")
    rows = await context.session.execute(
        select(Member.__table__, is_muted.label("is_muted"))
        .join(Device, Device.id == Member.device_id)
        .outerjoin(
            Mute, and_(Mute.round_id == Member.round_id, Mute.hardware_hash == Device.hardware_hash)
        )
        .where(Member.round_id == round_id)
        .order_by(case({"host": 0, "player": 1}, value=Member.role, else_=2), Member.joined_at)
        .limit(MAX_LISTED_MEMBER_COUNT)
    )
    return [schemas.Member.model_validate(row._asdict()) for row in rows]


async def set_muted(context: Context, host: Access, member_id: UUID, *, is_muted: bool) -> None:
    if member_id == host.member.id:
        raise InvalidRequestError("memberId must not be the host")
    hardware_hash = await context.session.scalar(
        select(Device.hardware_hash)
        .join(Member, Member.device_id == Device.id)
        .where(Member.id == member_id, Member.round_id == host.round.id)
    )
    if hardware_hash is None:
        raise MemberNotFoundError
    key = {"round_id": host.round.id, "hardware_hash": hardware_hash}
    statement = (
        insert(Mute).values(key).on_conflict_do_nothing()
        if is_muted
        else delete(Mute).filter_by(**key)
    )
    if await context.session.scalar(statement.returning(Mute.round_id)):
        publish_state(context, host.round, "members_changed")
    await context.commit()
