"""Gradient descent for the convolutional network of `murmo.engines.emotion.network`."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from murmo.engines.emotion.mixture import CHAT_HEAD, COMMENT_HEAD, OUTPUT_COUNT, STYLE_HEAD
from murmo.engines.emotion.network import (
    WINDOW_LENGTH,
    Floats,
    Indexes,
    compute_activations,
    compute_softmax,
)
from training.emotion.vocabulary import Vocabulary

EMBEDDING_SIZE = 64
FILTER_COUNT = 192
STEP_COUNT = 2500
LEARNING_RATE = 0.003
OFFSET_SCALE = 0.1
EMBEDDING_DROPOUT = 0.1
POOLED_DROPOUT = 0.3
WEIGHT_DECAY = 0.05
TAG_HEAD = slice(OUTPUT_COUNT, None)

Parameters = dict[str, Floats]


@dataclass(frozen=True)
class EncodedExample:
    """`target` has a distribution for each head, scaled by the weight of that head's loss."""

    token_indexes: Indexes
    is_negated: NDArray[np.bool_]
    target: Floats


@dataclass(frozen=True)
class Pool:
    """Examples of which every batch draws `batch_share` at random."""

    examples: list[EncodedExample]
    batch_share: int


@dataclass(frozen=True)
class Network:
    embeddings: Floats
    filters: Floats
    output_weights: Floats


def train_network(pools: list[Pool], vocabulary: Vocabulary, seed: int) -> Network:
    """Train with AdamW and a learning rate that decays linearly to 0."""
    generator = np.random.default_rng(seed)
    parameters = _initialize_parameters(vocabulary, len(pools[0].examples[0].target), generator)
    means = {name: np.zeros_like(value) for name, value in parameters.items()}
    variances = {name: np.zeros_like(value) for name, value in parameters.items()}
    for step in range(1, STEP_COUNT + 1):
        batch = [
            pool.examples[index]
            for pool in pools
            for index in generator.integers(len(pool.examples), size=pool.batch_share)
        ]
        rate = LEARNING_RATE * (1 - step / STEP_COUNT)
        for name, gradient in _compute_gradients(parameters, vocabulary, batch, generator).items():
            means[name] += 0.1 * (gradient - means[name])
            variances[name] += 0.001 * (gradient**2 - variances[name])
            deviation = np.sqrt(variances[name] / (1 - 0.999**step)) + 1e-6
            update = means[name] / (1 - 0.9**step) / deviation
            parameters[name] -= rate * (update + WEIGHT_DECAY * parameters[name])

    embeddings = _embed_tokens(parameters, vocabulary, np.arange(len(vocabulary.indexes)))
    return Network(embeddings, parameters["filters"], parameters["output"][:, :OUTPUT_COUNT])


def _initialize_parameters(
    vocabulary: Vocabulary, output_count: int, generator: np.random.Generator
) -> Parameters:
    shapes_and_deviations = {
        "projection": ((vocabulary.vectors.shape[1], EMBEDDING_SIZE), 0.2),
        "offsets": ((vocabulary.trainable_count, EMBEDDING_SIZE), 0.1),
        "filters": ((2 * WINDOW_LENGTH * EMBEDDING_SIZE, FILTER_COUNT), 0.05),
        "output": ((2 * FILTER_COUNT, output_count), 0.02),
    }
    return {
        name: deviation * generator.standard_normal(shape, dtype=np.float32)
        for name, (shape, deviation) in shapes_and_deviations.items()
    }


def _embed_tokens(parameters: Parameters, vocabulary: Vocabulary, indexes: Indexes) -> Floats:
    embeddings: Floats = vocabulary.vectors[indexes] @ parameters["projection"]
    is_trainable = indexes < vocabulary.trainable_count
    embeddings[is_trainable] += OFFSET_SCALE * parameters["offsets"][indexes[is_trainable]]
    return embeddings


def _draw_dropout_mask(
    shape: tuple[int, ...], rate: float, generator: np.random.Generator
) -> Floats:
    return (generator.random(shape, dtype=np.float32) >= rate).astype(np.float32) / (1 - rate)


def _compute_gradients(
    parameters: Parameters,
    vocabulary: Vocabulary,
    batch: list[EncodedExample],
    generator: np.random.Generator,
) -> Parameters:
    """Backpropagate the sum of the heads' cross-entropies."""
    indexes = np.concatenate([example.token_indexes for example in batch])
    is_negated = np.concatenate([example.is_negated for example in batch])
    lengths = np.array([len(example.token_indexes) for example in batch])
    targets = np.stack([example.target for example in batch])

    embedding_mask = _draw_dropout_mask(
        (len(indexes), EMBEDDING_SIZE), EMBEDDING_DROPOUT, generator
    )
    embeddings = _embed_tokens(parameters, vocabulary, indexes) * embedding_mask
    starts = np.cumsum(lengths) - lengths
    activations = compute_activations(embeddings, is_negated, starts, parameters["filters"])
    pooled_mask = _draw_dropout_mask(activations.pooled.shape, POOLED_DROPOUT, generator)
    pooled = activations.pooled * pooled_mask
    logits = pooled @ parameters["output"]

    logit_gradient = np.empty_like(logits)
    for head in (CHAT_HEAD, COMMENT_HEAD, STYLE_HEAD, TAG_HEAD):
        weights = targets[:, head].sum(axis=1, keepdims=True)
        error = weights * compute_softmax(logits[:, head]) - targets[:, head]
        logit_gradient[:, head] = error / len(batch)

    pooled_gradient = logit_gradient @ parameters["output"].T * pooled_mask
    maximum_gradient, mean_gradient = np.hsplit(pooled_gradient, 2)
    mean_gradient = mean_gradient / lengths.astype(np.float32)[:, np.newaxis]
    is_maximum = activations.hidden == activations.pooled[:, :FILTER_COUNT].repeat(lengths, axis=0)
    hidden_gradient = (activations.hidden > 0) * (
        is_maximum * maximum_gradient.repeat(lengths, axis=0)
        + mean_gradient.repeat(lengths, axis=0)
    )

    previous, current, following = np.hsplit(hidden_gradient @ parameters["filters"].T, 3)
    channel_gradient = np.roll(previous, -1, axis=0) + current + np.roll(following, 1, axis=0)
    plain, negated = np.hsplit(channel_gradient, 2)
    embedding_gradient = np.where(is_negated[:, np.newaxis], negated, plain) * embedding_mask

    offset_gradient = np.zeros_like(parameters["offsets"])
    is_trainable = indexes < vocabulary.trainable_count
    np.add.at(offset_gradient, indexes[is_trainable], embedding_gradient[is_trainable])
    return {
        "projection": vocabulary.vectors[indexes].T @ embedding_gradient,
        "offsets": OFFSET_SCALE * offset_gradient,
        "filters": activations.windows.T @ hidden_gradient,
        "output": pooled.T @ logit_gradient,
    }
