"""Friendship lookups that other features share."""

from uuid import UUID

from sqlalchemy import Select, case, or_, select

from murmo.friendships.models import Friendship, FriendshipStatus


def select_friend_ids(user_id: UUID) -> Select[UUID]:
    friend_id = case((Friendship.from_id == user_id, Friendship.to_id), else_=Friendship.from_id)
    return select(friend_id).where(
        Friendship.status == FriendshipStatus.ACCEPTED,
        or_(Friendship.from_id == user_id, Friendship.to_id == user_id),
    )
