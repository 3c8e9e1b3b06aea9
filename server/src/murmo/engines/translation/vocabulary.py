"""What a model's SentencePiece vocabulary says about characters and spellings."""

from sentencepiece import SentencePieceProcessor


class Vocabulary:
    def __init__(self, content: bytes) -> None:
        self._processor = SentencePieceProcessor(model_proto=content)

    def find_unknown_characters(self, text: str) -> set[str]:
        unknown_id = self._processor.unk_id()
        return {
            character for character in set(text) if unknown_id in self._processor.encode(character)
        }

    def is_common_word(self, word: str) -> bool:
        """Return whether `word` was frequent enough in training to be a single token."""
        return len(self._processor.encode(word)) == 1

    def score_spelling(self, word: str) -> float:
        """Return the log probability of `word` in the training text."""
        return float(sum(map(self._processor.get_score, self._processor.encode(word))))
