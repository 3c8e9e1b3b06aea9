import io

import av
import numpy as np
import pytest

from murmo.engines.audio import SAMPLE_RATE, AudioTooLongError, UnreadableAudioError, decode_audio
from tests.support.speech import create_silence, encode_wav


def encode_tone(container_format, codec, sample_rate, layout):
    """Return two seconds of a 440 Hz tone."""
    buffer = io.BytesIO()
    tone = 0.5 * np.sin(2 * np.pi * 440 * np.arange(2 * sample_rate) / sample_rate)
    frame = av.AudioFrame.from_ndarray(tone[None].astype(np.float32), format="flt", layout="mono")
    frame.sample_rate = sample_rate
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout=layout)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return io.BytesIO(buffer.getvalue())


@pytest.mark.parametrize(
    "encoding",
    [
        ("wav", "pcm_s16le", 8000, "mono"),
        ("wav", "pcm_f32le", 44100, "stereo"),
        ("webm", "libopus", 48000, "stereo"),
        ("ipod", "aac", 44100, "mono"),
    ],
)
def test_decodes_common_formats_to_16_khz_mono(encoding):
    samples = decode_audio(encode_tone(*encoding), max_seconds=10)

    peak_frequency = np.abs(np.fft.rfft(samples)).argmax() * SAMPLE_RATE / len(samples)
    assert len(samples) / SAMPLE_RATE == pytest.approx(2, abs=0.05)
    assert peak_frequency == pytest.approx(440, abs=2)


@pytest.mark.parametrize(
    "content",
    [b"", b"just some text\n" * 100, encode_wav(create_silence(0))],
    ids=["empty", "text", "header only"],
)
def test_refuses_a_file_without_audio(content, tmp_path):
    path = tmp_path / "upload"
    path.write_bytes(content)

    with path.open("rb") as file, pytest.raises(UnreadableAudioError):
        decode_audio(file, max_seconds=10)


def test_stops_reading_once_the_audio_exceeds_the_limit():
    content = encode_wav(create_silence(600))
    file = io.BytesIO(content)

    with pytest.raises(AudioTooLongError, match="longer than 5 seconds"):
        decode_audio(file, max_seconds=5)
    assert file.tell() < len(content) / 2
