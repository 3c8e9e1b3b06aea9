"""Decides whom a call rings, and who has missed it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from murmo.calls.events import CALL_RING
from murmo.calls.models import Call, Participant, ParticipantState
from murmo.calls.responses import create_ring
from murmo.conversations.models import Membership
from murmo.core.context import Transaction
from murmo.moderation.queries import has_block_between
from murmo.notifications.jobs import (
    NOTIFY_MISSED_CALL,
    NOTIFY_RING,
    CallArguments,
    queue_notification,
)
from murmo.profiles.models import Profile


async def announce_ring(transaction: Transaction, call: Call, user_ids: Sequence[UUID]) -> None:
    transaction.emit(CALL_RING, await create_ring(transaction, call), to=user_ids)
    if user_ids:
        arguments = CallArguments(call_id=call.id, user_ids=list(user_ids))
        await queue_notification(transaction, NOTIFY_RING, arguments)


async def mark_missed(
    transaction: Transaction,
    call: Call,
    participants: Sequence[Participant],
    state: ParticipantState = ParticipantState.MISSED,
) -> None:
    for participant in participants:
        participant.state = state
    if participants:
        arguments = CallArguments(call_id=call.id, user_ids=[row.user_id for row in participants])
        await queue_notification(transaction, NOTIFY_MISSED_CALL, arguments)


async def ring_members(transaction: Transaction, call: Call) -> None:
    """A mute, a block or `notify_calls` keeps a member from being rung. They can still join."""
    is_busy = exists().where(
        Participant.user_id == Membership.user_id, Participant.state == ParticipantState.JOINED
    )
    rows = await transaction.session.execute(
        select(Membership.user_id, is_busy)
        .join(Profile)
        .where(
            Membership.conversation_id == call.conversation_id,
            Membership.user_id != call.started_by,
            ~Membership.muted,
            Profile.notify_calls,
            ~has_block_between(call.started_by, Membership.user_id),
        )
    )
    ringing_ids, busy_participants = [], []
    for user_id, user_is_busy in rows:
        participant = Participant(user_id=user_id, state=ParticipantState.RINGING)
        call.participants.append(participant)
        if user_is_busy:
            busy_participants.append(participant)
        else:
            ringing_ids.append(user_id)
    await announce_ring(transaction, call, ringing_ids)
    await mark_missed(transaction, call, busy_participants, ParticipantState.BUSY)
