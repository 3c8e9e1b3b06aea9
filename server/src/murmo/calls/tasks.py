"""The sweep that enforces ring deadlines and drops participants who can no longer take part."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import aliased

from murmo.accounts.models import AccountSession
from murmo.calls.lifecycle import advance_call, find_live_call
from murmo.calls.models import Call, CallState, Participant, ParticipantState
from murmo.conversations.locking import find_and_lock_conversation
from murmo.conversations.models import Conversation, ConversationKind, Membership
from murmo.core.context import Context, Transaction
from murmo.core.worker import Sweep
from murmo.moderation.queries import has_block_between


def must_leave() -> ColumnElement[bool]:
    """The participant vanished, signed out, lost their membership, or has a block with the peer."""
    is_member = exists().where(
        Membership.conversation_id == Call.conversation_id,
        Membership.user_id == Participant.user_id,
    )
    is_signed_in = exists().where(AccountSession.id == Participant.session_id)
    peer = aliased(Membership)
    has_blocked_peer = exists().where(
        Conversation.id == Call.conversation_id,
        Conversation.kind == ConversationKind.DIRECT,
        peer.conversation_id == Conversation.id,
        has_block_between(Participant.user_id, peer.user_id),
    )
    return or_(
        and_(Participant.state == ParticipantState.RINGING, ~is_member),
        and_(
            Participant.state == ParticipantState.JOINED,
            or_(
                Participant.lease_expires_at < func.now(),
                ~is_signed_in,
                ~is_member,
                has_blocked_peer,
            ),
        ),
    )


async def list_due_conversation_ids(transaction: Transaction) -> list[UUID]:
    is_ringing = or_(Call.state == CallState.RINGING, Participant.state == ParticipantState.RINGING)
    conversation_ids = await transaction.session.scalars(
        select(Call.conversation_id)
        .join(Participant)
        .where(
            Call.ended_at.is_(None),
            or_(and_(is_ringing, Call.ring_expires_at <= transaction.get_time()), must_leave()),
        )
        .distinct()
    )
    return list(conversation_ids)


async def settle_call(transaction: Transaction, conversation_id: UUID) -> None:
    conversation = await find_and_lock_conversation(transaction, conversation_id)
    call = await find_live_call(transaction, conversation_id)
    if conversation is None or call is None:
        return
    for participant in await transaction.session.scalars(
        select(Participant).join(Call).where(Call.id == call.id, must_leave())
    ):
        participant.state = ParticipantState.LEFT
    await advance_call(transaction, conversation, call)


async def sweep_calls(context: Context) -> None:
    async with context.begin() as transaction:
        conversation_ids = await list_due_conversation_ids(transaction)
    for conversation_id in conversation_ids:
        async with context.begin() as transaction:
            await settle_call(transaction, conversation_id)


SWEEPS = [Sweep(sweep_calls, timedelta(seconds=1))]
