from fastapi import APIRouter, Response
from wtforms import SelectChoice

from lentur.back_office.card_packages.forms import CardPackageForm
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.cards import catalogue
from lentur.cards.models import CardProduct
from lentur.schemas import Identifier

router = APIRouter(prefix="/card-packages", dependencies=OWNER_ONLY)


@router.get("")
async def list_card_packages(page: AdminPage) -> Response:
    services = await catalogue.list_offered_services(page.session)
    packages = [
        (product, catalogue.describe_included_services(product, services))
        for product in await catalogue.list_products(page.session)
    ]
    return await page.render("card_packages/list.html", packages=packages)


@router.api_route("/new", methods=FORM_METHODS)
async def create_card_package(page: AdminPage) -> Response:
    return await handle_package_form(page, None)


@router.api_route("/{product_id}/edit", methods=FORM_METHODS)
async def edit_card_package(page: AdminPage, product_id: Identifier) -> Response:
    return await handle_package_form(page, await catalogue.get_product(page.session, product_id))


async def handle_package_form(page: AdminPage, product: CardProduct | None) -> Response:
    form = await page.load_form(CardPackageForm, product)
    form.included_service_ids.choices = [
        SelectChoice(service.id, f"{service.name} · {service.studio_name}")
        for service in await catalogue.list_offered_services(page.session)
    ]
    if page.validate_submission(form):
        product = product or CardProduct()
        form.populate_obj(product)
        page.session.add(product)
        return page.redirect("/admin/card-packages", f"{product.name} is saved.")
    return await page.render("card_packages/form.html", form=form, product=product)
