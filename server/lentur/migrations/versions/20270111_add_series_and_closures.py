"""Add weekly series and closures"""

import sqlalchemy as sa
from alembic import op

revision = "timetable"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "series_rules",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("series_id", sa.Text(), nullable=False, index=True),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("next_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=True),
        sa.Column("studio_id", sa.Text(), sa.ForeignKey("studios.id"), nullable=False),
        sa.Column("trainer_id", sa.Text(), sa.ForeignKey("accounts.id"), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(14, 0), nullable=False),
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("studio_id", sa.Text(), sa.ForeignKey("studios.id"), nullable=False, index=True),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("first_day <= last_day", name=op.f("ck_closures_days")),
    )
    op.add_column("class_sessions", sa.Column("cancellation_reason", sa.String(32)))
    op.add_column(
        "class_sessions", sa.Column("rule_id", sa.Text(), sa.ForeignKey("series_rules.id"))
    )
    op.create_index(
        "ix_class_sessions_rule_id_starts_at", "class_sessions", ["rule_id", "starts_at"]
    )
    op.create_index(
        "ix_class_sessions_without_trainer",
        "class_sessions",
        ["starts_at"],
        postgresql_where=sa.text("cancellation_reason = 'trainer_unavailable'"),
    )


def downgrade() -> None:
    op.drop_column("class_sessions", "rule_id")
    op.drop_column("class_sessions", "cancellation_reason")
    op.drop_table("closures")
    op.drop_table("series_rules")
