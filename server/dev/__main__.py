"""The development entry point: `python -m dev`."""

import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from dev.app import create_development_app
from dev.databases import (
    create_missing_database,
    create_temporary_database,
    get_development_database_url,
)
from dev.logs import configure_development_logs
from dev.settings import DevelopmentSettings
from murmo.core.migrations import upgrade_database
from murmo.serving import serve_app


def run_server(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    demo_data: Annotated[bool, typer.Option(help="Seed the demo people once.")] = True,
    push: Annotated[bool, typer.Option(help="Record push notifications at /dev/push.")] = False,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a database and files that are removed on exit.")
    ] = False,
) -> None:
    configure_development_logs()
    # uvicorn raises SIGTERM again after its shutdown, which by default would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda _number, _frame: sys.exit(0))
    with ExitStack() as stack:
        if temporary_database:
            settings = DevelopmentSettings(
                database_url=stack.enter_context(create_temporary_database()),
                file_directory=Path(stack.enter_context(TemporaryDirectory())),
            )
        else:
            settings = DevelopmentSettings(database_url=get_development_database_url())
            create_missing_database(settings.database_url)
            upgrade_database(settings.database_url)
        app = create_development_app(settings, with_demo_data=demo_data, with_push=push)
        print(f"Serving on http://{host}:{port}", flush=True)
        serve_app(app, host=host, port=port)


if __name__ == "__main__":
    typer.run(run_server)
