"""Messages through the whole server, on the real speech and translation models."""

import pytest

from tests.support.speech import create_silence, encode_wav, synthesize_speech

SPOKEN_TEXT = "I am so happy to see you at the beach"


@pytest.fixture
async def chat(engine_server):
    """An English speaker, a Portuguese speaker, and their conversation's id."""
    english_user = await engine_server.create_user(language="en")
    portuguese_user = await engine_server.create_user(language="pt")
    conversation_id = await engine_server.make_friends(english_user, portuguese_user)
    return english_user, portuguese_user, conversation_id


async def get_finished_message(user, message):
    await user.server.wait_for_jobs()
    return await user.get_message(message)


async def test_speech_arrives_transcribed_and_translated(chat):
    sender, reader, conversation_id = chat
    device = await reader.connect()

    await sender.send_voice(conversation_id, synthesize_speech(SPOKEN_TEXT))

    update = await device.wait_for_event("message:update", transcriptStatus="done")
    assert "happy to see you at the beach" in update["transcript"]
    assert "praia" in update["translations"]["pt"]


async def test_silence_is_done_with_an_empty_transcript(chat):
    sender, _, conversation_id = chat

    sent = await sender.send_voice(conversation_id, encode_wav(create_silence(4)))

    message = await get_finished_message(sender, sent)
    assert (message["transcriptStatus"], message["transcript"]) == ("done", "")


async def test_a_recording_in_the_wrong_language_is_transcribed_again(chat):
    sender, _, conversation_id = chat
    sent = await sender.send_voice(conversation_id, synthesize_speech(SPOKEN_TEXT), language="pt")
    assert sent["transcriptStatus"] == "unsupported"

    await sender.call("POST", f"/messages/{sent['id']}/transcription", {"language": "en"})

    message = await get_finished_message(sender, sent)
    assert "praia" in message["translations"]["pt"]
    assert (message["sourceLanguage"], message["emotion"]) == ("en", "joy")


async def test_portuguese_text_gets_an_english_translation_and_an_emotion(chat):
    reader, sender, conversation_id = chat

    sent = await sender.send_text(conversation_id, "Estou muito triste, meu cachorro morreu")

    message = await get_finished_message(reader, sent)
    assert "dog" in message["translations"]["en"]
    assert message["emotion"] == "sadness"


async def test_english_from_a_portuguese_profile_is_not_translated_for_an_english_reader(chat):
    reader, sender, conversation_id = chat

    sent = await sender.send_text(conversation_id, "I'm outside, don't wait")

    message = await get_finished_message(reader, sent)
    assert message["sourceLanguage"] == "en"
    assert "en" not in message["translations"]


async def test_an_emoji_alone_is_not_translated(chat):
    sender, reader, conversation_id = chat

    sent = await sender.send_text(conversation_id, "👍🏽")

    assert (await get_finished_message(reader, sent))["translations"] == {}


async def test_summary_bullets_are_in_the_viewers_language(chat):
    sender, reader, conversation_id = chat
    for text in ["The dinner is on Friday at six.", *["ok", "haha", "nice", "yes"] * 5]:
        await sender.send_text(conversation_id, text)

    summary = await reader.call("POST", f"/conversations/{conversation_id}/summary")

    assert "jantar" in summary["bullets"][0]["text"]
