"""The JSON files in a data export."""

from uuid import UUID

from murmo.conversations.models import ConversationKind
from murmo.core.schemas import ResponseModel
from murmo.friendships.schemas import FriendRequestResponse, PersonResponse
from murmo.moderation.schemas import BlockResponse
from murmo.profiles.schemas import ProfileResponse, UserResponse


class ExportedAccount(ResponseModel):
    email: str | None
    profile: ProfileResponse
    friends: list[PersonResponse]
    friend_requests: list[FriendRequestResponse]
    blocks: list[BlockResponse]


class ExportedConversation(ResponseModel):
    id: UUID
    kind: ConversationKind
    name: str | None
    member_ids: list[UUID]
    users: list[UserResponse]
    """The members, and the senders of the exported messages."""
