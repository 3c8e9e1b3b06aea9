"""Calibration of the scores on predictions for held-out examples."""

from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize  # type: ignore[import-untyped]

from murmo.engines.emotion.classifier import MIN_SCORE
from murmo.engines.emotion.mixture import (
    CHAT_HEAD,
    COMMENT_HEAD,
    OUTPUT_COUNT,
    STYLE_HEAD,
    mix_heads,
)
from murmo.engines.emotion.network import Floats, Indexes
from training.emotion.datasets import Source
from training.emotion.ensemble import Calibration
from training.emotion.metrics import NEUTRAL_INDEX, compute_macro_f1, compute_neutral_recall

_HEAD_SIZES = [head.stop - head.start for head in (CHAT_HEAD, COMMENT_HEAD, STYLE_HEAD)]
_SOURCE_WEIGHTS = {Source.CHAT: 1.0, Source.ROUND_TRIP: 0.5, Source.GOEMOTIONS: 2.0}
# A wrong emotion is worse than none, so F1 is traded for this share of neutral text left neutral.
_MIN_NEUTRAL_RECALL = {Source.CHAT: 0.92, Source.ROUND_TRIP: 0.9, Source.GOEMOTIONS: 0.855}
_NEUTRAL_SHORTFALL_PENALTY = 3.0
_OFFSET_STEPS = (0.4, 0.4, 0.2, 0.2, 0.1, 0.1)
_MIN_IMPROVEMENT = 0.001


@dataclass(frozen=True)
class HeldOutPredictions:
    """The logits of one source's examples, each from a member that did not train on it."""

    source: Source
    labels: Indexes
    linear_logits: Floats
    network_logits: Floats

    def compute_probabilities(self, calibration: Calibration) -> Floats:
        return mix_heads(
            self.linear_logits * calibration.linear_scale
            + self.network_logits * calibration.network_scale
            + calibration.offset
        )

    def predict_labels(self, calibration: Calibration) -> tuple[Indexes, Floats]:
        probabilities = self.compute_probabilities(calibration)
        scores = probabilities.max(axis=1)
        return np.where(scores >= MIN_SCORE, probabilities.argmax(axis=1), NEUTRAL_INDEX), scores


def fit_calibration(predictions: list[HeldOutPredictions]) -> Calibration:
    """Fit each head's scales by likelihood, then the offsets by macro-F1 and neutral recall."""
    calibration = _fit_scales(predictions)
    best_utility = _compute_utility(predictions, calibration)
    for step in _OFFSET_STEPS:
        for change in np.vstack([np.eye(OUTPUT_COUNT), -np.eye(OUTPUT_COUNT)]).astype(np.float32):
            candidate = replace(calibration, offset=calibration.offset + step * change)
            utility = _compute_utility(predictions, candidate)
            if utility > best_utility + _MIN_IMPROVEMENT:
                calibration, best_utility = candidate, utility
    return calibration


def _fit_scales(predictions: list[HeldOutPredictions]) -> Calibration:
    def unpack_scales(scales: NDArray[np.float64]) -> Calibration:
        linear, network = np.repeat(scales.reshape(2, -1), _HEAD_SIZES, axis=1).astype(np.float32)
        return Calibration(linear, network, np.zeros(OUTPUT_COUNT, dtype=np.float32))

    def compute_loss(scales: NDArray[np.float64]) -> float:
        loss = 0.0
        for part in predictions:
            probabilities = part.compute_probabilities(unpack_scales(scales))
            likelihoods = probabilities[np.arange(len(part.labels)), part.labels]
            loss -= _SOURCE_WEIGHTS[part.source] * float(np.log(likelihoods + 1e-6).mean())
        return loss

    initial_scales = np.full(2 * len(_HEAD_SIZES), 0.5)
    bounds = [(0, 2)] * len(initial_scales)
    return unpack_scales(
        minimize(compute_loss, initial_scales, bounds=bounds, options={"eps": 1e-3}).x
    )


def _compute_utility(predictions: list[HeldOutPredictions], calibration: Calibration) -> float:
    utility = 0.0
    for part in predictions:
        actual, _ = part.predict_labels(calibration)
        shortfall = _MIN_NEUTRAL_RECALL[part.source] - compute_neutral_recall(part.labels, actual)
        utility += _SOURCE_WEIGHTS[part.source] * (
            compute_macro_f1(part.labels, actual) - _NEUTRAL_SHORTFALL_PENALTY * max(shortfall, 0)
        )
    return utility
