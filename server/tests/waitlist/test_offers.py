import asyncio
from datetime import datetime, timedelta

from sqlalchemy import select

from lentur.bookings.cancellation import cancel_booking
from lentur.notifications.models import Notification
from lentur.waitlist.models import WaitlistEntry
from lentur.waitlist.tasks import expire_waitlist_offers
from tests.booking_requests import (
    get_refusal,
    get_spots_left,
    get_waitlist_entries,
    post_booking,
    post_cancellation,
    put_booking,
)


async def get_entry(api, client):
    [entry] = await get_waitlist_entries(api, client)
    return entry


async def list_statuses(api, *clients):
    return [(await get_entry(api, client))["status"] for client in clients]


async def test_cancellation_offers_the_spots_in_order(api, client, booking, add_waiting_client):
    waiting_clients = [await add_waiting_client(size) for size in (2, 1, 1)]

    await post_cancellation(api, client, booking)

    assert await list_statuses(api, *waiting_clients) == ["offered", "offered", "waiting"]


async def test_smaller_party_offers_to_the_earliest_entry_that_fits(
    api, client, booking, add_waiting_client
):
    waiting_clients = [await add_waiting_client(size) for size in (2, 1)]

    await put_booking(api, client, booking, partySize=2)

    assert await list_statuses(api, *waiting_clients) == ["waiting", "offered"]


async def test_offer_queues_a_push_and_an_email(
    api, client, booking, add_waiting_client, fetch_rows
):
    await add_waiting_client(1)

    await post_cancellation(api, client, booking)

    channels = await fetch_rows(select(Notification.channel).filter_by(kind="waitlist_offer"))
    assert sorted(channels) == ["email", "push"]


async def test_held_spots_are_taken_for_everyone_else(
    api, client, booking, full_class, add_waiting_client
):
    await add_waiting_client(2)
    await post_cancellation(api, client, booking)

    response = await post_booking(api, client, full_class, partySize=2)

    assert (response.status_code, response.json()["spotsLeft"]) == (409, 1)


async def test_accepting_converts_the_hold(api, client, booking, full_class, add_waiting_client):
    waiting_client = await add_waiting_client(3)
    await post_cancellation(api, client, booking)
    offer_id = (await get_entry(api, waiting_client))["offerId"]

    response = await post_booking(api, waiting_client, full_class, partySize=3, offerId=offer_id)

    assert response.json()["session"]["bookedCount"] == 3
    assert await get_waitlist_entries(api, waiting_client) == []


async def test_offer_of_another_client_is_not_found(
    api, client, booking, full_class, add_waiting_client
):
    waiting_client = await add_waiting_client(3)
    await post_cancellation(api, client, booking)
    offer_id = (await get_entry(api, waiting_client))["offerId"]

    response = await post_booking(api, client, full_class, offerId=offer_id)

    assert get_refusal(response) == (404, "offer_not_found")


async def test_declined_offer_passes_on(api, client, booking, add_waiting_client):
    first, second = await add_waiting_client(3), await add_waiting_client(3)
    await post_cancellation(api, client, booking)

    await api.delete(f"/waitlist/{(await get_entry(api, first))['id']}", headers=first.headers)

    assert await list_statuses(api, second) == ["offered"]


async def test_expired_offer_passes_on(api, runtime, client, booking, add_waiting_client, clock):
    first, second = await add_waiting_client(3), await add_waiting_client(3)
    await post_cancellation(api, client, booking)
    clock.shift(timedelta(minutes=30))

    await expire_waitlist_offers(runtime)

    assert await get_waitlist_entries(api, first) == []
    assert await list_statuses(api, second) == ["offered"]


async def test_offer_accepted_at_the_moment_it_expires_goes_to_the_next_entry_only(
    api, runtime, client, booking, full_class, add_waiting_client, clock
):
    first, second = await add_waiting_client(3), await add_waiting_client(3)
    await post_cancellation(api, client, booking)
    entry = await get_entry(api, first)
    clock.move_to(datetime.fromisoformat(entry["offerExpiresAt"]), tick=False)

    response, _ = await asyncio.gather(
        post_booking(api, first, full_class, partySize=3, offerId=entry["offerId"]),
        expire_waitlist_offers(runtime),
    )

    assert get_refusal(response) == (409, "offer_expired")
    assert await list_statuses(api, second) == ["offered"]


async def test_cancelling_an_accepted_offer_passes_it_on(
    api, client, factory, booking, full_class, add_waiting_client
):
    first, second = await add_waiting_client(3), await add_waiting_client(3)
    await post_cancellation(api, client, booking)
    offer_id = (await get_entry(api, first))["offerId"]
    accepted = await factory.create_booking(
        full_class.id, first.device, party_size=3, offer_id=offer_id
    )

    await post_cancellation(api, first, accepted)

    assert await list_statuses(api, second) == ["offered"]


async def test_spot_freed_after_the_start_is_not_offered(
    api, runtime, booking, full_class, add_waiting_client, clock, fetch_rows
):
    await add_waiting_client(1)
    clock.move_to(full_class.starts_at + timedelta(minutes=1))

    async with runtime.open_transaction() as session:
        await cancel_booking(session, booking.id, None)

    assert await fetch_rows(select(WaitlistEntry.status)) == ["waiting"]
    assert await get_spots_left(api, full_class) == 3
