"""What is derived from a message's words: translations, emotion, highlight score, search terms."""

from collections.abc import Awaitable, Collection, Iterable
from dataclasses import dataclass, field
from typing import TypeVar

import structlog

from murmo.conversations.locking import Member
from murmo.core.context import Transaction
from murmo.core.jobs import Queue
from murmo.engines.emotion import EmotionResult, detect_emotion
from murmo.engines.inference import Inference
from murmo.engines.languages import ENGLISH
from murmo.engines.pipeline import detect_message_emotion, translate_to_english
from murmo.engines.summarization import score_highlight
from murmo.messages.jobs import ENRICH_MESSAGE, EnrichmentArguments
from murmo.messages.models import Message
from murmo.profiles.models import Profile
from murmo.search.indexing import create_search_vector

logger = structlog.get_logger()

ResultT = TypeVar("ResultT")

MAX_INLINE_LENGTH = 500
"""Emotion detection on English text up to this length is cheaper than a job."""


@dataclass
class Enrichment:
    english_text: str | None = None
    translations: dict[str, str] = field(default_factory=dict)
    emotion: EmotionResult | None = None


def clear_enrichment(message: Message) -> None:
    """Forget all that was derived from words that are being replaced or erased."""
    message.content_version += 1
    message.translations = {}
    message.english_translation = None
    message.highlight_score = None
    message.search_vector = None
    if not message.emotion_overridden:
        message.emotion = message.emotion_score = None


def apply_enrichment(message: Message, enrichment: Enrichment) -> None:
    message.translations = enrichment.translations | message.translations
    if enrichment.english_text is not None:
        message.highlight_score = score_highlight(enrichment.english_text)
        if message.source_language not in (ENGLISH, None):
            message.english_translation = enrichment.english_text
    if enrichment.emotion is not None and not message.emotion_overridden:
        message.emotion = enrichment.emotion.emotion
        message.emotion_score = enrichment.emotion.score
    message.search_vector = create_search_vector(
        [message.content or "", *message.translations.values()]
    )


def enrich_inline(message: Message, text: str) -> None:
    """Derive what takes about a millisecond. `queue_enrichment` leaves the rest to a job."""
    enrichment = Enrichment()
    if message.source_language in (ENGLISH, None) and len(text) <= MAX_INLINE_LENGTH:
        enrichment.english_text = text
        try:
            enrichment.emotion = detect_emotion(text, text)
        except Exception:
            logger.exception("emotion_detection_failed")
    apply_enrichment(message, enrichment)


async def run_optional_step(step: Awaitable[ResultT]) -> ResultT | None:
    """A failed translation or emotion must never hide the message's own words."""
    try:
        return await step
    except Exception:
        logger.exception("enrichment_step_failed")
        return None


async def compute_enrichment(
    inference: Inference, message: Message, languages: Collection[str]
) -> Enrichment:
    """Run the engines for whatever `message` lacks. Holds no database connection."""
    text = message.content or ""
    source_language = message.source_language or ENGLISH
    english_text = message.english_content or await run_optional_step(
        translate_to_english(inference, text, source_language)
    )
    enrichment = Enrichment(english_text=english_text)
    if message.emotion is None or english_text != message.english_content:
        enrichment.emotion = await run_optional_step(
            detect_message_emotion(inference, text, source_language, english_text=english_text)
        )
    if english_text is None:
        return enrichment
    for language in find_missing_languages(inference, message, languages):
        if language == ENGLISH:
            enrichment.translations[language] = english_text
        elif translation := await run_optional_step(
            inference.translate(english_text, ENGLISH, language)
        ):
            enrichment.translations[language] = translation
    return enrichment


def get_reader_languages(readers: Iterable[Member | Profile]) -> set[str]:
    return {reader.language for reader in readers if reader.auto_translate}


def find_missing_languages(
    inference: Inference, message: Message, languages: Collection[str]
) -> list[str]:
    source_language = message.source_language
    if not message.content or source_language is None:
        return []
    return [
        language
        for language in languages
        if language != source_language
        and language not in message.translations
        and inference.can_translate(source_language, language)
    ]


async def queue_enrichment(
    transaction: Transaction, message: Message, readers: Iterable[Member]
) -> None:
    """Queue a job for new words, unless `enrich_inline` left nothing to do."""
    inference = transaction.context.services.inference
    languages = find_missing_languages(inference, message, get_reader_languages(readers))
    if languages or message.highlight_score is None:
        arguments = EnrichmentArguments(message_id=message.id, languages=languages)
        await transaction.enqueue(ENRICH_MESSAGE, arguments)


async def queue_history_translations(
    transaction: Transaction, messages: Iterable[Message], viewer: Profile
) -> None:
    """Translate older messages as `viewer` reads them. Results arrive as `message:update`."""
    inference = transaction.context.services.inference
    viewer_languages = get_reader_languages([viewer])
    argument_sets = [
        EnrichmentArguments(message_id=message.id, languages=languages)
        for message in sorted(messages, key=lambda message: message.created_at, reverse=True)
        if (languages := find_missing_languages(inference, message, viewer_languages))
    ]
    await transaction.enqueue(ENRICH_MESSAGE, *argument_sets, queue=Queue.HISTORY)
