"""Emotion inference with the weights that `training.emotion.train` writes."""

from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from murmo.engines.emotion.features import extract_features
from murmo.engines.emotion.labels import Emotion, EmotionResult

WEIGHTS_PATH = Path(__file__).with_name("weights.npz")
MIN_SCORE = 0.4


@cache
def _load_weights() -> tuple[dict[str, int], NDArray[np.float32], NDArray[np.float32]]:
    with np.load(WEIGHTS_PATH) as archive:
        names = archive["names"].tobytes().decode().split("\n")
        indexes = {name: index for index, name in enumerate(names)}
        return indexes, archive["weights"].astype(np.float32), archive["bias"]


def detect_emotion(english_text: str, original_text: str) -> EmotionResult:
    """Classify a message by its English words and the emoji and emphasis of `original_text`."""
    indexes, weights, bias = _load_weights()
    logits = bias.copy()
    for name, value in extract_features(english_text, original_text).items():
        if name in indexes:
            logits += value * weights[indexes[name]]
    probabilities = np.exp(logits) / np.exp(logits).sum()
    score = float(probabilities.max())
    emotion = list(Emotion)[int(probabilities.argmax())]
    return EmotionResult(emotion if score >= MIN_SCORE else Emotion.NEUTRAL, score)
