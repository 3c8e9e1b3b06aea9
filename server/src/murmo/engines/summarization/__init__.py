"""Extractive summaries of a conversation."""

from murmo.engines.summarization.selection import score_highlight, select_bullets
from murmo.engines.summarization.types import Bullet, Candidate

__all__ = ["Bullet", "Candidate", "score_highlight", "select_bullets"]
