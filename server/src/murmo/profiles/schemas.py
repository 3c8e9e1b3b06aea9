import re
import unicodedata
from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from murmo.core.schemas import LanguageCode, RequestModel, ResponseModel
from murmo.core.text import create_text_validator
from murmo.engines.voice_filters import VoiceFilter

HANDLE_PATTERN = re.compile(r"[a-z0-9_]{3,20}")

get_time_zones = cache(available_timezones)


def normalize_handle(text: str) -> str:
    handle = unicodedata.normalize("NFKC", text).strip().removeprefix("@").lower()
    if not HANDLE_PATTERN.fullmatch(handle):
        raise ValueError("must have 3 to 20 letters (a to z), digits or underscores")
    return handle


def validate_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise ValueError("must be an IANA time zone, such as Europe/Lisbon")
    return name


Handle = Annotated[str, Field(max_length=100), AfterValidator(normalize_handle)]
DisplayName = Annotated[str, create_text_validator(min_length=2, max_length=40, single_line=True)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
PeopleQuery = Annotated[str, create_text_validator(min_length=0, max_length=100, single_line=True)]


class UserResponse(ResponseModel):
    """What any signed-in user may know about another."""

    id: UUID
    handle: str
    display_name: str
    avatar_url: str | None
    language: str


class ProfileResponse(UserResponse):
    time_zone: str
    auto_translate: bool
    default_filter: VoiceFilter
    read_receipts: bool
    notify_messages: bool
    notify_calls: bool
    notify_friend_requests: bool
    notify_editions: bool
    created_at: datetime


class ProfileRequest(RequestModel):
    """An omitted field keeps its value. A new profile needs handle, displayName and language."""

    handle: Handle | None = None
    display_name: DisplayName | None = None
    language: LanguageCode | None = None
    time_zone: TimeZone | None = None
    auto_translate: bool | None = None
    default_filter: VoiceFilter | None = None
    read_receipts: bool | None = None
    notify_messages: bool | None = None
    notify_calls: bool | None = None
    notify_friend_requests: bool | None = None
    notify_editions: bool | None = None


class HandleAvailabilityResponse(ResponseModel):
    handle: str = Field(description="As it would be stored.")
    available: bool = Field(description="Also true for the caller's own handle.")


class LanguageResponse(ResponseModel):
    code: str
    native_name: str
    can_transcribe: bool
    can_translate: bool = Field(description="Both to and from another language.")


class ProfileEvent(ResponseModel):
    """A user's profile changed. Their own devices also get this for a changed setting."""

    user_id: UUID
    user: UserResponse | None = Field(description="Null when the account was deleted.")
