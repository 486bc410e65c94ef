from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lentur.auth.errors import AccountDisabledError
from lentur.auth.models import Account, RefreshToken
from lentur.auth.sign_ins import authenticate_access_token
from lentur.dependencies import DatabaseSession, get_runtime
from lentur.error_responses import declare_errors
from lentur.errors import InvalidTokenError

TRAINER_ERRORS = declare_errors(InvalidTokenError, AccountDisabledError)

access_bearer = HTTPBearer(scheme_name="TrainerAccessToken", bearerFormat="JWT", auto_error=False)
refresh_bearer = HTTPBearer(scheme_name="TrainerRefreshToken", auto_error=False)


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise InvalidTokenError
    return credentials.credentials


async def get_current_sign_in(
    request: Request,
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(access_bearer)],
) -> RefreshToken:
    runtime = await get_runtime(request)
    return await authenticate_access_token(session, runtime.settings, require_token(credentials))


CurrentSignIn = Annotated[RefreshToken, Depends(get_current_sign_in)]


async def get_current_trainer(sign_in: CurrentSignIn) -> Account:
    return sign_in.account


async def get_refresh_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(refresh_bearer)],
) -> str:
    return require_token(credentials)


CurrentTrainer = Annotated[Account, Depends(get_current_trainer)]
PresentedRefreshToken = Annotated[str, Depends(get_refresh_token)]
