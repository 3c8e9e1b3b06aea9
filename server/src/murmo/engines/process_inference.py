"""The `Inference` implementation that runs the installed models in worker processes."""

import asyncio
import logging
import os
from collections.abc import Awaitable
from pathlib import Path

from murmo.engines.audio import Samples
from murmo.engines.inference import Inference, InferenceError, UnsupportedLanguageError
from murmo.engines.language_detection import detect_language, load_identifier
from murmo.engines.languages import ENGLISH
from murmo.engines.models.store import ModelStore
from murmo.engines.transcription.transcriber import ParallelTranscriber
from murmo.engines.translation.engine import TranslationStep, load_models, translate_along_route
from murmo.engines.voice_filters import VoiceFilter
from murmo.engines.worker_pool import WorkerPool

logger = logging.getLogger(__name__)

_MAX_DEFAULT_PROCESS_COUNT = 4
_TRANSLATION_TIMEOUT_SECONDS = 30
_WARM_TRANSLATION_MODEL_COUNT = 2


class ProcessInference(Inference):
    """Transcription and translation have separate processes, so neither waits for the other.

    `process_count` is how many processes each of them may use at once. It defaults to the number
    of CPUs, up to 4.
    """

    def __init__(self, model_directory: Path, process_count: int | None = None) -> None:
        process_count = process_count or min(os.cpu_count() or 1, _MAX_DEFAULT_PROCESS_COUNT)
        self._store = ModelStore(model_directory)
        self._transcriber = ParallelTranscriber(process_count)
        self._translation_pool = WorkerPool(
            process_count, timeout_seconds=_TRANSLATION_TIMEOUT_SECONDS
        )

    async def start(self) -> None:
        loads: list[Awaitable[object]] = [asyncio.to_thread(load_identifier)]
        if speech_model := self._store.get_transcription_models().get(ENGLISH):
            loads.append(self._transcriber.load_model(speech_model))
        if translation_models := list(self._store.get_translation_models().values()):
            warm_models = translation_models[:_WARM_TRANSLATION_MODEL_COUNT]
            loads.append(self._translation_pool.run(load_models, warm_models))
        try:
            await asyncio.gather(*loads)
        except InferenceError:
            # Messaging works without a model, and each call that needs this one reports it again.
            logger.exception("Could not load a model from %s", self._store.directory)

    async def stop(self) -> None:
        await asyncio.gather(self._transcriber.stop(), self._translation_pool.stop())

    def get_transcription_languages(self) -> frozenset[str]:
        return frozenset(self._store.get_transcription_models())

    def can_translate(self, source_language: str, target_language: str) -> bool:
        return self._store.find_translation_route(source_language, target_language) is not None

    def detect_language(self, text: str, profile_language: str) -> str | None:
        return detect_language(text, profile_language)

    async def transcribe(self, samples: Samples, language: str, voice_filter: VoiceFilter) -> str:
        model = self._store.get_transcription_models().get(language)
        if model is None:
            raise UnsupportedLanguageError(f"No speech model is installed for {language!r}.")
        return await self._transcriber.transcribe(model, samples, voice_filter)

    async def translate(self, text: str, source_language: str, target_language: str) -> str | None:
        route = self._store.find_translation_route(source_language, target_language)
        if route is None:
            return None
        models = self._store.get_translation_models()
        steps = [
            TranslationStep(
                model, models.get((model.manifest.target_language, model.manifest.source_language))
            )
            for model in route
        ]
        return await self._translation_pool.run(translate_along_route, text, steps)
