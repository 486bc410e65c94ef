"""Headers, cookies and unusable input, which every page handles alike."""

from unittest.mock import AsyncMock

import httpx2
import pytest
from fastapi import FastAPI

from lentur.adapters import Adapters
from lentur.back_office.app import create_back_office
from lentur.back_office.bookings import details
from lentur.runtime import Runtime
from tests.back_office.browser import Browser, get_field_error, get_page_text


async def test_page_forbids_foreign_scripts_and_framing(visitor):
    policy = (await visitor.get("/admin/sign-in")).headers["content-security-policy"]

    assert "default-src 'self'" in policy
    assert "frame-ancestors 'none'" in policy


async def test_page_is_not_cached(desk):
    assert (await desk.get("/admin/")).headers["cache-control"] == "no-store"


async def test_fonts_are_served_locally(visitor):
    assert (await visitor.get("/admin/static/fonts/Roboto-Regular.ttf")).status_code == 200


@pytest.mark.parametrize(("scheme", "is_secure"), [("https", True), ("http", False)])
async def test_cookie_is_secure_when_the_public_url_is_https(runtime, scheme, is_secure):
    values = dict(runtime.settings) | {"public_url": f"{scheme}://lentur.example.com"}
    app = FastAPI()
    app.mount("/admin", create_back_office(Runtime(type(runtime.settings)(**values), Adapters())))

    async with Browser(app) as browser:
        cookie = (await browser.get("/admin/sign-in")).headers["set-cookie"]

    assert ("; secure" in cookie) is is_secure


@pytest.mark.parametrize("path", ["/nowhere", "/bookings/unknown", "/bookings/not%20an%20id"])
async def test_unknown_address_shows_the_not_found_page(desk, path):
    response = await desk.get(f"/admin{path}")

    assert response.status_code == 404
    assert "Page not found" in get_page_text(response)


@pytest.mark.parametrize("query", ["q=%00", "q=%ED%A0%80", f"q={'a' * 101}", "cursor=nonsense"])
async def test_unusable_query_is_refused(desk, query):
    assert (await desk.get(f"/admin/bookings?{query}")).status_code == 400


async def test_nul_in_a_form_is_refused(owner):
    assert (await owner.submit_form("/admin/studios/new", {"name": "Ca\0nggu"})).status_code == 400


async def test_body_that_is_not_a_form_is_refused(owner):
    headers = {"Content-Type": "application/json"}

    response = await owner.post("/admin/studios/new", content="{", headers=headers)

    assert response.status_code == 415


async def test_oversized_form_is_refused(owner):
    assert (
        await owner.submit_form("/admin/studios/new", {"name": "a" * 70_000})
    ).status_code == 413


async def test_file_in_a_text_field_counts_as_missing(owner):
    response = await owner.submit_form(
        "/admin/studios/new", files={"name": ("name.txt", b"Canggu")}
    )

    assert get_field_error(response, "name") == "Fill in this field."


async def test_markup_in_a_name_stays_text(desk, factory):
    booking = await factory.create_booking((await factory.create_class()).id, name="<b>Ana</b>")

    response = await desk.get(f"/admin/bookings/{booking.id}")

    assert "<b>" not in response.text
    assert "<b>Ana</b>" in get_page_text(response)


@pytest.mark.parametrize(
    ("error", "status_code", "heading"),
    [(ConnectionError, 503, "Lentur is busy"), (RuntimeError, 500, "Something went wrong")],
)
async def test_server_failure_shows_a_page(
    shared_app, desk, monkeypatch, error, status_code, heading
):
    monkeypatch.setattr(details, "search_bookings", AsyncMock(side_effect=error))
    transport = httpx2.ASGITransport(shared_app, raise_app_exceptions=False)

    async with httpx2.AsyncClient(transport=transport, cookies=desk.cookies) as client:
        response = await client.get("http://testserver/admin/bookings")

    assert response.status_code == status_code
    assert heading in get_page_text(response)
