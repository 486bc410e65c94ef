"""The page that adds one class or a weekly series."""

from fastapi import APIRouter, Response

from lentur.back_office.filters import format_count
from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import FORM_METHODS, AdminPage, AdminPageContext
from lentur.back_office.schedule.error_texts import CLASS_ERROR_TEXTS
from lentur.back_office.schedule.forms import NewClassForm
from lentur.back_office.schedule.week import WEEK_PATH, build_week_url
from lentur.back_office.studio_selection import SelectedStudio
from lentur.clock import get_current_date
from lentur.schemas import CalendarDate
from lentur.studios.models import Studio
from lentur.timetable.availability import list_assignable_trainers
from lentur.timetable.creation import create_class, create_series
from lentur.timetable.suspension import filter_scheduled_classes

router = APIRouter()


@router.api_route("/classes/new", methods=FORM_METHODS, dependencies=OWNER_ONLY)
async def add_class(
    page: AdminPage, selection: SelectedStudio, day: CalendarDate | None = None
) -> Response:
    studio = selection.current
    if studio is None:
        return page.redirect(WEEK_PATH)
    trainers = await list_assignable_trainers(page.session, studio.id)
    form = await page.load_form(NewClassForm, day=day or get_current_date(studio.zone))
    form.set_trainers(trainers)
    if page.validate_submission(form):
        async with page.catch_domain_errors(CLASS_ERROR_TEXTS, form):
            return await save_classes(page, studio, form)
    return await page.render(
        "schedule/new_class.html",
        form=form,
        selection=selection,
        studio=studio,
        has_trainer=bool(trainers),
    )


async def save_classes(page: AdminPageContext, studio: Studio, form: NewClassForm) -> Response:
    draft = form.build_draft()
    if form.is_weekly.data:
        weekdays = form.weekdays.data or [draft.day.weekday()]
        classes = await create_series(page.session, studio, draft, weekdays, form.last_day.data)
    else:
        classes = [await create_class(page.session, studio, draft)]
    scheduled_count = len(filter_scheduled_classes(classes))
    message = f"{draft.title}: {format_count(scheduled_count, 'class', 'classes')} added."
    if skipped_count := len(classes) - scheduled_count:
        message += f" {format_count(skipped_count, 'closed day')} skipped."
    return page.redirect(build_week_url(studio, classes[0].local_date), message)
