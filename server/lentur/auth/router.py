from typing import Annotated

from babel import negotiate_locale
from fastapi import APIRouter, Header

from lentur.auth import password_links, sign_ins
from lentur.auth.accounts import AccountKind
from lentur.auth.credentials import verify_credentials
from lentur.auth.dependencies import TRAINER_ERRORS, PresentedRefreshToken
from lentur.auth.errors import AccountDisabledError, WrongCredentialsError
from lentur.auth.models import Account, RefreshToken
from lentur.auth.schemas import LoginRequest, PasswordResetRequest, SignInResponse, TrainerResponse
from lentur.dependencies import AppRuntime, ClientAddress, DatabaseSession
from lentur.error_responses import declare_errors
from lentur.errors import InvalidTokenError, RateLimitedError
from lentur.schemas import Language
from lentur.settings import Settings

router = APIRouter(prefix="/auth", tags=["auth"])

AcceptLanguage = Annotated[str, Header(include_in_schema=False)]


def update_language(trainer: Account, accept_language: str) -> None:
    """Take the language of pushes and emails from the first supported entry of the header."""
    preferred = [entry.split(";")[0].strip() for entry in accept_language.split(",")]
    if language := negotiate_locale(preferred, list(Language), sep="-", aliases={}):
        trainer.language = Language(language.lower())


def build_response(settings: Settings, sign_in: RefreshToken, refresh_token: str) -> SignInResponse:
    return SignInResponse(
        access_token=sign_ins.create_access_token(settings, sign_in),
        refresh_token=refresh_token,
        trainer=TrainerResponse.model_validate(sign_in.account),
    )


@router.post(
    "/login",
    responses=declare_errors(WrongCredentialsError, AccountDisabledError, RateLimitedError),
)
async def log_in(
    request: LoginRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    address: ClientAddress,
    accept_language: AcceptLanguage = "",
) -> SignInResponse:
    """Sign a trainer in. Accept-Language sets the language of their pushes and emails."""
    trainer = await verify_credentials(
        runtime,
        AccountKind.TRAINER,
        email=request.email,
        password=request.password,
        address=address,
    )
    if trainer is None:
        raise WrongCredentialsError
    if not trainer.active:
        raise AccountDisabledError
    session.add(trainer)
    update_language(trainer, accept_language)
    sign_in, refresh_token = await sign_ins.create_sign_in(session, trainer)
    return build_response(runtime.settings, sign_in, refresh_token)


@router.post("/refresh", responses=TRAINER_ERRORS)
async def refresh_sign_in(
    refresh_token: PresentedRefreshToken,
    session: DatabaseSession,
    runtime: AppRuntime,
    accept_language: AcceptLanguage = "",
) -> SignInResponse:
    """Issue a new access token. The refresh token stays the same."""
    sign_in = await sign_ins.extend_sign_in(session, refresh_token)
    update_language(sign_in.account, accept_language)
    return build_response(runtime.settings, sign_in, refresh_token)


@router.post("/logout", status_code=204, responses=declare_errors(InvalidTokenError))
async def log_out(refresh_token: PresentedRefreshToken, session: DatabaseSession) -> None:
    """Revoke the refresh token, with its access tokens and its push token."""
    await sign_ins.revoke_sign_in(session, refresh_token)


@router.post("/password-reset", status_code=204, responses=declare_errors(RateLimitedError))
async def request_password_reset(
    request: PasswordResetRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    address: ClientAddress,
) -> None:
    """Email a trainer a link to set a password. An unknown email gets the same answer."""
    await password_links.request_password_reset(
        session, runtime, AccountKind.TRAINER, email=request.email, address=address
    )
