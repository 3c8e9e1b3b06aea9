"""Disconnects the sockets of sessions that any process revokes."""

import asyncio
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from murmo.accounts.models import AccountSession
from murmo.accounts.sessions import REVOCATION_CHANNEL
from murmo.core.context import Context
from murmo.core.database import CONNECTION_OPTIONS
from murmo.sockets import SocketEndpoint

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1


async def find_revoked_ids(context: Context, session_ids: set[UUID]) -> set[UUID]:
    id_array = bindparam("session_ids", list(session_ids), ARRAY(Uuid))
    async with context.begin() as transaction:
        valid_ids = await transaction.session.scalars(
            select(AccountSession.id).where(AccountSession.id == any_(id_array))
        )
        return session_ids - set(valid_ids)


async def watch_revocations(context: Context, endpoint: SocketEndpoint) -> None:
    """Runs until cancelled."""
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                context.settings.database_url,
                autocommit=True,
                **CONNECTION_OPTIONS,
            ) as connection:
                await connection.execute(f"LISTEN {REVOCATION_CHANNEL}")
                # Notifications are lost while nobody listens.
                revoked_ids = await find_revoked_ids(context, endpoint.get_session_ids())
                await endpoint.disconnect_sessions(revoked_ids)
                async for notification in connection.notifies():
                    await endpoint.disconnect_sessions({UUID(notification.payload)})
        except Exception:
            logger.exception("revocation_listener_failed")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
