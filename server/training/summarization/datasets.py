"""Chats with their key facts marked, and single sentences labelled as fact or chatter."""

from dataclasses import dataclass
from itertools import groupby
from pathlib import Path

from murmo.engines.summarization import Candidate
from training.emotion.datasets import read_rows

_DATA_DIRECTORY = Path(__file__).with_name("data")


@dataclass(frozen=True)
class Chat:
    """`facts` maps message indexes to fact names. Several messages may state one fact."""

    viewer: str
    candidates: list[Candidate]
    facts: dict[int, str]
    superseded_indexes: set[int]
    # The phrases of cues.toml were written from these chats, so they fit them unusually well.
    is_cue_source: bool


@dataclass(frozen=True)
class Sentence:
    text: str
    is_fact: bool


def load_chats() -> list[Chat]:
    return [
        _parse_chat(list(rows), is_cue_source=name == "cue_chats.tsv")
        for name in ("cue_chats.tsv", "chats.tsv")
        for _, rows in groupby(read_rows(_DATA_DIRECTORY / name), lambda row: row["chat"])
    ]


def load_sentences() -> list[Sentence]:
    rows = read_rows(_DATA_DIRECTORY / "sentences.tsv")
    return [Sentence(row["text"], row["label"] == "fact") for row in rows]


def list_sentences(chat: Chat) -> list[Sentence]:
    """A superseded plan is worded like a fact. Only its context tells them apart."""
    return [
        Sentence(candidate.text, index in chat.facts or index in chat.superseded_indexes)
        for index, candidate in enumerate(chat.candidates)
    ]


def _parse_chat(rows: list[dict[str, str]], *, is_cue_source: bool) -> Chat:
    candidates = [
        Candidate(
            row["sender"],
            row["text"],
            index - int(row["reply_distance"]) if row["reply_distance"] else None,
        )
        for index, row in enumerate(rows)
    ]
    labels = dict(enumerate(row["label"] for row in rows))
    facts = {index: label for index, label in labels.items() if label.startswith("fact")}
    superseded_indexes = {index for index, label in labels.items() if label == "superseded"}
    return Chat(rows[0]["viewer"], candidates, facts, superseded_indexes, is_cue_source)
