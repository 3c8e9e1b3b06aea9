"""Transcribes whole recordings by spreading their chunks over worker processes."""

import asyncio
from collections.abc import Callable
from contextlib import nullcontext
from typing import TypeVar

from murmo.engines.audio import SAMPLE_RATE, Samples
from murmo.engines.languages import get_word_separator
from murmo.engines.models.store import TranscriptionModel
from murmo.engines.transcription.chunking import Span, plan_chunks, split_at_pauses
from murmo.engines.transcription.recognizer import find_speech, load_model, recognize_speech
from murmo.engines.voice_filters import VoiceFilter, reverse_voice_filter
from murmo.engines.worker_pool import WorkerPool

_LONG_RECORDING_SECONDS = 20
_CHUNK_TIMEOUT_SECONDS = 60

T = TypeVar("T")


class ParallelTranscriber:
    """Long recordings share `process_count` processes. One more is reserved for short ones."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        self._pool = WorkerPool(process_count + 1, timeout_seconds=_CHUNK_TIMEOUT_SECONDS)
        self._long_recording_capacity = asyncio.Semaphore(process_count)

    async def load_model(self, model: TranscriptionModel) -> None:
        await self._pool.run(load_model, model)

    async def stop(self) -> None:
        await self._pool.stop()

    async def transcribe(
        self, model: TranscriptionModel, samples: Samples, voice_filter: VoiceFilter
    ) -> str:
        samples = await asyncio.to_thread(reverse_voice_filter, samples, voice_filter)
        # Detection time grows faster than the input's length, so it too runs on parts.
        windows = await asyncio.to_thread(list, split_at_pauses(samples, Span(0, len(samples))))
        spans_by_window = await self._map_spans(find_speech, model, samples, windows)
        speech_spans = [
            Span(window.start + span.start, window.start + span.end)
            for window, spans in zip(windows, spans_by_window, strict=True)
            for span in spans
        ]
        chunks = await asyncio.to_thread(plan_chunks, samples, speech_spans)
        texts = await self._map_spans(recognize_speech, model, samples, chunks)
        return get_word_separator(model.manifest.language).join(filter(None, texts))

    async def _map_spans(
        self,
        function: Callable[[TranscriptionModel, Samples], T],
        model: TranscriptionModel,
        samples: Samples,
        spans: list[Span],
    ) -> list[T]:
        is_long = len(samples) > _LONG_RECORDING_SECONDS * SAMPLE_RATE
        shared_capacity = self._long_recording_capacity if is_long else nullcontext()
        # Queueing a few spans at a time makes concurrent recordings alternate.
        own_capacity = asyncio.Semaphore(self._process_count)

        async def process_span(span: Span) -> T:
            async with own_capacity, shared_capacity:
                return await self._pool.run(function, model, samples[span.start : span.end])

        tasks = [asyncio.create_task(process_span(span)) for span in spans]
        try:
            return await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()
