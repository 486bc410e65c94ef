import pytest
from sqlalchemy import select

from lentur.studios.models import Service
from tests.back_office.browser import get_field_error, get_page_text


@pytest.fixture
async def studio(factory):
    return await factory.create_studio()


@pytest.fixture
async def mat(factory, studio):
    return await factory.create_service(studio.id)


def add_service(owner, studio, name="Towel", unit_price="Rp 15.000"):
    fields = {"name": name, "unit_price": unit_price}
    return owner.submit_form(f"/admin/services/new?studio={studio.id}", fields)


async def test_service_is_created_with_the_typed_price(owner, studio, fetch_rows):
    await add_service(owner, studio)

    [service] = await fetch_rows(select(Service))
    assert (service.name, service.unit_price, service.studio_id) == ("Towel", 15_000, studio.id)


@pytest.mark.parametrize(
    ("unit_price", "error"),
    [("15.00", "Write the full amount"), ("9" * 20, "Enter an amount from"), ("", "Fill in")],
)
async def test_unusable_price_is_explained(owner, studio, unit_price, error):
    response = await add_service(owner, studio, unit_price=unit_price)

    assert get_field_error(response, "unit_price").startswith(error)


async def test_service_name_is_unique_in_its_studio(owner, studio, mat):
    response = await add_service(owner, studio, name="mat")

    assert "already has a service" in get_field_error(response, "name")


async def test_new_price_leaves_bookings_as_they_are(owner, factory, studio, mat):
    class_session = await factory.create_class(studio_id=studio.id)
    services = [{"service_id": mat.id, "qty": 1}]
    booking = await factory.create_booking(class_session.id, services=services)

    await owner.submit_form(f"/admin/services/{mat.id}", {"name": "Mat", "unit_price": "50.000"})

    assert "Mat Rp 50.000" in get_page_text(await owner.get("/admin/services"))
    assert "1 × Mat Rp 20.000" in get_page_text(await owner.get(f"/admin/bookings/{booking.id}"))


async def test_service_is_deactivated(owner, mat, reload_row):
    await owner.submit_form(f"/admin/services/{mat.id}/deactivate")

    assert not (await reload_row(mat)).active


async def test_service_is_activated_again(owner, factory, studio, reload_row):
    service = await factory.create_service(studio.id, active=False)

    await owner.submit_form(f"/admin/services/{service.id}/activate")

    assert (await reload_row(service)).active


async def test_selected_studio_is_remembered(owner, factory, mat):
    kemang = await factory.create_studio(name="Kemang")
    await owner.get(f"/admin/services?studio={kemang.id}")

    assert "No services at Lentur Kemang" in get_page_text(await owner.get("/admin/services"))
