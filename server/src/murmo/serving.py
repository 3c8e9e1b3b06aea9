"""Runs the app as the main work of a process."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import APIRouter, FastAPI

from murmo.sockets import MAX_SOCKET_EVENT_BYTES

REQUEST_DRAIN_SECONDS = 10
KEEP_ALIVE_SECONDS = 75
"""Longer than a proxy's usual 60 s, so that the proxy never reuses a closing connection."""
THREAD_SWITCH_SECONDS = 0.0002
"""While a thread converts audio, the event loop waits this long for the GIL after every I/O."""


def freeze_startup_objects() -> None:
    """Exempt modules and models from garbage collection, whose full passes pause the process."""
    gc.collect()
    gc.freeze()


@asynccontextmanager
async def finish_startup(_app: FastAPI) -> AsyncIterator[None]:
    freeze_startup_objects()
    yield


def serve_app(app: FastAPI, *, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, then finish the running requests and jobs."""
    sys.setswitchinterval(THREAD_SWITCH_SECONDS)
    app.include_router(APIRouter(lifespan=finish_startup))
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=REQUEST_DRAIN_SECONDS,
        ws_max_size=MAX_SOCKET_EVENT_BYTES,
        # Compression keeps buffers for each socket, and Engine.IO has its own heartbeat.
        ws_per_message_deflate=False,
        ws_ping_interval=None,
    )
