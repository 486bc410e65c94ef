"""Creating one class or a weekly series, and extending open-ended series."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.clock import get_current_date, get_current_time
from lentur.schedule.announcements import publish_class_change
from lentur.schedule.models import CancellationReason, ClassSession, ClassStatus, SeriesRule
from lentur.schedule.service import has_started
from lentur.studios.models import Studio
from lentur.timetable.announcements import TrainerNotice, notify_trainers
from lentur.timetable.availability import (
    filter_closed_classes,
    get_assignable_trainer,
    require_available,
)
from lentur.timetable.drafts import (
    ClassDraft,
    get_template_values,
    require_capacity_in_range,
    require_last_day_in_range,
    require_start_in_range,
)
from lentur.timetable.locking import lock_timetable
from lentur.timetable.suspension import (
    filter_scheduled_classes,
    schedule_where_possible,
    set_cancellation,
)
from lentur.tokens import generate_id

SERIES_HORIZON = timedelta(weeks=8)
MAX_SERIES_DAY_COUNT = 366
WEEK = timedelta(weeks=1)


async def create_class(session: AsyncSession, studio: Studio, draft: ClassDraft) -> ClassSession:
    await lock_timetable(session)
    trainer = await get_assignable_trainer(session, studio.id, draft.trainer_id)
    require_capacity_in_range(draft)
    class_session = build_class(studio, trainer, draft, draft.day)
    require_start_in_range(class_session.starts_at)
    session.add(class_session)
    await publish_new_classes(session, [class_session])
    return class_session


async def create_series(
    session: AsyncSession,
    studio: Studio,
    draft: ClassDraft,
    weekdays: Collection[int],
    last_day: date | None,
) -> list[ClassSession]:
    """Create a class on each of `weekdays` (Monday is 0), from `draft.day` to `last_day`.

    An open-ended series starts with 8 weeks. A class on a closed day is created suspended.
    """
    await lock_timetable(session)
    trainer = await get_assignable_trainer(session, studio.id, draft.trainer_id)
    require_capacity_in_range(draft)
    series_id = generate_id()
    rules = [
        SeriesRule(
            **get_template_values(draft),
            id=generate_id(),
            series_id=series_id,
            studio_id=studio.id,
            start_time=draft.start_time,
            next_day=draft.day + timedelta(days=(weekday - draft.day.weekday()) % 7),
            last_day=last_day,
        )
        for weekday in set(weekdays)
    ]
    first_day = min(rule.next_day for rule in rules)
    require_start_in_range(datetime.combine(first_day, draft.start_time, studio.zone))
    if last_day is not None:
        require_last_day_in_range(first_day, last_day, MAX_SERIES_DAY_COUNT)
    session.add_all(rules)
    await session.flush()

    until_day = last_day or draft.day + SERIES_HORIZON
    classes = [row for rule in rules for row in advance_rule(rule, studio, trainer, until_day)]
    classes.sort(key=lambda class_session: class_session.starts_at)
    session.add_all(classes)
    for class_session in await filter_closed_classes(session, classes):
        set_cancellation(class_session, CancellationReason.CLOSURE)
    await publish_new_classes(session, filter_scheduled_classes(classes))
    return classes


async def list_due_rule_ids(session: AsyncSession) -> Sequence[str]:
    """Return the rules that may lack a class within the horizon, in any timezone."""
    latest_day = get_current_time().date() + SERIES_HORIZON + timedelta(days=1)
    rule_ids = await session.scalars(
        select(SeriesRule.id)
        .join(Studio)
        .where(
            Studio.active,
            SeriesRule.next_day <= latest_day,
            or_(SeriesRule.last_day.is_(None), SeriesRule.next_day <= SeriesRule.last_day),
        )
    )
    return rule_ids.all()


async def extend_rule(session: AsyncSession, rule_id: str) -> None:
    """Create the rule's classes up to the horizon. One that cannot be held is suspended."""
    await lock_timetable(session)
    rule = await session.get_one(SeriesRule, rule_id)
    studio = await session.get_one(Studio, rule.studio_id)
    trainer = await session.get_one(Account, rule.trainer_id)
    until_day = min(get_current_date(studio.zone) + SERIES_HORIZON, rule.last_day or date.max)
    # A rule falls behind while its studio is deactivated or the scheduler is down.
    classes = [
        class_session
        for class_session in advance_rule(rule, studio, trainer, until_day)
        if not has_started(class_session)
    ]
    session.add_all(classes)
    await schedule_where_possible(session, classes)


def advance_rule(
    rule: SeriesRule, studio: Studio, trainer: Account, until_day: date
) -> list[ClassSession]:
    """Build the classes from `rule.next_day` to `until_day`, and move `next_day` past them."""
    classes = []
    while rule.next_day <= until_day:
        class_session = build_class(studio, trainer, rule, rule.next_day)
        class_session.rule_id = rule.id
        classes.append(class_session)
        rule.next_day += WEEK
    return classes


def build_class(
    studio: Studio, trainer: Account, source: ClassDraft | SeriesRule, day: date
) -> ClassSession:
    return ClassSession(
        **get_template_values(source),
        id=generate_id(),
        studio_id=studio.id,
        studio=studio,
        trainer=trainer,
        starts_at=datetime.combine(day, source.start_time, studio.zone),
        status=ClassStatus.SCHEDULED,
    )


async def publish_new_classes(session: AsyncSession, classes: Sequence[ClassSession]) -> None:
    await require_available(session, classes)
    for class_session in classes:
        publish_class_change(session, class_session)
    notify_trainers(session, TrainerNotice.ASSIGNED, classes)
