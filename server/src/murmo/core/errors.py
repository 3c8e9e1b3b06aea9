"""The errors that the API reports. The app shows its own text for each code."""

from enum import StrEnum, auto
from typing import ClassVar

from murmo.core.schemas import ResponseModel


class ErrorCode(StrEnum):
    INVALID_INPUT = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    INVALID_CODE = auto()
    MAIL_FAILED = auto()
    ACCOUNT_SUSPENDED = auto()
    PROFILE_REQUIRED = auto()
    HANDLE_TAKEN = auto()
    UNREADABLE_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()

    REQUEST_PENDING = auto()
    ALREADY_FRIENDS = auto()
    NOT_FRIENDS = auto()
    BLOCKED = auto()
    NOT_OWNER = auto()
    GROUP_FULL = auto()

    UNREADABLE_AUDIO = auto()
    AUDIO_TOO_SHORT = auto()
    AUDIO_TOO_LONG = auto()
    NOT_SENDER = auto()
    TOO_FEW_MESSAGES = auto()

    CALL_FULL = auto()
    CALL_ENDED = auto()
    ALREADY_IN_CALL = auto()


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """An expected failure. Raising it rolls the transaction back."""

    status_code: ClassVar[int] = 500
    default_code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(
        self,
        message: str,
        *,
        code: ErrorCode | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=code or self.default_code, message=message, retry_after_seconds=retry_after_seconds
        )


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = ErrorCode.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = 403
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    """The resource does not exist, or the caller may not read it."""

    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.INVALID_INPUT


class InvalidInputError(ApiError):
    status_code = 422
    default_code = ErrorCode.INVALID_INPUT


class RateLimitedError(ApiError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED


class UnavailableError(ApiError):
    status_code = 503
    default_code = ErrorCode.UNAVAILABLE
