import asyncio
from datetime import timedelta

from sqlalchemy import update

from lentur.bookings.class_changes import cancel_class_bookings
from lentur.bookings.models import Booking, BookingStatus
from lentur.clock import get_current_time
from lentur.schedule.models import ClassStatus
from lentur.schedule.service import lock_class
from tests.booking_requests import get_refusal, get_spots_left, post_booking, post_cancellation


async def test_cancelling_marks_the_booking_cancelled(api, client, booking):
    body = (await post_cancellation(api, client, booking)).json()

    assert (body["status"], body["cancelledBy"], body["amountDue"]) == ("cancelled", "client", 0)


async def test_class_is_bookable_again_after_its_only_booking_is_cancelled(
    api, client, factory, class_session
):
    booking = await factory.create_booking(class_session.id, client.device, party_size=6)

    await post_cancellation(api, client, booking)

    assert (await post_booking(api, client, class_session, partySize=6)).status_code == 201


async def test_concurrent_cancellations_release_the_spots_once(
    api, client, factory, class_session, booking
):
    await factory.create_booking(class_session.id, party_size=3)

    first, second = await asyncio.gather(
        *(post_cancellation(api, client, booking) for _ in range(2))
    )

    assert first.json() == second.json()
    assert await get_spots_left(api, class_session) == 3


async def test_cancelling_is_refused_from_the_start(api, client, class_session, booking, clock):
    clock.move_to(class_session.starts_at, tick=False)

    assert get_refusal(await post_cancellation(api, client, booking)) == (409, "class_started")


async def test_checked_in_booking_cannot_be_cancelled(api, client, runtime, booking):
    async with runtime.open_transaction() as session:
        await session.execute(update(Booking).values(status=BookingStatus.CHECKED_IN))

    assert get_refusal(await post_cancellation(api, client, booking)) == (409, "booking_checked_in")


async def test_booking_of_another_client_is_not_found(api, factory, booking):
    response = await post_cancellation(api, await factory.create_client(), booking)

    assert get_refusal(response) == (404, "booking_not_found")


async def test_credits_that_the_studio_returns_stay_usable_for_a_week(
    runtime, client, factory, class_session, reload_row
):
    card = await factory.create_member_card(client.device.id, valid_days=1)
    await factory.create_booking(class_session.id, client.device, member_card_id=card.id)

    async with runtime.open_transaction() as session:
        locked_class = await lock_class(session, class_session.id)
        locked_class.status = ClassStatus.CANCELLED
        await cancel_class_bookings(session, [locked_class])

    card = await reload_row(card)
    assert card.credits_left == 5
    assert card.expires_at >= get_current_time() + timedelta(days=7)
