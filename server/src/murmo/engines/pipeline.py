"""Steps that combine engines. The server and `murmo infer` both run them.

Emotion and summaries read English, so other languages are translated first.
"""

import asyncio
from collections.abc import Mapping, Sequence

from murmo.engines.emotion import EmotionResult, detect_emotion
from murmo.engines.inference import Inference, InferenceError
from murmo.engines.languages import ENGLISH
from murmo.engines.summarization import Bullet

_MAX_QUOTED_ORIGINAL_LENGTH = 220


async def translate_to_english(inference: Inference, text: str, language: str | None) -> str | None:
    """Return `text` in English, or None without a trustworthy translation.

    `language` is None for a text without words, which needs no translation.
    """
    if language is None or language == ENGLISH:
        return text
    return await inference.translate(text, language, ENGLISH)


async def detect_message_emotion(
    inference: Inference, text: str, language: str | None, *, english_text: str | None = None
) -> EmotionResult:
    """Return the emotion of `text`. Without an English version, only its emoji and marks count."""
    english_text = english_text or await translate_to_english(inference, text, language)
    return detect_emotion(english_text or "", text)


async def localize_bullets(
    inference: Inference,
    bullets: Sequence[Bullet],
    language: str,
    *,
    originals: Mapping[int, str] | None = None,
) -> list[Bullet]:
    """Translate `bullets` into `language`. A bullet that cannot be translated stays as it is.

    `originals` holds, by message index, the messages that were written in `language`. A short one
    is quoted instead of being translated to English and back.
    """

    async def localize_bullet(bullet: Bullet) -> Bullet:
        original = (originals or {}).get(bullet.message_index)
        if original and len(original) <= _MAX_QUOTED_ORIGINAL_LENGTH:
            return Bullet(bullet.message_index, " ".join(original.split()))
        # A message without an English translation reaches the summary in its own language.
        source_language = inference.detect_language(bullet.text, ENGLISH)
        if source_language is None or source_language == language:
            return bullet
        try:
            translation = await inference.translate(bullet.text, source_language, language)
        except InferenceError:
            return bullet
        return Bullet(bullet.message_index, translation or bullet.text)

    return await asyncio.gather(*map(localize_bullet, bullets))
