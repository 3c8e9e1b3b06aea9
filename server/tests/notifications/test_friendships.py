from tests.notifications.push import fail_deliveries, register_phone
from tests.support.people import change_request, send_request


async def test_a_request_notifies_in_the_language_of_its_recipient(ana, ben):
    await ben.call("PUT", "/profile", {"language": "es"})
    phone = await register_phone(ben)

    request = await send_request(ana, ben)

    [notification] = await phone.list_notifications()
    assert notification["title"] == "Ana"
    assert notification["body"] == "Te envió una solicitud de amistad"
    assert notification["data"]["friendshipId"] == request["id"]


async def test_an_acceptance_leads_to_the_new_conversation(server, ana, ben):
    phone = await register_phone(ana)

    direct_id = await server.make_friends(ana, ben)

    [notification] = await phone.list_notifications()
    assert notification["body"] == "Accepted your friend request"
    assert notification["data"]["conversationId"] == direct_id


async def test_a_decline_is_silent(ana, ben):
    phone = await register_phone(ana)

    await change_request(ben, await send_request(ana, ben), "decline")

    assert await phone.list_notifications() == []


async def test_a_request_resent_after_a_decline_is_silent(ana, ben):
    request = await send_request(ana, ben)
    await change_request(ben, request, "decline")
    await change_request(ana, request, "cancel")
    phone = await register_phone(ben)

    await send_request(ana, ben)

    assert await phone.list_notifications() == []


async def test_a_request_from_a_blocked_user_is_silent(ana, ben):
    await ben.call("PUT", f"/blocks/{ana.id}")
    phone = await register_phone(ben)

    await send_request(ana, ben)

    assert await phone.list_notifications() == []


async def test_the_friend_requests_toggle_is_followed(ana, ben):
    await ben.call("PUT", "/profile", {"notifyFriendRequests": False})
    phone = await register_phone(ben)

    await send_request(ana, ben)

    assert await phone.list_notifications() == []


async def test_a_request_cancelled_before_delivery_is_not_sent(push_sender, ana, ben):
    phone = await register_phone(ben)

    async with fail_deliveries(push_sender) as wait_for_failure:
        request = await send_request(ana, ben)
        await wait_for_failure()
        await change_request(ana, request, "cancel")

    assert await phone.list_notifications() == []
