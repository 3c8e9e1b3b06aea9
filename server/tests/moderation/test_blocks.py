from tests.support.clients import get_error
from tests.support.people import get_relation, list_friend_ids, list_requests, send_request


async def block_user(blocker, user):
    await blocker.call("PUT", f"/blocks/{user.id}")


async def list_blocked_ids(user):
    return [block["userId"] for block in (await user.call("GET", "/blocks"))["items"]]


async def test_blocking_twice_lists_one_block(ana, ben):
    await block_user(ben, ana)
    await block_user(ben, ana)

    assert await list_blocked_ids(ben) == [ana.id]
    assert await list_blocked_ids(ana) == []


async def test_block_and_unblock_reach_the_devices_of_the_blocker(ana, ben):
    device = await ben.connect()

    await block_user(ben, ana)
    await ben.call("DELETE", f"/blocks/{ana.id}")

    await device.flush()
    assert [event["blocked"] for event in device.list_events("block:changed")] == [True, False]


async def test_blocked_friend_sees_no_change(ana, ben, direct_id):
    device = await ana.connect()
    person_before = await ana.call("GET", f"/users/{ben.id}")

    await block_user(ben, ana)

    await device.flush()
    assert device.events == []
    assert await ana.call("GET", f"/users/{ben.id}") == person_before


async def test_request_of_a_blocked_user_reads_pending_and_reaches_nobody(ana, ben):
    await block_user(ben, ana)
    device = await ben.connect()

    request = await send_request(ana, ben)

    await device.flush()
    assert (request["status"], request["respondedAt"]) == ("pending", None)
    assert device.events == []
    assert await list_requests(ben) == []


async def test_block_declines_a_pending_request(ana, ben):
    await send_request(ana, ben)

    await block_user(ben, ana)

    assert await list_requests(ben) == []
    assert await get_relation(ana, ben) == "outgoing"


async def test_block_cancels_the_request_of_the_blocker(ana, ben):
    request = await send_request(ben, ana)

    await block_user(ben, ana)

    assert (await ana.request("POST", f"/friendships/{request['id']}/accept")).status_code == 404


async def test_blocker_cannot_send_a_request(ana, ben):
    await block_user(ben, ana)

    response = await ben.request("POST", "/friendships", json={"toId": ana.id})

    assert get_error(response) == (403, "blocked")


async def test_block_stops_direct_messages(ana, ben, direct_id):
    await block_user(ben, ana)

    assert get_error(await ana.post_text(direct_id)) == (403, "blocked")


async def test_block_stops_group_adds(server, ana, ben, direct_id):
    group_id = await server.create_group(ana)
    await block_user(ben, ana)

    path = f"/conversations/{group_id}/members"
    response = await ana.request("POST", path, json={"userId": ben.id})

    assert get_error(response) == (403, "not_friends")


async def test_friend_is_unlisted_only_while_blocked(ana, ben, direct_id):
    await block_user(ben, ana)
    assert await list_friend_ids(ben) == []

    await ben.call("DELETE", f"/blocks/{ana.id}")

    assert await list_friend_ids(ben) == [ana.id]


async def test_block_outlasts_the_deletion_of_the_blocked_account(ana, ben):
    await block_user(ben, ana)

    await ana.call("DELETE", "/account")

    [block] = (await ben.call("GET", "/blocks"))["items"]
    assert (block["userId"], block["user"]) == (ana.id, None)


async def test_blocking_oneself_is_refused(ana):
    assert get_error(await ana.request("PUT", f"/blocks/{ana.id}")) == (422, "invalid_input")


async def test_messages_of_a_blocked_sender_are_not_unread(ana, ben, cleo, group_id):
    await block_user(ben, ana)

    await ana.send_text(group_id)

    assert (await ben.get_conversation(group_id))["unreadCount"] == 0
    assert (await cleo.get_conversation(group_id))["unreadCount"] == 1


async def test_a_blocked_sender_does_not_set_the_emotion(ana, ben, cleo, group_id):
    await block_user(ben, ana)

    message = await ana.send_text(group_id)
    await ana.call("PUT", f"/messages/{message['id']}/emotion", {"emotion": "anger"})

    assert (await ben.get_conversation(group_id))["emotion"] == "neutral"
    assert (await cleo.get_conversation(group_id))["emotion"] == "anger"


async def test_block_stops_new_words_in_an_earlier_transcript(ana, ben, direct_id):
    message = await ana.send_voice(direct_id)
    await block_user(ben, ana)

    path = f"/messages/{message['id']}/transcript"
    response = await ana.request("PUT", path, json={"transcript": "Answer me"})

    assert get_error(response) == (403, "blocked")


async def test_a_reaction_can_be_removed_after_a_block(ana, ben, direct_id):
    path = f"/messages/{(await ana.send_text(direct_id))['id']}/reaction"
    await ben.call("PUT", path, {"emoji": "👍"})
    await block_user(ben, ana)

    assert (await ben.call("DELETE", path))["reactions"] == {}
