"""Reads request bodies within their limits."""

from fastapi import HTTPException, Request

MAX_JSON_BODY_BYTES = 256 * 1024


async def read_json_body(request: Request) -> bytes:
    """For a route whose own body limit is higher, because it also takes uploads."""
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > MAX_JSON_BODY_BYTES:
            raise HTTPException(413)
    return bytes(body)
