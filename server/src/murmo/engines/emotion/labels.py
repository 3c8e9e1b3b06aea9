"""The emotions that Murmo shows, and the result of detecting one."""

from dataclasses import dataclass
from enum import StrEnum


class Emotion(StrEnum):
    JOY = "joy"
    CALM = "calm"
    ENERGY = "energy"
    SADNESS = "sadness"
    ANGER = "anger"
    SURPRISE = "surprise"
    NEUTRAL = "neutral"


@dataclass(frozen=True)
class EmotionResult:
    """An emotion and the estimated probability, from 0 to 1, that it is the right one."""

    emotion: Emotion
    score: float
