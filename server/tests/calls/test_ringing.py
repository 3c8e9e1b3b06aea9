import asyncio

from tests.support.calls import (
    advance_time,
    connect_phone,
    get_error_code,
    get_live_call,
    list_rings,
    list_user_ids,
)


async def test_call_rings_every_device_of_the_callee(ana_phone, ben, ben_phone, direct_id):
    second_phone = await connect_phone(ben)

    call = await ana_phone.start(direct_id, video=True)

    for phone in (ben_phone, second_phone):
        ring = await phone.device.wait_for_event("call:ring", callId=call["id"])
        assert (ring["callerName"], ring["groupName"], ring["video"]) == ("Ana", None, True)
    assert await ana_phone.list_received("call:ring") == []


async def test_device_that_connects_late_finds_the_ring(server, ana_phone, ben, direct_id):
    call = await ana_phone.start(direct_id)
    await advance_time(server, 20)

    [ring] = await list_rings(ben)

    assert ring["callId"] == call["id"]
    assert 0 < ring["remainingMs"] <= 25_000


async def test_cancelling_stops_the_ring(ana_phone, ben, ben_phone, direct_id):
    call = await ana_phone.start(direct_id)

    await ana_phone.hang_up(call)

    await ben_phone.wait_for_state(call, state="missed", endReason="cancelled")
    assert await list_rings(ben) == []


async def test_answering_on_one_phone_stops_the_other(ana_phone, ben, ben_phone, direct_id):
    second_phone = await connect_phone(ben)
    call = await ana_phone.start(direct_id)

    await ben_phone.join(call)

    assert ben.id in (await second_phone.wait_for_state(call, state="active"))["respondedIds"]
    assert await list_rings(ben) == []


async def test_late_decline_on_another_phone_leaves_the_call_active(ben, direct_call):
    await (await connect_phone(ben)).decline(direct_call)

    assert (await get_live_call(ben))["state"] == "active"


async def test_unanswered_call_is_missed_at_45_seconds(server, ana_phone, ben, direct_id):
    call = await ana_phone.start(direct_id, video=True)

    await advance_time(server, 45)

    await ana_phone.wait_for_state(call, state="missed", endReason="unanswered")
    [message] = await ben.list_messages(direct_id)
    assert (message["systemEvent"]["type"], message["systemEvent"]["video"]) == (
        "call_missed",
        True,
    )


async def test_missed_call_is_not_unread(server, ana_phone, ben, direct_id):
    await ana_phone.hang_up(await ana_phone.start(direct_id))

    assert (await ben.get_conversation(direct_id))["unreadCount"] == 0


async def test_ring_that_is_60_seconds_late_cannot_be_answered(
    server, ana_phone, ben_phone, direct_id
):
    call = await ana_phone.start(direct_id)
    await advance_time(server, 60)

    assert get_error_code(await ben_phone.request_join(call)) == "call_ended"


async def test_declining_ends_a_direct_call(ana_phone, ben_phone, direct_id):
    call = await ana_phone.start(direct_id)

    await ben_phone.decline(call)

    await ana_phone.wait_for_state(call, state="missed", endReason="declined")


async def test_group_call_rings_until_everyone_declines(
    ana, ana_phone, ben_phone, cleo_phone, group_id
):
    call = await ana_phone.start(group_id)

    await ben_phone.decline(call)
    assert (await get_live_call(ana))["state"] == "ringing"
    await cleo_phone.decline(call)

    await ana_phone.wait_for_state(call, endReason="declined")


async def test_active_group_call_stops_ringing_at_45_seconds(
    server, ana_phone, ben_phone, cleo, group_id
):
    await ben_phone.join(await ana_phone.start(group_id))

    await advance_time(server, 45)

    assert await list_rings(cleo) == []
    assert (await get_live_call(cleo))["state"] == "active"


async def test_crossed_calls_become_one(ana, ben, ana_phone, ben_phone, direct_id):
    first, second = await asyncio.gather(ana_phone.start(direct_id), ben_phone.start(direct_id))

    call = await get_live_call(ana)
    assert first["id"] == second["id"] == call["id"]
    assert (call["state"], set(list_user_ids(call))) == ("active", {ana.id, ben.id})


async def test_double_tap_rings_once(ana_phone, ben_phone, direct_id):
    first, second = await asyncio.gather(ana_phone.start(direct_id), ana_phone.start(direct_id))

    assert (first["id"], second["state"]) == (second["id"], "ringing")
    assert len(await ben_phone.list_received("call:ring")) == 1


async def test_callee_in_another_call_is_busy(server, ana, ana_phone, cleo, direct_call):
    caller = await server.create_user()
    conversation_id = await server.make_friends(caller, ana)

    call = await (await connect_phone(caller)).start(conversation_id)

    assert (call["state"], call["endReason"]) == ("missed", "busy")
    assert await ana_phone.list_received("call:ring") == []


async def test_blocked_user_cannot_call(ana, ben, ana_phone, ben_phone, direct_id):
    await ben.call("PUT", f"/blocks/{ana.id}")

    assert get_error_code(await ana_phone.request_start(direct_id)) == "blocked"
    assert await ben_phone.list_received("call:ring") == []


async def test_group_call_of_a_blocked_user_does_not_ring(ana, ben, cleo, ana_phone, group_id):
    await ben.call("PUT", f"/blocks/{ana.id}")

    await ana_phone.start(group_id)

    assert (len(await list_rings(ben)), len(await list_rings(cleo))) == (0, 1)


async def test_muted_conversation_does_not_ring(ben, ana_phone, ben_phone, direct_id):
    await ben.call("PATCH", f"/conversations/{direct_id}/preferences", {"muted": True})

    call = await ana_phone.start(direct_id)

    assert call["state"] == "ringing"
    assert await ben_phone.list_received("call:ring") == []


async def test_user_who_turned_calls_off_is_not_rung_but_can_join(
    ben, ana_phone, ben_phone, direct_id
):
    await ben.call("PUT", "/profile", {"notifyCalls": False})

    call = await ana_phone.start(direct_id)

    assert await ben_phone.list_received("call:ring") == []
    assert (await ben_phone.join(call))["state"] == "active"


async def test_starting_calls_is_rate_limited(ana_phone, direct_id, limit_rate):
    limit_rate("calls_per_account", "1/hour")
    await ana_phone.hang_up(await ana_phone.start(direct_id))

    assert get_error_code(await ana_phone.request_start(direct_id)) == "rate_limited"
