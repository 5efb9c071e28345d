import asyncio
import time
from collections.abc import Awaitable, Callable
from typing import TypeVar

import structlog
from redis.asyncio import ConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

logger = structlog.get_logger()

T = TypeVar("T")

TIMEOUT_SECONDS = 2
MAX_CONCURRENT_CALLS = 32
RETRY_DELAY_SECONDS = 3


class RedisLink:
    """A Redis client behind a circuit breaker, for callers that also work without Redis."""

    def __init__(self, url: str, prefix: str) -> None:
        self.url = url
        self.prefix = prefix
        self.pool = ConnectionPool.from_url(
            url,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), 1),
        )
        self.client = Redis.from_pool(self.pool)
        self._retry_time = 0.0
        # Callers queue here: a burst that exhausted the pool would look like an outage.
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_CALLS)

    def build_key(self, name: str) -> str:
        return f"{self.prefix}:{name}"

    async def try_call(self, call: Callable[[], Awaitable[T]]) -> T | None:
        """Return the result of `call`, or None while Redis is unavailable."""
        async with self._semaphore:
            if time.monotonic() < self._retry_time:
                return None
            try:
                return await call()
            except (RedisError, OSError) as error:
                self._retry_time = time.monotonic() + RETRY_DELAY_SECONDS
                logger.warning("redis_unavailable", error_type=type(error).__name__)
                return None
