"""Emotion detection from the words of a message."""

from murmo.engines.emotion.classifier import detect_emotion
from murmo.engines.emotion.labels import Emotion, EmotionResult

__all__ = ["Emotion", "EmotionResult", "detect_emotion"]
