"""Train the summary models, overwrite their weights and print cross-validated scores."""

from dataclasses import replace
from pathlib import Path

import numpy as np
import typer

from murmo.engines.emotion.network import Floats
from murmo.engines.summarization.features import Conversation, extract_features
from murmo.engines.summarization.linear_model import RANKING_WEIGHTS_PATH, WORDING_WEIGHTS_PATH
from murmo.engines.summarization.selection import choose_bullets, parse_conversation
from murmo.engines.summarization.wording import extract_ngrams
from training.summarization.datasets import Chat, list_sentences, load_chats, load_sentences
from training.summarization.models import train_ranking_model, train_wording_model

FOLD_COUNT = 6
WORD_COUNT = 20_000

Example = tuple[Chat, Conversation]


def train_models(vectors_path: Path) -> None:
    """VECTORS_PATH is the output of training/emotion/export_vectors.py."""
    chats, word_vectors = load_chats(), load_word_vectors(vectors_path)
    sentences = [*load_sentences(), *(s for chat in chats for s in list_sentences(chat))]
    train_wording_model(sentences, word_vectors).save(WORDING_WEIGHTS_PATH)

    folds = [build_fold(chats, fold, word_vectors) for fold in range(FOLD_COUNT)]
    train_ranking_model([example for fold in folds for example in fold]).save(RANKING_WEIGHTS_PATH)
    print_scores(folds)


def load_word_vectors(path: Path) -> dict[str, Floats]:
    with np.load(path) as archive:
        words, vectors = archive["words"][:WORD_COUNT], archive["vectors"][:WORD_COUNT]
    unit_vectors = vectors / np.linalg.norm(vectors, axis=1, keepdims=True)
    return dict(zip(words.tolist(), unit_vectors, strict=True))


def build_fold(chats: list[Chat], fold: int, word_vectors: dict[str, Floats]) -> list[Example]:
    """Score the chats of `fold` with a wording model that has not seen them.

    The ranking model must learn how reliable wording scores are on new text.
    """
    other_chats = [chat for index, chat in enumerate(chats) if index % FOLD_COUNT != fold]
    sentences = [*load_sentences(), *(s for chat in other_chats for s in list_sentences(chat))]
    model = train_wording_model(sentences, word_vectors)
    examples = []
    for chat in chats[fold::FOLD_COUNT]:
        conversation = parse_conversation(chat.candidates, chat.viewer)
        scores = [model.compute_logit(extract_ngrams(s.text)) for s in conversation.statements]
        examples.append((chat, replace(conversation, wording_scores=scores)))
    return examples


def print_scores(folds: list[list[Example]]) -> None:
    recalled: list[bool] = []
    superseded: list[bool] = []
    for fold in folds:
        model = train_ranking_model([e for other in folds if other is not fold for e in other])
        for chat, conversation in fold:
            if chat.is_cue_source:
                continue
            scores = {i: model.compute_logit(f) for i, f in extract_features(conversation).items()}
            bullets = choose_bullets(conversation.statements, scores, variant=0)
            cited_facts = {chat.facts.get(bullet.message_index) for bullet in bullets}
            recalled += [fact in cited_facts for fact in set(chat.facts.values())]
            superseded += [bullet.message_index in chat.superseded_indexes for bullet in bullets]
    typer.echo(f"Key facts recalled: {np.mean(recalled):.1%} of {len(recalled)}")
    typer.echo(f"Bullets superseded: {np.mean(superseded):.1%} of {len(superseded)}")


if __name__ == "__main__":
    typer.run(train_models)
