"""Synthetic speech, for demo data and tests."""

import subprocess
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory


@cache
def synthesize_speech(text: str, voice: str = "rms") -> bytes:
    """Return English `text` spoken by flite, as a 16 kHz mono WAV file."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "speech.wav"
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        return path.read_bytes()
