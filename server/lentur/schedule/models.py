import enum
from datetime import date, datetime, timedelta

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.auth.models import Account
from lentur.database import Base, PrimaryKey, Rupiah
from lentur.studios.models import Studio

MAX_CAPACITY = 30
MAX_PRIVATE_CAPACITY = 2
MAX_PARTY_SIZE = 6


class ClassType(enum.StrEnum):
    GROUP = "group"
    KIDS = "kids"
    PRIVATE = "private"


class ClassStatus(enum.StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class ClassSession(Base):
    __tablename__ = "class_sessions"
    __table_args__ = (
        CheckConstraint(f"capacity BETWEEN 1 AND {MAX_CAPACITY}", name="capacity"),
        CheckConstraint(
            f"type <> 'private' OR capacity <= {MAX_PRIVATE_CAPACITY}", name="private_capacity"
        ),
        CheckConstraint(
            "booked_count >= 0 AND held_count >= 0 AND booked_count + held_count <= capacity",
            name="spots",
        ),
        CheckConstraint("price >= 0", name="price"),
        CheckConstraint("duration_min > 0", name="duration"),
        Index(None, "studio_id", "starts_at"),
        Index(None, "trainer_id", "starts_at"),
    )

    id: Mapped[PrimaryKey]
    studio_id: Mapped[str] = mapped_column(ForeignKey(Studio.id))
    trainer_id: Mapped[str] = mapped_column(ForeignKey(Account.id))
    type: Mapped[ClassType]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    starts_at: Mapped[datetime]
    duration_min: Mapped[int]
    capacity: Mapped[int]
    # People, not bookings.
    booked_count: Mapped[int] = mapped_column(default=0)
    # Spots held for open waitlist offers.
    held_count: Mapped[int] = mapped_column(default=0)
    price: Mapped[Rupiah]
    status: Mapped[ClassStatus] = mapped_column(default=ClassStatus.SCHEDULED)

    studio: Mapped[Studio] = relationship(lazy="raise", innerjoin=True)
    trainer: Mapped[Account] = relationship(lazy="raise", innerjoin=True)

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_min)

    @property
    def spots_left(self) -> int:
        return self.capacity - self.booked_count - self.held_count

    @property
    def local_date(self) -> date:
        return self.starts_at.astimezone(self.studio.zone).date()
