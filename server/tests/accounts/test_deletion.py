import asyncio

from sqlalchemy import text

from murmo.core.database import Base
from tests.support.clients import parse_response
from tests.support.people import (
    list_friend_ids,
    list_requests,
    request_code,
    send_request,
    sign_in,
    upload_avatar,
)
from tests.support.waiting import wait_until


async def list_tables_containing(server, value):
    names = set()
    for name in Base.metadata.tables:
        statement = text(f"SELECT count(*) FROM {name} AS r WHERE strpos(r::text, :value) > 0")
        if await server.query_scalar(statement.bindparams(value=value)):
            names.add(name)
    return names


async def test_no_email_address_or_handle_remains(server, ana, group_id):
    await ana.send_text(group_id)
    await request_code(server, ana.email)
    assert await list_tables_containing(server, ana.email) == {"accounts", "sign_in_codes"}

    await ana.call("DELETE", "/account")

    assert await list_tables_containing(server, ana.email) == set()
    assert await list_tables_containing(server, ana.handle) == set()


async def test_only_the_account_row_and_messages_refer_to_the_user(server, ana, cleo, group_id):
    await ana.send_text(group_id)
    await ana.call("PUT", f"/blocks/{cleo.id}")
    await server.wait_for_jobs()

    await ana.call("DELETE", "/account")

    assert await list_tables_containing(server, ana.id) == {"accounts", "messages"}


async def test_no_file_remains_also_in_a_group_that_the_user_left(server, ben, direct_id, group_id):
    earlier_files = server.list_files()
    await upload_avatar(ben)
    await ben.send_voice(direct_id)
    await ben.send_voice(group_id)
    await ben.call("DELETE", f"/conversations/{group_id}/members/{ben.id}")
    assert len(server.list_files() - earlier_files) == 3

    await ben.call("DELETE", "/account")

    assert server.list_files() == earlier_files


async def test_every_session_is_revoked(server, ana):
    other_token = parse_response(await sign_in(server, ana.email))["token"]
    other_device = await server.connect(other_token)

    await ana.call("DELETE", "/account")

    response = await server.http.get("/profile", headers={"Authorization": f"Bearer {other_token}"})
    assert response.status_code == 401
    await wait_until(lambda: not other_device.socket.connected)


async def test_messages_remain_without_a_sender_profile(server, ana, ben, direct_id):
    await ana.send_text(direct_id, "Bring two forks")
    await ana.send_voice(direct_id)
    await server.wait_for_jobs()

    await ana.call("DELETE", "/account")

    page = await ben.call("GET", f"/conversations/{direct_id}/messages")
    typed, spoken = page["items"]
    assert (typed["senderId"], typed["text"]) == (ana.id, "Bring two forks")
    assert (spoken["transcript"], spoken["audioUrl"]) == (server.inference.transcript, None)
    assert ana.id not in [user["id"] for user in page["users"]]
    assert (await ben.request("GET", f"/users/{ana.id}")).status_code == 404


async def test_erase_option_removes_the_words_of_this_user_alone(ana, ben, direct_id):
    await ana.send_text(direct_id, "Bring two forks")
    await ben.send_text(direct_id, "Will do")

    await ana.call("DELETE", "/account", eraseMessages=True)

    assert [message["text"] for message in await ben.list_messages(direct_id)] == [None, "Will do"]


async def test_ownership_passes_on(ana, ben, cleo, group_id):
    await ana.call("DELETE", "/account")

    group = await cleo.get_conversation(group_id)
    assert (group["ownerId"], group["memberIds"]) == (ben.id, [ben.id, cleo.id])


async def test_friendships_and_requests_end(ana, ben, cleo):
    await send_request(ana, ben)

    await ana.call("DELETE", "/account")

    assert await list_friend_ids(cleo) == []
    assert await list_requests(ben) == []


async def test_contacts_are_told(ana, cleo):
    device = await cleo.connect()

    await ana.call("DELETE", "/account")

    assert await device.wait_for_event("profile:changed") == {"userId": ana.id, "user": None}


async def test_address_and_handle_can_start_a_new_account(server, ana):
    await ana.call("DELETE", "/account")

    session = parse_response(await sign_in(server, ana.email))

    assert (session["exists"], session["accountId"] == ana.id) == (False, False)
    assert (await server.create_user(handle=ana.handle)).handle == ana.handle


async def test_account_without_a_profile_can_be_deleted(server):
    user = await server.create_account()

    await user.call("DELETE", "/account")

    assert await list_tables_containing(server, user.email) == set()


async def test_all_members_can_delete_their_accounts_at_once(server, ana, ben, cleo, group_id):
    users = [ana, ben, cleo]
    for user in users:
        await user.send_voice(group_id)
    await server.wait_for_jobs()

    await asyncio.gather(*(user.call("DELETE", "/account", eraseMessages=True) for user in users))

    assert await list_tables_containing(server, group_id) == set()


async def test_reactions_are_removed(ana, ben, direct_id):
    message = await ben.send_text(direct_id)
    for user in (ana, ben):
        await user.call("PUT", f"/messages/{message['id']}/reaction", {"emoji": "👍"})

    await ana.call("DELETE", "/account")

    assert (await ben.get_message(message))["reactions"] == {ben.id: "👍"}


async def test_a_running_transcription_publishes_no_words(server, ana, ben, direct_id):
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await wait_until(lambda: server.inference.transcription_calls)
    await ana.call("DELETE", "/account")

    server.inference.transcription_gate.set()

    await server.wait_for_jobs()
    message = await ben.get_message(message)
    assert (message["transcriptStatus"], message["transcript"]) == ("failed", None)
