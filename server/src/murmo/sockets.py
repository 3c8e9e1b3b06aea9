"""The Socket.IO endpoint: authenticates sockets, dispatches their events and revokes them."""

import asyncio
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

import psycopg
import socketio
import structlog
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from murmo.accounts.models import AccountSession
from murmo.accounts.sessions import REVOCATION_CHANNEL, authenticate_token
from murmo.core.context import Context
from murmo.core.error_handling import convert_to_api_error, parse_request
from murmo.core.errors import NotFoundError, UnauthorizedError
from murmo.core.events import get_user_room
from murmo.core.socket_handlers import SocketCaller, SocketHandler

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1


@dataclass
class Connection:
    caller: SocketCaller
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    """python-socketio runs handlers concurrently. The lock keeps one socket's events in order."""


class SocketEndpoint:
    def __init__(
        self, context: Context, server: socketio.AsyncServer, handlers: Sequence[SocketHandler[Any]]
    ) -> None:
        self._context = context
        self._server = server
        self._handlers = {handler.name: handler for handler in handlers}
        self._connections: dict[str, Connection] = {}
        server.on("connect", self._accept_connection)
        server.on("disconnect", self._forget_connection)
        server.on("*", self._acknowledge_event)

    async def _accept_connection(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            token = auth.get("token") if isinstance(auth, dict) else None
            if not isinstance(token, str):
                raise UnauthorizedError("The handshake has no auth.token.")
            caller = await authenticate_token(self._context, token)
        except Exception as error:
            body = convert_to_api_error(error).body
            raise socketio.exceptions.ConnectionRefusedError(
                body.message, body.model_dump(mode="json")
            ) from error
        await self._server.enter_room(socket_id, get_user_room(caller.account_id))
        self._connections[socket_id] = Connection(
            SocketCaller(caller.account_id, caller.session_id, socket_id)
        )

    async def _forget_connection(self, socket_id: str, _reason: str) -> None:
        self._connections.pop(socket_id, None)

    async def _acknowledge_event(
        self, event_name: str, socket_id: str, payload: object = None, *_extra_arguments: object
    ) -> dict[str, Any]:
        # A handler that raises would leave the client without an acknowledgement.
        try:
            return {"data": await self._dispatch_event(event_name, socket_id, payload)}
        except Exception as error:
            return {"error": convert_to_api_error(error).body.model_dump(mode="json")}

    async def _dispatch_event(
        self, event_name: str, socket_id: str, payload: object
    ) -> dict[str, Any] | None:
        connection = self._connections.get(socket_id)
        if connection is None:
            raise UnauthorizedError("The socket is not signed in.")
        async with connection.lock:
            rate = self._context.settings.rate_limits.socket_events_per_account
            await self._context.rate_limiter.consume(
                rate, key=f"events:{connection.caller.account_id}"
            )
            handler = self._handlers.get(event_name)
            if handler is None:
                raise NotFoundError("The event name is unknown.")
            request = parse_request(handler.request_type, payload)
            response = await handler.handle(self._context, connection.caller, request)
        return None if response is None else response.model_dump(mode="json")

    async def _disconnect_sessions(self, session_ids: Collection[UUID]) -> None:
        for socket_id, connection in list(self._connections.items()):
            if connection.caller.session_id in session_ids:
                await self._server.disconnect(socket_id, ignore_queue=True)

    async def _find_revoked_session_ids(self) -> set[UUID]:
        session_ids = {connection.caller.session_id for connection in self._connections.values()}
        id_array = bindparam("session_ids", list(session_ids), ARRAY(Uuid))
        async with self._context.begin() as transaction:
            valid_ids = await transaction.session.scalars(
                select(AccountSession.id).where(AccountSession.id == any_(id_array))
            )
            return session_ids - set(valid_ids)

    async def watch_revocations(self) -> None:
        """Disconnect the sockets of sessions that any process revokes. Runs until cancelled."""
        database_url = self._context.settings.database_url
        while True:
            try:
                connection = await psycopg.AsyncConnection.connect(database_url, autocommit=True)
                async with connection:
                    await connection.execute(f"LISTEN {REVOCATION_CHANNEL}")
                    # Notifications are lost while nobody listens.
                    await self._disconnect_sessions(await self._find_revoked_session_ids())
                    async for notification in connection.notifies():
                        await self._disconnect_sessions({UUID(notification.payload)})
            except Exception:
                logger.exception("revocation_listener_failed")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
