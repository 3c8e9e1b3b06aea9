"""Engines whose results a test scripts."""

import asyncio

from murmo.engines.language_detection import detect_language


class ScriptedInference:
    """Translates by tagging text with its language, and transcribes to `transcript`."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.transcript = "See you at the station."
        self.transcription_languages = frozenset({"en", "es"})
        self.transcription_error = None
        self.translation_error = None
        self.transcription_calls = []
        self.translation_calls = []
        self.transcription_gate = asyncio.Event()
        self.transcription_gate.set()

    async def start(self):
        pass

    async def stop(self):
        pass

    def get_transcription_languages(self):
        return self.transcription_languages

    def can_translate(self, source_language, target_language):
        return True

    def detect_language(self, text, profile_language):
        return detect_language(text, profile_language)

    async def transcribe(self, samples, language, voice_filter):
        self.transcription_calls.append((language, voice_filter))
        transcript = self.transcript
        await self.transcription_gate.wait()
        if self.transcription_error:
            raise self.transcription_error
        return transcript

    async def translate(self, text, source_language, target_language):
        self.translation_calls.append((text, source_language, target_language))
        if self.translation_error:
            raise self.translation_error
        return f"[{target_language}] {text}"
