from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, WebSocket

from twodown.context import CurrentContext
from twodown.devices.auth import CurrentDevice
from twodown.duels import service, settlement
from twodown.duels.access import DuelByCode, read_duel_revisions
from twodown.duels.schemas import DuelCreate, DuelJoin, DuelSettle, DuelSnapshot
from twodown.duels.snapshot import build_snapshot
from twodown.realtime.sockets import serve_socket
from twodown.rounds.router import MAX_FINISH_BODY_BYTES

DuelId = Annotated[UUID, Path(alias="duelId")]

router = APIRouter(prefix="/duels", tags=["duels"])


@router.post("", status_code=201)
async def create_duel(
    context: CurrentContext, device: CurrentDevice, body: DuelCreate
) -> DuelSnapshot:
    duel = await service.create_duel(context, device, body)
    return await build_snapshot(context.session, duel)


@router.get("/{code}")
async def get_duel(context: CurrentContext, duel: DuelByCode) -> DuelSnapshot:
    """Needs no token."""
    return await build_snapshot(context.session, duel)


@router.websocket("/{code}/socket")
async def stream_duel_events(websocket: WebSocket, code: str) -> None:
    await serve_socket(websocket, code, read_duel_revisions, is_viewer=False)


@router.post("/{code}/join")
async def join_duel(
    context: CurrentContext, device: CurrentDevice, duel: DuelByCode, body: DuelJoin
) -> DuelSnapshot:
    """Answers 409 `duel_full` once two groups are linked."""
    linked_duel = await service.join_duel(context, device, duel.id, body)
    return await build_snapshot(context.session, linked_duel)


@router.delete("/{duelId}", status_code=204)
async def cancel_duel(context: CurrentContext, device: CurrentDevice, duel_id: DuelId) -> None:
    """Cancels an open duel. Succeeds for one that is already gone."""
    await service.cancel_duel(context, device, duel_id)


@router.put("/{duelId}/settlement", max_body_size=MAX_FINISH_BODY_BYTES)
async def settle_duel(
    context: CurrentContext, device: CurrentDevice, duel_id: DuelId, body: DuelSettle
) -> DuelSnapshot:
    """Answers 409 `duel_changed` unless the body names both sides' current `roundRevision`."""
    duel = await settlement.settle_duel(context, device, duel_id, body)
    return await build_snapshot(context.session, duel)
