"""What a view works with: its request, its transaction, its forms and its responses."""

from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, TypeVar

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy import inspect
from starlette.datastructures import ImmutableMultiDict
from wtforms import Form

from lentur.back_office.flash import Tone, set_flash
from lentur.back_office.guards import CurrentAdmin, read_text_fields
from lentur.back_office.rendering import render_template
from lentur.dependencies import DatabaseSession
from lentur.errors import DomainError
from lentur.inbox.threads import count_unanswered_threads

FormT = TypeVar("FormT", bound=Form)

# One view shows a form and takes its submission.
FORM_METHODS = ["GET", "POST"]


@dataclass(frozen=True)
class ErrorText:
    """The owner's words for a `DomainError`, and the field beside which they appear."""

    text: str | Callable[[DomainError], str]
    field_name: str | None = None


ErrorTexts = Mapping[str, ErrorText]


class PublicPageContext:
    def __init__(self, request: Request, session: DatabaseSession) -> None:
        self.request = request
        self.session = session

    @property
    def is_submission(self) -> bool:
        return self.request.method == "POST"

    async def load_form(
        self, form_class: type[FormT], row: object = None, **defaults: object
    ) -> FormT:
        """Bind the submitted fields, or on a GET the attributes of `row` and `defaults`."""
        if not self.is_submission:
            return form_class(obj=row, data=defaults)
        return form_class(
            ImmutableMultiDict(await read_text_fields(self.request)), obj=row, data=defaults
        )

    def validate_submission(self, form: Form) -> bool:
        return self.is_submission and form.validate()

    @asynccontextmanager
    async def catch_domain_errors(
        self, error_texts: ErrorTexts, form: Form | None = None
    ) -> AsyncIterator[None]:
        """Run the block in a savepoint; on an error in `error_texts`, undo it and show the text.

        The text goes to its field, else to the top of `form`, else to a flash message.
        """
        try:
            async with self.session.begin_nested():
                yield
        except DomainError as error:
            if error.code not in error_texts:
                raise
            await self.refresh_expired_rows()
            self.show_error(error, error_texts[error.code], form)

    async def refresh_expired_rows(self) -> None:
        """Reload the rows that a rollback expired, since a template cannot await a load."""
        for row in list(self.session):
            if inspect(row, raiseerr=True).expired:
                await self.session.refresh(row)

    def show_error(self, error: DomainError, error_text: ErrorText, form: Form | None) -> None:
        text = error_text.text if isinstance(error_text.text, str) else error_text.text(error)
        if form is None:
            set_flash(self.request, text, "danger")
        elif error_text.field_name is not None and error_text.field_name in form:
            field = form[error_text.field_name]
            field.errors = [*field.errors, text]
        else:
            form.form_errors.append(text)

    async def render(self, template_name: str, /, **context: object) -> Response:
        """Render a page, with status 422 if a form in `context` has errors."""
        has_errors = any(isinstance(value, Form) and value.errors for value in context.values())
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY if has_errors else HTTPStatus.OK
        return render_template(self.request, template_name, context, status_code)

    def redirect(self, path: str, message: str | None = None, tone: Tone = "success") -> Response:
        if message is not None:
            set_flash(self.request, message, tone)
        return RedirectResponse(path, HTTPStatus.SEE_OTHER)


class AdminPageContext(PublicPageContext):
    def __init__(self, request: Request, session: DatabaseSession, admin: CurrentAdmin) -> None:
        super().__init__(request, session)
        self.admin = admin

    async def render(self, template_name: str, /, **context: object) -> Response:
        context["unanswered_thread_count"] = await count_unanswered_threads(self.session)
        return await super().render(template_name, **context)


async def get_public_page(request: Request, session: DatabaseSession) -> PublicPageContext:
    return PublicPageContext(request, session)


async def get_admin_page(
    request: Request, session: DatabaseSession, admin: CurrentAdmin
) -> AdminPageContext:
    return AdminPageContext(request, session, admin)


PublicPage = Annotated[PublicPageContext, Depends(get_public_page)]
AdminPage = Annotated[AdminPageContext, Depends(get_admin_page)]
