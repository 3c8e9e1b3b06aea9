"""Relays WebRTC offers, answers and candidates between two devices in the same call."""

from typing import Any

from sqlalchemy import select

from murmo.calls.models import Call, Participant, ParticipantState
from murmo.calls.schemas import SignalRequest
from murmo.conversations.models import Membership
from murmo.core.context import Context
from murmo.core.errors import NotFoundError
from murmo.core.events import ServerEvent
from murmo.core.socket_handlers import SocketCaller


async def relay_signal(
    event: ServerEvent[Any], context: Context, caller: SocketCaller, request: SignalRequest
) -> None:
    async with context.engine.begin() as connection:
        result = await connection.execute(
            select(Participant.peer_id, Participant.socket_id)
            .join(Call)
            .join(Membership, Membership.conversation_id == Call.conversation_id)
            .where(
                Participant.call_id == request.call_id,
                Participant.state == ParticipantState.JOINED,
                Participant.user_id == Membership.user_id,
            )
        )
        devices = result.all()
    sender = next((row for row in devices if row.socket_id == caller.socket_id), None)
    recipient = next((row for row in devices if row.peer_id == request.to_peer_id), None)
    if sender is None or recipient is None:
        raise NotFoundError(f"The socket and toPeerId are not both in call {request.call_id}.")
    payload = event.payload_type(**request.model_dump(), from_peer_id=sender.peer_id)
    await context.events.publish_to_socket(event, payload, socket_id=recipient.socket_id)
