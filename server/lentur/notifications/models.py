import enum
from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lentur.clock import get_current_time
from lentur.database import Base, CreationTime, PrimaryKey
from lentur.devices.models import Device, Platform


class Channel(enum.StrEnum):
    PUSH = "push"
    EMAIL = "email"


class DeliveryStatus(enum.StrEnum):
    PENDING = "pending"
    SENT = "sent"
    # Delivery did not succeed, and an admin can retry it.
    FAILED = "failed"
    # Delivery was not attempted: the row expired, or its recipient cannot be reached.
    DROPPED = "dropped"


class FailureReason(enum.StrEnum):
    NO_PUSH_TOKEN = "no_push_token"
    NOT_CONFIGURED = "not_configured"
    CREDENTIALS_REJECTED = "credentials_rejected"
    MESSAGE_REJECTED = "message_rejected"
    UNAVAILABLE = "unavailable"
    INTERNAL_ERROR = "internal_error"


class Notification(Base):
    """An outbox row: one push or email, written in the transaction that causes it."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("status = 'pending'")),
        Index(None, "status", "due_at", postgresql_where=text("status <> 'pending'")),
    )

    id: Mapped[PrimaryKey]
    channel: Mapped[Channel]
    # The name of the template.
    kind: Mapped[str]
    device_id: Mapped[str | None] = mapped_column(ForeignKey(Device.id), index=True)
    account_id: Mapped[str | None] = mapped_column(ForeignKey("accounts.id"))
    email: Mapped[str | None]
    # The id of the booking, card, waitlist entry or thread that the notification is about.
    subject_id: Mapped[str] = mapped_column(index=True)
    context: Mapped[dict[str, Any]]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    # The time of the next attempt. Once the row is no longer pending, the time of the last one.
    due_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    failure_reason: Mapped[FailureReason | None]
    # A retry skips the phones that already received the push.
    delivered_token_ids: Mapped[list[str]] = mapped_column(default=list)

    def has_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time()


class PushToken(Base):
    """A phone's FCM token. A phone on which a trainer is signed in has a row for each owner."""

    __tablename__ = "push_tokens"
    __table_args__ = (
        CheckConstraint("(device_id IS NULL) <> (sign_in_id IS NULL)", name="one_owner"),
    )

    id: Mapped[PrimaryKey]
    token: Mapped[str] = mapped_column(index=True)
    platform: Mapped[Platform]
    device_id: Mapped[str | None] = mapped_column(ForeignKey(Device.id), unique=True)
    # A trainer's token ends with the sign-in that registered it.
    sign_in_id: Mapped[str | None] = mapped_column(
        ForeignKey("refresh_tokens.id", ondelete="CASCADE"), unique=True
    )
