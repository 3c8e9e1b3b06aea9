"""Emotion detection from the words of a message."""

from murmo.engines.emotion.labels import Emotion, EmotionResult

__all__ = ["Emotion", "EmotionResult"]
