"""Cuts a recording into chunks that the model can recognize independently."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np

from murmo.engines.audio import SAMPLE_RATE, Samples

MAX_CHUNK_SECONDS = 14

_MAX_CHUNK_LENGTH = MAX_CHUNK_SECONDS * SAMPLE_RATE
_MIN_CHUNK_LENGTH = 4 * SAMPLE_RATE
# The detector misses quiet first and last words, so speech is padded on both sides.
_PADDING_LENGTH = round(1.5 * SAMPLE_RATE)
_PAUSE_LENGTH = round(0.4 * SAMPLE_RATE)


class Span(NamedTuple):
    """A half-open range of sample indexes."""

    start: int
    end: int


def split_at_pauses(samples: Samples, span: Span) -> Iterator[Span]:
    """Divide `span` into parts of at most `MAX_CHUNK_SECONDS`, at its quietest moments."""
    start = span.start
    while span.end - start > _MAX_CHUNK_LENGTH:
        earliest = start + _MIN_CHUNK_LENGTH
        latest = min(start + _MAX_CHUNK_LENGTH, span.end - _MIN_CHUNK_LENGTH)
        boundary = earliest + _find_quietest_index(samples[earliest:latest])
        yield Span(start, boundary)
        start = boundary
    if start < span.end:
        yield Span(start, span.end)


def plan_chunks(samples: Samples, speech_spans: list[Span]) -> list[Span]:
    """Return chunks that cover the ordered `speech_spans`. Every chunk holds some speech."""
    regions: list[Span] = []
    for span in speech_spans:
        start = max(span.start - _PADDING_LENGTH, 0)
        if regions and start <= regions[-1].end:
            start = regions.pop().start
        regions.append(Span(start, min(span.end + _PADDING_LENGTH, len(samples))))
    return [
        chunk
        for region in regions
        for chunk in split_at_pauses(samples, region)
        if any(span.start < chunk.end and chunk.start < span.end for span in speech_spans)
    ]


def _find_quietest_index(samples: Samples) -> int:
    cumulative_level = np.cumsum(np.abs(samples), dtype=np.float64)
    pause_levels = cumulative_level[_PAUSE_LENGTH:] - cumulative_level[:-_PAUSE_LENGTH]
    return int(pause_levels.argmin()) + _PAUSE_LENGTH // 2
