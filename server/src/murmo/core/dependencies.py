"""FastAPI dependencies that routes share."""

from collections.abc import AsyncIterator
from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from starlette.types import Scope

from murmo.core.context import Context, Transaction


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


def get_address_key(scope: Scope) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, within which it can pick any address."""
    host: str = scope["client"][0] if scope.get("client") else "unknown"
    if ":" in host:
        with suppress(ValueError):
            address = IPv6Address(host)
            return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))
    return host


async def get_client_address(request: Request) -> str:
    return get_address_key(request.scope)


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
