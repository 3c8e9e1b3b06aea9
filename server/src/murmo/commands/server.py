"""The commands that run and maintain the server."""

import asyncio
import json
import signal
from typing import Annotated

import structlog
import typer

from murmo import features
from murmo.api import create_api
from murmo.commands.startup import (
    load_production_configuration,
    require_database,
    require_valid_settings,
    start_metrics_server,
)
from murmo.core.context import Context
from murmo.core.logs import configure_production_logs
from murmo.core.migrations import upgrade_database
from murmo.core.settings import DatabaseSettings
from murmo.core.worker import run_worker
from murmo.main import create_app
from murmo.runtime import create_context, open_context
from murmo.serving import freeze_startup_objects, serve_app
from murmo.sockets import create_socket_server

logger = structlog.get_logger()

app = typer.Typer()


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
) -> None:
    """Serve the HTTP API and the socket endpoint."""
    configure_production_logs()
    settings, services = load_production_configuration()
    start_metrics_server(settings)
    logger.info("server_starting", host=host, port=port)
    serve_app(create_app(settings, services), host=host, port=port)


async def work_until_signalled(context: Context) -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    async with open_context(context), run_worker(context, features.SWEEPS):
        freeze_startup_objects()
        logger.info("worker_started")
        await stop_requested.wait()


@app.command("worker")
def start_worker() -> None:
    """Run jobs and sweeps without serving requests."""
    configure_production_logs()
    settings, services = load_production_configuration(is_worker=True)
    start_metrics_server(settings)
    asyncio.run(work_until_signalled(create_context(settings, services, create_socket_server())))


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the newest revision."""
    require_valid_settings(DatabaseSettings)
    database_url = DatabaseSettings().database_url
    require_database(database_url)
    upgrade_database(database_url)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    print(json.dumps(create_api().openapi(), indent=2))
