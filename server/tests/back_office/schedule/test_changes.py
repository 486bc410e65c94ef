from datetime import date, time

import pytest

from lentur.timetable.availability import list_closures
from tests.back_office.browser import get_field_error, get_input_value, get_page_text
from tests.back_office.schedule.conftest import press_button

CLOSURES_PATH = "/admin/schedule/closures"
CLOSURE_FIELDS = {"first_day": "2027-01-14", "reason": "Nyepi"}


def build_path(class_session, action):
    return f"/admin/schedule/classes/{class_session.id}/{action}"


@pytest.fixture
async def booked_class(timetable, factory):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id, party_size=3)
    return class_session


@pytest.fixture
async def move_confirmation(owner, booked_class, class_fields):
    return await owner.submit_form(
        build_path(booked_class, "edit"), {**class_fields, "start_time": "11:00"}
    )


async def test_edit_form_shows_the_studios_time(owner, timetable):
    class_session = await timetable.create_class(start_time=time(7))

    response = await owner.get(build_path(class_session, "edit"))

    assert get_input_value(response, "day") == "2027-01-14"
    assert get_input_value(response, "start_time") == "07:00"


async def test_edit_that_reaches_no_client_is_saved_at_once(
    owner, booked_class, class_fields, reload_row
):
    await owner.submit_form(build_path(booked_class, "edit"), {**class_fields, "capacity": "12"})

    assert (await reload_row(booked_class)).capacity == 12


async def test_capacity_error_says_how_many_spots_are_taken(owner, booked_class, class_fields):
    response = await owner.submit_form(
        build_path(booked_class, "edit"), {**class_fields, "capacity": "2"}
    )

    assert get_field_error(response, "capacity").startswith("3 spots are already booked")


async def test_move_first_shows_the_change_and_its_clients(move_confirmation):
    text = get_page_text(move_confirmation)

    assert "Start time 09:00 becomes 11:00 This affects 1 client. 1 booking for 3 people" in text


async def test_unconfirmed_move_changes_nothing(
    move_confirmation, booked_class, reload_row, list_notifications
):
    assert (await reload_row(booked_class)).starts_at == booked_class.starts_at
    assert await list_notifications("class_moved") == []


async def test_confirmed_move_is_saved(owner, move_confirmation):
    response = await press_button(owner, move_confirmation, "Confirm changes")

    assert "11:00 Deep Stretch" in get_page_text(response)


async def test_going_back_from_the_confirmation_keeps_the_input(owner, move_confirmation):
    response = await press_button(owner, move_confirmation, "Go back")

    assert "Edit class" in get_page_text(response)
    assert get_input_value(response, "start_time") == "11:00"


async def test_booking_since_the_confirmation_asks_again(
    owner, move_confirmation, booked_class, factory
):
    await factory.create_booking(booked_class.id)

    response = await press_button(owner, move_confirmation, "Confirm changes")

    assert "This affects 2 clients." in get_page_text(response)


async def test_series_edit_lists_its_classes(owner, timetable, class_fields):
    classes = await timetable.create_series(last_day=date(2027, 1, 21))

    response = await owner.submit_form(
        build_path(classes[0], "edit"), {**class_fields, "scope": "series", "day": "2027-01-15"}
    )

    assert "2 classes Fri 15 Jan, 09:00 WITA" in get_page_text(response)


async def test_front_desk_assigns_a_substitute(desk, booked_class, substitute):
    confirmation = await desk.submit_form(
        build_path(booked_class, "substitute"), {"trainer_id": substitute.id}
    )

    response = await press_button(desk, confirmation, "Confirm substitute")

    assert "Dewi Lestari now teaches Deep Stretch" in get_page_text(response)


async def test_substitute_confirmation_names_both_trainers(desk, booked_class, substitute):
    response = await desk.submit_form(
        build_path(booked_class, "substitute"), {"trainer_id": substitute.id}
    )

    assert "Made Wirawan becomes Dewi Lestari" in get_page_text(response)


async def test_cancel_page_says_how_many_clients_it_affects(desk, booked_class):
    text = get_page_text(await desk.get(build_path(booked_class, "cancel")))

    assert "This affects 1 client. 1 booking for 3 people will be cancelled." in text


async def test_front_desk_cancels_one_class(desk, booked_class):
    confirmation = await desk.get(build_path(booked_class, "cancel"))

    response = await press_button(desk, confirmation, "Cancel class")

    assert "1 class cancelled, with 1 booking." in get_page_text(response)


async def test_front_desk_cannot_cancel_a_series(desk, timetable):
    classes = await timetable.create_series()

    response = await desk.submit_form(
        build_path(classes[0], "cancel?scope=series"), {"confirmed_client_count": "0"}
    )

    assert response.status_code == 403


async def test_owner_cancels_the_rest_of_a_series(owner, timetable):
    classes = await timetable.create_series()
    confirmation = await owner.get(build_path(classes[1], "cancel?scope=series"))

    await press_button(owner, confirmation, "Cancel classes")

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan"]


async def test_closure_waits_for_its_confirmation(owner, booked_class, timetable):
    response = await owner.submit_form(CLOSURES_PATH, CLOSURE_FIELDS)

    assert "This affects 1 client." in get_page_text(response)
    assert await timetable.list_scheduled_days() == ["Thu 14 Jan"]


async def test_confirmed_closure_cancels_the_classes(owner, booked_class, timetable):
    confirmation = await owner.submit_form(CLOSURES_PATH, CLOSURE_FIELDS)

    await press_button(owner, confirmation, "Close and cancel classes")

    assert await timetable.list_scheduled_days() == []


async def test_closure_that_ends_before_it_starts_is_refused(owner, canggu):
    response = await owner.submit_form(CLOSURES_PATH, {**CLOSURE_FIELDS, "last_day": "2027-01-13"})

    assert get_field_error(response, "last_day")


async def test_reopening_says_how_many_classes_are_back(owner, timetable, canggu):
    await timetable.create_class()
    await timetable.close_studio(date(2027, 1, 14))
    [closure] = await timetable.call_service(list_closures, canggu.id, date(2027, 1, 14))

    response = await owner.submit_form(f"{CLOSURES_PATH}/{closure.id}/reopen")

    assert "open again, with 1 class back on the schedule" in get_page_text(response)


@pytest.mark.parametrize("action", ["edit", "cancel", "substitute"])
async def test_unknown_class_is_not_found(owner, action):
    assert (await owner.get(f"/admin/schedule/classes/unknown/{action}")).status_code == 404
