"""Creates and drops the databases that development, tests and benchmarks use."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from murmo.commands.startup import require_database
from murmo.core.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost/murmo_dev"
MAINTENANCE_DATABASE = "postgres"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE)
    require_database(maintenance_url)
    return psycopg.connect(maintenance_url, autocommit=True)


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(revision: str = "heads") -> Iterator[str]:
    """Yield the address of a new, migrated database on the server that DATABASE_URL names."""
    name = f"murmo_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_development_database_url(), name)
    create_missing_database(database_url)
    try:
        upgrade_database(database_url, revision)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
