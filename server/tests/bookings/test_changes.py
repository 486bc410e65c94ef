import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from lentur.bookings.changes import set_booking_card
from lentur.notifications.models import Notification
from lentur.schedule.models import ClassSession, ClassType
from tests.booking_requests import (
    get_bookings,
    get_refusal,
    get_spots_left,
    post_cancellation,
    put_booking,
)


@pytest.fixture
async def other_class(factory, class_session):
    return await factory.create_class(
        studio_id=class_session.studio_id,
        starts_at=class_session.starts_at + timedelta(days=1),
        capacity=3,
        price=175_000,
    )


@pytest.fixture
async def card(factory, client):
    return await factory.create_member_card(client.device.id, credits=2)


@pytest.fixture
async def card_booking(factory, client, class_session, card):
    """A party of 2 that used both credits of `card`."""
    return await factory.create_booking(
        class_session.id, client.device, party_size=2, member_card_id=card.id
    )


async def test_larger_party_with_extras_changes_the_total(api, client, booking, mat):
    services = [{"serviceId": mat.id, "qty": 2}]

    response = await put_booking(api, client, booking, partySize=3, services=services)

    assert response.json()["total"] == 490_000


async def test_quantity_of_a_booked_extra_can_be_changed(api, client, booking, mat):
    await put_booking(api, client, booking, services=[{"serviceId": mat.id, "qty": 2}])

    await put_booking(api, client, booking, services=[{"serviceId": mat.id, "qty": 1}])

    [row] = (await get_bookings(api, client))["items"]
    assert [line["qty"] for line in row["services"]] == [1]


async def test_own_spots_count_as_available(api, client, class_session, booking):
    await put_booking(api, client, booking, partySize=6)

    assert await get_spots_left(api, class_session) == 0


async def test_change_within_the_class_keeps_the_booked_price(api, client, runtime, booking):
    async with runtime.open_transaction() as session:
        await session.execute(update(ClassSession).values(price=999_000))

    assert (await put_booking(api, client, booking, partySize=1)).json()["total"] == 150_000


async def test_move_keeps_the_code_and_takes_the_new_price(api, client, booking, other_class):
    body = (await put_booking(api, client, booking, sessionId=other_class.id)).json()

    assert (body["code"], body["sessionId"], body["total"]) == (
        booking.code,
        other_class.id,
        350_000,
    )


async def test_move_shifts_the_spots(api, client, booking, class_session, other_class):
    await put_booking(api, client, booking, sessionId=other_class.id)

    assert await get_spots_left(api, class_session) == 6
    assert await get_spots_left(api, other_class) == 1


async def test_move_shifts_the_reminder(api, client, booking, other_class, fetch_rows):
    await put_booking(api, client, booking, sessionId=other_class.id)

    due_times = await fetch_rows(select(Notification.due_at).filter_by(kind="class_reminder"))
    assert due_times == [other_class.starts_at - timedelta(hours=2)]


async def test_refused_move_leaves_the_booking_untouched(api, client, booking, other_class):
    before = await get_bookings(api, client)

    response = await put_booking(api, client, booking, sessionId=other_class.id, partySize=4)

    assert get_refusal(response) == (409, "class_full")
    assert await get_bookings(api, client) == before


async def test_move_to_another_studio_refuses_the_old_extras(api, client, factory, booking, mat):
    services = [{"serviceId": mat.id, "qty": 1}]
    await put_booking(api, client, booking, services=services)
    class_elsewhere = await factory.create_class()

    response = await put_booking(
        api, client, booking, sessionId=class_elsewhere.id, services=services
    )

    assert get_refusal(response) == (409, "service_not_offered")


async def test_opposite_moves_at_once_both_succeed(api, client, factory, booking, other_class):
    other_client = await factory.create_client()
    other_booking = await factory.create_booking(other_class.id, other_client.device)

    responses = await asyncio.gather(
        put_booking(api, client, booking, sessionId=other_class.id),
        put_booking(api, other_client, other_booking, sessionId=booking.session_id),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert await get_spots_left(api, other_class) == 1


async def test_repeated_change_notifies_the_client_once(api, client, booking, fetch_rows):
    await put_booking(api, client, booking, partySize=3)

    await put_booking(api, client, booking, partySize=3)

    channels = await fetch_rows(select(Notification.channel).filter_by(kind="booking_changed"))
    assert sorted(channels) == ["email", "push"]


async def test_cancelled_booking_cannot_be_changed(api, client, booking):
    await post_cancellation(api, client, booking)

    assert get_refusal(await put_booking(api, client, booking)) == (409, "booking_cancelled")


async def test_booking_cannot_be_moved_after_its_start(
    api, client, booking, class_session, other_class, clock
):
    clock.move_to(class_session.starts_at)

    response = await put_booking(api, client, booking, sessionId=other_class.id)

    assert get_refusal(response) == (409, "class_started")


async def test_move_reuses_the_credits_of_the_booking(api, client, card, card_booking, other_class):
    response = await put_booking(
        api, client, card_booking, sessionId=other_class.id, memberCardId=card.id
    )

    assert (response.json()["creditsUsed"], response.json()["total"]) == (2, 0)


async def test_smaller_party_returns_a_credit(api, client, card, card_booking, reload_row):
    await put_booking(api, client, card_booking, partySize=1, memberCardId=card.id)

    assert (await reload_row(card)).credits_left == 1


async def test_move_to_an_uncovered_class_returns_the_credits(
    api, client, factory, card, card_booking, reload_row
):
    private_class = await factory.create_class(type=ClassType.PRIVATE, capacity=2)

    await put_booking(api, client, card_booking, sessionId=private_class.id, memberCardId=card.id)

    assert (await reload_row(card)).credits_left == 2


async def test_move_past_the_card_expiry_is_refused(api, client, factory, card, card_booking):
    late_class = await factory.create_class(starts_at=card.expires_at)

    response = await put_booking(
        api, client, card_booking, sessionId=late_class.id, memberCardId=card.id
    )

    assert get_refusal(response) == (409, "card_unusable")


async def test_card_of_another_device_cannot_be_added(api, client, factory, booking):
    other_card = await factory.create_member_card((await factory.create_client()).device.id)

    response = await put_booking(api, client, booking, memberCardId=other_card.id)

    assert get_refusal(response) == (404, "card_not_found")


async def test_desk_applies_a_card_without_changing_the_spots(
    api, runtime, factory, class_session, booking, reload_row
):
    desk_card = await factory.create_member_card(None)

    async with runtime.open_transaction() as session:
        await set_booking_card(session, booking.id, desk_card.id)

    assert (await reload_row(booking)).total == 0
    assert await get_spots_left(api, class_session) == 4
