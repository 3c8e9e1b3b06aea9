import json
from datetime import timedelta

from murmo.accounts import export
from tests.accounts.test_export import download_export
from tests.editions.times import NEXT_MONDAY, build_at


async def read_exported_editions(user):
    return json.loads((await download_export(user)).read("editions.json"))


async def test_export_holds_every_edition(ana, ben, direct_id, monkeypatch):
    monkeypatch.setattr(export, "EDITION_BATCH_SIZE", 1)
    await ben.send_voice(direct_id)
    await build_at(ana)
    await ben.send_text(direct_id)
    await build_at(ana, NEXT_MONDAY + timedelta(weeks=1))

    editions = await read_exported_editions(ana)

    assert [(item["weekStart"], item["voiceCount"]) for item in editions] == [
        ("2027-01-11", 0),
        ("2027-01-04", 1),
    ]


async def test_exported_edition_leaves_out_a_deleted_message(ana, ben, direct_id):
    kept, deleted = [await ben.send_voice(direct_id) for _ in range(2)]
    await build_at(ana)
    await ben.call("DELETE", f"/messages/{deleted['id']}")

    [edition] = await read_exported_editions(ana)

    assert [moment["message"]["id"] for moment in edition["topMoments"]] == [kept["id"]]


async def test_export_without_editions_holds_an_empty_list(ana):
    assert await read_exported_editions(ana) == []
