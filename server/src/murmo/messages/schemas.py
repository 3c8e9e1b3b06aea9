from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

import emoji
from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from murmo.core.schemas import (
    DEFAULT_PAGE_SIZE,
    Counter,
    LanguageCode,
    Page,
    PageSize,
    RequestModel,
    ResponseModel,
)
from murmo.core.text import create_text_validator
from murmo.engines.emotion import Emotion
from murmo.engines.voice_filters import VoiceFilter
from murmo.messages.models import MessageKind, TranscriptStatus
from murmo.profiles.schemas import UserResponse

MAX_TEXT_LENGTH = 4000


def validate_emoji(text: str) -> str:
    if not emoji.is_emoji(text):
        raise ValueError("must be one emoji")
    return text


MessageText = Annotated[str, create_text_validator(min_length=1, max_length=MAX_TEXT_LENGTH)]
ClientId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class SystemEventType(StrEnum):
    GROUP_CREATED = auto()
    GROUP_RENAMED = auto()
    MEMBER_ADDED = auto()
    MEMBER_REMOVED = auto()
    MEMBER_LEFT = auto()
    OWNER_CHANGED = auto()
    CALL_MISSED = auto()
    CALL_ENDED = auto()


class SystemEvent(ResponseModel):
    """What a system message reports. The message's sender is the user who acted."""

    type: SystemEventType
    user_id: UUID | None = None
    """The member who was added, removed or made owner."""
    name: str | None = None
    """The group's name."""
    video: bool | None = None
    duration_seconds: int | None = None


class MessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    client_id: str | None
    sequence: int
    revision: int
    kind: MessageKind
    text: str | None
    system_event: SystemEvent | None
    audio_url: str | None
    duration_ms: int | None
    waveform: Annotated[list[int], BeforeValidator(list)] | None
    filter: VoiceFilter | None
    synthesized: bool
    transcript: str | None
    transcript_status: TranscriptStatus | None
    transcript_corrected: bool
    source_language: str | None
    translations: dict[str, str]
    emotion: Emotion | None
    emotion_score: float | None
    reactions: dict[str, str] = Field(description="The emoji of each user id.")
    parent_id: UUID | None
    parent_sequence: int | None
    created_at: datetime
    deleted_at: datetime | None


class MessagePage(Page[MessageResponse]):
    """Items ascend by sequence, or by revision for `afterRevision`.

    `nextCursor` is the next value of the same parameter (of `before` for the newest page and
    for `around`), or null at the end.
    """

    has_older: bool
    has_newer: bool
    revision: int = Field(description="The conversation's revision before the items were read.")
    parents: list[MessageResponse] = Field(description="Readable parents outside this page.")
    users: list[UserResponse]


class MessagePageQuery(RequestModel):
    before: Counter | None = None
    after: Counter | None = None
    around: Counter | None = None
    after_revision: Counter | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE

    @model_validator(mode="after")
    def require_one_position(self) -> Self:
        positions = [self.before, self.after, self.around, self.after_revision]
        if sum(position is not None for position in positions) > 1:
            raise ValueError("give at most one of before, after, around and afterRevision")
        return self


class SendRequest(RequestModel):
    conversation_id: UUID
    client_id: ClientId
    parent_id: UUID | None = None


class SendTextRequest(SendRequest):
    text: MessageText
    synthesized: bool = False


class SendVoiceRequest(SendRequest):
    """The multipart fields beside the `audio` file."""

    filter: VoiceFilter = VoiceFilter.NONE
    language: LanguageCode | None = None


class TranscriptionRequest(RequestModel):
    language: LanguageCode | None = None


class TranscriptRequest(RequestModel):
    transcript: MessageText


class EmotionRequest(RequestModel):
    emotion: Emotion = Field(description="`neutral` clears the emotion.")


class ReactionRequest(RequestModel):
    emoji: Annotated[str, AfterValidator(validate_emoji)]
