"""The step between a form and a change that affects clients."""

from collections.abc import Awaitable, Callable

from fastapi import Response

from lentur.back_office.pages import AdminPageContext, ErrorTexts
from lentur.back_office.schedule.forms import ChangeForm
from lentur.timetable.impact import ConfirmationRequiredError


async def submit_change(
    page: AdminPageContext,
    form: ChangeForm,
    apply_change: Callable[[], Awaitable[Response]],
    error_texts: ErrorTexts,
    template_name: str,
    /,
    **context: object,
) -> Response:
    """Apply a valid submission, or render the template with its form or its confirmation.

    The template gets an `impact` only at the confirmation, and then posts the same fields again.
    """
    impact = None
    if page.validate_submission(form) and not form.is_going_back.data:
        try:
            async with page.catch_domain_errors(error_texts, form):
                return await apply_change()
        except ConfirmationRequiredError as error:
            await page.refresh_expired_rows()
            impact = error.impact
    return await page.render(template_name, form=form, impact=impact, **context)
