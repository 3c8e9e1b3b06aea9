"""Each test starts other work while a deletion holds its first locks, and then finishes it."""

import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import text

from murmo.accounts.deletion import delete_account
from murmo.profiles.models import Profile
from tests.support.clients import get_error
from tests.support.waiting import wait_until

HAS_BLOCKED_QUERY = text(
    "SELECT count(*) > 0 FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@asynccontextmanager
async def pause_deletion(server, user):
    async with server.context.begin() as transaction:
        await transaction.session.get(Profile, UUID(user.id), with_for_update=True)
        yield
        await wait_until(lambda: server.query_scalar(HAS_BLOCKED_QUERY))
        await delete_account(transaction, UUID(user.id), erase_messages=False)


async def test_adding_a_former_member_who_is_being_deleted_is_refused(server, ana, ben, group_id):
    path = f"/conversations/{group_id}/members"
    await ben.call("DELETE", f"{path}/{ben.id}")

    async with pause_deletion(server, ben):
        response = asyncio.create_task(ana.request("POST", path, json={"userId": ben.id}))

    assert get_error(await response) == (403, "not_friends")


async def test_a_user_who_is_being_deleted_creates_no_group(server, ana):
    body = {"name": "Lisbon trip", "memberIds": []}

    async with pause_deletion(server, ana):
        response = asyncio.create_task(ana.request("POST", "/conversations", json=body))

    assert get_error(await response) == (404, "profile_required")
