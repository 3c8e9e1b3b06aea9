"""Detects the language of a message, with the sender's profile language as a prior."""

from functools import cache

from py3langid.langid import MODEL_FILE, LanguageIdentifier

from murmo.engines.languages import LANGUAGES
from murmo.engines.translation.segmentation import extract_prose

_PROFILE_LANGUAGE_WEIGHT = 5
_MIN_SHORT_TEXT_PROBABILITY = 0.5
_MAX_TEXT_LENGTH = 500


@cache
def load_identifier() -> LanguageIdentifier:
    identifier = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
    identifier.set_languages(list(LANGUAGES))
    return identifier


def detect_language(text: str, profile_language: str) -> str | None:
    """Return a key of `LANGUAGES`, or None if `text` has only emoji, links, numbers or marks."""
    prose = extract_prose(text)
    if not prose:
        return None
    scores: dict[str, float] = dict(load_identifier().rank(prose[:_MAX_TEXT_LENGTH]))
    # One or two words are often a name or a loanword, so they need a clear verdict.
    if len(prose.split()) <= 2 and max(scores.values()) < _MIN_SHORT_TEXT_PROBABILITY:
        return profile_language
    if profile_language in scores:
        scores[profile_language] *= _PROFILE_LANGUAGE_WEIGHT
    return max(scores, key=scores.__getitem__)
