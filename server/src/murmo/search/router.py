from typing import Annotated

from fastapi import APIRouter, Query

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentTransaction
from murmo.search import service
from murmo.search.schemas import SearchPage, SearchQuery

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_messages(
    query: Annotated[SearchQuery, Query()], caller: CurrentCaller, transaction: CurrentTransaction
) -> SearchPage:
    """Search text, transcripts and translations. Every word of `q` must start a word."""
    return await service.search_messages(transaction, query, user_id=caller.account_id)
