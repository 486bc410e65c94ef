from datetime import UTC, time, timedelta

import pytest

from lentur.bookings.models import BookingStatus
from lentur.checkins.models import CheckInResult
from lentur.checkins.service import check_in_at_desk


@pytest.fixture
async def class_session(timetable):
    return await timetable.create_class(start_time=time(9))


@pytest.fixture
async def booking(timetable, factory, trainer, class_session, clock):
    """Checked in at 08:30."""
    booking = await factory.create_booking(class_session.id)
    clock.move_to(class_session.starts_at.astimezone(UTC) - timedelta(minutes=30))
    await timetable.call_service(check_in_at_desk, trainer, booking.id)
    return booking


async def test_move_reverts_a_check_in_outside_the_new_window(
    timetable, class_session, booking, reload_row
):
    await timetable.edit_classes(class_session, client_count=1, start_time=time(11))

    assert (await reload_row(booking)).status is BookingStatus.CONFIRMED


async def test_move_keeps_a_check_in_inside_the_new_window(
    timetable, class_session, booking, reload_row
):
    await timetable.edit_classes(class_session, client_count=1, start_time=time(9, 15))

    assert (await reload_row(booking)).status is BookingStatus.CHECKED_IN


async def test_reverted_booking_is_checked_in_again_at_the_new_time(
    timetable, trainer, class_session, booking, clock
):
    await timetable.edit_classes(class_session, client_count=1, start_time=time(11))
    clock.shift(timedelta(hours=2))

    outcome = await timetable.call_service(check_in_at_desk, trainer, booking.id)

    assert outcome.result is CheckInResult.CHECKED_IN
