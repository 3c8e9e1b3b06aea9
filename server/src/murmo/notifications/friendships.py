"""Notifications of friend requests and of their acceptance."""

from uuid import UUID

from sqlalchemy import select

from murmo.conversations.direct import get_pair_key
from murmo.conversations.models import Conversation
from murmo.core.context import Transaction
from murmo.core.push import FriendPushData, PushNotification
from murmo.friendships.models import Friendship, FriendshipStatus
from murmo.moderation.queries import has_blocked
from murmo.notifications.jobs import FriendshipArguments
from murmo.notifications.texts import create_excerpt, get_texts
from murmo.profiles.models import Profile


async def build_friend_notifications(
    transaction: Transaction, data: FriendPushData, *, recipient_id: UUID
) -> list[PushNotification]:
    sender = await transaction.session.get(Profile, data.sender_id)
    recipient = await transaction.session.scalar(
        select(Profile).where(
            Profile.id == recipient_id,
            Profile.notify_friend_requests,
            ~has_blocked(recipient_id, data.sender_id),
        )
    )
    if sender is None or recipient is None:
        return []
    texts = get_texts(recipient.language)
    notification = PushNotification(
        collapse_id=data.friendship_id,
        recipient_id=recipient_id,
        title=create_excerpt(sender.display_name),
        body=texts.friend_request if data.kind == "friend_request" else texts.friend_accepted,
        data=data,
    )
    return [notification]


async def build_request_notifications(
    transaction: Transaction, arguments: FriendshipArguments
) -> list[PushNotification]:
    request = await transaction.session.get(Friendship, arguments.friendship_id)
    if request is None or request.status is not FriendshipStatus.PENDING:
        return []
    data = FriendPushData(
        kind="friend_request",
        conversation_id=None,
        friendship_id=request.id,
        sender_id=request.from_id,
    )
    return await build_friend_notifications(transaction, data, recipient_id=request.to_id)


async def build_acceptance_notifications(
    transaction: Transaction, arguments: FriendshipArguments
) -> list[PushNotification]:
    request = await transaction.session.get(Friendship, arguments.friendship_id)
    if request is None:
        return []
    pair_key = get_pair_key(request.from_id, request.to_id)
    data = FriendPushData(
        kind="friend_accepted",
        conversation_id=await transaction.session.scalar(
            select(Conversation.id).where(Conversation.pair_key == pair_key)
        ),
        friendship_id=request.id,
        sender_id=request.to_id,
    )
    return await build_friend_notifications(transaction, data, recipient_id=request.from_id)
