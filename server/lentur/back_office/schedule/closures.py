"""The pages that close a studio for some days, and reopen it."""

from fastapi import APIRouter, Response

from lentur.back_office.filters import format_count
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.schedule.cancellation import describe_cancellation
from lentur.back_office.schedule.confirmation import submit_change
from lentur.back_office.schedule.error_texts import CLOSURE_ERROR_TEXTS
from lentur.back_office.schedule.forms import ClosureForm
from lentur.back_office.schedule.week import WEEK_PATH, build_week_url
from lentur.back_office.studio_selection import SelectedStudio
from lentur.clock import get_current_date
from lentur.schemas import Identifier
from lentur.studios.service import get_studio
from lentur.timetable.availability import list_closures
from lentur.timetable.closures import close_studio, get_closure, reopen_studio

router = APIRouter(prefix="/closures", dependencies=OWNER_ONLY)


@router.api_route("", methods=FORM_METHODS)
async def manage_closures(page: AdminPage, selection: SelectedStudio) -> Response:
    studio = selection.current
    if studio is None:
        return page.redirect(WEEK_PATH)
    form = await page.load_form(ClosureForm)

    async def save_closure() -> Response:
        first_day = form.first_day.data
        impact = await close_studio(
            page.session,
            studio,
            first_day,
            form.last_day.data or first_day,
            form.reason.data,
            form.confirmed_client_count.data,
        )
        return page.redirect(
            build_week_url(studio, first_day),
            f"{studio.name} is closed for {form.reason.data}. {describe_cancellation(impact)}",
        )

    return await submit_change(
        page,
        form,
        save_closure,
        CLOSURE_ERROR_TEXTS,
        "schedule/closures.html",
        selection=selection,
        studio=studio,
        closures=await list_closures(page.session, studio.id, get_current_date(studio.zone)),
    )


@router.api_route("/{closure_id}/reopen", methods=FORM_METHODS)
async def reopen_closed_days(page: AdminPage, closure_id: Identifier) -> Response:
    closure = await get_closure(page.session, closure_id)
    studio = await get_studio(page.session, closure.studio_id)
    if page.is_submission:
        classes = await reopen_studio(page.session, closure_id)
        class_count = format_count(len(classes), "class", "classes")
        return page.redirect(
            build_week_url(studio, closure.first_day),
            f"{studio.name} is open again, with {class_count} back on the schedule.",
        )
    return await page.render("schedule/reopen.html", closure=closure, studio=studio)
