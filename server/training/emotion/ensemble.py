"""Members that each hold out one fold, and their combination into one `EmotionModel`."""

from dataclasses import dataclass

import numpy as np

from murmo.engines.emotion.mixture import OUTPUT_COUNT
from murmo.engines.emotion.model import EmotionModel
from murmo.engines.emotion.network import Floats
from training.emotion.batches import build_pools
from training.emotion.datasets import Example
from training.emotion.linear_training import train_linear_model
from training.emotion.network_training import Network, train_network
from training.emotion.vocabulary import Vocabulary


@dataclass(frozen=True)
class Member:
    ngram_weights: Floats
    bias: Floats
    network: Network


@dataclass(frozen=True)
class Calibration:
    """For each logit: the factors of the linear model and of the network, and an offset."""

    linear_scale: Floats
    network_scale: Floats
    offset: Floats


def train_member(
    examples: list[Example], indexes: dict[str, int], vocabulary: Vocabulary, held_out_fold: int
) -> Member:
    training = [example for example in examples if example.fold != held_out_fold]
    ngram_weights, bias = train_linear_model(training, indexes, vocabulary)
    network = train_network(build_pools(training, vocabulary), vocabulary, seed=held_out_fold)
    return Member(ngram_weights, bias, network)


def compute_part_logits(
    member: Member, indexes: dict[str, int], examples: list[Example]
) -> tuple[Floats, Floats]:
    """Return the logits of the linear model and of the network, with a row for each example."""
    zeros, ones = np.zeros(OUTPUT_COUNT, np.float32), np.ones(OUTPUT_COUNT, np.float32)
    linear = build_model([member], indexes, Calibration(ones, zeros, zeros))
    network = build_model([member], indexes, Calibration(zeros, ones, zeros))
    return (
        np.stack([linear.compute_logits(example.sequence) for example in examples]),
        np.stack([network.compute_logits(example.sequence) for example in examples]),
    )


def build_model(
    members: list[Member], indexes: dict[str, int], calibration: Calibration
) -> EmotionModel:
    """Average the members' logits, with `calibration` folded into the weights."""
    ngram_weights = np.mean([member.ngram_weights for member in members], axis=0)
    bias = np.mean([member.bias for member in members], axis=0)
    embeddings = np.stack([member.network.embeddings for member in members])
    output_weights = np.stack([member.network.output_weights for member in members])
    quantization_step = np.abs(embeddings).max() / np.iinfo(np.int8).max
    return EmotionModel(
        indexes=indexes,
        ngram_weights=(ngram_weights * calibration.linear_scale).astype(np.float16),
        embeddings=np.round(embeddings / quantization_step).astype(np.int8),
        filters=np.stack([member.network.filters for member in members]) * quantization_step,
        output_weights=output_weights * calibration.network_scale / len(members),
        bias=bias * calibration.linear_scale + calibration.offset,
    )
