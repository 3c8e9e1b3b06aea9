"""Emotion detection with the weights that `training.emotion` writes."""

from functools import cache
from pathlib import Path

from threadpoolctl import threadpool_limits  # type: ignore[import-untyped]

from murmo.engines.emotion.encoding import build_sequence
from murmo.engines.emotion.labels import Emotion, EmotionResult
from murmo.engines.emotion.mixture import mix_heads
from murmo.engines.emotion.model import EmotionModel
from murmo.engines.emotion.network import Floats

WEIGHTS_PATH = Path(__file__).with_name("weights.npz")
MIN_SCORE = 0.4

_EMOTIONS = tuple(Emotion)


def detect_emotion(english_text: str, original_text: str) -> EmotionResult:
    """Classify a message by its English words and the emoji and emphasis of `original_text`.

    `english_text` is empty for a message without a translation.
    """
    model = _load_model()
    sequence = build_sequence(english_text, original_text)
    # Punctuation alone does not tell one emotion from another.
    if not any(token.is_meaningful and token.text in model.indexes for token in sequence):
        return EmotionResult(Emotion.NEUTRAL, 0.0)
    return choose_emotion(mix_heads(model.compute_logits(sequence)))


def choose_emotion(probabilities: Floats) -> EmotionResult:
    """Return the most probable emotion, or neutral if its probability is under `MIN_SCORE`."""
    index = int(probabilities.argmax())
    score = min(float(probabilities[index]), 1.0)
    return EmotionResult(_EMOTIONS[index] if score >= MIN_SCORE else Emotion.NEUTRAL, score)


@cache
def _load_model() -> EmotionModel:
    # The matrices are tiny, and on a busy machine BLAS threads wait on each other for far longer
    # than the multiplication takes. The limit applies to the whole process.
    threadpool_limits(limits=1, user_api="blas")
    return EmotionModel.load(WEIGHTS_PATH)
