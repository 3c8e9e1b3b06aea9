"""The Socket.IO endpoint: authenticates sockets and dispatches their events."""

import asyncio
import logging
import time
from collections import deque
from collections.abc import Collection, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

import socketio
from starlette.types import Message, Receive, Scope, Send

from murmo.accounts.sessions import authenticate_token
from murmo.core.context import Context
from murmo.core.dependencies import get_address_key
from murmo.core.error_handling import convert_to_api_error, parse_request
from murmo.core.errors import NotFoundError, RateLimitedError, UnauthorizedError
from murmo.core.events import get_user_room
from murmo.core.metrics import CONNECTED_SOCKETS, SOCKET_EVENT_SECONDS
from murmo.core.socket_handlers import SocketCaller, SocketHandler

MAX_SOCKET_EVENT_BYTES = 256 * 1024
MAX_PENDING_EVENT_COUNT = 256
"""Per socket. It fits the ICE candidates of a phone that joins a full call."""
HANDSHAKE_TIMEOUT_SECONDS = 20
EVENT_DRAIN_SECONDS = 5
RECENT_REVOCATION_COUNT = 1000
SIGNED_IN_SCOPE_KEY = "murmo.signed_in"


def create_socket_server() -> socketio.AsyncServer:
    # A socket authenticates with its token and never with cookies, so its origin grants nothing.
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_EVENT_BYTES,
        # Without these, the libraries add log handlers of their own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


@dataclass(slots=True)
class Connection:
    caller: SocketCaller
    address: str
    is_revoked: bool = False
    pending_event_count: int = 0
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    """python-socketio runs handlers concurrently. The lock keeps one socket's events in order."""


class SocketEndpoint(socketio.AsyncNamespace):  # type: ignore[misc]
    def __init__(
        self, context: Context, server: socketio.AsyncServer, handlers: Sequence[SocketHandler[Any]]
    ) -> None:
        super().__init__("/")
        self._context = context
        self._app = socketio.ASGIApp(server)
        self._handlers = {handler.name: handler for handler in handlers}
        self._connections: dict[str, Connection] = {}
        self._recently_revoked_ids: deque[UUID] = deque(maxlen=RECENT_REVOCATION_COUNT)
        self._event_tasks: set[asyncio.Task[Any] | None] = set()
        server.register_namespace(self)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Serve one WebSocket, and close it if it does not sign in soon."""
        deadline = asyncio.get_running_loop().time() + HANDSHAKE_TIMEOUT_SECONDS

        async def receive_until_deadline() -> Message:
            if SIGNED_IN_SCOPE_KEY in scope:
                return await receive()
            with suppress(TimeoutError):
                async with asyncio.timeout_at(deadline):
                    return await receive()
            return {"type": "websocket.disconnect"}

        await self._app(scope, receive_until_deadline, send)

    async def trigger_event(self, event_name: object, socket_id: str, *arguments: Any) -> object:
        # A client can also emit events named "connect" and "disconnect", so the state decides.
        manager = self.server.manager
        if manager.is_connected(socket_id, self.namespace):
            payload = arguments[0] if arguments else None
            return await self._acknowledge_event(str(event_name), socket_id, payload)
        if event_name == "connect" and manager.is_pre_connected(socket_id, self.namespace):
            environ, auth = arguments
            await self._accept_connection(socket_id, environ["asgi.scope"], auth)
        elif event_name == "disconnect" and socket_id in self._connections:
            del self._connections[socket_id]
            CONNECTED_SOCKETS.dec()
        return None

    async def _accept_connection(self, socket_id: str, scope: Scope, auth: object) -> None:
        try:
            connection = await self._authenticate_socket(socket_id, scope, auth)
        except Exception as error:
            body = convert_to_api_error(error).body
            raise socketio.exceptions.ConnectionRefusedError(
                body.message, body.model_dump(mode="json")
            ) from error
        self._connections[socket_id] = connection
        scope[SIGNED_IN_SCOPE_KEY] = True
        CONNECTED_SOCKETS.inc()
        await self.enter_room(socket_id, get_user_room(connection.caller.account_id))

    async def _authenticate_socket(self, socket_id: str, scope: Scope, auth: object) -> Connection:
        limiter, rates = self._context.rate_limiter, self._context.settings.rate_limits
        address = get_address_key(scope)
        await limiter.consume(rates.handshakes_per_address, key=f"handshakes:{address}")
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise UnauthorizedError("The handshake has no auth.token.")
        caller = await authenticate_token(self._context, token)
        await limiter.consume(rates.handshakes_per_account, key=f"handshakes:{caller.account_id}")
        # A revocation since the query above found no connection to close.
        if caller.session_id in self._recently_revoked_ids:
            raise UnauthorizedError("The session is revoked.")
        return Connection(SocketCaller(caller.account_id, caller.session_id, socket_id), address)

    async def _acknowledge_event(
        self, event_name: str, socket_id: str, payload: object
    ) -> dict[str, Any]:
        start_time, task = time.perf_counter(), asyncio.current_task()
        self._event_tasks.add(task)
        # A handler that raises would leave the client without an acknowledgement.
        try:
            acknowledgement = {"data": await self._dispatch_event(event_name, socket_id, payload)}
            result = "ok"
        except Exception as error:
            body = convert_to_api_error(error).body
            acknowledgement = {"error": body.model_dump(mode="json")}
            result = body.code
        finally:
            self._event_tasks.discard(task)
        label = event_name if event_name in self._handlers else "unknown"
        SOCKET_EVENT_SECONDS.labels(label, result).observe(time.perf_counter() - start_time)
        return acknowledgement

    def _admit_event(self, connection: Connection) -> None:
        limiter, rates = self._context.rate_limiter, self._context.settings.rate_limits
        account_id, address = connection.caller.account_id, connection.address
        limiter.consume_locally(rates.socket_events_per_account, key=f"events:{account_id}")
        limiter.consume_locally(rates.socket_events_per_address, key=f"events:{address}")
        if connection.pending_event_count >= MAX_PENDING_EVENT_COUNT:
            raise RateLimitedError(
                f"This socket has {MAX_PENDING_EVENT_COUNT} unacknowledged events.",
                retry_after_seconds=1,
            )

    async def _dispatch_event(
        self, event_name: str, socket_id: str, payload: object
    ) -> dict[str, Any] | None:
        connection = self._connections.get(socket_id)
        if connection is None:
            raise UnauthorizedError("The socket is not signed in.")
        self._admit_event(connection)
        connection.pending_event_count += 1
        try:
            async with connection.lock:
                if connection.is_revoked:
                    raise UnauthorizedError("The session is revoked.")
                handler = self._handlers.get(event_name)
                if handler is None:
                    raise NotFoundError("The event name is unknown.")
                request = parse_request(handler.request_type, payload)
                response = await handler.handle(self._context, connection.caller, request)
        finally:
            connection.pending_event_count -= 1
        return None if response is None else response.model_dump(mode="json")

    def get_session_ids(self) -> set[UUID]:
        return {connection.caller.session_id for connection in self._connections.values()}

    async def disconnect_sessions(self, session_ids: Collection[UUID]) -> None:
        self._recently_revoked_ids.extend(session_ids)
        for socket_id, connection in list(self._connections.items()):
            if connection.caller.session_id in session_ids:
                connection.is_revoked = True
                await self.disconnect(socket_id)

    async def request_catch_up(self) -> None:
        """Close every transport. Clients then reconnect, and fetch what they missed."""
        for transport in list(self.server.eio.sockets.values()):
            await transport.close(wait=False)

    async def finish_events(self) -> None:
        """Let running handlers commit and emit before the database connections close."""
        if tasks := [task for task in self._event_tasks if task]:
            await asyncio.wait(tasks, timeout=EVENT_DRAIN_SECONDS)
