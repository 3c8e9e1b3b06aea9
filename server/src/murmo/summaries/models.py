from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base


class Summary(Base):
    """A cached summary. It is deleted with the membership of its reader."""

    __tablename__ = "summaries"
    __table_args__ = (
        UniqueConstraint(
            "conversation_id",
            "user_id",
            "from_message_id",
            "to_message_id",
            "language",
            name="uq_summaries_range",
        ),
        ForeignKeyConstraint(
            ["conversation_id", "user_id"],
            ["memberships.conversation_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID]
    user_id: Mapped[UUID]
    from_message_id: Mapped[UUID]
    to_message_id: Mapped[UUID]
    language: Mapped[str]
    input_digest: Mapped[str]
    """Identifies the summarized words. A late transcript, a correction or a block changes it."""
    variant: Mapped[int]
    bullets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    regenerated_at: Mapped[datetime | None]
