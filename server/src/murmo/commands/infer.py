"""`murmo infer`: runs one engine over JSON Lines, from standard input to standard output."""

import asyncio

import typer

from murmo.commands.models import load_model_settings

app = typer.Typer(
    help="Try the installed models. Reads JSON Lines and writes one line for each.",
    no_args_is_help=True,
)


@app.command("transcribe")
def transcribe_files() -> None:
    """{path, language, filter?} -> {text}"""
    _run_task("transcribe")


@app.command("translate")
def translate_texts() -> None:
    """{text, senderLanguage, targetLanguage} -> {text, sourceLanguage}"""
    _run_task("translate")


@app.command("emotion")
def detect_emotions() -> None:
    """{text, senderLanguage} -> {emotion, score}"""
    _run_task("emotion")


@app.command("summarize")
def summarize_conversations() -> None:
    """{viewer, language, messages: [{sender, text, parentIndex?}]} -> {bullets}"""
    _run_task("summarize")


def _run_task(task_name: str) -> None:
    # Imported here because engine worker processes import the command line's modules again.
    from murmo.commands.infer_lines import process_standard_input

    error_count = asyncio.run(
        process_standard_input(task_name, load_model_settings().model_directory)
    )
    if error_count:
        raise typer.Exit(1)
