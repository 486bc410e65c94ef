from datetime import date, time

import pytest
from sqlalchemy import select

from lentur.bookings.models import BookingStatus
from lentur.schedule.models import Closure
from lentur.timetable import errors
from lentur.timetable.closures import reopen_studio
from lentur.timetable.locking import Scope
from lentur.timetable.suspension import list_classes_without_trainer

CLOSED_DAY = date(2027, 1, 21)
LAST_DAY = date(2027, 1, 28)


@pytest.fixture
def reopen_closure(timetable, fetch_rows):
    async def reopen_only_closure():
        [closure] = await fetch_rows(select(Closure))
        await timetable.call_service(reopen_studio, closure.id)

    return reopen_only_closure


async def test_closure_covers_the_studios_whole_day_and_no_other(timetable):
    for day, start_time in [(20, time(23)), (21, time(0)), (21, time(23)), (22, time(0))]:
        await timetable.create_class(day=date(2027, 1, day), start_time=start_time)

    await timetable.close_studio(CLOSED_DAY)

    assert await timetable.list_scheduled_days() == ["Wed 20 Jan", "Fri 22 Jan"]


async def test_closure_leaves_the_other_studio(timetable, kemang):
    await timetable.create_class(kemang, day=CLOSED_DAY)

    await timetable.close_studio(CLOSED_DAY)

    assert await timetable.list_scheduled_days() == ["Thu 21 Jan"]


async def test_class_on_a_closed_day_is_refused(timetable):
    await timetable.close_studio(CLOSED_DAY)

    with pytest.raises(errors.StudioClosedError):
        await timetable.create_class(day=CLOSED_DAY)


async def test_move_to_a_closed_day_is_refused(timetable):
    class_session = await timetable.create_class()
    await timetable.close_studio(CLOSED_DAY)

    with pytest.raises(errors.StudioClosedError):
        await timetable.edit_classes(class_session, day=CLOSED_DAY)


async def test_new_series_skips_a_closed_day(timetable):
    await timetable.close_studio(CLOSED_DAY)

    await timetable.create_series(last_day=LAST_DAY)

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan", "Thu 28 Jan"]


async def test_series_moved_off_a_closed_day_is_scheduled_again(timetable):
    classes = await timetable.create_series(last_day=LAST_DAY)
    await timetable.close_studio(CLOSED_DAY)

    await timetable.edit_classes(classes[0], Scope.SERIES, day=date(2027, 1, 15))

    assert await timetable.list_scheduled_days() == ["Fri 15 Jan", "Fri 22 Jan", "Fri 29 Jan"]


async def test_overlapping_closure_is_refused(timetable):
    await timetable.close_studio(CLOSED_DAY)

    with pytest.raises(errors.StudioClosedError):
        await timetable.close_studio(date(2027, 1, 20), date(2027, 1, 22))


async def test_closure_in_the_past_is_refused(timetable):
    with pytest.raises(errors.StartInPastError):
        await timetable.close_studio(date(2027, 1, 10))


async def test_reopening_restores_the_classes(timetable, reopen_closure):
    await timetable.create_class(day=CLOSED_DAY)
    await timetable.close_studio(CLOSED_DAY)

    await reopen_closure()

    assert await timetable.list_scheduled_days() == ["Thu 21 Jan"]


async def test_reopening_leaves_the_bookings_cancelled(
    timetable, factory, reopen_closure, reload_row
):
    booking = await factory.create_booking((await timetable.create_class(day=CLOSED_DAY)).id)
    await timetable.close_studio(CLOSED_DAY, client_count=1)

    await reopen_closure()

    assert (await reload_row(booking)).status is BookingStatus.CANCELLED


async def test_reopening_does_not_restore_a_series_cancelled_meanwhile(timetable, reopen_closure):
    classes = await timetable.create_series()
    await timetable.close_studio(CLOSED_DAY)
    await timetable.cancel_classes(classes[0], Scope.SERIES)

    await reopen_closure()

    assert await timetable.list_scheduled_days() == []


async def test_reopened_class_whose_trainer_is_now_elsewhere_needs_a_trainer(
    timetable, kemang, reopen_closure
):
    class_session = await timetable.create_class(day=CLOSED_DAY)
    await timetable.close_studio(CLOSED_DAY)
    await timetable.create_class(kemang, day=CLOSED_DAY, start_time=time(8))

    await reopen_closure()

    [skipped_class] = await timetable.call_service(list_classes_without_trainer)
    assert skipped_class.id == class_session.id
