import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error


async def test_text_reaches_the_other_member_and_the_senders_other_device(ana, ben, direct_id):
    sending_device, other_device, ben_device = [await user.connect() for user in (ana, ana, ben)]

    acknowledgement = await sending_device.call(
        "message:send", {"conversationId": direct_id, "clientId": "a1", "text": "See you at noon"}
    )

    assert await ben_device.wait_for_event("message:new") == acknowledgement["data"]
    assert await other_device.wait_for_event("message:new") == acknowledgement["data"]


async def test_a_stranger_receives_no_event(server, ana, direct_id):
    stranger_device = await (await server.create_user()).connect()

    await ana.send_text(direct_id)

    await stranger_device.flush()
    assert stranger_device.events == []


async def test_concurrent_retries_store_one_message(ana, direct_id):
    attempts = await asyncio.gather(*(ana.send_text(direct_id, clientId="a1") for _ in range(3)))

    assert attempts[0] == attempts[1] == attempts[2]
    assert len(await ana.list_messages(direct_id)) == 1


async def test_a_client_id_from_another_conversation_is_refused(ana, direct_id, group_id):
    await ana.send_text(direct_id, clientId="a1")

    assert get_error(await ana.post_text(group_id, clientId="a1")) == (409, "invalid_input")


async def test_concurrent_senders_get_consecutive_sequences(ana, ben, direct_id):
    messages = await asyncio.gather(*(user.send_text(direct_id) for user in [ana, ben] * 10))

    assert sorted(message["sequence"] for message in messages) == list(range(1, 21))


async def test_pipelined_socket_events_keep_their_order(ana, direct_id):
    device = await ana.connect()
    texts = [f"Message {index}" for index in range(20)]

    for text in texts:
        payload = {"conversationId": direct_id, "clientId": uuid4().hex, "text": text}
        await device.socket.emit("message:send", payload)
    await device.flush()

    assert [message["text"] for message in await ana.list_messages(direct_id)] == texts


async def test_short_english_text_costs_one_event(server, ana, ben, direct_id):
    device = await ben.connect()

    message = await ana.send_text(direct_id, "I am so happy for you!")

    await server.wait_for_jobs()
    await device.flush()
    assert message["emotion"] == "joy"
    assert [name for name, _ in device.events] == ["message:new"]


async def test_speak_sends_a_voice_message_with_a_finished_transcript(ana, direct_id):
    message = await ana.send_text(direct_id, "running late", synthesized=True)

    assert (message["kind"], message["synthesized"], message["audioUrl"]) == ("voice", True, None)
    assert (message["transcript"], message["transcriptStatus"]) == ("running late", "done")


async def test_the_length_limit_counts_visible_characters(ana, direct_id):
    text = "👩‍👩‍👧‍👦" * 4000

    assert (await ana.send_text(direct_id, text))["text"] == text


@pytest.mark.parametrize("text", ["", " \n ", "\u200b", "a" * 4001, "a\x00b"], ids=len)
async def test_invalid_text_is_refused(ana, direct_id, text):
    assert get_error(await ana.post_text(direct_id, text)) == (422, "invalid_input")


async def test_markup_and_sql_stay_text(ana, direct_id):
    text = "<b>hi</b> {0} %s '); DROP TABLE messages; -- \\"

    await ana.send_text(direct_id, text)

    assert (await ana.list_messages(direct_id))[0]["text"] == text


async def test_a_parent_from_another_conversation_is_refused(ana, direct_id, group_id):
    parent = await ana.send_text(group_id)

    assert get_error(await ana.post_text(direct_id, parentId=parent["id"])) == (404, "not_found")


async def test_sending_past_the_rate_limit_says_when_to_retry(ana, direct_id, limit_rate):
    limit_rate("messages_per_account", "1/minute")
    await ana.send_text(direct_id)

    response = await ana.post_text(direct_id)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json()["retryAfterSeconds"] <= 60
