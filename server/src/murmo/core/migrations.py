"""Runs the Alembic migrations. They only go forward; to go back, restore a backup."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from murmo.core.database import get_sqlalchemy_url

CONFIG_PATH = Path(__file__).parents[3] / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str, revision: str = "heads") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


def has_pending_migrations(database_url: str) -> bool:
    """A database that a newer release migrated has none, which allows a rolling upgrade."""
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    with create_engine(
        get_sqlalchemy_url(database_url), poolclass=NullPool
    ).connect() as connection:
        current_ids = MigrationContext.configure(connection).get_current_heads()
    if not set(current_ids) <= {script.revision for script in scripts.walk_revisions()}:
        return False
    return any(scripts.iterate_revisions("heads", current_ids, implicit_base=True))
