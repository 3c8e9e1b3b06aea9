"""Assembles the server."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI

from murmo import features
from murmo.api import create_api
from murmo.calls.leases import keep_leases
from murmo.core.context import Services
from murmo.core.settings import Settings
from murmo.core.worker import run_worker
from murmo.engines.emotion import detect_emotion
from murmo.engines.languages import ENGLISH
from murmo.revocations import watch_revocations
from murmo.runtime import create_context, open_context
from murmo.sockets import SocketEndpoint, create_socket_server


def load_inline_models(services: Services) -> None:
    """These run on the event loop, which the first message would otherwise block."""
    text = "Good morning, the train leaves at seven."
    services.inference.detect_language(text, ENGLISH)
    detect_emotion(text, text)


def create_app(settings: Settings, services: Services) -> FastAPI:
    socket_server = create_socket_server()
    context = create_context(settings, services, socket_server)
    socket_endpoint = SocketEndpoint(context, socket_server, features.SOCKET_HANDLERS)

    @asynccontextmanager
    async def run_background_work(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            await stack.enter_async_context(open_context(context))
            stack.callback(asyncio.create_task(watch_revocations(context, socket_endpoint)).cancel)
            if relay := context.events.relay:
                subscription = relay.receive_events(
                    on_event=context.events.deliver_relayed_event,
                    on_subscribed=socket_endpoint.request_catch_up,
                )
                stack.callback(asyncio.create_task(subscription).cancel)
            stack.callback(asyncio.create_task(keep_leases(context, socket_server)).cancel)
            if settings.run_worker:
                await stack.enter_async_context(run_worker(context, features.SWEEPS))
            await asyncio.to_thread(load_inline_models, services)
            stack.push_async_callback(socket_endpoint.finish_events)
            yield

    app = create_api(lifespan=run_background_work)
    app.state.context = context
    app.router.add_websocket_route("/socket.io/", socket_endpoint)
    return app
