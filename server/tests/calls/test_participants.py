import asyncio
from uuid import UUID

from sqlalchemy import func, select

from murmo.calls.models import Participant
from murmo.calls.tasks import sweep_calls
from tests.support.calls import (
    advance_time,
    connect_phone,
    expire_lease,
    get_error_code,
    get_live_call,
    list_user_ids,
)
from tests.support.server import start_server
from tests.support.stand_ins import ScriptedInference
from tests.support.waiting import wait_until


async def test_hanging_up_ends_a_direct_call_with_its_duration(
    server, ben, ana_phone, ben_phone, direct_id, direct_call
):
    await advance_time(server, 252)

    await ana_phone.hang_up(direct_call)

    await ben_phone.wait_for_state(direct_call, state="ended", endReason="completed")
    [message] = await ben.list_messages(direct_id)
    assert message["systemEvent"]["type"] == "call_ended"
    assert 252 <= message["systemEvent"]["durationSeconds"] < 282


async def test_group_call_continues_without_its_starter(ben, cleo, ana_phone, group_call):
    await ana_phone.hang_up(group_call)

    assert list_user_ids(await get_live_call(ben)) == [ben.id, cleo.id]


async def test_nine_simultaneous_participants_leave_one_out(server, ana, ana_phone):
    friends = [await server.create_friend(ana) for _ in range(8)]
    call = await ana_phone.start(await server.create_group(ana, *friends))
    phones = [await connect_phone(friend) for friend in friends]

    results = await asyncio.gather(*(phone.request_join(call) for phone in phones))

    assert [get_error_code(result) for result in results if "error" in result] == ["call_full"]
    assert len((await get_live_call(ana))["participants"]) == 8


async def test_media_state_reaches_the_others(ana, ana_phone, ben_phone, direct_call):
    call = await ana_phone.update(direct_call, muted=True, cameraOn=True)

    event = await ben_phone.wait_for_state(call, revision=call["revision"])
    assert event["participants"][0] == {
        "userId": ana.id,
        "peerId": ana_phone.peer_id,
        "muted": True,
        "cameraOn": True,
    }


async def test_joining_from_another_device_moves_the_call(ben, ben_phone, direct_call):
    second_phone = await connect_phone(ben)

    await second_phone.join(direct_call)
    await ben_phone.hang_up(direct_call)

    assert (await get_live_call(ben))["participants"][1]["peerId"] == second_phone.peer_id


async def test_restarted_app_leaves_its_abandoned_call(ana, ben_phone, group_id, direct_call):
    await (await connect_phone(ana)).start(group_id)

    await ben_phone.wait_for_state(direct_call, state="ended")


async def test_disconnected_participant_stays_during_the_grace_period(
    server, ana, ben_phone, direct_call
):
    await ben_phone.device.socket.disconnect()

    await sweep_calls(server.context)

    assert (await get_live_call(ana))["state"] == "active"


async def test_vanished_participant_is_dropped(server, ana, ben, cleo, cleo_phone, group_call):
    await cleo_phone.device.socket.disconnect()
    await expire_lease(server, cleo)

    await sweep_calls(server.context)

    assert list_user_ids(await get_live_call(ana)) == [ana.id, ben.id]


async def test_only_connected_participants_have_their_lease_renewed(
    server, ana, ben, ben_phone, direct_call
):
    def get_expiry(user):
        expiry = select(Participant.lease_expires_at).where(Participant.user_id == UUID(user.id))
        return expiry.scalar_subquery()

    await ben_phone.device.socket.disconnect()

    # Ben joined last, so Ana's lease outlasts his only after a renewal without him.
    await wait_until(lambda: server.query_scalar(select(get_expiry(ana) > get_expiry(ben))))
    assert await server.query_scalar(select(get_expiry(ana) > func.now()))


async def test_another_process_enforces_the_ring_deadline(server, ben, ana_phone, direct_id):
    await ana_phone.start(direct_id)
    database_url = server.context.settings.database_url

    async with start_server(
        inference=ScriptedInference(),
        database_url=database_url,
        database_pool_size=2,
        run_worker=False,
    ) as new_process:
        await advance_time(new_process, 45)

    [message] = await ben.list_messages(direct_id)
    assert message["systemEvent"]["type"] == "call_missed"


async def test_removed_member_is_dropped(server, ana, ben, cleo, group_id, group_call):
    await ana.call("DELETE", f"/conversations/{group_id}/members/{cleo.id}")

    await sweep_calls(server.context)

    assert list_user_ids(await get_live_call(ana)) == [ana.id, ben.id]


async def test_signing_out_ends_the_call(ben, ana_phone, direct_call):
    await ben.call("POST", "/auth/signout")

    await ana_phone.wait_for_state(direct_call, state="ended")


async def test_deleting_the_account_ends_the_call(ana, ben_phone, direct_call):
    await ana.call("DELETE", "/account")

    await ben_phone.wait_for_state(direct_call, state="ended")


async def test_blocking_ends_a_direct_call(ana, ben, ana_phone, direct_call):
    await ben.call("PUT", f"/blocks/{ana.id}")

    await ana_phone.wait_for_state(direct_call, state="ended")


async def test_unrelated_block_leaves_a_direct_call_active(server, ana, cleo, direct_call):
    await ana.call("PUT", f"/blocks/{cleo.id}")

    await sweep_calls(server.context)

    assert (await get_live_call(ana))["state"] == "active"
