from datetime import UTC, date, datetime, time

import pytest

from lentur.schedule.models import ClassType
from lentur.timetable import errors
from tests.timetable.conftest import MONDAY, THURSDAY, WEDNESDAY


async def test_class_starts_at_the_entered_time_in_the_studios_timezone(timetable):
    class_session = await timetable.create_class(start_time=time(7))

    assert class_session.starts_at == datetime(2027, 1, 13, 23, tzinfo=UTC)


async def test_weekly_thursday_at_six_wib_gives_four_thursdays(timetable, kemang):
    await timetable.create_series(studio=kemang, start_time=time(6), last_day=date(2027, 2, 4))

    starts = [row.local_start.strftime("%a %d %H:%M %Z") for row in await timetable.list_classes()]
    assert starts == [f"Thu {day} 06:00 WIB" for day in ("14", "21", "28", "04")]


async def test_series_covers_each_chosen_weekday_from_its_first_day(timetable):
    await timetable.create_series([MONDAY, WEDNESDAY, THURSDAY], last_day=date(2027, 1, 20))

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan", "Mon 18 Jan", "Wed 20 Jan"]


async def test_open_ended_series_starts_with_eight_weeks(timetable):
    classes = await timetable.create_series()

    assert classes[-1].local_date == date(2027, 3, 11)


@pytest.mark.parametrize("last_day", [date(2027, 1, 13), date(2028, 1, 15)])
async def test_series_that_ends_before_its_first_class_or_after_a_year_is_refused(
    timetable, last_day
):
    with pytest.raises(errors.LastDayOutOfRangeError):
        await timetable.create_series(last_day=last_day)


async def test_one_trainer_at_nine_wib_and_ten_wita_is_a_conflict(timetable, kemang):
    await timetable.create_class(kemang, start_time=time(9))

    with pytest.raises(errors.TrainerConflictError) as refusal:
        await timetable.create_class(start_time=time(10))

    assert refusal.value.studio_name == "Kemang"


@pytest.mark.parametrize("start_time", [time(8, 1), time(9), time(9, 59)])
async def test_partly_overlapping_class_is_a_conflict(timetable, start_time):
    await timetable.create_class()

    with pytest.raises(errors.TrainerConflictError):
        await timetable.create_class(start_time=start_time)


async def test_back_to_back_classes_are_no_conflict(timetable):
    for hour in (9, 8, 10):
        await timetable.create_class(start_time=time(hour))

    assert len(await timetable.list_classes()) == 3


async def test_cancelled_class_frees_its_trainer(timetable):
    await timetable.cancel_classes(await timetable.create_class())

    await timetable.create_class()

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan"]


async def test_series_with_one_conflict_creates_nothing(timetable):
    await timetable.create_class(day=date(2027, 1, 28))

    with pytest.raises(errors.TrainerConflictError):
        await timetable.create_series()

    assert await timetable.list_scheduled_days() == ["Thu 28 Jan"]


@pytest.mark.parametrize(
    ("class_type", "capacity"), [(ClassType.GROUP, 0), (ClassType.KIDS, 31), (ClassType.PRIVATE, 3)]
)
async def test_capacity_outside_the_types_limit_is_refused(timetable, class_type, capacity):
    with pytest.raises(errors.CapacityOutOfRangeError):
        await timetable.create_class(type=class_type, capacity=capacity)


async def test_class_in_the_past_is_refused(timetable):
    with pytest.raises(errors.StartInPastError):
        await timetable.create_class(day=date(2027, 1, 11), start_time=time(7, 59))


async def test_class_more_than_two_years_ahead_is_refused(timetable):
    with pytest.raises(errors.StartTooFarError):
        await timetable.create_class(day=date(2072, 1, 14))


async def test_trainer_of_another_studio_is_refused(timetable, kemang, substitute):
    with pytest.raises(errors.TrainerNotAssignableError):
        await timetable.create_class(kemang, trainer_id=substitute.id)


async def test_new_series_sends_its_trainer_one_push(timetable, trainer, list_notifications):
    await timetable.create_series(last_day=date(2027, 2, 4))

    [push] = await list_notifications("trainer_classes_assigned")
    assert (push.account_id, push.context["class_count"]) == (trainer.id, 4)
