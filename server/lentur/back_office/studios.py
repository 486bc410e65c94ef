"""The Studios section."""

import re

from fastapi import APIRouter, Response
from wtforms import Form, RadioField

from lentur.back_office.fields import CHOICE_REQUIRED_TEXT, LineField, PhoneField
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage, ErrorText
from lentur.schemas import Identifier
from lentur.studios import management
from lentur.studios.management import DuplicateNameError, StudioDetails
from lentur.studios.service import get_studio
from lentur.timetable import protection
from lentur.timetable.protection import UpcomingClassesError

LIST_PATH = "/admin/studios"
TIMEZONE_LABELS = {
    "Asia/Jakarta": "WIB · Jakarta, Java, Sumatra",
    "Asia/Makassar": "WITA · Bali, Lombok, Sulawesi",
    "Asia/Jayapura": "WIT · Maluku, Papua",
}
BRAND_PREFIX = re.compile(r"^lentur ", re.IGNORECASE)
ERROR_TEXTS = {
    DuplicateNameError.code: ErrorText("Another studio has this name.", "name"),
    UpcomingClassesError.code: ErrorText(
        "A new timezone would shift the times of this studio’s upcoming classes. "
        "Cancel them first, then add them again.",
        "timezone",
    ),
}
DEACTIVATION_ERROR_TEXTS = {UpcomingClassesError.code: ErrorText("The studio was not deactivated.")}

router = APIRouter(prefix="/studios", dependencies=OWNER_ONLY)


class StudioForm(Form):
    name = LineField("Name", max_length=40, description="The location alone, such as Canggu.")
    address = LineField("Address", max_length=200)
    phone = PhoneField("Phone", description="Clients call this number from the app.")
    timezone = RadioField(
        "Timezone",
        choices=TIMEZONE_LABELS,
        invalid_choice_message=CHOICE_REQUIRED_TEXT,
        description="Classes are entered and shown in this timezone.",
    )

    def build_details(self) -> StudioDetails:
        name = BRAND_PREFIX.sub("", self.name.data)
        return StudioDetails(name, self.timezone.data, self.phone.data, self.address.data)


@router.get("")
async def show_studios(page: AdminPage) -> Response:
    studios = await management.list_studios(page.session)
    return await page.render("studios/list.html", studios=studios)


@router.api_route("/new", methods=FORM_METHODS)
async def add_studio(page: AdminPage) -> Response:
    form = await page.load_form(StudioForm)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            studio = await management.create_studio(page.session, form.build_details())
            return page.redirect(LIST_PATH, f"Lentur {studio.name} was added.")
    return await page.render("studios/form.html", form=form, studio=None)


@router.api_route("/{studio_id}", methods=FORM_METHODS)
async def edit_studio(page: AdminPage, studio_id: Identifier) -> Response:
    studio = await get_studio(page.session, studio_id)
    form = await page.load_form(StudioForm, studio)
    if page.validate_submission(form):
        async with page.catch_domain_errors(ERROR_TEXTS, form):
            await protection.update_studio(page.session, studio, form.build_details())
            return page.redirect(LIST_PATH, f"Lentur {studio.name} was saved.")
    return await page.render("studios/form.html", form=form, studio=studio)


@router.api_route("/{studio_id}/deactivate", methods=FORM_METHODS)
async def deactivate_studio(page: AdminPage, studio_id: Identifier) -> Response:
    studio = await get_studio(page.session, studio_id)
    if page.is_submission:
        async with page.catch_domain_errors(DEACTIVATION_ERROR_TEXTS):
            await protection.deactivate_studio(page.session, studio)
            return page.redirect(LIST_PATH, f"Lentur {studio.name} is no longer in the app.")
    upcoming = await protection.find_studio_classes(page.session, studio)
    return await page.render("studios/deactivate.html", studio=studio, upcoming=upcoming)


@router.post("/{studio_id}/activate")
async def activate_studio(page: AdminPage, studio_id: Identifier) -> Response:
    studio = await get_studio(page.session, studio_id)
    management.activate_studio(studio)
    return page.redirect(LIST_PATH, f"Lentur {studio.name} is back in the app.")
