import asyncio
from datetime import timedelta

from murmo.engines.inference import InferenceError
from tests.support.clients import get_error
from tests.support.waiting import wait_until


async def test_a_pending_transcript_arrives_with_its_translation_and_emotion(server, ana):
    reader = await server.create_user(language="es")
    conversation_id = await server.make_friends(ana, reader)
    device = await reader.connect()
    server.inference.transcript = "I am so happy for you!"

    message = await ana.send_voice(conversation_id)

    update = await device.wait_for_event("message:update", id=message["id"])
    assert message["transcriptStatus"] == "pending"
    assert (update["transcriptStatus"], update["emotion"]) == ("done", "joy")
    assert update["translations"] == {"es": "[es] I am so happy for you!"}
    assert update["revision"] > message["revision"]


async def test_the_engine_gets_the_uploads_language_and_filter(server, ana, direct_id):
    await ana.send_voice(direct_id, language="es", filter="echo")

    await server.wait_for_jobs()
    assert server.inference.transcription_calls == [("es", "echo")]


async def test_a_language_without_a_model_is_not_transcribed(server, ana, direct_id):
    message = await ana.send_voice(direct_id, language="pt")

    await server.wait_for_jobs()
    assert (message["transcriptStatus"], message["sourceLanguage"]) == ("unsupported", "pt")
    assert server.inference.transcription_calls == []
    assert (await ana.request("GET", message["audioUrl"])).status_code == 200


async def test_a_reader_can_retry_a_failed_transcript(server, ana, ben, direct_id):
    device = await ben.connect()
    server.inference.transcription_error = InferenceError("The engine crashed.")
    message = await ana.send_voice(direct_id)
    await device.wait_for_event("message:update", transcriptStatus="failed")
    server.inference.transcription_error = None

    await ben.call("POST", f"/messages/{message['id']}/transcription")

    update = await device.wait_for_event("message:update", transcriptStatus="done")
    assert update["transcript"] == server.inference.transcript


async def test_a_late_transcript_replaces_the_timeout(server, ana, ben, direct_id):
    device = await ben.connect()
    server.inference.transcription_gate.clear()
    await ana.send_voice(direct_id)
    server.clock.advance(timedelta(seconds=30))
    failure = await device.wait_for_event("message:update", transcriptStatus="failed")

    server.inference.transcription_gate.set()

    update = await device.wait_for_event("message:update", transcriptStatus="done")
    assert update["revision"] > failure["revision"]


async def test_a_late_transcript_restores_no_deleted_words(server, ana, direct_id):
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await wait_until(lambda: server.inference.transcription_calls)
    deleted = await ana.call("DELETE", f"/messages/{message['id']}")

    server.inference.transcription_gate.set()

    await server.wait_for_jobs()
    assert await ana.get_message(message) == deleted
    assert (await ana.call("GET", "/search", q="station"))["items"] == []


async def test_a_failed_translation_does_not_hide_the_transcript(server, ana, direct_id):
    server.inference.translation_error = InferenceError("The engine crashed.")

    message = await ana.send_voice(direct_id, language="es")

    await server.wait_for_jobs()
    assert (await ana.get_message(message))["transcript"] == server.inference.transcript


async def test_a_correction_is_translated_again(server, ana):
    conversation_id = await server.make_friends(ana, await server.create_user(language="es"))
    message = await ana.send_voice(conversation_id)
    await server.wait_for_jobs()

    await ana.call("PUT", f"/messages/{message['id']}/transcript", {"transcript": "Meet me there."})

    await server.wait_for_jobs()
    assert (await ana.get_message(message))["translations"] == {"es": "[es] Meet me there."}


async def test_a_late_transcript_does_not_replace_a_correction(server, ana, direct_id):
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await wait_until(lambda: server.inference.transcription_calls)
    await ana.call("PUT", f"/messages/{message['id']}/transcript", {"transcript": "Meet me there."})

    server.inference.transcription_gate.set()

    await server.wait_for_jobs()
    assert (await ana.get_message(message))["transcript"] == "Meet me there."


async def test_only_the_sender_chooses_another_language(ana, ben, direct_id):
    message = await ana.send_voice(direct_id)

    response = await ben.request(
        "POST", f"/messages/{message['id']}/transcription", json={"language": "es"}
    )

    assert get_error(response) == (403, "not_sender")


async def test_a_retry_keeps_the_result_of_a_job_that_is_still_running(server, ana, ben, direct_id):
    device = await ben.connect()
    server.inference.transcription_gate.clear()
    message = await ana.send_voice(direct_id)
    await wait_until(lambda: server.inference.transcription_calls)
    server.clock.advance(timedelta(seconds=30))
    await device.wait_for_event("message:update", transcriptStatus="failed")
    first_gate = server.inference.transcription_gate
    server.inference.transcription_gate = asyncio.Event()
    await ben.call("POST", f"/messages/{message['id']}/transcription")

    first_gate.set()

    update = await device.wait_for_event("message:update", transcriptStatus="done")
    assert update["transcript"] == server.inference.transcript
