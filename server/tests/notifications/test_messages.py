import json
from datetime import timedelta

import pytest

from murmo.core.context import Transaction
from murmo.engines.languages import INTERFACE_LANGUAGES
from murmo.notifications.texts import TEXTS_BY_LANGUAGE
from tests.notifications.push import fail_deliveries, mute_conversation, register_phone
from tests.support.waiting import wait_until

ENGLISH_TEXT = "See you at the station."


async def test_a_message_notifies_its_reader(ana, ben, direct_id, phone):
    message = await ana.send_text(direct_id, "Dinner\nat eight?")

    assert await phone.list_notifications() == [
        {
            "collapseId": message["id"],
            "recipientId": ben.id,
            "title": "Ana",
            "body": "Dinner at eight?",
            "ttlSeconds": 604800,
            "data": {
                "kind": "message",
                "conversationId": direct_id,
                "messageId": message["id"],
                "sequence": message["sequence"],
                "senderId": ana.id,
            },
        }
    ]


async def test_the_title_names_the_group(ana, group_id, phone):
    await ana.send_text(group_id)

    assert [item["title"] for item in await phone.list_notifications()] == ["Ana · Lisbon trip"]


async def test_the_sender_is_not_notified(ben, direct_id, phone):
    await ben.send_text(direct_id)

    assert await phone.list_notifications() == []


async def test_a_repeated_send_notifies_once(ana, direct_id, phone):
    for _ in range(2):
        await ana.send_text(direct_id, "Hello", clientId="repeated")

    assert await phone.list_bodies() == ["Hello"]


async def test_a_muted_conversation_is_silent(ana, ben, direct_id, phone):
    await mute_conversation(ben, direct_id)

    await ana.send_text(direct_id)

    assert await phone.list_notifications() == []


async def test_the_messages_toggle_is_followed(ana, ben, direct_id, phone):
    await ben.call("PUT", "/profile", {"notifyMessages": False})

    await ana.send_text(direct_id)

    assert await phone.list_notifications() == []


async def test_a_blocked_member_of_a_group_is_silent(ana, ben, cleo, group_id, phone):
    await ben.call("PUT", f"/blocks/{cleo.id}")

    await cleo.send_text(group_id, "From Cleo")
    await ana.send_text(group_id, "From Ana")

    assert await phone.list_bodies() == ["From Ana"]


async def test_a_member_who_joined_after_the_message_is_not_notified(
    server, ana, ben, group_id, phone
):
    server.inference.transcription_gate.clear()
    await ana.send_voice(group_id)
    await ana.call("DELETE", f"/conversations/{group_id}/members/{ben.id}")
    await ana.call("POST", f"/conversations/{group_id}/members", {"userId": ben.id})

    server.inference.transcription_gate.set()

    assert await phone.list_notifications() == []


async def test_a_removed_member_is_not_notified(server, ana, ben, group_id, phone):
    server.inference.transcription_gate.clear()
    await ana.send_voice(group_id)
    await ana.call("DELETE", f"/conversations/{group_id}/members/{ben.id}")

    server.inference.transcription_gate.set()

    assert await phone.list_notifications() == []


async def test_a_message_that_is_already_read_is_silent(server, ana, ben, direct_id, phone):
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    position = {"conversationId": direct_id, "sequence": message["sequence"]}
    await (await ben.connect()).call("conversation:read", position)

    server.inference.transcription_gate.set()

    assert await phone.list_notifications() == []


@pytest.mark.parametrize(
    ("auto_translate", "expected"), [(True, f"[es] {ENGLISH_TEXT}"), (False, ENGLISH_TEXT)]
)
async def test_the_body_follows_auto_translate(
    ana, ben, cleo, group_id, phone, auto_translate, expected
):
    await cleo.call("PUT", "/profile", {"language": "es"})
    await ben.call("PUT", "/profile", {"language": "es", "autoTranslate": auto_translate})

    await ana.send_text(group_id, ENGLISH_TEXT)

    assert await phone.list_bodies() == [expected]


async def test_a_failed_translation_sends_the_original(server, ana, ben, direct_id, phone):
    await ben.call("PUT", "/profile", {"language": "es"})
    server.inference.translation_error = RuntimeError()

    await ana.send_text(direct_id, ENGLISH_TEXT)

    assert await phone.list_bodies() == [ENGLISH_TEXT]


async def test_a_voice_message_sends_its_translated_transcript(ana, ben, direct_id, phone):
    await ben.call("PUT", "/profile", {"language": "es"})

    await ana.send_voice(direct_id)

    assert await phone.list_bodies() == [f"[es] {ENGLISH_TEXT}"]


@pytest.mark.parametrize(
    ("language", "expected"), [("ja", "ボイスメッセージ"), ("it", "Voice message")]
)
async def test_a_voice_message_without_a_speech_model_is_named(
    ana, ben, direct_id, phone, language, expected
):
    await ben.call("PUT", "/profile", {"language": language})

    await ana.send_voice(direct_id, language="pt")

    assert await phone.list_bodies() == [expected]


async def test_a_late_transcript_does_not_notify_again(server, push_sender, ana, direct_id, phone):
    server.inference.transcription_gate.clear()
    await ana.send_voice(direct_id)
    server.clock.set_time(server.clock.get_time() + timedelta(seconds=31))
    await wait_until(lambda: push_sender.list_notifications(phone.token))

    server.inference.transcription_gate.set()

    assert await phone.list_bodies() == ["Voice message"]


async def test_a_correction_of_a_pending_transcript_notifies(server, ana, direct_id, phone):
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await ana.call("PUT", f"/messages/{message['id']}/transcript", {"transcript": "Corrected"})

    server.inference.transcription_gate.set()

    assert await phone.list_bodies() == ["Corrected"]


async def test_a_correction_of_a_finished_transcript_does_not_notify_again(ana, direct_id, phone):
    message = await ana.send_voice(direct_id)
    await ana.server.wait_for_jobs()

    await ana.call("PUT", f"/messages/{message['id']}/transcript", {"transcript": "Corrected"})

    assert await phone.list_bodies() == [ENGLISH_TEXT]


async def test_changing_a_pending_transcript_to_a_language_without_a_model_notifies(
    server, ana, direct_id, phone
):
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await ana.call("POST", f"/messages/{message['id']}/transcription", {"language": "pt"})

    server.inference.transcription_gate.set()

    assert await phone.list_bodies() == ["Voice message"]


async def test_a_long_message_fits_a_push_payload(ana, direct_id, phone):
    family = "👨‍👩‍👧‍👦"

    await ana.send_text(direct_id, family * 3000)

    [notification] = await phone.list_notifications()
    assert notification["body"] == family * 28 + "…"
    assert len(json.dumps(notification, ensure_ascii=False).encode()) < 4096


async def test_a_failed_delivery_is_retried(push_sender, ana, direct_id, phone):
    async with fail_deliveries(push_sender) as wait_for_failure:
        await ana.send_text(direct_id, "Hello")
        await wait_for_failure()

    assert await phone.list_bodies() == ["Hello"]


async def test_a_message_deleted_before_delivery_is_not_sent(push_sender, ana, direct_id, phone):
    async with fail_deliveries(push_sender) as wait_for_failure:
        message = await ana.send_text(direct_id)
        await wait_for_failure()
        await ana.call("DELETE", f"/messages/{message['id']}")

    assert await phone.list_notifications() == []


@pytest.fixture
def queued_job_names(monkeypatch):
    names, enqueue = [], Transaction.enqueue

    async def record_job(transaction, job, *argument_sets, **options):
        names.extend(job.name for _ in argument_sets)
        await enqueue(transaction, job, *argument_sets, **options)

    monkeypatch.setattr(Transaction, "enqueue", record_job)
    return names


async def test_a_message_to_a_group_queues_one_job(ana, group_id, queued_job_names):
    await ana.send_text(group_id, ENGLISH_TEXT)

    assert queued_job_names == ["notify_message"]


async def test_without_a_push_sender_no_job_is_queued(shared_server, queued_job_names):
    ana, ben = await shared_server.create_user(), await shared_server.create_user()
    await register_phone(ben)

    await ana.send_text(await shared_server.make_friends(ana, ben), ENGLISH_TEXT)

    assert queued_job_names == []


def test_every_interface_language_has_texts():
    assert set(TEXTS_BY_LANGUAGE) == set(INTERFACE_LANGUAGES)
