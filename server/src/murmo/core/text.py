"""Validation and normalization of the text that users type."""

import unicodedata

import regex
from pydantic import AfterValidator

GRAPHEME_PATTERN = regex.compile(r"\X")
UNSTORABLE_PATTERN = regex.compile(r"[\x00\p{Surrogate}]")
VISIBLE_PATTERN = regex.compile(r"[^\s\p{Control}\p{Default_Ignorable_Code_Point}]")
# Marks in Indic scripts and kana distinguish letters, so they are not accents.
ACCENT_PATTERN = regex.compile(r"[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]")
STROKED_LETTERS = str.maketrans("øłđıħ", "oldih")

MAX_CODE_POINTS_PER_CHARACTER = 12
"""Fits the longest emoji sequences, and bounds text made of stacked combining marks."""


def require_storable_text(text: str) -> str:
    """Reject what PostgreSQL cannot store."""
    if UNSTORABLE_PATTERN.search(text):
        raise ValueError("must not contain NUL characters or lone surrogates")
    return text


def create_text_validator(
    *, min_length: int, max_length: int, single_line: bool = False
) -> AfterValidator:
    """Trim text and bound its length in visible characters (grapheme clusters)."""
    length_message = f"must have {min_length} to {max_length} visible characters"

    def validate_text(text: str) -> str:
        if len(text) > max_length * MAX_CODE_POINTS_PER_CHARACTER:
            raise ValueError(length_message)
        require_storable_text(text)
        text = " ".join(text.split()) if single_line else text.replace("\r\n", "\n").strip()
        length = len(GRAPHEME_PATTERN.findall(text)) if VISIBLE_PATTERN.search(text) else 0
        if not min_length <= length <= max_length:
            raise ValueError(length_message)
        return text

    return AfterValidator(validate_text)


def fold_text(text: str) -> str:
    """Remove case, accents and width variants, so that searches ignore them."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = ACCENT_PATTERN.sub("", decomposed).translate(STROKED_LETTERS)
    return unicodedata.normalize("NFC", unaccented)
