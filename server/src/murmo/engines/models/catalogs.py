"""Reads the makers' catalogs, which give the addresses and checksums of model files."""

from dataclasses import dataclass
from pathlib import PurePosixPath
from typing import Literal

import httpx
from moonshine_voice.moonshine_api import ModelArch, moonshine_get_stt_dependencies_string
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from murmo.engines.models.downloader import DownloadError, RemoteFile, describe_http_error
from murmo.engines.models.manifest import Manifest, TranscriptionManifest, TranslationManifest

TRANSLATION_INDEX_URL = (
    "https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data"
    "/db/models.json"
)

# Best first. Where Mozilla releases two models for a pair, Android gets the smaller one.
_RELEASE_STATUSES = ("Release Desktop", "Release", "Release Android")


@dataclass(frozen=True)
class RemoteModel:
    manifest: Manifest
    files: tuple[RemoteFile, ...]


class _SpeechFile(BaseModel):
    name: str
    url: str
    size: int
    checksum: str
    checksum_type: Literal["crc32c"]


class _SpeechFileGroup(BaseModel):
    files: list[_SpeechFile]


class _SpeechListing(BaseModel):
    groups: tuple[_SpeechFileGroup]


def describe_speech_model(language: str, architecture: str) -> RemoteModel:
    """Look a model up in the catalog that ships inside Moonshine's library. Needs no network."""
    listing = _SpeechListing.model_validate_json(
        moonshine_get_stt_dependencies_string(
            language, {"model_arch": int(ModelArch[architecture])}
        )
    )
    files = tuple(
        RemoteFile(file.name, file.url, size=file.size, crc32c_base64=file.checksum)
        for file in listing.groups[0].files
    )
    manifest = TranscriptionManifest(
        language=language, architecture=architecture, files=tuple(file.name for file in files)
    )
    return RemoteModel(manifest, files)


class _IndexModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class _IndexFile(_IndexModel):
    path: str
    uncompressed_size: int | None = None
    uncompressed_hash: str | None = None


class _IndexEntry(_IndexModel):
    architecture: str | None = None
    release_status: str | None = None
    files: dict[str, _IndexFile]


class TranslationIndex(_IndexModel):
    """Mozilla's list of exported models, as `db/updater.py` in mozilla/translations writes it."""

    base_url: str
    models: dict[str, list[_IndexEntry]]

    def describe_model(self, source_language: str, target_language: str) -> RemoteModel:
        entry = self._find_release(f"{source_language}-{target_language}")
        roles = ("vocab", "vocab") if "vocab" in entry.files else ("srcVocab", "trgVocab")
        model, source_vocabulary, target_vocabulary = (
            self._describe_file(entry, role) for role in ("model", *roles)
        )
        manifest = TranslationManifest(
            source_language=source_language,
            target_language=target_language,
            architecture=entry.architecture or "unknown",
            model_file=model.name,
            source_vocabulary_file=source_vocabulary.name,
            target_vocabulary_file=target_vocabulary.name,
        )
        return RemoteModel(manifest, tuple({model, source_vocabulary, target_vocabulary}))

    def _find_release(self, pair: str) -> _IndexEntry:
        for status in _RELEASE_STATUSES:
            for entry in self.models.get(pair, []):
                if entry.release_status == status:
                    return entry
        raise DownloadError(f"Mozilla has released no model for {pair}")

    def _describe_file(self, entry: _IndexEntry, role: str) -> RemoteFile:
        if role not in entry.files:
            raise DownloadError(f"the index lists no {role} file")
        file = entry.files[role]
        return RemoteFile(
            name=PurePosixPath(file.path).name.removesuffix(".gz"),
            url=f"{self.base_url}/{file.path}",
            size=file.uncompressed_size,
            sha256_hex=file.uncompressed_hash,
            is_gzipped=True,
        )


def fetch_translation_index(client: httpx.Client, url: str) -> TranslationIndex:
    try:
        return TranslationIndex.model_validate_json(client.get(url).raise_for_status().content)
    except httpx.HTTPError as error:
        raise DownloadError(describe_http_error(url, error)) from error
    except ValidationError as error:
        raise DownloadError(f"{url} is not a model index") from error
