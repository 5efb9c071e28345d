"""Finds a round and checks what the caller may do in it."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials
from sqlalchemy import and_, any_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from twodown.codes.service import has_code, look_up_code, parse_code
from twodown.context import Context, CurrentContext
from twodown.devices.auth import hash_secret, require_device
from twodown.devices.models import Device
from twodown.rounds.errors import (
    HostOnlyError,
    MutedError,
    NotAMemberError,
    RoundDeletedError,
    RoundNotFoundError,
)
from twodown.rounds.models import Member, Mute, Round

RoundId = Annotated[UUID, Path(alias="roundId")]

SELECT_ROUND_BY_CODE = select(Round).where(Round.code == bindparam("code"))
SELECT_REVISIONS = select(Round.code, Round.revision).where(Round.code == any_(bindparam("codes")))
SELECT_ACCESS = (
    select(Round, Member)
    .outerjoin(
        Member, and_(Member.round_id == Round.id, Member.device_id == bindparam("device_id"))
    )
    .where(Round.id == bindparam("round_id"))
)
SELECT_ACCESS_BY_CODE = (
    select(Round, Member)
    .join(Member, Member.round_id == Round.id)
    .where(Round.code == bindparam("code"), Member.device_id == bindparam("device_id"))
)
LOCK_ACCESS = SELECT_ACCESS.with_for_update(of=Round, key_share=True).execution_options(
    populate_existing=True
)
LOCK_ACCESS_BY_TOKEN = (
    select(Round, Member)
    .join(Member, Member.round_id == Round.id)
    .join(Device, Device.id == Member.device_id)
    .where(Round.id == bindparam("round_id"), Device.token_hash == bindparam("token_hash"))
    .with_for_update(of=Round, key_share=True)
)


@dataclass(frozen=True)
class Access:
    """A round, and the caller's membership of it."""

    round: Round
    member: Member


async def get_round_by_code(context: CurrentContext, request: Request, code: str) -> Round:
    """Look up the code as the user typed it, under the limit on failed lookups."""

    async def find_round(parsed_code: str) -> Round | None:
        return await context.session.scalar(SELECT_ROUND_BY_CODE, {"code": parsed_code})

    golf_round = await look_up_code(context, request, code, find_round)
    if golf_round is None:
        raise RoundNotFoundError
    return golf_round


RoundByCode = Annotated[Round, Depends(get_round_by_code)]


async def find_access_by_code(context: Context, device: Device, typed_code: str) -> Access | None:
    result = await context.session.execute(
        SELECT_ACCESS_BY_CODE, {"code": parse_code(typed_code), "device_id": device.id}
    )
    row = result.first()
    return Access(row.Round, row.Member) if row else None


async def lock_round(context: Context, round_id: UUID) -> Round:
    """Lock the round until the commit, with no access check."""
    golf_round = await context.session.get(
        Round, round_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if golf_round is None:
        raise RoundNotFoundError
    return golf_round


async def require_member(
    context: Context, device: Device, round_id: UUID, *, lock: bool = True
) -> Access:
    """Require a membership, and lock the round until the commit unless `lock` is false."""
    result = await context.session.execute(
        LOCK_ACCESS if lock else SELECT_ACCESS, {"round_id": round_id, "device_id": device.id}
    )
    row = result.first()
    if row is None:
        was_created = await has_code(context.session, "round", round_id)
        raise RoundDeletedError if was_created else RoundNotFoundError
    if row.Member is None:
        raise NotAMemberError
    return Access(row.Round, row.Member)


async def require_member_by_token(
    context: Context, credentials: HTTPAuthorizationCredentials | None, round_id: UUID
) -> Access:
    """Do the work of require_device and require_member in one query, for the busiest route."""
    if credentials:
        parameters = {"round_id": round_id, "token_hash": hash_secret(credentials.credentials)}
        if row := (await context.session.execute(LOCK_ACCESS_BY_TOKEN, parameters)).first():
            return Access(row.Round, row.Member)
    # The separate checks tell the refusals apart.
    return await require_member(context, await require_device(context, credentials), round_id)


async def require_host(
    context: Context, device: Device, round_id: UUID, *, lock: bool = True
) -> Access:
    access = await require_member(context, device, round_id, lock=lock)
    if access.member.role != "host":
        raise HostOnlyError
    return access


def can_score(golf_round: Round, member: Member) -> bool:
    return member.role == "host" or (member.role == "player" and golf_round.players_may_score)


async def is_muted(session: AsyncSession, member: Member) -> bool:
    if member.role == "host":
        return False
    has_mute = exists().where(
        Mute.round_id == member.round_id,
        Mute.hardware_hash == Device.hardware_hash,
        Device.id == member.device_id,
    )
    return bool(await session.scalar(select(has_mute)))


async def require_unmuted(session: AsyncSession, member: Member) -> None:
    if await is_muted(session, member):
        raise MutedError


async def read_round_revisions(session: AsyncSession, codes: Collection[str]) -> dict[str, int]:
    rows = await session.execute(SELECT_REVISIONS, {"codes": list(codes)})
    return {row.code: row.revision for row in rows}
