"""What the ranking model knows about each message: its content and its role in the conversation."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass

from murmo.engines.summarization.cues import Cue
from murmo.engines.summarization.details import DetailKind
from murmo.engines.summarization.linear_model import Features
from murmo.engines.summarization.revisions import find_revisions, is_contradicted
from murmo.engines.summarization.statements import Statement
from murmo.engines.summarization.types import Candidate

# How many messages before or after one count as its surroundings.
_NEARBY_DISTANCE = 3
# The wording score of typical small talk. A question adds to its answer by how far it exceeds this.
_SMALL_TALK_WORDING_SCORE = -4.0


@dataclass(frozen=True)
class Conversation:
    """`statements` and `wording_scores` describe the excerpt of each of `candidates`."""

    viewer: str
    candidates: Sequence[Candidate]
    statements: Sequence[Statement]
    wording_scores: Sequence[float]


def extract_features(conversation: Conversation) -> dict[int, Features]:
    """Map message indexes to features, without empty and certainly superseded messages."""
    revisions = find_revisions(conversation.candidates, conversation.statements)
    revising_indexes = {r.later_index for r in revisions.values() if r.is_certain}
    noticed_indexes = _find_noticed_indexes(conversation)
    return {
        index: {
            **_describe_content(statement),
            **_describe_surroundings(conversation, index),
            **_describe_answer(conversation, index),
            **_describe_relevance(conversation, index),
            "wording": conversation.wording_scores[index],
            "drew_reaction": index in noticed_indexes,
            "revises_plan": index in revising_indexes,
            "is_possibly_superseded": index in revisions,
            "is_contradicted": is_contradicted(conversation.statements, index),
        }
        for index, statement in enumerate(conversation.statements)
        if statement.text and not (index in revisions and revisions[index].is_certain)
    }


def _describe_content(statement: Statement) -> Features:
    word_count = len(statement.text.split())
    return {
        "importance": statement.importance,
        "importance_density": statement.importance / math.sqrt(2 + word_count),
        "log_word_count": math.log1p(word_count),
        **{f"cue:{cue}": 1 for cue in sorted(statement.cues)},
        **{f"detail:{kind.name.lower()}": 1 for kind in statement.details},
    }


def _describe_surroundings(conversation: Conversation, index: int) -> Features:
    """A fact tends to raise a topic and to be followed by comments.

    The neighbours' scores are capped at 0, so that a run of facts does not suppress itself.
    """
    topic_words = conversation.statements[index].topic_words
    earlier = conversation.statements[max(index - _NEARBY_DISTANCE, 0) : index]
    later = conversation.statements[index + 1 : index + 1 + _NEARBY_DISTANCE]
    scores = conversation.wording_scores
    return {
        "previous_wording": min(scores[index - 1], 0) if earlier else _SMALL_TALK_WORDING_SCORE,
        "next_wording": min(scores[index + 1], 0) if later else _SMALL_TALK_WORDING_SCORE,
        "continues_topic": any(topic_words & other.topic_words for other in earlier),
        "is_discussed": any(topic_words & other.topic_words for other in later),
        "precedes_reaction": any(Cue.REACTION in other.cues for other in later[:2]),
    }


def _describe_answer(conversation: Conversation, index: int) -> Features:
    """An answer such as "Version B" matters as much as the question that it follows."""
    candidate, statement = conversation.candidates[index], conversation.statements[index]
    question_index = index - 1 if candidate.parent_index is None else candidate.parent_index
    if (
        question_index < 0
        or Cue.QUESTION not in conversation.statements[question_index].cues
        or conversation.candidates[question_index].sender == candidate.sender
    ):
        return {}
    question_score = conversation.wording_scores[question_index]
    return {
        "is_answer": 1,
        "question_wording": max(question_score - _SMALL_TALK_WORDING_SCORE, 0),
        "is_concrete_answer": bool(statement.details.keys() - {DetailKind.NUMBER})
        and statement.cues.isdisjoint({Cue.FIRST_PERSON, Cue.QUESTION, Cue.PROPOSAL}),
    }


def _describe_relevance(conversation: Conversation, index: int) -> Features:
    """Describe a message that names or replies to the viewer."""
    candidate, viewer = conversation.candidates[index], conversation.viewer
    is_reply = (
        candidate.parent_index is not None
        and conversation.candidates[candidate.parent_index].sender == viewer
    )
    if candidate.sender == viewer or not (is_reply or _contains_name(candidate.text, viewer)):
        return {}
    cues = conversation.statements[index].cues
    return {
        "addresses_viewer": 1,
        "asks_viewer": not cues.isdisjoint({Cue.REQUEST, Cue.QUESTION, Cue.OBLIGATION}),
    }


def _contains_name(text: str, full_name: str) -> bool:
    first_name = full_name.strip().partition(" ")[0].lower()
    text = text.lower()
    # The name may begin a handle, as in "@lena_p". The substring test spares most texts the regex.
    return bool(
        first_name
        and first_name in text
        and re.search(rf"(?<!\w){re.escape(first_name)}(?![^\W_])", text)
    )


def _find_noticed_indexes(conversation: Conversation) -> set[int]:
    """Return the messages that drew a reaction such as "congratulations" or "good to know"."""
    candidates, statements = conversation.candidates, conversation.statements
    noticed_indexes = set()
    for index, candidate in enumerate(candidates):
        if Cue.REACTION not in statements[index].cues:
            continue
        nearby = range(max(index - _NEARBY_DISTANCE, 0), index)
        targets = nearby if candidate.parent_index is None else [candidate.parent_index]
        if others := [i for i in targets if candidates[i].sender != candidate.sender]:
            noticed_indexes.add(max(others, key=lambda i: conversation.wording_scores[i]))
    return noticed_indexes
