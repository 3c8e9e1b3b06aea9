"""Tokenization of chat text, with the scope of negations marked."""

import re
import unicodedata
from dataclasses import dataclass

import emoji

# A longer text is classified by its beginning and end, which bounds the time per message.
MAX_CHARACTERS = 1200
NEGATION_SCOPE_LENGTH = 5

_ADDRESS = re.compile(r"(?:https?://|www\.)\S+|@[\w.]+")
_REPEATED_LETTER = re.compile(r"([a-z])\1{2,}")
_TOKEN = re.compile(r"[a-z]+(?:'[a-z]+)?|\d+|[.,;!?\n]")
_EMOTICONS = {
    "🙂": re.compile(r"(?<!\w)[:=]-?\)+|\^_?\^"),
    "😄": re.compile(r"(?<!\w)(?::-?|[xX])D+\b"),
    "😉": re.compile(r"(?<!\w)(?:;-?\)|:-?[pP]\b)"),
    "😞": re.compile(r"(?<!\w):['-]?\(+|</3"),
    "😮": re.compile(r"(?<!\w):-?[oO]\b"),
    "❤": re.compile(r"<3+(?!\d)"),
}
_NEGATED_AUXILIARY = re.compile(
    r"\b(do|does|did|is|are|was|were|has|have|had|could|would|should|must|need|ai)n'?t\b"
)
_CONTRACTIONS = [
    (re.compile(pattern), expansion)
    for pattern, expansion in (
        (r"\b(?:can'?t|cannot)\b", "can not"),
        (r"\bwon'?t\b", "will not"),
        (r"\bi'?m\b", "i am"),
        (r"\bive\b", "i have"),
        (r"\b(it|that|he|she|what|there|here|who|where|everything)'s\b", r"\1 is"),
        (r"\b(that|what|there)s\b", r"\1 is"),
        (r"\blet'?s\b", "let us"),
        (r"'re\b", " are"),
        (r"'ve\b", " have"),
        (r"'ll\b", " will"),
        (r"'d\b", " would"),
        (r"'s\b", ""),
        (r"\bu\b", "you"),
        (r"\b(?:a?ha){2,}h?\b", "haha"),
    )
]
_NEGATORS = frozenset(
    {"not", "no", "never", "nothing", "nobody", "neither", "nor", "hardly", "without", "zero"}
)
_SCOPE_BOUNDARIES = frozenset({*".,;!?\n", "but", "just", "because", "and", "i", "though"})
# After a negator these words intensify: "can't wait", "couldn't be happier", "never been so".
_INTENSIFYING_WORDS = frozenset({"wait", "believe", "stop", "more", "happier", "prouder", "way"})


@dataclass(frozen=True)
class Token:
    text: str
    is_negated: bool = False

    @property
    def is_meaningful(self) -> bool:
        """Whether this is a word or an `:emoji_name:`, not a number, mark or `<marker>`."""
        return self.text[0].isalpha() or self.text[0] == ":"


def tokenize(text: str) -> list[Token]:
    """Split English `text` into lower-case words, numbers and punctuation marks."""
    tokens: list[Token] = []
    remaining_scope = 0
    for word in _TOKEN.findall(_normalize_text(text)):
        if word in _SCOPE_BOUNDARIES or word in _INTENSIFYING_WORDS:
            remaining_scope = 0
        token_text = "0" if word.isdigit() else word.replace("\n", ".")
        tokens.append(Token(token_text, is_negated=remaining_scope > 0))
        remaining_scope = NEGATION_SCOPE_LENGTH if word in _NEGATORS else remaining_scope - 1
        if word == "been" and len(tokens) > 1 and tokens[-2].text == "never":
            remaining_scope = 0
    return tokens


def find_emoji_names(text: str) -> list[str]:
    """Return the names of the distinct emoji and emoticons in `text`, without skin tones."""
    text = _ADDRESS.sub(" ", _shorten_text(text))
    symbols = [symbol for symbol, pattern in _EMOTICONS.items() if pattern.search(text)]
    if not text.isascii():
        symbols += [match["emoji"] for match in emoji.emoji_list(text)]
    names = (emoji.demojize(symbol).strip(":").lower() for symbol in symbols)
    return list(dict.fromkeys(re.sub(r"_[a-z-]+_skin_tone", "", name) for name in names))


def find_emphasis(text: str) -> list[str]:
    """Return the kinds of emphasis in `text`, which may be in any language."""
    text = _ADDRESS.sub(" ", unicodedata.normalize("NFKC", _shorten_text(text)))
    marks = [mark for mark in ("!", "!!", "?", "??", "...") if mark in text]
    if "?!" in text or "!?" in text:
        marks.append("?!")
    if any(len(word) > 3 and word.isupper() for word in text.split()):
        marks.append("capitals")
    if _REPEATED_LETTER.search(text.lower()):
        marks.append("elongation")
    return marks


def _shorten_text(text: str) -> str:
    if len(text) <= MAX_CHARACTERS:
        return text
    return f"{text[: MAX_CHARACTERS // 2]}\n{text[-MAX_CHARACTERS // 2 :]}"


def _normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFKD", _shorten_text(text).replace("’", "'")).lower()
    text = _ADDRESS.sub(" ", text.encode("ascii", "ignore").decode())
    text = _NEGATED_AUXILIARY.sub(r"\1 not", _REPEATED_LETTER.sub(r"\1\1", text))
    for pattern, expansion in _CONTRACTIONS:
        text = pattern.sub(expansion, text)
    return text
