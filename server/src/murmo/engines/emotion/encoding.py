"""The model's two views of a message: a token sequence and a bag of n-grams."""

import math
from itertools import pairwise

from murmo.engines.emotion.tokens import Token, find_emoji_names, find_emphasis, tokenize

BOUNDARY = "<boundary>"
UNKNOWN = "<unknown>"


def build_sequence(english_text: str, original_text: str) -> list[Token]:
    """Return the English tokens, then the emoji and emphasis of `original_text`."""
    return [
        Token(BOUNDARY),
        *tokenize(english_text),
        Token(BOUNDARY),
        *(Token(f":{name}:") for name in find_emoji_names(original_text)),
        *(Token(f"<{mark}>") for mark in find_emphasis(original_text)),
        Token(BOUNDARY),
    ]


def extract_ngrams(sequence: list[Token]) -> dict[str, float]:
    """Return the distinct tokens and token pairs, as a vector of unit length."""
    names = [f"~{token.text}" if token.is_negated else token.text for token in sequence]
    names += [f"{first.text} {second.text}" for first, second in pairwise(sequence)]
    distinct_names = dict.fromkeys(names)
    return dict.fromkeys(distinct_names, 1 / math.sqrt(len(distinct_names)))
