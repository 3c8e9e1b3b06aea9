"""Splits a message into the sentences that are translated one at a time."""

from collections.abc import Iterator

import regex

from murmo.engines.translation.protected_spans import PROTECTED_SPAN_PATTERN

# Beyond these lengths the models loop or drop the end.
_MAX_WORD_COUNT = 40
_MAX_UNSPACED_LENGTH = 100

_EMOJI = (
    r"[\d#*]\ufe0f?\u20e3|[\p{Extended_Pictographic}\p{Regional_Indicator}]"
    r"[\p{Emoji_Modifier}\ufe0e\ufe0f\u200d\U000e0020-\U000e007f]*"
)
_EMOTICON = r"(?<![^\s.!?])(?:[:;=]['-]?[()DPpOo/|*]+|</?3+|[xX]D+|\^_*\^|-_+-)(?!\S)"
_LAUGHTER = r"(?i:\b(?:a?(?:ha|he|ja){2,}h?|k{3,}|(?:rs){2,}|lo+l|lmao|mdr)\b[,.!]*)"
_LIST_MARKER = r"^[ \t]*(?:[-*•>]|\d{1,2}[.)])[ \t]+"
_ABBREVIATION = r"\b(?:\p{Lu}|Mrs?|Ms|Dra?|Sra?|St|Prof|Mme|Nr|vs|e\.g|i\.e|[ap]\.m|z\.B|\d\d?)\."
_SENTENCE_BOUNDARY = (
    rf"(?<=[.!?…؟।][\"”’)]?)(?<!{_ABBREVIATION}|\.\.(?= +\p{{Ll}})) +"
    r"|(?<=\d\.) +(?=\p{Lu})|(?<=[。！？])(?![。！？」』])"
)
_LINE_BREAK_OR_TAB = r"[\n\r\t\v\f\x85\u2028\u2029]"

_SEPARATOR_PATTERN = regex.compile(
    rf"{_EMOJI}|{_EMOTICON}|{_LIST_MARKER}|{_LINE_BREAK_OR_TAB}|{_SENTENCE_BOUNDARY}"
    # No separator is looked for inside a protected span.
    rf"|(?i:{PROTECTED_SPAN_PATTERN.pattern})(*SKIP)(*FAIL)|{_LAUGHTER}",
    regex.MULTILINE,
)
_CLAUSE_END_PATTERN = regex.compile(r"[,;:،、，—]\s*(?=\D)")
_PART_PATTERN = regex.compile(
    rf"(?:\S{{1,{_MAX_UNSPACED_LENGTH}}}(?:\s+|$)){{1,{_MAX_WORD_COUNT}}}"
    rf"|\S{{{_MAX_UNSPACED_LENGTH}}}"
)


def split_at_matches(text: str, pattern: regex.Pattern[str]) -> Iterator[tuple[str, str]]:
    """Yield each piece of `text` between matches, with the match that follows it or ""."""
    start = 0
    for match in pattern.finditer(text):
        yield text[start : match.start()], match[0]
        start = match.end()
    yield text[start:], ""


def split_sentences(text: str) -> Iterator[tuple[str, str]]:
    """Yield each sentence with the separator after it, such as a line break or an emoji."""
    return split_at_matches(text, _SEPARATOR_PATTERN)


def split_long_sentence(sentence: str) -> Iterator[str]:
    """Yield parts that the models can handle, cut at a clause's end where there is one."""
    remainder = sentence.strip()
    while match := _PART_PATTERN.match(remainder):
        end = match.end()
        if end < len(remainder):
            clause_ends = _CLAUSE_END_PATTERN.finditer(remainder, end // 3, end)
            end = max((clause_end.end() for clause_end in clause_ends), default=end)
        yield remainder[:end].strip()
        remainder = remainder[end:].lstrip()


def extract_prose(text: str) -> str:
    """Return `text` without emoji, laughter and protected spans, or "" if no letter remains."""
    sentences = " ".join(sentence for sentence, _ in split_sentences(text))
    prose = " ".join(PROTECTED_SPAN_PATTERN.sub(" ", sentences).split())
    return prose if any(character.isalpha() for character in prose) else ""
