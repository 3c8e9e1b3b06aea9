from datetime import date
from uuid import UUID

from fastapi import APIRouter

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentTransaction
from murmo.core.schemas import PageSize
from murmo.editions import service
from murmo.editions.schemas import EditionPage

router = APIRouter(prefix="/editions", tags=["editions"])


@router.get("")
async def list_editions(
    caller: CurrentCaller,
    transaction: CurrentTransaction,
    cursor: date | None = None,
    limit: PageSize = 10,
) -> EditionPage:
    """Missing translations of the quoted messages follow as `message:update` events."""
    return await service.list_editions(
        transaction, user_id=caller.account_id, before=cursor, limit=limit
    )


@router.put("/{id}/opened", status_code=204)
async def mark_edition_opened(
    id: UUID, caller: CurrentCaller, transaction: CurrentTransaction
) -> None:
    await service.mark_opened(transaction, id, user_id=caller.account_id)
