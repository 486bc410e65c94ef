from datetime import UTC, date, datetime, time, timedelta

from lentur.timetable.tasks import extend_series
from tests.back_office.browser import get_page_text


async def test_monday_six_wib_is_listed_under_monday(owner, timetable, kemang):
    await timetable.create_class(kemang, day=date(2027, 1, 18), start_time=time(6))

    response = await owner.get(f"/admin/schedule?studio={kemang.id}&week=2027-01-20")

    assert "Mon 18 06:00 Deep Stretch Made 0/10" in get_page_text(response)


async def test_this_week_follows_the_studios_midnight(owner, canggu, kemang, clock):
    # Monday 00:30 in Canggu, and still Sunday in Kemang.
    clock.move_to(datetime(2027, 1, 17, 16, 30, tzinfo=UTC))

    canggu_page = await owner.get(f"/admin/schedule?studio={canggu.id}")
    kemang_page = await owner.get(f"/admin/schedule?studio={kemang.id}")

    assert "WITA 18 – 24 January" in get_page_text(canggu_page)
    assert "WIB 11 – 17 January" in get_page_text(kemang_page)


async def test_new_owner_is_led_to_add_a_studio(owner):
    assert "Add a studio" in get_page_text(await owner.get("/admin/schedule"))


async def test_owner_without_a_trainer_is_led_to_add_one(owner, canggu):
    assert "Add a trainer first" in get_page_text(await owner.get("/admin/schedule"))


async def test_owner_with_an_empty_week_is_led_to_add_a_class(owner, trainer):
    assert "Add a class" in get_page_text(await owner.get("/admin/schedule"))


async def test_front_desk_sees_the_week_without_the_owners_controls(desk, timetable):
    await timetable.create_class()

    response = await desk.get("/admin/schedule")

    assert "Deep Stretch" in response.text
    assert "/classes/new" not in response.text


async def test_closed_day_shows_its_reason_instead_of_its_classes(owner, timetable):
    await timetable.create_class()
    await timetable.close_studio(date(2027, 1, 14))

    assert "Thu 14 Closed Nyepi" in get_page_text(await owner.get("/admin/schedule"))


async def test_skipped_occurrence_is_shown_on_every_week(owner, timetable, runtime, clock):
    await timetable.create_series()
    await timetable.create_class(day=date(2027, 3, 18), title="Workshop")
    clock.shift(timedelta(days=11))
    await extend_series(runtime)

    text = get_page_text(await owner.get("/admin/schedule"))

    assert "Deep Stretch · Thu 18 Mar, 09:00 WITA · Canggu Choose a trainer" in text


async def test_title_with_markup_stays_text(owner, timetable):
    await timetable.create_class(title="<b>Bold</b>")

    assert "&lt;b&gt;Bold" in (await owner.get("/admin/schedule")).text


async def test_extreme_week_is_refused(owner, canggu):
    assert (await owner.get("/admin/schedule?week=9999-12-31")).status_code == 400
