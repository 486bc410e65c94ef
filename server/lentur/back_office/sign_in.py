"""Signing in and out."""

import re
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from wtforms import Form, PasswordField
from wtforms.validators import InputRequired

from lentur.auth.accounts import AccountKind
from lentur.auth.credentials import verify_credentials
from lentur.auth.models import Account
from lentur.back_office.fields import EmailField
from lentur.back_office.guards import AUTH_SUBJECT_KEY
from lentur.back_office.pages import FORM_METHODS, PublicPage
from lentur.dependencies import AppRuntime, ClientAddress
from lentur.errors import RateLimitedError

HOME_PATH = "/admin/"
BACK_OFFICE_PATH = re.compile(r"/admin/[\w/?&=%+.~-]*", re.ASCII)
RATE_LIMITED_TEXT = "Too many attempts. Wait a few minutes and try again."

router = APIRouter()


class SignInForm(Form):
    email = EmailField("Email", render_kw={"autocomplete": "username"})
    password = PasswordField(
        "Password",
        [InputRequired("Enter your password.")],
        render_kw={"autocomplete": "current-password"},
    )


def start_session(request: Request, admin: Account) -> None:
    """Clearing the session also replaces its CSRF token."""
    request.session.clear()
    request.session[AUTH_SUBJECT_KEY] = admin.auth_subject


async def verify_form(form: SignInForm, runtime: AppRuntime, address: str) -> Account | None:
    """Return the active admin whose credentials are in `form`, or add the reason to its errors."""
    try:
        admin = await verify_credentials(
            runtime,
            AccountKind.ADMIN,
            email=form.email.data,
            password=form.password.data or "",
            address=address,
        )
    except RateLimitedError:
        form.form_errors.append(RATE_LIMITED_TEXT)
        return None
    if admin is None:
        form.form_errors.append("Wrong email or password. Trainers sign in from the app.")
    elif not admin.active:
        form.form_errors.append("This account is disabled. Ask an owner to enable it.")
    return None if form.form_errors else admin


@router.api_route("/sign-in", methods=FORM_METHODS)
async def sign_in(
    page: PublicPage,
    runtime: AppRuntime,
    address: ClientAddress,
    next_path: Annotated[str, Query(alias="next")] = HOME_PATH,
) -> Response:
    form = await page.load_form(SignInForm)
    if page.validate_submission(form) and (admin := await verify_form(form, runtime, address)):
        start_session(page.request, admin)
        return page.redirect(next_path if BACK_OFFICE_PATH.fullmatch(next_path) else HOME_PATH)
    return await page.render("sign_in/sign_in.html", form=form)


@router.post("/sign-out")
async def sign_out(page: PublicPage) -> Response:
    page.request.session.clear()
    return page.redirect("/admin/sign-in", "You are signed out.")
