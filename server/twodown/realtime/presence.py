import math
import secrets
import time

from twodown.redis_link import RedisLink


class Presence:
    """Viewer counts across processes.

    Each channel has a Redis hash with one field per process, "<count> <expiry time>". A process
    renews its fields at every heartbeat, so the viewers of a crashed process expire.
    """

    def __init__(self, redis: RedisLink, lifetime_seconds: float) -> None:
        self._redis = redis
        self._lifetime_seconds = lifetime_seconds
        self._process_id = secrets.token_hex(8)

    async def store_counts(self, local_counts: dict[str, int]) -> dict[str, int]:
        """Store this process's count for each code, and return the totals of all processes."""
        expiry_time = time.time() + self._lifetime_seconds
        pipeline = self._redis.client.pipeline(transaction=False)
        for code, count in local_counts.items():
            key = self._build_key(code)
            pipeline.hset(key, self._process_id, f"{count} {expiry_time}")
            pipeline.expire(key, math.ceil(self._lifetime_seconds))
            pipeline.hvals(key)
        results = await self._redis.try_call(pipeline.execute)
        if results is None:
            return local_counts
        return dict(zip(local_counts, map(sum_current_counts, results[2::3]), strict=True))

    async def get_count(self, code: str) -> int | None:
        """Return the total of all processes, or None while Redis is unavailable."""
        entries = await self._redis.try_call(
            lambda: self._redis.client.hvals(self._build_key(code))
        )
        return None if entries is None else sum_current_counts(entries)

    def _build_key(self, code: str) -> str:
        return self._redis.build_key(f"viewers:{code}")


def sum_current_counts(entries: list[bytes | str]) -> int:
    current_time = time.time()
    pairs = (entry.split() for entry in entries)
    return sum(int(count) for count, expiry_time in pairs if float(expiry_time) > current_time)
