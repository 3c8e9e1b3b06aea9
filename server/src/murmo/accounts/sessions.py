"""Session tokens: issuing, checking and revoking them."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from murmo.accounts.models import AccountSession
from murmo.core.context import Context, Transaction
from murmo.core.errors import UnauthorizedError

TOKEN_ALGORITHM = "HS256"
REVOCATION_CHANNEL = "murmo_session_revoked"


@dataclass(frozen=True)
class Caller:
    account_id: UUID
    session_id: UUID


def get_token_key(context: Context) -> jwt.Key:
    return jwt.Key.from_secret(context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session(transaction: Transaction, *, account_id: UUID) -> str:
    """Return the token of a new session."""
    session_id = uuid4()
    transaction.session.add(
        AccountSession(id=session_id, account_id=account_id, created_at=transaction.get_time())
    )
    return jwt.encode({"sid": str(session_id)}, get_token_key(transaction.context), TOKEN_ALGORITHM)


async def authenticate_token(context: Context, token: str) -> Caller:
    try:
        session_id = UUID(jwt.decode(token, get_token_key(context), [TOKEN_ALGORITHM])["sid"])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("The token is invalid.") from error
    # This commits although it only reads: a rollback would discard the prepared statements.
    async with context.engine.begin() as connection:
        account_id = await connection.scalar(
            select(AccountSession.account_id).where(AccountSession.id == session_id)
        )
    if account_id is None:
        raise UnauthorizedError("The session is revoked.")
    return Caller(account_id=account_id, session_id=session_id)


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions. On commit, every server process disconnects their sockets."""
    await session.execute(
        delete(AccountSession)
        .where(condition)
        .returning(func.pg_notify(REVOCATION_CHANNEL, func.text(AccountSession.id)))
    )
