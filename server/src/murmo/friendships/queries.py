"""Friendship lookups that other features share."""

from uuid import UUID

from sqlalchemy import Select, and_, case, or_, select

from murmo.friendships.models import Friendship, FriendshipStatus

UNACCEPTED_STATUSES = (FriendshipStatus.PENDING, FriendshipStatus.DECLINED)


def select_friend_ids(user_id: UUID) -> Select[UUID]:
    friend_id = case((Friendship.from_id == user_id, Friendship.to_id), else_=Friendship.from_id)
    return select(friend_id).where(
        Friendship.status == FriendshipStatus.ACCEPTED,
        or_(Friendship.from_id == user_id, Friendship.to_id == user_id),
    )


def select_requested_ids(user_id: UUID) -> Select[UUID]:
    """The users who may see `user_id` in their list of friend requests."""
    other_id = case((Friendship.from_id == user_id, Friendship.to_id), else_=Friendship.from_id)
    return select(other_id).where(
        or_(
            and_(Friendship.from_id == user_id, Friendship.status == FriendshipStatus.PENDING),
            and_(Friendship.to_id == user_id, Friendship.status.in_(UNACCEPTED_STATUSES)),
        )
    )
