"""Choice of the messages that someone who was away must know about."""

import math
from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, replace

from murmo.engines.summarization.excerpts import extract_excerpt
from murmo.engines.summarization.features import Conversation, extract_features
from murmo.engines.summarization.linear_model import RANKING_WEIGHTS_PATH, load_model
from murmo.engines.summarization.statements import Statement, parse_statement
from murmo.engines.summarization.types import Bullet, Candidate
from murmo.engines.summarization.wording import score_wording

MIN_BULLET_COUNT = 3
MAX_BULLET_COUNT = 6

# Scores and penalties are log-odds that a message states a key fact.
# Messages under this score only fill a summary up to MIN_BULLET_COUNT.
_MIN_SCORE = -3.0
_OWN_MESSAGE_PENALTY = 1.5
# What a message loses by fully overlapping those that are already selected.
_REDUNDANCY_PENALTY = 2.0
_DUPLICATE_OVERLAP = 0.75
_ROTATING_BULLET_COUNT = 2
_MAX_RANKING_LENGTH = 18


@dataclass(frozen=True)
class _Entry:
    index: int
    statement: Statement
    score: float

    def measure_overlap(self, terms: Set[str]) -> float:
        return len(self.statement.terms & terms) / len(self.statement.terms)


def score_highlight(english_text: str) -> float:
    """Rate one message without its conversation.

    Small talk scores exactly 0, a personal remark slightly more, and news or a plan most.
    """
    statement = parse_statement(extract_excerpt(english_text))
    score = statement.importance + score_wording(statement.text)
    if score < 0 and statement.resembles_small_talk:
        return 0.0
    # Softplus keeps the order and makes every score positive.
    return math.log1p(math.exp(score))


def select_bullets(
    candidates: Sequence[Candidate], *, viewer: str, variant: int = 0
) -> list[Bullet]:
    """Select 3 to 6 chronological bullets, or fewer if there are not 3 distinct messages.

    `viewer` is the reader's name as `Candidate.sender` would give it. Each `variant` above 0
    replaces the weakest bullets with the next best messages, as long as good ones exist.
    """
    conversation = parse_conversation(candidates, viewer)
    model = load_model(RANKING_WEIGHTS_PATH)
    scores = {
        index: model.compute_logit(features)
        - _OWN_MESSAGE_PENALTY * (candidates[index].sender == viewer)
        for index, features in extract_features(conversation).items()
    }
    return choose_bullets(conversation.statements, scores, variant)


def parse_conversation(candidates: Sequence[Candidate], viewer: str) -> Conversation:
    excerpts = [extract_excerpt(candidate.text) for candidate in candidates]
    statements = [parse_statement(excerpt) for excerpt in excerpts]
    wording_scores = [score_wording(excerpt) for excerpt in excerpts]
    return Conversation(viewer, candidates, statements, wording_scores)


def choose_bullets(
    statements: Sequence[Statement], scores: Mapping[int, float], variant: int
) -> list[Bullet]:
    """Choose among the `statements` whose indexes have `scores`."""
    ranking = _rank_entries([_Entry(i, statements[i], score) for i, score in scores.items()])
    good_entries = [entry for entry in ranking if entry.score >= _MIN_SCORE]
    if len(good_entries) >= MIN_BULLET_COUNT:
        selected = _choose_variant(good_entries, MAX_BULLET_COUNT, variant)
    else:
        selected = _choose_variant(ranking, MIN_BULLET_COUNT, variant)
    selected.sort(key=lambda entry: entry.index)
    return [Bullet(entry.index, entry.statement.text) for entry in selected]


def _rank_entries(entries: list[_Entry]) -> list[_Entry]:
    """Order by score, lowered for what higher entries already cover, and drop near-duplicates."""
    ranking: list[_Entry] = []
    covered_terms: set[str] = set()

    def discount_entry(entry: _Entry) -> _Entry:
        penalty = _REDUNDANCY_PENALTY * entry.measure_overlap(covered_terms)
        return replace(entry, score=entry.score - penalty)

    while entries and len(ranking) < _MAX_RANKING_LENGTH:
        best = max(map(discount_entry, entries), key=lambda entry: (entry.score, entry.index))
        ranking.append(best)
        terms = best.statement.terms
        covered_terms |= terms
        entries = [e for e in entries if e.measure_overlap(terms) < _DUPLICATE_OVERLAP]
    return ranking


def _choose_variant(ranking: list[_Entry], count: int, variant: int) -> list[_Entry]:
    """Keep the strongest entries, and rotate the remaining positions through the others."""
    if len(ranking) <= count:
        return ranking
    fixed_count = count - _ROTATING_BULLET_COUNT
    others = ranking[fixed_count:]
    offset = variant * _ROTATING_BULLET_COUNT % len(others)
    return ranking[:fixed_count] + (others[offset:] + others[:offset])[:_ROTATING_BULLET_COUNT]
