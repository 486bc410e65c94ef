import asyncio
from datetime import date, time, timedelta

from sqlalchemy import select

from lentur.bookings.models import Booking, BookingStatus
from lentur.errors import DomainError
from lentur.timetable.tasks import extend_series


async def run_concurrently(*calls):
    """Return how many of `calls` succeeded. Any failure but a refusal is raised."""
    results = await asyncio.gather(*calls, return_exceptions=True)
    for result in results:
        if isinstance(result, Exception) and not isinstance(result, DomainError):
            raise result
    return sum(not isinstance(result, DomainError) for result in results)


async def test_concurrent_classes_in_two_timezones_get_the_trainer_once(timetable, kemang):
    success_count = await run_concurrently(
        *(timetable.create_class(start_time=time(10)) for _ in range(4)),
        *(timetable.create_class(kemang, start_time=time(9)) for _ in range(4)),
    )

    assert success_count == 1


async def test_concurrent_moves_to_one_hour_get_the_trainer_once(timetable):
    classes = [await timetable.create_class(start_time=time(hour)) for hour in range(6, 12)]

    success_count = await run_concurrently(
        *(timetable.edit_classes(row, start_time=time(15)) for row in classes)
    )

    assert success_count == 1


async def test_concurrent_jobs_create_each_class_once(timetable, runtime, clock):
    classes = await timetable.create_series()
    clock.shift(timedelta(weeks=2))

    await run_concurrently(*(extend_series(runtime) for _ in range(4)))

    assert len(await timetable.list_classes()) == len(classes) + 1


async def test_class_created_during_a_closure_is_not_left_scheduled(timetable):
    await run_concurrently(
        *(timetable.create_class(start_time=time(hour)) for hour in range(6, 9)),
        timetable.close_studio(date(2027, 1, 14)),
        *(timetable.create_class(start_time=time(hour)) for hour in range(9, 12)),
    )

    assert await timetable.list_scheduled_days() == []


async def test_booking_during_a_cancellation_never_survives_it(
    timetable, factory, client, fetch_rows
):
    class_session = await timetable.create_class()

    await run_concurrently(
        timetable.cancel_classes(class_session),
        *(factory.create_booking(class_session.id, client.device) for _ in range(5)),
    )

    is_scheduled = bool(await timetable.list_scheduled_days())
    bookings = await fetch_rows(select(Booking).where(Booking.status == BookingStatus.CONFIRMED))
    assert len(bookings) == (5 if is_scheduled else 0)


async def test_booking_and_a_smaller_capacity_cannot_both_succeed(timetable, factory, client):
    class_session = await timetable.create_class()

    success_count = await run_concurrently(
        timetable.edit_classes(class_session, capacity=2),
        factory.create_booking(class_session.id, client.device, party_size=3),
    )

    assert success_count == 1
