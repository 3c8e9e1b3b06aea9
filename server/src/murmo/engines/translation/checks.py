"""Rejects translations that lost a number, repeat themselves or invent text."""

import unicodedata
from collections import Counter

import regex

_MAX_LENGTH_RATIO = 3
_LENGTH_ALLOWANCE = 20

_REPETITION_PATTERN = regex.compile(r"(\p{L}.{1,40}?)\1{3}", regex.IGNORECASE)
_THOUSANDS_SEPARATOR_PATTERN = regex.compile(r"(?<=\d)[.,\s](?=\d{3}(?!\d))")
_AFTERNOON_HOUR_PATTERN = regex.compile(r"\b(\d\d?)(?::\d\d)? ?p\.?m\b", regex.IGNORECASE)
_GLOSS_PATTERN = regex.compile(r"\s*\([^()]*\)")


def remove_added_glosses(source: str, translation: str) -> str:
    """Remove asides such as "(em inglês)", which the models learned from encyclopedias."""
    return translation if "(" in source or "（" in source else _GLOSS_PATTERN.sub("", translation)


def is_translation_plausible(source: str, translation: str) -> bool:
    # UTF-8 length is comparable across scripts; character counts are not.
    max_length = _MAX_LENGTH_RATIO * len(source.encode()) + _LENGTH_ALLOWANCE
    return (
        any(character.isalnum() for character in translation)
        and len(translation.encode()) <= max_length
        and (not _REPETITION_PATTERN.search(translation) or _has_repetition(source))
        and _are_numbers_intact(source, translation)
    )


def _has_repetition(source: str) -> bool:
    return bool(regex.search(r"(\p{L}.{0,40}?)\1{2}", source, regex.IGNORECASE))


def _are_numbers_intact(source: str, translation: str) -> bool:
    translated_numbers = _count_numbers(translation)
    missing_numbers = _count_numbers(source) - translated_numbers
    # "5pm" may become "17h".
    for hour in map(int, _AFTERNOON_HOUR_PATTERN.findall(source)):
        if translated_numbers[str(hour + 12)]:
            missing_numbers -= Counter([str(hour)])
    return not missing_numbers


def _count_numbers(text: str) -> Counter[str]:
    digit_runs = regex.findall(r"\d+", _THOUSANDS_SEPARATOR_PATTERN.sub("", text))
    return Counter("".join(str(unicodedata.digit(digit)) for digit in run) for run in digit_runs)
