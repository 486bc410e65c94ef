"""The page that cancels one class or the rest of a series. It is its own confirmation."""

from fastapi import APIRouter, Response

from lentur.back_office.filters import format_count
from lentur.back_office.guards import require_owner
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.schedule.confirmation import submit_change
from lentur.back_office.schedule.error_texts import CLASS_ERROR_TEXTS
from lentur.back_office.schedule.forms import ChangeForm, build_scope_labels
from lentur.back_office.schedule.summary import summarize_class
from lentur.back_office.schedule.week import build_week_url
from lentur.schedule.service import has_ended
from lentur.schemas import Identifier
from lentur.timetable.cancellation import cancel_classes
from lentur.timetable.impact import Impact, measure_cancellation
from lentur.timetable.locking import Scope, list_series_rules, select_classes
from lentur.timetable.suspension import filter_scheduled_classes

router = APIRouter()


def describe_cancellation(impact: Impact) -> str:
    message = f"{format_count(len(impact.classes), 'class', 'classes')} cancelled"
    if impact.booking_count:
        return f"{message}, with {format_count(impact.booking_count, 'booking')}."
    return f"{message}."


@router.api_route("/classes/{class_id}/cancel", methods=FORM_METHODS)
async def cancel_class(
    page: AdminPage, class_id: Identifier, scope: Scope = Scope.CLASS
) -> Response:
    """The front desk may cancel one class, such as when its trainer is ill."""
    if scope is not Scope.CLASS:
        await require_owner(page.admin)
    selection = await select_classes(page.session, class_id, scope)
    class_session = selection.anchor
    rules = await list_series_rules(page.session, class_session.rule_id)
    form = await page.load_form(ChangeForm)

    async def save_cancellation() -> Response:
        client_count = form.confirmed_client_count.data
        impact = await cancel_classes(page.session, class_id, scope, client_count)
        message = describe_cancellation(impact) if impact.classes else "The class is cancelled."
        return page.redirect(
            build_week_url(class_session.studio, class_session.local_date), message
        )

    scheduled_classes = filter_scheduled_classes(selection.classes)
    return await submit_change(
        page,
        form,
        save_cancellation,
        CLASS_ERROR_TEXTS,
        "schedule/cancel_class.html",
        summary=summarize_class(class_session),
        has_ended=has_ended(class_session),
        scope=scope,
        scope_labels=build_scope_labels(class_session, rules),
        expected_impact=await measure_cancellation(page.session, scheduled_classes),
    )
