import ipaddress
import math
import time
from collections.abc import Awaitable, Callable
from functools import cache
from typing import Annotated, TypeVar

import limits
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from pydantic import AfterValidator
from starlette.requests import HTTPConnection

from twodown.errors import RateLimitedError
from twodown.redis_link import RedisLink

T = TypeVar("T")

parse_rate_limit = cache(limits.parse)


def validate_rate_limit(rate_limit: str) -> str:
    parse_rate_limit(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
"""A setting such as "60/minute" or "200/10 minutes"."""


def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's address, or its /64 network for IPv6, where one client owns them all.

    uvicorn substitutes X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
    """
    host = connection.client.host if connection.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


class RateLimiter:
    """Counts in Redis, and in this process's memory while Redis is unavailable."""

    def __init__(self, redis: RedisLink) -> None:
        self._redis = redis
        self._local = FixedWindowRateLimiter(MemoryStorage())
        self._shared = FixedWindowRateLimiter(
            RedisStorage(
                f"async+{redis.url}",
                implementation="redispy",
                key_prefix=redis.build_key("limits"),
                connection_pool=redis.pool,  # type: ignore[arg-type]  # Documented, but not typed.
            )
        )

    async def consume(self, name: str, rate_limit: str, key: object) -> None:
        """Count one request for `key`. Raise RateLimitedError if it exceeds `rate_limit`."""
        item = parse_rate_limit(rate_limit)
        if not await self._call_limiter(lambda limiter: limiter.hit(item, name, str(key))):
            raise await self._build_error(name, item, str(key))

    async def check(self, name: str, rate_limit: str, key: object) -> None:
        """Raise RateLimitedError if `key` has used up `rate_limit`, without counting a request."""
        item = parse_rate_limit(rate_limit)
        if not await self._call_limiter(lambda limiter: limiter.test(item, name, str(key))):
            raise await self._build_error(name, item, str(key))

    async def _call_limiter(self, call: Callable[[FixedWindowRateLimiter], Awaitable[T]]) -> T:
        result = await self._redis.try_call(lambda: call(self._shared))
        return await call(self._local) if result is None else result

    async def _build_error(
        self, name: str, item: limits.RateLimitItem, key: str
    ) -> RateLimitedError:
        window = await self._call_limiter(lambda limiter: limiter.get_window_stats(item, name, key))
        delay_seconds = max(1, math.ceil(window.reset_time - time.time()))
        return RateLimitedError(
            f"The {name} limit is {item}; retry in {delay_seconds} s",
            headers={"Retry-After": str(delay_seconds)},
        )
