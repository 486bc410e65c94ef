from datetime import date

import pytest

from lentur.bookings.models import BookingStatus, CancelledBy
from lentur.reports.period import InvalidPeriodError
from lentur.schedule.models import ClassStatus
from tests.statements import record_statements


async def test_occupancy_is_booked_people_over_spots_of_each_title(history):
    await history.create_booking(await history.create_class(capacity=10), party_size=2)
    await history.create_booking(await history.create_class(capacity=30), party_size=6)
    await history.create_booking(await history.create_class(title="Splits Lab"), party_size=5)

    by_title = (await history.build_report()).classes.by_title

    occupancies = [(title, figures.occupancy) for title, figures in by_title]
    assert occupancies == [("Splits Lab", 0.5), ("Deep Stretch", 0.2)]


async def test_attendance_counts_people_and_leaves_out_cancellations(history):
    class_session = await history.create_class()
    await history.create_booking(class_session, party_size=3, status=BookingStatus.CHECKED_IN)
    await history.create_booking(class_session, party_size=1)
    await history.create_booking(
        class_session, party_size=2, status=BookingStatus.CANCELLED, cancelled_by=CancelledBy.CLIENT
    )

    total = (await history.build_report()).classes.total

    assert (total.attendance, total.no_show_count, total.cancelled_count) == (0.75, 1, 2)


async def test_weekday_and_hour_are_the_studios(history):
    # Sunday 22:30 in UTC.
    await history.create_class(starts_at=history.build_time(hour=6, minute=30))

    assert list((await history.build_report()).classes.by_start) == [(0, 6)]


async def test_period_starts_and_ends_at_the_studios_midnight(history):
    for day, hour, minute in [(3, 23, 59), (4, 0, 0), (4, 23, 59), (5, 0, 0)]:
        starts_at = history.build_time(day, hour, minute)
        await history.create_class(starts_at=starts_at, title=f"Day {day}")

    [(title, figures)] = (await history.build_report(last_day=date(2027, 1, 4))).classes.by_title

    assert (title, figures.class_count) == ("Day 4", 2)


async def test_class_in_progress_has_no_no_shows_yet(history):
    await history.create_booking(
        await history.create_class(starts_at=history.build_time(11, 7, 30))
    )

    assert (await history.build_report()).classes.total.no_show_count == 0


async def test_cancelled_class_was_not_held(history):
    await history.create_class(status=ClassStatus.CANCELLED)

    assert (await history.build_report()).classes.total.class_count == 0


async def test_other_studios_classes_are_left_out(history, factory):
    await factory.create_class(starts_at=history.build_time())

    assert (await history.build_report()).classes.total.class_count == 0


async def test_trainers_with_one_name_are_counted_apart(history, factory):
    other_trainer = await factory.create_account(name=history.trainer.name)
    for trainer in (history.trainer, history.trainer, other_trainer):
        await history.create_class(trainer_id=trainer.id)

    by_trainer = (await history.build_report()).classes.by_trainer

    assert [figures.class_count for _, figures in by_trainer] == [2, 1]


@pytest.mark.parametrize("last_day", [date(2027, 1, 3), date(2028, 1, 5)])
async def test_period_outside_1_to_366_days_is_refused(history, last_day):
    with pytest.raises(InvalidPeriodError):
        await history.build_report(last_day=last_day)


@pytest.mark.parametrize("payment_count", [0, 5])
async def test_report_takes_four_queries_whatever_the_row_count(history, runtime, payment_count):
    for _ in range(payment_count):
        await history.create_payment(150_000)

    with record_statements(runtime) as statements:
        await history.build_report()

    assert len(statements) == 4
