"""Background work on messages. No database connection is held while an engine runs."""

import asyncio
import io
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Any

from sqlalchemy import select

from murmo.conversations.locking import list_members
from murmo.core.context import Context
from murmo.core.worker import JobHandler, Sweep
from murmo.engines.audio import decode_audio
from murmo.engines.languages import ENGLISH
from murmo.engines.voice_filters import VoiceFilter
from murmo.media.audio import MAX_SECONDS
from murmo.messages.enrichment import (
    apply_enrichment,
    compute_enrichment,
    get_reader_languages,
    run_optional_step,
)
from murmo.messages.jobs import (
    ENRICH_MESSAGE,
    TRANSCRIBE_MESSAGE,
    EnrichmentArguments,
    TranscriptionArguments,
)
from murmo.messages.models import Message, TranscriptStatus
from murmo.messages.schemas import MessageResponse
from murmo.messages.timeline import lock_message, publish_change
from murmo.messages.transcription import finish_transcription
from murmo.notifications.jobs import queue_message_notification


@asynccontextmanager
async def revise_message(context: Context, snapshot: Message) -> AsyncIterator[Message | None]:
    """Yield the locked message and publish any visible change to it.

    Yield None if its words were replaced or deleted since `snapshot` was read.
    """
    async with context.begin() as transaction:
        locked = await lock_message(
            transaction, conversation_id=snapshot.conversation_id, message_id=snapshot.id
        )
        if locked is None or locked[1].content_version != snapshot.content_version:
            yield None
            return
        conversation, message = locked
        previous_state = MessageResponse.model_validate(message)
        yield message
        if MessageResponse.model_validate(message) != previous_state:
            publish_change(transaction, conversation, message)
        was_pending = previous_state.transcript_status is TranscriptStatus.PENDING
        if was_pending and message.transcript_status is not TranscriptStatus.PENDING:
            await queue_message_notification(transaction, message.id)


async def enrich_message(context: Context, arguments: EnrichmentArguments) -> None:
    async with context.begin() as transaction:
        snapshot = await transaction.session.get(Message, arguments.message_id)
    if snapshot is None or not snapshot.content:
        return
    enrichment = await compute_enrichment(context.services.inference, snapshot, arguments.languages)
    async with revise_message(context, snapshot) as message:
        if message is not None:
            apply_enrichment(message, enrichment)


async def recognize_speech(context: Context, message: Message, audio_key: str) -> str:
    audio_file = io.BytesIO(await context.files.read(audio_key))
    # Encoding pads the stored audio slightly beyond the accepted duration.
    samples = await asyncio.to_thread(decode_audio, audio_file, max_seconds=MAX_SECONDS + 1)
    return await context.services.inference.transcribe(
        samples, message.source_language or ENGLISH, message.filter or VoiceFilter.NONE
    )


async def fail_transcription(context: Context, snapshot: Message) -> None:
    async with revise_message(context, snapshot) as message:
        if message is not None and message.transcript_status is TranscriptStatus.PENDING:
            finish_transcription(message, TranscriptStatus.FAILED)


async def transcribe_message(context: Context, arguments: TranscriptionArguments) -> None:
    async with context.begin() as transaction:
        snapshot = await transaction.session.scalar(
            select(Message).where(
                Message.id == arguments.message_id,
                Message.content_version == arguments.content_version,
                Message.transcript_status != TranscriptStatus.DONE,
            )
        )
        if snapshot is None or snapshot.audio_key is None:
            return
        members = await list_members(transaction, snapshot.conversation_id)

    snapshot.transcript = await run_optional_step(
        recognize_speech(context, snapshot, snapshot.audio_key)
    )
    if snapshot.transcript is None:
        await fail_transcription(context, snapshot)
        return
    enrichment = None
    if snapshot.transcript:
        languages = get_reader_languages(members)
        enrichment = await compute_enrichment(context.services.inference, snapshot, languages)

    # This also replaces the failed status of a transcript that missed its deadline.
    async with revise_message(context, snapshot) as message:
        if message is not None and message.transcript_status is not TranscriptStatus.DONE:
            message.transcript = snapshot.transcript
            finish_transcription(message, TranscriptStatus.DONE)
            if enrichment is not None:
                apply_enrichment(message, enrichment)


async def fail_overdue_transcripts(context: Context) -> None:
    async with context.begin() as transaction:
        overdue_messages = await transaction.session.scalars(
            select(Message).where(Message.transcript_deadline <= transaction.get_time())
        )
        snapshots = overdue_messages.all()
    for snapshot in snapshots:
        await fail_transcription(context, snapshot)


JOB_HANDLERS: list[JobHandler[Any]] = [
    JobHandler(ENRICH_MESSAGE, enrich_message),
    JobHandler(TRANSCRIBE_MESSAGE, transcribe_message),
]
SWEEPS = [Sweep(fail_overdue_transcripts, timedelta(seconds=1))]
