import asyncio

import pytest

from murmo.engines.inference import InferenceError

TEXT = "See you at the station tomorrow"


@pytest.fixture
async def spanish_reader(server, ana):
    return await server.create_friend(ana, language="es")


async def test_each_readers_language_is_translated_once(server, ana, spanish_reader):
    others = [await server.create_friend(ana, language=language) for language in ("es", "de")]
    group_id = await server.create_group(ana, spanish_reader, *others)

    message = await ana.send_text(group_id, TEXT)

    await server.wait_for_jobs()
    assert set((await ana.get_message(message))["translations"]) == {"es", "de"}
    assert len(server.inference.translation_calls) == 2


async def test_nothing_is_translated_for_a_reader_with_auto_translate_off(server, ana):
    reader = await server.create_user(language="es", autoTranslate=False)
    conversation_id = await server.make_friends(ana, reader)
    await ana.send_text(conversation_id, TEXT)

    await reader.list_messages(conversation_id)

    await server.wait_for_jobs()
    assert server.inference.translation_calls == []


async def test_history_is_translated_once_under_concurrent_reads(server, ana, ben, direct_id):
    message = await ana.send_text(direct_id, TEXT)
    await ben.call("PUT", "/profile", {"language": "fr"})

    await asyncio.gather(*(ben.list_messages(direct_id) for _ in range(4)))

    await server.wait_for_jobs()
    assert (await ben.get_message(message))["translations"] == {"fr": f"[fr] {TEXT}"}
    assert server.inference.translation_calls == [(TEXT, "en", "fr")]


async def test_the_chats_list_translates_its_previews(ana, ben, direct_id):
    await ana.send_text(direct_id, TEXT)
    await ben.call("PUT", "/profile", {"language": "fr"})
    device = await ben.connect()

    await ben.call("GET", "/conversations")

    assert "fr" in (await device.wait_for_event("message:update"))["translations"]


async def test_a_failed_translation_is_not_cached(server, ana, spanish_reader):
    group_id = await server.create_group(ana, spanish_reader)
    server.inference.translation_error = InferenceError("The engine crashed.")
    message = await ana.send_text(group_id, TEXT)
    await server.wait_for_jobs()
    server.inference.translation_error = None

    assert (await spanish_reader.get_message(message))["translations"] == {}

    await server.wait_for_jobs()
    assert (await spanish_reader.get_message(message))["translations"] == {"es": f"[es] {TEXT}"}


async def test_the_internal_english_translation_is_not_shown(server, spanish_reader):
    conversation_id = await server.make_friends(
        spanish_reader, await server.create_user(language="es")
    )

    message = await spanish_reader.send_text(conversation_id, "Nos vemos mañana en la estación")

    await server.wait_for_jobs()
    stored = await spanish_reader.get_message(message)
    assert stored["translations"] == {}
    assert stored["emotion"] is not None
