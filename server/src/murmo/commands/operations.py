"""What `murmo accounts` and `murmo reports` share."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Mapping
from typing import TypeVar

import regex
import typer
from sqlalchemy.ext.asyncio import AsyncSession

from murmo.commands.startup import require_database, require_valid_settings
from murmo.core.database import create_database_engine
from murmo.core.errors import ApiError
from murmo.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
Operation = Callable[[AsyncSession], Awaitable[ResultT]]

CONTROL_PATTERN = regex.compile(r"[\p{Control}\p{Bidi_Control}]")


async def run_in_transaction(settings: DatabaseSettings, operation: Operation[ResultT]) -> ResultT:
    engine = create_database_engine(settings)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            return await operation(session)
    finally:
        await engine.dispose()


def run_operation(operation: Operation[ResultT]) -> ResultT:
    require_valid_settings(DatabaseSettings)
    settings = DatabaseSettings()
    require_database(settings.database_url)
    try:
        return asyncio.run(run_in_transaction(settings, operation))
    except ApiError as error:
        sys.exit(error.body.message)


def print_record(fields: Mapping[str, object | None]) -> None:
    """Control characters in users' text are escaped, so that the terminal does not obey them."""
    for name, value in fields.items():
        if value is not None:
            text = CONTROL_PATTERN.sub(lambda match: ascii(match[0])[1:-1], str(value))
            typer.echo(f"{name:<14}{text}")
    typer.echo()
