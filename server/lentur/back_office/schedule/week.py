"""A studio's week."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.back_office.pages import AdminPage
from lentur.back_office.rendering import build_url
from lentur.back_office.studio_selection import SelectedStudio
from lentur.clock import get_current_date
from lentur.schedule.models import CancellationReason, ClassSession, Closure
from lentur.schedule.service import list_classes
from lentur.schemas import CalendarDate
from lentur.studios.models import Studio
from lentur.timetable.availability import list_assignable_trainers, list_closures
from lentur.timetable.suspension import list_classes_without_trainer

WEEK_PATH = "/admin/schedule"

router = APIRouter()


@dataclass(frozen=True)
class DayColumn:
    day: date
    closure: Closure | None
    classes: Sequence[ClassSession]


def build_week_url(studio: Studio, day: date) -> str:
    return build_url(WEEK_PATH, studio=studio.id, week=day)


def format_week(first_day: date, last_day: date, today: date) -> str:
    """Return "11 – 17 January" or "25 Jan – 3 Feb", with the year unless it is today's."""
    year = "" if last_day.year == today.year else f" {last_day.year}"
    if first_day.month == last_day.month:
        return f"{first_day.day} – {last_day.day} {last_day:%B}{year}"
    return f"{first_day.day} {first_day:%b} – {last_day.day} {last_day:%b}{year}"


async def list_day_columns(
    session: AsyncSession, studio: Studio, days: Sequence[date]
) -> list[DayColumn]:
    """A closed day shows its closure instead of the classes that the closure suspended."""
    closures = await list_closures(session, studio.id, days[0])
    classes = [
        class_session
        for class_session in await list_classes(session, studio, days[0], days[-1])
        if class_session.cancellation_reason is not CancellationReason.CLOSURE
    ]
    return [
        DayColumn(
            day,
            next((closure for closure in closures if closure.includes_day(day)), None),
            [class_session for class_session in classes if class_session.local_date == day],
        )
        for day in days
    ]


@router.get("")
async def show_week(
    page: AdminPage, selection: SelectedStudio, week: CalendarDate | None = None
) -> Response:
    """`week` is any day of the week to show."""
    studio = selection.current
    if studio is None:
        return await page.render("schedule/no_studio.html")
    today = get_current_date(studio.zone)
    shown_day = week or today
    days = [shown_day + timedelta(days=index - shown_day.weekday()) for index in range(7)]
    return await page.render(
        "schedule/week.html",
        selection=selection,
        studio=studio,
        today=today,
        heading=format_week(days[0], days[-1], today),
        previous_week=days[0] - timedelta(weeks=1),
        next_week=days[0] + timedelta(weeks=1),
        columns=await list_day_columns(page.session, studio, days),
        has_trainer=bool(await list_assignable_trainers(page.session, studio.id)),
        classes_without_trainer=await list_classes_without_trainer(page.session),
    )
