"""Translates whole messages. These functions run in a worker process."""

from collections.abc import Iterable
from functools import lru_cache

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
from murmo.engines.translation.segmentation import (
    split_at_matches,
    split_long_sentence,
    split_sentences,
)
from murmo.engines.translation.stock_phrases import find_stock_translation
from murmo.engines.translation.vocabulary import Vocabulary

MAX_LOADED_MODELS = 10

_MAX_PHRASE_WORD_COUNT = 3


class MessageTranslator:
    """Applies one model to chat text, keeping its layout and protected spans."""

    def __init__(self, model: TranslationModel) -> None:
        manifest = model.manifest
        source_vocabulary = (model.directory / manifest.source_vocabulary_file).read_bytes()
        self._translator = Translator(
            (model.directory / manifest.model_file).read_bytes(),
            source_vocabulary,
            (model.directory / manifest.target_vocabulary_file).read_bytes(),
        )
        self._vocabulary = Vocabulary(source_vocabulary)
        self._source_language = manifest.source_language
        self._target_language = manifest.target_language
        self._word_separator = get_word_separator(manifest.target_language)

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
        unknown_characters = self._vocabulary.find_unknown_characters(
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
            normalize_characters(masked.text), self._source_language, self._vocabulary
        )
        translations: list[str] = []
        for part in split_long_sentence(source):
            translation = self._translate_part(part)
            if not is_translation_plausible(part, translation):
                return None
            translations.append(translation)
        return masked.restore_spans(self._word_separator.join(translations))

    def _translate_part(self, source: str) -> str:
        """Translate `source`, guarding against a short phrase growing into a memorized sentence.

        The final mark decides whether that happens: "Hello" gives "Olá, óplicech", and "Hello!"
        gives "Olá!".
        """
        if stock := find_stock_translation(source, self._source_language, self._target_language):
            return stock
        translation = self._run_model(source)
        word_count = len(source.split())
        if word_count > _MAX_PHRASE_WORD_COUNT or len(translation.split()) < 2 * word_count:
            return translation
        phrase = source.rstrip(".!")
        if not phrase[-1:].isalpha() or not phrase[0].isupper():
            return translation
        candidates = [translation]
        for variant in (phrase, f"{phrase}.", f"{phrase}!", phrase.lower()):
            if variant != source and (text := self._run_model(variant).strip(".!¡")):
                candidates.append(text[0].upper() + text[1:] + source.removeprefix(phrase))
        return min(candidates, key=lambda candidate: len(candidate.split()))

    def _run_model(self, source: str) -> str:
        return remove_added_glosses(source, self._translator.translate(source)).strip()


@lru_cache(maxsize=MAX_LOADED_MODELS)
def load_translator(model: TranslationModel) -> MessageTranslator:
    return MessageTranslator(model)


def load_models(models: list[TranslationModel]) -> None:
    for model in models:
        load_translator(model)


def translate_along_route(text: str, route: list[TranslationModel]) -> str | None:
    """Pass `text` through each model of `route` in turn."""
    for model in route:
        translation = load_translator(model).translate_message(text)
        if translation is None:
            return None
        text = translation
    return text
