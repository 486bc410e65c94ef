from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from lentur.auth.accounts import disable_account, enable_account, set_password
from lentur.auth.models import RefreshToken
from lentur.auth.sign_ins import ACCESS_TOKEN_LIFETIME, REFRESH_TOKEN_LIFETIME
from lentur.auth.tasks import delete_expired_credentials
from tests.auth.support import build_bearer_headers

ONE_SECOND = timedelta(seconds=1)


async def get_roster_status(api, headers):
    return (await api.get("/trainer/roster", headers=headers)).status_code


async def get_refresh_status(api, headers):
    return (await api.post("/auth/refresh", headers=headers)).status_code


async def test_access_token_opens_the_roster(api, access_headers):
    assert await get_roster_status(api, access_headers) == 200


async def test_access_token_expires(api, access_headers, clock):
    clock.shift(ACCESS_TOKEN_LIFETIME + ONE_SECOND)

    assert await get_roster_status(api, access_headers) == 401


@pytest.mark.parametrize("headers", [{}, build_bearer_headers("a.b.c"), {"Authorization": "Basic"}])
async def test_missing_or_malformed_token_answers_401(api, headers):
    assert await get_roster_status(api, headers) == 401


async def test_token_signed_with_another_key_answers_401(api, tokens):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))

    assert await get_roster_status(api, build_bearer_headers(token)) == 401


async def test_refresh_token_is_not_an_access_token(api, refresh_headers):
    assert await get_roster_status(api, refresh_headers) == 401


async def test_access_token_is_not_a_refresh_token(api, access_headers):
    assert await get_refresh_status(api, access_headers) == 401


async def test_device_token_is_not_an_access_token(api, client):
    assert await get_roster_status(api, client.headers) == 401


async def test_refresh_issues_a_working_access_token(api, refresh_headers, clock):
    clock.shift(ACCESS_TOKEN_LIFETIME * 2)

    response = await api.post("/auth/refresh", headers=refresh_headers)

    assert await get_roster_status(api, build_bearer_headers(response.json()["accessToken"])) == 200


async def test_lost_refresh_response_leaves_the_token_valid(api, refresh_headers):
    await api.post("/auth/refresh", headers=refresh_headers)

    assert await get_refresh_status(api, refresh_headers) == 200


async def test_unused_refresh_token_expires(api, refresh_headers, clock):
    clock.shift(REFRESH_TOKEN_LIFETIME + ONE_SECOND)

    assert await get_refresh_status(api, refresh_headers) == 401


async def test_refresh_extends_the_sign_in(api, refresh_headers, clock):
    clock.shift(REFRESH_TOKEN_LIFETIME - timedelta(days=1))
    await api.post("/auth/refresh", headers=refresh_headers)
    clock.shift(timedelta(days=2))

    assert await get_refresh_status(api, refresh_headers) == 200


async def test_refresh_updates_the_language(api, refresh_headers, trainer, reload_row):
    await api.post("/auth/refresh", headers={**refresh_headers, "Accept-Language": "id"})

    assert (await reload_row(trainer)).language == "id"


async def test_logout_revokes_both_tokens(api, access_headers, refresh_headers):
    await api.post("/auth/logout", headers=refresh_headers)

    assert await get_roster_status(api, access_headers) == 401
    assert await get_refresh_status(api, refresh_headers) == 401


async def test_logout_leaves_another_phone_signed_in(api, log_in, access_headers):
    other_phone = (await log_in()).json()

    await api.post("/auth/logout", headers=build_bearer_headers(other_phone["refreshToken"]))

    assert await get_roster_status(api, access_headers) == 200


async def test_disabling_takes_effect_on_the_next_request(
    api, trainer, access_headers, refresh_headers, change_account
):
    await change_account(disable_account, trainer)

    assert await get_roster_status(api, access_headers) == 403
    assert await get_refresh_status(api, refresh_headers) == 403


async def test_enabling_does_not_resume_old_sign_ins(api, trainer, refresh_headers, change_account):
    await change_account(disable_account, trainer)
    await change_account(enable_account, trainer)

    assert await get_refresh_status(api, refresh_headers) == 401


async def test_new_password_ends_existing_sign_ins(
    api, trainer, access_headers, refresh_headers, change_account
):
    await change_account(set_password, trainer, "a new password")

    assert await get_roster_status(api, access_headers) == 401
    assert await get_refresh_status(api, refresh_headers) == 401


async def test_job_deletes_only_expired_tokens(runtime, log_in, clock, fetch_rows):
    await log_in()
    clock.shift(REFRESH_TOKEN_LIFETIME + ONE_SECOND)
    await log_in()

    await delete_expired_credentials(runtime)

    assert len(await fetch_rows(select(RefreshToken))) == 1
