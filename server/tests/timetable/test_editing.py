from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

import pytest
from sqlalchemy import select

from dev.factory import CONTACT
from lentur.after_commit import get_effects
from lentur.schedule.errors import ClassCancelledError, ClassStartedError
from lentur.schedule.models import ClassType
from lentur.timetable import errors
from lentur.timetable.editing import assign_substitute, edit_classes
from lentur.timetable.impact import ConfirmationRequiredError
from lentur.timetable.locking import Scope
from lentur.waitlist.models import WaitlistEntry, WaitlistStatus
from tests.timetable.conftest import MONDAY, THURSDAY

LAST_DAY = date(2027, 1, 28)


async def create_waiting_entry(factory, class_session, client):
    entry = WaitlistEntry(
        session_id=class_session.id,
        device_id=client.device.id,
        party_size=1,
        status=WaitlistStatus.WAITING,
        **CONTACT,
    )
    await factory.save_row(entry)


async def test_edit_of_one_class_leaves_the_series(timetable):
    classes = await timetable.create_series(last_day=LAST_DAY)

    await timetable.edit_classes(classes[1], capacity=5)

    assert [row.capacity for row in await timetable.list_classes()] == [10, 5, 10]


async def test_edit_of_a_series_leaves_earlier_classes(timetable):
    classes = await timetable.create_series(last_day=LAST_DAY)

    await timetable.edit_classes(classes[1], Scope.SERIES, capacity=5)

    assert [row.capacity for row in await timetable.list_classes()] == [10, 5, 5]


async def test_edit_of_a_series_keeps_a_later_substitute(timetable, trainer, substitute):
    classes = await timetable.create_series(last_day=LAST_DAY)
    await timetable.edit_classes(classes[1], trainer_id=substitute.id)

    await timetable.edit_classes(classes[0], Scope.SERIES, price=175_000)

    trainer_ids = [row.trainer_id for row in await timetable.list_classes()]
    assert trainer_ids == [trainer.id, substitute.id, trainer.id]


async def test_move_of_one_weekday_leaves_the_other_weekdays(timetable):
    classes = await timetable.create_series([MONDAY, THURSDAY], date(2027, 1, 21))

    await timetable.edit_classes(classes[0], Scope.WEEKDAY, day=date(2027, 1, 15))

    assert await timetable.list_scheduled_days() == ["Fri 15 Jan", "Mon 18 Jan", "Fri 22 Jan"]


async def test_series_moves_by_at_most_six_days(timetable):
    classes = await timetable.create_series()

    with pytest.raises(errors.SeriesShiftTooLargeError):
        await timetable.edit_classes(classes[0], Scope.SERIES, day=date(2027, 1, 21))


async def test_longer_duration_that_reaches_the_next_class_is_a_conflict(timetable):
    class_session = await timetable.create_class()
    await timetable.create_class(start_time=time(10))

    with pytest.raises(errors.TrainerConflictError):
        await timetable.edit_classes(class_session, duration_min=61)


async def test_busy_substitute_is_refused(timetable, substitute):
    class_session = await timetable.create_class()
    await timetable.create_class(trainer_id=substitute.id)

    with pytest.raises(errors.TrainerConflictError):
        await timetable.call_service(assign_substitute, class_session.id, substitute.id)


async def test_capacity_below_the_booked_spots_is_refused(timetable, factory):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id, party_size=3)

    with pytest.raises(errors.CapacityBelowTakenSpotsError):
        await timetable.edit_classes(class_session, capacity=2)


async def test_larger_capacity_is_offered_to_the_waitlist(timetable, factory, client, fetch_rows):
    class_session = await timetable.create_class(capacity=1)
    await factory.create_booking(class_session.id)
    await create_waiting_entry(factory, class_session, client)

    await timetable.edit_classes(class_session, capacity=2)

    assert await fetch_rows(select(WaitlistEntry.status)) == [WaitlistStatus.OFFERED]


async def test_capacity_below_the_held_spots_is_refused(timetable, factory, client):
    class_session = await timetable.create_class(capacity=1)
    await factory.create_booking(class_session.id)
    await create_waiting_entry(factory, class_session, client)
    await timetable.edit_classes(class_session, capacity=2)

    with pytest.raises(errors.CapacityBelowTakenSpotsError):
        await timetable.edit_classes(class_session, capacity=1)


async def test_type_of_a_booked_class_cannot_change(timetable, factory):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id)

    with pytest.raises(errors.BookedClassTypeError):
        await timetable.edit_classes(class_session, type=ClassType.KIDS)


async def test_started_class_cannot_be_edited(timetable, clock):
    class_session = await timetable.create_class()
    clock.move_to(class_session.starts_at.astimezone(UTC))

    with pytest.raises(ClassStartedError):
        await timetable.edit_classes(class_session, price=1)


async def test_substitute_can_take_a_started_class(timetable, substitute, clock, reload_row):
    class_session = await timetable.create_class()
    clock.move_to(class_session.starts_at.astimezone(UTC) + timedelta(minutes=5))

    await timetable.call_service(assign_substitute, class_session.id, substitute.id)

    assert (await reload_row(class_session)).trainer_id == substitute.id


async def test_cancelled_class_cannot_be_edited(timetable):
    class_session = await timetable.create_class()
    await timetable.cancel_classes(class_session)

    with pytest.raises(ClassCancelledError):
        await timetable.edit_classes(class_session, price=1)


async def test_move_of_a_booked_class_first_says_how_many_it_affects(timetable, factory):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id, party_size=3)

    with pytest.raises(ConfirmationRequiredError) as refusal:
        await timetable.edit_classes(class_session, client_count=None, start_time=time(11))

    assert (refusal.value.impact.booking_count, refusal.value.impact.people_count) == (1, 3)


async def test_price_change_leaves_existing_bookings(timetable, factory, reload_row):
    class_session = await timetable.create_class()
    booking = await factory.create_booking(class_session.id)

    await timetable.edit_classes(class_session, client_count=None, price=200_000)

    assert (await reload_row(booking)).total == 150_000


async def test_move_tells_the_client_by_push_and_email(timetable, factory, list_notifications):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id)

    await timetable.edit_classes(class_session, client_count=1, start_time=time(11))

    assert {row.channel for row in await list_notifications("class_moved")} == {"push", "email"}


async def test_move_reschedules_the_reminder(timetable, factory, list_notifications):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id)

    await timetable.edit_classes(class_session, client_count=1, start_time=time(11))

    [reminder] = await list_notifications("class_reminder")
    assert reminder.due_at == datetime(2027, 1, 14, 1, tzinfo=UTC)


async def test_client_is_told_the_substitutes_name(
    timetable, factory, substitute, list_notifications
):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id)

    await timetable.call_service(assign_substitute, class_session.id, substitute.id, 1)

    names = {row.context["trainer_name"] for row in await list_notifications("class_changed")}
    assert names == {"Dewi Lestari"}


async def test_series_move_sends_its_trainer_one_push(timetable, list_notifications):
    classes = await timetable.create_series()

    await timetable.edit_classes(classes[0], Scope.SERIES, start_time=time(11))

    [push] = await list_notifications("trainer_classes_changed")
    assert push.context["class_count"] == len(classes)


async def test_substitution_tells_both_trainers(timetable, trainer, substitute, list_notifications):
    class_session = await timetable.create_class()

    await timetable.call_service(assign_substitute, class_session.id, substitute.id)

    unassigned = await list_notifications("trainer_classes_unassigned")
    assigned = await list_notifications("trainer_classes_assigned")
    assert [row.account_id for row in unassigned] == [trainer.id]
    assert substitute.id in [row.account_id for row in assigned]


async def test_live_events_cover_the_old_and_new_day_and_trainer(
    timetable, trainer, substitute, runtime
):
    class_session = await timetable.create_class()
    draft = replace(timetable.draft, day=date(2027, 1, 15), trainer_id=substitute.id)

    async with runtime.open_transaction() as session:
        await edit_classes(session, class_session.id, draft)

    assert {event.day or event.audience for event in get_effects(session).live_events} == {
        date(2027, 1, 14),
        date(2027, 1, 15),
        trainer.id,
        substitute.id,
    }
