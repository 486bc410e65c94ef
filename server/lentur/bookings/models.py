import enum
import secrets
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.auth.models import Account
from lentur.cards.models import MemberCard
from lentur.database import Base, CreationTime, PrimaryKey, Rupiah
from lentur.devices.models import Device
from lentur.schedule.models import MAX_PARTY_SIZE, ClassSession
from lentur.studios.models import Service

TICKET_CODE_LENGTH = 21
IDEMPOTENCY_CONSTRAINT_NAME = "uq_bookings_idempotency_key"


def generate_ticket_code() -> str:
    return secrets.token_urlsafe(TICKET_CODE_LENGTH)[:TICKET_CODE_LENGTH]


def build_search_index(column_name: str) -> Index:
    return Index(
        f"ix_bookings_{column_name}_trigrams",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


class BookingStatus(enum.StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    CHECKED_IN = "checked_in"


class CancelledBy(enum.StrEnum):
    CLIENT = "client"
    STUDIO = "studio"


def calculate_amount_due(status: BookingStatus, total: int, paid_amount: int) -> int:
    """The result is negative when the studio owes the client a refund."""
    amount_owed = 0 if status is BookingStatus.CANCELLED else total
    return amount_owed - paid_amount


class ServiceLine(Base):
    """An extra on a booking, with the name and unit price that it had when it was booked."""

    __tablename__ = "booking_services"
    __table_args__ = (CheckConstraint(f"qty BETWEEN 1 AND {MAX_PARTY_SIZE}", name="qty"),)

    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    service_id: Mapped[str] = mapped_column(ForeignKey(Service.id), primary_key=True)
    name: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[Rupiah]
    # True if the booking's member card makes the line free.
    included: Mapped[bool]


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint(f"party_size BETWEEN 1 AND {MAX_PARTY_SIZE}", name="party_size"),
        CheckConstraint("credits_used BETWEEN 0 AND party_size", name="credits_used"),
        CheckConstraint("total >= 0 AND paid_amount >= 0", name="amounts"),
        UniqueConstraint("origin_device_id", "idempotency_key", name=IDEMPOTENCY_CONSTRAINT_NAME),
        Index(None, "created_at", "id"),
        Index(None, "phone", postgresql_ops={"phone": "text_pattern_ops"}),
        build_search_index("name"),
        build_search_index("phone"),
        build_search_index("email"),
    )

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True, default=generate_ticket_code)
    session_id: Mapped[str] = mapped_column(ForeignKey(ClassSession.id), index=True)
    # The phone that holds the ticket now. None for a desk booking.
    device_id: Mapped[str | None] = mapped_column(ForeignKey(Device.id), index=True)

    name: Mapped[str]
    # None only after erasure.
    phone: Mapped[str | None]
    # None after erasure, or if the desk was given none.
    email: Mapped[str | None] = mapped_column(index=True)
    party_size: Mapped[int]
    guest_names: Mapped[list[str]]

    class_price: Mapped[Rupiah]
    member_card_id: Mapped[str | None] = mapped_column(ForeignKey(MemberCard.id), index=True)
    # Kept after a cancellation, which returns the credits to the card.
    credits_used: Mapped[int]
    total: Mapped[Rupiah]
    # The sum of the booking's payments, maintained under the booking's lock.
    paid_amount: Mapped[Rupiah] = mapped_column(default=0)

    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.CONFIRMED)
    cancelled_by: Mapped[CancelledBy | None]
    checked_in_at: Mapped[datetime | None]
    checked_in_by_id: Mapped[str | None] = mapped_column(ForeignKey(Account.id))
    created_at: Mapped[CreationTime]

    # The phone that sent the request, which scopes the key even after a restore.
    origin_device_id: Mapped[str | None] = mapped_column(ForeignKey(Device.id))
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]

    class_session: Mapped[ClassSession] = relationship(lazy="raise", innerjoin=True)
    services: Mapped[list[ServiceLine]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=ServiceLine.name
    )

    @property
    def amount_due(self) -> int:
        return calculate_amount_due(self.status, self.total, self.paid_amount)


class BookingTransfer(Base):
    """Records that a restore moved a booking away from a phone."""

    __tablename__ = "booking_transfers"

    former_device_id: Mapped[str] = mapped_column(ForeignKey(Device.id), primary_key=True)
    booking_id: Mapped[str] = mapped_column(ForeignKey(Booking.id), primary_key=True)
    created_at: Mapped[CreationTime]
