from uuid import UUID

from sqlalchemy import select

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.devices.models import Device
from twodown.errors import ApiError, IdConflictError
from twodown.media.upload import Upload
from twodown.moments import schemas
from twodown.moments.models import Moment
from twodown.moments.processing import PROCESS_MOMENT_TASK
from twodown.moments.storage import MomentDirectory, generate_media_key
from twodown.paging import fetch_page
from twodown.rounds.access import Access, require_member, require_unmuted
from twodown.rounds.changes import raise_revision
from twodown.rounds.errors import HostOnlyError
from twodown.rounds.models import Member


class MomentNotFoundError(ApiError):
    status_code = 404
    code = "moment_not_found"
    message = "Moment not found"


class PlayersOnlyError(ApiError):
    status_code = 403
    code = "players_only"
    message = "Only the host and the players can post a Moment"


async def create_moment(context: Context, device: Device, upload: Upload) -> Moment:
    """Store the clip and queue its conversion. A repeated id returns the first upload's Moment."""
    fields = upload.parse_fields(schemas.MomentCreate)
    media_key = generate_media_key()
    directory = MomentDirectory(context.settings.media_directory, media_key)
    try:
        # The file is written first, so that the round is not locked against scores meanwhile.
        await upload.save(directory.upload_path)
        access = await require_member(context, device, fields.round_id)
        moment = await add_moment(context, access, fields, media_key)
    except BaseException:
        await directory.delete()
        raise

    if moment.media_key != media_key:
        context.run_after_commit(directory.delete)
    await context.commit()
    return moment


async def add_moment(
    context: Context, access: Access, fields: schemas.MomentCreate, media_key: str
) -> Moment:
    member = access.member
    if existing := await context.session.get(Moment, fields.id):
        if existing.author_id != member.id:
            raise IdConflictError(f"Moment id {fields.id} belongs to another member")
        if existing.status != "rejected":
            return existing
        await context.session.delete(existing)
        await context.session.flush()

    if member.role == "viewer":
        raise PlayersOnlyError
    await require_unmuted(context.session, member)
    moment = Moment(
        id=fields.id,
        round_id=fields.round_id,
        author_id=member.id,
        author_name=member.display_name,
        hole=fields.hole,
        caption=fields.caption or None,
        media_key=media_key,
        status="processing",
        rejection_code=None,
        attempt_count=0,
        created_at=get_current_time(),
    )
    context.session.add(moment)
    context.enqueue(PROCESS_MOMENT_TASK, media_key)
    return moment


async def get_own_moment(context: Context, device: Device, moment_id: UUID) -> Moment:
    moment = await context.session.scalar(
        select(Moment).join(Member).where(Moment.id == moment_id, Member.device_id == device.id)
    )
    if moment is None:
        raise MomentNotFoundError
    return moment


async def delete_moment(context: Context, device: Device, moment_id: UUID) -> None:
    """The host can delete any Moment, and a member their own."""
    round_id = await context.session.scalar(select(Moment.round_id).filter_by(id=moment_id))
    if round_id is None:
        raise MomentNotFoundError
    access = await require_member(context, device, round_id)
    moment = await context.session.get(Moment, moment_id)
    if moment is None:
        raise MomentNotFoundError
    if access.member.role != "host" and moment.author_id != access.member.id:
        raise HostOnlyError("Only the host or the author can delete a Moment")

    if moment.status == "ready":
        revision = raise_revision(access.round)
        event = schemas.MomentEvent(revision=revision, moment_id=moment.id, moment=None)
        context.publish(access.round.code, event)
    moment.status = "deleted"
    moment.caption = None
    moment.rejection_code = None
    directory = MomentDirectory(context.settings.media_directory, moment.media_key)
    context.run_after_commit(directory.delete)
    await context.commit()


async def list_moments(
    context: Context, round_id: UUID, before: int | None, limit: int
) -> schemas.MomentPage:
    query = select(Moment).filter_by(round_id=round_id, status="ready")
    moments, next_before = await fetch_page(context.session, query, Moment.sequence, before, limit)
    return schemas.MomentPage(
        moments=[schemas.Moment.model_validate(moment) for moment in moments],
        next_before=next_before,
    )


async def get_ready_directory(context: Context, media_key: str) -> MomentDirectory:
    query = select(Moment.id).filter_by(media_key=media_key, status="ready")
    if await context.session.scalar(query) is None:
        raise MomentNotFoundError
    return MomentDirectory(context.settings.media_directory, media_key)
