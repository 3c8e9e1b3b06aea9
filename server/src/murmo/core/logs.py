"""One log format for this server and every library, without users' data in production."""

import logging
import sys
import traceback
from typing import Any

import psycopg
import redis
import structlog
from structlog.typing import EventDict, Processor

# The message of any other exception may quote the input that caused it.
QUOTABLE_ERRORS = (OSError, psycopg.OperationalError, redis.ConnectionError, redis.TimeoutError)


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {"type": f"{type(error).__module__}.{type(error).__qualname__}"}
    if isinstance(error, QUOTABLE_ERRORS):
        description["message"] = str(error).partition("\n")[0]
    description["frames"] = [
        f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    return description


def describe_exceptions(_logger: object, _method: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the types and stack frames of the exception and its causes."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    chain: list[BaseException] = []
    while isinstance(error, BaseException) and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    if chain:
        event["exceptions"] = [describe_exception(error) for error in chain]
    return event


def shorten_library_message(_logger: object, _method: str, event: EventDict) -> EventDict:
    """Drop the parts in which libraries quote values."""
    # Procrastinate's messages hold job arguments, and each has an `action` that names it.
    # asyncio and Pydantic put values after the first line.
    action = getattr(event["_record"], "action", None)
    event["event"] = action or str(event["event"]).partition("\n")[0]
    return event


def install_log_handler(
    *, level: int, processors: list[Processor], library_processors: list[Processor]
) -> None:
    """Write our records from `level`, and libraries' from WARNING, to standard error."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=library_processors,
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                *processors,
            ],
        )
    )
    # Below WARNING, libraries log URLs, packets and a line for every job.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("murmo").setLevel(level)
    # APScheduler warns whenever a sweep outlasts its interval, which is harmless.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    logging.captureWarnings(True)


def configure_production_logs() -> None:
    """Write one JSON object per line."""
    install_log_handler(
        level=logging.INFO,
        library_processors=[shorten_library_message],
        processors=[
            structlog.processors.TimeStamper("iso"),
            describe_exceptions,
            structlog.processors.JSONRenderer(),
        ],
    )
