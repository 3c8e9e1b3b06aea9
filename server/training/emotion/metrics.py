"""The measures that training and the benchmark report. Labels are indexes into `Emotion`."""

from collections.abc import Iterable

import numpy as np
from sklearn.metrics import f1_score  # type: ignore[import-untyped]

from murmo.engines.emotion import Emotion
from murmo.engines.emotion.network import Indexes

NEUTRAL_INDEX = list(Emotion).index(Emotion.NEUTRAL)


def index_emotions(emotions: Iterable[Emotion]) -> Indexes:
    return np.array([list(Emotion).index(emotion) for emotion in emotions])


def compute_macro_f1(expected: Indexes, actual: Indexes) -> float:
    """Average F1 over the emotions in `expected`. Predicting any other counts as a miss."""
    return float(f1_score(expected, actual, labels=np.unique(expected), average="macro"))


def compute_neutral_recall(expected: Indexes, actual: Indexes) -> float:
    return float(np.mean(actual[expected == NEUTRAL_INDEX] == NEUTRAL_INDEX))
