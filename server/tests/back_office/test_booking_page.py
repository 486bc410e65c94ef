"""Checking in, cancelling and changing a booking at the desk."""

from datetime import timedelta

import pytest

from lentur.bookings.models import BookingStatus
from tests.back_office.browser import get_field_error, get_input_value, get_location, get_page_text


@pytest.fixture
async def class_session(factory):
    return await factory.create_class(capacity=3)


@pytest.fixture
async def booking(factory, class_session):
    return await factory.create_booking(class_session.id)


@pytest.fixture
def path(booking):
    return f"/admin/bookings/{booking.id}"


@pytest.fixture
async def check_in_response(desk, path, class_session, clock):
    clock.move_to(class_session.starts_at)
    return await desk.submit_form(f"{path}/check-in?origin=class")


async def test_desk_checks_a_booking_in(check_in_response, booking, reload_row):
    assert (await reload_row(booking)).status is BookingStatus.CHECKED_IN


async def test_check_in_returns_to_the_class_page(check_in_response, class_session):
    assert get_location(check_in_response) == f"/admin/classes/{class_session.id}"


async def test_early_check_in_is_explained(desk, path):
    assert "opens an hour before" in get_page_text(await desk.submit_form(f"{path}/check-in"))


async def test_check_in_is_undone(desk, check_in_response, path, booking, reload_row):
    await desk.submit_form(f"{path}/undo-check-in")

    assert (await reload_row(booking)).status is BookingStatus.CONFIRMED


async def test_checked_in_booking_is_not_cancelled(desk, check_in_response, path):
    assert "Undo the check-in first" in get_page_text(await desk.submit_form(f"{path}/cancel"))


async def test_opening_the_cancel_page_changes_nothing(desk, path, booking, reload_row):
    assert "It frees 1 spot" in get_page_text(await desk.get(f"{path}/cancel"))
    assert (await reload_row(booking)).status is BookingStatus.CONFIRMED


async def test_cancellation_frees_the_spot(desk, path, class_session, reload_row):
    await desk.submit_form(f"{path}/cancel")

    assert (await reload_row(class_session)).booked_count == 0


async def test_party_and_extras_are_changed(desk, factory, path, booking, reload_row):
    mat = await factory.create_service(booking.class_session.studio_id)

    await desk.submit_form(f"{path}/change", {"party_size": "2", f"extra_{mat.id}": "1"})

    assert (await reload_row(booking)).total == 320_000


async def test_refused_change_leaves_the_spots_as_they_were(desk, path, class_session, reload_row):
    response = await desk.submit_form(f"{path}/change", {"party_size": "4"})

    assert get_field_error(response, "party_size") == "This class only has room for 3."
    assert (await reload_row(class_session)).booked_count == 1


async def test_move_page_offers_the_other_classes_of_the_day(desk, factory, path, class_session):
    target = await factory.create_class(studio_id=class_session.studio_id)

    response = await desk.get(f"{path}/move")

    assert f"change?to={target.id}" in response.text
    assert f"change?to={class_session.id}" not in response.text


async def test_booking_moves_at_the_price_of_its_new_class(
    desk, factory, path, booking, reload_row
):
    target = await factory.create_class(price=200_000)

    await desk.submit_form(f"{path}/change?to={target.id}", {"party_size": "1"})

    moved = await reload_row(booking)
    assert (moved.session_id, moved.total) == (target.id, 200_000)


async def test_refused_move_leaves_the_booking_in_its_class(
    desk, factory, path, booking, reload_row
):
    target = await factory.create_class(capacity=1)
    await factory.create_booking(target.id)

    response = await desk.submit_form(f"{path}/change?to={target.id}", {"party_size": "1"})

    assert get_field_error(response, "party_size") == "This class is full."
    assert (await reload_row(booking)).session_id == booking.session_id


async def test_move_to_another_studio_proposes_the_same_extras(desk, factory, class_session):
    mat = await factory.create_service(class_session.studio_id)
    services = [{"service_id": mat.id, "qty": 1}]
    booking = await factory.create_booking(class_session.id, services=services)
    target = await factory.create_class()
    other_mat = await factory.create_service(target.studio_id)

    response = await desk.get(f"/admin/bookings/{booking.id}/change?to={target.id}")

    assert get_input_value(response, f"extra_{other_mat.id}") == "1"


async def test_client_card_is_listed_for_the_booking(desk, factory, path):
    card = await factory.create_member_card(None)

    assert f"card/{card.id}/apply" in (await desk.get(f"{path}/card")).text


async def test_card_of_a_friend_is_found_by_phone(desk, factory, path):
    card = await factory.create_member_card(None, owner_phone="+6281311112222", owner_email=None)

    assert f"card/{card.id}/apply" in (await desk.get(f"{path}/card?q=0813-1111-2222")).text


async def test_applied_card_pays_for_the_class(desk, factory, path):
    card = await factory.create_member_card(None)

    response = await desk.submit_form(f"{path}/card/{card.id}/apply")

    assert "Flex 5 1 credit Total Rp 0" in get_page_text(response)


async def test_removed_card_gets_its_credit_back(desk, factory, path, reload_row):
    card = await factory.create_member_card(None)
    await desk.submit_form(f"{path}/card/{card.id}/apply")

    await desk.submit_form(f"{path}/card/remove")

    assert (await reload_row(card)).credits_left == 5


async def test_card_that_expires_before_the_class_is_explained(desk, factory, path, class_session):
    expires_at = class_session.starts_at - timedelta(hours=1)
    card = await factory.create_member_card(None, expires_at=expires_at)

    response = await desk.submit_form(f"{path}/card/{card.id}/apply")

    assert "expires before this class" in get_page_text(response)
