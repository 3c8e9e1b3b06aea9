from datetime import UTC, datetime, timedelta

from murmo.core.files import DirectoryFileStore
from tests.support.clients import get_error


async def test_only_murmos_files_are_candidates_for_orphan_removal(tmp_path):
    store = DirectoryFileStore(tmp_path)
    for key in ("audio/orphan.m4a", "backups/murmo.dump"):
        await store.save(key, b"content")

    keys = await store.list_keys(modified_before=datetime.now(UTC) + timedelta(hours=1))

    assert keys == ["audio/orphan.m4a"]


async def test_a_recording_whose_file_is_missing_is_not_found(server, ana, direct_id):
    earlier_files = server.list_files()
    message = await ana.send_voice(direct_id)
    [path] = server.list_files() - earlier_files

    path.unlink()

    assert get_error(await ana.request("GET", message["audioUrl"])) == (404, "not_found")
