from fastapi import APIRouter

from murmo.accounts.dependencies import CurrentCaller
from murmo.calls import service
from murmo.calls.schemas import LiveCalls
from murmo.core.dependencies import CurrentTransaction

router = APIRouter(prefix="/calls", tags=["calls"])


@router.get("")
async def list_live_calls(caller: CurrentCaller, transaction: CurrentTransaction) -> LiveCalls:
    """The ringing and active calls of the caller's conversations."""
    return await service.list_live_calls(transaction, caller.account_id)
