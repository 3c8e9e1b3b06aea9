"""Blocking. A friendship outlasts a block, so the blocked user sees no change."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from murmo.core.context import Transaction
from murmo.friendships.models import FriendshipStatus
from murmo.friendships.pairs import announce_change, lock_pair, mark_declined
from murmo.friendships.queries import UNACCEPTED_STATUSES
from murmo.moderation.events import BLOCK_CHANGED
from murmo.moderation.models import Block
from murmo.moderation.schemas import BlockEvent, BlockResponse
from murmo.profiles.models import Profile
from murmo.profiles.schemas import UserResponse


async def list_blocks(transaction: Transaction, blocker_id: UUID) -> list[BlockResponse]:
    rows = await transaction.session.execute(
        select(Block, Profile)
        .outerjoin(Profile, Profile.id == Block.blocked_id)
        .where(Block.blocker_id == blocker_id)
        .order_by(Block.created_at.desc())
    )
    return [
        BlockResponse(
            user_id=block.blocked_id,
            user=UserResponse.model_validate(profile) if profile else None,
            created_at=block.created_at,
        )
        for block, profile in rows
    ]


async def block_user(transaction: Transaction, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Also decline the blocked user's pending request, or cancel the blocker's."""
    now = transaction.get_time()
    pair = await lock_pair(transaction, user_id=blocker_id, other_id=blocked_id)
    await transaction.session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )
    if pair.received is not None and pair.received.status is FriendshipStatus.PENDING:
        mark_declined(pair.received, now)
    was_delivered = False
    if pair.sent is not None and pair.sent.status in UNACCEPTED_STATUSES:
        was_delivered = pair.sent.status is FriendshipStatus.PENDING
        pair.sent.status = FriendshipStatus.CANCELLED
    await announce_change(transaction, pair, notify_other=was_delivered)
    transaction.emit(BLOCK_CHANGED, BlockEvent(user_id=blocked_id, blocked=True), to=[blocker_id])


async def unblock_user(transaction: Transaction, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await transaction.session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
    transaction.emit(BLOCK_CHANGED, BlockEvent(user_id=blocked_id, blocked=False), to=[blocker_id])
