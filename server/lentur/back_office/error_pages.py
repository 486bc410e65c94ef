"""Conversion of exceptions to HTML pages."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from starlette.exceptions import HTTPException
from starlette_wtf import CSRFError

from lentur.back_office.guards import SignInRequiredError
from lentur.back_office.rendering import build_current_url, build_url, render_template
from lentur.error_responses import DATABASE_ERRORS, is_transient_database_error
from lentur.errors import DomainError

SIGN_IN_PATH = "/admin/sign-in"

# Each is a heading and an explanation.
EXPIRED_FORM_TEXT = ("This form has expired", "Nothing was saved. Reload the form and try again.")
UNREADABLE_REQUEST_TEXT = (
    "That request could not be read",
    "The address or the form holds something that is not valid. Go back and try again.",
)
TEXTS_BY_STATUS: dict[int, tuple[str, str]] = {
    HTTPStatus.FORBIDDEN: ("Only an owner can do this", "Ask an owner of the studio for help."),
    HTTPStatus.NOT_FOUND: ("Page not found", "Check the address, or start again from Today."),
    HTTPStatus.CONFLICT: (
        "That is no longer possible",
        "Something changed in the meantime, and nothing was saved. Go back and reload the page.",
    ),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ("That is too large", "Go back and send less."),
    HTTPStatus.TOO_MANY_REQUESTS: ("Too many attempts", "Wait a few minutes and try again."),
    HTTPStatus.INTERNAL_SERVER_ERROR: (
        "Something went wrong",
        "Nothing was saved. If it happens again, tell whoever runs your server.",
    ),
    HTTPStatus.SERVICE_UNAVAILABLE: (
        "Lentur is busy",
        "Nothing was saved. Wait a moment, then reload this page.",
    ),
}


def render_error_page(
    request: Request, status_code: int, text: tuple[str, str] | None = None
) -> Response:
    heading, explanation = text or TEXTS_BY_STATUS.get(status_code, UNREADABLE_REQUEST_TEXT)
    context: dict[str, object] = {"heading": heading, "explanation": explanation}
    return render_template(request, "error.html", context, status_code)


def install_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
        next_path = build_current_url(request) if request.method == "GET" else None
        return RedirectResponse(build_url(SIGN_IN_PATH, next=next_path), HTTPStatus.SEE_OTHER)

    @app.exception_handler(CSRFError)
    async def show_expired_form(request: Request, error: HTTPException) -> Response:
        return render_error_page(request, HTTPStatus.FORBIDDEN, EXPIRED_FORM_TEXT)

    @app.exception_handler(HTTPException)
    @app.exception_handler(DomainError)
    async def show_refusal(request: Request, error: HTTPException | DomainError) -> Response:
        return render_error_page(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def show_invalid_request(request: Request, error: RequestValidationError) -> Response:
        is_bad_path = any(issue["loc"][0] == "path" for issue in error.errors())
        status_code = HTTPStatus.NOT_FOUND if is_bad_path else HTTPStatus.BAD_REQUEST
        return render_error_page(request, status_code)

    # The framework still logs the exception after this response.
    @app.exception_handler(Exception)
    async def show_internal_error(request: Request, error: Exception) -> Response:
        return render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)

    async def show_database_outage(request: Request, error: Exception) -> Response:
        if not is_transient_database_error(error):
            raise error
        return render_error_page(request, HTTPStatus.SERVICE_UNAVAILABLE)

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, show_database_outage)
