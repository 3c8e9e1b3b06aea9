"""The input and output of summarization."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Candidate:
    """One message. `parent_index` is the index of the candidate that it replies to."""

    sender: str
    text: str
    parent_index: int | None = None


@dataclass(frozen=True)
class Bullet:
    """`text` is a verbatim excerpt of the candidate at `message_index`."""

    message_index: int
    text: str
