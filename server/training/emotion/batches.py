"""The network's targets, and how much of each batch every source supplies."""

import numpy as np

from murmo.engines.emotion import Emotion
from murmo.engines.emotion.encoding import UNKNOWN
from murmo.engines.emotion.mixture import CHAT_HEAD, COMMENT_HEAD, OUTPUT_COUNT, STYLE_HEAD
from training.emotion.datasets import Example, Source
from training.emotion.network_training import EncodedExample, Pool
from training.emotion.vocabulary import Vocabulary

_BATCH_SHARES = {
    Source.CHAT: 16,
    Source.ROUND_TRIP: 8,
    Source.TEMPLATE: 8,
    Source.GOEMOTIONS: 64,
    Source.XED: 8,
}
# Loss weights of the chat, comment and style heads. Each kind of text also trains the other
# kind's head a little, so that negation and sarcasm hold whichever head is chosen.
_CHAT_LOSS_WEIGHTS = (1.0, 0.2, 1.0)
_TEMPLATE_LOSS_WEIGHTS = (1.0, 1.0, 1.0)
_COMMENT_LOSS_WEIGHTS = (0.02, 1.0, 0.4)


def build_pools(examples: list[Example], vocabulary: Vocabulary) -> list[Pool]:
    tags = sorted({(example.source.name, tag) for example in examples for tag in example.tags})
    tag_columns = {tag: OUTPUT_COUNT + index for index, tag in enumerate(tags)}
    return [
        Pool(
            [_encode_example(e, vocabulary, tag_columns) for e in examples if e.source is s], share
        )
        for s, share in _BATCH_SHARES.items()
    ]


def _encode_example(
    example: Example, vocabulary: Vocabulary, tag_columns: dict[tuple[str, str], int]
) -> EncodedExample:
    target = np.zeros(OUTPUT_COUNT + len(tag_columns), dtype=np.float32)
    for tag in example.tags:
        target[tag_columns[example.source.name, tag]] = 1 / len(example.tags)
    chat_weight, comment_weight, style_weight = {
        Source.GOEMOTIONS: _COMMENT_LOSS_WEIGHTS,
        Source.TEMPLATE: _TEMPLATE_LOSS_WEIGHTS,
    }.get(example.source, _CHAT_LOSS_WEIGHTS)
    if example.emotion:
        target[CHAT_HEAD][list(Emotion).index(example.emotion)] = chat_weight
        target[COMMENT_HEAD][list(Emotion).index(example.emotion)] = comment_weight
        target[STYLE_HEAD][int(example.is_comment)] = style_weight

    unknown_index = vocabulary.indexes[UNKNOWN]
    token_indexes = [vocabulary.indexes.get(t.text, unknown_index) for t in example.sequence]
    is_negated = [token.is_negated for token in example.sequence]
    return EncodedExample(np.array(token_indexes), np.array(is_negated), target)
