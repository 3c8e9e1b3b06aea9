import subprocess

import pytest

from tests.support.processes import create_murmo


@pytest.mark.parametrize(
    ("command", "environment"), [("worker", {}), ("serve", {"MURMO_RUN_WORKER": "false"})]
)
def test_a_separate_worker_requires_redis(command, environment):
    environment = environment | {"DATABASE_URL": "postgresql://unused", "MURMO_REDIS_URL": ""}
    program = create_murmo(command, log_path=None, environment=environment)

    result = subprocess.run(
        program.command, env=program.environment, capture_output=True, text=True, timeout=120
    )

    assert result.returncode == 1
    assert result.stderr.startswith("Set MURMO_REDIS_URL")
