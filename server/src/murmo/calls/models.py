from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from murmo.core.database import Base

MAX_PARTICIPANT_COUNT = 8
RING_DURATION = timedelta(seconds=45)


class CallState(StrEnum):
    RINGING = auto()
    ACTIVE = auto()
    ENDED = auto()
    MISSED = auto()


class CallEndReason(StrEnum):
    COMPLETED = auto()
    CANCELLED = auto()
    UNANSWERED = auto()
    DECLINED = auto()
    BUSY = auto()


class ParticipantState(StrEnum):
    RINGING = auto()
    JOINED = auto()
    LEFT = auto()
    DECLINED = auto()
    MISSED = auto()
    BUSY = auto()


class Participant(Base):
    """A member who was rung or who joined. The device columns describe their latest join."""

    __tablename__ = "call_participants"
    __table_args__ = (
        Index(
            "uq_call_participants_joined_user",
            "user_id",
            unique=True,
            postgresql_where=text("state = 'joined'"),
        ),
        CheckConstraint(
            "state <> 'joined' OR num_nulls(peer_id, socket_id, lease_expires_at) = 0",
            name="joined_fields",
        ),
    )

    call_id: Mapped[UUID] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    state: Mapped[ParticipantState]
    peer_id: Mapped[UUID | None]
    """Chosen by the device for each join. Signals are addressed to it."""
    session_id: Mapped[UUID | None]
    socket_id: Mapped[str | None]
    lease_expires_at: Mapped[datetime | None]
    joined_at: Mapped[datetime | None]
    muted: Mapped[bool] = mapped_column(default=False)
    camera_on: Mapped[bool] = mapped_column(default=False)

    def is_joined_as(self, peer_id: UUID | None) -> bool:
        return self.state is ParticipantState.JOINED and self.peer_id == peer_id


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (
        Index(
            "uq_calls_live_conversation",
            "conversation_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        CheckConstraint("(state IN ('ringing', 'active')) = (ended_at IS NULL)", name="ended_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    started_by: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    video: Mapped[bool]
    state: Mapped[CallState]
    end_reason: Mapped[CallEndReason | None]
    revision: Mapped[int] = mapped_column(default=0)
    """Rises by one with every change, so that a device can discard a stale event."""
    started_at: Mapped[datetime]
    ring_expires_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    participants: Mapped[list[Participant]] = relationship(
        lazy="selectin", order_by=Participant.joined_at, passive_deletes=True
    )

    def find_participant(self, user_id: UUID) -> Participant | None:
        return next((row for row in self.participants if row.user_id == user_id), None)

    def list_participants(self, *states: ParticipantState) -> list[Participant]:
        return [row for row in self.participants if row.state in states]
