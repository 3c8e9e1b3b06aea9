"""The account lock, which orders changes to a profile with the account's deletion."""

from uuid import UUID

from murmo.accounts.models import Account
from murmo.core.context import Transaction
from murmo.core.errors import UnauthorizedError


async def lock_account(transaction: Transaction, account_id: UUID) -> Account:
    account = await transaction.session.get_one(
        Account, account_id, with_for_update={"key_share": True}
    )
    if account.deleted_at is not None:
        raise UnauthorizedError("The account is deleted.")
    return account
