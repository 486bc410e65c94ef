import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.back_office.browser import get_field_error, get_page_text

ERASE = {"action": "erase", "is_confirmed": "y"}


@pytest.fixture
async def booking(factory, client):
    """A party of 2 on a card of 5 credits."""
    card = await factory.create_member_card(client.device.id)
    class_session = await factory.create_class()
    return await factory.create_booking(
        class_session.id, client.device, party_size=2, member_card_id=card.id
    )


@pytest.fixture
def device_path(client):
    return f"/admin/privacy/devices/{client.device.id}"


async def test_request_is_listed(api, owner, client, booking, device_path):
    await api.put("/deletion-request", headers=client.headers)

    response = await owner.get("/admin/privacy")

    assert "Ana Putri" in get_page_text(response)
    assert device_path in response.text


async def test_review_shows_unspent_credits_and_upcoming_bookings(owner, booking, device_path):
    text = get_page_text(await owner.get(device_path))

    assert "Unspent credits 5 Lost when erased Upcoming bookings 1" in text


async def test_erasure_needs_the_confirmation(owner, booking, device_path, reload_row):
    response = await owner.submit_form(device_path, {"action": "erase"})

    assert get_field_error(response, "is_confirmed") == "Tick the box to erase this client's data."
    assert (await reload_row(booking)).name == "Ana Putri"


async def test_confirmed_erasure_removes_the_name(owner, booking, device_path, reload_row):
    response = await owner.submit_form(device_path, ERASE)

    assert "The client's data is erased." in get_page_text(response)
    assert (await reload_row(booking)).name == "Erased client"


async def test_front_desk_cannot_erase(desk, booking, device_path):
    assert (await desk.submit_form(device_path, ERASE)).status_code == 403


async def test_erased_device_is_not_found(owner, device_path):
    await owner.submit_form(device_path, ERASE)

    assert (await owner.get(device_path)).status_code == 404


async def test_export_downloads_an_archive(owner, booking, device_path):
    response = await owner.submit_form(device_path, {"action": "export"})

    data = json.loads(ZipFile(BytesIO(response.content)).read("data.json"))
    assert response.headers["content-disposition"].startswith("attachment")
    assert data["bookings"][0]["id"] == booking.id


@pytest.mark.parametrize("fields", [{"phone": "0812-3456-7890"}, {"email": " ANA@example.com "}])
async def test_search_finds_details_as_people_type_them(owner, booking, fields):
    assert "Upcoming bookings 1" in get_page_text(await owner.submit_form("/admin/privacy", fields))


async def test_search_without_a_match_says_so(owner, booking):
    response = await owner.submit_form("/admin/privacy", {"email": "budi@example.com"})

    assert "No records" in get_page_text(response)


async def test_empty_search_erases_nothing(owner, booking, reload_row):
    response = await owner.submit_form("/admin/privacy", {"phone": "", "email": "", **ERASE})

    assert get_field_error(response, "phone") == "Enter a phone number, an email address or both."
    assert (await reload_row(booking)).name == "Ana Putri"


async def test_search_points_out_a_shared_phone(owner, factory, client, booking):
    budi = {"name": "Budi Santoso", "phone": "+6285711112222", "email": "budi@example.com"}
    await factory.create_booking(booking.session_id, client.device, **budi)

    response = await owner.submit_form("/admin/privacy", {"email": "ana@example.com"})

    assert "last used by Budi Santoso" in get_page_text(response)


async def test_records_found_by_email_are_erased(owner, booking, reload_row):
    await owner.submit_form("/admin/privacy", {"email": "ana@example.com", **ERASE})

    assert (await reload_row(booking)).phone is None
