"""`murmo models`: downloads and lists the speech and translation models."""

import typer
from pydantic import ValidationError
from rich.console import Console
from rich.progress import BarColumn, DownloadColumn, Progress, TransferSpeedColumn
from rich.table import Table

from murmo.core.settings import ModelSettings
from murmo.engines.models.store import ModelStore

app = typer.Typer(help="Manage the speech and translation models.", no_args_is_help=True)


@app.command("download")
def download_configured_models() -> None:
    """Download the models for MURMO_LANGUAGES into MURMO_MODEL_DIRECTORY."""
    # Imported here because engine worker processes import the command line's modules again.
    from murmo.engines.models.download import download_models
    from murmo.engines.models.downloader import DownloadError

    settings = load_model_settings()
    columns = ("{task.description}", BarColumn(), DownloadColumn(), TransferSpeedColumn())
    try:
        with Progress(*columns, console=Console(stderr=True)) as progress:
            download_models(settings.model_directory, settings.languages, progress=progress)
    except DownloadError as error:
        typer.echo(f"Some models are missing. Run this again to retry them.\n{error}", err=True)
        raise typer.Exit(1) from error
    list_models()


@app.command("list")
def list_models() -> None:
    """List the installed models."""
    directory = load_model_settings().model_directory
    models = ModelStore(directory).list_models()
    if not models:
        typer.echo(f"No models in {directory}. Run `murmo models download`.")
        return
    table = Table("Model", "Architecture", "Size", box=None, pad_edge=False)
    for model in models:
        size = sum((model.directory / name).stat().st_size for name in model.manifest.files)
        table.add_row(model.manifest.name, model.manifest.architecture, f"{size / 1e6:.0f} MB")
    typer.echo(f"Models in {directory}")
    Console().print(table)


def load_model_settings() -> ModelSettings:
    try:
        return ModelSettings()
    except ValidationError as error:
        for problem in error.errors():
            typer.echo(f"MURMO_{str(problem['loc'][0]).upper()}: {problem['msg']}", err=True)
        raise typer.Exit(2) from error
