"""Reading and locking classes. `lentur.timetable` changes them."""

from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from lentur.clock import get_current_time, get_day_end, get_day_start
from lentur.schedule.errors import (
    ClassCancelledError,
    ClassEndedError,
    ClassNotFoundError,
    ClassStartedError,
)
from lentur.schedule.models import ClassSession, ClassStatus
from lentur.studios.models import Studio

CLASSES = select(ClassSession).options(
    joinedload(ClassSession.studio), joinedload(ClassSession.trainer)
)

CLASSES_IN_RANGE = CLASSES.where(
    ClassSession.studio_id == bindparam("studio_id"),
    ClassSession.starts_at >= bindparam("range_start"),
    ClassSession.starts_at < bindparam("range_end"),
).order_by(ClassSession.starts_at, ClassSession.id)

# The lock is taken in a subquery, so the joins see the row as it is after any wait.
LockedClass = aliased(
    ClassSession,
    select(ClassSession)
    .where(ClassSession.id.in_(bindparam("class_ids", expanding=True)))
    .order_by(ClassSession.id)
    .with_for_update(key_share=True)
    .subquery(),
)
LOCKED_CLASSES = (
    select(LockedClass)
    .options(joinedload(LockedClass.studio), joinedload(LockedClass.trainer))
    .execution_options(populate_existing=True)
)


async def list_classes(
    session: AsyncSession, studio: Studio, first_day: date, last_day: date
) -> Sequence[ClassSession]:
    """Return the classes from `first_day` to `last_day` inclusive, in the studio's timezone."""
    parameters = {
        "studio_id": studio.id,
        "range_start": get_day_start(first_day, studio.zone),
        "range_end": get_day_end(last_day, studio.zone),
    }
    return (await session.scalars(CLASSES_IN_RANGE, parameters)).all()


async def get_class(session: AsyncSession, class_id: str) -> ClassSession:
    class_session = await session.scalar(CLASSES.where(ClassSession.id == class_id))
    if class_session is None:
        raise ClassNotFoundError(f"No class has id {class_id}")
    return class_session


async def get_next_class(session: AsyncSession, studio_id: str, title: str) -> ClassSession:
    class_session = await session.scalar(
        CLASSES.where(
            ClassSession.studio_id == studio_id,
            ClassSession.title == title,
            ClassSession.status == ClassStatus.SCHEDULED,
            ClassSession.starts_at > get_current_time(),
        )
        .order_by(ClassSession.starts_at)
        .limit(1)
    )
    if class_session is None:
        raise ClassNotFoundError(f"Studio {studio_id} has no upcoming class with this title")
    return class_session


async def lock_classes(
    session: AsyncSession, class_ids: Collection[str]
) -> dict[str, ClassSession]:
    """Lock classes in ascending id order. Lock them before any booking or member card."""
    rows = await session.scalars(LOCKED_CLASSES, {"class_ids": list(class_ids)})
    classes = {class_session.id: class_session for class_session in rows}
    for class_id in class_ids:
        if class_id not in classes:
            raise ClassNotFoundError(f"No class has id {class_id}")
    return classes


async def lock_class(session: AsyncSession, class_id: str) -> ClassSession:
    return (await lock_classes(session, [class_id]))[class_id]


def has_started(class_session: ClassSession) -> bool:
    return class_session.starts_at <= get_current_time()


def has_ended(class_session: ClassSession) -> bool:
    return class_session.ends_at <= get_current_time()


def require_scheduled(class_session: ClassSession) -> None:
    if class_session.status is ClassStatus.CANCELLED or not class_session.studio.active:
        raise ClassCancelledError(f"Class {class_session.id} is cancelled")


def require_not_started(class_session: ClassSession) -> None:
    if has_started(class_session):
        raise ClassStartedError(f"Class {class_session.id} has already started")


def require_not_ended(class_session: ClassSession) -> None:
    if has_ended(class_session):
        raise ClassEndedError(f"Class {class_session.id} has already ended")
