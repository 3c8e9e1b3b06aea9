"""A participant stays in a call while some server process holds their socket.

Each process renews the leases of its own sockets, and the sweep drops a participant whose lease
has expired. That covers a vanished phone and a killed process alike, and needs no timer in the
app, where Android suspends timers in the background. Leases use the database's clock, which all
processes share.
"""

import asyncio
from datetime import datetime, timedelta

import socketio
import structlog
from sqlalchemy import ColumnElement, func, select, tuple_, update

from murmo.calls.models import Participant, ParticipantState
from murmo.core.context import Context

logger = structlog.get_logger()

GRACE_PERIOD = timedelta(seconds=30)
RENEWAL_INTERVAL_SECONDS = 5


def get_lease_expiry() -> ColumnElement[datetime]:
    return func.now() + GRACE_PERIOD


async def renew_leases(context: Context, socket_server: socketio.AsyncServer) -> None:
    is_joined = Participant.state == ParticipantState.JOINED
    async with context.begin() as transaction:
        socket_ids = await transaction.session.scalars(
            select(Participant.socket_id).where(is_joined)
        )
        own_ids = [id for id in socket_ids if socket_server.manager.is_connected(id, "/")]
        if not own_ids:
            return
        # Waiting for a row that a call's transaction holds could deadlock with it.
        unlocked_keys = (
            select(Participant.call_id, Participant.user_id)
            .where(is_joined, Participant.socket_id.in_(own_ids))
            .with_for_update(skip_locked=True)
        )
        await transaction.session.execute(
            update(Participant)
            .where(tuple_(Participant.call_id, Participant.user_id).in_(unlocked_keys))
            .values(lease_expires_at=get_lease_expiry())
        )


async def keep_leases(context: Context, socket_server: socketio.AsyncServer) -> None:
    """Runs in every process that accepts sockets, until cancelled."""
    while True:
        await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
        try:
            await renew_leases(context, socket_server)
        except Exception:
            logger.exception("lease_renewal_failed")
