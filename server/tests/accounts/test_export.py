import json
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

from murmo.accounts import export
from tests.support.clients import get_error
from tests.support.people import upload_avatar


async def download_export(user):
    response = await user.request("GET", "/account/export")
    assert response.headers["content-type"] == "application/zip"
    archive = ZipFile(BytesIO(response.content))
    assert archive.testzip() is None
    return archive


def read_messages(archive, conversation_id):
    return json.loads(archive.read(f"conversations/{conversation_id}/messages.json"))


def read_texts(archive, conversation_id):
    return [item["text"] for item in read_messages(archive, conversation_id) if item["text"]]


async def test_export_describes_the_account(ana, ben, cleo):
    await ana.call("PUT", f"/blocks/{ben.id}")

    account = json.loads((await download_export(ana)).read("account.json"))

    assert (account["email"], account["profile"]["handle"]) == (ana.email, ana.handle)
    assert [friend["id"] for friend in account["friends"]] == [cleo.id]
    assert [block["userId"] for block in account["blocks"]] == [ben.id]


async def test_export_holds_the_avatar(ana):
    avatar = await ana.request("GET", await upload_avatar(ana))

    assert (await download_export(ana)).read("avatar.jpg") == avatar.content


async def test_export_holds_every_message_in_order(ana, ben, direct_id, monkeypatch):
    monkeypatch.setattr(export, "MESSAGE_BATCH_SIZE", 2)
    texts = ["one", 'say "two"', "três 🎂", "four\nlines", "five"]
    for text in texts:
        await ben.send_text(direct_id, text)

    assert read_texts(await download_export(ana), direct_id) == texts


async def test_empty_conversation_is_exported(ana, direct_id):
    assert read_messages(await download_export(ana), direct_id) == []


async def test_voice_message_names_its_file_in_the_archive(ana, ben, direct_id):
    audio = await ana.request("GET", (await ben.send_voice(direct_id))["audioUrl"])

    archive = await download_export(ana)

    [message] = read_messages(archive, direct_id)
    assert archive.read(f"conversations/{direct_id}/{message['audioUrl']}") == audio.content


async def test_export_has_nothing_from_before_joining(server, ana, ben, direct_id):
    group_id = await server.create_group(ana)
    await ana.send_text(group_id, "before")
    await ana.send_voice(group_id)
    await ana.call("POST", f"/conversations/{group_id}/members", {"userId": ben.id})
    await ana.send_text(group_id, "after")

    archive = await download_export(ben)

    assert read_texts(archive, group_id) == ["after"]
    assert not [name for name in archive.namelist() if name.endswith(".m4a")]


async def test_export_has_nothing_of_a_group_after_removal(ana, ben, group_id):
    await ben.send_text(group_id)
    await ana.call("DELETE", f"/conversations/{group_id}/members/{ben.id}")

    assert group_id not in " ".join((await download_export(ben)).namelist())


async def test_archive_is_produced_one_file_at_a_time(server, ana, direct_id):
    for _ in range(3):
        await ana.send_voice(direct_id)
    async with server.context.begin() as transaction:
        account = await export.describe_account(transaction, UUID(ana.id))
    writer = export.ArchiveWriter(server.context, UUID(ana.id))

    chunks = [chunk async for chunk in writer.stream_archive(account)]

    # The last chunk is the zip directory, which names every file.
    assert max(chunk.count(b".m4a") for chunk in chunks[:-1]) == 1


async def test_exports_are_rate_limited(ana, limit_rate):
    limit_rate("exports_per_account", "1/day")
    await download_export(ana)

    assert get_error(await ana.request("GET", "/account/export")) == (429, "rate_limited")
