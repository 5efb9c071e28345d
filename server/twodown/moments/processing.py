"""The worker's side of a Moment. The database records pending work, so a lost task recurs."""

import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import select, update

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.media.ffmpeg import InvalidVideoError
from twodown.moments import schemas
from twodown.moments.conversion import ClipTooLongError, convert_clip
from twodown.moments.models import Moment
from twodown.moments.storage import MomentDirectory, list_media_keys
from twodown.rounds.changes import raise_revision
from twodown.rounds.models import Round

PROCESS_MOMENT_TASK = "moments.process"
MAX_ATTEMPT_COUNT = 5
REQUEUE_AGE = timedelta(seconds=15)
ORPHAN_AGE = timedelta(hours=1)

logger = structlog.get_logger()


async def process_moment(context: Context, media_key: str) -> None:
    """Convert an upload and publish or reject it. Safe to run twice, also at the same time."""
    directory = MomentDirectory(context.settings.media_directory, media_key)
    try:
        with directory.lock_upload():
            await convert_upload(context, media_key, directory)
    except BlockingIOError:
        logger.info("moment_already_processing")
    except FileNotFoundError:
        if await asyncio.to_thread(directory.upload_path.exists):
            raise
        await reject_moment(context, media_key, "processing_failed")


async def convert_upload(context: Context, media_key: str, directory: MomentDirectory) -> None:
    # Counted first, so that a clip which crashes the worker is not retried for ever.
    attempt_count = await context.session.scalar(
        update(Moment)
        .filter_by(media_key=media_key, status="processing")
        .values(attempt_count=Moment.attempt_count + 1)
        .returning(Moment.attempt_count)
    )
    await context.commit()
    if attempt_count is None:
        return
    if attempt_count > MAX_ATTEMPT_COUNT:
        await reject_moment(context, media_key, "processing_failed")
        return

    # A killed worker's ffmpeg may still be writing to these.
    directory.video_path.unlink(missing_ok=True)
    directory.thumbnail_path.unlink(missing_ok=True)
    try:
        info = await asyncio.to_thread(
            convert_clip, directory.upload_path, directory.video_path, directory.thumbnail_path
        )
    except ClipTooLongError:
        await reject_moment(context, media_key, "clip_too_long")
    except InvalidVideoError as error:
        logger.info("moment_invalid", reason=str(error).replace(media_key, "<media_key>"))
        await reject_moment(context, media_key, "invalid_video")
    else:
        await publish_moment(context, media_key, info.duration_seconds)
        directory.upload_path.unlink(missing_ok=True)


async def lock_processing_moment(context: Context, media_key: str) -> tuple[Round, Moment] | None:
    """Lock the Moment's round. Return None if the Moment has been settled or deleted."""
    golf_round = await context.session.scalar(
        select(Round)
        .join(Moment)
        .where(Moment.media_key == media_key)
        .with_for_update(of=Round, key_share=True)
    )
    moment = await context.session.scalar(
        select(Moment).filter_by(media_key=media_key, status="processing")
    )
    return (golf_round, moment) if golf_round and moment else None


async def publish_moment(context: Context, media_key: str, duration_seconds: float) -> None:
    if locked := await lock_processing_moment(context, media_key):
        golf_round, moment = locked
        moment.status = "ready"
        moment.duration_sec = round(duration_seconds, 2)
        moment.sequence = raise_revision(golf_round)
        event = schemas.MomentEvent(
            revision=golf_round.revision,
            moment_id=moment.id,
            moment=schemas.Moment.model_validate(moment),
        )
        context.publish(golf_round.code, event)
        await context.commit()


async def reject_moment(context: Context, media_key: str, code: schemas.RejectionCode) -> None:
    if locked := await lock_processing_moment(context, media_key):
        _, moment = locked
        moment.status = "rejected"
        moment.rejection_code = code
        directory = MomentDirectory(context.settings.media_directory, media_key)
        context.run_after_commit(directory.delete)
        await context.commit()


async def requeue_moments(context: Context) -> None:
    """Queue each unfinished upload again, in case a worker or Redis lost its task."""
    media_keys = await context.session.scalars(
        select(Moment.media_key)
        .where(Moment.status == "processing", Moment.created_at < get_current_time() - REQUEUE_AGE)
        .order_by(Moment.created_at)
    )
    for media_key in media_keys:
        context.enqueue(PROCESS_MOMENT_TASK, media_key)
    await context.commit()


async def delete_orphaned_files(context: Context) -> None:
    """Delete the directories that a crash left without a processing or ready Moment."""
    media_directory = context.settings.media_directory
    stored_keys = list_media_keys(media_directory, get_current_time() - ORPHAN_AGE)
    used_keys = await context.session.scalars(
        select(Moment.media_key).where(Moment.status.in_(("processing", "ready")))
    )
    for media_key in set(stored_keys).difference(used_keys):
        await MomentDirectory(media_directory, media_key).delete()
