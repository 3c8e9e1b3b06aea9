import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from murmo.editions import building
from murmo.editions.tasks import build_due_editions
from tests.editions.times import NEXT_MONDAY, WEDNESDAY, build_at, list_editions, set_time


async def create_writer(server, time_zone):
    """Return a user and a group of their own."""
    user = await server.create_user(timeZone=time_zone)
    return user, await server.create_group(user)


@pytest.mark.parametrize(
    ("time_zone", "week_start", "due_at"),
    [
        ("UTC", "2027-01-04", "2027-01-11T06:00Z"),
        ("America/New_York", "2027-03-08", "2027-03-15T10:00Z"),
        ("Europe/Berlin", "2027-10-25", "2027-11-01T05:00Z"),
        ("Asia/Kolkata", "2027-01-04", "2027-01-11T00:30Z"),
        ("Pacific/Kiritimati", "2027-01-04", "2027-01-10T16:00Z"),
    ],
)
async def test_an_edition_is_due_on_monday_at_six_local_time(server, time_zone, week_start, due_at):
    set_time(server, f"{week_start}T18:00Z")
    user, group_id = await create_writer(server, time_zone)
    await user.send_text(group_id)
    due_time = datetime.fromisoformat(due_at)

    early = await build_at(user, due_time - timedelta(minutes=5))
    on_time = await build_at(user, due_time)

    assert early == []
    assert [edition["weekStart"] for edition in on_time] == [week_start]


async def test_a_week_with_a_clock_change_ends_at_local_midnight(server):
    set_time(server, "2027-03-14T23:30-04:00")
    user, group_id = await create_writer(server, "America/New_York")
    await user.send_text(group_id)
    set_time(server, "2027-03-15T00:30-04:00")
    await user.send_text(group_id)

    [edition] = await build_at(user, datetime.fromisoformat("2027-03-17T00:00Z"))

    assert edition["messageCount"] == 1


async def test_a_week_without_a_message_has_no_edition(ana, group_id):
    assert await build_at(ana) == []


async def test_weeks_missed_during_downtime_are_built(server, ana, direct_id):
    for week_index in (0, 1, 3):
        server.clock.set_time(WEDNESDAY + timedelta(weeks=week_index))
        await ana.send_text(direct_id)

    editions = await build_at(ana, NEXT_MONDAY + timedelta(weeks=4))

    assert [item["weekStart"] for item in editions] == ["2027-01-25", "2027-01-11", "2027-01-04"]


async def test_concurrent_sweeps_build_one_edition(server, ana, direct_id):
    device = await ana.connect()
    await ana.send_text(direct_id)
    server.clock.set_time(NEXT_MONDAY)

    await asyncio.gather(*(build_due_editions(server.context) for _ in range(3)))

    await device.flush()
    assert len(await list_editions(ana)) == len(device.list_events("edition:new")) == 1


@pytest.mark.parametrize(
    ("first_zone", "second_zone"),
    [("Asia/Tokyo", "America/Los_Angeles"), ("America/Los_Angeles", "Asia/Tokyo")],
)
async def test_a_change_of_zone_counts_every_message_once(server, first_zone, second_zone):
    user, group_id = await create_writer(server, first_zone)
    for time in ("2027-01-10T12:00Z", "2027-01-10T20:00Z", "2027-01-11T09:00Z"):
        set_time(server, time)
        await user.send_text(group_id)
    await build_at(user, NEXT_MONDAY + timedelta(days=1))
    await user.call("PUT", "/profile", {"timeZone": second_zone})

    editions = await build_at(user, NEXT_MONDAY + timedelta(days=8))

    assert sum(edition["messageCount"] for edition in editions) == 3


async def test_one_users_failure_stops_nobody_else(ana, ben, direct_id, monkeypatch):
    await ana.send_text(direct_id)
    create_editions = building.create_editions

    async def fail_for_ana(transaction, schedules, week):
        if UUID(ana.id) in [schedule.user_id for schedule in schedules]:
            raise RuntimeError("The build failed.")
        return await create_editions(transaction, schedules, week)

    monkeypatch.setattr(building, "create_editions", fail_for_ana)

    assert len(await build_at(ben)) == 1
    assert await list_editions(ana) == []
