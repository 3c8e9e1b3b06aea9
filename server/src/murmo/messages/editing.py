"""Changes that members make to a sent message."""

from uuid import UUID

from sqlalchemy import delete, select

from murmo.conversations.direct import require_reachable_peer
from murmo.conversations.locking import LockedConversation
from murmo.core.context import Transaction
from murmo.core.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from murmo.editions.building import recompute_edition_emotions
from murmo.engines.emotion import Emotion
from murmo.messages.access import get_readable_message
from murmo.messages.enrichment import clear_enrichment, enrich_inline, queue_enrichment
from murmo.messages.models import Message, MessageKind, TranscriptStatus
from murmo.messages.schemas import MessageResponse
from murmo.messages.timeline import lock_message, publish_change
from murmo.messages.transcription import finish_transcription, start_transcription
from murmo.notifications.jobs import queue_message_notification
from murmo.summaries.models import Summary


async def lock_readable_message(
    transaction: Transaction, message_id: UUID, user_id: UUID
) -> tuple[LockedConversation, Message]:
    message = await get_readable_message(transaction, message_id, user_id=user_id)
    locked = await lock_message(
        transaction, conversation_id=message.conversation_id, message_id=message_id
    )
    # The user may have left, or left and joined again, before the lock was held.
    readers = locked[0].get_readers(message.sequence) if locked else []
    if locked is None or all(reader.user_id != user_id for reader in readers):
        raise NotFoundError(f"Message {message_id} does not exist.")
    if message.kind is MessageKind.SYSTEM:
        raise ForbiddenError(f"Message {message_id} is a system message.")
    return locked


def require_sender(message: Message, user_id: UUID) -> None:
    if message.sender_id != user_id:
        raise ForbiddenError(
            f"Only the sender may change message {message.id}.", code=ErrorCode.NOT_SENDER
        )


def require_not_deleted(message: Message) -> None:
    if message.deleted_at is not None:
        raise NotFoundError(f"Message {message.id} was deleted.")


def require_recording(message: Message) -> None:
    require_not_deleted(message)
    if message.audio_key is None:
        raise InvalidInputError(f"Message {message.id} has no recording.")


async def delete_quoting_summaries(
    transaction: Transaction, conversation: LockedConversation, bullet: dict[str, str]
) -> None:
    """Delete the summaries that have a bullet with all the JSON fields in `bullet`."""
    await transaction.session.execute(
        delete(Summary).where(
            Summary.conversation_id == conversation.row.id, Summary.bullets.contains([bullet])
        )
    )


def erase_message(
    transaction: Transaction, conversation: LockedConversation, message: Message
) -> MessageResponse:
    if message.audio_key is not None:
        transaction.delete_file(message.audio_key)
    message.deleted_at = transaction.get_time()
    message.text = message.transcript = message.source_language = None
    message.audio_key = message.duration_ms = message.waveform = message.filter = None
    message.transcript_status = message.transcript_deadline = None
    message.transcript_corrected = message.emotion_overridden = False
    message.reactions = {}
    clear_enrichment(message)
    return publish_change(transaction, conversation, message)


async def delete_message(
    transaction: Transaction, message_id: UUID, *, user_id: UUID
) -> MessageResponse:
    conversation, message = await lock_readable_message(transaction, message_id, user_id)
    require_sender(message, user_id)
    if message.deleted_at is not None:
        return MessageResponse.model_validate(message)
    await delete_quoting_summaries(transaction, conversation, {"messageId": str(message.id)})
    response = erase_message(transaction, conversation, message)
    await recompute_edition_emotions(transaction, message)
    return response


async def erase_sent_messages(
    transaction: Transaction, conversation: LockedConversation, sender_id: UUID
) -> None:
    await delete_quoting_summaries(transaction, conversation, {"senderId": str(sender_id)})
    messages = await transaction.session.scalars(
        select(Message).where(
            Message.conversation_id == conversation.row.id,
            Message.sender_id == sender_id,
            Message.kind != MessageKind.SYSTEM,
            Message.deleted_at.is_(None),
        )
    )
    for message in messages:
        erase_message(transaction, conversation, message)


def replace_reaction(message: Message, user_id: UUID, emoji: str | None) -> None:
    """A user has at most one reaction on a message. None removes it."""
    reactions = {key: value for key, value in message.reactions.items() if key != str(user_id)}
    if emoji is not None:
        reactions[str(user_id)] = emoji
    message.reactions = reactions


async def set_reaction(
    transaction: Transaction, message_id: UUID, emoji: str | None, *, user_id: UUID
) -> MessageResponse:
    conversation, message = await lock_readable_message(transaction, message_id, user_id)
    require_not_deleted(message)
    if emoji is not None:
        require_reachable_peer(conversation)
    replace_reaction(message, user_id, emoji)
    return publish_change(transaction, conversation, message)


async def erase_reactions(
    transaction: Transaction, conversation: LockedConversation, user_id: UUID
) -> None:
    messages = await transaction.session.scalars(
        select(Message).where(
            Message.conversation_id == conversation.row.id, Message.reactions.has_key(str(user_id))
        )
    )
    for message in messages:
        replace_reaction(message, user_id, None)
        publish_change(transaction, conversation, message)


async def override_emotion(
    transaction: Transaction, message_id: UUID, emotion: Emotion, *, user_id: UUID
) -> MessageResponse:
    conversation, message = await lock_readable_message(transaction, message_id, user_id)
    require_sender(message, user_id)
    require_not_deleted(message)
    message.emotion = emotion
    message.emotion_score = 1.0
    message.emotion_overridden = True
    response = publish_change(transaction, conversation, message)
    await recompute_edition_emotions(transaction, message)
    return response


async def correct_transcript(
    transaction: Transaction, message_id: UUID, transcript: str, *, user_id: UUID
) -> MessageResponse:
    conversation, message = await lock_readable_message(transaction, message_id, user_id)
    require_sender(message, user_id)
    require_recording(message)
    # A correction delivers new words, as a send does.
    require_reachable_peer(conversation)
    await delete_quoting_summaries(transaction, conversation, {"messageId": str(message.id)})
    was_pending = message.transcript_status is TranscriptStatus.PENDING
    clear_enrichment(message)
    finish_transcription(message, TranscriptStatus.DONE)
    message.transcript = transcript
    message.transcript_corrected = True
    message.source_language = transaction.context.services.inference.detect_language(
        transcript, message.source_language or conversation.get_member(user_id).language
    )
    enrich_inline(message, transcript)
    await queue_enrichment(transaction, message, conversation.get_readers(message.sequence))
    if was_pending:
        await queue_message_notification(transaction, message.id)
    return publish_change(transaction, conversation, message)


async def transcribe_again(
    transaction: Transaction, message_id: UUID, language: str | None, *, user_id: UUID
) -> MessageResponse:
    """Any reader may retry a transcript that is missing. Only the sender chooses a `language`."""
    context = transaction.context
    rate = context.settings.rate_limits.transcriptions_per_account
    await context.rate_limiter.consume(rate, key=f"transcriptions:{user_id}")
    conversation, message = await lock_readable_message(transaction, message_id, user_id)
    require_recording(message)
    # A retry keeps `content_version`, so a job that only missed its deadline still delivers.
    if language is not None:
        require_sender(message, user_id)
        await delete_quoting_summaries(transaction, conversation, {"messageId": str(message.id)})
        clear_enrichment(message)
    elif message.transcript_status in (TranscriptStatus.PENDING, TranscriptStatus.DONE):
        return MessageResponse.model_validate(message)
    language = language or message.source_language or conversation.get_member(user_id).language
    was_pending = message.transcript_status is TranscriptStatus.PENDING
    await start_transcription(transaction, message, language)
    if was_pending and message.transcript_status is not TranscriptStatus.PENDING:
        await queue_message_notification(transaction, message.id)
    return publish_change(transaction, conversation, message)
