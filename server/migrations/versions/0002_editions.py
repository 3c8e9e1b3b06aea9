"""Create Editions, and schedule the first one of every existing user."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "edition_schedules",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_edition_schedules_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_edition_schedules")),
    )
    op.create_index(
        op.f("ix_edition_schedules_week_start_user_id"),
        "edition_schedules",
        ["week_start", "user_id"],
        unique=False,
    )
    op.create_table(
        "editions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("own_message_count", sa.Integer(), nullable=False),
        sa.Column("voice_count", sa.Integer(), nullable=False),
        sa.Column("voice_seconds", sa.Integer(), nullable=False),
        sa.Column("top_moments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("top_participants", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("emotion_timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("emotion_shares", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("highlight_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_editions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editions")),
        sa.UniqueConstraint("user_id", "week_start", name=op.f("uq_editions_user_id_week_start")),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_created_at"),
        "messages",
        ["conversation_id", "created_at"],
        unique=False,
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
    )
    op.execute(
        """
        INSERT INTO edition_schedules (user_id, week_start, starts_at)
        SELECT id, date_trunc('week', created_at AT TIME ZONE 'UTC'), created_at FROM profiles
        """
    )
