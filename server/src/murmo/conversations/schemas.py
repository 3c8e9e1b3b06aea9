from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from murmo.conversations.models import ConversationKind
from murmo.core.schemas import Counter, Page, RequestModel, ResponseModel
from murmo.core.text import create_text_validator
from murmo.engines.emotion import Emotion
from murmo.messages.schemas import MessageResponse
from murmo.profiles.schemas import UserResponse

GroupName = Annotated[str, create_text_validator(min_length=1, max_length=50, single_line=True)]


class ConversationResponse(ResponseModel):
    """A conversation as one member sees it."""

    id: UUID
    kind: ConversationKind
    name: str | None
    owner_id: UUID | None
    member_ids: list[UUID] = Field(
        description="In order of joining. A direct conversation with a deleted user has one."
    )
    pinned: bool
    muted: bool
    hidden: bool = Field(description="A direct conversation that was left, until its next message.")
    unread_count: int = Field(description="Counted up to 1,000.")
    emotion: Emotion = Field(description="The last non-neutral one among the latest 5 messages.")
    last_message: MessageResponse | None
    first_sequence: int
    last_sequence: int
    last_read_sequence: int
    others_read_sequence: int = Field(
        description="The furthest that another member has read, or 0 with read receipts off."
    )
    revision: int
    created_at: datetime
    last_message_at: datetime


class ConversationDetail(ConversationResponse):
    users: list[UserResponse] = Field(description="The members, and whoever the preview names.")


class ConversationPage(Page[ConversationResponse]):
    """Pinned conversations first, then by latest message."""

    users: list[UserResponse] = Field(description="Direct peers, and whoever the previews name.")


class CreateGroupRequest(RequestModel):
    name: GroupName
    member_ids: list[UUID] = Field(max_length=200)


class RenameGroupRequest(RequestModel):
    name: GroupName


class AddMemberRequest(RequestModel):
    user_id: UUID


class PreferencesRequest(RequestModel):
    pinned: bool | None = None
    muted: bool | None = None


class ReadRequest(RequestModel):
    conversation_id: UUID
    sequence: Counter


class Activity(StrEnum):
    TYPING = auto()
    RECORDING = auto()
    IDLE = auto()


class ActivityRequest(RequestModel):
    conversation_id: UUID
    activity: Activity


class ActivityEvent(ResponseModel):
    conversation_id: UUID
    user_id: UUID
    activity: Activity


class ReceiptEvent(ResponseModel):
    conversation_id: UUID
    sequence: int


class MembershipEvent(ResponseModel):
    """The members, owner or name of a conversation changed, or it was created."""

    conversation_id: UUID
    is_member: bool = Field(description="False when the recipient left or was removed.")
