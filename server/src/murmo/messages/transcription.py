"""The states of a voice message's transcript."""

from datetime import timedelta

from murmo.core.context import Transaction
from murmo.core.jobs import Queue
from murmo.messages.jobs import TRANSCRIBE_MESSAGE, TranscriptionArguments
from murmo.messages.models import Message, TranscriptStatus

TRANSCRIPT_TIMEOUT = timedelta(seconds=30)
MAX_SHORT_AUDIO_MS = 30_000


def finish_transcription(message: Message, status: TranscriptStatus) -> None:
    message.transcript_status = status
    message.transcript_deadline = None


async def start_transcription(transaction: Transaction, message: Message, language: str) -> None:
    message.source_language = language
    message.transcript = None
    message.transcript_corrected = False
    if language not in transaction.context.services.inference.get_transcription_languages():
        finish_transcription(message, TranscriptStatus.UNSUPPORTED)
        return
    message.transcript_status = TranscriptStatus.PENDING
    message.transcript_deadline = transaction.get_time() + TRANSCRIPT_TIMEOUT
    is_short = (message.duration_ms or 0) <= MAX_SHORT_AUDIO_MS
    await transaction.enqueue(
        TRANSCRIBE_MESSAGE,
        TranscriptionArguments(message_id=message.id, content_version=message.content_version),
        queue=Queue.SHORT_AUDIO if is_short else Queue.LONG_AUDIO,
    )
