"""Storage for audio and avatars."""

import asyncio
import os
from datetime import datetime
from pathlib import Path
from typing import Protocol

import aiofiles
from fastapi.responses import FileResponse, Response

from murmo.core.errors import NotFoundError

KEY_PREFIXES = ("audio/", "avatars/")
"""Other files in the directory or bucket are not ours, so they are never listed."""


class FileStore(Protocol):
    """Stores immutable files under keys that the server generates, such as `audio/<id>.m4a`."""

    async def save(self, key: str, content: bytes) -> None:
        """Return only when `content` is durable."""

    async def read(self, key: str) -> bytes: ...

    async def delete(self, key: str) -> None:
        """Do nothing if `key` does not exist."""

    async def list_keys(self, *, modified_before: datetime) -> list[str]: ...

    async def create_response(self, key: str, *, media_type: str) -> Response:
        """Serve the file, with support for range requests."""


class DirectoryFileStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def save(self, key: str, content: bytes) -> None:
        # No row refers to `key` until this returns, so a partial file is only an orphan.
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        try:
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
        except OSError:
            # On a full disk, retries would otherwise use up each bit of space that is freed.
            await self.delete(key)
            raise

    async def read(self, key: str) -> bytes:
        async with aiofiles.open(self._directory / key, "rb") as file:
            return await file.read()

    async def delete(self, key: str) -> None:
        await asyncio.to_thread((self._directory / key).unlink, missing_ok=True)

    async def list_keys(self, *, modified_before: datetime) -> list[str]:
        def scan_directory() -> list[str]:
            return [
                path.relative_to(self._directory).as_posix()
                for prefix in KEY_PREFIXES
                for path in self._directory.glob(f"{prefix}*")
                if path.stat().st_mtime < modified_before.timestamp()
            ]

        return await asyncio.to_thread(scan_directory)

    async def create_response(self, key: str, *, media_type: str) -> Response:
        path = self._directory / key
        try:
            stat_result = await asyncio.to_thread(path.stat)
        except FileNotFoundError as error:
            raise NotFoundError("The file does not exist.") from error
        return FileResponse(path, media_type=media_type, stat_result=stat_result)
