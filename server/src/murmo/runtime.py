"""Creates, opens and closes what a server, worker or command process depends on."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import socketio

from murmo import features
from murmo.core.context import Context, Services
from murmo.core.database import create_database_engine
from murmo.core.events import EventPublisher
from murmo.core.files import DirectoryFileStore
from murmo.core.rate_limits import RateLimiter
from murmo.core.settings import Settings
from murmo.core.worker import create_job_queue, register_job_handler

MAX_SOCKET_EVENT_BYTES = 256 * 1024


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    # A socket authenticates with its token and never with cookies, so its origin grants nothing.
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_EVENT_BYTES,
    )


def create_context(
    settings: Settings, services: Services, socket_server: socketio.AsyncServer
) -> Context:
    context = Context(
        settings=settings,
        services=services,
        engine=create_database_engine(settings),
        events=EventPublisher(socket_server),
        files=DirectoryFileStore(settings.file_directory),
        job_queue=create_job_queue(settings.database_url),
        rate_limiter=RateLimiter(),
    )
    for handler in features.JOB_HANDLERS:
        register_job_handler(context, handler)
    return context


@asynccontextmanager
async def open_context(context: Context) -> AsyncIterator[None]:
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        await stack.enter_async_context(context.job_queue.open_async())
        stack.push_async_callback(context.services.inference.stop)
        yield
