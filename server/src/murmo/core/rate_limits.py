"""Rate limits, shared by HTTP routes and socket handlers."""

import math
import time
from dataclasses import dataclass
from functools import cache

import limits
import structlog
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import Redis

from murmo.core.errors import RateLimitedError

logger = structlog.get_logger()

PRUNE_INTERVAL_SECONDS = 60
REDIS_RETRY_DELAY_SECONDS = 5

parse_rate = cache(limits.parse)


@dataclass(slots=True)
class Window:
    end_time: float
    use_count: int = 0


def create_rate_error(limit: limits.RateLimitItem, remaining_seconds: float) -> RateLimitedError:
    return RateLimitedError(
        f"The limit of {limit} is exceeded.",
        retry_after_seconds=max(1, math.ceil(remaining_seconds)),
    )


def create_shared_limiter(redis: Redis) -> FixedWindowRateLimiter:
    # With a connection pool, the storage reads only the scheme of its address.
    storage = RedisStorage(
        "async+redis://",
        implementation="redispy",
        key_prefix="murmo:rates",
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]
    )
    return FixedWindowRateLimiter(storage)


class RateLimiter:
    """Counts in Redis. Without it, or while it is unreachable, each process counts alone."""

    def __init__(self, redis: Redis | None = None) -> None:
        self._shared_limiter = None if redis is None else create_shared_limiter(redis)
        self._redis_retry_time = 0.0
        # The memory storage of `limits` scans all of its keys on each use.
        self._windows: dict[tuple[str, str], Window] = {}
        self._prune_time = 0.0

    async def consume(self, rate: str, *, key: str) -> None:
        """Count one use of `key`, and raise `RateLimitedError` if that exceeds `rate`."""
        if self._shared_limiter is None or time.monotonic() < self._redis_retry_time:
            return self.consume_locally(rate, key=key)
        limit = parse_rate(rate)
        try:
            if not await self._shared_limiter.hit(limit, key):
                window = await self._shared_limiter.get_window_stats(limit, key)
                raise create_rate_error(limit, window.reset_time - time.time())
        except (RedisError, OSError) as error:
            logger.warning("redis_rate_limit_failed", reason=str(error))
            self._redis_retry_time = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
            self.consume_locally(rate, key=key)

    def consume_locally(self, rate: str, *, key: str) -> None:
        """Like `consume`, for a limit that protects this process and needs no round trip."""
        now = time.monotonic()
        if now >= self._prune_time:
            self._prune_time = now + PRUNE_INTERVAL_SECONDS
            self._windows = {
                window_key: window
                for window_key, window in self._windows.items()
                if window.end_time > now
            }
        limit = parse_rate(rate)
        window = self._windows.get((rate, key))
        if window is None or window.end_time <= now:
            window = self._windows[rate, key] = Window(end_time=now + limit.get_expiry())
        window.use_count += 1
        if window.use_count > limit.amount:
            raise create_rate_error(limit, window.end_time - now)
