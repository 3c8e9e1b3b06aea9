import sys

from alembic import command

from dev.databases import create_temporary_database
from murmo.core.migrations import create_alembic_config


def test_migrations_match_the_models(capsys):
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        config.stdout = sys.stdout
        command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
