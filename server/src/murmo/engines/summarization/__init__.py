"""Extractive summaries of a conversation."""

from murmo.engines.summarization.types import Bullet, Candidate

__all__ = ["Bullet", "Candidate"]
