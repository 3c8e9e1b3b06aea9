"""Creates, opens and closes what a server, worker or command process depends on."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import socketio

from murmo import features
from murmo.core.concurrency import ConcurrencyLimit
from murmo.core.context import Context, Services
from murmo.core.database import create_database_engine
from murmo.core.events import EventPublisher
from murmo.core.files import DirectoryFileStore, FileStore
from murmo.core.rate_limits import RateLimiter
from murmo.core.redis_client import create_redis_client
from murmo.core.relay import EventRelay
from murmo.core.settings import Settings
from murmo.core.worker import create_job_queue, register_job_handler


def create_file_store(settings: Settings) -> FileStore:
    if settings.s3_bucket is None:
        return DirectoryFileStore(settings.file_directory)
    # Importing boto3 takes memory that a server without a bucket need not spend.
    from murmo.core.s3_files import S3FileStore

    return S3FileStore(settings.s3_bucket, endpoint_url=settings.s3_endpoint_url)


def create_context(
    settings: Settings, services: Services, socket_server: socketio.AsyncServer
) -> Context:
    redis = None if settings.redis_url is None else create_redis_client(settings.redis_url)
    context = Context(
        settings=settings,
        services=services,
        engine=create_database_engine(settings),
        events=EventPublisher(socket_server, None if redis is None else EventRelay(redis)),
        files=create_file_store(settings),
        job_queue=create_job_queue(settings.database_url),
        redis=redis,
        rate_limiter=RateLimiter(redis),
        audio_conversions=ConcurrencyLimit("audio conversions", max_running=4, max_waiting=60),
        image_conversions=ConcurrencyLimit("image conversions", max_running=2, max_waiting=14),
    )
    for handler in features.JOB_HANDLERS:
        register_job_handler(context, handler)
    return context


@asynccontextmanager
async def open_context(context: Context) -> AsyncIterator[None]:
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        if context.redis is not None:
            stack.push_async_callback(context.redis.aclose)
        if context.events.relay is not None:
            await stack.enter_async_context(context.events.relay.run_publisher())
        await stack.enter_async_context(context.job_queue.open_async())
        stack.push_async_callback(context.services.inference.stop)
        if context.services.push_sender is not None:
            stack.push_async_callback(context.services.push_sender.close)
        yield
