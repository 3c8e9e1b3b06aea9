from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from murmo.accounts import deletion, export, sign_in
from murmo.accounts.dependencies import CurrentCaller
from murmo.accounts.models import AccountSession
from murmo.accounts.schemas import CodeRequest, SignInRequest, SignInResponse
from murmo.accounts.sessions import revoke_sessions
from murmo.core.dependencies import ClientAddress, CurrentContext, CurrentTransaction

router = APIRouter(tags=["accounts"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.post("/auth/code", status_code=204)
async def request_code(context: CurrentContext, address: ClientAddress, body: CodeRequest) -> None:
    """Mail a sign-in code. The answer is the same for known and unknown addresses."""
    await sign_in.send_code(context, body, client_address=address)


@router.post("/auth/signin")
async def submit_code(
    context: CurrentContext, address: ClientAddress, body: SignInRequest
) -> SignInResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    return await sign_in.sign_in(context, body, client_address=address)


@router.post("/auth/signout", status_code=204)
async def sign_out(caller: CurrentCaller, transaction: CurrentTransaction) -> None:
    await revoke_sessions(transaction.session, AccountSession.id == caller.session_id)


@router.get("/account/export", response_class=ZipResponse)
async def export_account(caller: CurrentCaller, transaction: CurrentTransaction) -> ZipResponse:
    """Stream a zip archive of the account, and the messages and audio that it may read."""
    context = transaction.context
    rate = context.settings.rate_limits.exports_per_account
    await context.rate_limiter.consume(rate, key=f"exports:{caller.account_id}")
    account = await export.describe_account(transaction, caller.account_id)
    return ZipResponse(
        export.ArchiveWriter(context, caller.account_id).stream_archive(account),
        headers={
            "Content-Disposition": 'attachment; filename="murmo-export.zip"',
            "Cache-Control": "no-store",
        },
    )


@router.delete("/account", status_code=204)
async def delete_account(
    caller: CurrentCaller,
    transaction: CurrentTransaction,
    erase_messages: Annotated[bool, Query(alias="eraseMessages")] = False,
) -> None:
    await deletion.delete_account(transaction, caller.account_id, erase_messages=erase_messages)
