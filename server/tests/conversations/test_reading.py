async def get_unread_count(user, conversation_id):
    return (await user.get_conversation(conversation_id))["unreadCount"]


def mark_read(device, conversation_id, sequence):
    return device.call(
        "conversation:read", {"conversationId": conversation_id, "sequence": sequence}
    )


async def test_a_deleted_message_is_not_unread(ana, ben, direct_id):
    messages = [await ana.send_text(direct_id) for _ in range(3)]

    await ana.call("DELETE", f"/messages/{messages[-1]['id']}")

    assert await get_unread_count(ben, direct_id) == 2


async def test_own_and_system_messages_are_not_unread(ben, group_id):
    await ben.send_text(group_id)

    assert await get_unread_count(ben, group_id) == 0


async def test_reading_on_one_device_clears_the_count_on_the_other(ana, ben, direct_id):
    phone, tablet = await ben.connect(), await ben.connect()
    await ana.send_text(direct_id)

    await mark_read(phone, direct_id, 1)

    assert (await tablet.wait_for_event("conversation:update"))["unreadCount"] == 0


async def test_the_read_position_never_moves_back(ana, ben, direct_id):
    device = await ben.connect()
    for _ in range(2):
        await ana.send_text(direct_id)
    await mark_read(device, direct_id, 2)

    acknowledgement = await mark_read(device, direct_id, 1)

    assert acknowledgement["data"]["lastReadSequence"] == 2


async def test_the_read_position_cannot_cover_future_messages(ana, ben, direct_id):
    await mark_read(await ben.connect(), direct_id, 99)

    await ana.send_text(direct_id)

    assert await get_unread_count(ben, direct_id) == 1


async def test_the_sender_gets_a_read_receipt(ana, ben, direct_id):
    device = await ana.connect()
    await ana.send_text(direct_id)

    await mark_read(await ben.connect(), direct_id, 1)

    assert (await device.wait_for_event("conversation:receipt"))["sequence"] == 1
    assert (await ana.get_conversation(direct_id))["othersReadSequence"] == 1


async def test_a_reader_with_receipts_off_sends_none(ana, ben, direct_id):
    device = await ana.connect()
    await ana.send_text(direct_id)
    await ben.call("PUT", "/profile", {"readReceipts": False})

    await mark_read(await ben.connect(), direct_id, 1)

    await device.flush()
    assert device.list_events("conversation:receipt") == []
    assert (await ana.get_conversation(direct_id))["othersReadSequence"] == 0


async def test_typing_reaches_members_who_have_not_blocked_the_typist(ana, ben, cleo, group_id):
    await cleo.call("PUT", f"/blocks/{ana.id}")
    ana_device, ben_device, cleo_device = [await user.connect() for user in (ana, ben, cleo)]

    await ana_device.call(
        "conversation:activity", {"conversationId": group_id, "activity": "typing"}
    )

    assert (await ben_device.wait_for_event("conversation:activity"))["userId"] == ana.id
    await cleo_device.flush()
    assert cleo_device.events == ana_device.events == []


async def test_leaving_a_direct_conversation_sends_the_receipt_that_a_fetch_shows(
    ana, ben, direct_id
):
    device = await ana.connect()
    await ana.send_text(direct_id)

    await ben.call("DELETE", f"/conversations/{direct_id}/members/{ben.id}")

    receipt = await device.wait_for_event("conversation:receipt")
    assert receipt["sequence"] == (await ana.get_conversation(direct_id))["othersReadSequence"]
