"""Track deliveries and push tokens"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "notifications"
down_revision = "trainer_access"


def upgrade() -> None:
    failure_reason = sa.Enum(
        "no_push_token",
        "not_configured",
        "credentials_rejected",
        "message_rejected",
        "unavailable",
        "internal_error",
        name="failurereason",
        native_enum=False,
        length=32,
    )
    for column in (
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("failure_reason", failure_reason, nullable=True),
        sa.Column(
            "delivered_token_ids", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
    ):
        op.add_column("notifications", column)
    op.create_index(
        "ix_notifications_status_due_at",
        "notifications",
        ["status", "due_at"],
        postgresql_where=sa.text("status <> 'pending'"),
    )
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("token", sa.Text(), nullable=False, index=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("device_id", sa.Text(), sa.ForeignKey("devices.id"), unique=True),
        sa.Column(
            "sign_in_id",
            sa.Text(),
            sa.ForeignKey("refresh_tokens.id", ondelete="CASCADE"),
            unique=True,
        ),
        sa.CheckConstraint("(device_id IS NULL) <> (sign_in_id IS NULL)", name="one_owner"),
    )


def downgrade() -> None:
    op.drop_table("push_tokens")
    op.drop_index("ix_notifications_status_due_at", "notifications")
    for column_name in ("attempt_count", "failure_reason", "delivered_token_ids"):
        op.drop_column("notifications", column_name)
