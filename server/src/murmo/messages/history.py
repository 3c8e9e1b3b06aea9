"""Reads pages of a conversation's messages."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from murmo.conversations.models import Conversation, Membership
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.messages.access import get_readable_message, select_readable_messages
from murmo.messages.enrichment import queue_history_translations
from murmo.messages.models import Message
from murmo.messages.schemas import MessagePage, MessagePageQuery, MessageResponse
from murmo.profiles.models import Profile
from murmo.profiles.queries import get_own_profile, list_users


def collect_user_ids(messages: Iterable[MessageResponse]) -> set[UUID]:
    """Return everyone whom a reader must name to show `messages`."""
    user_ids = set()
    for message in messages:
        user_ids.add(message.sender_id)
        if message.system_event and message.system_event.user_id:
            user_ids.add(message.system_event.user_id)
    return user_ids


def get_sequence_range(query: MessagePageQuery, readable: range) -> range:
    """Sequences have no gaps, so a page is a range of them."""
    if query.after is not None:
        start = max(query.after + 1, readable.start)
        return range(start, min(start + query.limit, readable.stop))
    if query.around is not None:
        stop = max(query.around - query.limit // 2, readable.start) + query.limit
    else:
        stop = readable.stop if query.before is None else query.before
    stop = min(stop, readable.stop)
    return range(max(stop - query.limit, readable.start), stop)


async def list_missing_parents(
    transaction: Transaction, messages: Sequence[Message], user_id: UUID
) -> Sequence[Message]:
    parent_ids = {message.parent_id for message in messages if message.parent_id}
    missing_ids = parent_ids - {message.id for message in messages}
    if not missing_ids:
        return []
    statement = select_readable_messages(user_id).where(Message.id.in_(missing_ids))
    return (await transaction.session.scalars(statement)).all()


async def list_messages(
    transaction: Transaction, conversation_id: UUID, query: MessagePageQuery, *, user_id: UUID
) -> MessagePage:
    result = await transaction.session.execute(
        select(
            Conversation.revision, Membership.first_sequence, Conversation.last_sequence, Profile
        )
        .join_from(Membership, Conversation, Conversation.id == Membership.conversation_id)
        .join(Profile, Profile.id == Membership.user_id)
        .where(Membership.conversation_id == conversation_id, Membership.user_id == user_id)
    )
    if (row := result.first()) is None:
        raise NotFoundError(f"User {user_id} is in no conversation {conversation_id}.")
    revision, first_sequence, last_sequence, viewer = row
    readable = select_readable_messages(user_id).where(Message.conversation_id == conversation_id)

    if query.after_revision is not None:
        statement = readable.where(Message.revision > query.after_revision).order_by(
            Message.revision
        )
        changes = (await transaction.session.scalars(statement.limit(query.limit + 1))).all()
        messages = changes[: query.limit]
        has_older, has_newer = False, len(changes) > query.limit
        next_cursor = messages[-1].revision if has_newer else None
    else:
        page = get_sequence_range(query, range(first_sequence, last_sequence + 1))
        statement = readable.where(Message.sequence > page.start - 1, Message.sequence < page.stop)
        messages = (await transaction.session.scalars(statement.order_by(Message.sequence))).all()
        has_older, has_newer = page.start > first_sequence, page.stop <= last_sequence
        if query.after is not None:
            next_cursor = page.stop - 1 if has_newer else None
        else:
            next_cursor = page.start if has_older else None

    parents = await list_missing_parents(transaction, messages, user_id)
    await queue_history_translations(transaction, [*messages, *parents], viewer)
    items = [MessageResponse.model_validate(message) for message in messages]
    parent_items = [MessageResponse.model_validate(parent) for parent in parents]
    return MessagePage(
        items=items,
        next_cursor=None if next_cursor is None else str(next_cursor),
        has_older=has_older,
        has_newer=has_newer,
        revision=revision,
        parents=parent_items,
        users=await list_users(transaction, collect_user_ids([*items, *parent_items])),
    )


async def read_message(
    transaction: Transaction, message_id: UUID, *, user_id: UUID
) -> MessageResponse:
    message = await get_readable_message(transaction, message_id, user_id=user_id)
    viewer = await get_own_profile(transaction, user_id)
    await queue_history_translations(transaction, [message], viewer)
    return MessageResponse.model_validate(message)


async def get_audio_key(transaction: Transaction, message_id: UUID, *, user_id: UUID) -> str:
    message = await get_readable_message(transaction, message_id, user_id=user_id)
    if message.audio_key is None:
        raise NotFoundError(f"Message {message_id} has no recording.")
    return message.audio_key
