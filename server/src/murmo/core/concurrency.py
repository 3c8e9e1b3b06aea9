"""Bounds the work that takes much memory or time."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from murmo.core.errors import UnavailableError

RETRY_AFTER_SECONDS = 2


class ConcurrencyLimit:
    """Runs `max_running` blocks at once, queues `max_waiting` more, and refuses the rest."""

    def __init__(self, name: str, *, max_running: int, max_waiting: int) -> None:
        self._name = name
        self._semaphore = asyncio.Semaphore(max_running)
        self._capacity = max_running + max_waiting
        self._admitted_count = 0

    @asynccontextmanager
    async def acquire(self) -> AsyncIterator[None]:
        if self._admitted_count >= self._capacity:
            raise UnavailableError(
                f"The limit of {self._capacity} pending {self._name} is reached. Retry later.",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            )
        self._admitted_count += 1
        try:
            async with self._semaphore:
                yield
        finally:
            self._admitted_count -= 1
