"""What the rounds package calls."""

import asyncio
from functools import partial

from twodown.context import Context
from twodown.live.models import LiveSession
from twodown.live.schemas import LiveSummary
from twodown.live.state import build_summary
from twodown.live.storage import StreamDirectory
from twodown.rounds.models import Round


async def find_summary(context: Context, golf_round: Round) -> LiveSummary | None:
    live_session = await context.session.get(LiveSession, golf_round.id)
    return build_summary(live_session) if live_session else None


async def handle_round_deletion(context: Context, golf_round: Round) -> None:
    if live_session := await context.session.get(LiveSession, golf_round.id):
        directory = StreamDirectory(context.settings.media_directory, live_session.room_name)
        context.run_after_commit(partial(asyncio.to_thread, directory.delete))
