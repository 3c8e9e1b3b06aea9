from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base


class EditionSchedule(Base):
    """The week that a user's next Edition covers."""

    __tablename__ = "edition_schedules"
    __table_args__ = (Index(None, "week_start", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date]
    starts_at: Mapped[datetime]
    """The end of the week before, so that a change of time zone leaves no gap or overlap."""


class Edition(Base):
    """Holds message ids and no words, so a message that becomes unreadable drops out."""

    __tablename__ = "editions"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    week_start: Mapped[date]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    message_count: Mapped[int]
    own_message_count: Mapped[int]
    voice_count: Mapped[int]
    voice_seconds: Mapped[int]
    top_moments: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    """`{messageId, replyCount}`, best first."""
    top_participants: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    """`{userId, count}`, best first."""
    emotion_timeline: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    """`{day, emotion, share}`. The shares of a day add up to 1."""
    emotion_shares: Mapped[dict[str, float]] = mapped_column(JSONB)
    highlight_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime]
    opened_at: Mapped[datetime | None]
