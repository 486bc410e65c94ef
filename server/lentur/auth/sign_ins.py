"""The tokens of a trainer's sign-in.

A refresh token is not rotated, so a lost response cannot sign the trainer out. Each use
extends it instead.
"""

from datetime import timedelta
from functools import cache

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from lentur.auth.errors import AccountDisabledError
from lentur.auth.models import Account, RefreshToken
from lentur.clock import get_current_time
from lentur.errors import InvalidTokenError
from lentur.settings import Settings
from lentur.tokens import generate_token, hash_token

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"
AUDIENCE = "trainer"

SIGN_INS = (
    select(RefreshToken)
    .join(RefreshToken.account)
    .where(RefreshToken.auth_subject == Account.auth_subject)
    .options(contains_eager(RefreshToken.account))
)
SIGN_IN_BY_ID = SIGN_INS.where(RefreshToken.id == bindparam("sign_in_id"))


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_access_token(settings: Settings, sign_in: RefreshToken) -> str:
    claims = {
        "sub": sign_in.auth_subject,
        "sid": sign_in.id,
        "aud": AUDIENCE,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings.secret_key))


async def create_sign_in(session: AsyncSession, trainer: Account) -> tuple[RefreshToken, str]:
    """Return a new sign-in and its refresh token. `trainer` belongs to `session`."""
    token = generate_token()
    sign_in = RefreshToken(
        account=trainer,
        auth_subject=trainer.auth_subject,
        token_hash=hash_token(token),
        expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(sign_in)
    await session.flush()
    return sign_in, token


def require_usable(sign_in: RefreshToken | None) -> RefreshToken:
    if sign_in is None or sign_in.expires_at <= get_current_time():
        raise InvalidTokenError
    if not sign_in.account.active:
        raise AccountDisabledError
    return sign_in


async def authenticate_access_token(
    session: AsyncSession, settings: Settings, token: str
) -> RefreshToken:
    """Return the sign-in that issued `token`, with its `account`."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings.secret_key),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return require_usable(await session.scalar(SIGN_IN_BY_ID, {"sign_in_id": claims["sid"]}))


async def extend_sign_in(session: AsyncSession, refresh_token: str) -> RefreshToken:
    statement = SIGN_INS.where(RefreshToken.token_hash == hash_token(refresh_token))
    locked_statement = statement.with_for_update(of=RefreshToken, key_share=True)
    sign_in = require_usable(await session.scalar(locked_statement))
    sign_in.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return sign_in


async def revoke_sign_in(session: AsyncSession, refresh_token: str) -> None:
    revoked_id = await session.scalar(
        delete(RefreshToken)
        .where(RefreshToken.token_hash == hash_token(refresh_token))
        .returning(RefreshToken.id)
    )
    if revoked_id is None:
        raise InvalidTokenError
