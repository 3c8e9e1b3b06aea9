"""Tests share one server and database per process, and stay apart by creating their own users."""

import pytest

from dev.databases import create_temporary_database
from dev.logs import configure_development_logs
from dev.test_models import install_test_models
from murmo.engines.process_inference import ProcessInference
from tests.support.server import start_server
from tests.support.stand_ins import ScriptedInference


def pytest_sessionstart():
    # structlog's default tracebacks take seconds to render, on the server's event loop.
    configure_development_logs()


@pytest.fixture(scope="session")
async def shared_server(tmp_path_factory):
    with create_temporary_database() as database_url:
        async with start_server(
            inference=ScriptedInference(),
            database_url=database_url,
            database_pool_size=5,
            file_directory=tmp_path_factory.mktemp("files"),
        ) as server:
            yield server


@pytest.fixture
async def server(shared_server):
    """A server with scripted engines."""
    yield shared_server
    await shared_server.disconnect_devices()
    shared_server.inference.transcription_gate.set()
    await shared_server.wait_for_jobs()
    shared_server.inference.reset()
    shared_server.clock.reset()


@pytest.fixture(scope="module")
async def engine_server(tmp_path_factory):
    """A server with the real engines, for English speech and English and Portuguese text."""
    with create_temporary_database() as database_url:
        async with start_server(
            inference=ProcessInference(install_test_models(), process_count=2),
            database_url=database_url,
            database_pool_size=5,
            file_directory=tmp_path_factory.mktemp("files"),
        ) as server:
            yield server


@pytest.fixture
def limit_rate(server, monkeypatch):
    """Sets one of the shared server's rate limits for the test."""
    return lambda name, rate: monkeypatch.setattr(server.context.settings.rate_limits, name, rate)


@pytest.fixture
async def ana(server):
    return await server.create_user(displayName="Ana")


@pytest.fixture
async def ben(server):
    return await server.create_user(displayName="Ben")


@pytest.fixture
async def direct_id(server, ana, ben):
    """The direct conversation of Ana and Ben, who are friends."""
    return await server.make_friends(ana, ben)


@pytest.fixture
async def cleo(server, ana):
    """A friend of Ana."""
    return await server.create_friend(ana, displayName="Cleo")


@pytest.fixture
async def group_id(server, ana, ben, cleo, direct_id):
    """A group that Ana owns, with Ben and Cleo."""
    return await server.create_group(ana, ben, cleo)
