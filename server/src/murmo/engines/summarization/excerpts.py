"""Trimming of a long message to the passage that matters."""

import heapq
import math
import re

from murmo.engines.summarization.wording import score_wording

MAX_EXCERPT_CHARACTERS = 220
# An excerpt takes in a neighbouring passage only if that one says something too.
_MIN_NEIGHBOUR_SCORE = -1.0
# Only the longest passages are scored, which bounds the time that one message takes.
_MAX_SCORED_PASSAGES = 40

_SENTENCE_BOUNDARY = re.compile(
    r"(?<=[.!?…])(?<!\b[ap]\.m\.)(?<!\b(?:Dr|Mr|Ms|St)\.)(?<!\bMrs\.)\s+|(?<=[。！？])|\s*\n\s*"
)
_CLAUSE_BOUNDARY = re.compile(
    r"(?<=[,;])\s+|\s+(?=(?:anyway|but|so|also|oh and|and then|by the way)\b)", re.IGNORECASE
)
# The longest run of whole words that fits a bullet, or else a piece of an overlong word.
_WORD_RUN = re.compile(
    rf"\S.{{0,{MAX_EXCERPT_CHARACTERS - 1}}}(?!\S)|\S{{1,{MAX_EXCERPT_CHARACTERS}}}"
)


def extract_excerpt(text: str) -> str:
    """Return `text`, or its most important run of passages if it is too long for a bullet."""
    text = text.strip()
    if len(text) <= MAX_EXCERPT_CHARACTERS:
        return " ".join(text.split())
    passages = _split_passages(text)
    longest_passages = heapq.nlargest(_MAX_SCORED_PASSAGES, dict.fromkeys(passages), key=len)
    scores_by_passage = {passage: score_wording(passage) for passage in longest_passages}
    scores = [scores_by_passage.get(passage, -math.inf) for passage in passages]

    start = end = scores.index(max(scores))

    def can_include(index: int) -> bool:
        return (
            0 <= index < len(passages)
            and scores[index] >= _MIN_NEIGHBOUR_SCORE
            and len(" ".join(passages[min(start, index) : max(end, index) + 1]))
            <= MAX_EXCERPT_CHARACTERS
        )

    while can_include(end + 1):
        end += 1
    while can_include(start - 1):
        start -= 1
    return " ".join(" ".join(passages[start : end + 1]).split()).removesuffix(",")


def _split_passages(text: str) -> list[str]:
    """Split into sentences, and sentences that are too long into clauses or runs of words."""
    passages = []
    for sentence in _SENTENCE_BOUNDARY.split(text):
        if 0 < len(sentence) <= MAX_EXCERPT_CHARACTERS:
            passages.append(sentence)
            continue
        for clause in _CLAUSE_BOUNDARY.split(sentence):
            passages += _WORD_RUN.findall(clause)
    return passages
