"""What a group's owner and members can do to it."""

from uuid import UUID

from murmo.conversations.locking import LockedConversation, lock_conversation
from murmo.conversations.member_state import hide_conversation
from murmo.conversations.members import (
    announce_change,
    delete_membership,
    insert_members,
    leave_conversation,
    lock_joining_profiles,
    require_friends,
)
from murmo.conversations.models import Conversation, ConversationKind
from murmo.conversations.schemas import CreateGroupRequest
from murmo.core.context import Transaction
from murmo.core.errors import ErrorCode, ForbiddenError
from murmo.messages.schemas import SystemEvent, SystemEventType
from murmo.messages.timeline import post_system_message
from murmo.profiles.queries import get_own_profile


async def lock_owned_group(
    transaction: Transaction, conversation_id: UUID, owner_id: UUID
) -> LockedConversation:
    conversation = await lock_conversation(transaction, conversation_id, member_id=owner_id)
    if conversation.row.owner_id != owner_id:
        raise ForbiddenError("Only a group's owner may change it.", code=ErrorCode.NOT_OWNER)
    return conversation


async def create_group(
    transaction: Transaction, request: CreateGroupRequest, *, owner_id: UUID
) -> UUID:
    member_ids = list(dict.fromkeys([owner_id, *request.member_ids]))
    await lock_joining_profiles(transaction, member_ids)
    await get_own_profile(transaction, owner_id)
    await require_friends(transaction, member_ids[1:], owner_id=owner_id)
    now = transaction.get_time()
    row = Conversation(
        kind=ConversationKind.GROUP,
        name=request.name,
        owner_id=owner_id,
        created_at=now,
        last_message_at=now,
    )
    transaction.session.add(row)
    await transaction.session.flush()
    # No other transaction sees the new row yet, so it needs no lock.
    conversation = LockedConversation(row, members=[])
    await insert_members(transaction, conversation, member_ids)
    event = SystemEvent(type=SystemEventType.GROUP_CREATED, name=request.name)
    await post_system_message(transaction, conversation, event, actor_id=owner_id)
    return row.id


async def rename_group(
    transaction: Transaction, conversation_id: UUID, name: str, *, owner_id: UUID
) -> None:
    conversation = await lock_owned_group(transaction, conversation_id, owner_id)
    if conversation.row.name == name:
        return
    conversation.row.name = name
    announce_change(transaction, conversation)
    event = SystemEvent(type=SystemEventType.GROUP_RENAMED, name=name)
    await post_system_message(transaction, conversation, event, actor_id=owner_id)


async def add_member(
    transaction: Transaction, conversation_id: UUID, user_id: UUID, *, owner_id: UUID
) -> None:
    await lock_joining_profiles(transaction, [user_id])
    conversation = await lock_owned_group(transaction, conversation_id, owner_id)
    if user_id in conversation.member_ids:
        return
    await require_friends(transaction, [user_id], owner_id=owner_id)
    await insert_members(transaction, conversation, [user_id])
    event = SystemEvent(type=SystemEventType.MEMBER_ADDED, user_id=user_id)
    await post_system_message(transaction, conversation, event, actor_id=owner_id)


async def remove_member(
    transaction: Transaction, conversation_id: UUID, user_id: UUID, *, owner_id: UUID
) -> None:
    conversation = await lock_owned_group(transaction, conversation_id, owner_id)
    await delete_membership(transaction, conversation, user_id)
    event = SystemEvent(type=SystemEventType.MEMBER_REMOVED, user_id=user_id)
    await post_system_message(transaction, conversation, event, actor_id=owner_id)


async def leave_or_hide(transaction: Transaction, conversation_id: UUID, *, user_id: UUID) -> None:
    conversation = await lock_conversation(transaction, conversation_id, member_id=user_id)
    if conversation.row.kind is ConversationKind.DIRECT:
        await hide_conversation(transaction, conversation, user_id)
    else:
        await leave_conversation(transaction, conversation, user_id)
