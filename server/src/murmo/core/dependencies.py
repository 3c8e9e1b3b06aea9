"""FastAPI dependencies that routes share."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from murmo.core.context import Context, Transaction


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentContext = Annotated[Context, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def begin_transaction(context: CurrentContext) -> AsyncIterator[Transaction]:
    async with context.begin() as transaction:
        yield transaction


# The "function" scope commits before the response is sent.
CurrentTransaction = Annotated[Transaction, Depends(begin_transaction, scope="function")]


async def limit_address_rate(context: CurrentContext, address: ClientAddress) -> None:
    rate = context.settings.rate_limits.requests_per_address
    await context.rate_limiter.consume(rate, key=f"requests:{address}")
