from tests.support.clients import get_error

ERASED_FIELDS = ["text", "transcript", "audioUrl", "waveform", "emotion", "sourceLanguage"]


async def test_deleting_erases_words_audio_and_emotion(server, ana, ben, direct_id):
    files_before = server.list_files()
    message = await ana.send_voice(direct_id, language="es")
    await server.wait_for_jobs()
    device = await ben.connect()

    await ana.call("DELETE", f"/messages/{message['id']}")

    deleted = await device.wait_for_event("message:deleted")
    assert [deleted[field] for field in ERASED_FIELDS] == [None] * len(ERASED_FIELDS)
    assert deleted["translations"] == {}
    assert server.list_files() == files_before


async def test_deleting_twice_changes_nothing(ana, direct_id):
    path = f"/messages/{(await ana.send_text(direct_id))['id']}"

    assert await ana.call("DELETE", path) == await ana.call("DELETE", path)


async def test_only_the_sender_deletes(ana, ben, direct_id):
    message = await ana.send_text(direct_id)

    response = await ben.request("DELETE", f"/messages/{message['id']}")

    assert get_error(response) == (403, "not_sender")


async def test_a_system_message_cannot_be_deleted(ana, group_id):
    [message] = await ana.list_messages(group_id)

    assert get_error(await ana.request("DELETE", f"/messages/{message['id']}")) == (
        403,
        "forbidden",
    )


async def test_a_reply_to_a_deleted_parent_gets_a_stub(ana, ben, direct_id):
    parent = await ana.send_text(direct_id, "A secret")
    await ana.call("DELETE", f"/messages/{parent['id']}")

    await ben.send_text(direct_id, parentId=parent["id"])

    page = await ben.call("GET", f"/conversations/{direct_id}/messages", limit=1)
    assert [(item["id"], item["text"]) for item in page["parents"]] == [(parent["id"], None)]


async def test_a_second_reaction_replaces_the_first(ana, ben, direct_id):
    path = f"/messages/{(await ana.send_text(direct_id))['id']}/reaction"
    await ana.call("PUT", path, {"emoji": "🔥"})
    await ben.call("PUT", path, {"emoji": "❤️"})

    message = await ben.call("PUT", path, {"emoji": "👍🏽"})

    assert message["reactions"] == {ana.id: "🔥", ben.id: "👍🏽"}


async def test_a_reaction_can_be_removed(ana, direct_id):
    path = f"/messages/{(await ana.send_text(direct_id))['id']}/reaction"
    await ana.call("PUT", path, {"emoji": "🔥"})

    assert (await ana.call("DELETE", path))["reactions"] == {}


async def test_a_reaction_must_be_an_emoji(ana, direct_id):
    path = f"/messages/{(await ana.send_text(direct_id))['id']}/reaction"

    assert get_error(await ana.request("PUT", path, json={"emoji": "no"})) == (422, "invalid_input")


async def test_the_senders_emotion_survives_a_late_transcript(server, ana, direct_id):
    server.inference.transcription_gate.clear()
    server.inference.transcript = "I am so happy for you!"
    message = await ana.send_voice(direct_id)
    await ana.call("PUT", f"/messages/{message['id']}/emotion", {"emotion": "calm"})

    server.inference.transcription_gate.set()

    await server.wait_for_jobs()
    assert (await ana.get_message(message))["emotion"] == "calm"
