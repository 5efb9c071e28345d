from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import FileResponse

from twodown.billing.dependencies import require_entitlement
from twodown.context import CurrentContext, LimitedConcurrency
from twodown.devices.auth import CurrentDevice
from twodown.media.upload import describe_upload, receive_upload
from twodown.moments import service
from twodown.moments.schemas import MomentCreate, MomentPage, MomentUpload
from twodown.moments.storage import MEDIA_KEY_PATTERN, MEDIA_URL_PREFIX, THUMBNAIL_NAME, VIDEO_NAME
from twodown.paging import PageCursor, PageSize
from twodown.rounds.access import RoundByCode

MAX_UPLOAD_BYTES = 100 * 1024 * 1024
# A shared cache would go on serving a deleted Moment.
MEDIA_HEADERS = {"Cache-Control": "private, max-age=86400, immutable"}

MomentId = Annotated[UUID, Path(alias="momentId")]
MediaKey = Annotated[str, Path(alias="mediaKey", pattern=MEDIA_KEY_PATTERN)]

router = APIRouter(tags=["moments"])


@router.post(
    "/moments",
    status_code=202,
    dependencies=[Depends(require_entitlement)],
    max_body_size=MAX_UPLOAD_BYTES,
    openapi_extra=describe_upload(MomentCreate),
)
async def upload_moment(
    context: CurrentContext, device: CurrentDevice, request: Request
) -> MomentUpload:
    """Upload an MP4 or QuickTime clip. A `moment` event follows once it has been converted."""
    await context.rate_limiter.consume(
        "Moment upload", context.settings.moment_upload_rate_limit, device.id
    )
    async with receive_upload(context, request) as upload:
        return MomentUpload.model_validate(await service.create_moment(context, device, upload))


@router.get("/moments/{momentId}")
async def get_moment_upload(
    context: CurrentContext, device: CurrentDevice, moment_id: MomentId
) -> MomentUpload:
    """The state of one of the caller's own uploads."""
    return MomentUpload.model_validate(await service.get_own_moment(context, device, moment_id))


@router.delete("/moments/{momentId}", status_code=204)
async def delete_moment(
    context: CurrentContext, device: CurrentDevice, moment_id: MomentId
) -> None:
    await service.delete_moment(context, device, moment_id)


@router.get("/rounds/{code}/moments", dependencies=[LimitedConcurrency])
async def list_moments(
    context: CurrentContext,
    golf_round: RoundByCode,
    before: PageCursor = None,
    limit: PageSize = 24,
) -> MomentPage:
    return await service.list_moments(context, golf_round.id, before, limit)


@router.get(f"{MEDIA_URL_PREFIX}/{{mediaKey}}/{VIDEO_NAME}", include_in_schema=False)
async def get_video(context: CurrentContext, media_key: MediaKey) -> FileResponse:
    directory = await service.get_ready_directory(context, media_key)
    return FileResponse(directory.video_path, media_type="video/mp4", headers=MEDIA_HEADERS)


@router.get(f"{MEDIA_URL_PREFIX}/{{mediaKey}}/{THUMBNAIL_NAME}", include_in_schema=False)
async def get_thumbnail(context: CurrentContext, media_key: MediaKey) -> FileResponse:
    directory = await service.get_ready_directory(context, media_key)
    return FileResponse(directory.thumbnail_path, media_type="image/jpeg", headers=MEDIA_HEADERS)
