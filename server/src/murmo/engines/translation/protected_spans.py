"""Finds the spans that must reach the reader unchanged, and hides them from the model."""

from collections.abc import Iterable
from dataclasses import dataclass

import regex

_SYMBOL = r"[@#<>{}|\\^~`_\p{Sc}]"
_TOKEN_CHARACTER = r"[\p{Latin}\d]"
_NUMBER = r"\d{1,20}(?:[.,:/-]\d{1,20}){0,5}"
_ALTERNATIVES = (
    # A URL excludes the punctuation that follows it in the sentence.
    r"(?:\b[a-z]{3,8}://|\bwww\.)(?:[^\s()、。，]|\([^\s()]*\))+(?<![.,;:!?\"'”’])",
    r"[\w.+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+",
    r"\b(?:[a-z\d_-]{1,63}\.){1,5}(?:com|org|net|io|app|dev|edu|gov|pdf|jpg|png|docx|xlsx|txt|zip)\b"
    r"(?:/\S*[^\s.,;:!?)])?",
    r"\b(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,6}/\S*[^\s.,;:!?)]",
    r"`[^`\n]{1,200}`|\{[^{}\n]{0,40}\}|</?\w[^<>\n]{0,40}>",
    # The models change currencies: "£3" comes out as "3 euros".
    rf"(?:\b[a-z]{{1,2}})?\p{{Sc}} ?{_NUMBER}[km]?\b|\b{_NUMBER} ?\p{{Sc}}",
    rf"\b{_TOKEN_CHARACTER}{{40,}}",
    rf"{_TOKEN_CHARACTER}{{0,40}}{_SYMBOL}(?:{_SYMBOL}|{_TOKEN_CHARACTER})*",
    # Text that looks like a placeholder.
    rf"{_TOKEN_CHARACTER}{{0,40}}[xхχ]\d{_TOKEN_CHARACTER}*",
)
PROTECTED_SPAN_PATTERN = regex.compile("|".join(_ALTERNATIVES), regex.IGNORECASE)

_NUMBER_PATTERN = rf"\p{{Latin}}*{_NUMBER}{_TOKEN_CHARACTER}*"
# Models for Cyrillic and Greek may write the placeholder with their look-alike letter.
PLACEHOLDER_PATTERN = regex.compile(r"[XxХΧ](\d{1,4})")


@dataclass(frozen=True)
class MaskedText:
    """`text` with the placeholders X1, X2 and so on in place of `spans`."""

    text: str
    spans: tuple[str, ...]

    def restore_spans(self, translation: str) -> str | None:
        """Put the spans into `translation`, or return None unless each appears exactly once."""
        numbers = sorted(map(int, PLACEHOLDER_PATTERN.findall(translation)))
        if numbers != list(range(1, len(self.spans) + 1)):
            return None
        return PLACEHOLDER_PATTERN.sub(lambda match: self.spans[int(match[1]) - 1], translation)


def build_span_pattern(
    unknown_characters: Iterable[str], *, include_numbers: bool = False
) -> regex.Pattern[str]:
    """Extend the protected spans to words with `unknown_characters`, which a model would drop."""
    alternatives = [PROTECTED_SPAN_PATTERN.pattern]
    if characters := regex.escape("".join(sorted(unknown_characters))):
        alternatives.append(rf"\p{{Latin}}*[{characters}][\p{{Latin}}{characters}]*")
    if include_numbers:
        alternatives.append(_NUMBER_PATTERN)
    return regex.compile("|".join(alternatives), regex.IGNORECASE)


def mask_spans(text: str, span_pattern: regex.Pattern[str]) -> MaskedText:
    spans: list[str] = []

    def replace_span(match: regex.Match[str]) -> str:
        spans.append(match[0])
        return f"X{len(spans)}"

    masked_text = span_pattern.sub(replace_span, text)
    return MaskedText(masked_text, tuple(spans))
