"""A linear model over named features, with the weights that `training.summarization` writes."""

import operator
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from itertools import repeat
from pathlib import Path

WORDING_WEIGHTS_PATH = Path(__file__).with_name("weights") / "wording.tsv"
RANKING_WEIGHTS_PATH = Path(__file__).with_name("weights") / "ranking.tsv"
BIAS = "<bias>"

Features = Mapping[str, float]


@dataclass(frozen=True)
class LinearModel:
    weights: Mapping[str, float]

    def compute_logit(self, features: Features) -> float:
        """Return the log-odds for `features`. A feature without a weight counts as 0."""
        weights = map(self.weights.get, features, repeat(0.0))
        return self.weights[BIAS] + sum(map(operator.mul, weights, features.values()))

    def save(self, path: Path) -> None:
        lines = (f"{name}\t{weight:.3f}\n" for name, weight in sorted(self.weights.items()))
        path.write_text("".join(lines), encoding="utf-8")


@cache
def load_model(path: Path) -> LinearModel:
    rows = (line.split("\t") for line in path.read_text(encoding="utf-8").splitlines())
    return LinearModel({name: float(weight) for name, weight in rows})
