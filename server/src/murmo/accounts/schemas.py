import unicodedata
from typing import Annotated
from uuid import UUID

import regex
from pydantic import AfterValidator, EmailStr, Field

from murmo.core.schemas import RequestModel, ResponseModel

CODE_LENGTH = 6
CODE_SEPARATOR_PATTERN = regex.compile(r"[\s\p{Dash}\p{Format}]")


def normalize_code(text: str) -> str:
    """Accept a code that was pasted with separators, or typed in another script's digits."""
    digits = CODE_SEPARATOR_PATTERN.sub("", text)
    if len(digits) != CODE_LENGTH or not digits.isdecimal():
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return "".join(str(unicodedata.decimal(digit)) for digit in digits)


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(RequestModel):
    email: EmailAddress
    language: str | None = Field(
        default=None, max_length=35, description="The app's language. The default is English."
    )


class SignInRequest(RequestModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]


class SignInResponse(ResponseModel):
    token: str
    exists: bool = Field(description="Whether the account has a profile.")
    account_id: UUID
