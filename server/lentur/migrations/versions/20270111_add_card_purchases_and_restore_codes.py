"""Add card purchases and restore codes"""

import sqlalchemy as sa
from alembic import op

revision = "cards"
down_revision = "inbox"


def upgrade() -> None:
    op.create_table(
        "card_purchases",
        sa.Column("payment_ref", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "paid",
                "declined",
                "cancelled",
                "lapsed",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requester_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("receipt", sa.Text(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transaction_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("payment_ref", name=op.f("pk_card_purchases")),
        sa.UniqueConstraint(
            "requester_id",
            "idempotency_key",
            name=op.f("uq_card_purchases_requester_id_idempotency_key"),
        ),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_card_purchases_transaction_id")),
    )
    op.create_index(
        op.f("ix_card_purchases_next_check_at"),
        "card_purchases",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_table(
        "restore_codes",
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_restore_codes_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_restore_codes")),
    )
    op.add_column(
        "card_ledger_entries",
        sa.Column("new_expires_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column(
        "member_cards", sa.Column("reminded_expires_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("member_cards", sa.Column("pay_by", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        op.f("ix_member_cards_created_at_id"), "member_cards", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_member_cards_expires_at"),
        "member_cards",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_member_cards_owner_trigrams",
        "member_cards",
        ["owner_name", "owner_phone", "owner_email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "owner_name": "gin_trgm_ops",
            "owner_phone": "gin_trgm_ops",
            "owner_email": "gin_trgm_ops",
        },
    )
    op.create_index(
        op.f("ix_member_cards_pay_by"),
        "member_cards",
        ["pay_by"],
        unique=False,
        postgresql_where=sa.text("pay_by IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_member_cards_pay_by"),
        table_name="member_cards",
        postgresql_where=sa.text("pay_by IS NOT NULL"),
    )
    op.drop_index(
        "ix_member_cards_owner_trigrams",
        table_name="member_cards",
        postgresql_using="gin",
        postgresql_ops={
            "owner_name": "gin_trgm_ops",
            "owner_phone": "gin_trgm_ops",
            "owner_email": "gin_trgm_ops",
        },
    )
    op.drop_index(
        op.f("ix_member_cards_expires_at"),
        table_name="member_cards",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_member_cards_created_at_id"), table_name="member_cards")
    op.drop_column("member_cards", "pay_by")
    op.drop_column("member_cards", "reminded_expires_at")
    op.drop_column("card_ledger_entries", "new_expires_at")
    op.drop_table("restore_codes")
    op.drop_index(
        op.f("ix_card_purchases_next_check_at"),
        table_name="card_purchases",
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.drop_table("card_purchases")
