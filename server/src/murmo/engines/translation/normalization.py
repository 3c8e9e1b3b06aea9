"""Rewrites a chat sentence as the tidy kind that the models were trained on."""

import unicodedata

import regex

from murmo.engines.translation.chat_forms import expand_chat_forms
from murmo.engines.translation.protected_spans import PLACEHOLDER_PATTERN
from murmo.engines.translation.punctuation import restore_punctuation
from murmo.engines.translation.vocabulary import Vocabulary

# How much likelier, as a log probability, a capitalized spelling must be to count as a name.
_CAPITALIZATION_MARGIN = 2.5

_PLAIN_PUNCTUATION = str.maketrans(
    {"’": "'", "‘": "'", "“": '"', "”": '"', "„": '"', "—": " - ", "–": "-", "\xa0": " "}
)
_WORD_PATTERN = regex.compile(r"(?<![\w'])[\p{L}\p{M}]+(?![\w]|'t\b)")
_STRETCHED_LETTER_PATTERN = regex.compile(r"(\p{Ll})\1{2,}")


def normalize_characters(text: str) -> str:
    """Replace the typographic marks that phone keyboards insert and the models drop."""
    return unicodedata.normalize("NFC", text).translate(_PLAIN_PUNCTUATION)


def normalize_sentence(sentence: str, language: str, vocabulary: Vocabulary) -> str:
    """Restore case and punctuation and expand chat forms. Placeholders pass unchanged."""
    prose = PLACEHOLDER_PATTERN.sub("", sentence)
    is_single_word = len(sentence.split()) == 1
    is_shouted = prose.isupper() and not is_single_word

    def simplify_word(match: regex.Match[str]) -> str:
        word = match[0]
        if word.isupper() and _is_emphasized(word, vocabulary):
            word = word.lower()
        return _shorten_stretched_word(word, vocabulary)

    if is_shouted:
        sentence = PLACEHOLDER_PATTERN.sub(r"X\1", sentence.lower())
    sentence = expand_chat_forms(_WORD_PATTERN.sub(simplify_word, sentence), language)
    if is_shouted or prose.islower():
        sentence = _WORD_PATTERN.sub(lambda match: _restore_case(match[0], vocabulary), sentence)
    if language == "en":
        sentence = regex.sub(r"\bi\b(?!\.e)", "I", sentence)
    sentence = regex.sub(r"^\W*\p{Ll}", lambda match: match[0].upper(), sentence)
    # A full stop makes the models read a lone word as a name: "Green." gives "Green (em inglês)."
    return sentence if len(sentence.split()) == 1 else restore_punctuation(sentence, language)


def _is_emphasized(word: str, vocabulary: Vocabulary) -> bool:
    """Distinguish an ordinary word in capitals from an acronym."""
    if len(word) == 1 or vocabulary.is_common_word(word):
        return False
    return len(word) > 4 or vocabulary.is_common_word(word.lower())


def _shorten_stretched_word(word: str, vocabulary: Vocabulary) -> str:
    """Turn "sooo" into "so" and "goood" into "good"."""
    if not _STRETCHED_LETTER_PATTERN.search(word):
        return word
    spellings = [word, *(_STRETCHED_LETTER_PATTERN.sub(run, word) for run in (r"\1", r"\1\1"))]
    return max(spellings, key=vocabulary.score_spelling)


def _restore_case(word: str, vocabulary: Vocabulary) -> str:
    """Capitalize `word` if the training text mostly did, as for names and German nouns."""
    if not word.islower():
        return word
    advantage = vocabulary.score_spelling(word.capitalize()) - vocabulary.score_spelling(word)
    return word.capitalize() if advantage > _CAPITALIZATION_MARGIN else word
