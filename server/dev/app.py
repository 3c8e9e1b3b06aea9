"""The server with its development stand-ins."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.demo_data import print_test_logins, seed_demo_data
from dev.mailbox import Mailbox
from dev.model_setup import prepare_models
from dev.phrasebook import PhrasebookInference
from dev.push_recorder import PushRecorder
from dev.router import create_development_router
from murmo.core.context import Context, Services
from murmo.core.settings import Settings
from murmo.main import create_app

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_development_app(
    settings: Settings, *, with_demo_data: bool = False, with_push: bool = False
) -> FastAPI:
    mailbox, clock, push_recorder = Mailbox(), AdjustableClock(), PushRecorder()
    inference = PhrasebookInference(settings.model_directory, settings.engine_process_count)
    services = Services(
        mailer=mailbox,
        inference=inference,
        get_time=clock.get_time,
        push_sender=push_recorder if with_push else None,
    )
    app = create_app(settings, services)
    context: Context = app.state.context

    @asynccontextmanager
    async def prepare_data(_app: FastAPI) -> AsyncIterator[None]:
        if with_demo_data:
            await seed_demo_data(context, clock)
            print_test_logins()
        with ExitStack() as stack:
            # A directory that the developer chose is theirs to fill.
            if "model_directory" not in settings.model_fields_set:
                stack.callback(asyncio.create_task(prepare_models(context, inference)).cancel)
            yield

    app.include_router(create_development_router(mailbox, clock, push_recorder))
    app.include_router(APIRouter(lifespan=prepare_data))
    # The browser preview is served from another port. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
