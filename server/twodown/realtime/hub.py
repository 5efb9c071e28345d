"""Delivers events to the sockets of every API process. A channel is named by its code."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Collection
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

import structlog
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncEngine

from twodown.realtime.presence import Presence
from twodown.realtime.revisions import RevisionLoader, RevisionReader
from twodown.realtime.schemas import HeartbeatEvent, ViewersEvent
from twodown.realtime.subscriber import CloseCode, Subscriber
from twodown.redis_link import RedisLink
from twodown.schemas import Event
from twodown.settings import Settings

logger = structlog.get_logger()

RESUBSCRIBE_DELAY_SECONDS = 0.5


@dataclass
class Channel:
    read_revisions: RevisionReader
    subscribers: set[Subscriber] = field(default_factory=set)
    viewer_count: int = 0


class Hub:
    def __init__(self, settings: Settings, redis: RedisLink, engine: AsyncEngine) -> None:
        self._settings = settings
        self._redis = redis
        self.revisions = RevisionLoader(engine)
        self._presence = Presence(redis, 3 * settings.heartbeat_interval_seconds)
        self._topic = redis.build_key("events")
        self._channels: dict[str, Channel] = {}
        self._changed_channels: dict[str, Channel] = {}
        self._subscribed = asyncio.Event()
        self._is_running = False

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Relay events and send heartbeats and viewer counts for the length of the block."""
        settings = self._settings
        self._is_running = True
        tasks = [
            asyncio.create_task(self._repeat_call(call, interval_seconds))
            for call, interval_seconds in (
                (self._relay_events, RESUBSCRIBE_DELAY_SECONDS),
                (self._send_heartbeats, settings.heartbeat_interval_seconds),
                (self._publish_viewer_counts, settings.viewer_count_interval_seconds),
            )
        ]
        with suppress(TimeoutError):
            await asyncio.wait_for(self._subscribed.wait(), RESUBSCRIBE_DELAY_SECONDS)
        try:
            yield
        finally:
            # On Python 3.11, wait_for in the Redis client can swallow a cancellation.
            self._is_running = False
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)
            await self._presence.store_counts(
                dict.fromkeys(self._channels | self._changed_channels, 0)
            )

    async def publish(self, code: str, event: Event) -> None:
        """Without Redis only this process's sockets get the event; heartbeats tell the rest."""
        frame = event.model_dump_json()
        receiver_count = await self._redis.try_call(
            lambda: self._redis.client.publish(self._topic, f"{code} {frame}")
        )
        if receiver_count is None or not self._subscribed.is_set():
            self._deliver(code, frame)

    async def get_viewer_count(self, code: str) -> int:
        count = await self._presence.get_count(code)
        return self._count_local_viewers(code) if count is None else count

    async def stream_events(
        self, subscriber: Subscriber, code: str, read_revisions: RevisionReader
    ) -> None:
        """Send the channel's events to `subscriber` until its socket closes."""
        channel = self._channels.setdefault(code, Channel(read_revisions))
        channel.subscribers.add(subscriber)
        self._changed_channels[code] = channel
        try:
            await subscriber.run()
        finally:
            channel.subscribers.remove(subscriber)
            self._changed_channels[code] = channel
            if not channel.subscribers:
                del self._channels[code]

    def _deliver(self, code: str, frame: str | CloseCode) -> None:
        if channel := self._channels.get(code):
            for subscriber in channel.subscribers:
                subscriber.enqueue(frame)

    def _count_local_viewers(self, code: str) -> int:
        channel = self._channels.get(code)
        return sum(subscriber.is_viewer for subscriber in channel.subscribers) if channel else 0

    async def _repeat_call(
        self, call: Callable[[], Awaitable[None]], interval_seconds: float
    ) -> None:
        while self._is_running:
            try:
                await call()
            except Exception:
                logger.exception("hub_task_failed", task=call.__name__)
            await asyncio.sleep(interval_seconds)

    async def _relay_events(self) -> None:
        """Deliver every process's events until the Redis connection fails."""
        with suppress(RedisError, OSError):
            async with self._redis.client.pubsub() as pubsub:
                await pubsub.subscribe(self._topic)
                try:
                    while self._is_running:
                        message = await pubsub.get_message(
                            timeout=self._settings.heartbeat_interval_seconds
                        )
                        if message is None:
                            await pubsub.ping()
                        elif message["type"] == "subscribe":
                            self._subscribed.set()
                        elif message["type"] == "message":
                            self._deliver(*message["data"].decode().split(" ", 1))
                finally:
                    self._subscribed.clear()

    async def _send_heartbeats(self) -> None:
        """Send revisions from the database, so that a client detects any event that it missed."""
        channels = dict(self._channels)
        revisions = await self._read_revisions(channels)
        for code in channels:
            self._deliver(code, build_heartbeat(revisions.get(code)))
        for code, viewer_count in (await self._store_viewer_counts(channels)).items():
            if viewer_count != channels[code].viewer_count:
                self._changed_channels[code] = channels[code]

    async def _publish_viewer_counts(self) -> None:
        channels, self._changed_channels = self._changed_channels, {}
        viewer_counts = await self._store_viewer_counts(channels)
        for code, revision in (await self._read_revisions(channels)).items():
            channels[code].viewer_count = viewer_counts[code]
            await self.publish(
                code, ViewersEvent(revision=revision, viewer_count=viewer_counts[code])
            )

    async def _store_viewer_counts(self, codes: Collection[str]) -> dict[str, int]:
        return await self._presence.store_counts(
            {code: self._count_local_viewers(code) for code in codes}
        )

    async def _read_revisions(self, channels: dict[str, Channel]) -> dict[str, int]:
        revisions = await asyncio.gather(
            *(
                self.revisions.load_revision(channel.read_revisions, code)
                for code, channel in channels.items()
            )
        )
        return {
            code: revision
            for code, revision in zip(channels, revisions, strict=True)
            if revision is not None
        }


def build_heartbeat(revision: int | None) -> str | CloseCode:
    """Build a heartbeat frame, or the close code for a channel that no longer exists."""
    if revision is None:
        return CloseCode.NOT_FOUND
    return HeartbeatEvent(revision=revision).model_dump_json()
