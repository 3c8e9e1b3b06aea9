"""Catches a short sentence being replaced by one that the model memorized.

"The location is wrong." comes out as "A localização é excelente.", from hotel reviews. The same
words in lower case and without the full stop are translated correctly. Translating each result
back shows which one kept the meaning.
"""

from collections.abc import Callable
from difflib import SequenceMatcher

import regex

_MAX_WORD_COUNT = 7
_MIN_SIMILARITY = 0.9
_MAX_OVERLAP = 0.8

_WORD_PATTERN = regex.compile(r"[\p{Han}\p{Hiragana}\p{Katakana}]|[\w']+")


def translate_with_round_trip(
    source: str, translate: Callable[[str], str], translate_back: Callable[[str], str]
) -> str:
    """Return the translation of `source`, or of its lower-case form if only that comes back."""
    translation = translate(source)
    source_words = _split_words(source)

    def is_faithful(candidate: str) -> bool:
        returned_words = _split_words(translate_back(candidate))
        return SequenceMatcher(None, source_words, returned_words).ratio() >= _MIN_SIMILARITY

    phrase = source.rstrip(".!")
    is_short_statement = len(source_words) <= _MAX_WORD_COUNT and phrase[-1:].isalnum()
    if not is_short_statement or is_faithful(translation):
        return translation
    alternative = translate(phrase[0].lower() + phrase[1:]).strip(".!¡。！")
    overlap = SequenceMatcher(None, translation.casefold(), alternative.casefold()).ratio()
    # Where the two nearly agree, the tidy sentence has the better grammar.
    if alternative and overlap < _MAX_OVERLAP and is_faithful(alternative):
        return alternative[0].upper() + alternative[1:] + source.removeprefix(phrase)
    return translation


def _split_words(text: str) -> list[str]:
    return _WORD_PATTERN.findall(text.casefold())
