"""The classes, attendance and revenue of a studio's current day."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.desk import Attendance, list_class_bookings, summarize_attendance
from lentur.clock import get_current_date
from lentur.reports.period import Period
from lentur.reports.revenue import RevenueReport, build_revenue_report
from lentur.schedule.models import ClassSession
from lentur.schedule.service import list_classes
from lentur.studios.models import Studio


@dataclass(frozen=True)
class StudioDay:
    studio: Studio
    day: date
    classes: Sequence[tuple[ClassSession, Attendance]]
    attendance: Attendance
    revenue: RevenueReport


async def summarize_today(session: AsyncSession, studio: Studio) -> StudioDay:
    day = get_current_date(studio.zone)
    classes = await list_classes(session, studio, day, day)
    bookings = await list_class_bookings(session, [class_session.id for class_session in classes])
    return StudioDay(
        studio=studio,
        day=day,
        classes=[
            (class_session, summarize_attendance(bookings[class_session.id]))
            for class_session in classes
        ],
        attendance=summarize_attendance(
            booking for class_bookings in bookings.values() for booking in class_bookings
        ),
        revenue=await build_revenue_report(session, Period(studio, day, day)),
    )
