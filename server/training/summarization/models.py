"""Logistic regressions for the wording model and the ranking model."""

from collections.abc import Mapping, Sequence

import numpy as np
from scipy import sparse  # type: ignore[import-untyped]
from sklearn.feature_extraction import DictVectorizer  # type: ignore[import-untyped]
from sklearn.linear_model import LogisticRegression  # type: ignore[import-untyped]

from murmo.engines.emotion.network import Floats
from murmo.engines.summarization.features import Conversation, extract_features
from murmo.engines.summarization.linear_model import BIAS, LinearModel
from murmo.engines.summarization.wording import extract_ngrams
from training.summarization.datasets import Chat, Sentence

_WORD_VECTOR_SCALE = 1.5
_CUE_SOURCE_WEIGHT = 0.3
# Showing an outdated plan is worse than showing small talk.
_SUPERSEDED_WEIGHT = 2.0


def train_wording_model(
    sentences: Sequence[Sentence], word_vectors: Mapping[str, Floats]
) -> LinearModel:
    """Fit n-grams and word vectors, then fold the vectors into a weight for each word.

    A word that no sentence contains thus gets a weight like those of similar words.
    """
    vectorizer = DictVectorizer()
    ngrams = vectorizer.fit_transform(extract_ngrams(sentence.text) for sentence in sentences)
    names = vectorizer.feature_names_
    zeros = np.zeros_like(word_vectors["the"])
    vectors = _WORD_VECTOR_SCALE * np.stack([word_vectors.get(name, zeros) for name in names])
    regression = LogisticRegression(C=3, max_iter=500).fit(
        sparse.hstack([ngrams, ngrams @ vectors], format="csr"),
        [sentence.is_fact for sentence in sentences],
    )
    ngram_weights, vector_weights = np.split(regression.coef_[0], [len(names)])
    weights = dict(zip(names, ngram_weights.tolist(), strict=True))
    for word, vector in word_vectors.items():
        weights[word] = weights.get(word, 0) + _WORD_VECTOR_SCALE * float(vector @ vector_weights)
    return LinearModel({**weights, BIAS: regression.intercept_[0]})


def train_ranking_model(examples: Sequence[tuple[Chat, Conversation]]) -> LinearModel:
    rows, labels, sample_weights = [], [], []
    for chat, conversation in examples:
        for index, features in extract_features(conversation).items():
            rows.append(features)
            labels.append(index in chat.facts)
            sample_weights.append(
                (_CUE_SOURCE_WEIGHT if chat.is_cue_source else 1)
                * (_SUPERSEDED_WEIGHT if index in chat.superseded_indexes else 1)
            )
    vectorizer = DictVectorizer()
    regression = LogisticRegression(C=0.5, max_iter=1000).fit(
        vectorizer.fit_transform(rows), labels, sample_weights
    )
    weights = dict(zip(vectorizer.feature_names_, regression.coef_[0].tolist(), strict=True))
    return LinearModel({**weights, BIAS: regression.intercept_[0]})
