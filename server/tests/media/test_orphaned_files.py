import os

from murmo.media.tasks import delete_orphaned_files


def backdate_files(paths):
    for path in paths:
        os.utime(path, (0, 0))


async def test_an_old_file_without_a_row_is_deleted(server, ana, direct_id):
    await ana.send_voice(direct_id)
    referenced_files = server.list_files()
    await server.context.files.save("audio/orphan.m4a", b"audio")
    backdate_files(server.list_files())

    await delete_orphaned_files(server.context)

    assert server.list_files() == referenced_files


async def test_a_young_file_is_kept_because_its_row_may_still_commit(server):
    await server.context.files.save("audio/young.m4a", b"audio")

    await delete_orphaned_files(server.context)

    assert await server.context.files.read("audio/young.m4a") == b"audio"
    await server.context.files.delete("audio/young.m4a")


async def test_a_file_that_the_server_did_not_store_is_kept(server):
    await server.context.files.save("backups/database.sql", b"rows")
    backdate_files(server.list_files())

    await delete_orphaned_files(server.context)

    assert await server.context.files.read("backups/database.sql") == b"rows"
    await server.context.files.delete("backups/database.sql")
