import pytest

from dev.databases import create_temporary_database
from tests.notifications.push import ScriptedPushSender, register_phone
from tests.support.server import start_server
from tests.support.stand_ins import ScriptedInference


@pytest.fixture(scope="package")
async def push_server(tmp_path_factory):
    with create_temporary_database() as database_url:
        async with start_server(
            inference=ScriptedInference(),
            push_sender=ScriptedPushSender(),
            database_url=database_url,
            database_pool_size=5,
            file_directory=tmp_path_factory.mktemp("files"),
        ) as server:
            yield server


@pytest.fixture
async def server(push_server):
    yield push_server
    await push_server.disconnect_devices()
    push_server.inference.transcription_gate.set()
    await push_server.wait_for_jobs()
    push_server.inference.reset()
    push_server.clock.reset()


@pytest.fixture
def push_sender(server):
    return server.context.services.push_sender


@pytest.fixture
async def phone(ben, direct_id):
    """The phone of Ben, who is Ana's friend."""
    return await register_phone(ben)
