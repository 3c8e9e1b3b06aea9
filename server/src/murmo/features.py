"""Everything that the features contribute to the server."""

from typing import Any

from fastapi import APIRouter

from murmo.accounts import router as account_routes
from murmo.accounts import tasks as account_tasks
from murmo.calls import events as call_events
from murmo.calls import router as call_routes
from murmo.calls import socket_handlers as call_handlers
from murmo.calls import tasks as call_tasks
from murmo.conversations import events as conversation_events
from murmo.conversations import router as conversation_routes
from murmo.conversations import socket_handlers as conversation_handlers
from murmo.core.events import ServerEvent
from murmo.core.socket_handlers import SocketHandler
from murmo.core.worker import JobHandler, Sweep
from murmo.editions import events as edition_events
from murmo.editions import router as edition_routes
from murmo.editions import tasks as edition_tasks
from murmo.friendships import events as friendship_events
from murmo.friendships import router as friendship_routes
from murmo.media import tasks as media_tasks
from murmo.messages import events as message_events
from murmo.messages import router as message_routes
from murmo.messages import socket_handlers as message_handlers
from murmo.messages import tasks as message_tasks
from murmo.moderation import events as moderation_events
from murmo.moderation import router as moderation_routes
from murmo.notifications import router as notification_routes
from murmo.notifications import tasks as notification_tasks
from murmo.profiles import events as profile_events
from murmo.profiles import router as profile_routes
from murmo.search import router as search_routes
from murmo.summaries import router as summary_routes

ROUTERS: list[APIRouter] = [
    account_routes.router,
    profile_routes.router,
    friendship_routes.router,
    moderation_routes.router,
    conversation_routes.router,
    message_routes.router,
    search_routes.router,
    summary_routes.router,
    edition_routes.router,
    notification_routes.router,
    call_routes.router,
]

SERVER_EVENTS: list[ServerEvent[Any]] = [
    profile_events.PROFILE_CHANGED,
    friendship_events.FRIEND_REQUEST,
    moderation_events.BLOCK_CHANGED,
    conversation_events.MEMBERSHIP_CHANGED,
    conversation_events.CONVERSATION_UPDATE,
    conversation_events.CONVERSATION_RECEIPT,
    conversation_events.CONVERSATION_ACTIVITY,
    message_events.MESSAGE_NEW,
    message_events.MESSAGE_UPDATE,
    message_events.MESSAGE_DELETED,
    edition_events.EDITION_NEW,
    edition_events.EDITION_OPENED,
    call_events.CALL_RING,
    call_events.CALL_STATE,
    call_events.CALL_OFFER,
    call_events.CALL_ANSWER,
    call_events.CALL_ICE,
]

SOCKET_HANDLERS: list[SocketHandler[Any]] = [
    *conversation_handlers.SOCKET_HANDLERS,
    *message_handlers.SOCKET_HANDLERS,
    *call_handlers.SOCKET_HANDLERS,
]

JOB_HANDLERS: list[JobHandler[Any]] = [
    *message_tasks.JOB_HANDLERS,
    *notification_tasks.JOB_HANDLERS,
]

SWEEPS: list[Sweep] = [
    *account_tasks.SWEEPS,
    *media_tasks.SWEEPS,
    *message_tasks.SWEEPS,
    *edition_tasks.SWEEPS,
    *call_tasks.SWEEPS,
]
