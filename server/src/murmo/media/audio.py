"""Measures an uploaded recording and converts it to the one format that is served."""

import tempfile
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import av
import numpy as np

from murmo.core.errors import ErrorCode, InvalidInputError
from murmo.engines.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    Samples,
    UnreadableAudioError,
    decode_audio,
)

AUDIO_MEDIA_TYPE = "audio/mp4"
MAX_UPLOAD_BYTES = 40 * 1024 * 1024
"""Fits 180 s of 48 kHz stereo WAV."""

# Recordings last 1 to 180 s. The margins allow for codec padding and an echo's tail.
MIN_SECONDS = 0.9
MAX_SECONDS = 182
BIT_RATE = 48_000
WAVEFORM_LEVEL_COUNT = 64
MIN_WAVEFORM_PEAK = 0.02
"""Keeps near-silence flat, instead of scaling its noise to full height."""


@dataclass(frozen=True)
class Recording:
    m4a_content: bytes
    duration_ms: int
    waveform: bytes


def measure_waveform(samples: Samples) -> bytes:
    """Return the loudness of equal slices, from 0 to 100."""
    slices = np.array_split(samples, WAVEFORM_LEVEL_COUNT)
    levels = np.sqrt([np.mean(np.square(part)) for part in slices])
    return bytes(np.rint(100 * levels / max(levels.max(), MIN_WAVEFORM_PEAK)).astype(np.uint8))


def encode_m4a(samples: Samples) -> bytes:
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    # `faststart` rewrites the file, so it needs a path.
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "audio.m4a"
        with av.open(path, "w", options={"movflags": "+faststart"}) as container:
            stream = container.add_stream(
                "aac", rate=SAMPLE_RATE, options={"aac_coder": "fast"}, layout="mono"
            )
            stream.cctx.bit_rate = BIT_RATE
            container.mux(stream.encode(frame))
            container.mux(stream.encode(None))
        return path.read_bytes()


def convert_recording(file: BinaryIO) -> Recording:
    """Blocks the calling thread."""
    try:
        samples = decode_audio(file, max_seconds=MAX_SECONDS)
    except UnreadableAudioError as error:
        raise InvalidInputError(f"audio: {error}", code=ErrorCode.UNREADABLE_AUDIO) from error
    except AudioTooLongError as error:
        message = "audio: must last at most 180 seconds"
        raise InvalidInputError(message, code=ErrorCode.AUDIO_TOO_LONG) from error
    seconds = len(samples) / SAMPLE_RATE
    if seconds < MIN_SECONDS:
        raise InvalidInputError(
            "audio: must last at least 1 second", code=ErrorCode.AUDIO_TOO_SHORT
        )
    return Recording(encode_m4a(samples), round(seconds * 1000), measure_waveform(samples))
