"""Logistic regression over n-grams, one for each head."""

from collections import Counter

import numpy as np
from scipy import sparse  # type: ignore[import-untyped]
from sklearn.linear_model import LogisticRegression  # type: ignore[import-untyped]

from murmo.engines.emotion.encoding import extract_ngrams
from murmo.engines.emotion.mixture import CHAT_HEAD, COMMENT_HEAD, OUTPUT_COUNT, STYLE_HEAD
from murmo.engines.emotion.network import Floats
from training.emotion.datasets import Example, Source
from training.emotion.metrics import index_emotions
from training.emotion.vocabulary import Vocabulary

_MIN_NGRAM_COUNT = 2
_WORD_VECTOR_SCALE = 2.0
# A word that occurs in this many examples contributes half of its vector.
_COMMON_WORD_COUNT = 3000


def index_ngrams(examples: list[Example], vocabulary: Vocabulary) -> dict[str, int]:
    """Number the tokens of `vocabulary`, then the repeated pairs and negated tokens."""
    counts = Counter(name for e in examples if e.emotion for name in extract_ngrams(e.sequence))
    ngrams = [
        name
        for name, count in counts.items()
        if count >= _MIN_NGRAM_COUNT and (" " in name or name.startswith("~"))
    ]
    return {name: index for index, name in enumerate([*vocabulary.indexes, *ngrams])}


def train_linear_model(
    examples: list[Example], indexes: dict[str, int], vocabulary: Vocabulary
) -> tuple[Floats, Floats]:
    """Return the weights, with a row for each of `indexes`, and the bias."""
    examples = [example for example in examples if example.emotion]
    features = _build_matrix(examples, indexes)
    labels = index_emotions(example.emotion for example in examples if example.emotion)
    is_comment = np.array([example.is_comment for example in examples])
    chat_weights = np.array([1.0 if e.source is Source.CHAT else 0.5 for e in examples])
    counts = features.getnnz(axis=0)
    weights = np.zeros((len(indexes), OUTPUT_COUNT), dtype=np.float32)
    bias = np.zeros(OUTPUT_COUNT, dtype=np.float32)

    # Chat text is scarce, so its head also sees word vectors, which then fold into word weights.
    token_count = len(vocabulary.indexes)
    rarity = _COMMON_WORD_COUNT / (_COMMON_WORD_COUNT + counts[:token_count, np.newaxis])
    vectors = _WORD_VECTOR_SCALE * rarity * vocabulary.vectors
    chat = features[~is_comment]
    chat_model = LogisticRegression(C=10, max_iter=300, tol=3e-4).fit(
        sparse.hstack([chat, chat[:, :token_count] @ vectors], format="csr"),
        labels[~is_comment],
        chat_weights[~is_comment],
    )
    weights[:, CHAT_HEAD] = chat_model.coef_.T[: len(indexes)]
    weights[:token_count, CHAT_HEAD] += vectors @ chat_model.coef_.T[len(indexes) :]
    bias[CHAT_HEAD] = chat_model.intercept_

    comment_model = LogisticRegression(C=5, max_iter=300).fit(
        features, labels, np.where(is_comment, 1, 0.4 * chat_weights)
    )
    weights[:, COMMENT_HEAD] = comment_model.coef_.T
    bias[COMMENT_HEAD] = comment_model.intercept_

    style_model = LogisticRegression(C=10, max_iter=300).fit(
        features, is_comment, np.where(is_comment, 0.2, chat_weights)
    )
    weights[:, STYLE_HEAD][:, 1] = style_model.coef_[0]
    bias[STYLE_HEAD][1] = style_model.intercept_[0]
    return weights, bias


def _build_matrix(examples: list[Example], indexes: dict[str, int]) -> sparse.csr_matrix:
    entries = [
        (value, row, indexes[name])
        for row, example in enumerate(examples)
        for name, value in extract_ngrams(example.sequence).items()
        if name in indexes
    ]
    values, rows, columns = zip(*entries, strict=True)
    return sparse.csr_matrix((values, (rows, columns)), shape=(len(examples), len(indexes)))
