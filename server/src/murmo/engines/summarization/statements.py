"""What one text says and how much it matters, regardless of the conversation around it."""

import re
from dataclasses import dataclass
from functools import cached_property

from murmo.engines.summarization.cues import Cue, find_cues
from murmo.engines.summarization.details import (
    DetailKind,
    Details,
    extract_details,
    extract_topic_words,
)

_CUE_WEIGHTS = {
    Cue.DECISION: 1.4,
    Cue.CHANGE: 1.2,
    Cue.CANCELLATION: 1.4,
    Cue.OBSTACLE: 0.5,
    Cue.OBLIGATION: 1.0,
    Cue.REQUEST: 0.7,
    Cue.COMMITMENT: 0.3,
    Cue.LOGISTICS: 0.5,
    Cue.PAYMENT: 0.6,
    Cue.ANNOUNCEMENT: 1.3,
    Cue.NEWS: 1.8,
    Cue.GROUP: 0.4,
    Cue.FUTURE: 0.4,
    Cue.CONSEQUENCE: 0.5,
    Cue.INSTRUCTION: 0.7,
    Cue.ANECDOTE: -1.0,
    Cue.PROPOSAL: -0.8,
    Cue.QUESTION: -1.0,
    Cue.SMALL_TALK: -1.0,
}
_DETAIL_WEIGHTS = {
    DetailKind.TIME: 1.0,
    DetailKind.DAY: 1.0,
    DetailKind.MONEY: 1.4,
    DetailKind.PLACE: 0.6,
    DetailKind.NUMBER: 0.3,
}
_TOPIC_WORD_WEIGHT = 0.3
_MIN_TOPIC_WORDS = 2
_MAX_SCORED_TOPIC_WORDS = 7
_PERSONAL_PENALTY = 1.3
# With any of these, a statement in the first person still concerns the others.
_SHARED_CONCERN_CUES = frozenset(
    {
        Cue.GROUP,
        Cue.NEWS,
        Cue.ANNOUNCEMENT,
        Cue.REQUEST,
        Cue.DECISION,
        Cue.CHANGE,
        Cue.CANCELLATION,
        Cue.INSTRUCTION,
    }
)
_URL = re.compile(r"https?://\S+")


@dataclass(frozen=True)
class Statement:
    text: str
    cues: frozenset[Cue]
    details: Details
    topic_words: frozenset[str]

    @cached_property
    def terms(self) -> frozenset[str]:
        """The topic words and detail values, by which statements overlap. Never empty."""
        return self.topic_words.union(*self.details.values()) or frozenset({self.text})

    @cached_property
    def is_personal(self) -> bool:
        """Whether the sender only talks about themselves, as in "I'm up at 6 tomorrow"."""
        return Cue.FIRST_PERSON in self.cues and self.cues.isdisjoint(_SHARED_CONCERN_CUES)

    @property
    def resembles_small_talk(self) -> bool:
        has_topic = len(self.topic_words) >= _MIN_TOPIC_WORDS
        return not has_topic or not self.cues.isdisjoint({Cue.SMALL_TALK, Cue.QUESTION})

    @cached_property
    def importance(self) -> float:
        # "Could you...?" is a request, not an open question.
        cues = self.cues - {Cue.QUESTION} if Cue.REQUEST in self.cues else self.cues
        # In a longer message, "thanks" or "maybe" is an aside and not its purpose.
        if len(self.topic_words) >= _MAX_SCORED_TOPIC_WORDS:
            cues -= {Cue.SMALL_TALK, Cue.PROPOSAL}
        return (
            sum(weight for cue, weight in _CUE_WEIGHTS.items() if cue in cues)
            + sum(_DETAIL_WEIGHTS[kind] for kind in self.details)
            + _TOPIC_WORD_WEIGHT * min(len(self.topic_words), _MAX_SCORED_TOPIC_WORDS)
            - _PERSONAL_PENALTY * self.is_personal
        )


def parse_statement(text: str) -> Statement:
    prose = _URL.sub("link", text).replace("’", "'")
    details, remainder = extract_details(prose)
    return Statement(text, find_cues(prose), details, extract_topic_words(remainder))
