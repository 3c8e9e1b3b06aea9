"""The access rule: a member reads the messages sent since they last joined."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from murmo.conversations.models import Membership
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.messages.models import Message


def is_readable_by_member() -> ColumnElement[bool]:
    """The join condition between a message and the memberships that may read it."""
    return and_(
        Message.conversation_id == Membership.conversation_id,
        Message.sequence >= Membership.first_sequence,
    )


def select_readable_messages(user_id: UUID) -> Select[Message]:
    return (
        select(Message)
        .join(Membership, is_readable_by_member())
        .where(Membership.user_id == user_id)
    )


async def get_readable_message(
    transaction: Transaction, message_id: UUID, *, user_id: UUID
) -> Message:
    message = await transaction.session.scalar(
        select_readable_messages(user_id).where(Message.id == message_id)
    )
    if message is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    return message
