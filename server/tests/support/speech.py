"""Speech fixtures, synthesized with flite at test time."""

import io
import subprocess
import tempfile
import wave
from functools import cache
from pathlib import Path

import numpy as np

from murmo.engines.audio import SAMPLE_RATE, decode_audio


@cache
def synthesize_speech(text, voice="rms"):
    """Return `text` spoken in English, as the bytes of a 16 kHz mono WAV file."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "speech.wav"
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        return path.read_bytes()


def synthesize_samples(text, voice="rms"):
    """Return `text` spoken in English, as float samples."""
    return decode_audio(io.BytesIO(synthesize_speech(text, voice)), max_seconds=600)


def create_silence(seconds):
    return np.zeros(round(seconds * SAMPLE_RATE), dtype=np.float32)


def encode_wav(samples, sample_rate=SAMPLE_RATE):
    """Return float `samples` as the bytes of a 16-bit mono WAV file."""
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setparams((1, 2, sample_rate, 0, "NONE", ""))
        file.writeframes((samples.clip(-1, 1) * 32767).astype("<i2").tobytes())
    return buffer.getvalue()
