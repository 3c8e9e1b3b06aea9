"""Downloads one model file and verifies it. Both engines' models come through here."""

import base64
import gzip
import hashlib
import shutil
import zlib
from dataclasses import dataclass
from pathlib import Path

import google_crc32c
import httpx
from rich.progress import Progress

_BLOCK_SIZE = 1 << 20


class DownloadError(Exception):
    """A model could not be downloaded or verified. The message is for the operator."""


@dataclass(frozen=True)
class RemoteFile:
    """`size` and the checksums describe the file after decompression."""

    name: str
    url: str
    size: int | None = None
    sha256_hex: str | None = None
    crc32c_base64: str | None = None
    is_gzipped: bool = False


def download_file(
    client: httpx.Client, remote_file: RemoteFile, directory: Path, progress: Progress
) -> None:
    """Write `remote_file` into `directory`, which the caller discards on `DownloadError`."""
    path = directory / remote_file.name
    transfer_path = directory / f"{remote_file.name}.gz" if remote_file.is_gzipped else path
    try:
        _transfer_file(client, remote_file, transfer_path, progress)
    except httpx.HTTPError as error:
        raise DownloadError(describe_http_error(remote_file.url, error)) from error
    if remote_file.is_gzipped:
        _decompress_file(transfer_path, path)
    _verify_file(path, remote_file)


def describe_http_error(url: str, error: httpx.HTTPError) -> str:
    if isinstance(error, httpx.HTTPStatusError):
        return f"{url} answered with status {error.response.status_code}"
    if isinstance(error, httpx.ConnectError | httpx.ConnectTimeout):
        return f"could not connect to {httpx.URL(url).host}; check the network connection"
    return f"the transfer of {url} was interrupted"


def _transfer_file(
    client: httpx.Client, remote_file: RemoteFile, path: Path, progress: Progress
) -> None:
    with client.stream("GET", remote_file.url) as response, path.open("wb") as file:
        response.raise_for_status()
        total_bytes = int(response.headers.get("Content-Length", 0)) or None
        task = progress.add_task(f"{path.parent.name}/{remote_file.name}", total=total_bytes)
        try:
            # A store may label a .gz file with Content-Encoding, which httpx would then decode.
            for block in response.iter_raw() if remote_file.is_gzipped else response.iter_bytes():
                file.write(block)
                progress.update(task, completed=response.num_bytes_downloaded)
        finally:
            progress.remove_task(task)


def _decompress_file(source_path: Path, destination_path: Path) -> None:
    try:
        with gzip.open(source_path) as source, destination_path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise DownloadError(f"{source_path.name} is damaged: {error}") from error
    source_path.unlink()


def _verify_file(path: Path, remote_file: RemoteFile) -> None:
    sha256 = hashlib.sha256()
    crc32c = 0
    with path.open("rb") as file:
        while block := file.read(_BLOCK_SIZE):
            sha256.update(block)
            crc32c = google_crc32c.extend(crc32c, block)
    for label, expected, actual in (
        ("size", remote_file.size, path.stat().st_size),
        ("SHA-256", remote_file.sha256_hex, sha256.hexdigest()),
        ("CRC32C", remote_file.crc32c_base64, base64.b64encode(crc32c.to_bytes(4)).decode()),
    ):
        if expected is not None and actual != expected:
            raise DownloadError(f"{path.name} has {label} {actual}, expected {expected}")
