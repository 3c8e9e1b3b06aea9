import pytest


async def list_ids(user, **params):
    return [item["id"] for item in (await user.call("GET", "/conversations", **params))["items"]]


def pin(user, conversation_id):
    return user.call("PATCH", f"/conversations/{conversation_id}/preferences", {"pinned": True})


async def send_with_emotions(user, conversation_id, emotions):
    for emotion in emotions:
        message = await user.send_text(conversation_id)
        await user.call("PUT", f"/messages/{message['id']}/emotion", {"emotion": emotion})
    return message


async def test_the_latest_message_comes_first(ana, ben, direct_id, group_id):
    await ana.send_text(direct_id)

    assert await list_ids(ben) == [direct_id, group_id]


async def test_pinned_conversations_come_first(ben, direct_id, group_id):
    await pin(ben, direct_id)

    assert await list_ids(ben) == [direct_id, group_id]


async def test_paging_visits_every_conversation_once(ana, direct_id, group_id):
    await pin(ana, direct_id)

    pages = [await ana.call("GET", "/conversations", limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await ana.call("GET", "/conversations", limit=1, cursor=cursor))

    assert [page["items"][0]["id"] for page in pages] == await list_ids(ana)


async def test_leaving_a_direct_conversation_hides_it_until_its_next_message(ana, ben, direct_id):
    await ana.call("DELETE", f"/conversations/{direct_id}/members/{ana.id}")
    assert await list_ids(ana) == []

    await ben.send_text(direct_id)

    assert await list_ids(ana) == [direct_id]


@pytest.mark.parametrize(
    ("emotions", "expected"),
    [
        (["joy", "anger", "neutral"], "anger"),
        (["joy", *["neutral"] * 4], "joy"),
        (["joy", *["neutral"] * 5], "neutral"),
    ],
)
async def test_the_emotion_is_the_last_non_neutral_one_of_five(ana, direct_id, emotions, expected):
    await send_with_emotions(ana, direct_id, emotions)

    assert (await ana.get_conversation(direct_id))["emotion"] == expected


async def test_a_deleted_message_does_not_count_among_the_five(ana, direct_id):
    last_message = await send_with_emotions(ana, direct_id, ["joy", *["neutral"] * 5])

    await ana.call("DELETE", f"/messages/{last_message['id']}")

    assert (await ana.get_conversation(direct_id))["emotion"] == "joy"
