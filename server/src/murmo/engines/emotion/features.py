"""The sparse features of a message, shared by training and inference."""

import math
import re
from itertools import pairwise

from murmo.engines.emotion.tokens import Token, find_emoji_names, find_emphasis, tokenize

WORD_PREFIX = "word:"
NEGATED_PREFIX = "negated:"


def extract_features(english_text: str, original_text: str) -> dict[str, float]:
    tokens = tokenize(english_text)
    emoji_names = find_emoji_names(original_text)
    tokens += [Token(word) for name in emoji_names for word in re.findall("[a-z]+", name)]
    words = ["^", *(token.text for token in tokens), "$"]
    names = [(NEGATED_PREFIX if token.is_negated else WORD_PREFIX) + token.text for token in tokens]
    names += [f"pair:{first} {second}" for first, second in pairwise(words)]
    features = dict.fromkeys(names, 1 / math.sqrt(len(tokens) + 3))
    features |= {f"emoji:{name}": 0.5 for name in emoji_names}
    features |= {f"emphasis:{mark}": 0.3 for mark in find_emphasis(original_text)}
    return features
