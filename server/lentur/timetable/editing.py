"""Editing and moving classes, and assigning a substitute."""

from collections.abc import Mapping
from dataclasses import asdict, dataclass, replace
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.bookings.class_changes import announce_class_edits
from lentur.schedule.announcements import publish_class_change
from lentur.schedule.models import CancellationReason, ClassSession, ClassStatus, SeriesRule
from lentur.schedule.service import require_not_ended, require_not_started, require_scheduled
from lentur.timetable.announcements import TrainerNotice, notify_trainers
from lentur.timetable.availability import get_assignable_trainer, require_available
from lentur.timetable.check_ins import revert_early_check_ins
from lentur.timetable.drafts import (
    TEMPLATE_FIELD_NAMES,
    ClassDraft,
    build_draft,
    require_capacity_in_range,
    require_start_in_range,
)
from lentur.timetable.errors import (
    BookedClassTypeError,
    CapacityBelowTakenSpotsError,
    SeriesShiftTooLargeError,
)
from lentur.timetable.impact import measure_impact, require_confirmation
from lentur.timetable.locking import Scope, Selection, lock_selection
from lentur.timetable.suspension import (
    filter_scheduled_classes,
    schedule_where_possible,
    set_cancellation,
)

MAX_SERIES_SHIFT = timedelta(days=6)
START_FIELD_NAMES = {"day", "start_time"}
BUSY_TIME_FIELD_NAMES = {*START_FIELD_NAMES, "duration_min", "trainer_id"}
ANNOUNCED_FIELD_NAMES = {*BUSY_TIME_FIELD_NAMES, "title"}


@dataclass(frozen=True)
class Edit:
    """The difference between the opened class and the submitted draft."""

    # The changed fields of `ClassDraft`, except `day`.
    values: Mapping[str, Any]
    day_shift: timedelta


async def edit_classes(
    session: AsyncSession,
    class_id: str,
    draft: ClassDraft,
    scope: Scope = Scope.CLASS,
    confirmed_client_count: int | None = None,
) -> ClassSession:
    """Apply what `draft` changes about the class to every class within `scope`.

    Fields that `draft` leaves as they are keep their value on each later class, so a price
    change does not undo next week's substitute.
    """
    selection = await lock_selection(session, class_id, scope)
    require_not_started(selection.anchor)
    values = find_changed_values(build_draft(selection.anchor), draft)
    values.pop("day", None)
    edit = Edit(values, draft.day - selection.anchor.local_date)
    await apply_edit(session, selection, edit, confirmed_client_count)
    return selection.anchor


async def assign_substitute(
    session: AsyncSession, class_id: str, trainer_id: str, confirmed_client_count: int | None = None
) -> ClassSession:
    """Give one class to another trainer, until it ends."""
    selection = await lock_selection(session, class_id, Scope.CLASS)
    require_not_ended(selection.anchor)
    edit = Edit({"trainer_id": trainer_id}, timedelta())
    await apply_edit(session, selection, edit, confirmed_client_count)
    return selection.anchor


async def apply_edit(
    session: AsyncSession, selection: Selection, edit: Edit, confirmed_client_count: int | None
) -> None:
    anchor, classes = selection.anchor, selection.classes
    # Editing a class that lacks a trainer schedules it, or fails with the conflict.
    is_restoring = anchor.cancellation_reason is CancellationReason.TRAINER_UNAVAILABLE
    if not is_restoring:
        require_scheduled(anchor)
    trainer = None
    if is_restoring or "trainer_id" in edit.values:
        trainer_id = edit.values.get("trainer_id", anchor.trainer_id)
        trainer = await get_assignable_trainer(session, anchor.studio_id, trainer_id)

    scheduled_classes = filter_scheduled_classes(classes)
    previous_start_by_class_id = {row.id: row.starts_at for row in classes}
    drafts = {row: build_edited_draft(row, edit) for row in classes}
    changes = {row: find_changed_values(build_draft(row), drafts[row]) for row in classes}

    def filter_changed_classes(field_names: set[str]) -> list[ClassSession]:
        return [row for row in scheduled_classes if field_names & changes[row].keys()]

    reassigned_classes = filter_changed_classes({"trainer_id"})
    notified_classes = filter_changed_classes(ANNOUNCED_FIELD_NAMES)
    notified_class_ids = {row.id for row in notified_classes}

    # Before the update, so that the former trainer learns of the class as they knew it.
    notify_trainers(session, TrainerNotice.UNASSIGNED, reassigned_classes)
    for rule in selection.rules:
        update_rule(rule, edit)
    for row in classes:
        publish_class_change(session, row)
        update_class(row, drafts[row], changes[row], trainer)
        publish_class_change(session, row)

    restored_classes = [anchor] if is_restoring else []
    if is_restoring:
        set_cancellation(anchor, None)
    await require_available(
        session, restored_classes + filter_changed_classes(BUSY_TIME_FIELD_NAMES)
    )
    restored_classes += await schedule_where_possible(
        session, [row for row in classes if row.status is ClassStatus.CANCELLED]
    )
    impact = await measure_impact(
        session, filter_scheduled_classes(classes), notified_class_ids=notified_class_ids
    )
    require_confirmation(impact, confirmed_client_count)

    await revert_early_check_ins(session, filter_changed_classes(START_FIELD_NAMES))
    await announce_class_edits(
        session,
        scheduled_classes,
        previous_start_by_class_id=previous_start_by_class_id,
        notified_class_ids=notified_class_ids,
    )
    notify_trainers(session, TrainerNotice.ASSIGNED, restored_classes + reassigned_classes)
    notify_trainers(session, TrainerNotice.CHANGED, set(notified_classes) - set(reassigned_classes))


def find_changed_values(before: ClassDraft, after: ClassDraft) -> dict[str, Any]:
    return {name: value for name, value in asdict(after).items() if value != getattr(before, name)}


def build_edited_draft(class_session: ClassSession, edit: Edit) -> ClassDraft:
    draft = build_draft(class_session)
    return replace(draft, **edit.values, day=draft.day + edit.day_shift)


def update_rule(rule: SeriesRule, edit: Edit) -> None:
    if abs(edit.day_shift) > MAX_SERIES_SHIFT:
        raise SeriesShiftTooLargeError(
            f"A series moves by at most {MAX_SERIES_SHIFT.days} days, not {edit.day_shift.days}"
        )
    for name, value in edit.values.items():
        setattr(rule, name, value)
    require_capacity_in_range(rule)
    rule.next_day += edit.day_shift
    if rule.last_day is not None:
        rule.last_day += edit.day_shift


def update_class(
    class_session: ClassSession,
    draft: ClassDraft,
    changed_values: Mapping[str, Any],
    trainer: Account | None,
) -> None:
    require_capacity_in_range(draft)
    taken_count = class_session.booked_count + class_session.held_count
    if draft.capacity < taken_count:
        raise CapacityBelowTakenSpotsError(taken_count, class_session.local_date)
    # Member cards cover classes by type, so the bookings' totals depend on it.
    if "type" in changed_values and class_session.booked_count > 0:
        raise BookedClassTypeError(class_session.local_date)
    if START_FIELD_NAMES & changed_values.keys():
        starts_at = datetime.combine(draft.day, draft.start_time, class_session.studio.zone)
        require_start_in_range(starts_at)
        class_session.starts_at = starts_at
    for name in TEMPLATE_FIELD_NAMES:
        setattr(class_session, name, getattr(draft, name))
    if trainer is not None and "trainer_id" in changed_values:
        class_session.trainer = trainer
