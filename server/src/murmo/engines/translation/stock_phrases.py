"""Translations of stock replies, which are frequent in chat and which the models get wrong.

With no context, they turn "Não" into "None" and "Thank you" into a sentence from a wiki.
"""

import json
from importlib.resources import files

# Each entry maps a language to its variants of one phrase, the usual variant first.
_ENTRIES: list[dict[str, list[str]]] = json.loads(
    files("murmo.engines.translation").joinpath("stock_phrases.json").read_text(encoding="utf-8")
)
_ENTRIES_BY_PHRASE = {
    (language, phrase.casefold()): entry
    for entry in _ENTRIES
    for language, phrases in entry.items()
    for phrase in phrases
}


def find_stock_translation(sentence: str, source_language: str, target_language: str) -> str | None:
    """Return the translation, with the same final marks, if all of `sentence` is a stock reply."""
    phrase = sentence.rstrip(".,!。！")
    entry = _ENTRIES_BY_PHRASE.get((source_language, phrase.lstrip("¡").casefold()), {})
    if target_language not in entry:
        return None
    final_marks = sentence.removeprefix(phrase).replace("。", ".").replace("！", "!")
    return entry[target_language][0] + final_marks
