"""The trained model: a linear model over n-grams plus a few convolutional networks."""

from dataclasses import dataclass
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray

from murmo.engines.emotion.encoding import UNKNOWN, extract_ngrams
from murmo.engines.emotion.network import Floats, compute_activations
from murmo.engines.emotion.tokens import Token


@dataclass(frozen=True)
class EmotionModel:
    """`embeddings`, `filters` and `output_weights` have one entry for each network.

    `indexes` gives each name's row in `ngram_weights`. Tokens come first, and have the same row
    in `embeddings`. The quantization scale of `embeddings` is folded into `filters`.
    """

    indexes: dict[str, int]
    ngram_weights: NDArray[np.float16]
    embeddings: NDArray[np.int8]
    filters: Floats
    output_weights: Floats
    bias: Floats

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as archive:
            arrays = dict(archive)
        names = arrays.pop("names").tobytes().decode().split("\n")
        return cls({name: index for index, name in enumerate(names)}, **arrays)

    def save(self, path: Path) -> None:
        arrays = {name: value for name, value in vars(self).items() if name != "indexes"}
        names = np.frombuffer("\n".join(self.indexes).encode(), dtype=np.uint8)
        np.savez_compressed(path, names=names, **arrays)

    def compute_logits(self, sequence: list[Token]) -> Floats:
        """Return the logits of the heads in `murmo.engines.emotion.mixture`."""
        ngrams = {n: value for n, value in extract_ngrams(sequence).items() if n in self.indexes}
        values = np.array(list(ngrams.values()), dtype=np.float32)
        logits: Floats = self.bias + values @ self.ngram_weights[[self.indexes[n] for n in ngrams]]

        token_indexes = [self.indexes.get(token.text, self.indexes[UNKNOWN]) for token in sequence]
        is_negated = np.array([token.is_negated for token in sequence])
        inputs = self.embeddings[:, token_indexes].astype(np.float32)
        activations = compute_activations(inputs, is_negated, np.array([0]), self.filters)
        logits += (activations.pooled @ self.output_weights).sum(axis=(0, 1))
        return logits
