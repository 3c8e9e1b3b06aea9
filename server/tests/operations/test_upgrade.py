"""What users stored under the first revision is served under the newest."""

from pathlib import Path

import jwt
import psycopg
import pytest

from dev.databases import create_temporary_database
from murmo.accounts.sessions import TOKEN_ALGORITHM, get_token_key
from murmo.core.migrations import has_pending_migrations, upgrade_database
from tests.support.clients import User
from tests.support.server import start_server
from tests.support.stand_ins import ScriptedInference

pytestmark = pytest.mark.xdist_group("operations")

FIRST_REVISION = "0001"
FIRST_REVISION_DATA = Path(__file__).with_name("first_revision.sql").read_text(encoding="utf-8")
ANA_ID = "a0000000-0000-4000-8000-000000000001"
SESSION_ID = "50000000-0000-4000-8000-000000000001"
GROUP_ID = "c0000000-0000-4000-8000-000000000001"


@pytest.fixture(scope="module")
async def ana(tmp_path_factory):
    with create_temporary_database(FIRST_REVISION) as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(FIRST_REVISION_DATA)
        upgrade_database(database_url)
        async with start_server(
            inference=ScriptedInference(),
            database_url=database_url,
            database_pool_size=2,
            file_directory=tmp_path_factory.mktemp("files"),
            run_worker=False,
        ) as server:
            token = jwt.encode({"sid": SESSION_ID}, get_token_key(server.context), TOKEN_ALGORITHM)
            yield User(server, account_id=ANA_ID, email="ana@example.com", token=token)


async def test_messages_are_served_whole(ana):
    text, voice = (await ana.list_messages(GROUP_ID))[:2]

    assert (text["text"], text["emotion"]) == ("Cake is ready 🎂", "joy")
    assert text["translations"] == {"pt": "O bolo está pronto 🎂"}
    assert text["reactions"] == {ANA_ID: "👍"}
    assert (voice["transcript"], voice["waveform"]) == ("Bring two forks", [0, 100])


async def test_friends_and_preferences_remain(ana):
    assert [friend["handle"] for friend in (await ana.call("GET", "/friends"))["items"]] == ["ben"]
    assert (await ana.get_conversation(GROUP_ID))["pinned"]


async def test_the_conversation_continues(ana):
    assert (await ana.send_text(GROUP_ID))["sequence"] == 3


def test_pending_migrations_are_detected_until_the_upgrade():
    with create_temporary_database(FIRST_REVISION) as database_url:
        assert has_pending_migrations(database_url)

        upgrade_database(database_url)

        assert not has_pending_migrations(database_url)
