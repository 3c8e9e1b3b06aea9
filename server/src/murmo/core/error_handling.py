"""Turns every exception into the one error format, for HTTP and sockets alike."""

from collections.abc import Mapping, Sequence
from typing import Any

import procrastinate.exceptions
import psycopg
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from murmo.core.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    InvalidInputError,
    UnavailableError,
)
from murmo.core.schemas import RequestT

logger = structlog.get_logger()

INFRASTRUCTURE_ERRORS = (
    OSError,
    procrastinate.exceptions.ConnectorException,
    psycopg.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)
CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}


def create_validation_error(problems: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Name the first invalid field, without repeating its value."""
    location = ".".join(str(part) for part in problems[0]["loc"]) or "body"
    return InvalidInputError(f"{location}: {problems[0]['msg']}")


def parse_request(request_type: type[RequestT], data: object) -> RequestT:
    """Validate JSON bytes, or an already decoded value."""
    try:
        if isinstance(data, bytes):
            return request_type.model_validate_json(data)
        return request_type.model_validate(data)
    except ValidationError as error:
        raise create_validation_error(error.errors()) from None


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return create_validation_error(error.errors())
    if isinstance(error, ClientDisconnect):
        return InvalidInputError("body: the connection closed before its end")
    logger.error("request_failed", exc_info=error)
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        return UnavailableError("The database or file storage is unavailable. Retry later.")
    return ApiError("The server failed to handle the request.")


def create_error_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    response = JSONResponse(body.model_dump(mode="json"), status_code=status_code)
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, HTTPException):
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        body = ErrorResponse(code=code, message=error.detail)
        response = create_error_response(error.status_code, body)
        response.headers.update(error.headers or {})
        return response
    api_error = convert_to_api_error(error)
    return create_error_response(api_error.status_code, api_error.body)


def add_error_handlers(app: FastAPI) -> None:
    handled_types = (ApiError, ClientDisconnect, HTTPException, RequestValidationError)
    for error_type in (*handled_types, *INFRASTRUCTURE_ERRORS, Exception):
        app.add_exception_handler(error_type, handle_error)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == 413
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            body = ErrorResponse(
                code=ErrorCode.BODY_TOO_LARGE, message="The body exceeds this route's size limit."
            )
            await create_error_response(413, body)(scope, receive, send)
