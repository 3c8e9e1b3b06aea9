"""Installs the models of the configured languages from their makers' servers."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from rich.progress import Progress

from murmo.engines.languages import ENGLISH
from murmo.engines.models.catalogs import (
    TRANSLATION_INDEX_URL,
    RemoteModel,
    describe_speech_model,
    fetch_translation_index,
)
from murmo.engines.models.downloader import DownloadError, download_file
from murmo.engines.models.licenses import ALLOWED_SPEECH_ARCHITECTURES
from murmo.engines.models.manifest import (
    format_transcription_model_name,
    format_translation_model_name,
)
from murmo.engines.models.store import ModelStore

_TIMEOUT = httpx.Timeout(30, connect=5)


@dataclass(frozen=True)
class ModelSources:
    describe_speech_model: Callable[[str, str], RemoteModel]
    translation_index_url: str


MAKERS_SOURCES = ModelSources(describe_speech_model, TRANSLATION_INDEX_URL)


def download_models(
    model_directory: Path,
    languages: Iterable[str],
    *,
    progress: Progress | None = None,
    sources: ModelSources = MAKERS_SOURCES,
) -> None:
    """Install the models for `languages` that `model_directory` lacks.

    A failure does not stop the other models. `DownloadError` lists the failures at the end.
    """
    unique_languages = list(dict.fromkeys(languages))
    with httpx.Client(timeout=_TIMEOUT, follow_redirects=True) as client:
        installer = _Installer(
            ModelStore(model_directory), client, progress or Progress(disable=True), sources
        )
        installer.install_speech_models(unique_languages)
        installer.install_translation_models(unique_languages)
    if installer.failures:
        raise DownloadError("\n".join(installer.failures))


class _Installer:
    def __init__(
        self, store: ModelStore, client: httpx.Client, progress: Progress, sources: ModelSources
    ) -> None:
        self._store = store
        self._client = client
        self._progress = progress
        self._sources = sources
        self.failures: list[str] = []

    def install_speech_models(self, languages: list[str]) -> None:
        for language in languages:
            name = format_transcription_model_name(language)
            architectures = ALLOWED_SPEECH_ARCHITECTURES.get(language)
            if architectures and not self._store.has_model(name):
                with self._record_failure(name):
                    model = self._sources.describe_speech_model(language, architectures[0])
                    self._install_model(model)

    def install_translation_models(self, languages: list[str]) -> None:
        missing_pairs = [
            pair
            for language in languages
            for pair in ((language, ENGLISH), (ENGLISH, language))
            if language != ENGLISH and pair not in self._store.get_translation_models()
        ]
        if not missing_pairs:
            return
        with self._record_failure("translation index"):
            index = fetch_translation_index(self._client, self._sources.translation_index_url)
            for pair in missing_pairs:
                with self._record_failure(format_translation_model_name(*pair)):
                    self._install_model(index.describe_model(*pair))

    def _install_model(self, model: RemoteModel) -> None:
        with self._store.install_model(model.manifest) as directory:
            for remote_file in model.files:
                download_file(self._client, remote_file, directory, self._progress)

    @contextmanager
    def _record_failure(self, subject: str) -> Iterator[None]:
        try:
            yield
        except (DownloadError, OSError) as error:
            self.failures.append(f"{subject}: {error}")
