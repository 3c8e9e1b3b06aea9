"""Starting, joining and leaving calls."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.exc import IntegrityError

from murmo.calls.leases import get_lease_expiry
from murmo.calls.lifecycle import advance_call, find_live_call
from murmo.calls.models import (
    MAX_PARTICIPANT_COUNT,
    RING_DURATION,
    Call,
    CallState,
    Participant,
    ParticipantState,
)
from murmo.calls.responses import create_call_response, create_ring
from murmo.calls.ringing import ring_members
from murmo.calls.schemas import (
    CallDeviceRequest,
    CallParticipationRequest,
    CallResponse,
    EndCallRequest,
    LiveCalls,
    StartCallRequest,
)
from murmo.conversations.direct import require_reachable_peer
from murmo.conversations.locking import (
    LockedConversation,
    find_and_lock_conversation,
    lock_conversation,
)
from murmo.conversations.models import Membership
from murmo.core.context import Transaction
from murmo.core.errors import ConflictError, ErrorCode, NotFoundError
from murmo.core.socket_handlers import SocketCaller


async def list_live_calls(transaction: Transaction, user_id: UUID) -> LiveCalls:
    now = transaction.get_time()
    calls = await transaction.session.scalars(
        select(Call)
        .join(Membership, Membership.conversation_id == Call.conversation_id)
        .where(Membership.user_id == user_id, Call.ended_at.is_(None))
        .order_by(Call.started_at)
    )
    live_calls = LiveCalls(items=[], rings=[])
    for call in calls.all():
        live_calls.items.append(create_call_response(call, now))
        ringing_ids = [row.user_id for row in call.list_participants(ParticipantState.RINGING)]
        if user_id in ringing_ids and now < call.ring_expires_at:
            live_calls.rings.append(await create_ring(transaction, call))
    return live_calls


async def lock_call(
    transaction: Transaction, call_id: UUID, *, member_id: UUID
) -> tuple[LockedConversation, Call]:
    conversation_id = await transaction.session.scalar(
        select(Call.conversation_id).where(Call.id == call_id)
    )
    if conversation_id is None:
        raise NotFoundError(f"Call {call_id} does not exist.")
    conversation = await lock_conversation(transaction, conversation_id, member_id=member_id)
    return conversation, await transaction.session.get_one(Call, call_id)


def bind_device(participant: Participant, request: CallDeviceRequest, caller: SocketCaller) -> None:
    participant.peer_id = request.peer_id
    participant.session_id = caller.session_id
    participant.socket_id = caller.socket_id
    participant.lease_expires_at = get_lease_expiry()
    participant.muted = request.muted
    participant.camera_on = request.camera_on


async def admit_device(
    transaction: Transaction, call: Call, request: CallDeviceRequest, caller: SocketCaller
) -> None:
    """A user is in a call on one device. Joining from another moves the call there."""
    joined_participants = call.list_participants(ParticipantState.JOINED)
    others = [row for row in joined_participants if row.user_id != caller.account_id]
    if len(others) >= MAX_PARTICIPANT_COUNT:
        raise ConflictError(
            f"A call has at most {MAX_PARTICIPANT_COUNT} participants.", code=ErrorCode.CALL_FULL
        )
    if any(row.peer_id == request.peer_id for row in others):
        raise ConflictError("peerId belongs to another participant.")
    participant = call.find_participant(caller.account_id)
    if participant is None:
        participant = Participant(user_id=caller.account_id)
        call.participants.append(participant)
    participant.state = ParticipantState.JOINED
    participant.joined_at = transaction.get_time()
    bind_device(participant, request, caller)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "The user is in another call.", code=ErrorCode.ALREADY_IN_CALL
        ) from error


async def start_call(
    transaction: Transaction, request: StartCallRequest, caller: SocketCaller
) -> CallResponse:
    """Join the conversation's live call if it has one, so that crossed calls become one."""
    conversation = await lock_conversation(
        transaction, request.conversation_id, member_id=caller.account_id
    )
    require_reachable_peer(conversation)
    if call := await find_live_call(transaction, request.conversation_id):
        await admit_device(transaction, call, request, caller)
        return await advance_call(transaction, conversation, call)

    rate = transaction.context.settings.rate_limits.calls_per_account
    await transaction.context.rate_limiter.consume(rate, key=f"calls:{caller.account_id}")
    now = transaction.get_time()
    call = Call(
        conversation_id=request.conversation_id,
        started_by=caller.account_id,
        video=request.video,
        state=CallState.RINGING,
        started_at=now,
        ring_expires_at=now + RING_DURATION,
        participants=[],
    )
    transaction.session.add(call)
    await admit_device(transaction, call, request, caller)
    await ring_members(transaction, call)
    return await advance_call(transaction, conversation, call)


async def join_call(
    transaction: Transaction, request: CallParticipationRequest, caller: SocketCaller
) -> CallResponse:
    conversation, call = await lock_call(transaction, request.call_id, member_id=caller.account_id)
    is_overdue = call.state is CallState.RINGING and call.ring_expires_at <= transaction.get_time()
    if call.ended_at is not None or is_overdue:
        raise ConflictError(f"Call {call.id} has ended.", code=ErrorCode.CALL_ENDED)
    require_reachable_peer(conversation)
    await admit_device(transaction, call, request, caller)
    return await advance_call(transaction, conversation, call)


async def update_device(
    transaction: Transaction, request: CallParticipationRequest, caller: SocketCaller
) -> CallResponse:
    """Store the device's media state and its socket, which changes when it reconnects."""
    conversation, call = await lock_call(transaction, request.call_id, member_id=caller.account_id)
    participant = call.find_participant(caller.account_id)
    if participant is None or not participant.is_joined_as(request.peer_id):
        return create_call_response(call, transaction.get_time())
    bind_device(participant, request, caller)
    return await advance_call(transaction, conversation, call)


async def end_participation(
    transaction: Transaction, request: EndCallRequest, user_id: UUID
) -> None:
    """Hang up or decline. A repeated request, or one from a replaced device, changes nothing."""
    conversation, call = await lock_call(transaction, request.call_id, member_id=user_id)
    participant = call.find_participant(user_id)
    if participant is None:
        return
    if participant.state is ParticipantState.RINGING:
        participant.state = ParticipantState.DECLINED
    elif participant.is_joined_as(request.peer_id):
        participant.state = ParticipantState.LEFT
    else:
        return
    await advance_call(transaction, conversation, call)


async def leave_abandoned_call(
    transaction: Transaction, caller: SocketCaller, *, is_target: ColumnElement[bool]
) -> None:
    """A device that joins the call `is_target` has lost any other, for instance in a restart."""
    conversation_id = await transaction.session.scalar(
        select(Call.conversation_id)
        .join(Participant)
        .where(
            Participant.user_id == caller.account_id,
            Participant.state == ParticipantState.JOINED,
            Participant.session_id == caller.session_id,
            ~is_target,
        )
    )
    if conversation_id is None:
        return
    conversation = await find_and_lock_conversation(transaction, conversation_id)
    call = await find_live_call(transaction, conversation_id)
    if conversation and call and (participant := call.find_participant(caller.account_id)):
        participant.state = ParticipantState.LEFT
        await advance_call(transaction, conversation, call)
