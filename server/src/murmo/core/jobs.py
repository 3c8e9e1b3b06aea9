"""Declarations of background jobs. A job may run twice, so its handler must be idempotent."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Generic, TypeVar

from pydantic import BaseModel


class JobArguments(BaseModel):
    def get_lock(self) -> str | None:
        """Jobs with the same lock run one at a time."""
        return None


ArgumentsT = TypeVar("ArgumentsT", bound=JobArguments)


class Queue(StrEnum):
    """Each queue has its own worker, so slow work never delays fast work."""

    DEFAULT = auto()
    HISTORY = auto()
    SHORT_AUDIO = auto()
    LONG_AUDIO = auto()
    PUSH = auto()


@dataclass(frozen=True)
class Job(Generic[ArgumentsT]):
    name: str
    arguments_type: type[ArgumentsT]
