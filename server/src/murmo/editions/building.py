"""Builds one week's Editions for a batch of users, and updates their emotions."""

from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, select

from murmo.core.context import Transaction
from murmo.editions import statistics
from murmo.editions.events import EDITION_NEW
from murmo.editions.models import Edition, EditionSchedule
from murmo.editions.schemas import EditionEvent
from murmo.editions.weeks import DAYS_PER_WEEK, Week
from murmo.engines.emotion import Emotion
from murmo.messages.models import Message
from murmo.notifications.jobs import NOTIFY_EDITIONS, EditionArguments, queue_notification
from murmo.profiles.models import Profile

Rows = Sequence[Row[*tuple[Any, ...]]]


async def fetch_by_user(
    transaction: Transaction, statement: statistics.Statement
) -> defaultdict[UUID, list[Row[*tuple[Any, ...]]]]:
    rows_by_user = defaultdict(list)
    for row in await transaction.session.execute(statement):
        rows_by_user[row.user_id].append(row)
    return rows_by_user


def compute_shares(emotion_rows: Rows) -> dict[str, float]:
    counts: Counter[str] = Counter()
    for row in emotion_rows:
        counts[row.detected_emotion] += row.message_count
    total = counts.total()
    shares = {emotion: count / total for emotion, count in counts.items()}
    return shares or {Emotion.NEUTRAL: 1.0}


def compute_timeline(emotion_rows: Rows, week: Week) -> list[dict[str, Any]]:
    day_totals: Counter[int] = Counter()
    for row in emotion_rows:
        day_totals[row.day_index] += row.message_count
    return [
        {
            "day": week.get_day(row.day_index).isoformat(),
            "emotion": row.detected_emotion,
            "share": row.message_count / day_totals[row.day_index],
        }
        for row in emotion_rows
    ]


async def create_editions(
    transaction: Transaction, schedules: Sequence[EditionSchedule], week: Week
) -> list[Edition]:
    """Return an Edition for each user whose week had a message."""
    messages = statistics.select_week_messages(schedules, week)
    totals = await fetch_by_user(transaction, statistics.select_totals(messages))
    if not totals:
        return []
    moments = await fetch_by_user(transaction, statistics.select_top_moments(messages))
    participants = await fetch_by_user(transaction, statistics.select_top_participants(messages))
    highlights = await fetch_by_user(transaction, statistics.select_highlights(messages))
    emotions = await fetch_by_user(transaction, statistics.select_own_emotions(messages, week))
    start_times = {schedule.user_id: schedule.starts_at for schedule in schedules}
    return [
        Edition(
            id=uuid4(),
            user_id=user_id,
            week_start=week.start,
            starts_at=start_times[user_id],
            ends_at=week.ends_at,
            message_count=total.message_count,
            own_message_count=total.own_message_count,
            voice_count=total.voice_count,
            voice_seconds=round(total.voice_ms / 1000),
            top_moments=[
                {"messageId": str(row.id), "replyCount": row.reply_count}
                for row in moments[user_id]
            ],
            top_participants=[
                {"userId": str(row.sender_id), "count": row.message_count}
                for row in participants[user_id]
            ],
            emotion_timeline=compute_timeline(emotions[user_id], week),
            emotion_shares=compute_shares(emotions[user_id]),
            highlight_ids=[row.id for row in highlights[user_id]],
            created_at=transaction.get_time(),
        )
        for user_id, [total] in totals.items()
    ]


async def build_editions(transaction: Transaction, user_ids: Collection[UUID], week: Week) -> int:
    """Close `week` for these users, and return for how many it was still open.

    The schedule rows are locked and advanced in the same transaction, so each Edition is built
    exactly once however many processes run this.
    """
    # Account deletion locks the profile before its schedule, so this keeps the same order.
    locked_ids = await transaction.session.scalars(
        select(Profile.id)
        .where(Profile.id.in_(user_ids))
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    result = await transaction.session.scalars(
        select(EditionSchedule)
        .where(EditionSchedule.user_id.in_(locked_ids.all()))
        .where(EditionSchedule.week_start == week.start)
        .with_for_update(skip_locked=True)
    )
    schedules = result.all()
    if not schedules:
        return 0
    editions = await create_editions(transaction, schedules, week)
    for edition in editions:
        transaction.session.add(edition)
        transaction.emit(EDITION_NEW, EditionEvent(edition_id=edition.id), to=[edition.user_id])
    if editions:
        arguments = EditionArguments(edition_ids=[edition.id for edition in editions])
        await queue_notification(transaction, NOTIFY_EDITIONS, arguments)
    for schedule in schedules:
        schedule.week_start = week.get_day(DAYS_PER_WEEK)
        schedule.starts_at = week.ends_at
    return len(schedules)


async def recompute_edition_emotions(transaction: Transaction, message: Message) -> None:
    """Update the sender's Edition of `message`, after its emotion changed or was erased."""
    edition = await transaction.session.scalar(
        select(Edition)
        .where(
            Edition.user_id == message.sender_id,
            Edition.starts_at <= message.created_at,
            Edition.ends_at > message.created_at,
        )
        .with_for_update()
    )
    if edition is None:
        return
    sender = await transaction.session.get_one(Profile, message.sender_id)
    week = Week(edition.week_start, sender.time_zone)
    statement = statistics.select_own_emotions(statistics.select_edition_messages(edition), week)
    emotion_rows = (await transaction.session.execute(statement)).all()
    edition.own_message_count = sum(row.message_count for row in emotion_rows)
    edition.emotion_timeline = compute_timeline(emotion_rows, week)
    edition.emotion_shares = compute_shares(emotion_rows)
