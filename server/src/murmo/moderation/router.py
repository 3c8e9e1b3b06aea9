from uuid import UUID

from fastapi import APIRouter

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentTransaction
from murmo.core.schemas import Page
from murmo.moderation import blocks, reports
from murmo.moderation.schemas import BlockResponse, ReportRequest

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
async def list_blocks(
    caller: CurrentCaller, transaction: CurrentTransaction
) -> Page[BlockResponse]:
    """List all users whom the caller has blocked, newest first."""
    return Page(items=await blocks.list_blocks(transaction, caller.account_id))


@router.put("/blocks/{id}", status_code=204)
async def block_user(caller: CurrentCaller, transaction: CurrentTransaction, id: UUID) -> None:
    await blocks.block_user(transaction, blocker_id=caller.account_id, blocked_id=id)


@router.delete("/blocks/{id}", status_code=204)
async def unblock_user(caller: CurrentCaller, transaction: CurrentTransaction, id: UUID) -> None:
    await blocks.unblock_user(transaction, blocker_id=caller.account_id, blocked_id=id)


@router.post("/reports", status_code=204)
async def create_report(
    caller: CurrentCaller, transaction: CurrentTransaction, body: ReportRequest
) -> None:
    context = transaction.context
    rate = context.settings.rate_limits.reports_per_account
    await context.rate_limiter.consume(rate, key=f"reports:{caller.account_id}")
    await reports.create_report(transaction, body, reporter_id=caller.account_id)
