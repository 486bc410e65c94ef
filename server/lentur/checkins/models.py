import enum
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lentur.auth.models import Account
from lentur.bookings.models import Booking
from lentur.database import Base, CreationTime, PrimaryKey


class CheckInResult(enum.StrEnum):
    CHECKED_IN = "checked_in"
    ALREADY_CHECKED_IN = "already_checked_in"
    WRONG_CLASS = "wrong_class"
    CANCELLED = "cancelled"
    UNKNOWN_TICKET = "unknown_ticket"
    TOO_EARLY = "too_early"
    TOO_LATE = "too_late"


# Holds for the scan that checked a booking in, until it is undone.
SCAN_IN_EFFECT = text("result = 'checked_in' AND undone_at IS NULL")


class Scan(Base):
    """One check-in attempt, kept so that a replay of its id returns the first result."""

    __tablename__ = "scans"
    __table_args__ = (
        Index("uq_scans_booking_id", "booking_id", unique=True, postgresql_where=SCAN_IN_EFFECT),
    )

    # The `scanId` that the phone chose.
    id: Mapped[PrimaryKey]
    account_id: Mapped[str] = mapped_column(ForeignKey(Account.id))
    # None for an unknown ticket, and for a ticket of another class.
    booking_id: Mapped[str | None] = mapped_column(ForeignKey(Booking.id))
    result: Mapped[CheckInResult]
    # The booking's check-in time, as the first response reported it.
    checked_in_at: Mapped[datetime | None]
    undone_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
