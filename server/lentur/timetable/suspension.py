"""Suspending the classes that cannot be held, and scheduling them again."""

from collections.abc import Collection, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.clock import get_current_time
from lentur.schedule.announcements import publish_class_change
from lentur.schedule.models import CancellationReason, ClassSession, ClassStatus
from lentur.schedule.service import CLASSES
from lentur.studios.models import Studio
from lentur.timetable.availability import (
    filter_closed_classes,
    find_overlapping_class,
    list_assignable_trainers,
)

IS_SCHEDULED_OR_SUSPENDED = ClassSession.cancellation_reason.is_distinct_from(
    CancellationReason.ADMIN
)


def set_cancellation(class_session: ClassSession, reason: CancellationReason | None) -> None:
    class_session.cancellation_reason = reason
    class_session.status = ClassStatus.SCHEDULED if reason is None else ClassStatus.CANCELLED


def filter_scheduled_classes(classes: Collection[ClassSession]) -> list[ClassSession]:
    return [
        class_session for class_session in classes if class_session.status is ClassStatus.SCHEDULED
    ]


async def schedule_where_possible(
    session: AsyncSession, classes: Sequence[ClassSession]
) -> list[ClassSession]:
    """Schedule or suspend each of one studio's unbooked `classes`; return the scheduled ones."""
    if not classes:
        return []
    closed_classes = await filter_closed_classes(session, classes)
    trainers = await list_assignable_trainers(session, classes[0].studio_id)
    # One at a time, because two of the classes may overlap each other.
    for class_session in classes:
        reason = None
        if class_session in closed_classes:
            reason = CancellationReason.CLOSURE
        elif class_session.trainer not in trainers or await find_overlapping_class(
            session, [class_session]
        ):
            reason = CancellationReason.TRAINER_UNAVAILABLE
        set_cancellation(class_session, reason)
        publish_class_change(session, class_session)
    return filter_scheduled_classes(classes)


async def list_classes_without_trainer(session: AsyncSession) -> Sequence[ClassSession]:
    """Return the upcoming classes of active studios that are suspended and need a trainer."""
    classes = await session.scalars(
        CLASSES.where(
            ClassSession.cancellation_reason == CancellationReason.TRAINER_UNAVAILABLE,
            ClassSession.starts_at > get_current_time(),
            ClassSession.studio.has(Studio.active),
        ).order_by(ClassSession.starts_at)
    )
    return classes.all()
