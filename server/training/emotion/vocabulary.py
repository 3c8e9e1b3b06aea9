"""The tokens that the network knows, each with a fixed input vector."""

import re
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import emoji
import numpy as np
from vaderSentiment.vaderSentiment import SentimentIntensityAnalyzer  # type: ignore[import-untyped]

from murmo.engines.emotion.encoding import UNKNOWN
from murmo.engines.emotion.network import Floats
from murmo.engines.emotion.tokens import Token, find_emoji_names

_COMMON_WORD_COUNT = 25_000
_MIN_TOKEN_COUNT = 5


@dataclass(frozen=True)
class Vocabulary:
    """The first `trainable_count` tokens are frequent enough to learn an offset of their own."""

    indexes: dict[str, int]
    vectors: Floats
    trainable_count: int


def build_vocabulary(sequences: list[list[Token]], vectors_path: Path) -> Vocabulary:
    with np.load(vectors_path) as archive:
        word_vectors = dict(zip(archive["words"].tolist(), archive["vectors"], strict=True))
    valences: dict[str, float] = SentimentIntensityAnalyzer().lexicon

    counts = Counter(token.text for sequence in sequences for token in sequence)
    frequent = [UNKNOWN, *(token for token, count in counts.items() if count >= _MIN_TOKEN_COUNT)]
    words = [
        word
        for rank, word in enumerate(word_vectors)
        if rank < _COMMON_WORD_COUNT or word in valences or word in counts
    ]
    emoji_names = {name for symbol in emoji.EMOJI_DATA for name in find_emoji_names(symbol)}
    tokens = list(dict.fromkeys([*frequent, *words, *(f":{n}:" for n in sorted(emoji_names))]))

    dimension = len(word_vectors[words[0]])
    vectors = np.zeros((len(tokens), dimension + 2), dtype=np.float32)
    for index, token in enumerate(tokens):
        # An emoji stands for the words of its name. Markers such as <boundary> have no vector.
        parts = [] if token.startswith("<") else re.findall("[a-z]+", token)
        if known := [word_vectors[part] for part in parts if part in word_vectors]:
            vector = np.sum(known, axis=0)
            vectors[index, :dimension] = vector / np.linalg.norm(vector)
        valence = np.clip(sum(valences.get(part, 0) for part in parts) / 6, -0.6, 0.6)
        vectors[index, dimension:] = max(valence, 0), max(-valence, 0)
    indexes = {token: index for index, token in enumerate(tokens)}
    return Vocabulary(indexes, vectors, len(frequent))
