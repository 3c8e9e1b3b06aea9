from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from murmo.core.schemas import RequestModel, ResponseModel
from murmo.core.text import create_text_validator
from murmo.moderation.models import ReportReason
from murmo.profiles.schemas import UserResponse

ReportComment = Annotated[str, create_text_validator(min_length=0, max_length=1000)]


class BlockResponse(ResponseModel):
    user_id: UUID
    user: UserResponse | None = Field(description="Null when the account was deleted.")
    created_at: datetime


class BlockEvent(ResponseModel):
    """The recipient blocked or unblocked a user, on any of their devices."""

    user_id: UUID
    blocked: bool


class ReportRequest(RequestModel):
    """Reports the message if `messageId` is given, and otherwise the user."""

    user_id: UUID | None = None
    message_id: UUID | None = None
    reason: ReportReason
    comment: ReportComment | None = None

    @model_validator(mode="after")
    def require_subject(self) -> Self:
        if self.user_id is None and self.message_id is None:
            raise ValueError("give userId or messageId")
        return self
