"""Runs the Alembic migrations. They only go forward; to go back, restore a backup."""

from pathlib import Path

from alembic import command
from alembic.config import Config

CONFIG_PATH = Path(__file__).parents[3] / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str, revision: str = "heads") -> None:
    command.upgrade(create_alembic_config(database_url), revision)
