"""Rate limits, shared by HTTP routes and socket handlers."""

import math
import time
from functools import cache

import limits
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from murmo.core.errors import RateLimitedError

parse_rate = cache(limits.parse)


class RateLimiter:
    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def consume(self, rate: str, *, key: str) -> None:
        """Count one use of `key`, and raise `RateLimitedError` if that exceeds `rate`."""
        limit = parse_rate(rate)
        if await self._limiter.hit(limit, key):
            return
        window = await self._limiter.get_window_stats(limit, key)
        raise RateLimitedError(
            f"The limit of {limit} is exceeded.",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )
