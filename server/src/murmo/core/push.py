"""Push notifications as they leave the server, and the interface that delivers them."""

from collections.abc import Collection, Sequence
from typing import Literal, Protocol
from uuid import UUID

from pydantic import Field

from murmo.core.schemas import ResponseModel

DEFAULT_TTL_SECONDS = 7 * 24 * 60 * 60


class MessagePushData(ResponseModel):
    kind: Literal["message"] = "message"
    conversation_id: UUID
    message_id: UUID
    sequence: int
    sender_id: UUID


class CallPushData(ResponseModel):
    kind: Literal["call", "missed_call"]
    conversation_id: UUID
    call_id: UUID
    sender_id: UUID
    video: bool


class FriendPushData(ResponseModel):
    kind: Literal["friend_request", "friend_accepted"]
    conversation_id: UUID | None = Field(description="Set once the request is accepted.")
    friendship_id: UUID
    sender_id: UUID


class EditionPushData(ResponseModel):
    kind: Literal["edition"] = "edition"
    edition_id: UUID


class PushNotification(ResponseModel):
    collapse_id: UUID = Field(description="A notification replaces an earlier one with this id.")
    recipient_id: UUID
    title: str
    body: str
    ttl_seconds: int = DEFAULT_TTL_SECONDS
    data: MessagePushData | CallPushData | FriendPushData | EditionPushData


class PushDelivery(ResponseModel):
    token: str
    notification: PushNotification


class PushSender(Protocol):
    async def send(self, deliveries: Sequence[PushDelivery]) -> Collection[str]:
        """Return the tokens that no longer name a device. Raise to have the job retried."""

    async def close(self) -> None: ...
