"""Reads conversations as one member sees them. A list of any length takes one query."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, ScalarSelect, Select, and_, case, false, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from murmo.conversations.models import Conversation, Membership
from murmo.conversations.schemas import ConversationResponse
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.engines.emotion import Emotion
from murmo.messages.access import is_readable_by_member
from murmo.messages.models import Message, MessageKind
from murmo.messages.schemas import MessageResponse
from murmo.moderation.queries import has_blocked
from murmo.profiles.models import Profile

MAX_UNREAD_COUNT = 1000
EMOTION_WINDOW_SIZE = 5

IS_HIDDEN = func.coalesce(Membership.hidden_at_sequence >= Conversation.last_sequence, false())
IS_FROM_BLOCKED_SENDER = has_blocked(Membership.user_id, Message.sender_id)


def select_unread_count() -> ScalarSelect[int]:
    unread_messages = (
        select(Message.id)
        .where(
            is_readable_by_member(),
            Message.sequence > Membership.last_read_sequence,
            Message.sender_id != Membership.user_id,
            Message.kind != MessageKind.SYSTEM,
            Message.deleted_at.is_(None),
            ~IS_FROM_BLOCKED_SENDER,
        )
        .limit(MAX_UNREAD_COUNT)
        .correlate(Membership)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


def select_current_emotion() -> ScalarSelect[Emotion]:
    """System, deleted and pending messages have no emotion, so the window skips them."""
    window = (
        select(Message.emotion, Message.sequence)
        .where(is_readable_by_member(), Message.emotion.is_not(None), ~IS_FROM_BLOCKED_SENDER)
        .order_by(Message.sequence.desc())
        .limit(EMOTION_WINDOW_SIZE)
        .correlate(Membership)
        .subquery()
    )
    return (
        select(window.c.emotion)
        .where(window.c.emotion != Emotion.NEUTRAL)
        .order_by(window.c.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )


def select_member_ids() -> ScalarSelect[Sequence[UUID]]:
    member = aliased(Membership)
    ordered_ids = aggregate_order_by(member.user_id, member.first_sequence, member.slot)
    return (
        select(func.array_agg(ordered_ids))
        .where(member.conversation_id == Conversation.id)
        .scalar_subquery()
    )


def select_others_read_sequence() -> ScalarSelect[int]:
    other, other_profile = aliased(Membership), aliased(Profile)
    return (
        select(func.max(other.last_read_sequence))
        .join(other_profile, other_profile.id == other.user_id)
        .where(
            other.conversation_id == Conversation.id,
            other.user_id != Membership.user_id,
            other.last_read_sequence >= other.first_sequence,
            other_profile.read_receipts,
        )
        .scalar_subquery()
    )


@cache
def select_conversations() -> Select[*tuple[Any, ...]]:
    """One row per membership, for `create_conversation_response`."""
    return (
        select(
            Conversation,
            Membership,
            Message,
            IS_HIDDEN.label("hidden"),
            select_member_ids().label("member_ids"),
            select_unread_count().label("unread_count"),
            select_current_emotion().label("emotion"),
            case((Profile.read_receipts, select_others_read_sequence())).label("others_read"),
        )
        .join_from(Membership, Conversation, Conversation.id == Membership.conversation_id)
        .join(Profile, Profile.id == Membership.user_id)
        .outerjoin(
            Message, and_(is_readable_by_member(), Message.sequence == Conversation.last_sequence)
        )
    )


def create_conversation_response(row: Row[*tuple[Any, ...]]) -> ConversationResponse:
    conversation: Conversation = row.Conversation
    membership: Membership = row.Membership
    return ConversationResponse(
        id=conversation.id,
        kind=conversation.kind,
        name=conversation.name,
        owner_id=conversation.owner_id,
        member_ids=row.member_ids,
        pinned=membership.pinned,
        muted=membership.muted,
        hidden=row.hidden,
        unread_count=row.unread_count,
        emotion=row.emotion or Emotion.NEUTRAL,
        last_message=row.Message and MessageResponse.model_validate(row.Message),
        first_sequence=membership.first_sequence,
        last_sequence=conversation.last_sequence,
        last_read_sequence=membership.last_read_sequence,
        others_read_sequence=row.others_read or 0,
        revision=conversation.revision,
        created_at=conversation.created_at,
        last_message_at=conversation.last_message_at,
    )


async def get_conversation(
    transaction: Transaction, conversation_id: UUID, *, user_id: UUID
) -> ConversationResponse:
    result = await transaction.session.execute(
        select_conversations()
        .where(Membership.conversation_id == conversation_id, Membership.user_id == user_id)
        .execution_options(populate_existing=True)
    )
    if (row := result.first()) is None:
        raise NotFoundError(f"User {user_id} is in no conversation {conversation_id}.")
    return create_conversation_response(row)


async def list_contact_ids(transaction: Transaction, user_id: UUID) -> Sequence[UUID]:
    """Return everyone else who shares a conversation with the user."""
    own_conversation_ids = select(Membership.conversation_id).where(Membership.user_id == user_id)
    contact_ids = await transaction.session.scalars(
        select(Membership.user_id)
        .where(Membership.conversation_id.in_(own_conversation_ids.correlate(None)))
        .where(Membership.user_id != user_id)
        .distinct()
    )
    return contact_ids.all()
