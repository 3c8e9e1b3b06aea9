"""The commands that run and maintain the server."""

import asyncio
import json
import signal
from typing import Annotated

import typer
import uvicorn

from murmo import features
from murmo.api import create_api
from murmo.commands.startup import (
    load_production_configuration,
    open_production_context,
    require_database,
    require_valid_settings,
)
from murmo.core.migrations import upgrade_database
from murmo.core.settings import DatabaseSettings
from murmo.core.worker import run_worker
from murmo.main import create_app

app = typer.Typer()


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
) -> None:
    """Serve the HTTP API and the socket endpoint."""
    uvicorn.run(create_app(*load_production_configuration()), host=host, port=port)


async def work_until_signalled() -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    async with open_production_context() as context, run_worker(context, features.SWEEPS):
        await stop_requested.wait()


@app.command("worker")
def start_worker() -> None:
    """Run jobs and sweeps without serving requests."""
    asyncio.run(work_until_signalled())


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
