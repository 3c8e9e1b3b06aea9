from datetime import datetime
from uuid import UUID

from pydantic import Field

from murmo.core.schemas import Counter, RequestModel, ResponseModel
from murmo.profiles.schemas import UserResponse


class SummaryRequest(RequestModel):
    """Covers the last 200 messages in the range. Without bounds, the range is the whole history."""

    after_sequence: Counter | None = None
    to_sequence: Counter | None = None
    regenerate: bool = False


class BulletResponse(ResponseModel):
    text: str
    sender_id: UUID
    message_id: UUID
    sequence: int
    mentions_viewer: bool


class SummaryResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    from_message_id: UUID
    to_message_id: UUID
    language: str
    bullets: list[BulletResponse]
    message_count: int
    voice_seconds: int
    regenerate_after_seconds: int = Field(description="0 when Regenerate is allowed now.")
    created_at: datetime
    users: list[UserResponse]
