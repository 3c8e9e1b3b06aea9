"""Who may use each route and socket event. A new one needs a row here.

A row runs as each role in turn, on a new `Scenario`. Its strings may hold the scenario's
`{placeholders}`, `{role}` and `{new_id}`.
"""

from collections.abc import Callable
from dataclasses import dataclass

from tests.access.scenario import (
    PRIVATE_WORD,
    add_avatar,
    add_call,
    add_editions,
    add_friend_of_owner,
    add_friendship_of_owner,
    add_history,
    add_other_member,
    add_other_user,
    add_recording,
    add_request_from_owner,
    add_request_to_owner,
    build_edition,
    exchange_signals,
)
from tests.support.people import create_png

OK = "ok"
UNAUTHORIZED = "unauthorized"
NOT_FOUND = "not_found"

# The result or error code for: anonymous, stranger, removed member, member, owner.
ANYONE = (OK, OK, OK, OK, OK)
SIGNED_IN = (UNAUTHORIZED, OK, OK, OK, OK)
MEMBERS = (UNAUTHORIZED, NOT_FOUND, NOT_FOUND, OK, OK)
GROUP_OWNER = (UNAUTHORIZED, NOT_FOUND, NOT_FOUND, "not_owner", OK)
SENDER = (UNAUTHORIZED, NOT_FOUND, NOT_FOUND, "not_sender", OK)
PRIVATE_TO_OWNER = (UNAUTHORIZED, NOT_FOUND, NOT_FOUND, NOT_FOUND, OK)
DEVICES_IN_CALL = (UNAUTHORIZED, NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND)


@dataclass
class Rule:
    expected: tuple
    path: str | None = None
    """The default is the route's own path."""
    body: dict | None = None
    files: dict | None = None
    prepare: Callable | None = None


@dataclass
class Audience:
    """The roles that get a server event from `trigger`."""

    trigger: str | Callable
    """The name of a row that the owner runs, or a function of the scenario."""
    roles: set


GROUP = "/conversations/{group_id}"
MESSAGE = "/messages/{message_id}"
RECORDING = "/messages/{recording_id}"
FRIENDSHIP = "/friendships/{friendship_id}"
NEW_MESSAGE = {"conversationId": "{group_id}", "clientId": "{role}", "text": PRIVATE_WORD}
CALL_DEVICE = {"callId": "{call_id}", "peerId": "{new_id}"}
SIGNAL = {"callId": "{call_id}", "toPeerId": "{caller_peer_id}"}

ROUTES = {
    "GET /health": Rule(ANYONE),
    "GET /ready": Rule(ANYONE),
    "GET /languages": Rule(ANYONE),
    "GET /avatars/{name}": Rule(ANYONE, "{avatar_path}", prepare=add_avatar),
    # Accounts
    "POST /auth/code": Rule(ANYONE, body={"email": "{role}@example.com"}),
    "POST /auth/signin": Rule(
        ("invalid_code",) * 5, body={"email": "{owner_id}@example.com", "code": "123456"}
    ),
    "POST /auth/signout": Rule(SIGNED_IN),
    "GET /account/export": Rule(SIGNED_IN),
    "DELETE /account": Rule(SIGNED_IN),
    # Profiles
    "GET /profile": Rule(SIGNED_IN),
    "PUT /profile": Rule(SIGNED_IN, body={"displayName": "New {role}"}),
    "GET /profile/handle-availability": Rule(SIGNED_IN, "/profile/handle-availability?handle=mira"),
    "PUT /profile/avatar": Rule(SIGNED_IN, files={"image": ("photo", create_png())}),
    "DELETE /profile/avatar": Rule(SIGNED_IN),
    "GET /users": Rule(SIGNED_IN, "/users?q={owner_handle}"),
    "GET /users/{id}": Rule(SIGNED_IN, "/users/{owner_id}"),
    "GET /users/by-handle/{handle}": Rule(SIGNED_IN, "/users/by-handle/{owner_handle}"),
    # Friendships
    "GET /friends": Rule(SIGNED_IN),
    "GET /friendships": Rule(SIGNED_IN),
    "POST /friendships": Rule(SIGNED_IN, body={"toId": "{other_id}"}, prepare=add_other_user),
    "POST /friendships/{id}/accept": Rule(
        PRIVATE_TO_OWNER, f"{FRIENDSHIP}/accept", prepare=add_request_to_owner
    ),
    "POST /friendships/{id}/decline": Rule(
        PRIVATE_TO_OWNER, f"{FRIENDSHIP}/decline", prepare=add_request_to_owner
    ),
    "POST /friendships/{id}/cancel": Rule(
        PRIVATE_TO_OWNER, f"{FRIENDSHIP}/cancel", prepare=add_request_from_owner
    ),
    "DELETE /friendships/{id}": Rule(PRIVATE_TO_OWNER, FRIENDSHIP, prepare=add_friendship_of_owner),
    # Moderation
    "GET /blocks": Rule(SIGNED_IN),
    "PUT /blocks/{id}": Rule(SIGNED_IN, "/blocks/{other_id}", prepare=add_other_user),
    "DELETE /blocks/{id}": Rule(SIGNED_IN, "/blocks/{other_id}", prepare=add_other_user),
    "POST /reports": Rule(
        (UNAUTHORIZED, NOT_FOUND, NOT_FOUND, OK, "invalid_input"),
        body={"messageId": "{message_id}", "reason": "spam"},
    ),
    # Conversations
    "GET /conversations": Rule(SIGNED_IN),
    "POST /conversations": Rule(
        (UNAUTHORIZED, "not_friends", "not_friends", "not_friends", OK),
        body={"name": "Picnic", "memberIds": ["{other_id}"]},
        prepare=add_friend_of_owner,
    ),
    "GET /conversations/{id}": Rule(MEMBERS, GROUP),
    "PATCH /conversations/{id}": Rule(GROUP_OWNER, GROUP, {"name": "Picnic"}),
    "PATCH /conversations/{id}/preferences": Rule(MEMBERS, f"{GROUP}/preferences", {"muted": True}),
    "POST /conversations/{id}/members": Rule(
        GROUP_OWNER, f"{GROUP}/members", {"userId": "{other_id}"}, prepare=add_friend_of_owner
    ),
    "DELETE /conversations/{id}/members/{userId}": Rule(
        GROUP_OWNER, GROUP + "/members/{other_id}", prepare=add_other_member
    ),
    # Messages
    "POST /messages": Rule(MEMBERS, body=NEW_MESSAGE),
    "GET /conversations/{id}/messages": Rule(MEMBERS, f"{GROUP}/messages"),
    "GET /messages/{id}": Rule(MEMBERS, MESSAGE),
    "DELETE /messages/{id}": Rule(SENDER, MESSAGE),
    "PUT /messages/{id}/emotion": Rule(SENDER, f"{MESSAGE}/emotion", {"emotion": "joy"}),
    "PUT /messages/{id}/reaction": Rule(MEMBERS, f"{MESSAGE}/reaction", {"emoji": "👍"}),
    "DELETE /messages/{id}/reaction": Rule(MEMBERS, f"{MESSAGE}/reaction"),
    "GET /messages/{id}/audio": Rule(MEMBERS, f"{RECORDING}/audio", prepare=add_recording),
    "POST /messages/{id}/transcription": Rule(
        SENDER, f"{RECORDING}/transcription", {"language": "es"}, prepare=add_recording
    ),
    "PUT /messages/{id}/transcript": Rule(
        SENDER, f"{RECORDING}/transcript", {"transcript": PRIVATE_WORD}, prepare=add_recording
    ),
    "GET /search": Rule(SIGNED_IN, f"/search?q={PRIVATE_WORD}"),
    "POST /conversations/{id}/summary": Rule(MEMBERS, f"{GROUP}/summary", prepare=add_history),
    # Calls
    "GET /calls": Rule(SIGNED_IN, prepare=add_call),
    # Notifications
    "PUT /push-token": Rule(SIGNED_IN, body={"token": "{role}"}),
    # Editions
    "GET /editions": Rule(SIGNED_IN, prepare=add_editions),
    "PUT /editions/{id}/opened": Rule(
        PRIVATE_TO_OWNER, "/editions/{edition_id}/opened", prepare=add_editions
    ),
}

CLIENT_EVENTS = {
    "message:send": Rule(MEMBERS, body=NEW_MESSAGE),
    "conversation:read": Rule(MEMBERS, body={"conversationId": "{group_id}", "sequence": 3}),
    "conversation:activity": Rule(
        MEMBERS, body={"conversationId": "{group_id}", "activity": "typing"}
    ),
    "call:start": Rule(
        MEMBERS, body={"conversationId": "{group_id}", "video": False, "peerId": "{new_id}"}
    ),
    "call:join": Rule(MEMBERS, body=CALL_DEVICE, prepare=add_call),
    "call:update": Rule(MEMBERS, body=CALL_DEVICE, prepare=add_call),
    "call:end": Rule(MEMBERS, body=CALL_DEVICE, prepare=add_call),
    "call:offer": Rule(DEVICES_IN_CALL, body=SIGNAL | {"sdp": "v=0"}, prepare=add_call),
    "call:answer": Rule(DEVICES_IN_CALL, body=SIGNAL | {"sdp": "v=0"}, prepare=add_call),
    "call:ice": Rule(
        DEVICES_IN_CALL, body=SIGNAL | {"candidate": "", "sdpMLineIndex": 0}, prepare=add_call
    ),
}

SERVER_EVENTS = {
    "message:new": Audience("message:send", {"member", "owner"}),
    "message:update": Audience("PUT /messages/{id}/emotion", {"member", "owner"}),
    "message:deleted": Audience("DELETE /messages/{id}", {"member", "owner"}),
    "membership:changed": Audience("PATCH /conversations/{id}", {"member", "owner"}),
    "conversation:update": Audience("PATCH /conversations/{id}/preferences", {"owner"}),
    "conversation:receipt": Audience("conversation:read", {"member"}),
    "conversation:activity": Audience("conversation:activity", {"member"}),
    # The removed member is still the owner's friend.
    "profile:changed": Audience("PUT /profile", {"removed", "member", "owner"}),
    "friend:request": Audience("POST /friendships", {"owner"}),
    "block:changed": Audience("PUT /blocks/{id}", {"owner"}),
    "edition:new": Audience(build_edition, {"owner"}),
    "edition:opened": Audience("PUT /editions/{id}/opened", {"owner"}),
    "call:ring": Audience("call:start", {"member"}),
    "call:state": Audience("call:start", {"member", "owner"}),
    # A signal reaches one device in the call, and no other device of any user.
    "call:offer": Audience(exchange_signals, set()),
    "call:answer": Audience(exchange_signals, set()),
    "call:ice": Audience(exchange_signals, set()),
}
