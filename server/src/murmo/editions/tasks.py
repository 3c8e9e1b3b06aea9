"""The sweep that builds every Edition that is due, including those missed during downtime."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from murmo.core.context import Context
from murmo.core.worker import Sweep
from murmo.editions.building import build_editions
from murmo.editions.models import EditionSchedule
from murmo.editions.weeks import DAYS_PER_WEEK, Week
from murmo.profiles.models import Profile

logger = structlog.get_logger()

BATCH_SIZE = 50
"""Small enough that a batch does not hold up message delivery on the event loop."""
MAX_UTC_OFFSET = timedelta(hours=14)


async def list_due_weeks(context: Context) -> list[Week]:
    now = context.services.get_time()
    latest_start = (now + MAX_UTC_OFFSET - timedelta(days=DAYS_PER_WEEK)).date()
    async with context.begin() as transaction:
        rows = await transaction.session.execute(
            select(EditionSchedule.week_start, Profile.time_zone)
            .join(Profile)
            .where(EditionSchedule.week_start <= latest_start)
            .distinct()
        )
    weeks = [Week(week_start, time_zone) for week_start, time_zone in rows]
    return [week for week in weeks if week.due_at <= now]


async def list_waiting_user_ids(context: Context, week: Week) -> Sequence[UUID]:
    async with context.begin() as transaction:
        user_ids = await transaction.session.scalars(
            select(EditionSchedule.user_id)
            .join(Profile)
            .where(EditionSchedule.week_start == week.start, Profile.time_zone == week.time_zone)
        )
        return user_ids.all()


async def build_batch(context: Context, user_ids: Sequence[UUID], week: Week) -> int:
    """If the batch fails, build its users one by one, so that one's failure stops nobody else."""
    try:
        async with context.begin() as transaction:
            return await build_editions(transaction, user_ids, week)
    except Exception:
        if len(user_ids) == 1:
            logger.exception("edition_failed", user_id=str(user_ids[0]))
            return 0
    return sum([await build_batch(context, [user_id], week) for user_id in user_ids])


async def build_due_editions(context: Context) -> None:
    """Each pass advances every due user by one week. It ends when a pass advances nobody."""
    advanced_count = 1
    while advanced_count:
        advanced_count = 0
        for week in await list_due_weeks(context):
            user_ids = await list_waiting_user_ids(context, week)
            for start in range(0, len(user_ids), BATCH_SIZE):
                batch = user_ids[start : start + BATCH_SIZE]
                advanced_count += await build_batch(context, batch, week)


SWEEPS = [Sweep(build_due_editions, timedelta(seconds=30))]
