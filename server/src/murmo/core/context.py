"""The process-wide dependencies, and the transaction that service functions work in."""

from collections.abc import AsyncIterator, Awaitable, Callable, Collection
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from uuid import UUID

import procrastinate
import structlog
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from murmo.core.concurrency import ConcurrencyLimit
from murmo.core.events import EventPublisher, PayloadT, ServerEvent
from murmo.core.files import FileStore
from murmo.core.jobs import ArgumentsT, Job, Queue
from murmo.core.mail import Mailer
from murmo.core.push import PushSender
from murmo.core.rate_limits import RateLimiter
from murmo.core.settings import Settings
from murmo.engines.inference import Inference

logger = structlog.get_logger()


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Services:
    """What an entry point hands in."""

    mailer: Mailer
    inference: Inference
    get_time: Callable[[], datetime] = get_system_time
    push_sender: PushSender | None = None


@dataclass(frozen=True)
class Context:
    settings: Settings
    services: Services
    engine: AsyncEngine
    events: EventPublisher
    files: FileStore
    job_queue: procrastinate.App
    redis: Redis | None
    rate_limiter: RateLimiter
    audio_conversions: ConcurrencyLimit
    image_conversions: ConcurrencyLimit

    @asynccontextmanager
    async def begin(self) -> AsyncIterator["Transaction"]:
        """Commit when the block ends, then emit its events. Roll back if it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            transaction = Transaction(self, session)
            yield transaction
        await transaction.run_commit_callbacks()


class Transaction:
    """One unit of work. Service functions take it and never commit."""

    def __init__(self, context: Context, session: AsyncSession) -> None:
        self.context = context
        self.session = session
        self._commit_callbacks: list[Callable[[], Awaitable[object]]] = []

    def get_time(self) -> datetime:
        return self.context.services.get_time()

    def call_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        self._commit_callbacks.append(callback)

    def emit(
        self, event: ServerEvent[PayloadT], payload: PayloadT, *, to: Collection[UUID]
    ) -> None:
        """Send the event to the users in `to` after the commit."""
        self.call_after_commit(partial(self.context.events.publish, event, payload, to=to))

    def delete_file(self, key: str) -> None:
        """Delete the stored file after the commit."""
        self.call_after_commit(partial(self.context.files.delete, key))

    async def enqueue(
        self, job: Job[ArgumentsT], *argument_sets: ArgumentsT, queue: Queue = Queue.DEFAULT
    ) -> None:
        """Queue one run of `job` per argument set. The runs commit with this transaction."""
        if not argument_sets:
            return
        job_queue = self.context.job_queue
        runs = [
            job_queue.configure_task(job.name, queue=queue, lock=arguments.get_lock()).make_new_job(
                **arguments.model_dump(mode="json")
            )
            for arguments in argument_sets
        ]
        connection = await self.session.connection()
        raw_connection = await connection.get_raw_connection()
        await job_queue.job_manager.batch_defer_jobs_async(
            runs, connection=raw_connection.driver_connection
        )

    async def run_commit_callbacks(self) -> None:
        for callback in self._commit_callbacks:
            # The work is committed, so the caller must see success. Clients catch up on a lost
            # event, and a sweep removes a leftover file.
            try:
                await callback()
            except Exception:
                logger.exception("commit_callback_failed")
