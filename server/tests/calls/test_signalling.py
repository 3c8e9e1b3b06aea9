from datetime import UTC, datetime
from uuid import UUID

from murmo.calls.ice_servers import list_ice_servers
from murmo.core.settings import Settings, TurnSettings
from tests.support.calls import connect_phone, get_data, get_error_code


async def test_offer_reaches_only_the_addressed_device(
    ben, ana_phone, ben_phone, cleo_phone, group_call
):
    idle_phone = await connect_phone(ben)

    get_data(await ana_phone.request_offer(group_call, ben_phone))

    expected = {"callId": group_call["id"], "fromPeerId": ana_phone.peer_id, "sdp": "v=0"}
    assert await ben_phone.list_received("call:offer") == [expected]
    assert await cleo_phone.list_received("call:offer") == []
    assert await idle_phone.list_received("call:offer") == []


async def test_member_who_has_not_joined_cannot_signal(ana_phone, ben_phone, direct_id):
    call = await ana_phone.start(direct_id)

    assert get_error_code(await ben_phone.request_offer(call, ana_phone)) == "not_found"


async def test_participant_who_left_gets_no_signal(ana_phone, cleo_phone, group_call):
    await cleo_phone.hang_up(group_call)

    assert get_error_code(await ana_phone.request_offer(group_call, cleo_phone)) == "not_found"


async def test_removed_member_cannot_signal(ana, cleo, ana_phone, cleo_phone, group_id, group_call):
    await ana.call("DELETE", f"/conversations/{group_id}/members/{cleo.id}")

    assert get_error_code(await cleo_phone.request_offer(group_call, ana_phone)) == "not_found"


async def test_reconnected_device_gets_signals_on_its_new_socket(
    ben, ana_phone, ben_phone, direct_call
):
    await ben_phone.device.socket.disconnect()
    ben_phone.device = await ben.connect()
    await ben_phone.update(direct_call)

    await ana_phone.request_offer(direct_call, ben_phone)

    assert len(await ben_phone.list_received("call:offer")) == 1


async def test_peer_id_of_another_participant_is_refused(ana_phone, ben_phone, direct_id):
    call = await ana_phone.start(direct_id)
    ben_phone.peer_id = ana_phone.peer_id

    assert get_error_code(await ben_phone.request_join(call)) == "invalid_input"


async def test_development_has_no_ice_servers(ana_phone, direct_id):
    assert get_data(await ana_phone.request_start(direct_id))["iceServers"] == []


def test_production_has_a_stun_server_by_default():
    assert Settings.model_fields["stun_urls"].default[0].startswith("stun:")


def test_turn_credential_names_the_user_and_expires_after_12_hours(server):
    turn = TurnSettings(urls=["turn:turn.example.com"], secret="north")
    settings = server.context.settings.model_copy(update={"turn": turn})

    [ice_server] = list_ice_servers(settings, UUID(int=1), datetime(2027, 1, 1, tzinfo=UTC))

    assert ice_server.username == "1798804800:00000000-0000-0000-0000-000000000001"
    assert ice_server.credential == "3+WMnpU+cWTY+Vg6qx12t+yzTlY="
