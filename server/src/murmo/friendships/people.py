"""Users as one viewer sees them: with their relation, in a fixed number of queries."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Uuid,
    and_,
    bindparam,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from murmo.conversations.models import Conversation, ConversationKind, Membership
from murmo.core.context import Transaction
from murmo.core.errors import NotFoundError
from murmo.core.text import fold_text
from murmo.friendships.models import Friendship, FriendshipStatus
from murmo.friendships.queries import UNACCEPTED_STATUSES, select_friend_ids
from murmo.friendships.schemas import FriendRequestResponse, PersonResponse, Relation
from murmo.moderation.queries import has_blocked
from murmo.profiles.models import Profile
from murmo.profiles.schemas import UserResponse

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))


def is_visible_friendship() -> ColumnElement[bool]:
    """The join condition between a profile and the one friendship that the viewer sees."""
    is_open = Friendship.status.in_([FriendshipStatus.PENDING, FriendshipStatus.ACCEPTED])
    is_recently_declined = and_(
        Friendship.status == FriendshipStatus.DECLINED, Friendship.declined_until > NOW
    )
    is_sent = and_(Friendship.from_id == VIEWER_ID, Friendship.to_id == Profile.id)
    is_received = and_(Friendship.to_id == VIEWER_ID, Friendship.from_id == Profile.id)
    return or_(and_(is_sent, or_(is_open, is_recently_declined)), and_(is_received, is_open))


def select_direct_conversation_id() -> Select[UUID]:
    """The viewer's direct conversation with the profile of the enclosing query."""
    viewer_membership = aliased(Membership)
    return (
        select(Conversation.id)
        .join(Membership, Membership.conversation_id == Conversation.id)
        .join(viewer_membership, viewer_membership.conversation_id == Conversation.id)
        .where(Conversation.kind == ConversationKind.DIRECT)
        .where(Membership.user_id == Profile.id, viewer_membership.user_id == VIEWER_ID)
        .where(Profile.id != VIEWER_ID)
        .correlate(Profile)
    )


@cache
def select_people() -> Select[Profile, Friendship, UUID, bool]:
    """Takes the parameters `viewer_id` and `now`, so that it is built only once."""
    return select(
        Profile,
        Friendship,
        select_direct_conversation_id().scalar_subquery(),
        has_blocked(VIEWER_ID, Profile.id),
    ).outerjoin(Friendship, is_visible_friendship())


def get_relation(friendship: Friendship | None, *, user_id: UUID, viewer_id: UUID) -> Relation:
    if user_id == viewer_id:
        return Relation.SELF
    if friendship is None:
        return Relation.NONE
    if friendship.status is FriendshipStatus.ACCEPTED:
        return Relation.FRIENDS
    return Relation.OUTGOING if friendship.from_id == viewer_id else Relation.INCOMING


async def find_people(
    transaction: Transaction, condition: ColumnElement[bool], *, viewer_id: UUID
) -> list[tuple[PersonResponse, Friendship | None]]:
    rows = await transaction.session.execute(
        select_people().where(condition), {"viewer_id": viewer_id, "now": transaction.get_time()}
    )
    return [
        (
            PersonResponse(
                **dict(UserResponse.model_validate(profile)),
                relation=get_relation(friendship, user_id=profile.id, viewer_id=viewer_id),
                friendship_id=friendship.id if friendship else None,
                conversation_id=conversation_id,
                blocked=is_blocked,
            ),
            friendship,
        )
        for profile, friendship, conversation_id, is_blocked in rows
    ]


async def list_people(
    transaction: Transaction, user_ids: Sequence[UUID], *, viewer_id: UUID
) -> list[PersonResponse]:
    """Keep the order of `user_ids`. Deleted users are absent."""
    rows = await find_people(transaction, Profile.id.in_(user_ids), viewer_id=viewer_id)
    people_by_id = {person.id: person for person, _ in rows}
    return [people_by_id[user_id] for user_id in user_ids if user_id in people_by_id]


async def get_person(
    transaction: Transaction, condition: ColumnElement[bool], *, viewer_id: UUID
) -> PersonResponse:
    for person, _ in await find_people(transaction, condition, viewer_id=viewer_id):
        return person
    raise NotFoundError("The user does not exist.")


async def list_friends(transaction: Transaction, user_id: UUID) -> list[PersonResponse]:
    """Sorted by name, without the friends whom the user has blocked."""
    is_friend = Profile.id.in_(select_friend_ids(user_id))
    rows = await find_people(transaction, is_friend, viewer_id=user_id)
    friends = [person for person, _ in rows if not person.blocked]
    return sorted(friends, key=lambda friend: (fold_text(friend.display_name), friend.handle))


async def list_friend_requests(
    transaction: Transaction, user_id: UUID
) -> list[FriendRequestResponse]:
    """Incoming and outgoing requests, newest first."""
    is_unaccepted = Friendship.status.in_(UNACCEPTED_STATUSES)
    other_ids = union_all(
        select(Friendship.to_id).where(Friendship.from_id == user_id, is_unaccepted),
        select(Friendship.from_id).where(Friendship.to_id == user_id, is_unaccepted),
    )
    rows = await find_people(transaction, Profile.id.in_(other_ids), viewer_id=user_id)
    requests = [
        FriendRequestResponse(id=friendship.id, created_at=friendship.created_at, person=person)
        for person, friendship in rows
        if friendship is not None
    ]
    return sorted(requests, key=lambda request: request.created_at, reverse=True)
