from datetime import UTC, datetime

from murmo.editions.tasks import build_due_editions

WEDNESDAY = datetime(2027, 1, 6, 12, tzinfo=UTC)
NEXT_MONDAY = datetime(2027, 1, 11, 6, tzinfo=UTC)


def set_time(server, text):
    server.clock.set_time(datetime.fromisoformat(text))


async def list_editions(user):
    return (await user.call("GET", "/editions"))["items"]


async def build_at(user, time=NEXT_MONDAY):
    """Run the sweep at `time`, and return the user's Editions."""
    user.server.clock.set_time(time)
    await build_due_editions(user.server.context)
    return await list_editions(user)
