from lentur.pagination import DEFAULT_PAGE_SIZE
from tests.booking_requests import get_bookings


async def test_list_holds_only_the_bookings_of_the_device(api, client, factory, booking):
    await factory.create_booking(booking.session_id)

    assert [row["id"] for row in (await get_bookings(api, client))["items"]] == [booking.id]


async def test_pages_hold_every_booking_once(api, client, factory):
    classes = [await factory.create_class(capacity=30) for _ in range(2)]
    booking_ids = [
        (await factory.create_booking(classes[index % 2].id, client.device)).id
        for index in range(DEFAULT_PAGE_SIZE + 2)
    ]

    first_page = await get_bookings(api, client)
    last_page = await get_bookings(api, client, cursor=first_page["nextCursor"])

    listed_ids = [row["id"] for row in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(booking_ids)
    assert last_page["nextCursor"] is None
