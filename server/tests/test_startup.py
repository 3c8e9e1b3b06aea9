import subprocess
import sys
from pathlib import Path

MURMO = Path(sys.executable).with_name("murmo")
SERVER_DIRECTORY = Path(__file__).parents[1]
CLOSED_DATABASE_URL = "postgresql://127.0.0.1:1/murmo"


def get_failure_lines(command, **environment):
    result = subprocess.run(
        command, env=environment, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=120
    )
    assert result.returncode == 1
    return result.stderr.splitlines()


def test_the_production_entry_names_every_missing_setting():
    [line] = get_failure_lines([MURMO, "serve"])

    for name in ("DATABASE_URL", "MURMO_SECRET_KEY", "MURMO_MAIL_HOST", "MURMO_MAIL_SENDER"):
        assert f" {name} (not set)" in line


def test_the_development_entry_says_in_one_line_that_postgresql_is_unreachable():
    [line] = get_failure_lines([sys.executable, "-m", "dev"], DATABASE_URL=CLOSED_DATABASE_URL)

    assert line.startswith("Cannot reach PostgreSQL. Start it, or set DATABASE_URL")
