import pytest

from tests.support.clients import get_error


@pytest.fixture
async def read_page(ana, direct_id):
    """Reads from a conversation of ten messages."""
    for _ in range(10):
        await ana.send_text(direct_id)
    return lambda **params: ana.call("GET", f"/conversations/{direct_id}/messages", **params)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        ({}, ([7, 8, 9, 10], True, False, "7")),
        ({"before": 7}, ([3, 4, 5, 6], True, True, "3")),
        ({"before": 3}, ([1, 2], False, True, None)),
        ({"before": 0}, ([], False, True, None)),
        ({"after": 2}, ([3, 4, 5, 6], True, True, "6")),
        ({"after": 8}, ([9, 10], True, False, None)),
        ({"after": 2**31 - 1}, ([], True, False, None)),
        ({"around": 5}, ([3, 4, 5, 6], True, True, "3")),
        ({"around": 1}, ([1, 2, 3, 4], False, True, None)),
        ({"around": 10}, ([7, 8, 9, 10], True, False, "7")),
    ],
    ids=str,
)
async def test_a_page_holds_the_requested_range(read_page, position, expected):
    page = await read_page(limit=4, **position)

    sequences = [message["sequence"] for message in page["items"]]
    assert (sequences, page["hasOlder"], page["hasNewer"], page["nextCursor"]) == expected


async def test_changes_since_a_revision_come_in_revision_order(ana, direct_id, read_page):
    page = await read_page()
    await ana.send_text(direct_id)
    await ana.call("DELETE", f"/messages/{page['items'][0]['id']}")

    changes = await read_page(afterRevision=page["revision"])

    assert [message["sequence"] for message in changes["items"]] == [11, 1]
    assert changes["revision"] == page["revision"] + 2


async def test_changes_are_paged(read_page):
    first = await read_page(afterRevision=0, limit=6)

    second = await read_page(afterRevision=first["nextCursor"], limit=6)

    assert (len(first["items"]), len(second["items"]), second["nextCursor"]) == (6, 4, None)


async def test_two_positions_are_refused(ana, direct_id):
    response = await ana.request("GET", f"/conversations/{direct_id}/messages?before=3&after=1")

    assert get_error(response) == (422, "invalid_input")


async def test_a_new_member_finds_an_earlier_message_nowhere(server, ana, group_id):
    parent = await ana.send_text(group_id, "The password is swordfish")
    newcomer = await server.create_friend(ana)
    device = await newcomer.connect()
    await ana.call("POST", f"/conversations/{group_id}/members", {"userId": newcomer.id})

    await ana.send_text(group_id, "Thanks", parentId=parent["id"])
    await ana.call("PUT", f"/messages/{parent['id']}/reaction", {"emoji": "🔥"})

    paths = [
        "/conversations",
        f"/conversations/{group_id}/messages?around=1",
        f"/conversations/{group_id}/messages?afterRevision=0",
        f"/messages/{parent['id']}",
        "/search?q=password",
    ]
    bodies = [(await newcomer.request("GET", path)).text for path in paths]
    await device.flush()
    assert "swordfish" not in repr([bodies, device.events])
