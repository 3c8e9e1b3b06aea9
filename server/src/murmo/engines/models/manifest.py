"""The manifest that describes one model's subdirectory."""

from typing import Annotated, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, TypeAdapter, model_validator

from murmo.engines.models.licenses import is_speech_model_allowed

MANIFEST_FILE_NAME = "manifest.json"


class TranscriptionManifest(BaseModel):
    model_config = ConfigDict(frozen=True)

    task: Literal["transcription"] = "transcription"
    language: str
    architecture: str
    """The name of a `moonshine_voice.ModelArch` member."""
    files: tuple[str, ...]

    @property
    def name(self) -> str:
        return format_transcription_model_name(self.language)

    @model_validator(mode="after")
    def check_license(self) -> Self:
        if not is_speech_model_allowed(self.language, self.architecture):
            raise ValueError(
                f"architecture {self.architecture} for language {self.language} "
                "is not on the licence allow-list"
            )
        return self


class TranslationManifest(BaseModel):
    model_config = ConfigDict(frozen=True)

    task: Literal["translation"] = "translation"
    source_language: str
    target_language: str
    architecture: str
    model_file: str
    source_vocabulary_file: str
    target_vocabulary_file: str

    @property
    def name(self) -> str:
        return format_translation_model_name(self.source_language, self.target_language)

    @property
    def files(self) -> tuple[str, ...]:
        names = {self.model_file, self.source_vocabulary_file, self.target_vocabulary_file}
        return tuple(sorted(names))


Manifest = TranscriptionManifest | TranslationManifest

_MANIFEST_ADAPTER: TypeAdapter[Manifest] = TypeAdapter(
    Annotated[Manifest, Field(discriminator="task")]
)


def parse_manifest(content: bytes) -> Manifest:
    return _MANIFEST_ADAPTER.validate_json(content)


def format_translation_model_name(source_language: str, target_language: str) -> str:
    return f"translation-{source_language}-{target_language}"


def format_transcription_model_name(language: str) -> str:
    return f"transcription-{language}"
