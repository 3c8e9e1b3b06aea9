"""Train the emotion classifier and overwrite its weights in the server package."""

import asyncio
from pathlib import Path

import numpy as np
import typer

from murmo.engines.emotion import Emotion
from murmo.engines.emotion.classifier import WEIGHTS_PATH
from murmo.engines.emotion.network import Floats
from training.emotion.augmentation import generate_template_examples, translate_round_trip
from training.emotion.calibration import HeldOutPredictions, fit_calibration
from training.emotion.datasets import Example, Source, load_chat, load_goemotions, load_xed
from training.emotion.ensemble import Calibration, build_model, compute_part_logits, train_member
from training.emotion.linear_training import index_ngrams
from training.emotion.metrics import (
    NEUTRAL_INDEX,
    compute_macro_f1,
    compute_neutral_recall,
    index_emotions,
)
from training.emotion.vocabulary import build_vocabulary

MEMBER_COUNT = 3


def train_classifier(data_directory: Path, vectors_path: Path, model_directory: Path) -> None:
    """MODEL_DIRECTORY must hold the English and Portuguese translation models."""
    chat = load_chat()
    examples = [
        *chat,
        *asyncio.run(translate_round_trip(chat, model_directory)),
        *generate_template_examples(),
        *load_goemotions(data_directory / "emotion" / "goemotions-train.tsv"),
        *load_xed(data_directory / "emotion" / "xed.tsv"),
    ]
    vocabulary = build_vocabulary([example.sequence for example in examples], vectors_path)
    indexes = index_ngrams(examples, vocabulary)

    members, held_out, logits = [], [], []
    for fold in range(MEMBER_COUNT):
        typer.echo(f"Training member {fold + 1} of {MEMBER_COUNT}")
        members.append(train_member(examples, indexes, vocabulary, fold))
        fold_examples = [e for e in examples if e.fold == fold and e.emotion]
        held_out += fold_examples
        logits.append(compute_part_logits(members[-1], indexes, fold_examples))

    predictions = group_predictions(held_out, *np.concatenate(logits, axis=1))
    calibration = fit_calibration(predictions)
    build_model(members, indexes, calibration).save(WEIGHTS_PATH)
    for part in predictions:
        print_scores(part, calibration)


def group_predictions(
    examples: list[Example], linear_logits: Floats, network_logits: Floats
) -> list[HeldOutPredictions]:
    """Group by source. Comments have too few calm and energy rows to measure, so those go."""
    labels = index_emotions(example.emotion for example in examples if example.emotion)
    is_measurable = np.array(
        [not (e.is_comment and e.emotion in (Emotion.CALM, Emotion.ENERGY)) for e in examples]
    )
    groups = []
    for source in (Source.CHAT, Source.ROUND_TRIP, Source.GOEMOTIONS):
        rows = is_measurable & np.array([example.source is source for example in examples])
        groups.append(
            HeldOutPredictions(source, labels[rows], linear_logits[rows], network_logits[rows])
        )
    return groups


def print_scores(part: HeldOutPredictions, calibration: Calibration) -> None:
    actual, scores = part.predict_labels(calibration)
    typer.echo(
        f"{part.source.name}: macro-F1 {compute_macro_f1(part.labels, actual):.3f}, "
        f"neutral left neutral {compute_neutral_recall(part.labels, actual):.3f}"
    )
    for low, high in ((0.4, 0.6), (0.6, 0.8), (0.8, 1.0)):
        rows = (actual != NEUTRAL_INDEX) & (low < scores) & (scores <= high)
        accuracy = np.mean(actual[rows] == part.labels[rows])
        typer.echo(f"  score {low} to {high}: {accuracy:.0%} of {rows.sum()} emotions are right")


if __name__ == "__main__":
    typer.run(train_classifier)
