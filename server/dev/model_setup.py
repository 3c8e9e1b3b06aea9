"""Gets the models on the first start, while the server already runs."""

from murmo.core.settings import ModelSettings
from murmo.engines.models.download import download_models
from murmo.engines.models.downloader import DownloadError


def prepare_models(settings: ModelSettings) -> None:
    """Download the configured languages, or else fall back to the test weights."""
    try:
        download_models(settings.model_directory, settings.languages)
        print(f"The models are ready in {settings.model_directory}.", flush=True)
    except DownloadError as error:
        print(f"The model download failed: {error}", flush=True)
