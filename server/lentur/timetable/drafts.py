"""What an admin enters for a class, and the limits on it."""

from dataclasses import dataclass, fields
from datetime import date, datetime, time, timedelta
from typing import Any

from lentur.clock import get_current_time
from lentur.schedule.models import (
    MAX_CAPACITY,
    MAX_PRIVATE_CAPACITY,
    ClassSession,
    ClassTemplate,
    ClassType,
)
from lentur.timetable.errors import (
    CapacityOutOfRangeError,
    LastDayOutOfRangeError,
    StartInPastError,
    StartTooFarError,
)

MIN_DURATION_MIN = 10
MAX_DURATION_MIN = 480
MAX_LEAD_TIME = timedelta(days=731)


@dataclass(frozen=True)
class ClassDraft:
    """`day` and `start_time` are in the studio's timezone."""

    trainer_id: str
    type: ClassType
    title: str
    description: str
    duration_min: int
    capacity: int
    price: int
    day: date
    start_time: time


TEMPLATE_FIELD_NAMES = tuple(
    field.name for field in fields(ClassDraft) if field.name not in ("day", "start_time")
)


def get_template_values(source: ClassDraft | ClassTemplate) -> dict[str, Any]:
    return {name: getattr(source, name) for name in TEMPLATE_FIELD_NAMES}


def build_draft(class_session: ClassSession) -> ClassDraft:
    return ClassDraft(
        **get_template_values(class_session),
        day=class_session.local_date,
        start_time=class_session.local_start.time(),
    )


def require_capacity_in_range(source: ClassDraft | ClassTemplate) -> None:
    max_capacity = MAX_PRIVATE_CAPACITY if source.type is ClassType.PRIVATE else MAX_CAPACITY
    if not 1 <= source.capacity <= max_capacity:
        raise CapacityOutOfRangeError(source.capacity, max_capacity)


def require_start_in_range(starts_at: datetime) -> None:
    now = get_current_time()
    if starts_at <= now:
        raise StartInPastError(f"starts_at {starts_at.isoformat()} is in the past")
    if starts_at > now + MAX_LEAD_TIME:
        raise StartTooFarError(f"starts_at is more than {MAX_LEAD_TIME.days} days ahead")


def require_last_day_in_range(first_day: date, last_day: date, max_day_count: int) -> None:
    latest_day = first_day + timedelta(days=max_day_count - 1)
    if not first_day <= last_day <= latest_day:
        raise LastDayOutOfRangeError(first_day, latest_day)
