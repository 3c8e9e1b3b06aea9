"""Appends and revises messages under the conversation lock, and tells their readers."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm.attributes import set_committed_value

from murmo.conversations.locking import LockedConversation, find_and_lock_conversation
from murmo.conversations.models import Conversation
from murmo.core.context import Transaction
from murmo.core.events import ServerEvent
from murmo.messages.events import MESSAGE_DELETED, MESSAGE_NEW, MESSAGE_UPDATE
from murmo.messages.models import Message, MessageKind
from murmo.messages.schemas import MessageResponse, SystemEvent

COLUMN_NAMES = Message.__table__.columns.keys()

# Every message runs this. It inserts and advances the conversation in one round trip.
INSERTED = (
    insert(Message)
    .values({name: bindparam(f"new_{name}") for name in COLUMN_NAMES})
    .returning(Message.conversation_id, Message.sequence, Message.revision, Message.created_at)
    .cte()
)
APPEND_MESSAGE = (
    update(Conversation)
    .where(Conversation.id == INSERTED.c.conversation_id)
    .values(
        last_sequence=INSERTED.c.sequence,
        revision=INSERTED.c.revision,
        last_message_at=INSERTED.c.created_at,
    )
)


def create_blank_message(sender_id: UUID) -> Message:
    return Message(
        id=uuid4(),
        sender_id=sender_id,
        reactions={},
        translations={},
        synthesized=False,
        transcript_corrected=False,
        emotion_overridden=False,
        content_version=0,
    )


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
    """Store a message from `create_blank_message`. It does not join the session."""
    row = conversation.row
    message.conversation_id = row.id
    message.sequence = row.last_sequence + 1
    message.revision = row.revision + 1
    message.created_at = transaction.get_time()
    values = {f"new_{name}": getattr(message, name) for name in COLUMN_NAMES}
    counters = {
        "last_sequence": message.sequence,
        "revision": message.revision,
        "last_message_at": message.created_at,
    }
    await transaction.session.flush()
    connection = await transaction.session.connection()
    await connection.execute(APPEND_MESSAGE, values)
    for name, value in counters.items():
        set_committed_value(row, name, value)
    return emit_to_readers(transaction, conversation, MESSAGE_NEW, message)


async def post_system_message(
    transaction: Transaction,
    conversation: LockedConversation,
    event: SystemEvent,
    *,
    actor_id: UUID,
) -> None:
    message = create_blank_message(actor_id)
    message.kind = MessageKind.SYSTEM
    message.system_event = event.model_dump(mode="json", exclude_none=True)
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
