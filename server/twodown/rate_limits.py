import ipaddress
import math
import time
from functools import cache
from typing import Annotated

import limits
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from pydantic import AfterValidator
from starlette.requests import HTTPConnection

from twodown.errors import RateLimitedError
from twodown.redis_link import RedisLink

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
        is_allowed = await self._redis.try_call(lambda: self._shared.hit(item, name, str(key)))
        if is_allowed is None:
            is_allowed = await self._local.hit(item, name, str(key))
        if not is_allowed:
            raise await self._build_error(name, item, str(key))

    async def check(self, name: str, rate_limit: str, key: object) -> None:
        """Raise RateLimitedError if `key` has used up `rate_limit`, without counting a request."""
        item = parse_rate_limit(rate_limit)
        is_allowed = await self._redis.try_call(lambda: self._shared.test(item, name, str(key)))
        if is_allowed is None:
            is_allowed = await self._local.test(item, name, str(key))
        if not is_allowed:
            raise await self._build_error(name, item, str(key))

    async def _build_error(
        self, name: str, item: limits.RateLimitItem, key: str
    ) -> RateLimitedError:
        window = await self._redis.try_call(lambda: self._shared.get_window_stats(item, name, key))
        window = window or await self._local.get_window_stats(item, name, key)
        delay_seconds = max(1, math.ceil(window.reset_time - time.time()))
        return RateLimitedError(
            f"The {name} limit is {item}; retry in {delay_seconds} s",
            headers={"Retry-After": str(delay_seconds)},
        )
