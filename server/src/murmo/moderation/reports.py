"""Reports that users file for the operator."""

from uuid import UUID

from murmo.accounts.models import Account
from murmo.core.context import Transaction
from murmo.core.errors import InvalidInputError, NotFoundError
from murmo.messages.access import get_readable_message
from murmo.moderation.models import Report
from murmo.moderation.schemas import ReportRequest


async def get_reported_id(
    transaction: Transaction, request: ReportRequest, *, reporter_id: UUID
) -> UUID:
    if request.message_id is not None:
        message = await get_readable_message(transaction, request.message_id, user_id=reporter_id)
        return message.sender_id
    account = await transaction.session.get(Account, request.user_id)
    if account is None:
        raise NotFoundError(f"User {request.user_id} does not exist.")
    return account.id


async def create_report(
    transaction: Transaction, request: ReportRequest, *, reporter_id: UUID
) -> None:
    reported_id = await get_reported_id(transaction, request, reporter_id=reporter_id)
    if reported_id == reporter_id:
        raise InvalidInputError("The reported user must differ from the caller.")
    transaction.session.add(
        Report(
            reporter_id=reporter_id,
            reported_id=reported_id,
            message_id=request.message_id,
            reason=request.reason,
            comment=request.comment or None,
            created_at=transaction.get_time(),
        )
    )
