"""PostgreSQL restarts and full disks."""

import asyncio
import errno
import os
from uuid import UUID, uuid4

import psycopg
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from tests.support.clients import get_error
from tests.support.database_proxy import DatabaseProxy
from tests.support.server import start_server
from tests.support.stand_ins import ScriptedInference
from tests.support.waiting import wait_until

pytestmark = pytest.mark.xdist_group("operations")

UNAVAILABLE = (503, "unavailable")
FILL_DATABASE_DISK = """
    CREATE OR REPLACE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER disk_full BEFORE INSERT ON {table} EXECUTE FUNCTION raise_disk_full()
"""


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def server(proxy, tmp_path):
    async with start_server(
        inference=ScriptedInference(),
        database_url=proxy.database_url,
        database_pool_size=3,
        file_directory=tmp_path,
    ) as server:
        yield server


async def restore_database(proxy, server):
    async def is_ready():
        return (await server.http.get("/ready")).is_success

    await proxy.start()
    await wait_until(is_ready)


async def test_an_outage_is_reported_as_unavailable(proxy, server, ana, direct_id):
    phone = await ana.connect()
    request = {"conversationId": direct_id, "clientId": uuid4().hex, "text": "Hello"}

    proxy.stop()

    assert get_error(await ana.post_text(direct_id)) == UNAVAILABLE
    assert (await phone.call("message:send", request))["error"]["code"] == "unavailable"
    assert get_error(await server.http.get("/ready")) == UNAVAILABLE
    assert (await server.http.get("/health")).is_success
    await restore_database(proxy, server)


async def test_a_restart_loses_no_message_and_no_socket(proxy, server, ana, ben, direct_id):
    phone = await ben.connect()
    earlier_message = await ana.send_text(direct_id)

    proxy.stop()
    await ana.post_text(direct_id)
    await restore_database(proxy, server)

    later_message = await ana.send_text(direct_id)
    await phone.wait_for_event("message:new", id=later_message["id"])
    assert await ben.list_messages(direct_id) == [earlier_message, later_message]


async def test_a_transcript_that_a_restart_interrupts_still_arrives(proxy, server, ana, direct_id):
    phone = await ana.connect()
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await wait_until(lambda: server.inference.transcription_calls)

    proxy.stop()
    server.inference.transcription_gate.set()
    await ana.post_text(direct_id)
    await restore_database(proxy, server)

    await phone.wait_for_event("message:update", id=message["id"], transcriptStatus="done")


async def test_a_session_revoked_during_an_outage_is_disconnected(database_url, proxy, server, ana):
    phone = await ana.connect()

    proxy.stop()
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM sessions WHERE account_id = %s", [UUID(ana.id)])
    await restore_database(proxy, server)

    await wait_until(lambda: not phone.socket.connected)


async def test_a_server_stops_during_an_outage(proxy, tmp_path):
    settings = {"database_url": proxy.database_url, "file_directory": tmp_path}

    async with (
        asyncio.timeout(60),
        start_server(inference=ScriptedInference(), **settings) as server,
    ):
        await server.wait_for_jobs()
        proxy.stop()

    assert server.http.is_closed


async def test_a_job_whose_status_update_was_lost_runs_again(server, ana, direct_id):
    server.inference.transcription_gate.clear()
    await ana.send_voice(direct_id)
    await wait_until(lambda: server.inference.transcription_calls)

    async with server.context.engine.begin() as connection:
        await connection.execute(text("UPDATE procrastinate_events SET at = at - interval '1 h'"))

    await wait_until(lambda: len(server.inference.transcription_calls) == 2)
    server.inference.transcription_gate.set()


async def test_a_full_file_disk_refuses_an_upload_and_keeps_nothing(
    server, ana, direct_id, monkeypatch
):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        assert get_error(await ana.post_voice(direct_id)) == UNAVAILABLE

    assert server.list_files() == set()
    assert (await ana.send_voice(direct_id))["sequence"] == 1


@pytest.mark.parametrize("table", ["messages", "procrastinate_jobs"])
async def test_a_full_database_disk_refuses_a_message_until_space_is_freed(
    server, ana, direct_id, table
):
    async with server.context.engine.begin() as connection:
        await connection.execute(text(FILL_DATABASE_DISK.format(table=table)))
    response = await ana.post_voice(direct_id)
    async with server.context.engine.begin() as connection:
        await connection.execute(text(f"DROP TRIGGER disk_full ON {table}"))

    assert get_error(response) == UNAVAILABLE
    assert (await ana.send_voice(direct_id))["sequence"] == 1
