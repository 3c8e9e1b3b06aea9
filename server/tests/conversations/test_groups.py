import asyncio
from uuid import UUID

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from murmo.conversations.models import MAX_MEMBER_COUNT, Conversation, Membership
from tests.support.clients import get_error


def add_member(owner, group_id, user):
    return owner.request("POST", f"/conversations/{group_id}/members", json={"userId": user.id})


def remove_member(actor, group_id, user):
    return actor.request("DELETE", f"/conversations/{group_id}/members/{user.id}")


async def list_system_events(user, group_id):
    events = [message["systemEvent"] for message in await user.list_messages(group_id)]
    return [(event["type"], event["userId"]) for event in events if event]


async def test_a_new_group_lists_its_members_in_order(ana, ben, cleo, group_id):
    group = await ben.get_conversation(group_id)

    assert (group["ownerId"], group["memberIds"]) == (ana.id, [ana.id, ben.id, cleo.id])


async def test_only_friends_can_be_added(server, ana, group_id):
    response = await add_member(ana, group_id, await server.create_user())

    assert get_error(response) == (403, "not_friends")


async def test_someone_who_blocked_the_owner_cannot_be_added(ana, cleo):
    await cleo.call("PUT", f"/blocks/{ana.id}")

    response = await ana.request(
        "POST", "/conversations", json={"name": "A", "memberIds": [cleo.id]}
    )

    assert get_error(response) == (403, "not_friends")


async def test_every_change_posts_a_system_message(ana, ben, cleo, group_id):
    await ana.call("PATCH", f"/conversations/{group_id}", {"name": "Porto trip"})
    await remove_member(ana, group_id, cleo)
    await add_member(ana, group_id, cleo)
    await remove_member(ana, group_id, ana)

    assert await list_system_events(ben, group_id) == [
        ("group_created", None),
        ("group_renamed", None),
        ("member_removed", cleo.id),
        ("member_added", cleo.id),
        ("member_left", None),
        ("owner_changed", ben.id),
    ]


async def test_a_removed_member_gets_only_the_removal_event_on_each_device(ana, cleo, group_id):
    devices = [await cleo.connect(), await cleo.connect()]

    await remove_member(ana, group_id, cleo)
    await ana.send_text(group_id)

    for device in devices:
        await device.flush()
        assert device.events == [
            ("membership:changed", {"conversationId": group_id, "isMember": False})
        ]


async def test_no_message_follows_its_senders_removal(ana, cleo, group_id):
    sends = [cleo.post_text(group_id) for _ in range(10)]

    await asyncio.gather(*sends[:5], remove_member(ana, group_id, cleo), *sends[5:])

    assert (await ana.list_messages(group_id))[-1]["systemEvent"]["type"] == "member_removed"


async def test_a_member_who_is_added_again_reads_from_then_on(ana, cleo, group_id):
    await ana.send_text(group_id)
    await remove_member(ana, group_id, cleo)

    await add_member(ana, group_id, cleo)

    assert [message["kind"] for message in await cleo.list_messages(group_id)] == ["system"]


async def test_ownership_passes_to_the_member_who_joined_earliest(ana, ben, cleo, group_id):
    await remove_member(ana, group_id, ben)
    await add_member(ana, group_id, ben)

    await remove_member(ana, group_id, ana)

    assert (await ben.get_conversation(group_id))["ownerId"] == cleo.id


async def test_concurrent_departures_leave_one_owner(ana, ben, cleo, group_id):
    await asyncio.gather(remove_member(ana, group_id, ana), remove_member(ben, group_id, ben))

    assert (await cleo.get_conversation(group_id))["ownerId"] == cleo.id


async def test_the_last_member_takes_the_group_and_its_files(server, ana, ben, cleo, group_id):
    files_before = server.list_files()
    recording = await ana.send_voice(group_id)
    await ben.send_text(group_id, parentId=recording["id"])

    for user in (ana, ben, cleo):
        await remove_member(user, group_id, user)

    async with server.context.begin() as transaction:
        assert await transaction.session.get(Conversation, UUID(group_id)) is None
    assert server.list_files() == files_before


async def test_concurrent_adds_stop_at_the_member_limit(server, ana):
    friends = [await server.create_friend(ana) for _ in range(MAX_MEMBER_COUNT + 1)]
    group_id = await server.create_group(ana, *friends[3:])

    responses = await asyncio.gather(*(add_member(ana, group_id, user) for user in friends[:3]))

    assert sorted(map(get_error, responses)) == [(200, None), *[(409, "group_full")] * 2]


async def test_the_database_enforces_the_member_limit(server, ben, group_id):
    statement = update(Membership).where(Membership.user_id == UUID(ben.id))

    with pytest.raises(IntegrityError, match="slot_range"):
        async with server.context.begin() as transaction:
            await transaction.session.execute(statement.values(slot=MAX_MEMBER_COUNT))


async def test_the_database_requires_the_owner_to_be_a_member(server, group_id):
    stranger = await server.create_user()
    statement = update(Conversation).where(Conversation.id == UUID(group_id))

    with pytest.raises(IntegrityError, match="owner_id"):
        async with server.context.begin() as transaction:
            await transaction.session.execute(statement.values(owner_id=UUID(stranger.id)))
