import pytest


async def search(user, query, **params):
    return await user.call("GET", "/search", q=query, **params)


async def list_highlights(user, query):
    return [
        [segment["text"] for segment in result["snippet"] if segment["isMatch"]]
        for result in (await search(user, query))["items"]
    ]


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("I got the tickets!", "TICKET", ["ticket"]),
        ("Nos vemos en el Café", "cafe", ["Café"]),
        ("Dinner on Friday by the river", "river dinner", ["Dinner", "river"]),
        ("Die Straße ist gesperrt", "strasse", ["Straße"]),
        ("明日東京駅で会いましょう", "東京駅", ["東京駅"]),
        ("我们明天去北京", "京", ["京"]),
        ("新しいiPhoneを買った", "iphone", ["iPhone"]),
        ("It's 100% done", "100%", ["100"]),
        ("Cake is ready 🎂", "🎂", ["🎂"]),
    ],
)
async def test_a_match_is_found_and_highlighted(ana, ben, direct_id, text, query, expected):
    await ana.send_text(direct_id, text)

    assert await list_highlights(ben, query) == [expected]


@pytest.mark.parametrize("query", ["%", "_", "' & !(", "\\", "icket", "tickets elephant"])
async def test_other_queries_match_nothing(ana, direct_id, query):
    await ana.send_text(direct_id, "I got the tickets!")

    assert await list_highlights(ana, query) == []


async def test_a_transcript_is_found(server, ana, direct_id):
    await ana.send_voice(direct_id)
    await server.wait_for_jobs()

    assert await list_highlights(ana, "station") == [["station"]]


async def test_a_translation_is_found(server, ana):
    reader = await server.create_user(language="de")
    await ana.send_text(await server.make_friends(ana, reader), "I got the tickets")
    await server.wait_for_jobs()

    # The scripted translation is the text behind a "[de]" tag.
    assert await list_highlights(reader, "de") == [["de"]]


async def test_a_long_message_is_cut_around_its_match(ana, direct_id):
    await ana.send_text(direct_id, "word " * 100 + "needle" + " word" * 100)

    [result] = (await search(ana, "needle"))["items"]

    snippet = "".join(segment["text"] for segment in result["snippet"])
    assert snippet.startswith("…word")
    assert "needle" in snippet[:50]
    assert len(snippet) < 170


async def test_results_are_paged_newest_first(ana, direct_id):
    for _ in range(3):
        await ana.send_text(direct_id, "tickets")

    first = await search(ana, "tickets", limit=2)
    second = await search(ana, "tickets", limit=2, cursor=first["nextCursor"])

    assert [item["message"]["sequence"] for item in first["items"] + second["items"]] == [3, 2, 1]


async def test_a_removed_member_finds_nothing(ana, cleo, group_id):
    await ana.send_text(group_id, "tickets")

    await ana.call("DELETE", f"/conversations/{group_id}/members/{cleo.id}")

    assert await list_highlights(cleo, "tickets") == []


async def test_a_blocked_senders_words_are_not_found(ana, ben, group_id):
    await ana.send_text(group_id, "tickets")

    await ben.call("PUT", f"/blocks/{ana.id}")

    assert await list_highlights(ben, "tickets") == []
