"""Speech fixtures, synthesized with flite at test time."""

import io
import wave

import numpy as np

from dev.speech import synthesize_speech
from murmo.engines.audio import SAMPLE_RATE, decode_audio


def synthesize_samples(text):
    """Return `text` spoken in English, as float samples."""
    return decode_audio(io.BytesIO(synthesize_speech(text)), max_seconds=600)


def create_silence(seconds):
    return np.zeros(round(seconds * SAMPLE_RATE), dtype=np.float32)


def encode_wav(samples, sample_rate=SAMPLE_RATE):
    """Return float `samples` as the bytes of a 16-bit mono WAV file."""
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setparams((1, 2, sample_rate, 0, "NONE", ""))
        file.writeframes((samples.clip(-1, 1) * 32767).astype("<i2").tobytes())
    return buffer.getvalue()
