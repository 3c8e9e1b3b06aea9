"""Reads the production settings, and exits with one line when something is missing."""

import sys

import prometheus_client
import psycopg
import redis
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings

from murmo.core.context import Services
from murmo.core.database import CONNECT_TIMEOUT_SECONDS
from murmo.core.mail import MailSettings, SmtpMailer
from murmo.core.migrations import has_pending_migrations
from murmo.core.redis_client import TIMEOUT_SECONDS
from murmo.core.settings import Settings
from murmo.engines.process_inference import ProcessInference
from murmo.notifications.gateway import PushSettings, create_push_sender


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


def require_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(
            redis_url, socket_timeout=TIMEOUT_SECONDS, socket_connect_timeout=TIMEOUT_SECONDS
        ) as client:
            client.ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot reach Redis. Start it, or set MURMO_REDIS_URL to its address: {error}")


def start_metrics_server(settings: Settings) -> None:
    """Metrics have their own port, so the proxy in front of the API never exposes them."""
    if settings.metrics_port is None:
        return
    try:
        prometheus_client.start_http_server(settings.metrics_port, settings.metrics_host)
    except OSError as error:
        sys.exit(f"Cannot serve metrics on MURMO_METRICS_PORT {settings.metrics_port}: {error}")


def load_production_configuration(*, is_worker: bool = False) -> tuple[Settings, Services]:
    require_valid_settings(Settings, MailSettings, PushSettings)
    settings = Settings()
    if settings.redis_url is not None:
        require_redis(settings.redis_url)
    elif is_worker or not settings.run_worker:
        sys.exit("Set MURMO_REDIS_URL: a separate worker's events reach clients through Redis.")
    require_database(settings.database_url)
    if has_pending_migrations(settings.database_url):
        sys.exit("The database at DATABASE_URL is not at the newest revision. Run `murmo migrate`.")
    inference = ProcessInference(settings.model_directory, settings.engine_process_count)
    return settings, Services(
        mailer=SmtpMailer(MailSettings()),
        inference=inference,
        push_sender=create_push_sender(PushSettings()),
    )
