"""Whether a class can be held: its studio is open and its trainer is free.

The checks are reliable only under the timetable's lock.
"""

from collections.abc import Collection, Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lentur.auth.models import Account, Role
from lentur.schedule.models import ClassSession, ClassStatus, Closure
from lentur.schedule.service import CLASSES
from lentur.studios.models import Studio
from lentur.timetable.drafts import MAX_DURATION_MIN
from lentur.timetable.errors import (
    StudioClosedError,
    TrainerConflictError,
    TrainerNotAssignableError,
)

CheckedClass = aliased(ClassSession)


async def list_assignable_trainers(session: AsyncSession, studio_id: str) -> Sequence[Account]:
    trainers = await session.scalars(
        select(Account)
        .where(
            Account.role == Role.TRAINER,
            Account.active,
            Account.studios.any(Studio.id == studio_id),
        )
        .order_by(Account.name)
    )
    return trainers.all()


async def get_assignable_trainer(session: AsyncSession, studio_id: str, trainer_id: str) -> Account:
    for trainer in await list_assignable_trainers(session, studio_id):
        if trainer.id == trainer_id:
            return trainer
    raise TrainerNotAssignableError(f"{trainer_id} is not an active trainer of studio {studio_id}")


async def list_closures(session: AsyncSession, studio_id: str, from_day: date) -> Sequence[Closure]:
    """Return the closures that end on or after `from_day`, earliest first."""
    closures = await session.scalars(
        select(Closure)
        .where(Closure.studio_id == studio_id, Closure.last_day >= from_day)
        .order_by(Closure.first_day)
    )
    return closures.all()


async def filter_closed_classes(
    session: AsyncSession, classes: Sequence[ClassSession]
) -> list[ClassSession]:
    """Return those of one studio's `classes` that start on a day of a closure."""
    if not classes:
        return []
    first_day = min(class_session.local_date for class_session in classes)
    closures = await list_closures(session, classes[0].studio_id, first_day)
    return [
        class_session
        for class_session in classes
        if any(closure.includes_day(class_session.local_date) for closure in closures)
    ]


async def find_overlapping_class(
    session: AsyncSession, classes: Collection[ClassSession]
) -> ClassSession | None:
    """Return the earliest scheduled class, in any studio, that shares a trainer and a moment."""
    if not classes:
        return None
    await session.flush()
    earliest_start = min(class_session.starts_at for class_session in classes)
    return await session.scalar(
        CLASSES.join(CheckedClass, CheckedClass.trainer_id == ClassSession.trainer_id)
        .where(
            CheckedClass.id.in_([class_session.id for class_session in classes]),
            ClassSession.id != CheckedClass.id,
            ClassSession.status == ClassStatus.SCHEDULED,
            ClassSession.starts_at < CheckedClass.ends_at,
            ClassSession.ends_at > CheckedClass.starts_at,
            # Implied by the previous condition; it keeps the index scan off the trainer's history.
            ClassSession.starts_at > earliest_start - timedelta(minutes=MAX_DURATION_MIN),
        )
        .order_by(ClassSession.starts_at)
        .limit(1)
    )


async def require_available(session: AsyncSession, classes: Sequence[ClassSession]) -> None:
    if closed_classes := await filter_closed_classes(session, classes):
        raise StudioClosedError(closed_classes[0].local_date)
    if other := await find_overlapping_class(session, classes):
        raise TrainerConflictError(
            other.trainer.name, other.title, other.studio.name, other.local_start
        )
