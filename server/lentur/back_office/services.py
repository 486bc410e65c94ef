"""The Services section: the extras that clients add to a booking."""

from typing import Annotated

from fastapi import APIRouter, Query, Response
from wtforms import Form

from lentur.back_office.fields import LineField, RupiahField
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage, ErrorText
from lentur.back_office.rendering import build_url
from lentur.back_office.studio_selection import SelectedStudio
from lentur.schemas import Identifier
from lentur.studios import management
from lentur.studios.management import DuplicateNameError
from lentur.studios.models import Service
from lentur.studios.service import get_studio

ERROR_TEXTS = {
    DuplicateNameError.code: ErrorText("This studio already has a service of this name.", "name")
}

router = APIRouter(prefix="/services", dependencies=OWNER_ONLY)


class ServiceForm(Form):
    name = LineField("Name", max_length=60, description="Such as Mat or Towel.")
    unit_price = RupiahField("Price", description="For one. Existing bookings keep their price.")


def redirect_to_list(page: AdminPage, service: Service, message: str) -> Response:
    return page.redirect(build_url("/admin/services", studio=service.studio_id), message)


async def process_service_form(page: AdminPage, service: Service) -> Response:
    studio = await get_studio(page.session, service.studio_id)
    form = await page.load_form(ServiceForm, service)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await management.save_service(
                page.session, service, name=form.name.data, unit_price=form.unit_price.data
            )
            return redirect_to_list(page, service, f"{service.name} was saved.")
    return await page.render("services/form.html", form=form, service=service, studio=studio)


@router.get("")
async def show_services(page: AdminPage, selection: SelectedStudio) -> Response:
    studio = selection.current
    services = await management.list_services(page.session, studio.id) if studio else []
    return await page.render("services/list.html", selection=selection, services=services)


@router.api_route("/new", methods=FORM_METHODS)
async def add_service(
    page: AdminPage, studio_id: Annotated[Identifier, Query(alias="studio")]
) -> Response:
    return await process_service_form(page, Service(studio_id=studio_id))


@router.api_route("/{service_id}", methods=FORM_METHODS)
async def edit_service(page: AdminPage, service_id: Identifier) -> Response:
    return await process_service_form(page, await management.get_service(page.session, service_id))


@router.post("/{service_id}/deactivate")
async def deactivate_service(page: AdminPage, service_id: Identifier) -> Response:
    service = await management.get_service(page.session, service_id)
    management.set_service_active(service, False)
    return redirect_to_list(page, service, f"{service.name} is no longer offered.")


@router.post("/{service_id}/activate")
async def activate_service(page: AdminPage, service_id: Identifier) -> Response:
    service = await management.get_service(page.session, service_id)
    management.set_service_active(service, True)
    return redirect_to_list(page, service, f"{service.name} is offered again.")
