"""The server with its development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.mailbox import Mailbox
from dev.phrasebook import PhrasebookInference
from dev.router import create_development_router
from murmo.core.context import Services
from murmo.core.settings import Settings
from murmo.main import create_app

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_development_app(settings: Settings) -> FastAPI:
    mailbox, clock = Mailbox(), AdjustableClock()
    inference = PhrasebookInference(settings.model_directory, settings.engine_process_count)
    app = create_app(
        settings, Services(mailer=mailbox, inference=inference, get_time=clock.get_time)
    )
    app.include_router(create_development_router(mailbox, clock))
    # The browser preview is served from another port. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
