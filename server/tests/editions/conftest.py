import pytest

from dev.databases import create_temporary_database
from tests.editions.times import WEDNESDAY
from tests.support.server import start_server
from tests.support.stand_ins import ScriptedInference


@pytest.fixture(scope="module")
async def edition_server(tmp_path_factory):
    """Has no worker, so Editions are built only when a test runs the sweep."""
    with create_temporary_database() as database_url:
        async with start_server(
            inference=ScriptedInference(),
            database_url=database_url,
            database_pool_size=5,
            file_directory=tmp_path_factory.mktemp("files"),
            run_worker=False,
        ) as server:
            yield server


@pytest.fixture
async def server(edition_server):
    edition_server.clock.set_time(WEDNESDAY)
    yield edition_server
    await edition_server.disconnect_devices()
