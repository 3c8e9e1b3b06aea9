"""Assembles the server."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import socketio
from fastapi import FastAPI

from murmo import features
from murmo.api import create_api
from murmo.core.context import Services
from murmo.core.settings import Settings
from murmo.core.worker import run_worker
from murmo.runtime import create_context, create_socket_server, open_context
from murmo.sockets import SocketEndpoint


def create_app(settings: Settings, services: Services) -> FastAPI:
    socket_server = create_socket_server(settings)
    context = create_context(settings, services, socket_server)
    socket_endpoint = SocketEndpoint(context, socket_server, features.SOCKET_HANDLERS)

    @asynccontextmanager
    async def run_background_work(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            await stack.enter_async_context(open_context(context))
            stack.callback(asyncio.create_task(socket_endpoint.watch_revocations()).cancel)
            if settings.run_worker:
                await stack.enter_async_context(run_worker(context, features.SWEEPS))
            yield

    app = create_api(lifespan=run_background_work)
    app.state.context = context
    app.router.add_websocket_route("/socket.io/", socketio.ASGIApp(socket_server))
    return app
