from murmo.core.events import ServerEvent
from murmo.friendships.schemas import FriendEvent

FRIEND_REQUEST = ServerEvent("friend:request", FriendEvent)
