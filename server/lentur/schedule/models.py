import enum
from datetime import date, datetime, time, timedelta

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, Interval, literal, text
from sqlalchemy.ext.hybrid import hybrid_property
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


class CancellationReason(enum.StrEnum):
    """Only `ADMIN` is final. A class with another reason is suspended, and can be restored."""

    ADMIN = "admin"
    CLOSURE = "closure"
    TRAINER_UNAVAILABLE = "trainer_unavailable"


class ClassTemplate:
    """The columns that a class copies from its series."""

    studio_id: Mapped[str] = mapped_column(ForeignKey(Studio.id))
    trainer_id: Mapped[str] = mapped_column(ForeignKey(Account.id))
    type: Mapped[ClassType]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    duration_min: Mapped[int]
    capacity: Mapped[int]
    price: Mapped[Rupiah]


class SeriesRule(ClassTemplate, Base):
    """One weekday of a weekly series. The rules of a series share its `series_id`."""

    __tablename__ = "series_rules"

    id: Mapped[PrimaryKey]
    series_id: Mapped[str] = mapped_column(index=True)
    # In the studio's timezone, like the days.
    start_time: Mapped[time]
    # The first occurrence that has no class yet. Earlier ones are never generated again.
    next_day: Mapped[date]
    # None for an open-ended series.
    last_day: Mapped[date | None]


class Closure(Base):
    """The days, both inclusive, on which a studio holds no class."""

    __tablename__ = "closures"
    __table_args__ = (CheckConstraint("first_day <= last_day", name="days"),)

    id: Mapped[PrimaryKey]
    studio_id: Mapped[str] = mapped_column(ForeignKey(Studio.id), index=True)
    first_day: Mapped[date]
    last_day: Mapped[date]
    reason: Mapped[str]

    def includes_day(self, day: date) -> bool:
        return self.first_day <= day <= self.last_day


class ClassSession(ClassTemplate, Base):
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
        Index(None, "rule_id", "starts_at"),
        Index(
            "ix_class_sessions_without_trainer",
            "starts_at",
            postgresql_where=text("cancellation_reason = 'trainer_unavailable'"),
        ),
    )

    id: Mapped[PrimaryKey]
    starts_at: Mapped[datetime]
    # People, not bookings.
    booked_count: Mapped[int] = mapped_column(default=0)
    # Spots held for open waitlist offers.
    held_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[ClassStatus] = mapped_column(default=ClassStatus.SCHEDULED)
    cancellation_reason: Mapped[CancellationReason | None]
    # None for a class that is not part of a series.
    rule_id: Mapped[str | None] = mapped_column(ForeignKey(SeriesRule.id))

    studio: Mapped[Studio] = relationship(lazy="raise", innerjoin=True)
    trainer: Mapped[Account] = relationship(lazy="raise", innerjoin=True)

    @hybrid_property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_min)

    @ends_at.inplace.expression
    @classmethod
    def _build_end_expression(cls) -> ColumnElement[datetime]:
        return cls.starts_at + literal(timedelta(minutes=1), Interval).op("*")(cls.duration_min)

    @hybrid_property
    def spots_left(self) -> int:
        return self.capacity - self.booked_count - self.held_count

    @property
    def local_start(self) -> datetime:
        return self.starts_at.astimezone(self.studio.zone)

    @property
    def local_date(self) -> date:
        return self.local_start.date()

    @property
    def is_suspended(self) -> bool:
        return self.cancellation_reason not in (None, CancellationReason.ADMIN)
