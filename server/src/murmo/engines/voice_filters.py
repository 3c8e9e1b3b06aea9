"""The voice filters that the app applies, and their reversal before speech recognition.

`voice_filters.json` holds the parameters for both the app and the server.
"""

import json
from enum import StrEnum
from importlib.resources import files

from murmo.engines.audio import SAMPLE_RATE, Samples, resample_audio

_PARAMETERS: dict[str, dict[str, float]] = json.loads(
    files("murmo.engines").joinpath("voice_filters.json").read_text(encoding="utf-8")
)


class VoiceFilter(StrEnum):
    NONE = "none"
    ROBOT = "robot"
    CHIPMUNK = "chipmunk"
    DEEP = "deep"
    ECHO = "echo"
    RADIO = "radio"


def reverse_voice_filter(samples: Samples, voice_filter: VoiceFilter) -> Samples:
    """Undo echo and pitch shifts. The other filters cost little accuracy and are left in."""
    match voice_filter:
        case VoiceFilter.ECHO:
            return _remove_echo(samples)
        case VoiceFilter.CHIPMUNK | VoiceFilter.DEEP:
            return _restore_pitch(samples, _PARAMETERS[voice_filter]["semitones"])
        case _:
            return samples


def _remove_echo(samples: Samples) -> Samples:
    """Apply the inverse of the comb filter y[n] = x[n] + feedback * y[n - delay]."""
    parameters = _PARAMETERS[VoiceFilter.ECHO]
    delay = round(parameters["delayMs"] * SAMPLE_RATE / 1000)
    restored = samples.copy()
    restored[delay:] -= parameters["feedback"] * samples[:-delay]
    return restored


def _restore_pitch(samples: Samples, semitones: float) -> Samples:
    """Resample to the original pitch, which changes the tempo by the same ratio."""
    return resample_audio(samples, source_rate=round(SAMPLE_RATE / 2 ** (semitones / 12)))
