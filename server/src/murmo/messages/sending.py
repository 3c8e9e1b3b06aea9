"""Accepts new text and voice messages, from HTTP and sockets alike."""

import asyncio
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import and_, exists, select
from sqlalchemy.exc import IntegrityError

from murmo.conversations.direct import require_reachable_peer
from murmo.conversations.locking import LockedConversation, lock_conversation
from murmo.core.context import Context, Transaction
from murmo.core.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from murmo.media.audio import Recording, convert_recording
from murmo.messages.access import select_readable_messages
from murmo.messages.enrichment import enrich_inline, queue_enrichment
from murmo.messages.models import Message, MessageKind, TranscriptStatus
from murmo.messages.schemas import MessageResponse, SendRequest, SendTextRequest, SendVoiceRequest
from murmo.messages.timeline import append_message, create_blank_message
from murmo.messages.transcription import start_transcription
from murmo.notifications.jobs import queue_message_notification


async def find_duplicate(
    transaction: Transaction, request: SendRequest, sender_id: UUID
) -> MessageResponse | None:
    """Return the message that an earlier attempt with the same client id stored."""
    is_same_attempt = and_(Message.sender_id == sender_id, Message.client_id == request.client_id)
    if not await transaction.session.scalar(select(exists().where(is_same_attempt))):
        return None
    message = await transaction.session.scalar(
        select_readable_messages(sender_id).where(
            is_same_attempt, Message.conversation_id == request.conversation_id
        )
    )
    if message is None:
        raise ConflictError(f"clientId {request.client_id} belongs to another message.")
    return MessageResponse.model_validate(message)


async def create_message(
    transaction: Transaction,
    conversation: LockedConversation,
    request: SendRequest,
    sender_id: UUID,
) -> Message:
    """Check that the sender may post, and return the fields that all kinds share."""
    require_reachable_peer(conversation)
    message = create_blank_message(sender_id)
    message.client_id = request.client_id
    if request.parent_id is not None:
        parent = await transaction.session.scalar(
            select_readable_messages(sender_id).where(
                Message.id == request.parent_id, Message.conversation_id == conversation.row.id
            )
        )
        if parent is None:
            raise NotFoundError(f"parentId {request.parent_id} is not in this conversation.")
        message.parent_id = parent.id
        message.parent_sequence = parent.sequence
    return message


async def insert_text(
    transaction: Transaction, request: SendTextRequest, sender_id: UUID
) -> MessageResponse:
    conversation = await lock_conversation(
        transaction, request.conversation_id, member_id=sender_id
    )
    message = await create_message(transaction, conversation, request, sender_id)
    if request.synthesized:
        message.kind = MessageKind.VOICE
        message.synthesized = True
        message.transcript = request.text
        message.transcript_status = TranscriptStatus.DONE
    else:
        message.kind = MessageKind.TEXT
        message.text = request.text
    message.source_language = transaction.context.services.inference.detect_language(
        request.text, conversation.get_member(sender_id).language
    )
    enrich_inline(message, request.text)
    response = await append_message(transaction, conversation, message)
    await queue_enrichment(transaction, message, conversation.members)
    await queue_message_notification(transaction, message.id)
    return response


async def send_text(
    context: Context, request: SendTextRequest, *, sender_id: UUID
) -> MessageResponse:
    rate = context.settings.rate_limits.messages_per_account
    await context.rate_limiter.consume(rate, key=f"messages:{sender_id}")
    try:
        async with context.begin() as transaction:
            return await insert_text(transaction, request, sender_id)
    except (IntegrityError, ForbiddenError):
        # Retries are rare, so the unique constraint finds them and no query is spent up front.
        # A retry of what was stored before a block also succeeds.
        async with context.begin() as transaction:
            if duplicate := await find_duplicate(transaction, request, sender_id):
                return duplicate
        raise


async def insert_voice(
    transaction: Transaction,
    request: SendVoiceRequest,
    sender_id: UUID,
    recording: Recording,
    audio_key: str,
) -> MessageResponse:
    conversation = await lock_conversation(
        transaction, request.conversation_id, member_id=sender_id
    )
    if duplicate := await find_duplicate(transaction, request, sender_id):
        transaction.delete_file(audio_key)
        return duplicate
    message = await create_message(transaction, conversation, request, sender_id)
    message.kind = MessageKind.VOICE
    message.audio_key = audio_key
    message.duration_ms = recording.duration_ms
    message.waveform = recording.waveform
    message.filter = request.filter
    language = request.language or conversation.get_member(sender_id).language
    await start_transcription(transaction, message, language)
    # A pending message is notified when its transcription ends, with the transcript.
    if message.transcript_status is not TranscriptStatus.PENDING:
        await queue_message_notification(transaction, message.id)
    return await append_message(transaction, conversation, message)


async def send_voice(
    context: Context, request: SendVoiceRequest, audio_file: BinaryIO, *, sender_id: UUID
) -> MessageResponse:
    rate = context.settings.rate_limits.transcriptions_per_account
    await context.rate_limiter.consume(rate, key=f"transcriptions:{sender_id}")
    # A stranger is refused before any audio is decoded.
    async with context.begin() as transaction:
        await lock_conversation(transaction, request.conversation_id, member_id=sender_id)
    recording = await asyncio.to_thread(convert_recording, audio_file)
    # The file is stored first, so that an acknowledged message always has its audio and a slow
    # store never holds the conversation lock.
    audio_key = f"audio/{uuid4().hex}.m4a"
    await context.files.save(audio_key, recording.m4a_content)
    try:
        async with context.begin() as transaction:
            return await insert_voice(transaction, request, sender_id, recording, audio_key)
    except ApiError:
        # After any other error the commit may have succeeded, so the orphan sweep decides.
        await context.files.delete(audio_key)
        raise
