"""Detection of plans that a later message changed, cancelled or ruled out."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from murmo.engines.summarization.cues import Cue
from murmo.engines.summarization.details import DetailKind
from murmo.engines.summarization.statements import Statement
from murmo.engines.summarization.types import Candidate

_REVISING_CUES = frozenset({Cue.CHANGE, Cue.CANCELLATION, Cue.OBSTACLE})
_TENTATIVE_CUES = frozenset({Cue.PROPOSAL, Cue.QUESTION})
# A correction that names no topic ("make that 8") refers to a message at most this far back.
_MAX_IMPLICIT_DISTANCE = 10
# Bounds the number of pairs, which would otherwise grow with the square of the message count.
_MAX_COMPARED_PLANS = 40
_MIN_CONTRADICTION_IMPORTANCE = 1.5
_IMPLIED_PLAN_EVIDENCE = 1.75
_MIN_PLAN_IMPORTANCE = 0.5
_RESTATEMENT_TOLERANCE = 1.0
_POSSIBLE_EVIDENCE = 2.0
_CERTAIN_EVIDENCE = 3.0
# One message may revise several, such as a plan and its echo, if their evidence is this close.
_EVIDENCE_TOLERANCE = 0.75


@dataclass(frozen=True)
class Revision:
    later_index: int
    evidence: float

    @property
    def is_certain(self) -> bool:
        return self.evidence >= _CERTAIN_EVIDENCE


def find_revisions(
    candidates: Sequence[Candidate], statements: Sequence[Statement]
) -> dict[int, Revision]:
    """Map the index of each message that may be superseded to its most evident revision."""
    revisions: dict[int, Revision] = {}
    plan_indexes: list[int] = []
    for later_index, later in enumerate(statements):
        if later.importance < _MIN_PLAN_IMPORTANCE:
            continue
        evidence = {
            index: _weigh_content(statements[index], later)
            + _weigh_context(candidates, index, later_index)
            for index in plan_indexes[-_MAX_COMPARED_PLANS:]
            if _can_revise(
                statements[index],
                later,
                is_same_sender=candidates[index].sender == candidates[later_index].sender,
            )
        }
        if (index := _find_implied_plan(statements, evidence, later_index)) is not None:
            evidence[index] += _IMPLIED_PLAN_EVIDENCE
        threshold = max(_POSSIBLE_EVIDENCE, max(evidence.values(), default=0) - _EVIDENCE_TOLERANCE)
        for index, weight in evidence.items():
            if weight >= threshold and (
                index not in revisions or weight > revisions[index].evidence
            ):
                revisions[index] = Revision(later_index, weight)
        plan_indexes.append(later_index)
    return revisions


def is_contradicted(statements: Sequence[Statement], index: int) -> bool:
    """Whether a later, possibly related statement gives another time, day, amount or place.

    This is weaker evidence than a `Revision`, and finds changes that repeat no word of the plan.
    """
    earlier = statements[index]
    return any(
        later.importance > _MIN_CONTRADICTION_IMPORTANCE
        and not later.is_personal
        and (later.topic_words & earlier.topic_words or later.cues & _REVISING_CUES)
        and _find_conflicts(earlier, later)
        for later in statements[index + 1 : index + 1 + _MAX_COMPARED_PLANS]
    )


def _can_revise(earlier: Statement, later: Statement, *, is_same_sender: bool) -> bool:
    if Cue.QUESTION in later.cues:
        return False
    if Cue.CANCELLATION in later.cues:
        return True
    is_open = is_same_sender or not earlier.cues.isdisjoint(_TENTATIVE_CUES)
    # Someone's own schedule ("I can't come", "I'll be there at 9") leaves the group's plan intact.
    if Cue.FIRST_PERSON in later.cues and Cue.GROUP not in later.cues and not is_open:
        return Cue.CHANGE in later.cues and later.importance >= earlier.importance
    if Cue.CHANGE in later.cues:
        return True
    # A plan that was itself a decision or a correction stands until a message says otherwise.
    if not earlier.cues.isdisjoint({Cue.CHANGE, Cue.DECISION}) and not is_same_sender:
        return False
    if Cue.OBSTACLE in later.cues:
        return True
    is_as_informative = later.importance >= earlier.importance - _RESTATEMENT_TOLERANCE
    return (
        is_as_informative
        and Cue.PROPOSAL not in later.cues
        and bool(_find_conflicts(earlier, later))
    )


def _find_conflicts(earlier: Statement, later: Statement) -> list[DetailKind]:
    """Return the kinds of detail that both statements give, with a new value in `later`."""
    return [
        kind
        for kind, values in later.details.items()
        if kind in earlier.details
        and kind is not DetailKind.NUMBER
        and values - earlier.details[kind]
    ]


def _weigh_content(earlier: Statement, later: Statement) -> float:
    """Weigh the evidence that both statements give different versions of one plan."""
    conflicts = _find_conflicts(earlier, later)
    shared_word_count = len(earlier.topic_words & later.topic_words)
    repeated_kinds = {
        kind for kind, values in later.details.items() if values & earlier.details.get(kind, set())
    }
    # "Thursday, not Tuesday" gives the old value next to the new one.
    contrasts_values = not repeated_kinds.isdisjoint(conflicts)
    # Two wordy statements often share one word by chance.
    is_coincidence = (
        shared_word_count == 1 and min(len(earlier.topic_words), len(later.topic_words)) > 3
    )
    return (
        1.25 * min(shared_word_count, 2)
        - 0.75 * is_coincidence
        + 0.75 * min(len(conflicts), 2)
        + 0.75 * (DetailKind.MONEY in conflicts)
        + 0.75 * bool(repeated_kinds)
        + 0.5 * contrasts_values
        + 1.0 * bool(later.cues & _REVISING_CUES)
        + 0.75 * (Cue.CANCELLATION in later.cues and shared_word_count > 0)
        + 0.5 * bool(earlier.cues & _TENTATIVE_CUES)
        - 1.0 * (Cue.NEWS in earlier.cues)
    )


def _weigh_context(candidates: Sequence[Candidate], index: int, later_index: int) -> float:
    earlier, later = candidates[index], candidates[later_index]
    return 1.5 if later.parent_index == index else 0.5 * (earlier.sender == later.sender)


def _find_implied_plan(
    statements: Sequence[Statement], plan_indexes: Iterable[int], later_index: int
) -> int | None:
    """Return the latest plan that a correction without a topic conflicts with."""
    later = statements[later_index]
    if Cue.CHANGE not in later.cues or len(later.topic_words) > 1:
        return None
    conflicting_indexes = (
        index
        for index in plan_indexes
        if later_index - index <= _MAX_IMPLICIT_DISTANCE
        and _find_conflicts(statements[index], later)
    )
    return max(conflicting_indexes, default=None)
