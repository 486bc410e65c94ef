"""Closing a studio for a range of days, and reopening it."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.clock import get_current_time, get_day_end, get_day_start
from lentur.schedule.models import CancellationReason, ClassSession, Closure
from lentur.schedule.service import lock_classes
from lentur.studios.models import Studio
from lentur.studios.service import get_studio
from lentur.timetable.announcements import TrainerNotice, notify_trainers
from lentur.timetable.availability import list_closures
from lentur.timetable.cancellation import cancel_locked_classes
from lentur.timetable.drafts import require_last_day_in_range, require_start_in_range
from lentur.timetable.errors import ClosureNotFoundError, StudioClosedError
from lentur.timetable.impact import Impact
from lentur.timetable.locking import lock_timetable
from lentur.timetable.suspension import IS_SCHEDULED_OR_SUSPENDED, schedule_where_possible

MAX_CLOSURE_DAY_COUNT = 92


async def close_studio(
    session: AsyncSession,
    studio: Studio,
    first_day: date,
    last_day: date,
    reason: str,
    confirmed_client_count: int | None = None,
) -> Impact:
    """Cancel the bookings of those days' classes, and suspend the classes."""
    await lock_timetable(session)
    require_start_in_range(get_day_end(first_day, studio.zone))
    require_last_day_in_range(first_day, last_day, MAX_CLOSURE_DAY_COUNT)
    for other in await list_closures(session, studio.id, first_day):
        if other.first_day <= last_day:
            raise StudioClosedError(max(first_day, other.first_day))
    closure = Closure(studio_id=studio.id, first_day=first_day, last_day=last_day, reason=reason)
    session.add(closure)
    classes = await lock_closure_classes(session, studio, closure)
    return await cancel_locked_classes(
        session, classes, CancellationReason.CLOSURE, confirmed_client_count
    )


async def get_closure(session: AsyncSession, closure_id: str) -> Closure:
    closure = await session.get(Closure, closure_id, populate_existing=True)
    if closure is None:
        raise ClosureNotFoundError(f"No closure has id {closure_id}")
    return closure


async def reopen_studio(session: AsyncSession, closure_id: str) -> list[ClassSession]:
    """End a closure and return the classes that are scheduled again, without their bookings."""
    await lock_timetable(session)
    closure = await get_closure(session, closure_id)
    studio = await get_studio(session, closure.studio_id)
    classes = await lock_closure_classes(session, studio, closure)
    await session.delete(closure)
    restored_classes = await schedule_where_possible(
        session, [class_session for class_session in classes if class_session.is_suspended]
    )
    notify_trainers(session, TrainerNotice.ASSIGNED, restored_classes)
    return restored_classes


async def lock_closure_classes(
    session: AsyncSession, studio: Studio, closure: Closure
) -> list[ClassSession]:
    """Lock the closure's upcoming classes, except those that an admin cancelled."""
    class_ids = await session.scalars(
        select(ClassSession.id).where(
            ClassSession.studio_id == studio.id,
            ClassSession.starts_at > get_current_time(),
            ClassSession.starts_at >= get_day_start(closure.first_day, studio.zone),
            ClassSession.starts_at < get_day_end(closure.last_day, studio.zone),
            IS_SCHEDULED_OR_SUSPENDED,
        )
    )
    classes = await lock_classes(session, class_ids.all())
    return sorted(classes.values(), key=lambda class_session: class_session.starts_at)
