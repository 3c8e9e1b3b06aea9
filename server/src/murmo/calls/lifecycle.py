"""A call's state machine. Every function here runs under the conversation lock.

ringing -> active -> ended, or ringing -> missed.
"""

from uuid import UUID

from sqlalchemy import select

from murmo.calls.events import CALL_STATE
from murmo.calls.models import Call, CallEndReason, CallState, ParticipantState
from murmo.calls.responses import create_call_response, get_duration_seconds
from murmo.calls.ringing import mark_missed
from murmo.calls.schemas import CallResponse
from murmo.conversations.locking import LockedConversation
from murmo.core.context import Transaction
from murmo.messages.schemas import SystemEvent, SystemEventType
from murmo.messages.timeline import post_system_message


async def find_live_call(transaction: Transaction, conversation_id: UUID) -> Call | None:
    calls = await transaction.session.scalars(
        select(Call).where(Call.conversation_id == conversation_id, Call.ended_at.is_(None))
    )
    return calls.one_or_none()


def find_end_reason(
    conversation: LockedConversation, call: Call, *, has_ring_expired: bool
) -> CallEndReason | None:
    joined_count = len(call.list_participants(ParticipantState.JOINED))
    if call.state is CallState.ACTIVE:
        return CallEndReason.COMPLETED if joined_count < 2 else None
    if joined_count == 0:
        return CallEndReason.CANCELLED
    if has_ring_expired:
        return CallEndReason.UNANSWERED
    callee_ids = set(conversation.member_ids) - {call.started_by}
    busy_ids = {row.user_id for row in call.list_participants(ParticipantState.BUSY)}
    declined_ids = {row.user_id for row in call.list_participants(ParticipantState.DECLINED)}
    if not callee_ids:
        return CallEndReason.UNANSWERED
    if callee_ids <= busy_ids:
        return CallEndReason.BUSY
    return CallEndReason.DECLINED if callee_ids <= busy_ids | declined_ids else None


async def finish_call(
    transaction: Transaction, conversation: LockedConversation, call: Call, reason: CallEndReason
) -> None:
    call.ended_at = transaction.get_time()
    call.end_reason = reason
    for participant in call.list_participants(ParticipantState.JOINED):
        participant.state = ParticipantState.LEFT
    event = SystemEvent(type=SystemEventType.CALL_MISSED, video=call.video)
    if call.state is CallState.ACTIVE:
        call.state = CallState.ENDED
        event.type = SystemEventType.CALL_ENDED
        event.duration_seconds = get_duration_seconds(call, call.ended_at)
    else:
        call.state = CallState.MISSED
    await post_system_message(transaction, conversation, event, actor_id=call.started_by)


async def advance_call(
    transaction: Transaction, conversation: LockedConversation, call: Call
) -> CallResponse:
    """Derive the call's state from its participants and its deadline, and tell the members."""
    now = transaction.get_time()
    if call.state is CallState.RINGING and len(call.list_participants(ParticipantState.JOINED)) > 1:
        call.state = CallState.ACTIVE
        call.answered_at = now
    has_ring_expired = call.ring_expires_at <= now
    end_reason = find_end_reason(conversation, call, has_ring_expired=has_ring_expired)
    if end_reason is not None:
        await finish_call(transaction, conversation, call, end_reason)
    if end_reason is not None or has_ring_expired:
        ringing_participants = call.list_participants(ParticipantState.RINGING)
        await mark_missed(transaction, call, ringing_participants)
    call.revision += 1
    response = create_call_response(call, now)
    transaction.emit(CALL_STATE, response, to=conversation.member_ids)
    return response
