"""Who is notified of a message, and in which words."""

from sqlalchemy import select

from murmo.conversations.models import Membership
from murmo.core.context import Transaction
from murmo.core.push import MessagePushData, PushNotification
from murmo.messages.access import is_readable_by_member
from murmo.messages.models import Message
from murmo.notifications.jobs import MessageArguments
from murmo.notifications.members import find_title, list_recipients
from murmo.notifications.texts import create_excerpt, get_texts
from murmo.profiles.models import Profile


def create_message_body(message: Message, recipient: Profile) -> str:
    translations = message.translations if recipient.auto_translate else {}
    text = translations.get(recipient.language) or message.content
    return create_excerpt(text) if text else get_texts(recipient.language).voice_message


async def build_message_notifications(
    transaction: Transaction, arguments: MessageArguments
) -> list[PushNotification]:
    message = await transaction.session.get(Message, arguments.message_id)
    if message is None or message.deleted_at is not None:
        return []
    ids = {"conversation_id": message.conversation_id, "sender_id": message.sender_id}
    title = await find_title(transaction, **ids)
    if title is None:
        return []
    recipients = await list_recipients(
        transaction,
        Profile.notify_messages,
        select(Message).where(Message.id == message.id, is_readable_by_member()).exists(),
        Membership.last_read_sequence < message.sequence,
        **ids,
    )
    data = MessagePushData(message_id=message.id, sequence=message.sequence, **ids)
    return [
        PushNotification(
            collapse_id=message.id,
            recipient_id=recipient.id,
            title=title,
            body=create_message_body(message, recipient),
            data=data,
        )
        for recipient in recipients
    ]
