import asyncio

import pytest

from tests.back_office.browser import get_page_text
from tests.booking_requests import post_cancellation


async def search_cards(desk, **params):
    return get_page_text(await desk.get("/admin/member-cards", params=params))


@pytest.mark.usefixtures("card")
@pytest.mark.parametrize(
    "query", [" ana  putri", "ANA@example", "0812-3456-7890", "+62 812 3456", "7890"]
)
async def test_search_finds_a_card_by_its_owner(desk, factory, query):
    await factory.create_member_card(
        None, owner_name="Budi", owner_email="budi@example.com", owner_phone="+61412345678"
    )

    text = await search_cards(desk, q=query)

    assert "Ana Putri" in text
    assert "Budi" not in text


async def test_search_finds_a_card_by_its_reference(desk, card):
    assert "Ana Putri" in await search_cards(desk, q=card.payment_ref)


@pytest.mark.usefixtures("card")
@pytest.mark.parametrize("query", ["%", "_", "\\"])
async def test_wildcard_is_searched_as_text(desk, query):
    assert "No matching cards" in await search_cards(desk, q=query)


@pytest.mark.usefixtures("card")
async def test_status_filters_the_list(desk):
    assert "No matching cards" in await search_cards(desk, status="pending")


async def test_ledger_shows_one_return_after_two_concurrent_cancellations(
    desk, api, client, factory, card, card_path
):
    class_session = await factory.create_class()
    booking = await factory.create_booking(
        class_session.id, client.device, party_size=2, member_card_id=card.id
    )

    await asyncio.gather(*(post_cancellation(api, client, booking) for _ in range(2)))

    text = get_page_text(await desk.get(card_path))
    assert "Credits left 5" in text
    assert text.count("Booking cancelled Deep Stretch · Mon 11 Jan, 11:00 WITA") == 1


async def test_unknown_card_is_not_found(desk):
    assert (await desk.get("/admin/member-cards/unknown")).status_code == 404
