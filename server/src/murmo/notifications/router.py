from fastapi import APIRouter

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentTransaction
from murmo.notifications import tokens
from murmo.notifications.schemas import PushTokenRequest

router = APIRouter(tags=["notifications"])


@router.put("/push-token", status_code=204)
async def register_push_token(
    caller: CurrentCaller, transaction: CurrentTransaction, body: PushTokenRequest
) -> None:
    """Replace this session's push token. A session that had the same token loses it."""
    await tokens.register_token(transaction, body.token, session_id=caller.session_id)
