import asyncio
import re
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from lentur.bookings.creation import create_desk_booking
from lentur.bookings.models import Booking
from lentur.bookings.schemas import DeskBookingRequest
from lentur.schedule.errors import ClassEndedError
from lentur.schedule.models import ClassSession, ClassStatus
from lentur.studios.models import Service
from tests.booking_requests import get_bookings, get_refusal, get_spots_left, post_booking


async def test_total_adds_the_party_and_the_extras(api, client, class_session, mat):
    services = [{"serviceId": mat.id, "qty": 3}]

    response = await post_booking(api, client, class_session, partySize=3, services=services)

    assert (response.status_code, response.json()["total"]) == (201, 510_000)


async def test_booking_takes_spots_for_the_whole_party(api, client, class_session):
    await post_booking(api, client, class_session, partySize=4)

    assert await get_spots_left(api, class_session) == 2


async def test_ticket_code_has_21_characters(api, client, class_session):
    response = await post_booking(api, client, class_session)

    assert re.fullmatch(r"[\w-]{21}", response.json()["code"])


async def test_contact_details_are_normalized(api, client, class_session):
    response = await post_booking(
        api, client, class_session, name=" Ana ", phone="0812-3456-7890", email=" Ana@Example.com"
    )

    body = response.json()
    assert (body["name"], body["phone"], body["email"]) == (
        "Ana",
        "+6281234567890",
        "ana@example.com",
    )


async def test_blank_guest_names_are_dropped(api, client, class_session):
    response = await post_booking(api, client, class_session, partySize=2, guestNames=[" ", "Budi"])

    assert response.json()["guestNames"] == ["Budi"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"phone": "12ab"}, "invalid_phone"),
        ({"partySize": 0}, "greater_than_equal"),
        ({"partySize": 7}, "less_than_equal"),
        ({"guestNames": ["Budi", "Citra"]}, "too_many_guest_names"),
        ({"services": [{"serviceId": "mat", "qty": 2}]}, "qty_exceeds_party_size"),
        ({"services": [{"serviceId": "mat", "qty": 1}] * 2}, "duplicate_service"),
    ],
)
async def test_invalid_request_names_its_fault(api, client, class_session, fields, expected_code):
    response = await post_booking(api, client, class_session, **fields)

    assert [field["code"] for field in response.json()["fields"]] == [expected_code]


async def test_party_larger_than_the_spots_left_is_refused(api, client, class_session, booking):
    response = await post_booking(api, client, class_session, partySize=5)

    assert get_refusal(response) == (409, "class_full")
    assert response.json()["spotsLeft"] == 4


async def test_fifty_concurrent_requests_for_the_last_spot_make_one_booking(api, factory):
    class_session = await factory.create_class(capacity=1)
    clients = [await factory.create_client() for _ in range(50)]

    responses = await asyncio.gather(*(post_booking(api, each, class_session) for each in clients))

    outcomes = Counter((each.status_code, each.json().get("spotsLeft")) for each in responses)
    assert outcomes == {(201, None): 1, (409, 0): 49}


async def test_database_refuses_an_overbooked_class(runtime, class_session):
    with pytest.raises(IntegrityError, match="ck_class_sessions_spots"):
        async with runtime.open_transaction() as session:
            await session.execute(update(ClassSession).values(booked_count=7))


async def test_class_is_not_bookable_from_its_start(api, client, class_session, clock):
    clock.move_to(class_session.starts_at, tick=False)

    assert get_refusal(await post_booking(api, client, class_session)) == (409, "class_started")


async def test_cancelled_class_is_not_bookable(api, client, factory):
    class_session = await factory.create_class(status=ClassStatus.CANCELLED)

    assert get_refusal(await post_booking(api, client, class_session)) == (409, "class_cancelled")


async def test_service_of_another_studio_is_refused(api, client, factory, class_session):
    service = await factory.create_service((await factory.create_studio()).id)

    response = await post_booking(
        api, client, class_session, services=[{"serviceId": service.id, "qty": 1}]
    )

    assert get_refusal(response) == (409, "service_not_offered")


async def test_inactive_service_is_refused(api, client, factory, class_session):
    service = await factory.create_service(class_session.studio_id, active=False)

    response = await post_booking(
        api, client, class_session, services=[{"serviceId": service.id, "qty": 1}]
    )

    assert get_refusal(response) == (409, "service_not_offered")


async def test_different_expected_total_is_refused_with_the_new_one(api, client, class_session):
    response = await post_booking(api, client, class_session, expectedTotal=100_000)

    assert get_refusal(response) == (409, "price_changed")
    assert response.json()["total"] == 150_000


async def test_booking_keeps_its_prices_when_they_change(api, client, runtime, class_session, mat):
    await post_booking(api, client, class_session, services=[{"serviceId": mat.id, "qty": 1}])

    async with runtime.open_transaction() as session:
        await session.execute(update(ClassSession).values(price=1))
        await session.execute(update(Service).values(unit_price=1))

    [row] = (await get_bookings(api, client))["items"]
    assert (row["classPrice"], row["services"][0]["unitPrice"]) == (150_000, 20_000)


async def test_two_bookings_with_one_email_keep_their_own_names(api, factory, class_session):
    ana, budi = await factory.create_client(), await factory.create_client()
    await post_booking(api, ana, class_session, name="Ana")
    await post_booking(api, budi, class_session, name="Budi")

    assert [row["name"] for row in (await get_bookings(api, ana))["items"]] == ["Ana"]
    assert [row["name"] for row in (await get_bookings(api, budi))["items"]] == ["Budi"]


async def test_spots_past_the_quota_are_refused_and_not_taken(api, client, runtime, class_session):
    runtime.settings.spot_limit_per_device = "3/day"
    await post_booking(api, client, class_session, partySize=2)

    response = await post_booking(api, client, class_session, partySize=2)

    assert get_refusal(response) == (429, "rate_limited")
    assert await get_spots_left(api, class_session) == 4


async def book_at_desk(runtime, class_session):
    request = DeskBookingRequest(
        session_id=class_session.id, party_size=1, name="Budi", phone="081234567890"
    )
    async with runtime.open_transaction() as session:
        await create_desk_booking(session, request)


async def test_desk_books_a_walk_in_after_the_start(runtime, class_session, clock, fetch_rows):
    clock.move_to(class_session.starts_at + timedelta(minutes=10))

    await book_at_desk(runtime, class_session)

    assert await fetch_rows(select(Booking.name)) == ["Budi"]


async def test_desk_cannot_book_after_the_end(runtime, class_session, clock):
    clock.move_to(class_session.ends_at)

    with pytest.raises(ClassEndedError):
        await book_at_desk(runtime, class_session)
