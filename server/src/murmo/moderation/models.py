from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    INAPPROPRIATE = auto()
    IMPERSONATION = auto()
    OTHER = auto()


class Report(Base):
    """Refers to a reported message and holds no copy, so deleting the message erases it."""

    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    reported_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
