from datetime import timedelta

import pytest

from tests.back_office.browser import get_field_error, get_input_value, get_page_text

STUDIO_FIELDS = {
    "name": "Canggu",
    "address": "Jl. Pantai Batu Bolong No. 58",
    "phone": "0812-3456-7890",
    "timezone": "Asia/Makassar",
}
JAKARTA_FIELDS = STUDIO_FIELDS | {"timezone": "Asia/Jakarta"}


@pytest.fixture
async def studio(factory):
    return await factory.create_studio()


async def test_new_studio_appears_in_the_app(owner, api):
    await owner.submit_form("/admin/studios/new", STUDIO_FIELDS)

    [studio] = (await api.get("/studios")).json()
    assert (studio["name"], studio["phone"]) == ("Canggu", "+6281234567890")


async def test_brand_is_dropped_from_a_studio_name(owner, api):
    await owner.submit_form("/admin/studios/new", STUDIO_FIELDS | {"name": "Lentur Canggu"})

    assert (await api.get("/studios")).json()[0]["name"] == "Canggu"


async def test_invalid_field_keeps_the_input(owner):
    response = await owner.submit_form("/admin/studios/new", STUDIO_FIELDS | {"phone": "0812"})

    assert get_field_error(response, "phone").startswith("Enter a phone number")
    assert get_input_value(response, "phone") == "0812"
    assert get_input_value(response, "name") == "Canggu"


async def test_studio_name_is_unique(owner, studio):
    response = await owner.submit_form("/admin/studios/new", STUDIO_FIELDS | {"name": "canggu"})

    assert get_field_error(response, "name") == "Another studio has this name."


async def test_studio_with_classes_can_be_renamed(owner, factory, studio, reload_row):
    await factory.create_class(studio_id=studio.id)

    await owner.submit_form(f"/admin/studios/{studio.id}", STUDIO_FIELDS | {"name": "Berawa"})

    assert (await reload_row(studio)).name == "Berawa"


async def test_timezone_cannot_shift_upcoming_classes(owner, factory, studio, reload_row):
    await factory.create_class(studio_id=studio.id)

    response = await owner.submit_form(f"/admin/studios/{studio.id}", JAKARTA_FIELDS)

    assert "would shift the times" in get_field_error(response, "timezone")
    assert (await reload_row(studio)).timezone == "Asia/Makassar"


async def test_timezone_of_a_studio_without_classes_changes(owner, studio, reload_row):
    await owner.submit_form(f"/admin/studios/{studio.id}", JAKARTA_FIELDS)

    assert (await reload_row(studio)).timezone == "Asia/Jakarta"


async def test_studio_with_upcoming_classes_stays_active(owner, factory, studio, reload_row):
    await factory.create_class(studio_id=studio.id)

    response = await owner.submit_form(f"/admin/studios/{studio.id}/deactivate")

    assert "1 upcoming class. Cancel them first" in get_page_text(response)
    assert (await reload_row(studio)).active


async def test_studio_with_past_classes_is_deactivated(owner, api, factory, studio, clock):
    await factory.create_class(studio_id=studio.id)
    clock.shift(timedelta(hours=5))

    await owner.submit_form(f"/admin/studios/{studio.id}/deactivate")

    assert (await api.get("/studios")).json() == []


async def test_deactivated_studio_is_activated_again(owner, factory, reload_row):
    studio = await factory.create_studio(active=False)

    await owner.submit_form(f"/admin/studios/{studio.id}/activate")

    assert (await reload_row(studio)).active
