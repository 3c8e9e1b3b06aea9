"""Reads the production settings, and exits with one line when something is missing."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings

from murmo.core.context import Context, Services
from murmo.core.database import CONNECT_TIMEOUT_SECONDS
from murmo.core.mail import MailSettings, SmtpMailer
from murmo.core.settings import Settings
from murmo.engines.process_inference import ProcessInference
from murmo.runtime import create_context, create_socket_server, open_context


def describe_problem(settings_type: type[BaseSettings], problem: ErrorDetails) -> str:
    name = "__".join(str(part) for part in problem["loc"])
    if name in settings_type.model_fields or len(problem["loc"]) > 1:
        name = settings_type.model_config["env_prefix"] + name
    return f"{name.upper()} ({'not set' if problem['type'] == 'missing' else problem['msg']})"


def require_valid_settings(*settings_types: type[BaseSettings]) -> None:
    problems = []
    for settings_type in settings_types:
        try:
            settings_type()
        except ValidationError as error:
            problems += [describe_problem(settings_type, problem) for problem in error.errors()]
    if problems:
        sys.exit(f"Set these environment variables: {', '.join(problems)}.")


def require_database(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL. Start it, or set DATABASE_URL to its address: {reason}")


def load_production_configuration() -> tuple[Settings, Services]:
    require_valid_settings(Settings, MailSettings)
    settings = Settings()
    require_database(settings.database_url)
    inference = ProcessInference(settings.model_directory, settings.engine_process_count)
    return settings, Services(mailer=SmtpMailer(MailSettings()), inference=inference)


@asynccontextmanager
async def open_production_context() -> AsyncIterator[Context]:
    """For a process that serves no requests: a worker, or an operator's command."""
    settings, services = load_production_configuration()
    context = create_context(settings, services, create_socket_server(settings))
    async with open_context(context):
        yield context
