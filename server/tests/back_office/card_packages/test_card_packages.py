import pytest

from tests.back_office.browser import get_field_error, get_page_text

PACKAGE = {
    "name": "Flex 10",
    "credits": "10",
    "valid_days": "60",
    "price": "1.200.000",
    "covered_class_types": ["group", "kids"],
    "active": "y",
}


async def test_new_package_appears_in_the_apps_catalogue(owner, api, factory):
    mat = await factory.create_service((await factory.create_studio()).id)

    await owner.submit_form(
        "/admin/card-packages/new", PACKAGE | {"included_service_ids": [mat.id]}
    )

    [product] = (await api.get("/cards")).json()
    assert (product["name"], product["credits"], product["price"]) == ("Flex 10", 10, 1_200_000)
    assert product["coveredClassTypes"] == ["group", "kids"]
    assert product["includedServiceIds"] == [mat.id]


async def test_list_shows_the_terms(owner, factory):
    await factory.create_card_product()

    text = get_page_text(await owner.get("/admin/card-packages"))

    assert "Flex 5 Group No services 5 30 days Rp 650.000" in text


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("credits", "0"),
        ("valid_days", "0"),
        ("price", "-1"),
        ("covered_class_types", []),
        ("covered_class_types", ["yoga"]),
    ],
)
async def test_invalid_term_is_refused_beside_its_field(owner, api, field_name, value):
    response = await owner.submit_form("/admin/card-packages/new", PACKAGE | {field_name: value})

    assert get_field_error(response, field_name)
    assert (await api.get("/cards")).json() == []


async def test_package_taken_off_sale_leaves_the_catalogue(owner, api, factory):
    product = await factory.create_card_product()

    response = await owner.submit_form(
        f"/admin/card-packages/{product.id}/edit", PACKAGE | {"active": []}
    )

    assert "Not on sale" in get_page_text(response)
    assert (await api.get("/cards")).json() == []


async def test_front_desk_cannot_add_a_package(desk):
    assert (await desk.submit_form("/admin/card-packages/new", PACKAGE)).status_code == 403
