"""Occupancy and attendance of the classes that have ended."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Integer, Row, Subquery, cast, extract, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.bookings.models import Booking, BookingStatus, CancelledBy
from lentur.clock import get_current_time
from lentur.reports.period import Period
from lentur.schedule.models import ClassSession, ClassStatus


@dataclass(frozen=True)
class ClassFigures:
    """Every count but `class_count` and `minute_count` counts people."""

    class_count: int
    minute_count: int
    capacity: int
    booked_count: int
    attended_count: int
    cancelled_count: int

    @property
    def no_show_count(self) -> int:
        return self.booked_count - self.attended_count

    @property
    def occupancy(self) -> float:
        return self.booked_count / self.capacity if self.capacity else 0.0

    @property
    def attendance(self) -> float:
        return self.attended_count / self.booked_count if self.booked_count else 0.0

    @property
    def hour_count(self) -> float:
        return self.minute_count / 60


@dataclass(frozen=True)
class ClassReport:
    total: ClassFigures
    # The fullest class first.
    by_title: list[tuple[str, ClassFigures]]
    # The busiest trainer first.
    by_trainer: list[tuple[str, ClassFigures]]
    # Keyed by weekday (Monday is 0) and hour.
    by_start: dict[tuple[int, int], ClassFigures]


def select_held_classes(period: Period) -> Subquery:
    """Return one row for each class that was held, with its people counts."""
    people = func.sum(Booking.party_size)
    bookings = (
        select(
            people.filter(Booking.status == BookingStatus.CHECKED_IN).label("attended_count"),
            people.filter(Booking.cancelled_by == CancelledBy.CLIENT).label("cancelled_count"),
        )
        .where(Booking.session_id == ClassSession.id)
        .lateral()
    )
    local_start = period.convert_to_local(ClassSession.starts_at)
    return (
        select(
            ClassSession.title,
            ClassSession.trainer_id,
            Account.name.label("trainer_name"),
            (cast(extract("isodow", local_start), Integer) - 1).label("weekday"),
            cast(extract("hour", local_start), Integer).label("hour"),
            ClassSession.duration_min.label("minute_count"),
            ClassSession.capacity,
            ClassSession.booked_count,
            bookings.c.attended_count,
            bookings.c.cancelled_count,
        )
        .select_from(ClassSession)
        .join(ClassSession.trainer)
        .join(bookings, true())
        .where(
            ClassSession.studio_id == period.studio.id,
            period.build_condition(ClassSession.starts_at),
            ClassSession.status == ClassStatus.SCHEDULED,
            ClassSession.ends_at <= get_current_time(),
        )
        .subquery()
    )


async def build_class_report(session: AsyncSession, period: Period) -> ClassReport:
    """Read the bookings once: each result row belongs to one of four grouping sets."""
    held = select_held_classes(period).c
    summed_columns = (
        held.minute_count,
        held.capacity,
        held.booked_count,
        held.attended_count,
        held.cancelled_count,
    )
    result = await session.execute(
        select(
            held.title,
            held.trainer_name,
            held.weekday,
            held.hour,
            func.count().label("class_count"),
            *(
                cast(func.coalesce(func.sum(column), 0), Integer).label(column.name)
                for column in summed_columns
            ),
        ).group_by(
            func.grouping_sets(
                tuple_(held.title),
                tuple_(held.trainer_id, held.trainer_name),
                tuple_(held.weekday, held.hour),
                tuple_(),
            )
        )
    )
    by_title, by_trainer, by_start = [], [], {}
    for row in result:
        if row.title is not None:
            by_title.append((row.title, read_figures(row)))
        elif row.trainer_name is not None:
            by_trainer.append((row.trainer_name, read_figures(row)))
        elif row.weekday is not None:
            by_start[row.weekday, row.hour] = read_figures(row)
        else:
            total = read_figures(row)
    by_title.sort(key=lambda item: (-item[1].occupancy, item[0]))
    by_trainer.sort(key=lambda item: (-item[1].class_count, item[0]))
    return ClassReport(total, by_title, by_trainer, dict(sorted(by_start.items())))


def read_figures(row: Row[*tuple[Any, ...]]) -> ClassFigures:
    return ClassFigures(
        row.class_count,
        row.minute_count,
        row.capacity,
        row.booked_count,
        row.attended_count,
        row.cancelled_count,
    )
