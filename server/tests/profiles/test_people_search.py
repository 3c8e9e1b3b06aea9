import secrets

import pytest

from murmo.profiles import search
from tests.support.clients import get_error
from tests.support.people import send_request
from tests.support.queries import count_queries


@pytest.fixture
def word():
    """A word that no other test's profile contains."""
    return f"q{secrets.token_hex(4)}"


async def search_ids(user, query):
    return [person["id"] for person in (await user.call("GET", "/users", q=query))["items"]]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Lucía Ortega", "LUCIA"),
        ("Zoe Marin", "zoë"),
        ("Søren Weiß", "soren weiss"),
        ("Aminata Sow", "nata"),
        ("Kenji Sato", " sato  ken "),
        ("Tara Bell", "tara b"),
        ("Azzurra Neri", "zz"),
        ("佐藤健二", "健二"),
        ("Пётр Иванов", "ИВАН"),
        ("Liam O'Neil", "o’neil"),
        ('Brace {a,"b"} \\', '{a,"b"} \\'),
    ],
)
async def test_name_is_found_as_people_type_it(server, ana, name, query):
    user = await server.create_user(displayName=name)

    assert user.id in await search_ids(ana, query)


async def test_handle_is_found_with_a_leading_at_sign(ana, ben):
    assert await search_ids(ana, f"@{ben.handle.upper()}") == [ben.id]


@pytest.mark.parametrize("symbol", ["%", "_"])
async def test_pattern_symbols_are_literal(server, ana, word, symbol):
    user = await server.create_user(displayName=f"{word}{symbol}x")
    await server.create_user(displayName=f"{word}yx")

    assert await search_ids(ana, f"{word}{symbol}x") == [user.id]


@pytest.mark.parametrize("query", ["", " ", "b", "@b", "@@", "@ @"])
async def test_query_under_two_characters_finds_nobody(ana, ben, query):
    assert await search_ids(ana, query) == []


async def test_nul_character_is_refused(ana):
    response = await ana.request("GET", "/users", params={"q": "an\x00a"})

    assert get_error(response) == (422, "invalid_input")


async def test_viewer_is_not_a_result(ana):
    assert await search_ids(ana, ana.handle) == []


async def test_renamed_user_is_found_only_by_the_new_name(server, ana, word):
    user = await server.create_user(displayName=f"{word}old")

    await user.call("PUT", "/profile", {"displayName": f"{word}new"})

    assert await search_ids(ana, f"{word}old") == []
    assert await search_ids(ana, f"{word}new") == [user.id]


async def test_best_matches_come_first(server, ana, word):
    substring = await server.create_user(displayName=f"x{word}")
    word_start = await server.create_user(displayName=f"Jo {word}x")
    whole_word = await server.create_user(displayName=f"Josephine {word}")
    friend = await server.create_friend(ana, displayName=f"Maximilian xx{word}")
    exact_handle = await server.create_user(handle=word, displayName="A very long display name")

    expected_users = [exact_handle, friend, whole_word, word_start, substring]
    assert await search_ids(ana, word) == [user.id for user in expected_users]


async def test_candidate_limit_does_not_cut_off_better_matches(server, ana, word, monkeypatch):
    monkeypatch.setattr(search, "CANDIDATE_COUNT", 1)
    for _ in range(3):
        await server.create_user(displayName=f"x{word}")
    friend = await server.create_friend(ana, displayName=f"x{word}")
    whole_word = await server.create_user(displayName=word)

    assert (await search_ids(ana, word))[:2] == [friend.id, whole_word.id]


async def test_results_carry_the_relation_and_friendship_id(server, ana, word):
    users = [await server.create_user(displayName=word) for _ in range(3)]
    outgoing, incoming = await send_request(ana, users[0]), await send_request(users[1], ana)

    people = (await ana.call("GET", "/users", q=word))["items"]

    assert {person["id"]: (person["relation"], person["friendshipId"]) for person in people} == {
        users[0].id: ("outgoing", outgoing["id"]),
        users[1].id: ("incoming", incoming["id"]),
        users[2].id: ("none", None),
    }


@pytest.mark.parametrize("path", ["/users?q={word}", "/friends", "/conversations"])
async def test_query_count_does_not_grow_with_the_list(server, ana, word, path):
    async def add_friend():
        friend = await server.create_user(displayName=word)
        await friend.send_text(await server.make_friends(ana, friend))

    await add_friend()
    short_list_query_count, _ = await count_queries(ana, path.format(word=word))
    for _ in range(5):
        await add_friend()

    query_count, page = await count_queries(ana, path.format(word=word))

    assert len(page["items"]) == 6
    assert 0 < query_count == short_list_query_count
