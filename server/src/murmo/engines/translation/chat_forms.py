"""Expands chat abbreviations, which the models would copy or translate literally."""

import json
from collections.abc import Mapping
from importlib.resources import files

import regex

# Language to lower-case form to expansion.
_CHAT_FORMS: Mapping[str, Mapping[str, str]] = json.loads(
    files("murmo.engines.translation").joinpath("chat_forms.json").read_text(encoding="utf-8")
)

_TOKEN_PATTERN = regex.compile(r"(?<![\w'&/-]|\w\.)\w+(?:/o?)?(?![\w'&/-]|\.\w)")

_CLAUSE_START = r"(?<=^|[,;] |^(?:sorry|hey|hi|ok) )"
_ENGLISH_REWRITES = tuple(
    (regex.compile(pattern, regex.IGNORECASE), replacement)
    for pattern, replacement in (
        # Chat drops the subject.
        (
            rf"{_CLAUSE_START}running (?=(?:a (?:bit|little) |\d+ minutes )?(?:late|behind)\b)",
            "I'm running ",
        ),
        (rf"{_CLAUSE_START}(on my way|stuck in traffic)(?=$|[.,!]| home| now)", r"I'm \1"),
        (rf"{_CLAUSE_START}(miss|love) you\b", r"I \1 you"),
        (rf"{_CLAUSE_START}can't wait\b", "I can't wait"),
        # These are ordinary words too, so the next word decides.
        (r"\bur(?= (?:a|an|the|so|not|too|very|welcome|right|late|\w{2,}ing)\b)", "you're"),
        (r"\bur\b", "your"),
        (r"\bits(?= (?:a|an|the|so|not|too|ok|okay|fine|been|just|all|my|your|me)\b)", "it's"),
        (rf"{_CLAUSE_START}its(?= \w+ing\b| \w+$)", "it's"),
        (rf"{_CLAUSE_START}lets\b", "let's"),
        (r"\bill(?= (?:be|do|go|get|call|bring|see|take|send|let|come|try|pick|text)\b)", "I'll"),
        (r"\bc(?= you\b)", "see"),
    )
)


def expand_chat_forms(sentence: str, language: str) -> str:
    forms = _CHAT_FORMS.get(language, {})

    def expand_token(match: regex.Match[str]) -> str:
        token = match[0]
        # Inside a sentence a capital marks a name or an acronym: "Toys R Us", "vitamin K".
        if match.start() > 0 and token != token.lower():
            return token
        return forms.get(token.lower(), token)

    sentence = _TOKEN_PATTERN.sub(expand_token, sentence)
    if language == "en":
        for pattern, replacement in _ENGLISH_REWRITES:
            sentence = pattern.sub(replacement, sentence)
    return sentence
