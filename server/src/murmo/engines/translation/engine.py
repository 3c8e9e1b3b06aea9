"""Translates whole messages. These functions run in a worker process."""

from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

import regex
from fxtranslate import Translator

from murmo.engines.languages import get_word_separator
from murmo.engines.models.store import TranslationModel
from murmo.engines.translation.checks import is_translation_plausible, remove_added_glosses
from murmo.engines.translation.normalization import normalize_characters, normalize_sentence
from murmo.engines.translation.protected_spans import (
    PLACEHOLDER_PATTERN,
    build_span_pattern,
    mask_spans,
)
from murmo.engines.translation.round_trip import translate_with_round_trip
from murmo.engines.translation.segmentation import (
    split_at_matches,
    split_long_sentence,
    split_sentences,
)
from murmo.engines.translation.stock_phrases import find_stock_translation
from murmo.engines.translation.vocabulary import Vocabulary

_MAX_LOADED_MODELS = 10


class TranslationStep(NamedTuple):
    """A model, with the model for the opposite direction if that is installed."""

    model: TranslationModel
    reverse_model: TranslationModel | None


class LoadedModel:
    def __init__(self, model: TranslationModel) -> None:
        manifest = model.manifest
        source_vocabulary = (model.directory / manifest.source_vocabulary_file).read_bytes()
        self.vocabulary = Vocabulary(source_vocabulary)
        self._translator = Translator(
            (model.directory / manifest.model_file).read_bytes(),
            source_vocabulary,
            (model.directory / manifest.target_vocabulary_file).read_bytes(),
        )

    def translate(self, source: str) -> str:
        return remove_added_glosses(source, self._translator.translate(source)).strip()


@lru_cache(maxsize=_MAX_LOADED_MODELS)
def _load_model(model: TranslationModel) -> LoadedModel:
    return LoadedModel(model)


class MessageTranslator:
    """Applies one model to chat text, keeping its layout and protected spans."""

    def __init__(self, step: TranslationStep) -> None:
        self._model = _load_model(step.model)
        self._reverse_model = _load_model(step.reverse_model) if step.reverse_model else None
        self._source_language = step.model.manifest.source_language
        self._target_language = step.model.manifest.target_language
        self._word_separator = get_word_separator(self._target_language)

    def translate_message(self, text: str) -> str | None:
        """Return the translation, or None if that of any sentence fails the checks."""
        # Chinese and Japanese have no space between sentences, which other languages need.
        if self._word_separator:
            text = regex.sub(r"(?<=[。！？])(?=\w)", " ", text)
        return self._translate_pieces(split_sentences(text))

    def _translate_pieces(self, pieces: Iterable[tuple[str, str]]) -> str | None:
        output: list[str] = []
        for piece, separator in pieces:
            sentence = piece.strip()
            translation = self._translate_sentence(sentence)
            if translation is None:
                return None
            output += [piece.replace(sentence, translation, 1), separator]
        return "".join(output)

    def _translate_sentence(self, sentence: str) -> str | None:
        if not any(character.isalpha() for character in sentence):
            return sentence
        unknown_characters = self._model.vocabulary.find_unknown_characters(
            normalize_characters(sentence)
        )
        span_pattern = build_span_pattern(unknown_characters)
        translation = self._translate_masked(sentence, span_pattern)
        if translation is None and any(character.isdigit() for character in sentence):
            number_pattern = build_span_pattern(unknown_characters, include_numbers=True)
            translation = self._translate_masked(sentence, number_pattern)
        if translation is None and span_pattern.search(sentence):
            # The model lost a placeholder, so translate the text between the spans.
            return self._translate_pieces(split_at_matches(sentence, span_pattern))
        return translation

    def _translate_masked(self, sentence: str, span_pattern: regex.Pattern[str]) -> str | None:
        masked = mask_spans(sentence, span_pattern)
        if not any(character.isalpha() for character in PLACEHOLDER_PATTERN.sub("", masked.text)):
            return sentence
        source = normalize_sentence(
            normalize_characters(masked.text), self._source_language, self._model.vocabulary
        )
        translations: list[str] = []
        for part in split_long_sentence(source):
            translation = self._translate_part(part)
            if not is_translation_plausible(part, translation):
                return None
            translations.append(translation)
        return masked.restore_spans(self._word_separator.join(translations))

    def _translate_part(self, source: str) -> str:
        languages = (self._source_language, self._target_language)
        if stock_translation := find_stock_translation(source, *languages):
            return stock_translation
        # A stock reply with a form of address: "Thank you, Maria."
        reply, _, address = source.rpartition(", ")
        reply_translation = find_stock_translation(reply, *languages)
        if reply_translation and len(address.split()) == 1:
            return f"{reply_translation}, {self._translate_part(address)}"
        if self._reverse_model is None:
            return self._model.translate(source)
        return translate_with_round_trip(
            source, self._model.translate, self._reverse_model.translate
        )


def load_models(models: list[TranslationModel]) -> None:
    for model in models:
        _load_model(model)


def translate_along_route(text: str, steps: list[TranslationStep]) -> str | None:
    """Pass `text` through each of `steps` in turn."""
    for step in steps:
        translation = MessageTranslator(step).translate_message(text)
        if translation is None:
            return None
        text = translation
    return text
