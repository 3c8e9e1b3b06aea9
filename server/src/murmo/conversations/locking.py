"""The conversation lock, which orders every change to its messages and members."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import aliased

from murmo.conversations.models import Conversation, Membership
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.moderation.models import Block
from murmo.profiles.models import Profile


class Member(NamedTuple):
    user_id: UUID
    slot: int
    first_sequence: int
    language: str
    auto_translate: bool
    has_blocked_a_member: bool


@dataclass
class LockedConversation:
    """A conversation and its members in order of joining, stable until the transaction ends."""

    row: Conversation
    members: list[Member]

    @property
    def member_ids(self) -> list[UUID]:
        return [member.user_id for member in self.members]

    def get_member(self, user_id: UUID) -> Member:
        for member in self.members:
            if member.user_id == user_id:
                return member
        raise NotFoundError(f"User {user_id} is in no conversation {self.row.id}.")

    def get_readers(self, sequence: int) -> list[Member]:
        """The members whom the access rule lets read the message at `sequence`."""
        return [member for member in self.members if member.first_sequence <= sequence]

    def take_next_revision(self) -> int:
        self.row.revision += 1
        return self.row.revision


# Every message runs these statements, so they are built once.
SELECT_AND_LOCK_CONVERSATION = (
    select(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
OtherMembership = aliased(Membership)
SELECT_MEMBERS = (
    select(
        Membership.user_id,
        Membership.slot,
        Membership.first_sequence,
        Profile.language,
        Profile.auto_translate,
        exists().where(
            Block.blocker_id == Membership.user_id,
            Block.blocked_id == OtherMembership.user_id,
            OtherMembership.conversation_id == Membership.conversation_id,
        ),
    )
    .join(Profile)
    .where(Membership.conversation_id == bindparam("conversation_id"))
    .order_by(Membership.first_sequence, Membership.slot)
)


async def list_members(transaction: Transaction, conversation_id: UUID) -> list[Member]:
    connection = await transaction.session.connection()
    rows = await connection.execute(SELECT_MEMBERS, {"conversation_id": conversation_id})
    return [Member(*row) for row in rows]


async def find_and_lock_conversation(
    transaction: Transaction, conversation_id: UUID
) -> LockedConversation | None:
    row = await transaction.session.scalar(
        SELECT_AND_LOCK_CONVERSATION, {"conversation_id": conversation_id}
    )
    if row is None:
        return None
    # Members are read after the lock is held. Otherwise a concurrent removal would be missed.
    return LockedConversation(row, await list_members(transaction, conversation_id))


async def lock_conversation(
    transaction: Transaction, conversation_id: UUID, *, member_id: UUID
) -> LockedConversation:
    """Lock a conversation on behalf of one of its members."""
    conversation = await find_and_lock_conversation(transaction, conversation_id)
    if conversation is None or member_id not in conversation.member_ids:
        raise NotFoundError(f"User {member_id} is in no conversation {conversation_id}.")
    return conversation
