from uuid import UUID

from fastapi import APIRouter

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentContext
from murmo.summaries import service
from murmo.summaries.schemas import SummaryRequest, SummaryResponse

router = APIRouter(tags=["summaries"])


@router.post("/conversations/{id}/summary")
async def summarize_conversation(
    id: UUID, caller: CurrentCaller, context: CurrentContext, body: SummaryRequest | None = None
) -> SummaryResponse:
    return await service.summarize_conversation(
        context, id, body or SummaryRequest(), user_id=caller.account_id
    )
