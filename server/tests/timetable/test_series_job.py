from datetime import date, time, timedelta

from sqlalchemy import update

from lentur.auth.models import Account
from lentur.schedule.models import ClassSession
from lentur.timetable.editing import assign_substitute
from lentur.timetable.locking import Scope
from lentur.timetable.suspension import list_classes_without_trainer
from lentur.timetable.tasks import extend_series

# The series ends on 11 March at first. Two weeks later the job adds this day.
NEW_DAY = date(2027, 3, 18)


async def run_job_two_weeks_later(runtime, clock):
    clock.shift(timedelta(weeks=2))
    await extend_series(runtime)


async def test_job_keeps_a_series_eight_weeks_ahead(timetable, runtime, clock):
    await timetable.create_series()

    await run_job_two_weeks_later(runtime, clock)

    assert (await timetable.list_scheduled_days())[-2:] == ["Thu 11 Mar", "Thu 18 Mar"]


async def test_job_stops_at_the_last_day(timetable, runtime, clock):
    await timetable.create_series(last_day=date(2027, 1, 21))

    await run_job_two_weeks_later(runtime, clock)

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan", "Thu 21 Jan"]


async def test_job_does_not_recreate_a_cancelled_class(timetable, runtime, clock):
    classes = await timetable.create_series()
    await timetable.cancel_classes(classes[-1])

    await run_job_two_weeks_later(runtime, clock)

    assert "Thu 11 Mar" not in await timetable.list_scheduled_days()


async def test_job_does_not_recreate_a_moved_class(timetable, runtime, clock):
    classes = await timetable.create_series()
    await timetable.edit_classes(classes[-1], day=date(2027, 3, 12))

    await run_job_two_weeks_later(runtime, clock)

    days = await timetable.list_scheduled_days()
    assert days[-3:] == ["Thu 04 Mar", "Fri 12 Mar", "Thu 18 Mar"]


async def test_edit_of_one_class_does_not_reach_new_classes(timetable, runtime, clock):
    classes = await timetable.create_series()
    await timetable.edit_classes(classes[-1], price=1)

    await run_job_two_weeks_later(runtime, clock)

    assert [row.price for row in await timetable.list_classes()][-2:] == [1, 150_000]


async def test_new_classes_follow_an_edit_of_the_series(timetable, runtime, clock):
    classes = await timetable.create_series()
    await timetable.edit_classes(
        classes[1], Scope.SERIES, day=date(2027, 1, 20), start_time=time(7)
    )

    await run_job_two_weeks_later(runtime, clock)

    newest_class = (await timetable.list_classes())[-1]
    assert newest_class.local_start.strftime("%a %d %b %H:%M") == "Wed 17 Mar 07:00"


async def test_job_does_not_continue_a_cancelled_series(timetable, runtime, clock):
    classes = await timetable.create_series()
    await timetable.cancel_classes(classes[1], Scope.SERIES)

    await run_job_two_weeks_later(runtime, clock)

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan"]


async def test_job_schedules_nothing_on_a_closed_day(timetable, runtime, clock):
    await timetable.create_series()
    await timetable.close_studio(NEW_DAY)

    await run_job_two_weeks_later(runtime, clock)

    assert (await timetable.list_scheduled_days())[-1] == "Thu 11 Mar"


async def test_job_creates_no_class_in_the_past_after_an_outage(timetable, runtime, clock):
    await timetable.create_series()
    clock.shift(timedelta(weeks=11))

    await extend_series(runtime)

    assert (await timetable.list_scheduled_days())[8:10] == ["Thu 11 Mar", "Thu 01 Apr"]


async def test_occurrence_with_a_busy_trainer_is_listed_as_needing_one(timetable, runtime, clock):
    await timetable.create_series()
    await timetable.create_class(day=NEW_DAY, title="Workshop")

    await run_job_two_weeks_later(runtime, clock)

    [skipped_class] = await timetable.call_service(list_classes_without_trainer)
    assert (skipped_class.title, skipped_class.local_date) == ("Deep Stretch", NEW_DAY)


async def test_occurrence_with_a_disabled_trainer_is_listed_as_needing_one(
    timetable, runtime, clock
):
    await timetable.create_series()
    async with runtime.open_transaction() as session:
        await session.execute(update(Account).values(active=False))

    await run_job_two_weeks_later(runtime, clock)

    [skipped_class] = await timetable.call_service(list_classes_without_trainer)
    assert skipped_class.local_date == NEW_DAY


async def test_substitute_schedules_a_skipped_occurrence(timetable, substitute, runtime, clock):
    await timetable.create_series()
    await timetable.create_class(day=NEW_DAY, title="Workshop")
    await run_job_two_weeks_later(runtime, clock)
    [skipped_class] = await timetable.call_service(list_classes_without_trainer)

    await timetable.call_service(assign_substitute, skipped_class.id, substitute.id)

    [restored_class] = await timetable.list_classes(ClassSession.id == skipped_class.id)
    assert (restored_class.status, restored_class.trainer_id) == ("scheduled", substitute.id)


async def test_move_to_a_free_time_schedules_a_skipped_occurrence(timetable, runtime, clock):
    await timetable.create_series()
    await timetable.create_class(day=NEW_DAY, title="Workshop")
    await run_job_two_weeks_later(runtime, clock)
    [skipped_class] = await timetable.call_service(list_classes_without_trainer)

    restored_class = await timetable.edit_classes(skipped_class, start_time=time(11))

    assert restored_class.status == "scheduled"
