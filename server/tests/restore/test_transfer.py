import asyncio
from datetime import timedelta

from sqlalchemy import select

from dev.factory import CONTACT
from lentur.bookings.creation import create_desk_booking
from lentur.bookings.schemas import DeskBookingRequest
from lentur.cards.models import LedgerEntry
from lentur.notifications.models import Notification
from tests.booking_requests import (
    get_bookings,
    get_refusal,
    get_waitlist_entries,
    post_booking,
    post_cancellation,
    post_waitlist_entry,
)
from tests.card_requests import (
    buy_card,
    get_cards,
    post_purchase,
    post_purchase_cancellation,
)

REMINDED_DEVICE_IDS = select(Notification.device_id).filter_by(kind="class_reminder")


async def book_class(factory, client, **values):
    return await factory.create_booking((await factory.create_class()).id, client.device, **values)


async def test_card_moves_to_the_new_phone(api, client, new_client, restorer, card):
    await restorer.restore_records()

    assert [item["id"] for item in await get_cards(api, new_client)] == [card.id]
    assert await get_cards(api, client) == []


async def test_old_phone_cannot_spend_a_moved_card(api, client, factory, restorer, card):
    await restorer.restore_records()

    response = await post_booking(api, client, await factory.create_class(), memberCardId=card.id)

    assert get_refusal(response) == (404, "card_not_found")


async def test_records_of_another_email_stay(api, client, factory, restorer, card):
    other_card = await factory.create_member_card(client.device.id, owner_email="budi@example.com")
    await book_class(factory, client, email="budi@example.com")

    response = await restorer.restore_records()

    assert response.json() == {"cardCount": 1, "bookingCount": 0, "waitlistEntryCount": 0}
    assert [item["id"] for item in await get_cards(api, client)] == [other_card.id]


async def test_upcoming_booking_moves_with_its_ticket_code(
    api, client, new_client, factory, restorer
):
    booking = await book_class(factory, client)

    await restorer.restore_records()

    [ticket] = (await get_bookings(api, new_client))["items"]
    assert ticket["code"] == booking.code


async def test_old_phone_is_told_that_its_ticket_moved(api, client, factory, restorer):
    booking = await book_class(factory, client)

    await restorer.restore_records()

    page = await get_bookings(api, client)
    assert (page["items"], page["movedBookingIds"]) == ([], [booking.id])


async def test_booking_can_move_back_and_forth(api, client, new_client, factory, restorer):
    booking = await book_class(factory, client)

    for destination in (new_client, client, new_client):
        restorer.client = destination
        await restorer.restore_records()

    assert (await get_bookings(api, client))["movedBookingIds"] == [booking.id]
    assert (await get_bookings(api, new_client))["movedBookingIds"] == []


async def test_booking_of_a_class_in_progress_moves(client, factory, restorer, clock):
    await book_class(factory, client)
    clock.shift(timedelta(hours=3, minutes=30))

    assert (await restorer.restore_records()).json()["bookingCount"] == 1


async def test_booking_of_an_ended_class_stays(client, factory, restorer, card, clock):
    await book_class(factory, client)
    clock.shift(timedelta(hours=4))

    assert (await restorer.restore_records()).json()["bookingCount"] == 0


async def test_reminder_follows_the_booking(client, new_client, factory, restorer, fetch_rows):
    await book_class(factory, client)

    await restorer.restore_records()

    assert await fetch_rows(REMINDED_DEVICE_IDS) == [new_client.device.id]


async def test_trainers_push_does_not_follow_the_booking(client, factory, restorer, fetch_rows):
    await book_class(factory, client)

    await restorer.restore_records()

    statement = select(Notification.device_id).filter_by(kind="trainer_new_booking")
    assert await fetch_rows(statement) == [None]


async def test_desk_booking_gains_a_reminder(new_client, factory, restorer, runtime, fetch_rows):
    class_session = await factory.create_class()
    request = DeskBookingRequest(session_id=class_session.id, party_size=1, **CONTACT)
    async with runtime.open_transaction() as session:
        await create_desk_booking(session, request)

    await restorer.restore_records()

    assert await fetch_rows(REMINDED_DEVICE_IDS) == [new_client.device.id]


async def test_waitlist_entry_moves(api, client, new_client, factory, restorer):
    full_class = await factory.create_class(capacity=1, booked_count=1)
    entry = (await post_waitlist_entry(api, client, full_class)).json()

    await restorer.restore_records()

    assert await get_waitlist_entries(api, new_client) == [entry]
    assert await get_waitlist_entries(api, client) == []


async def test_old_phone_cannot_cancel_a_moved_order(api, client, factory, restorer):
    purchase = await buy_card(api, client, await factory.create_card_product())
    await restorer.restore_records()

    response = await post_purchase_cancellation(api, client, purchase)

    assert get_refusal(response) == (404, "purchase_not_found")


async def test_replay_from_the_old_phone_neither_shows_nor_repeats_the_card(
    api, client, factory, restorer
):
    product = await factory.create_card_product()
    await post_purchase(api, client, product, key="key")
    await restorer.restore_records()

    replay = await post_purchase(api, client, product, key="key")

    assert replay.json()["card"] is None
    assert await get_cards(api, client) == []


async def test_restore_during_cancellations_loses_no_credit(
    api, client, factory, restorer, card, fetch_rows, reload_row
):
    bookings = [await book_class(factory, client, member_card_id=card.id) for _ in range(4)]
    code = await restorer.request_code()

    restore, *cancellations = await asyncio.gather(
        restorer.post_code(code),
        *(post_cancellation(api, client, booking) for booking in bookings),
    )

    statuses = [response.status_code for response in cancellations]
    assert set(statuses) <= {200, 404}
    assert restore.json()["bookingCount"] == statuses.count(404)
    expected_balance = 1 + statuses.count(200)
    assert (await reload_row(card)).credits_left == expected_balance
    assert sum(await fetch_rows(select(LedgerEntry.credit_change))) == expected_balance
