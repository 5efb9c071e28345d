"""Holds a playlist request that arrives just before the next segment.

A player that finds the playlist unchanged waits half a target duration before it asks again
(RFC 8216 section 6.3.4), which is longer than its buffer lasts this close to the live edge.
"""

import asyncio
from pathlib import Path

import aiofiles.os

from twodown.clock import get_current_time

# The playlist's ages at which a segment is due: the phone sends one about every 4.3 s.
MIN_DUE_AGE_SECONDS = 3.6
MAX_DUE_AGE_SECONDS = 6.0
# A request may still need the current segment, so the wait is shorter than a player's buffer.
TIMEOUT_SECONDS = 1.0
POLL_INTERVAL_SECONDS = 0.1


async def wait_for_due_segment(playlist_path: Path) -> None:
    """If a segment is due, wait until `playlist_path` changes, for at most TIMEOUT_SECONDS."""
    modified_time = await aiofiles.os.path.getmtime(playlist_path)
    age_seconds = get_current_time().timestamp() - modified_time
    if not MIN_DUE_AGE_SECONDS <= age_seconds <= MAX_DUE_AGE_SECONDS:
        return
    for _ in range(round(TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        if await aiofiles.os.path.getmtime(playlist_path) != modified_time:
            return
