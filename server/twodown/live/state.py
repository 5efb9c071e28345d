"""A session's state follows from its timestamps, so it is right even if no task has run."""

from datetime import timedelta

from twodown.clock import get_current_time
from twodown.live.models import LiveSession
from twodown.live.schemas import LiveState, LiveSummary

RECONNECTING_TIMEOUT = timedelta(seconds=30)
ENDED_TIMEOUT = timedelta(minutes=2)
MAX_DURATION = timedelta(hours=8)
# Chromium's native player fails on a live playlist with fewer segments.
MIN_PLAYABLE_SEGMENT_COUNT = 3


def compute_state(live_session: LiveSession) -> LiveState:
    now = get_current_time()
    inactivity = now - live_session.last_activity_at
    if (
        live_session.state == "ended"
        or inactivity >= ENDED_TIMEOUT
        or now - live_session.started_at >= MAX_DURATION
    ):
        return "ended"
    if inactivity >= RECONNECTING_TIMEOUT:
        return "reconnecting"
    return "live" if live_session.segment_count >= MIN_PLAYABLE_SEGMENT_COUNT else "connecting"


def build_summary(live_session: LiveSession) -> LiveSummary:
    return LiveSummary(
        id=live_session.id,
        state=compute_state(live_session),
        started_at=live_session.started_at,
        playlist_url=f"/live/{live_session.room_name}/playlist.m3u8",
    )
