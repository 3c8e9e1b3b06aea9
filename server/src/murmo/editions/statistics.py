"""The queries that aggregate one week for a batch of users. Every row starts with `user_id`."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import ColumnElement, DateTime, Select, SQLColumnExpression, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from murmo.conversations.models import Membership
from murmo.editions.models import Edition, EditionSchedule
from murmo.editions.weeks import DAYS_PER_WEEK, Week
from murmo.engines.emotion import Emotion
from murmo.messages.access import is_readable_by_member
from murmo.messages.models import Message, MessageKind
from murmo.moderation.queries import has_blocked

TOP_MOMENT_COUNT = 5
TOP_PARTICIPANT_COUNT = 3
HIGHLIGHT_COUNT = 3

Statement = Select[*tuple[Any, ...]]

IS_OWN = Message.sender_id == Membership.user_id
IS_VOICE = Message.kind == MessageKind.VOICE


def select_counted_messages() -> Statement:
    """One row for each user and each message that their Editions cover."""
    return (
        select(Membership.user_id)
        .join(Message, is_readable_by_member())
        .where(
            Message.kind != MessageKind.SYSTEM,
            Message.deleted_at.is_(None),
            ~has_blocked(Membership.user_id, Message.sender_id),
        )
    )


def select_week_messages(schedules: Collection[EditionSchedule], week: Week) -> Statement:
    """The messages of these users' next Editions."""
    return (
        select_counted_messages()
        .join(EditionSchedule, EditionSchedule.user_id == Membership.user_id)
        .where(
            Membership.user_id.in_([schedule.user_id for schedule in schedules]),
            # The constant bound lets the index skip earlier weeks.
            Message.created_at >= min(schedule.starts_at for schedule in schedules),
            Message.created_at >= EditionSchedule.starts_at,
            Message.created_at < week.ends_at,
        )
    )


def select_edition_messages(edition: Edition) -> Statement:
    return select_counted_messages().where(
        Membership.user_id == edition.user_id,
        Message.created_at >= edition.starts_at,
        Message.created_at < edition.ends_at,
    )


def select_top_rows(
    statement: Statement, *order: SQLColumnExpression[Any], limit: int
) -> Statement:
    """Keep each user's first `limit` rows, in `order`."""
    rank = func.row_number().over(partition_by=Membership.user_id, order_by=order)
    ranked = statement.add_columns(rank.label("rank")).subquery()
    return select(ranked).where(ranked.c.rank <= limit).order_by(ranked.c.rank)


def select_totals(messages: Statement) -> Statement:
    return messages.add_columns(
        func.count().label("message_count"),
        func.count().filter(IS_OWN).label("own_message_count"),
        func.count().filter(IS_VOICE).label("voice_count"),
        func.coalesce(func.sum(Message.duration_ms), 0).label("voice_ms"),
    ).group_by(Membership.user_id)


def select_top_moments(messages: Statement) -> Statement:
    reply = aliased(Message)
    reply_count = (
        select(func.count())
        .where(reply.parent_id == Message.id, reply.deleted_at.is_(None))
        .scalar_subquery()
    )
    statement = messages.add_columns(Message.id, reply_count.label("reply_count")).where(IS_VOICE)
    return select_top_rows(
        statement, reply_count.desc(), Message.created_at.desc(), limit=TOP_MOMENT_COUNT
    )


def select_top_participants(messages: Statement) -> Statement:
    statement = (
        messages.add_columns(Message.sender_id, func.count().label("message_count"))
        .where(~IS_OWN)
        .group_by(Membership.user_id, Message.sender_id)
    )
    latest_message_at = func.max(Message.created_at)
    return select_top_rows(
        statement, func.count().desc(), latest_message_at.desc(), limit=TOP_PARTICIPANT_COUNT
    )


def select_highlights(messages: Statement) -> Statement:
    """Small talk scores 0, and is never a highlight."""
    statement = messages.add_columns(Message.id).where(Message.highlight_score > 0)
    return select_top_rows(
        statement, Message.highlight_score.desc(), Message.created_at.desc(), limit=HIGHLIGHT_COUNT
    )


def get_day_index(week: Week) -> ColumnElement[int]:
    """0 for Monday. Hours that a change of time zone adds before Monday count as Monday too."""
    day_starts = [week.get_instant(index) for index in range(1, DAYS_PER_WEEK)]
    return func.width_bucket(Message.created_at, literal(day_starts, ARRAY(DateTime(True))))


def select_own_emotions(messages: Statement, week: Week) -> Statement:
    day_index = get_day_index(week).label("day_index")
    emotion = func.coalesce(Message.emotion, Emotion.NEUTRAL).label("detected_emotion")
    # With IS_OWN in the WHERE clause, PostgreSQL may scan all of a sender's messages once for each
    # of their conversations.
    own_count = func.count().filter(IS_OWN)
    return (
        messages.add_columns(day_index, emotion, own_count.label("message_count"))
        .group_by(Membership.user_id, day_index, emotion)
        .having(own_count > 0)
        .order_by(day_index, own_count.desc(), emotion)
    )
