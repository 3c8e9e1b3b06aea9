"""Appends and revises messages under the conversation lock, and tells their readers."""

from uuid import UUID

from sqlalchemy import select

from murmo.conversations.locking import LockedConversation, find_and_lock_conversation
from murmo.core.context import Transaction
from murmo.core.events import ServerEvent
from murmo.messages.events import MESSAGE_DELETED, MESSAGE_NEW, MESSAGE_UPDATE
from murmo.messages.models import Message, MessageKind
from murmo.messages.schemas import MessageResponse, SystemEvent


def emit_to_readers(
    transaction: Transaction,
    conversation: LockedConversation,
    event: ServerEvent[MessageResponse],
    message: Message,
) -> MessageResponse:
    response = MessageResponse.model_validate(message)
    reader_ids = [reader.user_id for reader in conversation.get_readers(message.sequence)]
    transaction.emit(event, response, to=reader_ids)
    return response


async def append_message(
    transaction: Transaction, conversation: LockedConversation, message: Message
) -> MessageResponse:
    conversation.row.last_sequence += 1
    conversation.row.last_message_at = transaction.get_time()
    message.conversation_id = conversation.row.id
    message.sequence = conversation.row.last_sequence
    message.revision = conversation.take_next_revision()
    message.created_at = conversation.row.last_message_at
    transaction.session.add(message)
    await transaction.session.flush()
    return emit_to_readers(transaction, conversation, MESSAGE_NEW, message)


async def post_system_message(
    transaction: Transaction,
    conversation: LockedConversation,
    event: SystemEvent,
    *,
    actor_id: UUID,
) -> None:
    system_event = event.model_dump(mode="json", exclude_none=True)
    message = Message(kind=MessageKind.SYSTEM, sender_id=actor_id, system_event=system_event)
    await append_message(transaction, conversation, message)


def publish_change(
    transaction: Transaction, conversation: LockedConversation, message: Message
) -> MessageResponse:
    """Give a changed message the next revision."""
    message.revision = conversation.take_next_revision()
    event = MESSAGE_UPDATE if message.deleted_at is None else MESSAGE_DELETED
    return emit_to_readers(transaction, conversation, event, message)


async def lock_message(
    transaction: Transaction, *, conversation_id: UUID, message_id: UUID
) -> tuple[LockedConversation, Message] | None:
    """Return the message's current state, or None if its conversation was deleted."""
    conversation = await find_and_lock_conversation(transaction, conversation_id)
    if conversation is None:
        return None
    messages = await transaction.session.scalars(
        select(Message).where(Message.id == message_id).execution_options(populate_existing=True)
    )
    return conversation, messages.one()
