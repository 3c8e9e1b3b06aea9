from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from murmo.accounts.dependencies import CurrentCaller
from murmo.conversations import groups, listing, member_state
from murmo.conversations.schemas import (
    AddMemberRequest,
    ConversationDetail,
    ConversationPage,
    ConversationResponse,
    CreateGroupRequest,
    PreferencesRequest,
    RenameGroupRequest,
)
from murmo.core.dependencies import CurrentTransaction
from murmo.core.schemas import DEFAULT_PAGE_SIZE, PageSize

router = APIRouter(prefix="/conversations", tags=["conversations"])


@router.get("")
async def list_conversations(
    caller: CurrentCaller,
    transaction: CurrentTransaction,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> ConversationPage:
    return await listing.list_conversations(
        transaction, user_id=caller.account_id, cursor=cursor, limit=limit
    )


@router.post("")
async def create_group(
    body: CreateGroupRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> ConversationDetail:
    group_id = await groups.create_group(transaction, body, owner_id=caller.account_id)
    return await listing.get_conversation_detail(transaction, group_id, user_id=caller.account_id)


@router.get("/{id}")
async def get_conversation(
    id: UUID, caller: CurrentCaller, transaction: CurrentTransaction
) -> ConversationDetail:
    return await listing.get_conversation_detail(transaction, id, user_id=caller.account_id)


@router.patch("/{id}")
async def rename_group(
    id: UUID, body: RenameGroupRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> ConversationDetail:
    await groups.rename_group(transaction, id, body.name, owner_id=caller.account_id)
    return await listing.get_conversation_detail(transaction, id, user_id=caller.account_id)


@router.patch("/{id}/preferences")
async def update_preferences(
    id: UUID, body: PreferencesRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> ConversationResponse:
    return await member_state.update_preferences(transaction, id, body, user_id=caller.account_id)


@router.post("/{id}/members")
async def add_member(
    id: UUID, body: AddMemberRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> ConversationDetail:
    await groups.add_member(transaction, id, body.user_id, owner_id=caller.account_id)
    return await listing.get_conversation_detail(transaction, id, user_id=caller.account_id)


@router.delete("/{id}/members/{userId}", status_code=204)
async def remove_member(
    id: UUID,
    user_id: Annotated[UUID, Path(alias="userId")],
    caller: CurrentCaller,
    transaction: CurrentTransaction,
) -> None:
    """Removing yourself leaves a group, or hides a direct conversation until its next message."""
    if user_id == caller.account_id:
        await groups.leave_or_hide(transaction, id, user_id=user_id)
    else:
        await groups.remove_member(transaction, id, user_id, owner_id=caller.account_id)
