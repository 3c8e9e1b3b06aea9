"""What the members of a conversation see of a call."""

from datetime import datetime, timedelta

from murmo.calls.models import Call, ParticipantState
from murmo.calls.schemas import CallResponse, CallRing, ParticipantResponse
from murmo.conversations.models import Conversation
from murmo.core.context import Transaction
from murmo.profiles.models import Profile

RESPONDED_STATES = (ParticipantState.JOINED, ParticipantState.LEFT, ParticipantState.DECLINED)


def get_duration_seconds(call: Call, now: datetime) -> int:
    if call.answered_at is None:
        return 0
    return max(0, round(((call.ended_at or now) - call.answered_at).total_seconds()))


def create_call_response(call: Call, now: datetime) -> CallResponse:
    """Who is being rung is left out, because it would reveal mutes and blocks."""
    return CallResponse(
        id=call.id,
        conversation_id=call.conversation_id,
        room_name=f"call:{call.id}",
        started_by=call.started_by,
        video=call.video,
        state=call.state,
        end_reason=call.end_reason,
        revision=call.revision,
        started_at=call.started_at,
        ended_at=call.ended_at,
        duration_seconds=get_duration_seconds(call, now),
        participants=[
            ParticipantResponse.model_validate(participant)
            for participant in call.list_participants(ParticipantState.JOINED)
        ],
        responded_ids=[row.user_id for row in call.list_participants(*RESPONDED_STATES)],
    )


async def create_ring(transaction: Transaction, call: Call) -> CallRing:
    caller = await transaction.session.get(Profile, call.started_by)
    conversation = await transaction.session.get_one(Conversation, call.conversation_id)
    return CallRing(
        call_id=call.id,
        conversation_id=call.conversation_id,
        caller_id=call.started_by,
        caller_name=caller.display_name if caller else "",
        group_name=conversation.name,
        video=call.video,
        remaining_ms=(call.ring_expires_at - transaction.get_time()) // timedelta(milliseconds=1),
    )
