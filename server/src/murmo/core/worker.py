"""Runs queued jobs and periodic sweeps."""

import asyncio
import time
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Generic

import procrastinate
import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import text

from murmo.core.context import Context, get_system_time
from murmo.core.database import CONNECT_TIMEOUT_SECONDS, CONNECTION_OPTIONS
from murmo.core.jobs import ArgumentsT, Job, Queue
from murmo.core.metrics import JOB_SECONDS, WAITING_JOBS

logger = structlog.get_logger()

CONCURRENCY_BY_QUEUE = {
    Queue.DEFAULT: 8,
    Queue.HISTORY: 2,
    Queue.SHORT_AUDIO: 4,
    Queue.LONG_AUDIO: 1,
    Queue.PUSH: 8,
}
HEARTBEAT_SECONDS = 2
STALLED_WORKER_SECONDS = 10
MAX_JOB_DURATION = timedelta(minutes=10)
RESTART_DELAY_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 5
RETRY_STRATEGY = procrastinate.RetryStrategy(max_attempts=5, linear_wait=2)
QUEUE_MEASUREMENT_INTERVAL = timedelta(seconds=15)

OVERDUE_JOBS_QUERY = text("""
    SELECT job.id
    FROM procrastinate_jobs job JOIN procrastinate_events event ON event.job_id = job.id
    WHERE job.status = 'doing' AND event.type = 'started'
    GROUP BY job.id
    HAVING max(event.at) < now() - :max_duration
""")
WAITING_JOBS_QUERY = text(
    "SELECT queue_name, count(*) FROM procrastinate_jobs WHERE status = 'todo' GROUP BY queue_name"
)


@dataclass(frozen=True)
class JobHandler(Generic[ArgumentsT]):
    job: Job[ArgumentsT]
    handle: Callable[[Context, ArgumentsT], Awaitable[None]]


@dataclass(frozen=True)
class Sweep:
    """Periodic work. Several processes may run it at once, so it must be idempotent."""

    run: Callable[[Context], Awaitable[object]]
    interval: timedelta


def create_job_queue(database_url: str) -> procrastinate.App:
    connector = procrastinate.PsycopgConnector(
        conninfo=database_url,
        kwargs=CONNECTION_OPTIONS,
        min_size=1,
        max_size=4,
        timeout=CONNECT_TIMEOUT_SECONDS,
        # The pool's backoff doubles until this timeout, and would delay recovery by minutes.
        reconnect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
    return procrastinate.App(connector=connector)


def register_job_handler(context: Context, handler: JobHandler[Any]) -> None:
    async def run_job(**arguments: Any) -> None:
        start_time, result = time.perf_counter(), "failed"
        try:
            await handler.handle(context, handler.job.arguments_type.model_validate(arguments))
            result = "ok"
        finally:
            JOB_SECONDS.labels(handler.job.name, result).observe(time.perf_counter() - start_time)

    context.job_queue.task(name=handler.job.name, retry=RETRY_STRATEGY)(run_job)


async def consume_queue(context: Context, queue: Queue, stopping: asyncio.Event) -> None:
    # Procrastinate's worker returns or raises when PostgreSQL is unreachable, even if cancelled.
    while not stopping.is_set():
        try:
            await context.job_queue.run_worker_async(
                queues=[queue],
                name=queue,
                concurrency=CONCURRENCY_BY_QUEUE[queue],
                delete_jobs="always",
                fetch_job_polling_interval=1,
                update_heartbeat_interval=HEARTBEAT_SECONDS,
                shutdown_graceful_timeout=SHUTDOWN_TIMEOUT_SECONDS,
                install_signal_handlers=False,
            )
        except Exception:
            logger.exception("worker_failed", queue=queue)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def retry_stalled_jobs(context: Context) -> None:
    """Requeue the jobs of a killed worker, and those whose status update was lost."""
    manager = context.job_queue.job_manager
    orphaned_jobs = await manager.get_stalled_jobs(seconds_since_heartbeat=STALLED_WORKER_SECONDS)
    async with context.engine.begin() as connection:
        overdue_ids = await connection.scalars(
            OVERDUE_JOBS_QUERY, {"max_duration": MAX_JOB_DURATION}
        )
    for job_id in {*overdue_ids, *(job.id for job in orphaned_jobs if job.id is not None)}:
        await manager.retry_job_by_id_async(job_id, retry_at=get_system_time())


async def measure_queues(context: Context) -> None:
    async with context.engine.begin() as connection:
        counts: dict[str, int] = dict((await connection.execute(WAITING_JOBS_QUERY)).all())
    for queue in Queue:
        WAITING_JOBS.labels(queue).set(counts.get(queue, 0))


QUEUE_SWEEPS = [
    Sweep(retry_stalled_jobs, timedelta(seconds=HEARTBEAT_SECONDS)),
    Sweep(measure_queues, QUEUE_MEASUREMENT_INTERVAL),
]


async def run_sweep(context: Context, sweep: Sweep) -> None:
    # At shutdown, APScheduler cancels running sweeps and would log each one as a failure.
    with suppress(asyncio.CancelledError):
        try:
            await sweep.run(context)
        except Exception:
            logger.exception("sweep_failed", sweep=sweep.run.__name__)


@asynccontextmanager
async def run_worker(context: Context, sweeps: Sequence[Sweep]) -> AsyncIterator[None]:
    await context.services.inference.start()
    scheduler = AsyncIOScheduler(job_defaults={"misfire_grace_time": None, "coalesce": True})
    for sweep in [*sweeps, *QUEUE_SWEEPS]:
        scheduler.add_job(
            run_sweep,
            "interval",
            args=[context, sweep],
            seconds=sweep.interval.total_seconds(),
            next_run_time=get_system_time(),
        )
    scheduler.start()
    stopping = asyncio.Event()
    tasks = [asyncio.create_task(consume_queue(context, queue, stopping)) for queue in Queue]
    try:
        yield
    finally:
        stopping.set()
        scheduler.shutdown(wait=False)
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
