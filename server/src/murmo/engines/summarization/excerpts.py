"""Trimming of a long message to the passage that matters."""

import re
import textwrap

from murmo.engines.summarization.statements import parse_statement

MAX_EXCERPT_CHARACTERS = 220
# An excerpt takes in a neighbouring passage only if that one says something too.
_MIN_NEIGHBOUR_IMPORTANCE = 2.0

_SENTENCE_BOUNDARY = re.compile(
    r"(?<=[.!?…])(?<!\b[ap]\.m\.)(?<!\b(?:Dr|Mr|Ms|St)\.)(?<!\bMrs\.)\s+|(?<=[。！？])|\s*\n\s*"
)
_CLAUSE_BOUNDARY = re.compile(
    r"(?<=[,;])\s+|\s+(?=(?:anyway|but|so|also|oh and|and then|by the way)\b)", re.IGNORECASE
)


def extract_excerpt(text: str) -> str:
    """Return `text`, or its most important run of passages if it is too long for a bullet."""
    if len(text) <= MAX_EXCERPT_CHARACTERS:
        return " ".join(text.split())
    passages = _split_passages(text)
    scores = [parse_statement(passage).importance for passage in passages]

    best_score, best_excerpt = float("-inf"), ""
    for start in range(len(passages)):
        for end in range(start + 1, len(passages) + 1):
            excerpt = " ".join(passages[start:end])
            if end > start + 1 and len(excerpt) > MAX_EXCERPT_CHARACTERS:
                break
            score = sum(scores[start:end]) - _MIN_NEIGHBOUR_IMPORTANCE * (end - start)
            if score > best_score:
                best_score, best_excerpt = score, excerpt
    return best_excerpt.rstrip(",;")


def _split_passages(text: str) -> list[str]:
    """Split into sentences, and sentences that are too long into clauses or runs of words."""
    passages = []
    for sentence in _SENTENCE_BOUNDARY.split(text):
        is_long = len(sentence) > MAX_EXCERPT_CHARACTERS
        for clause in _CLAUSE_BOUNDARY.split(sentence) if is_long else [sentence]:
            passages += textwrap.wrap(clause, MAX_EXCERPT_CHARACTERS, break_on_hyphens=False)
    return passages
