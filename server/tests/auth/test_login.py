import asyncio
import socket
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from lentur.auth import passwords
from lentur.auth.accounts import disable_account
from lentur.auth.models import RefreshToken, Role
from lentur.rate_limits import RateLimiter
from lentur.tokens import hash_token

ATTEMPT_LIMIT = 10
STRANGER_ADDRESS = "192.0.2.99"


async def fail_logins(log_in, attempt_count, **options):
    attempts = [log_in(password="wrong", **options) for _ in range(attempt_count)]
    return [response.status_code for response in await asyncio.gather(*attempts)]


async def test_login_returns_the_trainer(log_in, trainer):
    response = await log_in()

    assert response.json()["trainer"] == {
        "id": trainer.id,
        "name": "Made Wirawan",
        "email": "made@example.com",
    }


async def test_email_is_trimmed_and_case_insensitive(log_in):
    assert (await log_in(email=" Made@Example.COM ")).status_code == 200


async def test_refresh_token_is_stored_hashed(tokens, fetch_rows):
    assert await fetch_rows(select(RefreshToken.token_hash)) == [hash_token(tokens["refreshToken"])]


@pytest.mark.parametrize(
    "credentials",
    [
        {"password": "wrong"},
        {"password": ""},
        {"password": "x" * 1000},
        {"email": "nobody@example.com"},
    ],
)
async def test_wrong_credentials_answer_401(log_in, credentials):
    response = await log_in(**credentials)

    assert (response.status_code, response.json()["code"]) == (401, "wrong_credentials")


async def test_password_with_nul_answers_422(log_in):
    assert (await log_in(password="a\0b")).status_code == 422


async def test_unknown_email_costs_a_dummy_hash(log_in, monkeypatch):
    dummy_verify = Mock()
    monkeypatch.setattr(passwords.password_context, "dummy_verify", dummy_verify)

    await log_in(email="nobody@example.com")

    dummy_verify.assert_called_once()


async def test_admin_cannot_sign_in_to_the_app(log_in, factory):
    owner = await factory.create_account(Role.OWNER)

    assert (await log_in(email=owner.email)).status_code == 401


async def test_invited_trainer_without_a_password_cannot_sign_in(log_in, factory):
    invited = await factory.create_account(password_hash=None)

    assert (await log_in(email=invited.email, password="")).status_code == 401


async def test_disabled_account_answers_403(log_in, trainer, change_account):
    await change_account(disable_account, trainer)

    response = await log_in()

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_wrong_password_does_not_reveal_a_disabled_account(log_in, trainer, change_account):
    await change_account(disable_account, trainer)

    assert (await log_in(password="wrong")).status_code == 401


@pytest.mark.parametrize(
    ("header", "expected"), [("id", "id"), ("ID-id", "id"), ("fr, id;q=0.8", "id"), ("fr", "en")]
)
async def test_login_takes_the_language_from_the_header(
    log_in, trainer, reload_row, header, expected
):
    await log_in(headers={"Accept-Language": header})

    assert (await reload_row(trainer)).language == expected


async def test_concurrent_guesses_cannot_exceed_the_limit(log_in):
    statuses = await fail_logins(log_in, ATTEMPT_LIMIT + 5)

    assert sorted(statuses) == [401] * ATTEMPT_LIMIT + [429] * 5


async def test_throttled_address_is_refused_even_with_the_correct_password(log_in):
    await fail_logins(log_in, ATTEMPT_LIMIT)

    assert (await log_in()).status_code == 429


async def test_throttle_lasts_at_most_five_minutes(log_in):
    await fail_logins(log_in, ATTEMPT_LIMIT)

    retry_after = timedelta(seconds=(await log_in()).json()["retryAfterSec"])

    assert retry_after <= timedelta(minutes=5)


async def test_stranger_cannot_lock_the_trainer_out(log_in):
    await fail_logins(log_in, 50, address=STRANGER_ADDRESS)

    assert (await log_in()).status_code == 200


async def test_guesses_from_many_addresses_are_throttled_for_a_minute(log_in):
    for index in range(3):
        await fail_logins(log_in, ATTEMPT_LIMIT, address=f"198.51.100.{index}")

    response = await log_in(address=STRANGER_ADDRESS)

    assert response.json()["retryAfterSec"] <= 60


async def test_correct_password_resets_the_count(log_in):
    await fail_logins(log_in, ATTEMPT_LIMIT - 1)
    await log_in()

    assert await fail_logins(log_in, 2) == [401, 401]


@pytest.fixture
def stop_redis(runtime, monkeypatch):
    """Point the limiter at a port that is reserved here and accepts no connection."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}/0"
        settings = runtime.settings.model_copy(update={"redis_url": redis_url})
        monkeypatch.setattr(runtime, "rate_limiter", RateLimiter(settings))
        yield


@pytest.mark.usefixtures("stop_redis")
async def test_login_works_while_redis_is_down(log_in):
    assert (await log_in()).status_code == 200


@pytest.mark.usefixtures("stop_redis")
async def test_login_is_throttled_while_redis_is_down(log_in):
    await fail_logins(log_in, ATTEMPT_LIMIT)

    assert (await log_in()).status_code == 429
