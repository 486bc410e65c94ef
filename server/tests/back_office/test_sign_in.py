import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.auth.models import Role
from lentur.notifications.models import Notification
from tests.back_office.browser import get_field_error, get_location, get_page_text

NEW_PASSWORD = "a-new-long-password"
NEW_PASSWORD_FIELDS = {"password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}


@pytest.fixture
def request_link(visitor, fetch_rows):
    async def request_password_link(account):
        await visitor.submit_form("/admin/forgot-password", {"email": account.email})
        [notification] = await fetch_rows(select(Notification))
        return notification.context["url"]

    return request_password_link


async def test_admin_signs_in_to_today(visitor, factory):
    response = await visitor.sign_in(await factory.create_account(Role.FRONT_DESK))

    assert get_location(response) == "/admin/"


async def test_wrong_password_is_refused(visitor, factory):
    response = await visitor.sign_in(await factory.create_account(Role.OWNER), "not-the-password")

    assert "Wrong email or password" in get_page_text(response)


async def test_trainer_cannot_sign_in(visitor, factory):
    await visitor.sign_in(await factory.create_account(Role.TRAINER))

    assert get_location(await visitor.get("/admin/")) == "/admin/sign-in"


async def test_disabled_admin_is_told_so(visitor, factory):
    response = await visitor.sign_in(await factory.create_account(Role.OWNER, active=False))

    assert "This account is disabled" in get_page_text(response)


async def test_repeated_wrong_passwords_are_throttled(visitor, factory):
    admin = await factory.create_account(Role.OWNER)
    for _ in range(10):
        await visitor.sign_in(admin, "not-the-password")

    assert "Too many attempts" in get_page_text(await visitor.sign_in(admin))


async def test_sign_in_returns_to_the_requested_page(visitor, factory):
    sign_in_page = await visitor.get("/admin/bookings?q=Ana Putri")

    response = await visitor.sign_in(
        await factory.create_account(Role.OWNER), path=sign_in_page.url
    )

    assert (get_location(response), response.url.params["q"]) == ("/admin/bookings", "Ana Putri")


@pytest.mark.parametrize("next_path", ["//testserver/health", "http://testserver/health"])
async def test_sign_in_never_leaves_the_back_office(visitor, factory, next_path):
    admin = await factory.create_account(Role.OWNER)

    response = await visitor.sign_in(admin, path=f"/admin/sign-in?next={next_path}")

    assert get_location(response) == "/admin/"


async def test_sign_out_ends_the_session(desk):
    await desk.submit_form("/admin/sign-out")

    assert get_location(await desk.get("/admin/")) == "/admin/sign-in"


async def test_forgot_password_does_not_reveal_an_unknown_email(visitor, desk):
    known = await visitor.submit_form("/admin/forgot-password", {"email": desk.account.email})
    unknown = await visitor.submit_form("/admin/forgot-password", {"email": "nobody@example.com"})

    assert get_page_text(known) == get_page_text(unknown)


async def test_password_link_sets_the_password(visitor, desk, request_link):
    await visitor.submit_form(await request_link(desk.account), NEW_PASSWORD_FIELDS)

    assert get_location(await desk.sign_in(desk.account, NEW_PASSWORD)) == "/admin/"


async def test_password_reset_ends_other_sign_ins(visitor, desk, request_link):
    await visitor.submit_form(await request_link(desk.account), NEW_PASSWORD_FIELDS)

    assert get_location(await desk.get("/admin/")) == "/admin/sign-in"


async def test_password_link_works_once(visitor, desk, request_link):
    link = await request_link(desk.account)
    await visitor.submit_form(link, NEW_PASSWORD_FIELDS)

    assert "This link no longer works" in get_page_text(await visitor.get(link))


async def test_link_used_by_a_concurrent_submission_is_explained(visitor, desk, request_link):
    link = await request_link(desk.account)
    fields = NEW_PASSWORD_FIELDS | {"csrf_token": await visitor.get_csrf_token()}

    responses = await asyncio.gather(*(visitor.post(link, data=fields) for _ in range(2)))

    [refusal] = [response for response in responses if response.status_code == 404]
    assert "This link no longer works" in get_page_text(refusal)


async def test_password_link_expires(visitor, desk, request_link, clock):
    link = await request_link(desk.account)
    clock.shift(timedelta(hours=2))

    assert "This link no longer works" in get_page_text(await visitor.get(link))


@pytest.mark.parametrize(
    ("password", "confirmation", "field_name", "error"),
    [
        ("short", "short", "password", "Use 10–128 characters."),
        (NEW_PASSWORD, "something-else", "confirmation", "The two passwords differ."),
    ],
)
async def test_unusable_password_is_explained(
    visitor, desk, request_link, password, confirmation, field_name, error
):
    fields = {"password": password, "confirmation": confirmation}

    response = await visitor.submit_form(await request_link(desk.account), fields)

    assert get_field_error(response, field_name) == error
