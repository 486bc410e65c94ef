"""Request quotas, counted in Redis so that all API processes share them."""

import math
import time
from contextlib import suppress
from functools import cache

from limits import RateLimitItem, parse_many
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from lentur.errors import RateLimitedError
from lentur.settings import Settings

# A booking is counted under the lock of its class, so each must not wait for a hung Redis.
REDIS_RETRY_INTERVAL_SECONDS = 5


@cache
def parse_limits(notation: str) -> list[RateLimitItem]:
    return parse_many(notation)


class RateLimiter:
    """While Redis is down, each process counts in its own memory."""

    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            socket_timeout=settings.redis_timeout_seconds,
            socket_connect_timeout=settings.redis_timeout_seconds,
        )
        self.shared_counter = FixedWindowRateLimiter(storage)
        self.local_counter = FixedWindowRateLimiter(MemoryStorage())
        self.redis_retry_time = 0.0

    async def enforce_limit(self, notation: str, *key_parts: str, cost: int = 1) -> None:
        """Count `cost` against the limits in `notation`, such as "30/minute;300/day"."""
        for limit in parse_limits(notation):
            if time.monotonic() >= self.redis_retry_time:
                try:
                    await consume_quota(self.shared_counter, limit, key_parts, cost)
                    continue
                except RedisError:
                    self.redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
            await consume_quota(self.local_counter, limit, key_parts, cost)

    async def reset_limit(self, notation: str, *key_parts: str) -> None:
        for limit in parse_limits(notation):
            await self.local_counter.clear(limit, *key_parts)
            with suppress(RedisError):
                await self.shared_counter.clear(limit, *key_parts)


async def consume_quota(
    counter: FixedWindowRateLimiter, limit: RateLimitItem, key_parts: tuple[str, ...], cost: int
) -> None:
    if not await counter.hit(limit, *key_parts, cost=cost):
        window = await counter.get_window_stats(limit, *key_parts)
        raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))
