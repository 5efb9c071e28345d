import asyncio
from typing import Annotated
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import APIRouter, Depends, Path, Query, Request, Response
from fastapi.responses import FileResponse

from twodown.billing.dependencies import require_entitlement
from twodown.context import CurrentContext
from twodown.devices.auth import CurrentDevice
from twodown.live import service
from twodown.live.due_segment import wait_for_due_segment
from twodown.live.errors import InvalidSegmentError, StreamNotFoundError
from twodown.live.schemas import LiveSessionCreate, LiveSummary, SegmentReceipt
from twodown.live.state import build_summary
from twodown.live.storage import StreamDirectory
from twodown.media.ffmpeg import InvalidVideoError
from twodown.media.files import replace_atomically
from twodown.media.upload import describe_upload, receive_upload
from twodown.rounds.access import RoundId, require_host
from twodown.schemas import Timestamp

MAX_SEGMENT_BYTES = 10 * 1024 * 1024

router = APIRouter(tags=["live"])

SessionId = Annotated[UUID, Path(alias="sessionId")]
SequenceNumber = Annotated[int, Path(ge=0, lt=2**31)]
RoomName = Annotated[str, Path(alias="roomName", pattern="^[0-9a-f]{32}$")]


class PlaylistResponse(Response):
    media_type = "application/vnd.apple.mpegurl"


class SegmentResponse(FileResponse):
    media_type = "video/mp2t"


@router.post("/rounds/{roundId}/live", status_code=201, dependencies=[Depends(require_entitlement)])
async def start_live_session(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, body: LiveSessionCreate
) -> LiveSummary:
    """Replaces the round's previous session. Repeating an `id` has no second effect."""
    await context.rate_limiter.consume(
        "live start", context.settings.live_start_rate_limit, device.id
    )
    access = await require_host(context, device, round_id)
    return build_summary(await service.start_session(context, access, body.id))


@router.delete("/rounds/{roundId}/live/{sessionId}", status_code=204)
async def stop_live_session(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, session_id: SessionId
) -> None:
    access = await require_host(context, device, round_id)
    await service.stop_session(context, access.round, session_id)


@router.put(
    "/rounds/{roundId}/live/{sessionId}/segments/{sequence}",
    status_code=202,
    max_body_size=MAX_SEGMENT_BYTES,
    openapi_extra=describe_upload(),
)
async def upload_live_segment(
    context: CurrentContext,
    request: Request,
    device: CurrentDevice,
    round_id: RoundId,
    session_id: SessionId,
    sequence: SequenceNumber,
    recorded_at: Annotated[Timestamp, Query(alias="recordedAt")],
) -> SegmentReceipt:
    """A repeated or late `sequence` is accepted and then discarded."""
    await context.rate_limiter.consume(
        "live segment", context.settings.live_segment_rate_limit, device.id
    )
    access = await require_host(context, device, round_id, lock=False)
    live_session = await service.require_open_session(context, round_id, session_id)

    directory = StreamDirectory(context.settings.media_directory, live_session.room_name)
    upload_path = directory.generate_upload_path()
    with replace_atomically(upload_path) as path:
        async with receive_upload(context, request) as upload:
            await upload.save(path)
    try:
        await asyncio.to_thread(directory.add_upload, upload_path, sequence, recorded_at)
    except InvalidVideoError as error:
        raise InvalidSegmentError from error

    context.enqueue(service.PACKAGE_TASK, live_session.room_name)
    await context.commit()
    return SegmentReceipt(viewer_count=await context.hub.get_viewer_count(access.round.code))


@router.get("/live/{roomName}/playlist.m3u8", response_class=PlaylistResponse)
async def get_live_playlist(context: CurrentContext, room_name: RoomName) -> Response:
    directory = StreamDirectory(context.settings.media_directory, room_name)
    # FileResponse would send the length of a file that the packager may have since replaced.
    try:
        await wait_for_due_segment(directory.playlist_path)
        async with aiofiles.open(directory.playlist_path, "rb") as file:
            return PlaylistResponse(await file.read(), headers={"Cache-Control": "no-cache"})
    except FileNotFoundError as error:
        raise StreamNotFoundError from error


@router.get("/live/{roomName}/{sequence}.ts", response_class=SegmentResponse, status_code=200)
async def get_live_segment(
    context: CurrentContext, room_name: RoomName, sequence: SequenceNumber
) -> Response:
    path = StreamDirectory(context.settings.media_directory, room_name).path / f"{sequence}.ts"
    if not await aiofiles.os.path.exists(path):
        raise StreamNotFoundError
    return SegmentResponse(
        path, media_type=SegmentResponse.media_type, headers={"Cache-Control": "max-age=60"}
    )
