"""The speech models whose licence permits commercial use.

Moonshine publishes these under MIT. Its Korean, Ukrainian and non-streaming non-English models
are for non-commercial use only. Every translation model is under MPL-2.0.
"""

from collections.abc import Mapping

# Language to architectures. The first architecture is the one that is downloaded.
ALLOWED_SPEECH_ARCHITECTURES: Mapping[str, tuple[str, ...]] = {
    "ar": ("TINY_STREAMING",),
    "de": ("SMALL_STREAMING",),
    "en": ("SMALL_STREAMING", "TINY"),
    "es": ("SMALL_STREAMING",),
    "ja": ("SMALL_STREAMING",),
    "vi": ("TINY_STREAMING",),
    "zh": ("TINY_STREAMING",),
}


def is_speech_model_allowed(language: str, architecture: str) -> bool:
    return architecture in ALLOWED_SPEECH_ARCHITECTURES.get(language, ())
