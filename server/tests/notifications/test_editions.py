from datetime import timedelta

from murmo.editions.tasks import build_due_editions


async def build_edition(server, sender, conversation_id):
    await sender.send_text(conversation_id)
    server.clock.set_time(server.clock.get_time() + timedelta(days=9))
    await build_due_editions(server.context)


async def test_a_new_edition_notifies_its_reader(server, ben, direct_id, phone):
    await ben.call("PUT", "/profile", {"language": "de"})

    await build_edition(server, ben, direct_id)

    [notification] = await phone.list_notifications()
    [edition] = (await ben.call("GET", "/editions"))["items"]
    assert notification["title"] == "Deine Edition ist da"
    assert notification["data"] == {"kind": "edition", "editionId": edition["id"]}


async def test_the_editions_toggle_is_followed(server, ben, direct_id, phone):
    await ben.call("PUT", "/profile", {"notifyEditions": False})

    await build_edition(server, ben, direct_id)

    assert await phone.list_notifications() == []
