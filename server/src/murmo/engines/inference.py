"""The interface through which the server reaches transcription and translation."""

from typing import Protocol

from murmo.engines.audio import Samples
from murmo.engines.voice_filters import VoiceFilter


class InferenceError(Exception):
    """An engine failed, crashed or timed out. The same call may succeed later."""


class UnsupportedLanguageError(InferenceError):
    """No transcription model is installed for the language."""


class Inference(Protocol):
    async def start(self) -> None:
        """Start the worker processes and have them load their models."""

    async def stop(self) -> None:
        """End the worker processes."""

    def get_transcription_languages(self) -> frozenset[str]:
        """Return the languages that have a speech model, including any added since `start`."""

    def can_translate(self, source_language: str, target_language: str) -> bool:
        """Return whether the installed models cover the pair, directly or through English."""

    def detect_language(self, text: str, profile_language: str) -> str | None:
        """Return the language of `text`, or None if it has no words. Runs in this process."""

    async def transcribe(self, samples: Samples, language: str, voice_filter: VoiceFilter) -> str:
        """Return the words in 16 kHz mono `samples`, or "" if there is no speech.

        Raises `UnsupportedLanguageError` or another `InferenceError`.
        """

    async def translate(self, text: str, source_language: str, target_language: str) -> str | None:
        """Return the translation, or None if the pair is unsupported or the result fails a check.

        Raises `InferenceError`.
        """
