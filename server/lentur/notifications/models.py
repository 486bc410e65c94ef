import enum
from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lentur.auth.models import Account
from lentur.database import Base, CreationTime, PrimaryKey
from lentur.devices.models import Device


class Channel(enum.StrEnum):
    PUSH = "push"
    EMAIL = "email"


class DeliveryStatus(enum.StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    DROPPED = "dropped"


class Notification(Base):
    """An outbox row: one push or email, written in the transaction that causes it."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("status = 'pending'")),)

    id: Mapped[PrimaryKey]
    channel: Mapped[Channel]
    # The name of the template.
    kind: Mapped[str]
    device_id: Mapped[str | None] = mapped_column(ForeignKey(Device.id), index=True)
    account_id: Mapped[str | None] = mapped_column(ForeignKey(Account.id))
    email: Mapped[str | None]
    # The id of the booking, card, waitlist entry or thread that the notification is about.
    subject_id: Mapped[str] = mapped_column(index=True)
    context: Mapped[dict[str, Any]]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    due_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
