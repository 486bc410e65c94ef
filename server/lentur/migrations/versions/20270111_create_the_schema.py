"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "accounts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("trainer", "front_desk", "owner", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "id", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_accounts_auth_subject")),
    )
    op.create_index(
        "uq_accounts_admin_email",
        "accounts",
        ["email"],
        unique=True,
        postgresql_where=sa.text("role <> 'trainer'"),
    )
    op.create_index(
        "uq_accounts_trainer_email",
        "accounts",
        ["email"],
        unique=True,
        postgresql_where=sa.text("role = 'trainer'"),
    )
    op.create_table(
        "card_products",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("covered_class_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("included_service_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("valid_days", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.CheckConstraint(
            "credits >= 1 AND valid_days >= 1 AND price >= 0", name=op.f("ck_card_products_terms")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_products")),
    )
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
        "devices",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("reported_id", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "id", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_devices_token_hash")),
    )
    op.create_table(
        "studios",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_studios")),
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("studio_id", sa.Text(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("first_day <= last_day", name=op.f("ck_closures_days")),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_closures_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closures")),
    )
    op.create_index(op.f("ix_closures_studio_id"), "closures", ["studio_id"], unique=False)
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
        "member_cards",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("owner_name", sa.Text(), nullable=False),
        sa.Column("owner_phone", sa.Text(), nullable=True),
        sa.Column("owner_email", sa.Text(), nullable=True),
        sa.Column("credits_left", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "expired",
                "refunded",
                name="cardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pay_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_ref", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("covered_class_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("included_service_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("valid_days", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.CheckConstraint("credits_left >= 0", name=op.f("ck_member_cards_credits_left")),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_member_cards_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["card_products.id"], name=op.f("fk_member_cards_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_cards")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_member_cards_payment_ref")),
    )
    op.create_index(
        op.f("ix_member_cards_created_at_id"), "member_cards", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_member_cards_device_id"), "member_cards", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_member_cards_expires_at"),
        "member_cards",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_member_cards_owner_email"), "member_cards", ["owner_email"], unique=False
    )
    op.create_index(
        op.f("ix_member_cards_owner_phone"), "member_cards", ["owner_phone"], unique=False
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
    op.create_table(
        "notifications",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("push", "email", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("context", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "dropped",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "no_push_token",
                "not_configured",
                "credentials_rejected",
                "message_rejected",
                "unavailable",
                "internal_error",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("delivered_token_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_notifications_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_notifications_device_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_device_id"), "notifications", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_due_at"),
        "notifications",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_notifications_status_due_at"),
        "notifications",
        ["status", "due_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'pending'"),
    )
    op.create_index(
        op.f("ix_notifications_subject_id"), "notifications", ["subject_id"], unique=False
    )
    op.create_table(
        "password_links",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_password_links_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_links_token_hash")),
    )
    op.create_index(
        op.f("ix_password_links_account_id"), "password_links", ["account_id"], unique=False
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_refresh_tokens_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_refresh_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_account_id"), "refresh_tokens", ["account_id"], unique=False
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
    op.create_table(
        "series_rules",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Text(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("next_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=True),
        sa.Column("studio_id", sa.Text(), nullable=False),
        sa.Column("trainer_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("group", "kids", "private", name="classtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_series_rules_studio_id")
        ),
        sa.ForeignKeyConstraint(
            ["trainer_id"], ["accounts.id"], name=op.f("fk_series_rules_trainer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_series_rules")),
    )
    op.create_index(op.f("ix_series_rules_series_id"), "series_rules", ["series_id"], unique=False)
    op.create_table(
        "services",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("studio_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("unit_price >= 0", name=op.f("ck_services_unit_price")),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_services_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_studio_id"), "services", ["studio_id"], unique=False)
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
        "trainer_studios",
        sa.Column("trainer_id", sa.Text(), nullable=False),
        sa.Column("studio_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_trainer_studios_studio_id")
        ),
        sa.ForeignKeyConstraint(
            ["trainer_id"], ["accounts.id"], name=op.f("fk_trainer_studios_trainer_id")
        ),
        sa.PrimaryKeyConstraint("trainer_id", "studio_id", name=op.f("pk_trainer_studios")),
    )
    op.create_table(
        "class_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booked_count", sa.Integer(), nullable=False),
        sa.Column("held_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "cancelled", name="classstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "admin",
                "closure",
                "trainer_unavailable",
                name="cancellationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("rule_id", sa.Text(), nullable=True),
        sa.Column("studio_id", sa.Text(), nullable=False),
        sa.Column("trainer_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("group", "kids", "private", name="classtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.CheckConstraint(
            "type <> 'private' OR capacity <= 2", name=op.f("ck_class_sessions_private_capacity")
        ),
        sa.CheckConstraint(
            "booked_count >= 0 AND held_count >= 0 AND booked_count + held_count <= capacity",
            name=op.f("ck_class_sessions_spots"),
        ),
        sa.CheckConstraint("capacity BETWEEN 1 AND 30", name=op.f("ck_class_sessions_capacity")),
        sa.CheckConstraint("duration_min > 0", name=op.f("ck_class_sessions_duration")),
        sa.CheckConstraint("price >= 0", name=op.f("ck_class_sessions_price")),
        sa.ForeignKeyConstraint(
            ["rule_id"], ["series_rules.id"], name=op.f("fk_class_sessions_rule_id")
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_class_sessions_studio_id")
        ),
        sa.ForeignKeyConstraint(
            ["trainer_id"], ["accounts.id"], name=op.f("fk_class_sessions_trainer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_sessions")),
    )
    op.create_index(
        op.f("ix_class_sessions_rule_id_starts_at"),
        "class_sessions",
        ["rule_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_class_sessions_studio_id_starts_at"),
        "class_sessions",
        ["studio_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_class_sessions_trainer_id_starts_at"),
        "class_sessions",
        ["trainer_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        "ix_class_sessions_without_trainer",
        "class_sessions",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("cancellation_reason = 'trainer_unavailable'"),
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
        "push_tokens",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("sign_in_id", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(device_id IS NULL) <> (sign_in_id IS NULL)", name=op.f("ck_push_tokens_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_push_tokens_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["sign_in_id"],
            ["refresh_tokens.id"],
            name=op.f("fk_push_tokens_sign_in_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("device_id", name=op.f("uq_push_tokens_device_id")),
        sa.UniqueConstraint("sign_in_id", name=op.f("uq_push_tokens_sign_in_id")),
    )
    op.create_index(op.f("ix_push_tokens_token"), "push_tokens", ["token"], unique=False)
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
    op.create_table(
        "bookings",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("guest_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("class_price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.Column("member_card_id", sa.Text(), nullable=True),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "confirmed",
                "cancelled",
                "checked_in",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cancelled_by",
            sa.Enum("client", "studio", name="cancelledby", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_by_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("origin_device_id", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "credits_used BETWEEN 0 AND party_size", name=op.f("ck_bookings_credits_used")
        ),
        sa.CheckConstraint("party_size BETWEEN 1 AND 6", name=op.f("ck_bookings_party_size")),
        sa.CheckConstraint("total >= 0 AND paid_amount >= 0", name=op.f("ck_bookings_amounts")),
        sa.ForeignKeyConstraint(
            ["checked_in_by_id"], ["accounts.id"], name=op.f("fk_bookings_checked_in_by_id")
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_bookings_device_id")),
        sa.ForeignKeyConstraint(
            ["member_card_id"], ["member_cards.id"], name=op.f("fk_bookings_member_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["origin_device_id"], ["devices.id"], name=op.f("fk_bookings_origin_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["class_sessions.id"], name=op.f("fk_bookings_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("code", name=op.f("uq_bookings_code")),
        sa.UniqueConstraint(
            "origin_device_id", "idempotency_key", name="uq_bookings_idempotency_key"
        ),
    )
    op.create_index(
        op.f("ix_bookings_created_at_id"), "bookings", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_bookings_device_id"), "bookings", ["device_id"], unique=False)
    op.create_index(op.f("ix_bookings_email"), "bookings", ["email"], unique=False)
    op.create_index(
        "ix_bookings_email_trigrams",
        "bookings",
        ["email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_bookings_member_card_id"), "bookings", ["member_card_id"], unique=False
    )
    op.create_index(
        "ix_bookings_name_trigrams",
        "bookings",
        ["name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_bookings_phone"),
        "bookings",
        ["phone"],
        unique=False,
        postgresql_ops={"phone": "text_pattern_ops"},
    )
    op.create_index(
        "ix_bookings_phone_trigrams",
        "bookings",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_bookings_session_id"), "bookings", ["session_id"], unique=False)
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "waiting",
                "offered",
                "booked",
                "left",
                "expired",
                "class_cancelled",
                name="waitliststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("offer_id", sa.Text(), nullable=True),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "party_size BETWEEN 1 AND 6", name=op.f("ck_waitlist_entries_party_size")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_waitlist_entries_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["class_sessions.id"], name=op.f("fk_waitlist_entries_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_waitlist_entries_offer_id")),
    )
    op.create_index(
        op.f("ix_waitlist_entries_device_id"), "waitlist_entries", ["device_id"], unique=False
    )
    op.create_index(op.f("ix_waitlist_entries_email"), "waitlist_entries", ["email"], unique=False)
    op.create_index(
        op.f("ix_waitlist_entries_offer_expires_at"),
        "waitlist_entries",
        ["offer_expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'offered'"),
    )
    op.create_index(op.f("ix_waitlist_entries_phone"), "waitlist_entries", ["phone"], unique=False)
    op.create_index(
        op.f("ix_waitlist_entries_session_id"), "waitlist_entries", ["session_id"], unique=False
    )
    op.create_table(
        "booking_services",
        sa.Column("booking_id", sa.Text(), nullable=False),
        sa.Column("service_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.Column("included", sa.Boolean(), nullable=False),
        sa.CheckConstraint("qty BETWEEN 1 AND 6", name=op.f("ck_booking_services_qty")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_services_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_booking_services_service_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "service_id", name=op.f("pk_booking_services")),
    )
    op.create_table(
        "booking_transfers",
        sa.Column("former_device_id", sa.Text(), nullable=False),
        sa.Column("booking_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_transfers_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["former_device_id"], ["devices.id"], name=op.f("fk_booking_transfers_former_device_id")
        ),
        sa.PrimaryKeyConstraint(
            "former_device_id", "booking_id", name=op.f("pk_booking_transfers")
        ),
    )
    op.create_table(
        "card_ledger_entries",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_card_id", sa.Text(), nullable=False),
        sa.Column("credit_change", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "purchase",
                "booking",
                "booking_change",
                "cancellation",
                "adjustment",
                "expiry_change",
                "refund",
                name="ledgerreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("booking_id", sa.Text(), nullable=True),
        sa.Column("session_id", sa.Text(), nullable=True),
        sa.Column("admin_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("new_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["accounts.id"], name=op.f("fk_card_ledger_entries_admin_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_card_ledger_entries_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_card_id"],
            ["member_cards.id"],
            name=op.f("fk_card_ledger_entries_member_card_id"),
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["class_sessions.id"], name=op.f("fk_card_ledger_entries_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_ledger_entries")),
    )
    op.create_index(
        op.f("ix_card_ledger_entries_member_card_id"),
        "card_ledger_entries",
        ["member_card_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("booking_id", sa.Text(), nullable=True),
        sa.Column("member_card_id", sa.Text(), nullable=True),
        sa.Column("studio_id", sa.Text(), nullable=True),
        sa.Column("taken_by_id", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=14, scale=0), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "qris",
                "transfer",
                "bank_card",
                "app_store",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_payments_amount")),
        sa.CheckConstraint(
            "num_nonnulls(booking_id, member_card_id) = 1", name=op.f("ck_payments_subject")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_card_id"], ["member_cards.id"], name=op.f("fk_payments_member_card_id")
        ),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_payments_studio_id")),
        sa.ForeignKeyConstraint(
            ["taken_by_id"], ["accounts.id"], name=op.f("fk_payments_taken_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_booking_id"), "payments", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_payments_member_card_id"), "payments", ["member_card_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_studio_id_taken_at"), "payments", ["studio_id", "taken_at"], unique=False
    )
    op.create_index(
        op.f("ix_payments_taken_at"),
        "payments",
        ["taken_at"],
        unique=False,
        postgresql_where=sa.text("member_card_id IS NOT NULL"),
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("booking_id", sa.Text(), nullable=True),
        sa.Column(
            "result",
            sa.Enum(
                "checked_in",
                "already_checked_in",
                "wrong_class",
                "cancelled",
                "unknown_ticket",
                "too_early",
                "too_late",
                name="checkinresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_scans_account_id")),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_scans_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(
        "uq_scans_booking_id",
        "scans",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("result = 'checked_in' AND undone_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_scans_booking_id",
        table_name="scans",
        postgresql_where=sa.text("result = 'checked_in' AND undone_at IS NULL"),
    )
    op.drop_table("scans")
    op.drop_index(
        op.f("ix_payments_taken_at"),
        table_name="payments",
        postgresql_where=sa.text("member_card_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payments_studio_id_taken_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_member_card_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_booking_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_card_ledger_entries_member_card_id"), table_name="card_ledger_entries")
    op.drop_table("card_ledger_entries")
    op.drop_table("booking_transfers")
    op.drop_table("booking_services")
    op.drop_index(op.f("ix_waitlist_entries_session_id"), table_name="waitlist_entries")
    op.drop_index(op.f("ix_waitlist_entries_phone"), table_name="waitlist_entries")
    op.drop_index(
        op.f("ix_waitlist_entries_offer_expires_at"),
        table_name="waitlist_entries",
        postgresql_where=sa.text("status = 'offered'"),
    )
    op.drop_index(op.f("ix_waitlist_entries_email"), table_name="waitlist_entries")
    op.drop_index(op.f("ix_waitlist_entries_device_id"), table_name="waitlist_entries")
    op.drop_table("waitlist_entries")
    op.drop_index(op.f("ix_bookings_session_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_phone"), table_name="bookings")
    op.drop_index(
        "ix_bookings_phone_trigrams",
        table_name="bookings",
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_bookings_name_trigrams",
        table_name="bookings",
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_bookings_member_card_id"), table_name="bookings")
    op.drop_index(
        "ix_bookings_email_trigrams",
        table_name="bookings",
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_bookings_email"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_device_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_created_at_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_uploads_thread_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_push_tokens_token"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_messages_thread_id_sent_at_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_sent_at"),
        table_name="messages",
        postgresql_where=sa.text("transcript_state = 'pending'"),
    )
    op.drop_table("messages")
    op.drop_index(
        "ix_class_sessions_without_trainer",
        table_name="class_sessions",
        postgresql_where=sa.text("cancellation_reason = 'trainer_unavailable'"),
    )
    op.drop_index(op.f("ix_class_sessions_trainer_id_starts_at"), table_name="class_sessions")
    op.drop_index(op.f("ix_class_sessions_studio_id_starts_at"), table_name="class_sessions")
    op.drop_index(op.f("ix_class_sessions_rule_id_starts_at"), table_name="class_sessions")
    op.drop_table("class_sessions")
    op.drop_table("trainer_studios")
    op.drop_index(
        op.f("ix_threads_unanswered_since"),
        table_name="threads",
        postgresql_where=sa.text("unanswered_since IS NOT NULL"),
    )
    op.drop_index(op.f("ix_threads_last_message_at_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_services_studio_id"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_series_rules_series_id"), table_name="series_rules")
    op.drop_table("series_rules")
    op.drop_table("restore_codes")
    op.drop_index(op.f("ix_refresh_tokens_account_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_password_links_account_id"), table_name="password_links")
    op.drop_table("password_links")
    op.drop_index(op.f("ix_notifications_subject_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_status_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("status <> 'pending'"),
    )
    op.drop_index(
        op.f("ix_notifications_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_notifications_device_id"), table_name="notifications")
    op.drop_table("notifications")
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
    op.drop_index(op.f("ix_member_cards_owner_phone"), table_name="member_cards")
    op.drop_index(op.f("ix_member_cards_owner_email"), table_name="member_cards")
    op.drop_index(
        op.f("ix_member_cards_expires_at"),
        table_name="member_cards",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_member_cards_device_id"), table_name="member_cards")
    op.drop_index(op.f("ix_member_cards_created_at_id"), table_name="member_cards")
    op.drop_table("member_cards")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_closures_studio_id"), table_name="closures")
    op.drop_table("closures")
    op.drop_table("studios")
    op.drop_table("devices")
    op.drop_index(
        op.f("ix_card_purchases_next_check_at"),
        table_name="card_purchases",
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.drop_table("card_purchases")
    op.drop_table("card_products")
    op.drop_index(
        "uq_accounts_trainer_email",
        table_name="accounts",
        postgresql_where=sa.text("role = 'trainer'"),
    )
    op.drop_index(
        "uq_accounts_admin_email",
        table_name="accounts",
        postgresql_where=sa.text("role <> 'trainer'"),
    )
    op.drop_table("accounts")
