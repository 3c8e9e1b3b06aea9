"""Gets the models on the first start, while the server already runs."""

import asyncio
import contextlib
import subprocess
import sys

from sqlalchemy import select

from dev.phrasebook import PhrasebookInference
from dev.test_models import install_test_models
from murmo.core.context import Context
from murmo.core.errors import NotFoundError
from murmo.messages.editing import transcribe_again
from murmo.messages.models import Message, TranscriptStatus

DOWNLOAD_COMMAND = [
    sys.executable,
    "-c",
    "from murmo.cli import main; main()",
    "models",
    "download",
]


async def download_models() -> bool:
    """Run `murmo models download` in a process, which a shutdown can end at once."""
    process = await asyncio.create_subprocess_exec(
        *DOWNLOAD_COMMAND, stdout=subprocess.DEVNULL, stderr=subprocess.DEVNULL
    )
    try:
        return await process.wait() == 0
    finally:
        if process.returncode is None:
            process.terminate()


async def transcribe_waiting_recordings(context: Context) -> None:
    """Transcribe what was sent before its speech model arrived."""
    async with context.begin() as transaction:
        messages = await transaction.session.scalars(
            select(Message).where(
                Message.transcript_status == TranscriptStatus.UNSUPPORTED,
                Message.source_language.in_(
                    context.services.inference.get_transcription_languages()
                ),
            )
        )
        for message in messages:
            with contextlib.suppress(NotFoundError):
                await transcribe_again(transaction, message.id, None, user_id=message.sender_id)


async def prepare_models(context: Context, inference: PhrasebookInference) -> None:
    print(f"Checking the models in {context.settings.model_directory}.", flush=True)
    if await download_models():
        print("The models are ready.", flush=True)
    else:
        inference.use_model_directory(await asyncio.to_thread(install_test_models))
        print(
            "The model download failed (`murmo models download` says why). Using the test models:"
            " English speech, and translation between English and Portuguese.",
            flush=True,
        )
    await transcribe_waiting_recordings(context)
