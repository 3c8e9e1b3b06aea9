import io

import av
import numpy as np
import pytest

from murmo.media.audio import MAX_UPLOAD_BYTES
from tests.support.clients import get_error
from tests.support.speech import create_silence, encode_wav


def create_tone(seconds, sample_rate=16_000):
    times = np.arange(round(seconds * sample_rate)) / sample_rate
    return (0.5 * np.sin(2 * np.pi * 440 * times)).astype(np.float32)


def encode_audio(samples, *, container_format, codec, sample_rate, layout="mono"):
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout=layout)
        frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="flt", layout="mono")
        frame.sample_rate = sample_rate
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("container_format", "codec", "sample_rate", "layout"),
    [
        ("wav", "pcm_s16le", 8_000, "mono"),
        ("wav", "pcm_s16le", 48_000, "stereo"),
        ("webm", "libopus", 48_000, "stereo"),
        ("ipod", "aac", 44_100, "stereo"),
    ],
)
async def test_every_upload_is_served_as_aac_of_the_same_duration(
    ana, ben, direct_id, container_format, codec, sample_rate, layout
):
    audio = encode_audio(
        create_tone(3, sample_rate),
        container_format=container_format,
        codec=codec,
        sample_rate=sample_rate,
        layout=layout,
    )

    message = await ana.send_voice(direct_id, audio)

    response = await ben.request("GET", message["audioUrl"])
    with av.open(io.BytesIO(response.content)) as container:
        assert container.streams.audio[0].cctx.codec.name == "aac"
        assert container.duration / av.time_base == pytest.approx(3, abs=0.15)
    assert response.headers["content-type"] == "audio/mp4"
    assert message["durationMs"] == pytest.approx(3000, abs=50)


async def test_audio_is_served_in_ranges(ana, direct_id):
    message = await ana.send_voice(direct_id)

    response = await ana.request("GET", message["audioUrl"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.content)) == (206, 2)


async def test_the_duration_is_measured_and_not_trusted(ana, direct_id):
    message = await ana.send_voice(direct_id, encode_wav(create_tone(5)), durationMs="0")

    assert message["durationMs"] == 5000


async def test_the_waveform_follows_the_recordings_level(ana, direct_id):
    audio = encode_wav(np.concatenate([create_silence(1), create_tone(1)]))

    waveform = (await ana.send_voice(direct_id, audio))["waveform"]

    assert max(waveform[:32]) == 0
    assert min(waveform[32:]) > 95


def create_hour_of_silence():
    silence = np.zeros(3600 * 8000, dtype=np.float32)
    return encode_audio(silence, container_format="flac", codec="flac", sample_rate=8000)


@pytest.mark.parametrize(
    ("create_audio", "expected_code"),
    [
        (lambda: b"", "unreadable_audio"),
        (lambda: b"This is a text file.\n" * 100, "unreadable_audio"),
        (lambda: encode_wav(create_tone(0.5)), "audio_too_short"),
        (create_hour_of_silence, "audio_too_long"),
    ],
    ids=["empty", "text", "half a second", "an hour"],
)
async def test_a_bad_upload_names_its_cause_and_leaves_nothing(
    server, ana, direct_id, create_audio, expected_code
):
    files_before = server.list_files()

    response = await ana.post_voice(direct_id, create_audio())

    assert get_error(response) == (422, expected_code)
    assert await ana.list_messages(direct_id) == []
    assert server.list_files() == files_before


async def test_an_oversized_upload_gets_the_common_error_format(ana, direct_id):
    response = await ana.post_voice(direct_id, bytes(MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


async def test_an_upload_without_a_file_is_refused(ana, direct_id):
    fields = {"conversationId": (None, direct_id), "clientId": (None, "a1")}

    assert get_error(await ana.request("POST", "/messages", files=fields)) == (422, "invalid_input")


async def test_a_repeated_upload_stores_one_file(server, ana, direct_id):
    first = await ana.send_voice(direct_id, clientId="a1")
    files_before = server.list_files()

    second = await ana.send_voice(direct_id, clientId="a1")

    assert second["id"] == first["id"]
    assert server.list_files() == files_before


async def test_a_refused_upload_leaves_no_file(server, ana, ben, direct_id):
    await ben.call("PUT", f"/blocks/{ana.id}")
    files_before = server.list_files()

    response = await ana.post_voice(direct_id)

    assert get_error(response) == (403, "blocked")
    assert server.list_files() == files_before
