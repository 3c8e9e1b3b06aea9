import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.people import (
    change_request,
    get_relation,
    list_friend_ids,
    list_requests,
    send_request,
)


async def post_request(sender, recipient_id):
    return await sender.request("POST", "/friendships", json={"toId": recipient_id})


async def list_conversation_ids(user):
    return [item["id"] for item in (await user.call("GET", "/conversations"))["items"]]


async def end_friendship(user, friend):
    person = await user.call("GET", f"/users/{friend.id}")
    await user.call("DELETE", f"/friendships/{person['friendshipId']}")


async def test_request_is_listed_for_both_users(ana, ben):
    await send_request(ana, ben)

    assert await list_requests(ana) == [("outgoing", ben.id)]
    assert await list_requests(ben) == [("incoming", ana.id)]


async def test_accepting_makes_friends_with_a_direct_conversation(ana, ben):
    friendship = await change_request(ben, await send_request(ana, ben), "accept")

    conversation_id = friendship["person"]["conversationId"]
    for user, friend in [(ana, ben), (ben, ana)]:
        assert await list_friend_ids(user) == [friend.id]
        assert await list_conversation_ids(user) == [conversation_id]
        assert await list_requests(user) == []


async def test_each_change_reaches_both_users(ana, ben):
    ana_device, ben_device = await ana.connect(), await ben.connect()

    await change_request(ana, await send_request(ana, ben), "cancel")
    await change_request(ben, await send_request(ana, ben), "accept")
    await end_friendship(ana, ben)

    for device, pending in [(ana_device, "outgoing"), (ben_device, "incoming")]:
        await device.flush()
        relations = [event["person"]["relation"] for event in device.list_events("friend:request")]
        assert relations == [pending, "none", pending, "friends", "none"]


async def test_concurrent_duplicates_make_one_request(ana, ben):
    responses = await asyncio.gather(*(post_request(ana, ben.id) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(200, None), *[(409, "request_pending")] * 2]


async def test_crossed_requests_make_one_friendship(ana, ben):
    friendships = await asyncio.gather(send_request(ana, ben), send_request(ben, ana))

    assert sorted(friendship["status"] for friendship in friendships) == ["accepted", "pending"]
    assert await list_friend_ids(ana) == [ben.id]
    assert len(await list_conversation_ids(ana)) == 1


async def test_repeated_accept_makes_one_conversation(ana, ben):
    request = await send_request(ana, ben)

    await asyncio.gather(*(change_request(ben, request, "accept") for _ in range(3)))

    assert len(await list_conversation_ids(ana)) == 1


async def test_only_one_of_a_concurrent_accept_and_cancel_succeeds(ana, ben):
    path = f"/friendships/{(await send_request(ana, ben))['id']}"

    accept, cancel = await asyncio.gather(
        ben.request("POST", f"{path}/accept"), ana.request("POST", f"{path}/cancel")
    )

    assert {accept.status_code, cancel.status_code} == {200, 404}
    assert await get_relation(ana, ben) == ("friends" if accept.is_success else "none")


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_sender_cannot_answer_their_own_request(ana, ben, action):
    request = await send_request(ana, ben)

    response = await ana.request("POST", f"/friendships/{request['id']}/{action}")

    assert get_error(response) == (404, "not_found")


async def test_request_to_a_friend_is_refused(ana, cleo):
    assert get_error(await post_request(cleo, ana.id)) == (409, "already_friends")


async def test_request_to_oneself_is_refused(ana):
    assert get_error(await post_request(ana, ana.id)) == (422, "invalid_input")


async def test_request_to_an_unknown_user_is_refused(ana):
    assert get_error(await post_request(ana, str(uuid4()))) == (404, "not_found")


async def test_request_needs_a_profile(server, ana):
    user = await server.create_account()

    assert get_error(await post_request(user, ana.id)) == (404, "profile_required")


async def test_requests_are_rate_limited(server, ana, ben, limit_rate):
    limit_rate("friend_requests_per_account", "1/day")
    await change_request(ana, await send_request(ana, ben), "cancel")

    assert get_error(await post_request(ana, ben.id)) == (429, "rate_limited")


async def test_new_friendship_resumes_the_same_conversation(server, ana, ben, direct_id):
    await end_friendship(ben, ana)
    assert await list_friend_ids(ana) == []

    await server.make_friends(ben, ana)

    assert await list_conversation_ids(ana) == [direct_id]


async def test_friends_are_sorted_by_name_ignoring_case_and_accents(server, ana):
    for name in ["zoe", "Fay", "Émile"]:
        await server.create_friend(ana, displayName=name)

    friends = (await ana.call("GET", "/friends"))["items"]

    assert [friend["displayName"] for friend in friends] == ["Émile", "Fay", "zoe"]
