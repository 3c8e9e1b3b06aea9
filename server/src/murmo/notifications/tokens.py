"""Which device belongs to whom. A token belongs to the session that registered it last."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, func, or_, select

from murmo.accounts.models import AccountSession
from murmo.core.context import Transaction
from murmo.core.errors import UnauthorizedError
from murmo.core.push import PushDelivery, PushNotification
from murmo.notifications.models import PushToken


async def register_token(transaction: Transaction, token: str, *, session_id: UUID) -> None:
    # The lock orders this against a revocation, and against another registration by the session.
    locked_id = await transaction.session.scalar(
        select(AccountSession.id)
        .where(AccountSession.id == session_id)
        .with_for_update(key_share=True)
    )
    if locked_id is None:
        raise UnauthorizedError("The session is revoked.")
    # This lock orders it against another session's registration of the same token.
    await transaction.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    await transaction.session.execute(
        delete(PushToken).where(or_(PushToken.session_id == session_id, PushToken.token == token))
    )
    transaction.session.add(PushToken(token=token, session_id=session_id))


async def delete_tokens(transaction: Transaction, tokens: Collection[str]) -> None:
    await transaction.session.execute(delete(PushToken).where(PushToken.token.in_(tokens)))


async def create_deliveries(
    transaction: Transaction, notifications: Sequence[PushNotification]
) -> list[PushDelivery]:
    """Address each notification to every device of its recipient."""
    if not notifications:
        return []
    rows = await transaction.session.execute(
        select(AccountSession.account_id, PushToken.token)
        .join(PushToken)
        .where(AccountSession.account_id.in_([item.recipient_id for item in notifications]))
    )
    tokens_by_user: defaultdict[UUID, list[str]] = defaultdict(list)
    for user_id, token in rows:
        tokens_by_user[user_id].append(token)
    return [
        PushDelivery(token=token, notification=notification)
        for notification in notifications
        for token in tokens_by_user[notification.recipient_id]
    ]
