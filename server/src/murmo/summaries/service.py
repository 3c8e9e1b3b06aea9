"""Builds and caches catch-up summaries."""

import hashlib
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from murmo.conversations.locking import lock_conversation
from murmo.conversations.models import Membership
from murmo.core.context import Context, Transaction
from murmo.core.errors import ErrorCode, InvalidInputError, NotFoundError, RateLimitedError
from murmo.messages.access import select_readable_messages
from murmo.messages.models import Message, MessageKind
from murmo.moderation.queries import has_blocked
from murmo.profiles.models import Profile
from murmo.profiles.queries import get_own_profile, list_users
from murmo.summaries.bullets import create_bullets
from murmo.summaries.models import Summary
from murmo.summaries.schemas import BulletResponse, SummaryRequest, SummaryResponse

MIN_MESSAGE_COUNT = 20
MAX_MESSAGE_COUNT = 200
REGENERATION_INTERVAL = timedelta(seconds=60)


@dataclass(frozen=True)
class SummaryInput:
    conversation_id: UUID
    viewer: Profile
    messages: Sequence[Message]
    """The whole range, oldest first."""
    quotable_messages: Sequence[Message]
    """Those that have words, from senders whom the viewer has not blocked."""

    def get_digest(self) -> str:
        versions = [
            (message.id, message.content_version, message.english_content is None)
            for message in self.quotable_messages
        ]
        return hashlib.sha256(repr(versions).encode()).hexdigest()


async def load_input(
    transaction: Transaction, conversation_id: UUID, request: SummaryRequest, user_id: UUID
) -> SummaryInput:
    if await transaction.session.get(Membership, (conversation_id, user_id)) is None:
        raise NotFoundError(f"User {user_id} is in no conversation {conversation_id}.")
    statement = (
        select_readable_messages(user_id)
        .add_columns(has_blocked(user_id, Message.sender_id))
        .where(Message.conversation_id == conversation_id)
        .where(Message.kind != MessageKind.SYSTEM, Message.deleted_at.is_(None))
        .where(Message.sequence > (request.after_sequence or 0))
        .order_by(Message.sequence.desc())
        .limit(MAX_MESSAGE_COUNT)
    )
    if request.to_sequence is not None:
        statement = statement.where(Message.sequence <= request.to_sequence)
    rows = (await transaction.session.execute(statement)).all()[::-1]
    if len(rows) < MIN_MESSAGE_COUNT:
        raise InvalidInputError(
            f"A summary needs {MIN_MESSAGE_COUNT} messages, and the range has {len(rows)}.",
            code=ErrorCode.TOO_FEW_MESSAGES,
        )
    return SummaryInput(
        conversation_id=conversation_id,
        viewer=await get_own_profile(transaction, user_id),
        messages=[message for message, _ in rows],
        quotable_messages=[
            message for message, is_blocked in rows if message.content and not is_blocked
        ],
    )


async def find_summary(transaction: Transaction, source: SummaryInput) -> Summary | None:
    return await transaction.session.scalar(
        select(Summary).where(
            Summary.conversation_id == source.conversation_id,
            Summary.user_id == source.viewer.id,
            Summary.from_message_id == source.messages[0].id,
            Summary.to_message_id == source.messages[-1].id,
            Summary.language == source.viewer.language,
        )
    )


async def get_regeneration_delay(transaction: Transaction, source: SummaryInput) -> int:
    """Return the seconds until the viewer may regenerate a summary of this conversation."""
    regenerated_at = await transaction.session.scalar(
        select(func.max(Summary.regenerated_at)).where(
            Summary.conversation_id == source.conversation_id, Summary.user_id == source.viewer.id
        )
    )
    if regenerated_at is None:
        return 0
    delay = regenerated_at + REGENERATION_INTERVAL - transaction.get_time()
    return max(0, math.ceil(delay.total_seconds()))


async def require_regeneration_allowed(transaction: Transaction, source: SummaryInput) -> None:
    if delay := await get_regeneration_delay(transaction, source):
        raise RateLimitedError(
            "A summary can be regenerated once every 60 seconds.", retry_after_seconds=delay
        )


async def create_response(
    transaction: Transaction, source: SummaryInput, summary: Summary
) -> SummaryResponse:
    bullets = [BulletResponse.model_validate(bullet) for bullet in summary.bullets]
    return SummaryResponse(
        id=summary.id,
        conversation_id=summary.conversation_id,
        from_message_id=summary.from_message_id,
        to_message_id=summary.to_message_id,
        language=summary.language,
        bullets=bullets,
        message_count=len(source.messages),
        voice_seconds=round(sum(message.duration_ms or 0 for message in source.messages) / 1000),
        regenerate_after_seconds=await get_regeneration_delay(transaction, source),
        created_at=summary.created_at,
        users=await list_users(transaction, {bullet.sender_id for bullet in bullets}),
    )


async def store_summary(
    transaction: Transaction, source: SummaryInput, bullets: Sequence[BulletResponse]
) -> Summary:
    """Drop any bullet whose message changed or became unreadable while the engines ran."""
    versions = {message.id: message.content_version for message in source.messages}
    rows = await transaction.session.execute(
        select_readable_messages(source.viewer.id)
        .with_only_columns(Message.id, Message.content_version)
        .where(Message.id.in_([bullet.message_id for bullet in bullets]))
    )
    unchanged_ids = {message_id for message_id, version in rows if versions[message_id] == version}
    summary = await find_summary(transaction, source) or Summary(
        conversation_id=source.conversation_id,
        user_id=source.viewer.id,
        from_message_id=source.messages[0].id,
        to_message_id=source.messages[-1].id,
        language=source.viewer.language,
    )
    summary.input_digest = source.get_digest()
    summary.bullets = [
        bullet.model_dump(mode="json") for bullet in bullets if bullet.message_id in unchanged_ids
    ]
    summary.created_at = transaction.get_time()
    transaction.session.add(summary)
    return summary


async def summarize_conversation(
    context: Context, conversation_id: UUID, request: SummaryRequest, *, user_id: UUID
) -> SummaryResponse:
    async with context.begin() as transaction:
        source = await load_input(transaction, conversation_id, request, user_id)
        cached = await find_summary(transaction, source)
        if request.regenerate:
            await require_regeneration_allowed(transaction, source)
        elif cached is not None and cached.input_digest == source.get_digest():
            return await create_response(transaction, source, cached)
        senders = await list_users(transaction, {message.sender_id for message in source.messages})

    variant = (cached.variant if cached else 0) + (1 if request.regenerate else 0)
    bullets = await create_bullets(
        context.services.inference,
        source.quotable_messages,
        names={sender.id: sender.display_name for sender in senders},
        viewer=source.viewer,
        variant=variant,
    )

    async with context.begin() as transaction:
        await lock_conversation(transaction, conversation_id, member_id=user_id)
        if request.regenerate:
            await require_regeneration_allowed(transaction, source)
        summary = await store_summary(transaction, source, bullets)
        summary.variant = variant
        if request.regenerate:
            summary.regenerated_at = transaction.get_time()
        await transaction.session.flush()
        return await create_response(transaction, source, summary)
