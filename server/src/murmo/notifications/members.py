"""What the notifications of messages and of calls share."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, select

from murmo.conversations.models import Conversation, Membership
from murmo.core.context import Transaction
from murmo.moderation.queries import has_blocked
from murmo.notifications.texts import format_title
from murmo.profiles.models import Profile


async def list_recipients(
    transaction: Transaction,
    *conditions: SQLColumnExpression[bool],
    conversation_id: UUID,
    sender_id: UUID,
) -> list[Profile]:
    """The other members who have neither muted the conversation nor blocked the sender."""
    recipients = await transaction.session.scalars(
        select(Profile)
        .join(Membership)
        .where(
            Membership.conversation_id == conversation_id,
            Membership.user_id != sender_id,
            ~Membership.muted,
            ~has_blocked(Membership.user_id, sender_id),
            *conditions,
        )
    )
    return list(recipients)


async def find_title(
    transaction: Transaction, *, conversation_id: UUID, sender_id: UUID
) -> str | None:
    """Return None if the sender has deleted their account."""
    group_name = select(Conversation.name).where(Conversation.id == conversation_id)
    result = await transaction.session.execute(
        select(Profile.display_name, group_name.scalar_subquery()).where(Profile.id == sender_id)
    )
    names = result.one_or_none()
    return None if names is None else format_title(*names)
