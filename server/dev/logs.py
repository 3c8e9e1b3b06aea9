"""Logs for a developer's terminal: only warnings and errors, with full exception messages."""

import logging
import sys

import structlog

from murmo.core.logs import install_log_handler


def configure_development_logs() -> None:
    renderer = structlog.dev.ConsoleRenderer(
        colors=sys.stderr.isatty(), exception_formatter=structlog.dev.plain_traceback
    )
    install_log_handler(
        level=logging.WARNING,
        library_processors=[],
        processors=[structlog.processors.TimeStamper("%H:%M:%S", utc=False), renderer],
    )
