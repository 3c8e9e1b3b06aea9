"""Choice of the messages that someone who was away must know about."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from murmo.engines.summarization.cues import Cue
from murmo.engines.summarization.excerpts import extract_excerpt
from murmo.engines.summarization.revisions import find_revisions
from murmo.engines.summarization.statements import Statement, parse_statement
from murmo.engines.summarization.types import Bullet, Candidate

MIN_BULLET_COUNT = 3
MAX_BULLET_COUNT = 6

# Messages under this score only fill a summary up to MIN_BULLET_COUNT.
_MIN_SCORE = 1.2
_VIEWER_MENTION_BONUS = 1.5
_VIEWER_REQUEST_BONUS = 1.5
_REVISION_BONUS = 1.0
_OWN_MESSAGE_PENALTY = 1.0
_DUPLICATE_OVERLAP = 0.75
# How much of its score a message loses by fully overlapping one that is already selected.
_REDUNDANCY_PENALTY = 0.7
_ROTATING_BULLET_COUNT = 2


@dataclass(frozen=True)
class _Entry:
    index: int
    statement: Statement
    score: float
    terms: frozenset[str]


def score_highlight(english_text: str) -> float:
    """Rate how much one message matters: about 0 for small talk, 3 or more for news and plans."""
    return max(parse_statement(extract_excerpt(english_text)).importance, 0.0)


def select_bullets(
    candidates: Sequence[Candidate], *, viewer: str, variant: int = 0
) -> list[Bullet]:
    """Select 3 to 6 chronological bullets, or fewer if there are not 3 distinct messages.

    `viewer` is the reader's name as `Candidate.sender` would give it. Each `variant` above 0
    replaces the weakest bullets with the next best messages, as long as good ones exist.
    """
    ranking = _rank_entries(_score_entries(candidates, viewer))
    good_entries = [entry for entry in ranking if entry.score >= _MIN_SCORE]
    if len(good_entries) >= MIN_BULLET_COUNT:
        selected = _choose_variant(good_entries, MAX_BULLET_COUNT, variant)
    else:
        selected = _choose_variant(ranking, MIN_BULLET_COUNT, variant)
    selected.sort(key=lambda entry: entry.index)
    return [Bullet(entry.index, entry.statement.text) for entry in selected]


def _score_entries(candidates: Sequence[Candidate], viewer: str) -> list[_Entry]:
    statements = [parse_statement(extract_excerpt(candidate.text)) for candidate in candidates]
    revisions = find_revisions(candidates, statements)
    revising_indexes = set(revisions.values())
    entries = []
    for index, (candidate, statement) in enumerate(zip(candidates, statements, strict=True)):
        if index in revisions or not statement.text:
            continue
        score = statement.importance + _REVISION_BONUS * (index in revising_indexes)
        if candidate.sender == viewer:
            score -= _OWN_MESSAGE_PENALTY
        elif _mentions_name(statement.text, viewer):
            is_request = bool(statement.cues & {Cue.REQUEST, Cue.QUESTION, Cue.OBLIGATION})
            score += _VIEWER_MENTION_BONUS + _VIEWER_REQUEST_BONUS * is_request
        terms = statement.topic_words.union(*statement.details.values())
        entries.append(_Entry(index, statement, score, terms or frozenset({statement.text})))
    return entries


def _mentions_name(text: str, name: str) -> bool:
    first_name = name.partition(" ")[0]
    return bool(re.search(rf"(?<!\w){re.escape(first_name)}(?![^\W_])", text, re.IGNORECASE))


def _rank_entries(entries: list[_Entry]) -> list[_Entry]:
    """Order by score, lowered for overlap with higher entries, and drop near-duplicates."""
    ranking: list[_Entry] = []
    overlaps = dict.fromkeys((entry.index for entry in entries), 0.0)
    while entries and len(ranking) < 3 * MAX_BULLET_COUNT:
        rescored = [
            replace(e, score=e.score - abs(e.score) * _REDUNDANCY_PENALTY * overlaps[e.index])
            for e in entries
        ]
        best = max(rescored, key=lambda entry: (entry.score, entry.index))
        ranking.append(best)
        for entry in entries:
            overlap = len(entry.terms & best.terms) / len(entry.terms)
            overlaps[entry.index] = max(overlaps[entry.index], overlap)
        entries = [entry for entry in entries if overlaps[entry.index] < _DUPLICATE_OVERLAP]
    return ranking


def _choose_variant(ranking: list[_Entry], count: int, variant: int) -> list[_Entry]:
    """Keep the strongest entries, and rotate the remaining positions through the others."""
    if len(ranking) <= count:
        return ranking
    fixed_count = count - _ROTATING_BULLET_COUNT
    others = ranking[fixed_count:]
    offset = variant * _ROTATING_BULLET_COUNT % len(others)
    return ranking[:fixed_count] + (others[offset:] + others[:offset])[:_ROTATING_BULLET_COUNT]
