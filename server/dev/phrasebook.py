"""A stand-in for the Spanish translation models, which the test weights lack."""

from pathlib import Path

from murmo.engines.models.store import ModelStore
from murmo.engines.process_inference import ProcessInference
from murmo.search.indexing import split_terms

ENGLISH_AND_SPANISH = [
    ("See you at noon", "Nos vemos al mediodía"),
    ("Good morning", "Buenos días"),
    ("Running late", "Llego tarde"),
    (
        "Lunch is at two on Sunday. Bring everyone!",
        "La comida es el domingo a las dos. ¡Venid todos!",
    ),
    (
        "It finally snowed in the village, I am so happy!",
        "¡Por fin nevó en el pueblo, qué feliz soy!",
    ),
    ("I will bring the dessert", "Yo llevo el postre"),
    (
        "I got the tickets! We land on Friday at six, so dinner by the river?",
        "¡Tengo los billetes! Aterrizamos el viernes a las seis, ¿cenamos junto al río?",
    ),
    ("Perfect, I'll book a table", "Perfecto, reservo una mesa"),
]


def get_phrase_key(text: str) -> str:
    return " ".join(split_terms(text))


PHRASEBOOK = {
    ("en", "es"): {get_phrase_key(english): spanish for english, spanish in ENGLISH_AND_SPANISH},
    ("es", "en"): {get_phrase_key(spanish): english for english, spanish in ENGLISH_AND_SPANISH},
}


class PhrasebookInference(ProcessInference):
    """The real engines, plus a few fixed Spanish phrases while no Spanish model is installed."""

    def use_model_directory(self, model_directory: Path) -> None:
        self._store = ModelStore(model_directory)

    def can_translate(self, source_language: str, target_language: str) -> bool:
        pair = (source_language, target_language)
        return pair in PHRASEBOOK or super().can_translate(*pair)

    async def translate(self, text: str, source_language: str, target_language: str) -> str | None:
        pair = (source_language, target_language)
        if super().can_translate(*pair):
            return await super().translate(text, *pair)
        return PHRASEBOOK.get(pair, {}).get(get_phrase_key(text))
