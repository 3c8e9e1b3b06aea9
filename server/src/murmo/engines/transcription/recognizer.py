"""Voice activity detection and recognition. These functions run in a worker process."""

import os
from functools import lru_cache

import numpy as np
import regex
from moonshine_voice import ModelArch
from moonshine_voice.transcriber import Transcriber

from murmo.engines.audio import SAMPLE_RATE, Samples
from murmo.engines.models.store import TranscriptionModel
from murmo.engines.transcription.chunking import MAX_CHUNK_SECONDS, Span

_MAX_LOADED_MODELS = 2
_TARGET_PEAK = 0.25
_MAX_GAIN = 100
# The model mishears a word at the very edge, as when the button is released right after it.
_EDGE_SILENCE_LENGTH = round(0.3 * SAMPLE_RATE)
# Half of Moonshine's default, which averages away a word as short as "no".
_DETECTION_WINDOW_SECONDS = 0.25
# These scripts take more tokens than Moonshine's default limit of 6.5 a second.
_MAX_TOKENS_PER_SECOND = {"ar": 13, "ja": 13, "zh": 13}
# Five or more copies of a phrase. People do repeat single words and digits, so those are kept.
_DECODER_LOOP_PATTERN = regex.compile(r"\b(\p{L}\S* (?:\S+ ){1,12}?)\1{4,}", regex.IGNORECASE)


def load_model(model: TranscriptionModel) -> None:
    _load_detector(model)
    _load_recognizer(model)


def find_speech(model: TranscriptionModel, samples: Samples) -> list[Span]:
    """Return the spans of `samples` that hold speech."""
    # The detector keeps its moving average between calls. Trailing silence clears it, or else
    # one recording's last word would count as speech at the start of the next.
    silence = np.zeros(round(2 * _DETECTION_WINDOW_SECONDS * SAMPLE_RATE), dtype=np.float32)
    audio = np.concatenate([_normalize_gain(samples), silence])
    transcript = _load_detector(model).transcribe_without_streaming(audio.tolist(), SAMPLE_RATE)
    return [
        Span(
            round(line.start_time * SAMPLE_RATE),
            min(round((line.start_time + line.duration) * SAMPLE_RATE), len(samples)),
        )
        for line in transcript.lines
    ]


def recognize_speech(model: TranscriptionModel, samples: Samples) -> str:
    """Return the words in one chunk. It must hold speech: the model invents words for silence."""
    audio = np.pad(_normalize_gain(samples), _EDGE_SILENCE_LENGTH).tolist()
    transcript = _load_recognizer(model).transcribe_without_streaming(audio, SAMPLE_RATE)
    return remove_decoder_loop(" ".join(line.text for line in transcript.lines).strip())


def remove_decoder_loop(text: str) -> str:
    """Keep one copy of a phrase that the decoder repeated until it reached its token limit."""
    return _DECODER_LOOP_PATTERN.sub(r"\1", text)


def _normalize_gain(samples: Samples) -> Samples:
    # A percentile, so that the click of a button does not count as the peak.
    peak = float(np.percentile(np.abs(samples), 99.5))
    gain = _TARGET_PEAK / max(peak, _TARGET_PEAK / _MAX_GAIN)
    return (samples * np.float32(gain)).clip(-1, 1)


@lru_cache(maxsize=_MAX_LOADED_MODELS)
def _load_detector(model: TranscriptionModel) -> Transcriber:
    return _create_transcriber(
        model, skip_transcription="true", vad_window_duration=_DETECTION_WINDOW_SECONDS
    )


@lru_cache(maxsize=_MAX_LOADED_MODELS)
def _load_recognizer(model: TranscriptionModel) -> Transcriber:
    # These options turn off Moonshine's own segmentation, which cuts sentences at every pause.
    return _create_transcriber(
        model,
        vad_threshold=0,
        vad_max_segment_duration=2 * MAX_CHUNK_SECONDS,
        max_tokens_per_second=_MAX_TOKENS_PER_SECOND.get(model.manifest.language, 6.5),
    )


def _create_transcriber(model: TranscriptionModel, **options: str | float) -> Transcriber:
    # ONNX Runtime's threads cost three times the CPU for the same speed.
    os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
    return Transcriber(
        model.directory,
        ModelArch[model.manifest.architecture],
        options={"return_audio_data": "false", **options},
    )
