"""Runs a server inside the calling process, for tests and benchmarks."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from starlette.types import ASGIApp

STARTUP_POLL_SECONDS = 0.01


@asynccontextmanager
async def serve_on_free_port(app: ASGIApp) -> AsyncIterator[str]:
    """Yield the server's address."""
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Accepted sockets inherit this. Without it, each response waits for a delayed ACK.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        address = f"http://127.0.0.1:{listener.getsockname()[1]}"
        task = asyncio.create_task(server.serve([listener]))
        while not server.started:
            if task.done():
                raise RuntimeError("The server failed to start.")
            await asyncio.sleep(STARTUP_POLL_SECONDS)
        try:
            yield address
        finally:
            server.should_exit = True
            await task
