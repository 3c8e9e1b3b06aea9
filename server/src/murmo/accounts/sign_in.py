"""Sign-in by a mailed code.

These functions open their own transactions: a wrong attempt must commit although the request
fails, and no connection is held while a code is hashed or mailed.
"""

import asyncio
import hmac
import secrets
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from murmo.accounts.code_mail import render_code_mail
from murmo.accounts.models import Account, SignInCode
from murmo.accounts.schemas import CODE_LENGTH, CodeRequest, SignInRequest, SignInResponse
from murmo.accounts.sessions import create_session
from murmo.core.context import Context, Transaction
from murmo.core.errors import ErrorCode, ForbiddenError, InvalidInputError
from murmo.profiles.models import Profile

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# No affordable cost protects a million possible codes for long. The secret key does that (see
# `sign_text`), so the cost stays low enough for a route that anyone may call.
code_hasher = CryptContext(
    schemes=["argon2"], argon2__memory_cost=8192, argon2__rounds=1, argon2__parallelism=1
)


def sign_text(context: Context, text: str) -> str:
    """Return a digest that cannot be matched to `text` without the secret key."""
    secret_key = context.settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), text.encode(), "sha256").hexdigest()


def create_invalid_code_error() -> InvalidInputError:
    return InvalidInputError("code: is wrong, used or expired", code=ErrorCode.INVALID_CODE)


async def send_code(context: Context, request: CodeRequest, *, client_address: str) -> None:
    """Mail a new code, which replaces any earlier one. Accounts are not consulted."""
    rates = context.settings.rate_limits
    await context.rate_limiter.consume(rates.codes_per_address, key=f"codes:{client_address}")
    email_digest = sign_text(context, request.email)
    await context.rate_limiter.consume(rates.codes_per_email, key=f"codes:{email_digest}")

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_hash = await asyncio.to_thread(code_hasher.hash, sign_text(context, code))
    async with context.begin() as transaction:
        expires_at = transaction.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
        values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
        await transaction.session.execute(
            insert(SignInCode)
            .values(email=request.email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    mail = render_code_mail(code=code, minutes=CODE_LIFETIME_MINUTES, language=request.language)
    await context.services.mailer.send(
        recipient=request.email, subject=mail.subject, body=mail.body
    )


async def verify_code(context: Context, request: SignInRequest) -> str:
    """Spend one attempt, and return the stored hash if the code matches it."""
    async with context.begin() as transaction:
        code_hash = await transaction.session.scalar(
            update(SignInCode)
            .where(
                SignInCode.email == request.email,
                SignInCode.expires_at > transaction.get_time(),
                SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hash)
        )
    if code_hash is None:
        raise create_invalid_code_error()
    signed_code = sign_text(context, request.code)
    if not await asyncio.to_thread(code_hasher.verify, signed_code, code_hash):
        raise create_invalid_code_error()
    return code_hash


async def get_or_create_account(transaction: Transaction, email: str) -> Account:
    """Also lock the account, so that a concurrent suspension or deletion sees the new session."""
    accounts = await transaction.session.scalars(
        insert(Account)
        .values(email=email, created_at=transaction.get_time())
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account)
    )
    return accounts.one()


async def sign_in(
    context: Context, request: SignInRequest, *, client_address: str
) -> SignInResponse:
    rate = context.settings.rate_limits.sign_ins_per_address
    await context.rate_limiter.consume(rate, key=f"sign_ins:{client_address}")
    code_hash = await verify_code(context, request)
    async with context.begin() as transaction:
        account = await get_or_create_account(transaction, request.email)
        if account.suspended_at is not None:
            raise ForbiddenError("The account is suspended.", code=ErrorCode.ACCOUNT_SUSPENDED)
        # Of concurrent requests with the right code, only one deletes the row.
        used_hash = await transaction.session.scalar(
            delete(SignInCode)
            .where(SignInCode.email == request.email, SignInCode.code_hash == code_hash)
            .returning(SignInCode.code_hash)
        )
        if used_hash is None:
            raise create_invalid_code_error()
        return SignInResponse(
            token=create_session(transaction, account_id=account.id),
            exists=await transaction.session.get(Profile, account.id) is not None,
            account_id=account.id,
        )


async def delete_expired_codes(context: Context) -> None:
    async with context.begin() as transaction:
        await transaction.session.execute(
            delete(SignInCode).where(SignInCode.expires_at <= transaction.get_time())
        )
