"""Joining and leaving. Every change in a group posts a system message."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from murmo.conversations.events import MEMBERSHIP_CHANGED
from murmo.conversations.locking import LockedConversation, list_members
from murmo.conversations.models import MAX_MEMBER_COUNT, ConversationKind, Membership
from murmo.conversations.schemas import MembershipEvent
from murmo.core.context import Transaction
from murmo.core.errors import ConflictError, ErrorCode, ForbiddenError
from murmo.friendships.queries import select_friend_ids
from murmo.messages.models import Message
from murmo.messages.schemas import SystemEvent, SystemEventType
from murmo.messages.timeline import post_system_message
from murmo.moderation.queries import has_block_between
from murmo.profiles.models import Profile


def announce_change(transaction: Transaction, conversation: LockedConversation) -> None:
    event = MembershipEvent(conversation_id=conversation.row.id, is_member=True)
    transaction.emit(MEMBERSHIP_CHANGED, event, to=conversation.member_ids)


async def lock_joining_profiles(transaction: Transaction, user_ids: Collection[UUID]) -> None:
    """Keep the profiles from being deleted. Call it before taking the conversation lock."""
    await transaction.session.execute(
        select(Profile.id)
        .where(Profile.id.in_(user_ids))
        .with_for_update(read=True, key_share=True)
    )


async def require_friends(
    transaction: Transaction, user_ids: Collection[UUID], *, owner_id: UUID
) -> None:
    friend_ids = await transaction.session.scalars(
        select(Profile.id).where(
            Profile.id.in_(user_ids),
            Profile.id.in_(select_friend_ids(owner_id)),
            ~has_block_between(owner_id, Profile.id),
        )
    )
    if len(friend_ids.all()) != len(user_ids):
        raise ForbiddenError("Only the owner's friends can be added.", code=ErrorCode.NOT_FRIENDS)


async def insert_members(
    transaction: Transaction, conversation: LockedConversation, user_ids: Collection[UUID]
) -> None:
    """Let `user_ids` read from the next message on."""
    used_slots = {member.slot for member in conversation.members}
    free_slots = [slot for slot in range(MAX_MEMBER_COUNT) if slot not in used_slots]
    if len(user_ids) > len(free_slots):
        raise ConflictError(
            f"A group has at most {MAX_MEMBER_COUNT} members.", code=ErrorCode.GROUP_FULL
        )
    now = transaction.get_time()
    transaction.session.add_all(
        Membership(
            conversation_id=conversation.row.id,
            user_id=user_id,
            slot=slot,
            first_sequence=conversation.row.last_sequence + 1,
            last_read_sequence=conversation.row.last_sequence,
            joined_at=now,
            last_read_at=now,
        )
        for user_id, slot in zip(user_ids, free_slots, strict=False)
    )
    await transaction.session.flush()
    conversation.members = await list_members(transaction, conversation.row.id)
    announce_change(transaction, conversation)


async def delete_membership(
    transaction: Transaction, conversation: LockedConversation, user_id: UUID
) -> None:
    conversation.members.remove(conversation.get_member(user_id))
    await transaction.session.execute(
        delete(Membership).where(
            Membership.conversation_id == conversation.row.id, Membership.user_id == user_id
        )
    )
    event = MembershipEvent(conversation_id=conversation.row.id, is_member=False)
    transaction.emit(MEMBERSHIP_CHANGED, event, to=[user_id])
    announce_change(transaction, conversation)


async def delete_conversation(transaction: Transaction, conversation: LockedConversation) -> None:
    audio_keys = await transaction.session.scalars(
        select(Message.audio_key).where(
            Message.conversation_id == conversation.row.id, Message.audio_key.is_not(None)
        )
    )
    for key in filter(None, audio_keys):
        transaction.delete_file(key)
    await transaction.session.delete(conversation.row)


async def leave_conversation(
    transaction: Transaction, conversation: LockedConversation, user_id: UUID
) -> None:
    """Remove the user, pass on their ownership, and delete a conversation that is left empty."""
    await delete_membership(transaction, conversation, user_id)
    if not conversation.members:
        await delete_conversation(transaction, conversation)
        return
    if conversation.row.kind is ConversationKind.DIRECT:
        return
    event = SystemEvent(type=SystemEventType.MEMBER_LEFT)
    await post_system_message(transaction, conversation, event, actor_id=user_id)
    if conversation.row.owner_id == user_id:
        conversation.row.owner_id = conversation.member_ids[0]
        event = SystemEvent(type=SystemEventType.OWNER_CHANGED, user_id=conversation.row.owner_id)
        await post_system_message(transaction, conversation, event, actor_id=user_id)
