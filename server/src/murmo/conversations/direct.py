"""Direct conversations. A pair of users has one, ever."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from murmo.conversations.events import MEMBERSHIP_CHANGED
from murmo.conversations.locking import LockedConversation
from murmo.conversations.models import Conversation, ConversationKind, Membership
from murmo.conversations.schemas import MembershipEvent
from murmo.core.context import Transaction
from murmo.core.errors import ErrorCode, ForbiddenError


def get_pair_key(first_id: UUID, second_id: UUID) -> str:
    return ":".join(sorted([first_id.hex, second_id.hex]))


async def open_direct_conversation(
    transaction: Transaction, first_id: UUID, second_id: UUID
) -> UUID:
    """Create the pair's conversation, or show the existing one to both again."""
    now = transaction.get_time()
    pair_key = get_pair_key(first_id, second_id)
    user_ids = [first_id, second_id]
    conversation_id = await transaction.session.scalar(
        insert(Conversation)
        .values(
            id=uuid4(),
            kind=ConversationKind.DIRECT,
            pair_key=pair_key,
            created_at=now,
            last_message_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if conversation_id is not None:
        transaction.session.add_all(
            Membership(
                conversation_id=conversation_id,
                user_id=user_id,
                slot=slot,
                first_sequence=1,
                last_read_sequence=0,
                joined_at=now,
                last_read_at=now,
            )
            for slot, user_id in enumerate(user_ids)
        )
    else:
        existing_ids = await transaction.session.scalars(
            select(Conversation.id).where(Conversation.pair_key == pair_key)
        )
        conversation_id = existing_ids.one()
        await transaction.session.execute(
            update(Membership)
            .where(Membership.conversation_id == conversation_id)
            .values(hidden_at_sequence=None)
        )
    event = MembershipEvent(conversation_id=conversation_id, is_member=True)
    transaction.emit(MEMBERSHIP_CHANGED, event, to=user_ids)
    return conversation_id


def require_reachable_peer(conversation: LockedConversation) -> None:
    """In a direct conversation, refuse if either user blocked the other or the peer is deleted."""
    members = conversation.members
    if conversation.row.kind is ConversationKind.DIRECT and (
        len(members) < 2 or any(member.has_blocked_a_member for member in members)
    ):
        raise ForbiddenError("The other member cannot be reached.", code=ErrorCode.BLOCKED)
