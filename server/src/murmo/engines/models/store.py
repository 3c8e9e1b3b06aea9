"""The model directory: one subdirectory per model, each installed atomically."""

import logging
import os
import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Generic, TypeVar

from murmo.engines.languages import ENGLISH
from murmo.engines.models.manifest import (
    MANIFEST_FILE_NAME,
    Manifest,
    TranscriptionManifest,
    TranslationManifest,
    parse_manifest,
)

logger = logging.getLogger(__name__)

_STAGING_PREFIX = ".staging-"
_STALE_STAGING_SECONDS = 24 * 60 * 60

ManifestT = TypeVar("ManifestT", bound=Manifest, covariant=True)


@dataclass(frozen=True)
class InstalledModel(Generic[ManifestT]):
    directory: Path
    manifest: ManifestT


TranscriptionModel = InstalledModel[TranscriptionManifest]
TranslationModel = InstalledModel[TranslationManifest]


class ModelStore:
    """Finds the models in `directory`, including those that another process adds later."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self._scanned_version: frozenset[tuple[str, int]] = frozenset()
        self._models: list[InstalledModel[Manifest]] = []

    def list_models(self) -> list[InstalledModel[Manifest]]:
        """Return the complete models. Manifests are read again only when the listing changes."""
        version = self._list_subdirectories()
        if version != self._scanned_version:
            models = (_read_model(self.directory / name) for name, _ in sorted(version))
            self._models = [model for model in models if model]
            self._scanned_version = version
        return self._models

    def has_model(self, name: str) -> bool:
        return any(model.manifest.name == name for model in self.list_models())

    def get_transcription_models(self) -> dict[str, TranscriptionModel]:
        """Return the speech models by language."""
        return {
            model.manifest.language: InstalledModel(model.directory, model.manifest)
            for model in self.list_models()
            if isinstance(model.manifest, TranscriptionManifest)
        }

    def get_translation_models(self) -> dict[tuple[str, str], TranslationModel]:
        """Return the translation models by source and target language."""
        return {
            (manifest.source_language, manifest.target_language): InstalledModel(
                model.directory, manifest
            )
            for model in self.list_models()
            if isinstance(manifest := model.manifest, TranslationManifest)
        }

    def find_translation_route(
        self, source_language: str, target_language: str
    ) -> list[TranslationModel] | None:
        """Return the models to apply in order: the pair's own, or two that pivot on English."""
        models = self.get_translation_models()
        direct_route = [(source_language, target_language)]
        pivot_route = [(source_language, ENGLISH), (ENGLISH, target_language)]
        for pairs in (direct_route, pivot_route):
            if source_language != target_language and all(pair in models for pair in pairs):
                return [models[pair] for pair in pairs]
        return None

    @contextmanager
    def install_model(self, manifest: Manifest) -> Iterator[Path]:
        """Yield a directory to write the files of `manifest` into, and publish it on success.

        Readers see the whole model or none of it. Of two concurrent installs, the first is kept.
        """
        self.directory.mkdir(parents=True, exist_ok=True)
        self._remove_stale_staging_directories()
        with tempfile.TemporaryDirectory(prefix=_STAGING_PREFIX, dir=self.directory) as staging:
            source = Path(staging) / manifest.name
            source.mkdir()
            yield source
            (source / MANIFEST_FILE_NAME).write_text(manifest.model_dump_json(indent=2))
            destination = self.directory / manifest.name
            if destination.exists() and not _read_model(destination):
                destination.rename(Path(staging) / "damaged")
            try:
                source.rename(destination)
            except OSError:
                if not _read_model(destination):
                    raise

    def _list_subdirectories(self) -> frozenset[tuple[str, int]]:
        """Return names with inode numbers, so that a replaced model counts as a change."""
        try:
            with os.scandir(self.directory) as entries:
                return frozenset(
                    (entry.name, entry.inode())
                    for entry in entries
                    if entry.is_dir() and not entry.name.startswith(".")
                )
        except FileNotFoundError:
            return frozenset()

    def _remove_stale_staging_directories(self) -> None:
        """Remove what killed installs left behind."""
        for staging in self.directory.glob(f"{_STAGING_PREFIX}*"):
            with suppress(FileNotFoundError):
                if time.time() - staging.stat().st_mtime > _STALE_STAGING_SECONDS:
                    shutil.rmtree(staging)


def _read_model(directory: Path) -> InstalledModel[Manifest] | None:
    try:
        manifest = parse_manifest((directory / MANIFEST_FILE_NAME).read_bytes())
    except (OSError, ValueError) as error:
        logger.warning("Ignoring the model in %s: %s", directory, error)
        return None
    if missing_files := [name for name in manifest.files if not (directory / name).is_file()]:
        logger.warning("Ignoring the model in %s: it lacks %s", directory, missing_files)
        return None
    return InstalledModel(directory, manifest)
