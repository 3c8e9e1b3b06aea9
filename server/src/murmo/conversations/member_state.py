"""A member's own state in a conversation: read position, pin, mute and activity."""

from uuid import UUID

from sqlalchemy import select

from murmo.conversations.events import (
    CONVERSATION_ACTIVITY,
    CONVERSATION_RECEIPT,
    CONVERSATION_UPDATE,
)
from murmo.conversations.locking import LockedConversation
from murmo.conversations.models import Conversation, Membership
from murmo.conversations.queries import get_conversation
from murmo.conversations.schemas import (
    ActivityEvent,
    ActivityRequest,
    ConversationResponse,
    PreferencesRequest,
    ReadRequest,
    ReceiptEvent,
)
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.moderation.queries import has_block_between
from murmo.profiles.models import Profile
from murmo.profiles.queries import get_own_profile


async def lock_membership(
    transaction: Transaction, conversation_id: UUID, user_id: UUID
) -> Membership:
    membership = await transaction.session.get(
        Membership, (conversation_id, user_id), with_for_update={"key_share": True}
    )
    if membership is None:
        raise NotFoundError(f"User {user_id} is in no conversation {conversation_id}.")
    return membership


async def publish_member_state(
    transaction: Transaction, membership: Membership
) -> ConversationResponse:
    conversation = await get_conversation(
        transaction, membership.conversation_id, user_id=membership.user_id
    )
    transaction.emit(CONVERSATION_UPDATE, conversation, to=[membership.user_id])
    return conversation


async def update_preferences(
    transaction: Transaction, conversation_id: UUID, request: PreferencesRequest, *, user_id: UUID
) -> ConversationResponse:
    membership = await lock_membership(transaction, conversation_id, user_id)
    if request.pinned is not None:
        membership.pinned = request.pinned
    if request.muted is not None:
        membership.muted = request.muted
    return await publish_member_state(transaction, membership)


async def advance_read_position(
    transaction: Transaction, membership: Membership, sequence: int
) -> None:
    """The position never moves back, so late requests are harmless."""
    if sequence <= membership.last_read_sequence:
        return
    membership.last_read_sequence = sequence
    membership.last_read_at = transaction.get_time()
    if (await get_own_profile(transaction, membership.user_id)).read_receipts:
        recipient_ids = await transaction.session.scalars(
            select(Membership.user_id)
            .join(Profile)
            .where(Membership.conversation_id == membership.conversation_id)
            .where(Membership.user_id != membership.user_id, Profile.read_receipts)
        )
        event = ReceiptEvent(conversation_id=membership.conversation_id, sequence=sequence)
        transaction.emit(CONVERSATION_RECEIPT, event, to=recipient_ids.all())


async def hide_conversation(
    transaction: Transaction, conversation: LockedConversation, user_id: UUID
) -> None:
    membership = await lock_membership(transaction, conversation.row.id, user_id)
    membership.hidden_at_sequence = conversation.row.last_sequence
    membership.pinned = False
    await advance_read_position(transaction, membership, conversation.row.last_sequence)
    await publish_member_state(transaction, membership)


async def mark_read(
    transaction: Transaction, request: ReadRequest, *, user_id: UUID
) -> ConversationResponse:
    membership = await lock_membership(transaction, request.conversation_id, user_id)
    conversation = await transaction.session.get_one(Conversation, request.conversation_id)
    sequence = min(request.sequence, conversation.last_sequence)
    await advance_read_position(transaction, membership, sequence)
    return await publish_member_state(transaction, membership)


async def report_activity(
    transaction: Transaction, request: ActivityRequest, *, user_id: UUID
) -> None:
    member_ids = await transaction.session.scalars(
        select(Membership.user_id).where(
            Membership.conversation_id == request.conversation_id,
            ~has_block_between(user_id, Membership.user_id),
        )
    )
    recipient_ids = set(member_ids)
    if user_id not in recipient_ids:
        raise NotFoundError(f"User {user_id} is in no conversation {request.conversation_id}.")
    event = ActivityEvent(
        conversation_id=request.conversation_id, user_id=user_id, activity=request.activity
    )
    transaction.emit(CONVERSATION_ACTIVITY, event, to=recipient_ids - {user_id})
