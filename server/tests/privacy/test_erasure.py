from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factory import CONTACT
from lentur.bookings.models import BookingStatus
from lentur.inbox.models import Sender
from lentur.notifications.models import Notification
from lentur.restore.transfer import transfer_records
from tests.booking_requests import (
    get_bookings,
    get_refusal,
    get_spots_left,
    get_waitlist_entries,
    post_booking,
    post_waitlist_entry,
)
from tests.inbox.support import get_messages, list_media_files
from tests.privacy.support import erase_contact, erase_device

BUDI = {"name": "Budi Santoso", "phone": "+6285711112222", "email": "budi@example.com"}


@pytest.fixture
async def class_session(factory):
    return await factory.create_class(capacity=2)


@pytest.fixture
async def booking(factory, client, class_session):
    return await factory.create_booking(class_session.id, client.device, party_size=2)


async def test_erased_device_gets_client_erased(api, runtime, client):
    await erase_device(runtime, client.device)

    assert get_refusal(await api.get("/threads", headers=client.headers)) == (410, "client_erased")


async def test_upcoming_booking_frees_its_spots(api, runtime, client, class_session, booking):
    await erase_device(runtime, client.device)

    assert await get_spots_left(api, class_session) == 2


async def test_freed_spots_go_to_the_next_client_on_the_waitlist(
    api, runtime, factory, client, class_session, booking
):
    next_client = await factory.create_client()
    await post_waitlist_entry(api, client, class_session, party_size=2)
    await post_waitlist_entry(api, next_client, class_session, party_size=2)

    await erase_device(runtime, client.device)

    assert (await get_waitlist_entries(api, next_client))[0]["status"] == "offered"


async def test_past_booking_keeps_its_totals(runtime, client, booking, clock, reload_row):
    clock.shift(timedelta(days=1))

    await erase_device(runtime, client.device)

    kept = await reload_row(booking)
    assert (kept.status, kept.party_size, kept.total) == (BookingStatus.CONFIRMED, 2, 300_000)


async def test_same_email_books_again_after_the_erasure(
    api, runtime, factory, client, class_session, booking
):
    await erase_device(runtime, client.device)

    response = await post_booking(api, await factory.create_client(), class_session)

    assert (response.status_code, response.json()["email"]) == (201, CONTACT["email"])


async def test_booking_that_only_shares_the_email_stays(
    runtime, factory, client, booking, reload_row
):
    other_booking = await factory.create_booking((await factory.create_class()).id)

    await erase_device(runtime, client.device)

    kept = await reload_row(other_booking)
    assert (kept.status, kept.email) == (BookingStatus.CONFIRMED, CONTACT["email"])


async def test_media_of_another_client_stays(runtime, chats, client, thread):
    await chats.create_voice_message(thread.id)
    other_message = await chats.create_voice_message((await chats.create_thread()).id)

    await erase_device(runtime, client.device)

    assert [path.parent.name for path in list_media_files(runtime)] == [other_message.id]


@pytest.fixture
async def new_phone(runtime, factory, booking):
    """The phone to which a restore has moved `booking`."""
    new_phone = await factory.create_client()
    async with runtime.open_transaction() as session:
        await transfer_records(session, CONTACT["email"], new_phone.device)
    return new_phone


async def test_old_phones_erasure_leaves_a_restored_booking(api, runtime, client, new_phone):
    await erase_device(runtime, client.device)

    [ticket] = (await get_bookings(api, new_phone))["items"]
    assert (ticket["status"], ticket["name"]) == ("confirmed", CONTACT["name"])


async def test_new_phones_erasure_covers_a_restored_booking(
    runtime, booking, new_phone, reload_row
):
    await erase_device(runtime, new_phone.device)

    assert (await reload_row(booking)).email is None


@pytest.mark.parametrize("field", ["phone", "email"])
async def test_contact_erasure_covers_a_card_sold_at_the_desk(runtime, factory, reload_row, field):
    card = await factory.create_member_card(None)

    await erase_contact(runtime, **{field: CONTACT[field]})

    erased = await reload_row(card)
    assert (erased.owner_phone, erased.owner_email) == (None, None)


async def test_contact_erasure_covers_a_phone_that_holds_only_that_client(
    api, runtime, client, booking
):
    await erase_contact(runtime, email=CONTACT["email"])

    assert (await api.get("/threads", headers=client.headers)).status_code == 410


async def test_contact_erasure_leaves_the_chat_of_a_shared_phone(
    api, runtime, factory, chats, client, thread, booking
):
    await factory.create_booking((await factory.create_class()).id, client.device, **BUDI)
    await chats.create_text(thread.id, Sender.CLIENT, "From Budi")

    await erase_contact(runtime, email=CONTACT["email"])

    assert len(await get_messages(api, client, thread)) == 1


async def test_shared_phone_syncs_the_erased_ticket_as_cancelled(
    api, runtime, factory, client, booking
):
    await factory.create_booking((await factory.create_class()).id, client.device, **BUDI)

    await erase_contact(runtime, email=CONTACT["email"])

    tickets = (await get_bookings(api, client))["items"]
    assert {(ticket["name"], ticket["status"]) for ticket in tickets} == {
        ("Erased client", "cancelled"),
        ("Budi Santoso", "confirmed"),
    }


async def test_erasure_sends_no_notification(runtime, client, booking, fetch_rows):
    await erase_device(runtime, client.device)

    assert await fetch_rows(select(Notification)) == []
