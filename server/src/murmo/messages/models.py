from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, LargeBinary, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base
from murmo.engines.emotion import Emotion
from murmo.engines.voice_filters import VoiceFilter


class MessageKind(StrEnum):
    TEXT = auto()
    VOICE = auto()
    SYSTEM = auto()


class TranscriptStatus(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()
    UNSUPPORTED = auto()
    """The server has no speech model for the message's language."""


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "conversation_id", "revision"),
        # Editions aggregate a week from this index alone.
        Index(
            None,
            "conversation_id",
            "created_at",
            postgresql_include=[
                "id",
                "sequence",
                "sender_id",
                "kind",
                "deleted_at",
                "duration_ms",
                "emotion",
                "highlight_score",
            ],
        ),
        Index(None, "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "parent_id", postgresql_where=text("parent_id IS NOT NULL")),
        Index(None, "audio_key", postgresql_where=text("audio_key IS NOT NULL")),
        Index(
            None, "transcript_deadline", postgresql_where=text("transcript_deadline IS NOT NULL")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    """For a system message, the user who caused the event."""
    client_id: Mapped[str | None]
    sequence: Mapped[int]
    revision: Mapped[int]
    kind: Mapped[MessageKind]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    parent_sequence: Mapped[int | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    text: Mapped[str | None]
    system_event: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    reactions: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    """The emoji of each user id."""

    audio_key: Mapped[str | None]
    duration_ms: Mapped[int | None]
    waveform: Mapped[bytes | None] = mapped_column(LargeBinary)
    filter: Mapped[VoiceFilter | None]
    synthesized: Mapped[bool] = mapped_column(default=False)
    transcript: Mapped[str | None]
    transcript_status: Mapped[TranscriptStatus | None]
    transcript_deadline: Mapped[datetime | None]
    """When a pending transcript is reported as failed."""
    transcript_corrected: Mapped[bool] = mapped_column(default=False)

    content_version: Mapped[int] = mapped_column(default=0)
    """Rises when the words are replaced or erased, so that a job discards a stale result."""
    source_language: Mapped[str | None]
    translations: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    english_translation: Mapped[str | None]
    """The input of emotion detection and summaries. It is made whether or not anyone reads it."""
    emotion: Mapped[Emotion | None]
    emotion_score: Mapped[float | None]
    emotion_overridden: Mapped[bool] = mapped_column(default=False)
    highlight_score: Mapped[float | None]
    search_vector: Mapped[str | None] = mapped_column(TSVECTOR, deferred=True)

    @property
    def content(self) -> str | None:
        """The words that the sender typed or spoke."""
        return self.text or self.transcript

    @property
    def english_content(self) -> str | None:
        is_english = self.source_language in ("en", None)
        return self.content if is_english else self.english_translation

    @property
    def audio_url(self) -> str | None:
        return f"/messages/{self.id}/audio" if self.audio_key else None
