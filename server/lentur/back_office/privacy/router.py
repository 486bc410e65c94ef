"""Finding, exporting and erasing a client. Contact details are posted, to stay out of logs."""

from fastapi import APIRouter, Response

from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.privacy.actions import respond_to_action
from lentur.back_office.privacy.forms import ContactSearchForm
from lentur.back_office.studio_selection import DEFAULT_ZONE
from lentur.dependencies import AppRuntime
from lentur.privacy.deletion_requests import get_request_time, list_open_deletion_requests
from lentur.privacy.records import find_contact_scope, find_device_scope
from lentur.schemas import Identifier

router = APIRouter(prefix="/privacy", dependencies=OWNER_ONLY)


@router.api_route("", methods=FORM_METHODS)
async def find_client(page: AdminPage, runtime: AppRuntime) -> Response:
    form = await page.load_form(ContactSearchForm)
    if page.validate_submission(form):
        scope = await find_contact_scope(page.session, form.phone.data, form.email.data)
        return await respond_to_action(page, runtime.settings, scope, requested_at=None)
    requests = await list_open_deletion_requests(page.session)
    return await page.render(
        "privacy/index.html", form=form, deletion_requests=requests, zone=DEFAULT_ZONE
    )


@router.api_route("/devices/{device_id}", methods=FORM_METHODS)
async def review_device(page: AdminPage, runtime: AppRuntime, device_id: Identifier) -> Response:
    scope = await find_device_scope(page.session, device_id)
    requested_at = await get_request_time(page.session, device_id)
    return await respond_to_action(page, runtime.settings, scope, requested_at)
