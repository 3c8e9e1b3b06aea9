"""Generated examples: filled-in templates, and chat text that went through a translator."""

import json
import random
import re
from dataclasses import replace
from pathlib import Path

from murmo.engines.emotion import Emotion
from murmo.engines.emotion.encoding import build_sequence
from murmo.engines.languages import ENGLISH
from murmo.engines.process_inference import ProcessInference
from training.emotion.datasets import DATA_DIRECTORY, Example, Source

_SLOT = re.compile(r"\{(\w+)\}")
_PIVOT_LANGUAGE = "pt"


def generate_template_examples() -> list[Example]:
    """Fill in minimal pairs for negation, sarcasm, questions, thanks, place names and emoji."""
    document = json.loads((DATA_DIRECTORY / "templates.json").read_text(encoding="utf-8"))
    generator = random.Random(0)

    def fill_slots(pattern: str) -> str:
        return _SLOT.sub(
            lambda match: fill_slots(generator.choice(document["slots"][match[1]])), pattern
        )

    # The inputs of the regression tests must stay unseen, also in another spelling.
    excluded = [build_sequence(text, "") for text in document["excluded"]]
    examples = []
    for template in document["templates"]:
        for _ in range(template["count"]):
            text = fill_slots(generator.choice(template["patterns"]))
            if build_sequence(text, "") not in excluded:
                examples.append(Example(Source.TEMPLATE, text, text, Emotion(template["label"])))
    return examples


async def translate_round_trip(examples: list[Example], model_directory: Path) -> list[Example]:
    """Translate to Portuguese and back, which gives the phrasing of a translated message."""
    inference = ProcessInference(model_directory, process_count=1)
    if not inference.can_translate(ENGLISH, _PIVOT_LANGUAGE):
        raise FileNotFoundError(f"No Portuguese translation model in {model_directory}")
    translated = []
    await inference.start()
    try:
        for example in examples:
            pivot = await inference.translate(example.text, ENGLISH, _PIVOT_LANGUAGE)
            if pivot and (text := await inference.translate(pivot, _PIVOT_LANGUAGE, ENGLISH)):
                translated.append(replace(example, source=Source.ROUND_TRIP, text=text))
    finally:
        await inference.stop()
    return translated
