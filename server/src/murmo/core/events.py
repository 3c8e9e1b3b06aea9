"""Socket events that the server sends."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

import socketio

from murmo.core.relay import EventRelay, RelayedEvent
from murmo.core.schemas import ResponseModel

PayloadT = TypeVar("PayloadT", bound=ResponseModel)


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    name: str
    payload_type: type[PayloadT]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class EventPublisher:
    def __init__(self, socket_server: socketio.AsyncServer, relay: EventRelay | None) -> None:
        self._socket_server = socket_server
        self.relay = relay

    async def publish(
        self, event: ServerEvent[PayloadT], payload: PayloadT, *, to: Collection[UUID]
    ) -> None:
        """Send `payload` to every connected device of the users in `to`."""
        # python-socketio broadcasts to everyone when the room list is empty.
        if not to:
            return
        await self._emit(event, payload, rooms=[get_user_room(user_id) for user_id in to])

    async def publish_to_socket(
        self, event: ServerEvent[PayloadT], payload: PayloadT, *, socket_id: str
    ) -> None:
        """Send `payload` to one device, whichever process holds its socket."""
        await self._emit(event, payload, rooms=[socket_id])

    async def _emit(
        self, event: ServerEvent[PayloadT], payload: PayloadT, *, rooms: list[str]
    ) -> None:
        data = payload.model_dump(mode="json")
        if self.relay is not None:
            self.relay.enqueue(event.name, data, rooms)
        await self._socket_server.emit(event.name, data, to=rooms)

    async def deliver_relayed_event(self, event: RelayedEvent) -> None:
        """Send another process's event to the sockets of this one."""
        await self._socket_server.emit(event.name, event.payload, to=event.rooms)
