"""The FastAPI dependency that identifies the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from murmo.accounts.sessions import Caller, authenticate_token
from murmo.core.dependencies import CurrentContext
from murmo.core.errors import UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_caller(
    context: CurrentContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    caller = await authenticate_token(context, credentials.credentials)
    rate = context.settings.rate_limits.requests_per_account
    await context.rate_limiter.consume(rate, key=f"requests:{caller.account_id}")
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]
