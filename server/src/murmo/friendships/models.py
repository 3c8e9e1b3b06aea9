from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base


class FriendshipStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (CheckConstraint("from_id <> to_id", name="distinct_users"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    from_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    to_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    status: Mapped[FriendshipStatus]
    created_at: Mapped[datetime]
    responded_at: Mapped[datetime | None]
    declined_until: Mapped[datetime | None]
    """Until then, the sender sees a declined request as pending and cannot deliver another."""


Index(
    "uq_friendships_open_pair",
    func.least(Friendship.from_id, Friendship.to_id),
    func.greatest(Friendship.from_id, Friendship.to_id),
    unique=True,
    postgresql_where=Friendship.status.in_([FriendshipStatus.PENDING, FriendshipStatus.ACCEPTED]),
)
