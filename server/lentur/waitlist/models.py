import enum
from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.database import Base, CreationTime, PrimaryKey
from lentur.devices.models import Device
from lentur.schedule.models import MAX_PARTY_SIZE, ClassSession


class WaitlistStatus(enum.StrEnum):
    WAITING = "waiting"
    OFFERED = "offered"
    BOOKED = "booked"
    LEFT = "left"
    EXPIRED = "expired"
    CLASS_CANCELLED = "class_cancelled"


OPEN_STATUSES = (WaitlistStatus.WAITING, WaitlistStatus.OFFERED)


class WaitlistEntry(Base):
    """Changed only under the lock of its class."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        CheckConstraint(f"party_size BETWEEN 1 AND {MAX_PARTY_SIZE}", name="party_size"),
        Index(None, "offer_expires_at", postgresql_where=text("status = 'offered'")),
    )

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    session_id: Mapped[str] = mapped_column(ForeignKey(ClassSession.id), index=True)
    device_id: Mapped[str] = mapped_column(ForeignKey(Device.id), index=True)
    name: Mapped[str]
    phone: Mapped[str] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(index=True)
    party_size: Mapped[int]
    status: Mapped[WaitlistStatus]
    offer_id: Mapped[str | None] = mapped_column(unique=True)
    offer_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    class_session: Mapped[ClassSession] = relationship(lazy="raise", innerjoin=True)
