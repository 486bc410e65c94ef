"""Add the inbox and deletion requests"""

import sqlalchemy as sa
from alembic import op

revision = "inbox"
down_revision = "trainer_access"


def upgrade() -> None:
    op.create_table(
        "deletion_requests",
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_deletion_requests_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_deletion_requests")),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("studio_id", sa.Text(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unanswered_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("client_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_threads_device_id")),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_threads_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("device_id", "studio_id", name=op.f("uq_threads_device_id_studio_id")),
    )
    op.create_index(
        op.f("ix_threads_last_message_at_id"), "threads", ["last_message_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_threads_unanswered_since"),
        "threads",
        ["unanswered_since"],
        unique=False,
        postgresql_where=sa.text("unanswered_since IS NOT NULL"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("client", "studio", name="sender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("text", "video", "voice", name="messagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "id", name="language", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column(
            "transcript_state",
            sa.Enum(
                "none",
                "pending",
                "ready",
                "failed",
                name="transcriptstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "transcript_failure",
            sa.Enum(
                "unsupported_language",
                "no_speech",
                "engine_error",
                "timeout",
                name="transcriptfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("transcription_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["accounts.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "thread_id",
            "sender",
            "idempotency_key",
            name=op.f("uq_messages_thread_id_sender_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_messages_sent_at"),
        "messages",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("transcript_state = 'pending'"),
    )
    op.create_index(
        op.f("ix_messages_thread_id_sent_at_id"),
        "messages",
        ["thread_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "id", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "not_media",
                "too_long",
                "conversion_error",
                "timeout",
                name="uploadfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversion_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["accounts.id"], name=op.f("fk_uploads_author_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_uploads_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_thread_id"), "uploads", ["thread_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_uploads_thread_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_messages_thread_id_sent_at_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_sent_at"),
        table_name="messages",
        postgresql_where=sa.text("transcript_state = 'pending'"),
    )
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_threads_unanswered_since"),
        table_name="threads",
        postgresql_where=sa.text("unanswered_since IS NOT NULL"),
    )
    op.drop_index(op.f("ix_threads_last_message_at_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_table("deletion_requests")
