from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from murmo.core.database import Base
from murmo.engines.voice_filters import VoiceFilter


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        Index(
            None, "search_bigrams", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    handle: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    search_text: Mapped[str]
    """The handle and display name, without case and accents."""
    search_bigrams: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    """The character pairs of `search_text`. A trigram index cannot serve a 2-character query."""
    avatar_key: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[str]
    time_zone: Mapped[str]
    auto_translate: Mapped[bool] = mapped_column(default=True)
    default_filter: Mapped[VoiceFilter] = mapped_column(default=VoiceFilter.NONE)
    read_receipts: Mapped[bool] = mapped_column(default=True)
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_calls: Mapped[bool] = mapped_column(default=True)
    notify_friend_requests: Mapped[bool] = mapped_column(default=True)
    notify_editions: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    @property
    def avatar_url(self) -> str | None:
        return f"/{self.avatar_key}" if self.avatar_key else None
