"""Live sessions. Every change to one is made under its round's lock."""

import asyncio
import secrets
from uuid import UUID

from sqlalchemy import func, or_, select

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.live.errors import AlreadyLiveError, LiveCapacityError, LiveSessionEndedError
from twodown.live.models import LiveSession
from twodown.live.packager import package_uploads
from twodown.live.schemas import LiveState
from twodown.live.state import ENDED_TIMEOUT, compute_state
from twodown.live.storage import StreamDirectory, list_room_names
from twodown.rounds.access import Access, lock_round
from twodown.rounds.changes import publish_state, require_active
from twodown.rounds.errors import RoundNotFoundError
from twodown.rounds.models import Member, Round

PACKAGE_TASK = "live.package_stream"
SWEEP_TASK = "live.sweep_sessions"
ROOM_NAME_BYTES = 16


async def start_session(context: Context, access: Access, session_id: UUID) -> LiveSession:
    """Replace the round's session, unless it already is `session_id`."""
    current_session = await context.session.get(LiveSession, access.round.id)
    if current_session and current_session.id == session_id:
        return current_session
    require_active(access.round)
    await _require_capacity(context, access.member)

    now = get_current_time()
    live_session = await context.session.merge(
        LiveSession(
            round_id=access.round.id,
            id=session_id,
            room_name=secrets.token_hex(ROOM_NAME_BYTES),
            state="connecting",
            started_at=now,
            last_activity_at=now,
            segment_count=0,
        )
    )
    publish_state(context, access.round, "live")
    await context.commit()
    return live_session


async def stop_session(context: Context, golf_round: Round, session_id: UUID) -> None:
    live_session = await context.session.get(LiveSession, golf_round.id)
    if live_session and live_session.id == session_id:
        _set_state(context, golf_round, live_session, "ended")
        await context.commit()


async def require_open_session(context: Context, round_id: UUID, session_id: UUID) -> LiveSession:
    live_session = await context.session.get(LiveSession, round_id)
    if not live_session or live_session.id != session_id or compute_state(live_session) == "ended":
        raise LiveSessionEndedError
    return live_session


async def package_stream(context: Context, room_name: str) -> None:
    """Publish the stream's pending uploads, and close its playlist if the session has ended."""
    live_session = await context.session.scalar(
        select(LiveSession).where(LiveSession.room_name == room_name)
    )
    # No transaction stays open during the transcode.
    await context.commit()
    if live_session is None:
        return
    directory = StreamDirectory(context.settings.media_directory, room_name)
    try:
        segment_count = await asyncio.to_thread(
            package_uploads, directory, is_ended=compute_state(live_session) == "ended"
        )
    except FileNotFoundError:
        if directory.exists():
            raise
        # The session had no upload, or its round was deleted.
        return
    await _refresh_session(context, live_session.round_id, room_name, segment_count)


async def sweep_sessions(context: Context) -> None:
    """Announce the sessions that have timed out, and delete media that nobody can be playing."""
    open_sessions = await context.session.scalars(
        select(LiveSession).where(LiveSession.state != "ended")
    )
    for live_session in open_sessions.all():
        if compute_state(live_session) != live_session.state:
            await _refresh_session(context, live_session.round_id, live_session.room_name)
    await _delete_expired_media(context)


async def _require_capacity(context: Context, host: Member) -> None:
    # Held until the commit, so that concurrent starts are counted one after the other.
    await context.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtext(LiveSession.__tablename__)))
    )
    rows = await context.session.execute(
        select(LiveSession, Member.device_id)
        .join(Member, (Member.round_id == LiveSession.round_id) & (Member.role == "host"))
        .where(LiveSession.state != "ended", LiveSession.round_id != host.round_id)
    )
    device_ids = [row.device_id for row in rows if compute_state(row.LiveSession) != "ended"]
    if host.device_id in device_ids:
        raise AlreadyLiveError
    if len(device_ids) >= context.settings.max_live_streams:
        raise LiveCapacityError


async def _refresh_session(
    context: Context, round_id: UUID, room_name: str, segment_count: int = 0
) -> None:
    """Record new segments and announce a changed state, unless the session was replaced."""
    try:
        golf_round = await lock_round(context, round_id)
    except RoundNotFoundError:
        return
    live_session = await context.session.get_one(LiveSession, round_id, populate_existing=True)
    if live_session.room_name == room_name:
        if segment_count > live_session.segment_count and compute_state(live_session) != "ended":
            live_session.segment_count = segment_count
            live_session.last_activity_at = get_current_time()
        _set_state(context, golf_round, live_session, compute_state(live_session))
    await context.commit()


def _set_state(
    context: Context, golf_round: Round, live_session: LiveSession, state: LiveState
) -> None:
    if state == live_session.state:
        return
    live_session.state = state
    publish_state(context, golf_round, "live")
    if state == "ended":
        context.enqueue(PACKAGE_TASK, live_session.room_name)


async def _delete_expired_media(context: Context) -> None:
    media_directory = context.settings.media_directory
    # Listed before the query, so that a session which starts in between is not deleted.
    room_names = await asyncio.to_thread(list_room_names, media_directory)
    retained_names = await context.session.scalars(
        select(LiveSession.room_name).where(
            LiveSession.room_name.in_(room_names),
            or_(
                LiveSession.state != "ended",
                # Viewers are still playing the end of a stream that was just stopped.
                LiveSession.last_activity_at > get_current_time() - ENDED_TIMEOUT,
            ),
        )
    )
    for room_name in set(room_names) - set(retained_names):
        await asyncio.to_thread(StreamDirectory(media_directory, room_name).delete)
