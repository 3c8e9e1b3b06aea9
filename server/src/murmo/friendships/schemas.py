from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from murmo.core.schemas import RequestModel, ResponseModel
from murmo.friendships.models import FriendshipStatus
from murmo.profiles.schemas import UserResponse


class Relation(StrEnum):
    """What the viewer knows of their friendship with a user."""

    NONE = auto()
    OUTGOING = auto()
    INCOMING = auto()
    FRIENDS = auto()
    SELF = auto()


class PersonResponse(UserResponse):
    """A user, with their relation to the viewer."""

    relation: Relation
    friendship_id: UUID | None = Field(description="Set for outgoing, incoming and friends.")
    conversation_id: UUID | None = Field(description="The pair's direct conversation.")
    blocked: bool = Field(description="Whether the viewer has blocked this user.")


class CreateFriendshipRequest(RequestModel):
    to_id: UUID


class FriendshipResponse(ResponseModel):
    """A sender never sees the status `declined`."""

    id: UUID
    from_id: UUID
    to_id: UUID
    status: FriendshipStatus
    created_at: datetime
    responded_at: datetime | None
    person: PersonResponse = Field(description="The other user, after the change.")


class FriendRequestResponse(ResponseModel):
    id: UUID
    created_at: datetime
    person: PersonResponse = Field(description="Its relation is incoming or outgoing.")


class FriendEvent(ResponseModel):
    """The recipient's relation to `person` changed."""

    person: PersonResponse
    actor_id: UUID = Field(description="The user who made the change.")
