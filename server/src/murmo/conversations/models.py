from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base

MAX_MEMBER_COUNT = 50


class ConversationKind(StrEnum):
    DIRECT = auto()
    GROUP = auto()


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint(
            "(kind = 'group') = (owner_id IS NOT NULL AND name IS NOT NULL)", name="group_fields"
        ),
        CheckConstraint("(kind = 'direct') = (pair_key IS NOT NULL)", name="direct_fields"),
        ForeignKeyConstraint(
            ["id", "owner_id"],
            ["memberships.conversation_id", "memberships.user_id"],
            deferrable=True,
            initially="DEFERRED",
            use_alter=True,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ConversationKind]
    name: Mapped[str | None]
    owner_id: Mapped[UUID | None]
    pair_key: Mapped[str | None] = mapped_column(unique=True)
    """The two sorted user ids of a direct conversation, so that a pair has only one."""
    last_sequence: Mapped[int] = mapped_column(default=0)
    """The position of the newest message."""
    revision: Mapped[int] = mapped_column(default=0)
    """Rises by one with every new or changed message."""
    created_at: Mapped[datetime]
    last_message_at: Mapped[datetime]


class Membership(Base):
    """A current member. Leaving deletes the row, and joining again starts a new one."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("conversation_id", "slot"),
        CheckConstraint(f"slot >= 0 AND slot < {MAX_MEMBER_COUNT}", name="slot_range"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True, index=True)
    slot: Mapped[int]
    """Unique and bounded within a conversation, so the database enforces the member limit."""
    first_sequence: Mapped[int]
    """The first message that the member may read. With `slot`, it gives the order of joining."""
    last_read_sequence: Mapped[int]
    hidden_at_sequence: Mapped[int | None]
    """Hides a direct conversation from the member until a later message arrives."""
    pinned: Mapped[bool] = mapped_column(default=False)
    muted: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime]
    last_read_at: Mapped[datetime]
