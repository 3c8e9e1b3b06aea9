from uuid import UUID

from fastapi import APIRouter

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentTransaction
from murmo.core.schemas import Page
from murmo.friendships import people, service
from murmo.friendships.schemas import (
    CreateFriendshipRequest,
    FriendRequestResponse,
    FriendshipResponse,
    PersonResponse,
)

router = APIRouter(tags=["friendships"])


@router.get("/friends")
async def list_friends(
    caller: CurrentCaller, transaction: CurrentTransaction
) -> Page[PersonResponse]:
    """List all friends by name, except blocked ones."""
    return Page(items=await people.list_friends(transaction, caller.account_id))


@router.get("/friendships")
async def list_friend_requests(
    caller: CurrentCaller, transaction: CurrentTransaction
) -> Page[FriendRequestResponse]:
    """List all incoming and outgoing requests, newest first."""
    return Page(items=await people.list_friend_requests(transaction, caller.account_id))


@router.post("/friendships")
async def send_friend_request(
    caller: CurrentCaller, transaction: CurrentTransaction, body: CreateFriendshipRequest
) -> FriendshipResponse:
    """A request that crosses one from the other user makes the two friends."""
    context = transaction.context
    rate = context.settings.rate_limits.friend_requests_per_account
    await context.rate_limiter.consume(rate, key=f"friend_requests:{caller.account_id}")
    return await service.send_request(transaction, from_id=caller.account_id, to_id=body.to_id)


@router.post("/friendships/{id}/accept")
async def accept_friend_request(
    caller: CurrentCaller, transaction: CurrentTransaction, id: UUID
) -> FriendshipResponse:
    return await service.accept_request(transaction, id, user_id=caller.account_id)


@router.post("/friendships/{id}/decline")
async def decline_friend_request(
    caller: CurrentCaller, transaction: CurrentTransaction, id: UUID
) -> FriendshipResponse:
    return await service.decline_request(transaction, id, user_id=caller.account_id)


@router.post("/friendships/{id}/cancel")
async def cancel_friend_request(
    caller: CurrentCaller, transaction: CurrentTransaction, id: UUID
) -> FriendshipResponse:
    return await service.cancel_request(transaction, id, user_id=caller.account_id)


@router.delete("/friendships/{id}")
async def end_friendship(
    caller: CurrentCaller, transaction: CurrentTransaction, id: UUID
) -> PersonResponse:
    return await service.end_friendship(transaction, id, user_id=caller.account_id)
