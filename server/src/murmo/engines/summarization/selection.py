"""Choice of the messages that someone who was away must know about."""

import re
from collections.abc import Sequence, Set
from dataclasses import dataclass, replace

from murmo.engines.summarization.cues import Cue
from murmo.engines.summarization.details import DetailKind
from murmo.engines.summarization.excerpts import extract_excerpt
from murmo.engines.summarization.revisions import find_revisions
from murmo.engines.summarization.statements import Statement, parse_statement
from murmo.engines.summarization.types import Bullet, Candidate

MIN_BULLET_COUNT = 3
MAX_BULLET_COUNT = 6

# Messages under this score only fill a summary up to MIN_BULLET_COUNT.
_MIN_SCORE = 1.4
_VIEWER_MENTION_BONUS = 1.0
_VIEWER_REQUEST_BONUS = 2.2
_REVISION_BONUS = 1.0
_REACTION_BONUS = 0.8
_REACTION_DISTANCE = 3
_ANSWER_BONUS = 1.0
_POSSIBLY_SUPERSEDED_PENALTY = 1.2
_OWN_MESSAGE_PENALTY = 1.0
_DUPLICATE_OVERLAP = 0.75
# How much of its score a message loses by fully overlapping those that are already selected.
_REDUNDANCY_PENALTY = 0.7
_ROTATING_BULLET_COUNT = 2
_MAX_RANKING_LENGTH = 18


@dataclass(frozen=True)
class _Entry:
    index: int
    statement: Statement
    score: float
    terms: frozenset[str]

    def measure_overlap(self, terms: Set[str]) -> float:
        return len(self.terms & terms) / len(self.terms)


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
    revising_indexes = {r.later_index for r in revisions.values() if r.is_certain}
    noticed_indexes = _find_noticed_indexes(candidates, statements)
    entries = []
    for index, (candidate, statement) in enumerate(zip(candidates, statements, strict=True)):
        revision = revisions.get(index)
        if not statement.text or (revision and revision.is_certain):
            continue
        score = statement.importance + _REVISION_BONUS * (index in revising_indexes)
        score -= _POSSIBLY_SUPERSEDED_PENALTY * (revision is not None)
        score += _ANSWER_BONUS * _is_concrete_answer(candidates, statements, index)
        score += _REACTION_BONUS * (index in noticed_indexes)
        if candidate.sender == viewer:
            score -= _OWN_MESSAGE_PENALTY
        else:
            parent = None if candidate.parent_index is None else candidates[candidate.parent_index]
            is_reply_to_viewer = parent is not None and parent.sender == viewer
            score += _score_relevance(
                candidate.text, statement, viewer, is_reply_to_viewer=is_reply_to_viewer
            )
        terms = statement.topic_words.union(*statement.details.values())
        entries.append(_Entry(index, statement, score, terms or frozenset({statement.text})))
    return entries


def _find_noticed_indexes(candidates: Sequence[Candidate], statements: list[Statement]) -> set[int]:
    """Return the messages that drew a reaction such as "congratulations" or "good to know"."""
    noticed_indexes = set()
    for index, candidate in enumerate(candidates):
        if Cue.REACTION not in statements[index].cues:
            continue
        nearby = range(max(index - _REACTION_DISTANCE, 0), index)
        targets = nearby if candidate.parent_index is None else [candidate.parent_index]
        if others := [i for i in targets if candidates[i].sender != candidate.sender]:
            noticed_indexes.add(max(others, key=lambda i: statements[i].importance))
    return noticed_indexes


def _is_concrete_answer(
    candidates: Sequence[Candidate], statements: list[Statement], index: int
) -> bool:
    """Whether the message answers a question with a time, day, amount or place."""
    parent_index = candidates[index].parent_index
    question_index = index - 1 if parent_index is None else parent_index
    return (
        question_index >= 0
        and Cue.QUESTION in statements[question_index].cues
        and bool(statements[index].details.keys() - {DetailKind.NUMBER})
        and statements[index].cues.isdisjoint({Cue.FIRST_PERSON, Cue.QUESTION, Cue.PROPOSAL})
    )


def _score_relevance(
    full_text: str, statement: Statement, viewer: str, *, is_reply_to_viewer: bool
) -> float:
    """Return the bonus of a message that names or answers `viewer`, higher for a request."""
    first_name = re.escape(viewer.strip().partition(" ")[0])
    # The name may begin a handle, as in "@lena_p".
    is_named = re.search(rf"(?<!\w){first_name}(?![^\W_])", full_text, re.IGNORECASE)
    if not (first_name and is_named) and not is_reply_to_viewer:
        return 0.0
    is_request = not statement.cues.isdisjoint({Cue.REQUEST, Cue.QUESTION, Cue.OBLIGATION})
    return _VIEWER_MENTION_BONUS + _VIEWER_REQUEST_BONUS * is_request


def _rank_entries(entries: list[_Entry]) -> list[_Entry]:
    """Order by score, lowered for what higher entries already cover, and drop near-duplicates."""
    ranking: list[_Entry] = []
    covered_terms: set[str] = set()

    def discount_entry(entry: _Entry) -> _Entry:
        penalty = _REDUNDANCY_PENALTY * abs(entry.score) * entry.measure_overlap(covered_terms)
        return replace(entry, score=entry.score - penalty)

    while entries and len(ranking) < _MAX_RANKING_LENGTH:
        best = max(map(discount_entry, entries), key=lambda entry: (entry.score, entry.index))
        ranking.append(best)
        covered_terms |= best.terms
        entries = [e for e in entries if e.measure_overlap(best.terms) < _DUPLICATE_OVERLAP]
    return ranking


def _choose_variant(ranking: list[_Entry], count: int, variant: int) -> list[_Entry]:
    """Keep the strongest entries, and rotate the remaining positions through the others."""
    if len(ranking) <= count:
        return ranking
    fixed_count = count - _ROTATING_BULLET_COUNT
    others = ranking[fixed_count:]
    offset = variant * _ROTATING_BULLET_COUNT % len(others)
    return ranking[:fixed_count] + (others[offset:] + others[:offset])[:_ROTATING_BULLET_COUNT]
