"""The pair lock, which orders every change to the friendship and blocks between two users."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, tuple_

from murmo.core.context import Transaction
from murmo.core.errors import ErrorCode, InvalidInputError, NotFoundError
from murmo.friendships.events import FRIEND_REQUEST
from murmo.friendships.models import Friendship, FriendshipStatus
from murmo.friendships.people import get_person
from murmo.friendships.schemas import FriendEvent, PersonResponse
from murmo.profiles.models import Profile

DECLINE_PERIOD = timedelta(days=30)


@dataclass
class LockedPair:
    """The rows between the acting user and another. Each direction has at most one."""

    user_id: UUID
    other_id: UUID
    sent: Friendship | None
    received: Friendship | None

    @property
    def rows(self) -> list[Friendship]:
        return [row for row in (self.sent, self.received) if row is not None]


async def lock_pair(transaction: Transaction, *, user_id: UUID, other_id: UUID) -> LockedPair:
    if user_id == other_id:
        raise InvalidInputError("The user id must differ from the caller's.")
    result = await transaction.session.scalars(
        select(Profile.id)
        .where(Profile.id.in_([user_id, other_id]))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    locked_ids = set(result)
    if user_id not in locked_ids:
        raise NotFoundError("The account has no profile yet.", code=ErrorCode.PROFILE_REQUIRED)
    if other_id not in locked_ids:
        raise NotFoundError(f"User {other_id} does not exist.")
    directions = [(user_id, other_id), (other_id, user_id)]
    rows = await transaction.session.scalars(
        select(Friendship)
        .where(tuple_(Friendship.from_id, Friendship.to_id).in_(directions))
        .execution_options(populate_existing=True)
    )
    rows_by_sender = {row.from_id: row for row in rows}
    return LockedPair(user_id, other_id, rows_by_sender.get(user_id), rows_by_sender.get(other_id))


def is_in_decline_period(request: Friendship, now: datetime) -> bool:
    return request.declined_until is not None and request.declined_until > now


def appears_pending(request: Friendship, now: datetime) -> bool:
    """Whether the sender sees the request as pending."""
    if request.status is FriendshipStatus.DECLINED:
        return is_in_decline_period(request, now)
    return request.status is FriendshipStatus.PENDING


def mark_declined(request: Friendship, now: datetime) -> None:
    request.status = FriendshipStatus.DECLINED
    request.responded_at = now
    request.declined_until = now + DECLINE_PERIOD


async def announce_change(
    transaction: Transaction, pair: LockedPair, *, notify_other: bool
) -> PersonResponse:
    """Emit the new relation to the acting user's devices, and return it."""
    person = await get_person(transaction, Profile.id == pair.other_id, viewer_id=pair.user_id)
    event = FriendEvent(person=person, actor_id=pair.user_id)
    transaction.emit(FRIEND_REQUEST, event, to=[pair.user_id])
    if notify_other:
        actor = await get_person(transaction, Profile.id == pair.user_id, viewer_id=pair.other_id)
        event = FriendEvent(person=actor, actor_id=pair.user_id)
        transaction.emit(FRIEND_REQUEST, event, to=[pair.other_id])
    return person
