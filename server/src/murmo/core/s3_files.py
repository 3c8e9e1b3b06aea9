"""The file store on an S3-compatible service. The bucket is private: the server proxies reads."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from typing import TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from fastapi.responses import Response
from starlette.datastructures import Headers
from starlette.types import Receive, Scope, Send

from murmo.core.errors import NotFoundError
from murmo.core.files import KEY_PREFIXES

ResultT = TypeVar("ResultT")

THREAD_COUNT = 16
CLIENT_CONFIG = Config(
    connect_timeout=2,
    read_timeout=4,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=THREAD_COUNT,
)


def get_error_code(error: ClientError) -> str | None:
    return error.response.get("Error", {}).get("Code")


class S3FileStore:
    def __init__(self, bucket: str, *, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)
        # Separate threads keep a slow store from blocking audio conversion and sign-in.
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="s3")

    async def _run_request(self, request: Callable[[], ResultT]) -> ResultT:
        """Report failures as a directory does: `FileNotFoundError`, or another `OSError`."""
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, request)
        except (BotoCoreError, ClientError) as error:
            is_missing = isinstance(error, ClientError) and get_error_code(error) == "NoSuchKey"
            error_type = FileNotFoundError if is_missing else OSError
            raise error_type(f"S3 bucket {self._bucket}: {error}") from error

    async def save(self, key: str, content: bytes) -> None:
        await self._run_request(
            lambda: self._client.put_object(Bucket=self._bucket, Key=key, Body=content)
        )

    async def read(self, key: str) -> bytes:
        return await self._run_request(
            lambda: self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        )

    async def delete(self, key: str) -> None:
        await self._run_request(lambda: self._client.delete_object(Bucket=self._bucket, Key=key))

    async def list_keys(self, *, modified_before: datetime) -> list[str]:
        def scan_bucket() -> list[str]:
            paginator = self._client.get_paginator("list_objects_v2")
            return [
                item["Key"]
                for prefix in KEY_PREFIXES
                for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix)
                for item in page.get("Contents", [])
                if item["LastModified"] < modified_before
            ]

        return await self._run_request(scan_bucket)

    async def create_response(self, key: str, *, media_type: str) -> Response:
        return S3Response(self, key, media_type=media_type)

    async def fetch_response(self, key: str, *, byte_range: str | None) -> Response:
        """Return the object or a range of it. Stored files have about 1 MB at most."""

        def fetch_object() -> Response:
            try:
                if byte_range is None:
                    result = self._client.get_object(Bucket=self._bucket, Key=key)
                else:
                    result = self._client.get_object(Bucket=self._bucket, Key=key, Range=byte_range)
            except ClientError as error:
                if get_error_code(error) == "InvalidRange":
                    return Response(status_code=416)
                raise
            response = Response(result["Body"].read(), headers={"Accept-Ranges": "bytes"})
            if content_range := result.get("ContentRange"):
                response.status_code = 206
                response.headers["Content-Range"] = content_range
            return response

        return await self._run_request(fetch_object)


class S3Response(Response):
    """Fetches its object when it is sent, so the request's transaction has ended by then."""

    def __init__(self, store: S3FileStore, key: str, *, media_type: str) -> None:
        super().__init__(media_type=media_type)
        del self.headers["Content-Length"]
        self._store = store
        self._key = key

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_range = Headers(scope=scope).get("Range")
        try:
            response = await self._store.fetch_response(self._key, byte_range=byte_range)
        except FileNotFoundError as error:
            raise NotFoundError("The file does not exist.") from error
        response.headers.update(self.headers)
        await response(scope, receive, send)
