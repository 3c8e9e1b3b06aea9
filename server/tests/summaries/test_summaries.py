from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select

from murmo.profiles.models import Profile
from murmo.summaries import service
from murmo.summaries.bullets import create_bullets, mentions_user
from murmo.summaries.models import Summary
from tests.support.clients import get_error

FACTS = [
    "The flat in Alfama is booked, 84 euros each.",
    "We land on Friday at six.",
    "Ben, can you bring the camera?",
    "I will pick everyone up at the airport.",
    "Dinner is at the river restaurant at 8pm.",
    "My sister got the job in Berlin!",
    "The museum tour starts on Saturday at 10am.",
    "Please send me your passport numbers by tomorrow.",
]
SMALL_TALK = ["haha", "ok", "nice"] * 4


@pytest.fixture
async def busy_group_id(ana, cleo, group_id):
    """A group with 20 messages that Ben has not read."""
    for index, text in enumerate([*FACTS, *SMALL_TALK]):
        await (ana, cleo)[index % 2].send_text(group_id, text)
    return group_id


def summarize(user, conversation_id, **body):
    return user.call("POST", f"/conversations/{conversation_id}/summary", body)


def list_texts(summary):
    return [bullet["text"] for bullet in summary["bullets"]]


async def test_each_bullet_points_at_the_message_that_it_quotes(ben, busy_group_id):
    summary = await summarize(ben, busy_group_id)

    assert 3 <= len(summary["bullets"]) <= 6
    for bullet in summary["bullets"]:
        message = await ben.get_message({"id": bullet["messageId"]})
        assert bullet["text"] in message["text"]
        assert bullet["senderId"] == message["senderId"]


async def test_a_request_to_the_viewer_is_marked(ben, busy_group_id):
    bullets = (await summarize(ben, busy_group_id))["bullets"]

    assert [bullet["text"] for bullet in bullets if bullet["mentionsViewer"]] == [FACTS[2]]


async def test_a_range_under_twenty_messages_is_refused(ben, busy_group_id):
    path = f"/conversations/{busy_group_id}/summary"

    response = await ben.request("POST", path, json={"afterSequence": 2})

    assert get_error(response) == (422, "too_few_messages")


async def test_the_same_range_is_served_from_the_cache(ben, busy_group_id):
    assert await summarize(ben, busy_group_id) == await summarize(ben, busy_group_id)


async def test_a_change_of_language_gives_a_summary_in_it(ben, busy_group_id):
    await summarize(ben, busy_group_id)
    await ben.call("PUT", "/profile", {"language": "de"})

    texts = list_texts(await summarize(ben, busy_group_id))

    assert {text[:4] for text in texts} == {"[de]"}


async def test_a_transcript_counts(server, ana, ben, direct_id):
    server.inference.transcript = "The wedding is on Saturday at 3pm."
    await ana.send_voice(direct_id)
    for _ in range(19):
        await ana.send_text(direct_id, "haha")
    await server.wait_for_jobs()

    assert server.inference.transcript in list_texts(await summarize(ben, direct_id))


async def test_regenerating_gives_another_selection(ben, busy_group_id):
    first = await summarize(ben, busy_group_id)

    second = await summarize(ben, busy_group_id, regenerate=True)

    assert list_texts(second) != list_texts(first)


async def test_regenerating_is_allowed_once_a_minute(server, ben, busy_group_id):
    path = f"/conversations/{busy_group_id}/summary"
    await summarize(ben, busy_group_id, regenerate=True)

    early = await ben.request("POST", path, json={"regenerate": True})
    server.clock.advance(timedelta(seconds=60))
    late = await ben.request("POST", path, json={"regenerate": True})

    assert (early.status_code, late.status_code) == (429, 200)


async def test_a_block_removes_the_senders_words_from_a_cached_summary(
    ana, ben, cleo, busy_group_id
):
    await summarize(ben, busy_group_id)

    await ben.call("PUT", f"/blocks/{ana.id}")

    bullets = (await summarize(ben, busy_group_id))["bullets"]
    assert {bullet["senderId"] for bullet in bullets} == {cleo.id}


async def test_deleting_a_quoted_message_erases_the_stored_summary(server, ana, ben, busy_group_id):
    summary = await summarize(ben, busy_group_id)
    bullet = next(bullet for bullet in summary["bullets"] if bullet["senderId"] == ana.id)

    await ana.call("DELETE", f"/messages/{bullet['messageId']}")

    statement = select(func.count()).where(Summary.id == UUID(summary["id"]))
    assert await server.query_scalar(statement) == 0


async def test_erasing_an_account_erases_the_summaries_that_quote_it(
    server, ana, ben, busy_group_id
):
    summary = await summarize(ben, busy_group_id)

    await ana.call("DELETE", "/account", eraseMessages=True)

    statement = select(func.count()).where(Summary.id == UUID(summary["id"]))
    assert await server.query_scalar(statement) == 0


async def test_a_member_who_rejoins_while_the_engines_run_gets_no_earlier_words(
    ana, ben, busy_group_id, monkeypatch
):
    async def create_bullets_and_rejoin(*arguments, **options):
        path = f"/conversations/{busy_group_id}/members"
        await ana.call("DELETE", f"{path}/{ben.id}")
        await ana.call("POST", path, {"userId": ben.id})
        return await create_bullets(*arguments, **options)

    monkeypatch.setattr(service, "create_bullets", create_bullets_and_rejoin)

    assert (await summarize(ben, busy_group_id))["bullets"] == []


@pytest.mark.parametrize(("text", "expected"), [("Ask @lena.", True), ("Ask @lena_p.", False)])
def test_a_mention_needs_the_whole_handle(text, expected):
    assert mentions_user(text, Profile(handle="lena", display_name="Magdalena")) is expected
