"""Reads Editions, resolving their messages under the access rule."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from murmo.conversations.models import Conversation
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.editions.events import EDITION_OPENED
from murmo.editions.models import Edition
from murmo.editions.schemas import (
    EditionEvent,
    EditionPage,
    EditionResponse,
    Highlight,
    TimelineEntry,
    TopMoment,
    TopParticipant,
)
from murmo.engines.emotion import Emotion
from murmo.messages.access import select_readable_messages
from murmo.messages.enrichment import queue_history_translations
from murmo.messages.models import Message
from murmo.messages.schemas import MessageResponse
from murmo.moderation.models import Block
from murmo.moderation.queries import has_blocked
from murmo.profiles.queries import get_own_profile, list_users


async def resolve_messages(
    transaction: Transaction, editions: Sequence[Edition], user_id: UUID
) -> dict[UUID, Highlight]:
    """Return the Editions' messages that the user can still read, with their group names."""
    message_ids: set[UUID] = set()
    for edition in editions:
        message_ids.update(edition.highlight_ids)
        message_ids.update(UUID(moment["messageId"]) for moment in edition.top_moments)
    result = await transaction.session.execute(
        select_readable_messages(user_id)
        .add_columns(Conversation.name)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(Message.id.in_(message_ids), Message.deleted_at.is_(None))
        .where(~has_blocked(user_id, Message.sender_id))
    )
    rows = result.all()
    viewer = await get_own_profile(transaction, user_id)
    await queue_history_translations(transaction, [message for message, _ in rows], viewer)
    return {
        message.id: Highlight(message=MessageResponse.model_validate(message), group_name=name)
        for message, name in rows
    }


def has_words(message: MessageResponse) -> bool:
    """False for a voice message that is being transcribed again, or that then had no speech."""
    return bool(message.text or message.transcript)


def create_response(
    edition: Edition, resolved: Mapping[UUID, Highlight], blocked_ids: Collection[UUID]
) -> EditionResponse:
    participants = [TopParticipant.model_validate(item) for item in edition.top_participants]
    highlights = [resolved[key] for key in edition.highlight_ids if key in resolved]
    return EditionResponse(
        id=edition.id,
        user_id=edition.user_id,
        week_start=edition.week_start,
        message_count=edition.message_count,
        own_message_count=edition.own_message_count,
        voice_count=edition.voice_count,
        voice_seconds=edition.voice_seconds,
        top_moments=[
            TopMoment(message=item.message, reply_count=moment["replyCount"])
            for moment in edition.top_moments
            if (item := resolved.get(UUID(moment["messageId"])))
        ],
        top_participants=[item for item in participants if item.user_id not in blocked_ids],
        emotion_timeline=[TimelineEntry.model_validate(item) for item in edition.emotion_timeline],
        emotion_shares={Emotion(name): share for name, share in edition.emotion_shares.items()},
        highlights=[item for item in highlights if has_words(item.message)],
        is_new=edition.opened_at is None,
        created_at=edition.created_at,
    )


async def list_editions(
    transaction: Transaction, *, user_id: UUID, before: date | None, limit: int
) -> EditionPage:
    result = await transaction.session.scalars(
        select(Edition)
        .where(Edition.user_id == user_id, Edition.week_start < (before or date.max))
        .order_by(Edition.week_start.desc())
        .limit(limit + 1)
    )
    rows = result.all()
    editions = rows[:limit]
    resolved = await resolve_messages(transaction, editions, user_id)
    blocked_ids = set(
        await transaction.session.scalars(
            select(Block.blocked_id).where(Block.blocker_id == user_id)
        )
    )
    items = [create_response(edition, resolved, blocked_ids) for edition in editions]
    user_ids = {item.message.sender_id for item in resolved.values()}
    user_ids.update(participant.user_id for item in items for participant in item.top_participants)
    return EditionPage(
        items=items,
        next_cursor=editions[-1].week_start.isoformat() if len(rows) > limit else None,
        users=await list_users(transaction, user_ids),
    )


async def mark_opened(transaction: Transaction, edition_id: UUID, *, user_id: UUID) -> None:
    edition = await transaction.session.get(Edition, edition_id)
    if edition is None or edition.user_id != user_id:
        raise NotFoundError(f"Edition {edition_id} does not exist.")
    if edition.opened_at is None:
        edition.opened_at = transaction.get_time()
        transaction.emit(EDITION_OPENED, EditionEvent(edition_id=edition_id), to=[user_id])
