"""Decodes audio files into the 16 kHz mono samples that the engines take."""

from collections.abc import Iterable, Iterator
from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000

Samples = NDArray[np.float32]

# Playlist and concatenation formats would let a file refer to other files or addresses.
_CONTAINER_OPTIONS = {
    "format_whitelist": "wav,mov,matroska,ogg,mp3,aac,flac,caf",
    "protocol_whitelist": "none",
}


class UnreadableAudioError(ValueError):
    """The file is empty, damaged, or not in a supported audio format."""


class AudioTooLongError(ValueError):
    """The decoded audio exceeds `max_seconds`."""


def decode_audio(file: BinaryIO, *, max_seconds: float) -> Samples:
    """Decode the first audio stream of `file`, stopping as soon as it exceeds `max_seconds`."""
    blocks: list[Samples] = []
    sample_count = 0
    try:
        with av.open(file, "r", options=_CONTAINER_OPTIONS) as container:
            if not container.streams.audio:
                raise UnreadableAudioError("The file has no audio stream.")
            for block in _resample_frames(container.decode(audio=0)):
                sample_count += len(block)
                if sample_count > max_seconds * SAMPLE_RATE:
                    raise AudioTooLongError(f"The audio is longer than {max_seconds:g} seconds.")
                blocks.append(block)
    except (AudioTooLongError, UnreadableAudioError):
        raise
    # PyAV raises ValueError when the sample format changes mid-stream, and passes on the OSError
    # of a seek before the start of an empty file.
    except (av.FFmpegError, ValueError, OSError) as error:
        raise UnreadableAudioError("The file is not readable audio.") from error
    if sample_count == 0:
        raise UnreadableAudioError("The file has no audio samples.")
    # Floating-point formats can hold NaN and values beyond full scale.
    return np.nan_to_num(np.concatenate(blocks)).clip(-1, 1)


def resample_audio(samples: Samples, *, source_rate: int) -> Samples:
    """Convert mono `samples` from `source_rate` to `SAMPLE_RATE`."""
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="flt", layout="mono")
    frame.sample_rate = source_rate
    return np.concatenate([samples[:0], *_resample_frames([frame])])


def _resample_frames(frames: Iterable[av.AudioFrame]) -> Iterator[Samples]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    for frame in frames:
        yield from map(_get_frame_samples, resampler.resample(frame))
    yield from map(_get_frame_samples, resampler.resample(None))


def _get_frame_samples(frame: av.AudioFrame) -> Samples:
    return np.asarray(frame.to_ndarray()[0], dtype=np.float32)
