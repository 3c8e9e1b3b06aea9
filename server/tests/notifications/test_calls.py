from uuid import uuid4

from tests.notifications.push import fail_deliveries, mute_conversation, register_phone


async def start_call(caller, conversation_id, *, video=False):
    """Return the function that hangs up, and the call's id."""
    device, peer_id = await caller.connect(), str(uuid4())
    request = {"conversationId": conversation_id, "video": video, "peerId": peer_id}
    call_id = (await device.call("call:start", request))["data"]["call"]["id"]
    return lambda: device.call("call:end", {"callId": call_id, "peerId": peer_id}), call_id


async def test_a_ring_expires_with_the_call(ana, direct_id, phone):
    _, call_id = await start_call(ana, direct_id, video=True)

    [ring] = await phone.list_notifications()

    assert (ring["title"], ring["body"]) == ("Ana", "Incoming video call")
    assert (ring["data"]["kind"], ring["data"]["callId"]) == ("call", call_id)
    assert 0 < ring["ttlSeconds"] <= 45


async def test_a_missed_call_replaces_its_ring(ana, direct_id, phone):
    hang_up, _ = await start_call(ana, direct_id)
    await phone.list_notifications()

    await hang_up()

    ring, missed_call = await phone.list_notifications()
    assert missed_call["body"] == "Missed call"
    assert missed_call["collapseId"] == ring["collapseId"]


async def test_a_late_ring_sends_only_the_missed_call(push_sender, ana, direct_id, phone):
    async with fail_deliveries(push_sender) as wait_for_failure:
        hang_up, _ = await start_call(ana, direct_id)
        await wait_for_failure()
        await hang_up()

    assert await phone.list_bodies() == ["Missed call"]


async def test_a_declined_call_is_not_reported_as_missed(ana, ben, direct_id, phone):
    _, call_id = await start_call(ana, direct_id)
    await phone.list_notifications()

    await (await ben.connect()).call("call:end", {"callId": call_id})

    assert await phone.list_bodies() == ["Incoming call"]


async def test_a_blocked_caller_never_rings(ana, ben, group_id, phone):
    await ben.call("PUT", f"/blocks/{ana.id}")

    hang_up, _ = await start_call(ana, group_id)
    await hang_up()

    assert await phone.list_notifications() == []


async def test_a_muted_conversation_never_rings(ana, ben, direct_id, phone):
    await mute_conversation(ben, direct_id)

    hang_up, _ = await start_call(ana, direct_id)
    await hang_up()

    assert await phone.list_notifications() == []


async def test_a_phone_that_another_account_took_over_never_rings(ana, cleo, direct_id, phone):
    await register_phone(cleo, phone.token)

    await start_call(ana, direct_id)

    assert await phone.list_notifications() == []
