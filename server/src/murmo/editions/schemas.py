from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from murmo.core.schemas import Page, ResponseModel
from murmo.engines.emotion import Emotion
from murmo.messages.schemas import MessageResponse
from murmo.profiles.schemas import UserResponse


class TopMoment(ResponseModel):
    message: MessageResponse
    reply_count: int


class TopParticipant(ResponseModel):
    user_id: UUID
    count: int


class TimelineEntry(ResponseModel):
    day: date
    emotion: Emotion
    share: float


class Highlight(ResponseModel):
    message: MessageResponse
    group_name: str | None = Field(description="Null for a direct conversation.")


class EditionResponse(ResponseModel):
    id: UUID
    user_id: UUID
    week_start: date
    message_count: int
    own_message_count: int = Field(description="The messages that the emotion fields cover.")
    voice_count: int
    voice_seconds: int
    top_moments: list[TopMoment]
    top_participants: list[TopParticipant]
    emotion_timeline: list[TimelineEntry] = Field(
        description="By day, then by falling share. A day without own messages is absent."
    )
    emotion_shares: dict[Emotion, float]
    highlights: list[Highlight]
    is_new: bool
    created_at: datetime


class EditionPage(Page[EditionResponse]):
    """Newest first."""

    users: list[UserResponse]


class EditionEvent(ResponseModel):
    edition_id: UUID
