from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request, WebSocket

from twodown.context import CurrentContext, LimitedConcurrency
from twodown.devices.auth import BearerCredentials, CurrentDevice, OptionalDevice
from twodown.realtime.sockets import serve_socket
from twodown.rounds import members, presses, schemas, scores, service, settlement, terms
from twodown.rounds.access import (
    RoundByCode,
    RoundId,
    find_access_by_code,
    get_round_by_code,
    read_round_revisions,
    require_host,
    require_member_by_token,
)
from twodown.rounds.errors import RoundNotFoundError
from twodown.rounds.snapshot import build_snapshot

MAX_FINISH_BODY_BYTES = 1024 * 1024

MemberId = Annotated[UUID, Path(alias="memberId")]

router = APIRouter(prefix="/rounds", tags=["rounds"])


@router.put("/{roundId}/scores")
async def write_scores(
    context: CurrentContext,
    credentials: BearerCredentials,
    round_id: RoundId,
    body: schemas.ScoresWrite,
) -> schemas.ScoresResult:
    access = await require_member_by_token(context, credentials, round_id)
    return await scores.write_scores(context, access, body)


@router.get("/{code}", dependencies=[LimitedConcurrency])
async def get_round(
    context: CurrentContext, request: Request, device: OptionalDevice, code: str
) -> schemas.RoundSnapshot:
    """Needs no token. With a member's token, the limit on failed lookups does not apply."""
    if device and (access := await find_access_by_code(context, device, code)):
        return await build_snapshot(context, access.round, access.member)
    return await build_snapshot(context, await get_round_by_code(context, request, code), None)


@router.websocket("/{code}/socket")
async def stream_round_events(
    websocket: WebSocket, code: str, is_viewer: Annotated[bool, Query(alias="isViewer")] = True
) -> None:
    await serve_socket(websocket, code, read_round_revisions, is_viewer)


@router.post("", status_code=201)
async def create_round(
    context: CurrentContext, device: CurrentDevice, body: schemas.RoundCreate
) -> schemas.RoundSnapshot:
    access = await service.create_round(context, device, body)
    return await build_snapshot(context, access.round, access.member)


@router.patch("/{roundId}")
async def update_round(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, body: schemas.RoundUpdate
) -> schemas.RoundSnapshot:
    access = await require_host(context, device, round_id)
    await terms.update_round(context, access.round, body)
    return await build_snapshot(context, access.round, access.member)


@router.delete("/{roundId}", status_code=204)
async def delete_round(context: CurrentContext, device: CurrentDevice, round_id: RoundId) -> None:
    """Succeeds for a round that is already gone, so that a retry is not a refusal."""
    with suppress(RoundNotFoundError):
        access = await require_host(context, device, round_id)
        await service.delete_round(context, access.round)
        await context.commit()


@router.get("/{code}/score-history")
async def get_score_history(
    context: CurrentContext,
    golf_round: RoundByCode,
    player_id: Annotated[UUID, Query(alias="playerId")],
    hole: Annotated[int, Query(ge=1, le=18)],
) -> schemas.ScoreHistory:
    edits = await scores.list_score_edits(context, golf_round.id, player_id, hole)
    return schemas.ScoreHistory(edits=edits)


@router.post("/{roundId}/presses")
async def open_press(
    context: CurrentContext,
    device: CurrentDevice,
    round_id: RoundId,
    body: schemas.ManualPressWrite,
) -> schemas.ManualPressesResult:
    access = await require_host(context, device, round_id)
    return await presses.open_press(context, access.round, body)


@router.post("/{roundId}/presses/cancel")
async def cancel_press(
    context: CurrentContext,
    device: CurrentDevice,
    round_id: RoundId,
    body: schemas.ManualPressWrite,
) -> schemas.ManualPressesResult:
    access = await require_host(context, device, round_id)
    return await presses.cancel_press(context, access.round, body)


@router.post("/{roundId}/finish", max_body_size=MAX_FINISH_BODY_BYTES)
async def finish_round(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, body: schemas.RoundFinish
) -> schemas.RoundSnapshot:
    """Answers 409 `card_changed` when `inputs` differ from the stored round."""
    access = await require_host(context, device, round_id)
    await settlement.finish_round(context, access.round, body)
    return await build_snapshot(context, access.round, access.member)


@router.post("/{roundId}/reopen")
async def reopen_round(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, body: schemas.Operation
) -> schemas.RoundSnapshot:
    access = await require_host(context, device, round_id)
    await settlement.reopen_round(context, access.round, body.operation_id)
    return await build_snapshot(context, access.round, access.member)


@router.post("/{code}/join")
async def join_round(
    context: CurrentContext, device: CurrentDevice, golf_round: RoundByCode, body: schemas.RoundJoin
) -> schemas.RoundSnapshot:
    """`playerId` is ignored while the code admits viewers only; see `membership.role`."""
    await context.rate_limiter.consume("join", context.settings.join_rate_limit, device.id)
    access = await members.join_round(context, device, golf_round.id, body)
    return await build_snapshot(context, access.round, access.member)


@router.get("/{roundId}/members")
async def list_members(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId
) -> schemas.MemberList:
    await require_host(context, device, round_id, lock=False)
    return schemas.MemberList(members=await members.list_members(context, round_id))


@router.delete("/{roundId}/players/{playerId}/claim", status_code=204)
async def release_player(
    context: CurrentContext,
    device: CurrentDevice,
    round_id: RoundId,
    player_id: Annotated[UUID, Path(alias="playerId")],
) -> None:
    access = await require_host(context, device, round_id)
    await members.release_player(context, access.round, player_id)


@router.put("/{roundId}/members/{memberId}/mute", status_code=204)
async def mute_member(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, member_id: MemberId
) -> None:
    access = await require_host(context, device, round_id)
    await members.set_muted(context, access, member_id, is_muted=True)


@router.delete("/{roundId}/members/{memberId}/mute", status_code=204)
async def unmute_member(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, member_id: MemberId
) -> None:
    access = await require_host(context, device, round_id)
    await members.set_muted(context, access, member_id, is_muted=False)
