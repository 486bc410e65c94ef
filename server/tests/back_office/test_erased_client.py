"""The pages and actions that remain for the bookings and cards of an erased client."""

from datetime import timedelta

import pytest

from lentur.cards.models import CardStatus
from tests.back_office.browser import get_page_text
from tests.privacy.support import erase_device

CARD_CHANGES = {
    "credits": {"credit_change": "2", "note": "Late start", "shown_balance": "0"},
    "expiry": {"last_valid_day": "2027-03-31", "note": "Injury"},
    "owner": {"owner_name": "Ana", "owner_phone": "081298765432", "owner_email": "a@example.com"},
}


@pytest.fixture
async def card(factory, client):
    return await factory.create_member_card(client.device.id)


@pytest.fixture(autouse=True)
async def booking(runtime, factory, client, card, clock):
    """A no-show that `card` paid for, whose client was erased after the class."""
    class_session = await factory.create_class()
    booking = await factory.create_booking(class_session.id, client.device, member_card_id=card.id)
    clock.move_to(class_session.ends_at + timedelta(minutes=1))
    await erase_device(runtime, client.device)
    return booking


@pytest.mark.parametrize(
    "path",
    [
        "/bookings",
        "/bookings/{booking.id}",
        "/bookings/{booking.id}/cancel",
        "/bookings/{booking.id}/card",
        "/bookings/{booking.id}/refund",
        "/classes/{booking.session_id}",
        "/member-cards",
        "/member-cards/{card.id}",
        "/member-cards/{card.id}/refund",
    ],
)
async def test_page_shows_no_empty_contact_details(owner, booking, card, path):
    text = get_page_text(await owner.get("/admin" + path.format(booking=booking, card=card)))

    assert "Erased client" in text
    assert "None" not in text


@pytest.mark.parametrize("action", CARD_CHANGES)
async def test_card_page_offers_no_change(owner, card, action):
    path = f"/admin/member-cards/{card.id}"

    assert f"{path}/{action}" not in (await owner.get(path)).text


@pytest.mark.parametrize("action", CARD_CHANGES)
async def test_change_of_the_card_is_refused(owner, card, action):
    response = await owner.submit_form(
        f"/admin/member-cards/{card.id}/{action}", CARD_CHANGES[action]
    )

    assert "data is erased, so the card cannot be changed" in get_page_text(response)


async def test_cancelling_the_no_show_does_not_reactivate_the_card(desk, booking, card, reload_row):
    await desk.submit_form(f"/admin/bookings/{booking.id}/cancel")

    assert (await reload_row(card)).status is CardStatus.EXPIRED
