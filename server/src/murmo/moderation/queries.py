"""Block conditions that other features put in their queries."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_

from murmo.moderation.models import Block

UserId = UUID | SQLColumnExpression[UUID]


def has_blocked(blocker_id: UserId, blocked_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


def has_block_between(first_id: UserId, second_id: UserId) -> ColumnElement[bool]:
    return or_(has_blocked(first_id, second_id), has_blocked(second_id, first_id))
