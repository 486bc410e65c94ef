from datetime import UTC, date, datetime, time

import pytest

from tests.back_office.browser import get_field_error, get_input_value, get_page_text

PATH = "/admin/schedule/classes/new"


async def test_seven_oclock_in_bali_is_saved_as_wita(owner, timetable, class_fields):
    await owner.submit_form(PATH, {**class_fields, "start_time": "07:00"})

    [class_session] = await timetable.list_classes()
    assert class_session.starts_at == datetime(2027, 1, 13, 23, tzinfo=UTC)


async def test_weekly_class_repeats_on_the_weekday_of_its_date(owner, timetable, class_fields):
    await owner.submit_form(PATH, {**class_fields, "is_weekly": "y", "last_day": "2027-01-21"})

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan", "Thu 21 Jan"]


async def test_weekly_class_repeats_on_the_ticked_days(owner, timetable, class_fields):
    weekly_fields = {"is_weekly": "y", "weekdays": ["0", "5"], "last_day": "2027-01-21"}

    await owner.submit_form(PATH, {**class_fields, **weekly_fields})

    assert await timetable.list_scheduled_days() == ["Sat 16 Jan", "Mon 18 Jan"]


async def test_series_says_how_many_closed_days_it_skipped(owner, timetable, class_fields):
    await timetable.close_studio(date(2027, 1, 21))

    response = await owner.submit_form(PATH, {**class_fields, "is_weekly": "y"})

    assert "8 classes added. 1 closed day skipped." in get_page_text(response)


async def test_conflict_names_the_other_class_in_its_own_timezone(
    owner, timetable, kemang, class_fields
):
    await timetable.create_class(kemang, start_time=time(8), title="Splits Lab")

    response = await owner.submit_form(PATH, class_fields)

    assert get_field_error(response, "trainer_id") == (
        "Made Wirawan already teaches Splits Lab at Kemang on Thu 14 Jan, 08:00 WIB."
    )


async def test_refused_form_keeps_its_input(owner, class_fields):
    response = await owner.submit_form(PATH, {**class_fields, "type": "private"})

    assert get_field_error(response, "capacity") == "This type of class has at most 2 spots."
    assert get_input_value(response, "price") == "150.000"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", " "),
        ("type", "yoga"),
        ("trainer_id", "unknown"),
        ("day", "2027-01-10"),
        ("day", "2099-01-10"),
        ("day", "0001-01-01"),
        ("start_time", "25:00"),
        ("duration_min", "0"),
        ("capacity", "31"),
        ("price", "-1"),
        ("weekdays", "7"),
        ("last_day", "2027-01-13"),
        ("last_day", "2030-01-01"),
    ],
)
async def test_invalid_value_gets_an_error_beside_its_field(owner, class_fields, name, value):
    response = await owner.submit_form(PATH, {**class_fields, "is_weekly": "y", name: value})

    assert get_field_error(response, name)


async def test_repeated_submission_adds_one_class(owner, timetable, class_fields):
    await owner.submit_form(PATH, class_fields)
    await owner.submit_form(PATH, class_fields)

    assert len(await timetable.list_classes()) == 1


async def test_front_desk_cannot_add_a_class(desk, class_fields):
    assert (await desk.submit_form(PATH, class_fields)).status_code == 403
