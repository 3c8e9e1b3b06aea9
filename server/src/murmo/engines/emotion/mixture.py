"""Combination of the model's three heads into one distribution over emotions.

The two kinds of training text are labelled differently. Chat labels include emotion that is only
implied, while the raters of public comments call most such text neutral. So each kind has its own
head, and a third one weighs them by how much the text resembles personal chat.
"""

from murmo.engines.emotion.labels import Emotion
from murmo.engines.emotion.network import Floats, compute_softmax

CHAT_HEAD = slice(0, len(Emotion))
COMMENT_HEAD = slice(CHAT_HEAD.stop, CHAT_HEAD.stop + len(Emotion))
STYLE_HEAD = slice(COMMENT_HEAD.stop, COMMENT_HEAD.stop + 2)
OUTPUT_COUNT = STYLE_HEAD.stop


def mix_heads(logits: Floats) -> Floats:
    """Map `OUTPUT_COUNT` logits on the last axis to a probability for each `Emotion`."""
    style = compute_softmax(logits[..., STYLE_HEAD])
    chat = compute_softmax(logits[..., CHAT_HEAD])
    comment = compute_softmax(logits[..., COMMENT_HEAD])
    return style[..., :1] * chat + style[..., 1:] * comment
