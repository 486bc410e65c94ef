"""The timetable's lock, and the classes that a change applies to."""

import enum
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.schedule.models import ClassSession, SeriesRule
from lentur.schedule.service import CLASSES, get_class, lock_classes
from lentur.timetable.suspension import IS_SCHEDULED_OR_SUSPENDED

TIMETABLE_LOCK_KEY = 7_100_001


class Scope(enum.StrEnum):
    CLASS = "class"
    # The class and the later ones on its weekday of the series.
    WEEKDAY = "weekday"
    # The class and every later one of its series.
    SERIES = "series"


@dataclass(frozen=True)
class Selection:
    # The class that the admin opened. It is the first of `classes`.
    anchor: ClassSession
    classes: Sequence[ClassSession]
    rules: Sequence[SeriesRule]


async def lock_timetable(session: AsyncSession) -> None:
    """Serialize timetable changes until the transaction ends. Take it before any class lock.

    Trainer overlaps, closures and series span rows that may not exist yet, so row locks cannot
    guard them. Bookings never take this lock.
    """
    await session.execute(select(func.pg_advisory_xact_lock(TIMETABLE_LOCK_KEY)))


async def list_series_rules(session: AsyncSession, rule_id: str | None) -> Sequence[SeriesRule]:
    """Return every rule of the series to which `rule_id` belongs."""
    if rule_id is None:
        return []
    series_id = select(SeriesRule.series_id).where(SeriesRule.id == rule_id).scalar_subquery()
    rules = await session.scalars(
        select(SeriesRule)
        .where(SeriesRule.series_id == series_id)
        .execution_options(populate_existing=True)
    )
    return sorted(rules, key=lambda rule: rule.next_day.weekday())


async def select_classes(session: AsyncSession, class_id: str, scope: Scope) -> Selection:
    """Return the classes within `scope`, without the later ones that an admin cancelled."""
    anchor = await get_class(session, class_id)
    if scope is Scope.CLASS:
        return Selection(anchor, [anchor], [])
    rules = [
        rule
        for rule in await list_series_rules(session, anchor.rule_id)
        if scope is Scope.SERIES or rule.id == anchor.rule_id
    ]
    later_classes = await session.scalars(
        CLASSES.where(
            ClassSession.rule_id.in_([rule.id for rule in rules]),
            ClassSession.id != anchor.id,
            ClassSession.starts_at >= anchor.starts_at,
            IS_SCHEDULED_OR_SUSPENDED,
        ).order_by(ClassSession.starts_at)
    )
    return Selection(anchor, [anchor, *later_classes], rules)


async def lock_selection(session: AsyncSession, class_id: str, scope: Scope) -> Selection:
    await lock_timetable(session)
    # The caller may have loaded the class before the lock was granted.
    await session.refresh(await get_class(session, class_id), ["starts_at"])
    selection = await select_classes(session, class_id, scope)
    await lock_classes(session, [class_session.id for class_session in selection.classes])
    return selection
