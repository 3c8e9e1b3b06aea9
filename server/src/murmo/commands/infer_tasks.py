"""The input of each `murmo infer` task, and how it is run."""

import asyncio
from abc import abstractmethod
from collections.abc import Mapping
from itertools import starmap
from pathlib import Path
from statistics import mode
from typing import Annotated, Self

import regex
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from murmo.engines.audio import decode_audio
from murmo.engines.inference import Inference, UnsupportedLanguageError
from murmo.engines.languages import ENGLISH, LANGUAGES
from murmo.engines.pipeline import detect_message_emotion, localize_bullets, translate_to_english
from murmo.engines.summarization import Candidate, select_bullets
from murmo.engines.voice_filters import VoiceFilter

# The limits of a message, with a second of tolerance for codec padding.
_MAX_AUDIO_SECONDS = 181
_MAX_TEXT_LENGTH = 4000


def _parse_language(tag: str) -> str:
    """Accept a code or a tag such as "pt-BR"."""
    code = regex.split("[-_]", tag.strip().lower())[0]
    if code not in LANGUAGES:
        raise ValueError(f"unknown language {tag!r}; expected one of {', '.join(LANGUAGES)}")
    return code


def _check_text_length(text: str) -> str:
    if len(regex.findall(r"\X", text)) > _MAX_TEXT_LENGTH:
        raise ValueError(f"longer than {_MAX_TEXT_LENGTH} characters")
    return text


Language = Annotated[str, AfterValidator(_parse_language)]
MessageText = Annotated[str, AfterValidator(_check_text_length)]


class _Input(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Task(_Input):
    @abstractmethod
    async def run(self, inference: Inference) -> dict[str, object]: ...


class TranscribeTask(Task):
    path: str = Field(pattern=r"^[^\x00]+$")
    language: Language
    filter: VoiceFilter | None = None

    async def run(self, inference: Inference) -> dict[str, object]:
        with Path(self.path).open("rb") as file:  # noqa: ASYNC230
            samples = decode_audio(file, max_seconds=_MAX_AUDIO_SECONDS)
        voice_filter = self.filter or VoiceFilter.NONE
        return {"text": await inference.transcribe(samples, self.language, voice_filter)}


class TranslateTask(Task):
    text: MessageText
    sender_language: Language
    target_language: Language

    async def run(self, inference: Inference) -> dict[str, object]:
        """As in a conversation, the original stands in for a translation that fails a check."""
        source = inference.detect_language(self.text, self.sender_language)
        translation = None
        if source is not None and source != self.target_language:
            if not inference.can_translate(source, self.target_language):
                raise UnsupportedLanguageError(
                    f"No installed model translates {source!r} to {self.target_language!r}."
                )
            translation = await inference.translate(self.text, source, self.target_language)
        return {"text": translation or self.text, "sourceLanguage": source}


class EmotionTask(Task):
    text: MessageText
    sender_language: Language

    async def run(self, inference: Inference) -> dict[str, object]:
        language = inference.detect_language(self.text, self.sender_language)
        result = await detect_message_emotion(inference, self.text, language)
        return {"emotion": result.emotion, "score": round(result.score, 4)}


class _SummaryMessage(_Input):
    sender: str
    text: MessageText
    parent_index: int | None = Field(default=None, ge=0)


class SummarizeTask(Task):
    viewer: str
    language: Language
    messages: list[_SummaryMessage]

    @model_validator(mode="after")
    def check_parent_indexes(self) -> Self:
        for index, message in enumerate(self.messages):
            if message.parent_index is not None and message.parent_index >= index:
                raise ValueError(f"messages.{index}.parentIndex must name an earlier message")
        return self

    async def run(self, inference: Inference) -> dict[str, object]:
        # The input has no profiles, so the most common language serves as every sender's.
        prior = _find_main_language(inference, [message.text for message in self.messages])
        originals: dict[int, str] = {}

        async def create_candidate(index: int, message: _SummaryMessage) -> Candidate:
            language = inference.detect_language(message.text, prior)
            if language == self.language != ENGLISH:
                originals[index] = message.text
            english_text = await translate_to_english(inference, message.text, language)
            return Candidate(message.sender, english_text or message.text, message.parent_index)

        candidates = await asyncio.gather(*starmap(create_candidate, enumerate(self.messages)))
        bullets = await localize_bullets(
            inference,
            select_bullets(candidates, viewer=self.viewer),
            self.language,
            originals=originals,
        )
        return {
            "bullets": [
                {"text": bullet.text, "messageIndex": bullet.message_index} for bullet in bullets
            ]
        }


def _find_main_language(inference: Inference, texts: list[str]) -> str:
    languages = [inference.detect_language(text, ENGLISH) for text in texts]
    return mode([language for language in languages if language] or [ENGLISH])


TASKS: Mapping[str, type[Task]] = {
    "transcribe": TranscribeTask,
    "translate": TranslateTask,
    "emotion": EmotionTask,
    "summarize": SummarizeTask,
}
