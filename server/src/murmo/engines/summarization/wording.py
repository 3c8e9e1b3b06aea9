"""A learned estimate of whether a text states a fact, from its words alone."""

import re
from itertools import pairwise

from murmo.engines.summarization.linear_model import WORDING_WEIGHTS_PATH, Features, load_model

_TOKEN = re.compile(r"[^\W\d_]+|\d+|[?!$€£]")
# Between a sum (0), which favours long texts, and a mean (1), which favours single words.
_LENGTH_EXPONENT = 0.25


def score_wording(text: str) -> float:
    """Return the log-odds that `text` states a plan, news or a request, and is not small talk."""
    return load_model(WORDING_WEIGHTS_PATH).compute_logit(extract_ngrams(text))


def extract_ngrams(text: str) -> Features:
    """Return the distinct tokens and token pairs of `text`. Every number is the token "0"."""
    tokens = ["0" if token.isdigit() else token for token in _TOKEN.findall(text.lower())]
    pairs = map(" ".join, pairwise(["<start>", *tokens, "<end>"]))
    value: float = max(len(set(tokens)), 1) ** -_LENGTH_EXPONENT
    return dict.fromkeys([*tokens, *pairs], value)
