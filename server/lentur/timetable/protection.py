"""Changes to studios and trainers that must not strand or shift an upcoming class."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.accounts import disable_account, update_account
from lentur.auth.models import Account, Role
from lentur.clock import get_current_time
from lentur.errors import DomainError
from lentur.schedule.models import ClassSession, ClassStatus
from lentur.schedule.service import CLASSES
from lentur.studios.management import StudioDetails, set_studio_details
from lentur.studios.models import Studio
from lentur.timetable.drafts import MAX_DURATION_MIN
from lentur.timetable.locking import lock_timetable
from lentur.timetable.suspension import IS_SCHEDULED_OR_SUSPENDED

MAX_LISTED_CLASS_COUNT = 10
IS_SCHEDULED = ClassSession.status == ClassStatus.SCHEDULED


class UpcomingClassesError(DomainError):
    code = "upcoming_classes"

    def __init__(self, class_count: int) -> None:
        super().__init__(f"The change affects {class_count} upcoming classes", count=class_count)


@dataclass(frozen=True)
class UpcomingClasses:
    count: int
    earliest: Sequence[ClassSession]


async def find_upcoming_classes(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> UpcomingClasses:
    """Find the classes that match `conditions` and have not ended."""
    now = get_current_time()
    conditions = (
        *conditions,
        ClassSession.ends_at > now,
        # Implied by the previous condition; it bounds the index scan.
        ClassSession.starts_at > now - timedelta(minutes=MAX_DURATION_MIN),
    )
    count = await session.scalar(select(func.count()).where(*conditions)) or 0
    earliest = await session.scalars(
        CLASSES.where(*conditions).order_by(ClassSession.starts_at).limit(MAX_LISTED_CLASS_COUNT)
    )
    return UpcomingClasses(count, earliest.all())


async def find_studio_classes(session: AsyncSession, studio: Studio) -> UpcomingClasses:
    return await find_upcoming_classes(session, IS_SCHEDULED, ClassSession.studio_id == studio.id)


async def find_trainer_classes(session: AsyncSession, account: Account) -> UpcomingClasses:
    return await find_upcoming_classes(session, IS_SCHEDULED, ClassSession.trainer_id == account.id)


async def require_no_upcoming_class(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> None:
    """The timetable's lock keeps the answer true until the transaction ends."""
    await lock_timetable(session)
    if class_count := (await find_upcoming_classes(session, *conditions)).count:
        raise UpcomingClassesError(class_count)


async def update_studio(session: AsyncSession, studio: Studio, details: StudioDetails) -> None:
    if details.timezone != studio.timezone:
        # A suspended class can be restored, so its start still matters.
        await require_no_upcoming_class(
            session, IS_SCHEDULED_OR_SUSPENDED, ClassSession.studio_id == studio.id
        )
    await set_studio_details(session, studio, details)


async def deactivate_studio(session: AsyncSession, studio: Studio) -> None:
    await require_no_upcoming_class(session, IS_SCHEDULED, ClassSession.studio_id == studio.id)
    studio.active = False


async def update_trainer(
    session: AsyncSession, trainer: Account, *, name: str, email: str, studio_ids: Collection[str]
) -> None:
    removed_ids = [studio.id for studio in trainer.studios if studio.id not in studio_ids]
    await require_no_upcoming_class(
        session,
        IS_SCHEDULED,
        ClassSession.trainer_id == trainer.id,
        ClassSession.studio_id.in_(removed_ids),
    )
    await update_account(
        session, trainer, role=Role.TRAINER, name=name, email=email, studio_ids=studio_ids
    )


async def disable_unassigned_account(session: AsyncSession, account: Account) -> None:
    await require_no_upcoming_class(session, IS_SCHEDULED, ClassSession.trainer_id == account.id)
    await disable_account(session, account)
