"""Splits text into search terms, the same way for messages and for queries.

PostgreSQL's own parser cannot split scripts that have no spaces, so the terms are made here.
"""

from collections.abc import Iterable

import regex

from murmo.core.text import fold_text

UNSPACED = r"[[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}\p{Thai}]&&[\p{L}\p{M}\p{N}]]"
SPACED = rf"[[\p{{L}}\p{{M}}\p{{N}}]--{UNSPACED}]"
WORD_PATTERN = regex.compile(
    rf"(?P<unspaced>{UNSPACED}+)|{SPACED}+|\p{{Extended_Pictographic}}", regex.VERSION1
)
MAX_TERM_LENGTH = 64


def split_terms(text: str) -> list[str]:
    """Return words, and for unspaced scripts each character with the one after it.

    Every query term is then a prefix of an indexed term wherever the query occurs.
    """
    terms: list[str] = []
    for match in WORD_PATTERN.finditer(fold_text(text)):
        word = match.group()
        if match.group("unspaced"):
            terms += [word[index : index + 2] for index in range(len(word))]
        else:
            terms.append(word[:MAX_TERM_LENGTH])
    return terms


def create_search_vector(texts: Iterable[str]) -> str:
    """Return a `tsvector` literal. Terms hold no quotes or backslashes."""
    return " ".join({f"'{term}'" for text in texts for term in split_terms(text)})


def create_search_query(terms: Iterable[str]) -> str:
    """Return a `tsquery` literal that requires every term as a prefix."""
    return " & ".join(f"'{term}':*" for term in terms)
