"""The class page, and booking at the desk."""

import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from lentur.bookings.models import Booking
from lentur.notifications.models import Channel, Notification
from lentur.notifications.rendering import render_email, render_push
from lentur.schedule.models import CancellationReason, ClassStatus, ClassType
from lentur.schemas import Language
from tests.back_office.browser import get_field_error, get_input_value, get_location, get_page_text

BOOKING_FIELDS = {
    "name": "Ana Putri",
    "phone": "0812-3456-7890",
    "party_size": "1",
    "idempotency_key": "first-form",
}


@pytest.fixture
async def class_session(factory):
    return await factory.create_class(capacity=3)


def submit_booking(desk, class_session, **fields):
    return desk.submit_form(f"/admin/classes/{class_session.id}/book", BOOKING_FIELDS | fields)


async def get_class_text(desk, class_session):
    return get_page_text(await desk.get(f"/admin/classes/{class_session.id}"))


async def test_desk_books_with_extras_and_no_email(desk, factory, class_session, fetch_rows):
    mat = await factory.create_service(class_session.studio_id)

    await submit_booking(
        desk, class_session, party_size="2", guest_names="Budi", **{f"extra_{mat.id}": "2"}
    )

    [booking] = await fetch_rows(select(Booking))
    assert (booking.total, booking.guest_names, booking.email) == (340_000, ["Budi"], None)


async def test_double_submit_books_once(desk, class_session, fetch_rows):
    responses = await asyncio.gather(
        submit_booking(desk, class_session), submit_booking(desk, class_session)
    )

    [booking] = await fetch_rows(select(Booking))
    assert {get_location(response) for response in responses} == {f"/admin/bookings/{booking.id}"}


async def test_reused_form_books_the_next_client(desk, class_session, fetch_rows):
    await submit_booking(desk, class_session)
    await submit_booking(desk, class_session, name="Budi Santoso")

    assert len(await fetch_rows(select(Booking))) == 2


async def test_each_form_has_its_own_idempotency_key(desk, class_session):
    forms = [await desk.get(f"/admin/classes/{class_session.id}/book") for _ in range(2)]

    assert len({get_input_value(form, "idempotency_key") for form in forms}) == 2


async def test_party_that_does_not_fit_is_explained(desk, class_session):
    response = await submit_booking(desk, class_session, party_size="4")

    assert get_field_error(response, "party_size") == "This class only has room for 3."


async def test_more_guests_than_people_is_explained(desk, class_session):
    response = await submit_booking(desk, class_session, guest_names="Budi\r\nCitra")

    assert get_field_error(response, "guest_names") == "There are more names than people."


async def test_more_extras_than_people_is_explained(desk, factory, class_session):
    field_name = f"extra_{(await factory.create_service(class_session.studio_id)).id}"

    response = await submit_booking(desk, class_session, **{field_name: "2"})

    assert get_field_error(response, field_name) == "At most one for each person."


async def test_walk_in_is_booked_during_the_class(desk, class_session, clock):
    clock.move_to(class_session.starts_at + timedelta(minutes=10))

    assert "Ana Putri is booked" in get_page_text(await submit_booking(desk, class_session))


async def test_ended_class_cannot_be_booked(desk, class_session, clock):
    clock.move_to(class_session.ends_at)

    assert "This class has ended" in get_page_text(await submit_booking(desk, class_session))


@pytest.mark.parametrize("fields", [{}, {"phone": "+61412345678", "email": "ANA@example.com"}])
async def test_card_of_the_phone_or_email_is_offered_first(
    desk, factory, class_session, fetch_rows, fields
):
    await factory.create_member_card(None)

    response = await submit_booking(desk, class_session, **fields)

    assert "Flex 5 of Ana Putri, 5 credits left" in get_page_text(response)
    assert await fetch_rows(select(Booking)) == []


async def test_chosen_card_pays(desk, factory, class_session, reload_row):
    card = await factory.create_member_card(None)

    await submit_booking(desk, class_session, member_card_id=card.id)

    assert (await reload_row(card)).credits_left == 4


async def test_double_submit_with_the_last_credit_books_once(
    desk, factory, class_session, fetch_rows
):
    card = await factory.create_member_card(None, credits=1)
    await submit_booking(desk, class_session, member_card_id=card.id)

    response = await submit_booking(desk, class_session, member_card_id=card.id)

    [booking] = await fetch_rows(select(Booking))
    assert get_location(response) == f"/admin/bookings/{booking.id}"


async def test_offered_card_can_be_declined(desk, factory, class_session, fetch_rows):
    await factory.create_member_card(None)

    await submit_booking(desk, class_session, member_card_id="none")

    assert await fetch_rows(select(Booking.total)) == [150_000]


async def test_card_of_another_client_is_not_spent(desk, factory, class_session, reload_row):
    card = await factory.create_member_card(None)

    await submit_booking(desk, class_session, phone="+61412345678", member_card_id=card.id)

    assert (await reload_row(card)).credits_left == 5


async def test_card_that_does_not_cover_the_class_is_not_offered(desk, factory, class_session):
    await factory.create_member_card(None, covered_class_types=[ClassType.PRIVATE])

    assert "Ana Putri is booked" in get_page_text(await submit_booking(desk, class_session))


async def test_admin_in_jakarta_books_a_class_in_bali_time(desk, factory, fetch_rows):
    jakarta = await factory.create_studio(name="Kemang", timezone="Asia/Jakarta")
    await desk.get(f"/admin/schedule?studio={jakarta.id}")
    bali_class = await factory.create_class(starts_at=datetime(2027, 1, 11, 23, tzinfo=UTC))

    response = await submit_booking(desk, bali_class, email="ana@example.com")

    rows = {(row.kind, row.channel): row for row in await fetch_rows(select(Notification))}
    push = rows["trainer_new_booking", Channel.PUSH]
    email = rows["booking_confirmed", Channel.EMAIL]
    assert "Tue 12 Jan, 07:00 WITA" in get_page_text(response)
    assert "07:00 WITA" in " ".join(render_push(push.kind, Language.ENGLISH, push.context))
    assert (
        "07:00 WITA" in render_email(email.kind, Language.ENGLISH, email.context, email.email).text
    )


async def test_counts_are_people_without_cancelled_bookings(desk, factory, class_session):
    await factory.create_booking(class_session.id, party_size=2)
    cancelled = await factory.create_booking(class_session.id)
    await desk.submit_form(f"/admin/bookings/{cancelled.id}/cancel")

    text = await get_class_text(desk, class_session)

    assert "Booked 2/3 Checked in 0 Spots left 1 To collect Rp 300.000" in text


async def test_absent_party_is_no_no_show_during_the_class(desk, factory, class_session, clock):
    await factory.create_booking(class_session.id)
    clock.move_to(class_session.starts_at)

    assert "No-show" not in await get_class_text(desk, class_session)


async def test_no_shows_are_visible_after_the_class(desk, factory, class_session, clock):
    await factory.create_booking(class_session.id, party_size=2)
    clock.move_to(class_session.ends_at)

    assert "No-shows 2" in await get_class_text(desk, class_session)


@pytest.fixture
async def waitlist_entry(api, client, factory, class_session):
    await factory.create_booking(class_session.id, party_size=3)
    contact = {"name": "Citra Dewi", "phone": "+61412345678", "email": "citra@example.com"}
    body = {"sessionId": class_session.id, "partySize": 1, **contact}
    return (await api.post("/waitlist", json=body, headers=client.headers)).json()


async def test_waitlist_is_listed(desk, class_session, waitlist_entry):
    assert "1. Citra Dewi" in await get_class_text(desk, class_session)


async def test_waitlist_entry_is_removed(desk, class_session, waitlist_entry):
    await desk.submit_form(
        f"/admin/classes/{class_session.id}/waitlist/{waitlist_entry['id']}/remove"
    )

    assert "Citra Dewi" not in await get_class_text(desk, class_session)


async def test_only_an_owner_is_offered_to_edit_the_class(owner, desk, class_session):
    assert "Edit class" in await get_class_text(owner, class_session)
    assert "Edit class" not in await get_class_text(desk, class_session)


async def test_class_without_a_trainer_can_be_edited_to_a_free_time(owner, factory):
    suspended_class = await factory.create_class(
        status=ClassStatus.CANCELLED, cancellation_reason=CancellationReason.TRAINER_UNAVAILABLE
    )

    response = await owner.get(f"/admin/classes/{suspended_class.id}")

    assert f"/admin/schedule/classes/{suspended_class.id}/edit" in response.text
