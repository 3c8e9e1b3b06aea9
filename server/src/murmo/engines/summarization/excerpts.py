"""Trimming of a long message to the passage that matters."""

import heapq
import re
import textwrap

from murmo.engines.summarization.statements import parse_statement

MAX_EXCERPT_CHARACTERS = 220
# An excerpt takes in a neighbouring passage only if that one says something too.
_MIN_NEIGHBOUR_IMPORTANCE = 2.0
_MAX_EXCERPT_PASSAGES = 4
# Only the longest passages are scored, which bounds the time that one message takes.
_MAX_SCORED_PASSAGES = 40

_SENTENCE_BOUNDARY = re.compile(
    r"(?<=[.!?…])(?<!\b[ap]\.m\.)(?<!\b(?:Dr|Mr|Ms|St)\.)(?<!\bMrs\.)\s+|(?<=[。！？])|\s*\n\s*"
)
_CLAUSE_BOUNDARY = re.compile(
    r"(?<=[,;])\s+|\s+(?=(?:anyway|but|so|also|oh and|and then|by the way)\b)", re.IGNORECASE
)


def extract_excerpt(text: str) -> str:
    """Return `text`, or its most important run of passages if it is too long for a bullet."""
    text = text.strip()
    if len(text) <= MAX_EXCERPT_CHARACTERS:
        return " ".join(text.split())
    passages = _split_passages(text)
    importances = {
        passage: parse_statement(passage).importance
        for passage in heapq.nlargest(_MAX_SCORED_PASSAGES, dict.fromkeys(passages), key=len)
    }
    scores = [importances.get(passage, 0.0) for passage in passages]

    best_score, best_excerpt = float("-inf"), ""
    for start in range(len(passages)):
        for end in range(start + 1, min(start + _MAX_EXCERPT_PASSAGES, len(passages)) + 1):
            excerpt = " ".join(passages[start:end])
            if end > start + 1 and len(excerpt) > MAX_EXCERPT_CHARACTERS:
                break
            score = sum(scores[start:end]) - _MIN_NEIGHBOUR_IMPORTANCE * (end - start)
            if score > best_score:
                best_score, best_excerpt = score, excerpt
    return " ".join(best_excerpt.split()).removesuffix(",")


def _split_passages(text: str) -> list[str]:
    """Split into sentences, and sentences that are too long into clauses or runs of words."""
    passages = []
    for sentence in _SENTENCE_BOUNDARY.split(text):
        if 0 < len(sentence) <= MAX_EXCERPT_CHARACTERS:
            passages.append(sentence)
            continue
        for clause in _CLAUSE_BOUNDARY.split(sentence):
            passages += textwrap.wrap(clause, MAX_EXCERPT_CHARACTERS, break_on_hyphens=False)
    return passages
