"""Cuts a matching message down to the words around its first match."""

from collections.abc import Sequence
from itertools import groupby

import regex

from murmo.core.text import GRAPHEME_PATTERN, fold_text
from murmo.search.indexing import SPACED
from murmo.search.schemas import SnippetSegment

CHARACTERS_BEFORE_MATCH = 40
SNIPPET_LENGTH = 160
# A match may start anywhere but between two letters of one word.
TERM_START = rf"(?:(?<!{SPACED})|(?!{SPACED}))"


def find_matching_indexes(characters: Sequence[str], terms: Sequence[str]) -> set[int]:
    """Return the indexes of the `characters` that any term covers."""
    folded_characters = [fold_text(character) for character in characters]
    source_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    matches = regex.finditer(
        rf"{TERM_START}\L<terms>",
        "".join(folded_characters),
        regex.VERSION1,
        terms=terms,
        overlapped=True,
    )
    return {source_indexes[offset] for match in matches for offset in range(*match.span())}


def create_snippet(text: str, terms: Sequence[str]) -> list[SnippetSegment]:
    characters = GRAPHEME_PATTERN.findall(" ".join(text.split()))
    matching_indexes = find_matching_indexes(characters, terms)
    first_match = min(matching_indexes, default=0)
    start = max(0, first_match - CHARACTERS_BEFORE_MATCH)
    if start > 0 and " " in characters[start:first_match]:
        start = characters.index(" ", start) + 1
    end = min(len(characters), start + SNIPPET_LENGTH)

    pieces = [(characters[index], index in matching_indexes) for index in range(start, end)]
    if start > 0:
        pieces.insert(0, ("…", False))
    if end < len(characters):
        pieces.append(("…", False))
    return [
        SnippetSegment(text="".join(character for character, _ in group), is_match=is_match)
        for is_match, group in groupby(pieces, key=lambda piece: piece[1])
    ]
