"""Who can reach each route. The routes are read from the app, so a new one is covered too."""

import re

import pytest
from fastapi.routing import iter_route_contexts

from dev.settings import DevSettings
from lentur.adapters import Adapters
from lentur.back_office.app import create_back_office
from lentur.runtime import Runtime
from tests.auth.support import create_trainer_headers
from tests.back_office.browser import get_page_text

PUBLIC_PATHS = {"/sign-in", "/sign-out", "/forgot-password", "/password/{token}"}
OWNER_PATH = re.compile(
    r"/(accounts|admins|card-packages|privacy|reports|services|studios|trainers)(/.*)?"
    r"|/schedule/(closures.*|classes/new|classes/.*/edit)"
    r"|.*/refund"
)


def list_routes():
    app = create_back_office(Runtime(DevSettings(), Adapters()))
    return [
        (method, route.path)
        for route in iter_route_contexts(app.routes)
        for method in sorted(route.methods or [])
    ]


ROUTES = list_routes()
ADMIN_ROUTES = [(method, path) for method, path in ROUTES if path not in PUBLIC_PATHS]
OWNER_ROUTES = [(method, path) for method, path in ADMIN_ROUTES if OWNER_PATH.fullmatch(path)]
DESK_ROUTES = [route for route in ADMIN_ROUTES if route not in OWNER_ROUTES]
WRITE_PATHS = [path for method, path in ROUTES if method != "GET"]


def build_address(path):
    return "/admin" + re.sub(r"\{\w+\}", "unknown", path)


async def send_request(browser, method, path):
    if method == "GET":
        return await browser.get(build_address(path), follow_redirects=False)
    return await browser.submit(build_address(path), follow_redirects=False)


def is_sent_to_sign_in(response):
    return response.status_code == 303 and response.headers["location"].startswith("/admin/sign-in")


def test_every_write_is_a_post():
    assert {method for method, _ in ROUTES} == {"GET", "POST"}


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
async def test_anonymous_user_is_sent_to_sign_in(visitor, method, path):
    assert is_sent_to_sign_in(await send_request(visitor, method, path))


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
async def test_client_is_sent_to_sign_in(visitor, client, method, path):
    visitor.headers.update(client.headers)

    assert is_sent_to_sign_in(await send_request(visitor, method, path))


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
async def test_trainer_is_sent_to_sign_in(visitor, factory, runtime, method, path):
    trainer = await factory.create_account()
    visitor.headers.update(await create_trainer_headers(runtime, trainer.id))

    assert is_sent_to_sign_in(await send_request(visitor, method, path))


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
async def test_front_desk_is_refused_an_owner_route(desk, method, path):
    response = await send_request(desk, method, path)

    assert response.status_code == 403
    assert "Only an owner can do this" in get_page_text(response)


@pytest.mark.parametrize(("method", "path"), DESK_ROUTES)
async def test_front_desk_reaches_its_own_route(desk, method, path):
    response = await send_request(desk, method, path)

    assert response.status_code != 403
    assert not is_sent_to_sign_in(response)


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
async def test_owner_reaches_an_owner_route(owner, method, path):
    response = await send_request(owner, method, path)

    assert response.status_code != 403
    assert not is_sent_to_sign_in(response)


@pytest.mark.parametrize("path", WRITE_PATHS)
async def test_write_needs_the_csrf_token(owner, path):
    response = await owner.post(build_address(path), data={"name": "Ana"})

    assert response.status_code == 403
    assert "This form has expired" in get_page_text(response)


async def test_csrf_token_of_another_session_is_refused(owner, visitor):
    fields = {"csrf_token": await visitor.get_csrf_token()}

    assert (await owner.submit("/admin/studios/new", fields)).status_code == 403


async def test_front_desk_navigation_has_no_owner_section(desk):
    paths = re.findall(r'href="/admin(/[^"]*)"', (await desk.get("/admin/")).text)

    assert "/bookings" in paths
    assert [path for path in paths if OWNER_PATH.fullmatch(path)] == []
