"""English phrases that signal what a message does: decide, change, ask, chat."""

import re
import tomllib
from enum import StrEnum, auto
from pathlib import Path


class Cue(StrEnum):
    DECISION = auto()
    CHANGE = auto()
    CANCELLATION = auto()
    OBSTACLE = auto()
    OBLIGATION = auto()
    REQUEST = auto()
    COMMITMENT = auto()
    LOGISTICS = auto()
    PAYMENT = auto()
    ANNOUNCEMENT = auto()
    NEWS = auto()
    GROUP = auto()
    FUTURE = auto()
    CONSEQUENCE = auto()
    PROPOSAL = auto()
    QUESTION = auto()
    SMALL_TALK = auto()
    ANECDOTE = auto()
    FIRST_PERSON = auto()
    INSTRUCTION = auto()
    REACTION = auto()


_PHRASES = tomllib.loads(Path(__file__).with_name("cues.toml").read_text(encoding="utf-8"))
# The lookahead skips the boundaries at which words end, which halves the matching time.
_PATTERNS = {cue: re.compile(rf"\b(?=[\w'])(?:{'|'.join(_PHRASES[cue])})(?!\w)") for cue in Cue}
_QUESTION_MARK = re.compile(r"[?？؟]\W*$")
_LAUGHTER = re.compile("[😂🤣😆😅😜😛🙃💀😭😍]")


def find_cues(text: str) -> frozenset[Cue]:
    text = text.lower().replace("’", "'")
    cues = {cue for cue, pattern in _PATTERNS.items() if pattern.search(text)}
    if _LAUGHTER.search(text):
        cues.add(Cue.SMALL_TALK)
    if _QUESTION_MARK.search(text):
        cues.add(Cue.QUESTION)
    return frozenset(cues)
