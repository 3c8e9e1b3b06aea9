"""The labelled examples that the classifier learns from."""

import csv
import re
import zlib
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property
from pathlib import Path

from murmo.engines.emotion import Emotion
from murmo.engines.emotion.encoding import build_sequence
from murmo.engines.emotion.tokens import Token

DATA_DIRECTORY = Path(__file__).with_name("data")
_FOLD_COUNT = 6

# GoEmotions has no calm or energy. Of the labels mapped to them, only these mean the same.
_FAITHFUL_LABELS = {"relief", "excitement"}
# GoEmotions labels every "thanks" as gratitude, which maps to joy. In chat a bare one is neutral.
_PLAIN_THANKS = re.compile(
    r"(?:(?:ok|okay|oh|ah|cool|yes|yeah|sure|alright|got it|will do|i see)\W+)*"
    r"(?:thanks|thank you|thx|cheers)[.! ]*",
    re.IGNORECASE,
)


class Source(Enum):
    CHAT = auto()
    ROUND_TRIP = auto()
    TEMPLATE = auto()
    GOEMOTIONS = auto()
    XED = auto()


@dataclass(frozen=True)
class Example:
    """`tags` are the source's own labels, an auxiliary target even where `emotion` is None."""

    source: Source
    text: str
    original_text: str
    emotion: Emotion | None
    tags: tuple[str, ...] = ()

    @cached_property
    def sequence(self) -> list[Token]:
        return build_sequence(self.text, self.original_text)

    @property
    def is_comment(self) -> bool:
        return self.source is Source.GOEMOTIONS

    @property
    def fold(self) -> int | None:
        """The validation fold, which a translation shares with its original; None for no fold."""
        if self.source in (Source.TEMPLATE, Source.XED):
            return None
        return zlib.crc32(self.original_text.encode()) % _FOLD_COUNT


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))


def load_chat() -> list[Example]:
    return [
        Example(Source.CHAT, row["text"], row["text"], Emotion(row["label"]))
        for row in read_rows(DATA_DIRECTORY / "chat.tsv")
    ]


def load_goemotions(path: Path) -> list[Example]:
    examples = []
    for row in read_rows(path):
        tags = tuple(row["labels"].split(","))
        emotion = Emotion(row["app_label"]) if row["app_label"] else None
        if emotion in (Emotion.CALM, Emotion.ENERGY) and not _FAITHFUL_LABELS.intersection(tags):
            emotion = None
        if _PLAIN_THANKS.fullmatch(row["text"]):
            emotion = None
        examples.append(Example(Source.GOEMOTIONS, row["text"], row["text"], emotion, tags))
    return examples


def load_xed(path: Path) -> list[Example]:
    """Load the English rows. Their labels are too noisy to be more than an auxiliary target."""
    return [
        Example(Source.XED, row["text"], row["text"], None, tuple(row["labels"].split(",")))
        for row in read_rows(path)
        if row["lang"] == "en"
    ]
