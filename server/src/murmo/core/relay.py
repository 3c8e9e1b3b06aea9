"""Passes socket events between processes through Redis.

python-socketio's own Redis manager makes the sender wait for Redis, drops events while Redis is
down, and does not tell a subscriber that it missed some.
"""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import UUID, uuid4

import structlog
from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis

from murmo.core.metrics import DROPPED_EVENTS

logger = structlog.get_logger()

CHANNEL = "murmo:events"
MAX_QUEUED_EVENT_COUNT = 10_000
MAX_BATCH_SIZE = 100
RETRY_DELAY_SECONDS = 1
FLUSH_TIMEOUT_SECONDS = 2


class RelayedEvent(BaseModel):
    relay_id: UUID
    name: str
    payload: dict[str, Any]
    rooms: list[str]


class EventRelay:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._id = uuid4()
        self._queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)

    def enqueue(self, name: str, payload: dict[str, Any], rooms: list[str]) -> None:
        """Send the event to the other processes, in order, as soon as Redis is reachable."""
        event = RelayedEvent(relay_id=self._id, name=name, payload=payload, rooms=rooms)
        try:
            self._queue.put_nowait(event.model_dump_json())
        except asyncio.QueueFull:
            DROPPED_EVENTS.inc()

    @asynccontextmanager
    async def run_publisher(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._publish_queued_events())
        try:
            yield
        finally:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._queue.join(), FLUSH_TIMEOUT_SECONDS)
            task.cancel()

    async def _publish_queued_events(self) -> None:
        while True:
            batch = [await self._queue.get()]
            while len(batch) < MAX_BATCH_SIZE and not self._queue.empty():
                batch.append(self._queue.get_nowait())
            await self._publish_until_accepted(batch)
            for _ in batch:
                self._queue.task_done()

    async def _publish_until_accepted(self, batch: list[str]) -> None:
        while True:
            try:
                async with self._redis.pipeline(transaction=False) as pipeline:
                    for event in batch:
                        pipeline.publish(CHANNEL, event)
                    await pipeline.execute()
                return
            except (RedisError, OSError) as error:
                logger.warning("redis_publish_failed", reason=str(error))
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def receive_events(
        self,
        *,
        on_event: Callable[[RelayedEvent], Awaitable[None]],
        on_subscribed: Callable[[], Awaitable[None]],
    ) -> None:
        """Runs until cancelled. Events from before each call of `on_subscribed` are lost."""
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(CHANNEL)
                    async for message in subscription.listen():
                        if message["type"] == "subscribe":
                            await on_subscribed()
                            continue
                        event = RelayedEvent.model_validate_json(message["data"])
                        if event.relay_id != self._id:
                            await on_event(event)
            except (RedisError, OSError) as error:
                logger.warning("redis_subscription_failed", reason=str(error))
            except Exception:
                logger.exception("event_relay_failed")
            await asyncio.sleep(RETRY_DELAY_SECONDS)
