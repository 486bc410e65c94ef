import html
import re

import pytest

from tests.back_office.browser import get_page_text


@pytest.fixture
async def booking(factory):
    class_session = await factory.create_class()
    other_contact = {"name": "Budi Li", "phone": "+61412345111", "email": "budi@example.org"}
    await factory.create_booking(class_session.id, **other_contact)
    return await factory.create_booking(class_session.id)


def list_names(response):
    return re.findall(r'class="row-link"[^>]*>([^<]+)', response.text)


async def search_names(desk, query):
    return list_names(await desk.get("/admin/bookings", params={"q": query}))


@pytest.mark.parametrize(
    "query",
    [
        "ana",
        " PUTRI  ana ",
        "Ana P",
        "0812-3456-7890",
        "+62 812 3456 7890",
        "6281234567890",
        "\u202a0812 3456 7890\u202c",
        "0812-34",
        "0812 3456 78",
        "7890",
        "Ana@Example.com",
        "ana@exa",
    ],
)
async def test_booking_is_found_as_people_type(desk, booking, query):
    assert await search_names(desk, query) == ["Ana Putri"]


async def test_booking_is_found_by_its_code(desk, booking):
    assert await search_names(desk, booking.code) == ["Ana Putri"]


async def test_two_letter_name_is_found(desk, booking):
    assert await search_names(desk, "li") == ["Budi Li"]


@pytest.mark.parametrize("query", ["%", "___", "\\", "' OR 1=1 --", "Wayan"])
async def test_query_without_a_match_shows_the_empty_state(desk, booking, query):
    response = await desk.get("/admin/bookings", params={"q": query})

    assert "No booking matches" in get_page_text(response)


async def test_blank_query_lists_the_newest_booking_first(desk, booking):
    assert await search_names(desk, " ") == ["Ana Putri", "Budi Li"]


async def test_next_page_continues_the_search(desk, factory, booking):
    studio_id = booking.class_session.studio_id
    classes = [await factory.create_class(studio_id=studio_id, capacity=30) for _ in range(2)]
    for index in range(50):
        await factory.create_booking(classes[index % 2].id, name=f"Ana {index}")
    first_page = await desk.get("/admin/bookings?q=ana")

    next_path = html.unescape(re.search(r'href="([^"]*cursor=[^"]*)"', first_page.text)[1])

    assert list_names(await desk.get(next_path)) == ["Ana Putri"]
