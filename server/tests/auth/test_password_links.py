import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.auth.accounts import disable_account, update_account
from lentur.auth.errors import InvalidPasswordError, PasswordLinkNotFoundError
from lentur.auth.models import Account, PasswordLink, Role
from lentur.auth.password_links import (
    INVITATION_LIFETIME,
    RESET_LIFETIME,
    redeem_password_link,
    send_invitation,
)
from lentur.auth.tasks import delete_expired_credentials
from lentur.notifications.models import Notification
from lentur.notifications.rendering import render_email
from lentur.schemas import Language
from lentur.tokens import hash_token

NEW_PASSWORD = "a new password"
LINK_PREFIX = "http://testserver/admin/password/"


@pytest.fixture
def list_emails(fetch_rows):
    return lambda: fetch_rows(select(Notification).order_by(Notification.created_at))


@pytest.fixture
def read_last_token(list_emails):
    async def read_token():
        return (await list_emails())[-1].context["url"].removeprefix(LINK_PREFIX)

    return read_token


@pytest.fixture
def invite_trainer(runtime, trainer, read_last_token):
    async def send_and_read_token():
        async with runtime.open_transaction() as session:
            await send_invitation(session, runtime.settings, trainer)
        return await read_last_token()

    return send_and_read_token


@pytest.fixture
def redeem_link(runtime):
    async def redeem_token(token, password=NEW_PASSWORD):
        async with runtime.open_transaction() as session:
            return await redeem_password_link(session, token, password)

    return redeem_token


@pytest.fixture
def request_reset(api, trainer):
    return lambda email=trainer.email: api.post("/auth/password-reset", json={"email": email})


async def test_invitation_link_sets_the_password(invite_trainer, redeem_link, log_in):
    await redeem_link(await invite_trainer())

    assert (await log_in(password=NEW_PASSWORD)).status_code == 200


async def test_link_is_stored_hashed(invite_trainer, fetch_rows):
    token = await invite_trainer()

    assert await fetch_rows(select(PasswordLink.token_hash)) == [hash_token(token)]


async def test_link_works_once(invite_trainer, redeem_link):
    token = await invite_trainer()
    await redeem_link(token)

    with pytest.raises(PasswordLinkNotFoundError):
        await redeem_link(token)


async def test_concurrent_submissions_use_a_link_once(invite_trainer, redeem_link):
    token = await invite_trainer()

    results = await asyncio.gather(*[redeem_link(token) for _ in range(5)], return_exceptions=True)

    assert sum(isinstance(result, Account) for result in results) == 1


async def test_invalid_password_leaves_the_link_usable(invite_trainer, redeem_link, trainer):
    token = await invite_trainer()
    with pytest.raises(InvalidPasswordError):
        await redeem_link(token, "short")

    assert (await redeem_link(token)).id == trainer.id


async def test_invitation_expires(invite_trainer, redeem_link, clock):
    token = await invite_trainer()
    clock.shift(INVITATION_LIFETIME)

    with pytest.raises(PasswordLinkNotFoundError):
        await redeem_link(token)


async def test_new_invitation_replaces_the_earlier_one(invite_trainer, redeem_link):
    token = await invite_trainer()
    await invite_trainer()

    with pytest.raises(PasswordLinkNotFoundError):
        await redeem_link(token)


async def test_changing_the_email_ends_its_links(
    invite_trainer, redeem_link, trainer, change_account
):
    token = await invite_trainer()
    await change_account(
        update_account, trainer, role=trainer.role, name=trainer.name, email="new@example.com"
    )

    with pytest.raises(PasswordLinkNotFoundError):
        await redeem_link(token)


async def test_reset_link_sets_the_password(request_reset, read_last_token, redeem_link, log_in):
    await request_reset()

    await redeem_link(await read_last_token())

    assert (await log_in(password=NEW_PASSWORD)).status_code == 200


async def test_reset_link_expires(request_reset, read_last_token, redeem_link, clock):
    await request_reset()
    clock.shift(RESET_LIFETIME)

    with pytest.raises(PasswordLinkNotFoundError):
        await redeem_link(await read_last_token())


async def test_second_request_leaves_the_first_link_valid(
    request_reset, read_last_token, redeem_link, trainer
):
    await request_reset()
    token = await read_last_token()
    await request_reset()

    assert (await redeem_link(token)).id == trainer.id


async def test_unknown_email_gets_the_same_answers(request_reset):
    known = [(await request_reset()).status_code for _ in range(4)]
    unknown = [(await request_reset("nobody@example.com")).status_code for _ in range(4)]

    assert known == unknown == [204, 204, 204, 429]


async def test_resets_are_limited_per_address(runtime, request_reset):
    runtime.settings.emailed_code_limit_per_address = "1/hour"
    await request_reset("first@example.com")

    assert (await request_reset("second@example.com")).status_code == 429


async def test_disabled_account_gets_no_email(request_reset, trainer, change_account, list_emails):
    await change_account(disable_account, trainer)

    await request_reset()

    assert await list_emails() == []


async def test_app_resets_no_admin_password(request_reset, factory, list_emails):
    await request_reset((await factory.create_account(Role.OWNER)).email)

    assert await list_emails() == []


@pytest.mark.parametrize("language", Language)
async def test_each_email_holds_its_link(invite_trainer, request_reset, list_emails, language):
    await invite_trainer()
    await request_reset()

    rows = await list_emails()

    assert [
        row.context["url"] in render_email(row.kind, language, row.context, row.email).text
        for row in rows
    ] == [True, True]


async def test_job_deletes_only_expired_links(
    runtime, invite_trainer, request_reset, clock, fetch_rows
):
    token = await invite_trainer()
    await request_reset()
    clock.shift(RESET_LIFETIME + timedelta(minutes=1))

    await delete_expired_credentials(runtime)

    assert await fetch_rows(select(PasswordLink.token_hash)) == [hash_token(token)]
