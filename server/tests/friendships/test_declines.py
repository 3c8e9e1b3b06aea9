from datetime import timedelta

import pytest

from tests.support.people import change_request, get_relation, list_requests, send_request


@pytest.fixture
async def declined_request(ana, ben):
    """Ana's request, which Ben declined."""
    return await change_request(ben, await send_request(ana, ben), "decline")


async def test_sender_sees_no_change(ana, ben):
    request = await send_request(ana, ben)
    device = await ana.connect()
    requests_before = await ana.call("GET", "/friendships")

    await change_request(ben, request, "decline")

    await device.flush()
    assert device.events == []
    assert await ana.call("GET", "/friendships") == requests_before


async def test_recipient_no_longer_sees_the_request(ana, ben, declined_request):
    assert await list_requests(ben) == []
    assert await get_relation(ben, ana) == "none"


@pytest.mark.parametrize(("day_count", "expected_relation"), [(29, "outgoing"), (30, "none")])
async def test_request_reads_pending_for_thirty_days(
    server, ana, ben, declined_request, day_count, expected_relation
):
    server.clock.advance(timedelta(days=day_count))

    assert await get_relation(ana, ben) == expected_relation


async def test_cancelling_reveals_no_decline(ana, declined_request):
    request = await change_request(ana, declined_request, "cancel")

    assert (request["status"], request["respondedAt"]) == ("cancelled", None)


async def test_cancelling_and_resending_reaches_nobody(ana, ben, declined_request):
    device = await ben.connect()
    request = declined_request

    for _ in range(2):
        await change_request(ana, request, "cancel")
        request = await send_request(ana, ben)

    await device.flush()
    assert (request["status"], request["person"]["relation"]) == ("pending", "outgoing")
    assert device.events == []
    assert await list_requests(ben) == []


async def test_request_is_delivered_again_after_thirty_days(server, ana, ben, declined_request):
    server.clock.advance(timedelta(days=30))

    await send_request(ana, ben)

    assert await list_requests(ben) == [("incoming", ana.id)]


async def test_own_request_of_the_recipient_crosses_the_declined_one(ana, ben, declined_request):
    await send_request(ben, ana)

    assert await get_relation(ana, ben) == "friends"


async def test_own_request_of_the_recipient_is_delivered_after_a_cancel(ana, ben, declined_request):
    await change_request(ana, declined_request, "cancel")

    await send_request(ben, ana)

    assert await list_requests(ana) == [("incoming", ben.id)]


async def test_friendship_clears_an_earlier_decline(ana, ben, declined_request):
    await change_request(ana, declined_request, "cancel")
    friendship = await change_request(ana, await send_request(ben, ana), "accept")
    await ana.call("DELETE", f"/friendships/{friendship['id']}")

    await send_request(ana, ben)

    assert await list_requests(ben) == [("incoming", ana.id)]
