"""What the operator does from the command line, which has a database session and no server."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from murmo.accounts.models import Account, AccountSession
from murmo.accounts.sessions import revoke_sessions
from murmo.core.errors import NotFoundError
from murmo.friendships.models import Friendship, FriendshipStatus
from murmo.messages.models import Message
from murmo.moderation.models import Report
from murmo.profiles.models import Profile


@dataclass(frozen=True)
class AccountListing:
    account: Account
    profile: Profile | None
    open_report_count: int


@dataclass(frozen=True)
class ReportListing:
    report: Report
    reporter: Profile | None
    reported: Profile | None
    message: Message | None


def matches_identifier(identifier: str) -> ColumnElement[bool]:
    """`identifier` is an account id, an email address or a handle."""
    text = identifier.strip().lower()
    with suppress(ValueError):
        return Account.id == UUID(text)
    return or_(Account.email == text, Profile.handle == text.removeprefix("@"))


async def list_accounts(
    session: AsyncSession, *, identifier: str | None, suspended_only: bool, limit: int
) -> Sequence[AccountListing]:
    open_report_count = select(func.count()).where(
        Report.reported_id == Account.id, Report.resolved_at.is_(None)
    )
    query = (
        select(Account, Profile, open_report_count.scalar_subquery())
        .outerjoin(Profile, Profile.id == Account.id)
        .where(Account.deleted_at.is_(None))
        .order_by(Account.created_at.desc())
        .limit(limit)
    )
    if identifier is not None:
        query = query.where(matches_identifier(identifier))
    if suspended_only:
        query = query.where(Account.suspended_at.is_not(None))
    return [AccountListing(*row) for row in await session.execute(query)]


async def lock_identified_account(session: AsyncSession, identifier: str) -> Account:
    account = await session.scalar(
        select(Account)
        .outerjoin(Profile)
        .where(Account.deleted_at.is_(None), matches_identifier(identifier))
        .with_for_update(of=Account, key_share=True)
    )
    if account is None:
        raise NotFoundError(f"No account has the id, email address or handle {identifier!r}.")
    return account


async def suspend_account(session: AsyncSession, identifier: str, *, now: datetime) -> Account:
    """Also cancel the account's pending friend requests, which may be the reported spam."""
    account = await lock_identified_account(session, identifier)
    account.suspended_at = account.suspended_at or now
    await revoke_sessions(session, AccountSession.account_id == account.id)
    await session.execute(
        update(Friendship)
        .where(Friendship.from_id == account.id, Friendship.status == FriendshipStatus.PENDING)
        .values(status=FriendshipStatus.CANCELLED)
    )
    return account


async def restore_account(session: AsyncSession, identifier: str) -> Account:
    account = await lock_identified_account(session, identifier)
    account.suspended_at = None
    return account


async def list_reports(
    session: AsyncSession, *, include_resolved: bool, limit: int
) -> Sequence[ReportListing]:
    reporter, reported = aliased(Profile), aliased(Profile)
    query = (
        select(Report, reporter, reported, Message)
        .select_from(Report)
        .outerjoin(reporter, reporter.id == Report.reporter_id)
        .outerjoin(reported, reported.id == Report.reported_id)
        .outerjoin(Message, Message.id == Report.message_id)
        .order_by(Report.created_at.desc())
        .limit(limit)
    )
    if not include_resolved:
        query = query.where(Report.resolved_at.is_(None))
    return [ReportListing(*row) for row in await session.execute(query)]


async def resolve_report(session: AsyncSession, report_id: UUID, *, now: datetime) -> None:
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"No report has the id {report_id}.")
    report.resolved_at = report.resolved_at or now
