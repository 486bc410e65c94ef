"""Cancelling one class or the rest of a series."""

from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.class_changes import cancel_class_bookings
from lentur.schedule.announcements import publish_class_change
from lentur.schedule.models import CancellationReason, ClassSession
from lentur.schedule.service import require_not_ended
from lentur.timetable.announcements import TrainerNotice, notify_trainers
from lentur.timetable.impact import Impact, measure_cancellation, require_confirmation
from lentur.timetable.locking import Scope, lock_selection
from lentur.timetable.suspension import filter_scheduled_classes, set_cancellation


async def cancel_classes(
    session: AsyncSession,
    class_id: str,
    scope: Scope = Scope.CLASS,
    confirmed_client_count: int | None = None,
) -> Impact:
    """Cancel idempotently, until the class ends. A wider `scope` also ends the series."""
    selection = await lock_selection(session, class_id, scope)
    require_not_ended(selection.anchor)
    last_day = selection.anchor.local_date - timedelta(days=1)
    for rule in selection.rules:
        rule.last_day = min(rule.last_day or date.max, last_day)
    return await cancel_locked_classes(
        session, selection.classes, CancellationReason.ADMIN, confirmed_client_count
    )


async def cancel_locked_classes(
    session: AsyncSession,
    classes: Collection[ClassSession],
    reason: CancellationReason,
    confirmed_client_count: int | None,
) -> Impact:
    """Give `classes` the `reason`. Only those that were scheduled have anyone to notify."""
    scheduled_classes = filter_scheduled_classes(classes)
    impact = await measure_cancellation(session, scheduled_classes)
    require_confirmation(impact, confirmed_client_count)
    for class_session in classes:
        set_cancellation(class_session, reason)
        publish_class_change(session, class_session)
    await cancel_class_bookings(session, scheduled_classes)
    notify_trainers(session, TrainerNotice.CANCELLED, scheduled_classes)
    return impact
