"""Asking for a password link, and the page that such a link opens for admins and trainers."""

from http import HTTPStatus

from fastapi import APIRouter, Response
from wtforms import Form, PasswordField
from wtforms.validators import EqualTo

from lentur.auth.accounts import AccountKind
from lentur.auth.errors import InvalidPasswordError, PasswordLinkNotFoundError
from lentur.auth.models import Role
from lentur.auth.password_links import (
    get_link_account,
    redeem_password_link,
    request_password_reset,
)
from lentur.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from lentur.back_office.fields import EmailField
from lentur.back_office.pages import FORM_METHODS, ErrorText, PublicPage
from lentur.back_office.rendering import render_template
from lentur.back_office.sign_in import HOME_PATH, RATE_LIMITED_TEXT, start_session
from lentur.dependencies import AppRuntime, ClientAddress
from lentur.errors import RateLimitedError

PASSWORD_ERROR_TEXTS = {
    InvalidPasswordError.code: ErrorText(
        f"Use {MIN_PASSWORD_LENGTH}–{MAX_PASSWORD_LENGTH} characters.", "password"
    ),
    RateLimitedError.code: ErrorText(RATE_LIMITED_TEXT),
}

router = APIRouter()


class ForgotPasswordForm(Form):
    email = EmailField("Email", render_kw={"autocomplete": "username"})


class NewPasswordForm(Form):
    password = PasswordField(
        "New password",
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
        render_kw={"autocomplete": "new-password"},
    )
    confirmation = PasswordField(
        "Repeat password",
        [EqualTo("password", "The two passwords differ.")],
        render_kw={"autocomplete": "new-password"},
    )


@router.api_route("/forgot-password", methods=FORM_METHODS)
async def request_password_link(
    page: PublicPage, runtime: AppRuntime, address: ClientAddress
) -> Response:
    form = await page.load_form(ForgotPasswordForm)
    if page.validate_submission(form):
        async with page.catch_domain_errors(PASSWORD_ERROR_TEXTS, form):
            await request_password_reset(
                page.session, runtime, AccountKind.ADMIN, email=form.email.data, address=address
            )
            return page.redirect(
                "/admin/sign-in", "If that email belongs to an admin, a link is on its way."
            )
    return await page.render("sign_in/forgot_password.html", form=form)


@router.api_route("/password/{token}", methods=FORM_METHODS)
async def choose_password(page: PublicPage, token: str) -> Response:
    try:
        return await process_password_form(page, token)
    except PasswordLinkNotFoundError:
        return render_template(page.request, "sign_in/expired_link.html", {}, HTTPStatus.NOT_FOUND)


async def process_password_form(page: PublicPage, token: str) -> Response:
    account = await get_link_account(page.session, token)
    form = await page.load_form(NewPasswordForm)
    if page.validate_submission(form):
        async with page.catch_domain_errors(PASSWORD_ERROR_TEXTS, form):
            account = await redeem_password_link(page.session, token, form.password.data or "")
            if account.role == Role.TRAINER:
                return await page.render("sign_in/trainer_ready.html", account=account)
            start_session(page.request, account)
            return page.redirect(HOME_PATH, "Your password is set.")
    return await page.render("sign_in/choose_password.html", form=form, account=account)
