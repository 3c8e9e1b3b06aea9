"""Friend requests. Nothing here lets a sender tell a decline or a block from silence."""

from uuid import UUID

from sqlalchemy import select

from murmo.conversations.direct import open_direct_conversation
from murmo.core.context import Transaction
from murmo.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from murmo.friendships.models import Friendship, FriendshipStatus
from murmo.friendships.pairs import (
    LockedPair,
    announce_change,
    appears_pending,
    is_in_decline_period,
    lock_pair,
    mark_declined,
)
from murmo.friendships.queries import UNACCEPTED_STATUSES
from murmo.friendships.schemas import FriendshipResponse, PersonResponse
from murmo.moderation.queries import has_blocked
from murmo.notifications.jobs import (
    NOTIFY_FRIEND_ACCEPTED,
    NOTIFY_FRIEND_REQUEST,
    FriendshipArguments,
    queue_notification,
)


def create_not_found_error(friendship_id: UUID) -> NotFoundError:
    return NotFoundError(f"Friendship {friendship_id} does not exist or allows no such change.")


def create_response(friendship: Friendship, person: PersonResponse) -> FriendshipResponse:
    is_sender = friendship.to_id == person.id
    hides_decline = is_sender and friendship.status is FriendshipStatus.DECLINED
    hides_response = is_sender and friendship.status is not FriendshipStatus.ACCEPTED
    return FriendshipResponse(
        id=friendship.id,
        from_id=friendship.from_id,
        to_id=friendship.to_id,
        status=FriendshipStatus.PENDING if hides_decline else friendship.status,
        created_at=friendship.created_at,
        responded_at=None if hides_response else friendship.responded_at,
        person=person,
    )


async def lock_friendship(
    transaction: Transaction, friendship_id: UUID, *, user_id: UUID
) -> tuple[LockedPair, Friendship]:
    friendship = await transaction.session.get(Friendship, friendship_id)
    if friendship is None or user_id not in (friendship.from_id, friendship.to_id):
        raise create_not_found_error(friendship_id)
    other_id = friendship.to_id if friendship.from_id == user_id else friendship.from_id
    pair = await lock_pair(transaction, user_id=user_id, other_id=other_id)
    if friendship not in pair.rows:
        raise create_not_found_error(friendship_id)
    return pair, friendship


async def complete_friendship(
    transaction: Transaction, pair: LockedPair, request: Friendship
) -> FriendshipResponse:
    """Accept the received `request`, and forget earlier declines in both directions."""
    if pair.sent is not None:
        await transaction.session.delete(pair.sent)
    request.status = FriendshipStatus.ACCEPTED
    request.responded_at = transaction.get_time()
    request.declined_until = None
    await open_direct_conversation(transaction, request.from_id, request.to_id)
    arguments = FriendshipArguments(friendship_id=request.id)
    await queue_notification(transaction, NOTIFY_FRIEND_ACCEPTED, arguments)
    return create_response(request, await announce_change(transaction, pair, notify_other=True))


async def send_request(
    transaction: Transaction, *, from_id: UUID, to_id: UUID
) -> FriendshipResponse:
    now = transaction.get_time()
    pair = await lock_pair(transaction, user_id=from_id, other_id=to_id)
    if await transaction.session.scalar(select(has_blocked(from_id, to_id))):
        raise ForbiddenError(f"The caller has blocked user {to_id}.", code=ErrorCode.BLOCKED)
    if any(row.status is FriendshipStatus.ACCEPTED for row in pair.rows):
        raise ConflictError(f"User {to_id} is already a friend.", code=ErrorCode.ALREADY_FRIENDS)
    if pair.received is not None and appears_pending(pair.received, now):
        return await complete_friendship(transaction, pair, pair.received)
    if pair.sent is not None and appears_pending(pair.sent, now):
        raise ConflictError(f"A request to {to_id} is pending.", code=ErrorCode.REQUEST_PENDING)

    request = Friendship(
        from_id=from_id, to_id=to_id, status=FriendshipStatus.PENDING, created_at=now
    )
    if pair.sent is not None and is_in_decline_period(pair.sent, now):
        request.status = FriendshipStatus.DECLINED
        request.declined_until = pair.sent.declined_until
    elif await transaction.session.scalar(select(has_blocked(to_id, from_id))):
        mark_declined(request, now)
    if pair.sent is not None:
        await transaction.session.delete(pair.sent)
        await transaction.session.flush()
    transaction.session.add(request)
    is_delivered = request.status is FriendshipStatus.PENDING
    person = await announce_change(transaction, pair, notify_other=is_delivered)
    if is_delivered:
        arguments = FriendshipArguments(friendship_id=request.id)
        await queue_notification(transaction, NOTIFY_FRIEND_REQUEST, arguments)
    return create_response(request, person)


async def accept_request(
    transaction: Transaction, friendship_id: UUID, *, user_id: UUID
) -> FriendshipResponse:
    pair, request = await lock_friendship(transaction, friendship_id, user_id=user_id)
    if request.status is FriendshipStatus.ACCEPTED:
        person = await announce_change(transaction, pair, notify_other=False)
        return create_response(request, person)
    if request is not pair.received or request.status is not FriendshipStatus.PENDING:
        raise create_not_found_error(friendship_id)
    return await complete_friendship(transaction, pair, request)


async def decline_request(
    transaction: Transaction, friendship_id: UUID, *, user_id: UUID
) -> FriendshipResponse:
    pair, request = await lock_friendship(transaction, friendship_id, user_id=user_id)
    if request is not pair.received or request.status not in UNACCEPTED_STATUSES:
        raise create_not_found_error(friendship_id)
    if request.status is FriendshipStatus.PENDING:
        mark_declined(request, transaction.get_time())
    return create_response(request, await announce_change(transaction, pair, notify_other=False))


async def cancel_request(
    transaction: Transaction, friendship_id: UUID, *, user_id: UUID
) -> FriendshipResponse:
    pair, request = await lock_friendship(transaction, friendship_id, user_id=user_id)
    if request is not pair.sent or request.status is FriendshipStatus.ACCEPTED:
        raise create_not_found_error(friendship_id)
    was_delivered = request.status is FriendshipStatus.PENDING
    request.status = FriendshipStatus.CANCELLED
    person = await announce_change(transaction, pair, notify_other=was_delivered)
    return create_response(request, person)


async def end_friendship(
    transaction: Transaction, friendship_id: UUID, *, user_id: UUID
) -> PersonResponse:
    """The direct conversation remains, and a later friendship resumes it."""
    pair, friendship = await lock_friendship(transaction, friendship_id, user_id=user_id)
    if friendship.status is not FriendshipStatus.ACCEPTED:
        raise create_not_found_error(friendship_id)
    await transaction.session.delete(friendship)
    return await announce_change(transaction, pair, notify_other=True)
