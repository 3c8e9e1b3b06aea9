import asyncio

import pytest

from tests.notifications.push import register_phone
from tests.support.clients import User, get_error, parse_response
from tests.support.people import sign_in


async def sign_in_again(user):
    token = parse_response(await sign_in(user.server, user.email))["token"]
    return User(user.server, account_id=user.id, email=user.email, token=token)


async def test_every_device_of_the_recipient_is_notified(ana, ben, direct_id, phone):
    tablet = await register_phone(await sign_in_again(ben))

    await ana.send_text(direct_id, "Hello")

    assert await phone.list_bodies() == await tablet.list_bodies() == ["Hello"]


async def test_a_new_token_replaces_the_token_of_its_session(ana, ben, direct_id, phone):
    new_phone = await register_phone(ben)

    await ana.send_text(direct_id, "Hello")

    assert (await phone.list_bodies(), await new_phone.list_bodies()) == ([], ["Hello"])


async def test_a_token_moves_to_the_account_that_registered_it_last(ana, cleo, direct_id, phone):
    await register_phone(cleo, phone.token)

    await ana.send_text(direct_id)

    assert await phone.list_notifications() == []


async def test_concurrent_registrations_all_succeed(ana, ben):
    responses = await asyncio.gather(
        *(
            user.request("PUT", "/push-token", json={"token": token})
            for user in (ana, ben)
            for token in (ana.id, ben.id) * 4
        )
    )

    assert {response.status_code for response in responses} == {204}


async def test_signing_out_drops_the_token(ana, ben, direct_id, phone):
    await ben.call("POST", "/auth/signout")

    await ana.send_text(direct_id)

    assert await phone.list_notifications() == []


async def test_a_token_that_the_gateway_rejects_is_dropped(push_sender, ana, direct_id, phone):
    push_sender.invalid_tokens.add(phone.token)
    await ana.send_text(direct_id, "First")
    await phone.list_notifications()

    await ana.send_text(direct_id, "Second")

    assert await phone.list_bodies() == ["First"]


@pytest.mark.parametrize("token", ["", "a" * 2049, "a\x00b", "line\n", "é"])
async def test_a_malformed_token_is_refused(ana, token):
    response = await ana.request("PUT", "/push-token", json={"token": token})

    assert get_error(response) == (422, "invalid_input")
