"""The default limits: each stops a script, and none stops a full class on one address."""

import asyncio
from types import SimpleNamespace

import pytest

from dev.factory import CONTACT
from lentur.main import MAX_BODY_BYTES
from lentur.rate_limits import parse_limits
from lentur.schedule.models import MAX_CAPACITY, MAX_PARTY_SIZE
from lentur.tokens import generate_id
from tests.auth.support import build_bearer_headers
from tests.booking_requests import (
    get_refusal,
    get_spots_left,
    post_booking,
    post_cancellation,
    put_booking,
)
from tests.reliability.api_routes import API_ROUTES
from tests.reliability.back_office_routes import BACK_OFFICE_ROUTES

RATE_LIMITED = (429, "rate_limited")
ROUTES_BY_NAME = {route.name: route for route in API_ROUTES}
# Each setting, and a route whose valid request counts against it.
LIMITED_ROUTES = [
    ("registration_limit_per_address", "POST /devices"),
    ("spot_limit_per_device", "POST /bookings"),
    ("spot_limit_per_address", "POST /bookings"),
    ("message_limit_per_device", "POST /threads/{id}/messages"),
    ("message_limit_per_address", "POST /threads/{id}/messages"),
    ("purchase_limit_per_device", "POST /cards/purchase"),
    ("purchase_limit_per_address", "POST /cards/purchase"),
    ("emailed_code_limit_per_address", "POST /restore/code"),
    ("emailed_code_limit_per_address", "POST /auth/password-reset"),
]


async def register_phone(api):
    response = await api.post("/devices", json={"deviceId": generate_id(), "platform": "ios"})
    response.raise_for_status()
    return SimpleNamespace(headers=build_bearer_headers(response.json()["deviceToken"]))


@pytest.mark.parametrize(("setting_name", "route_name"), LIMITED_ROUTES)
async def test_a_request_past_its_limit_is_told_when_to_retry(
    api, runtime, scenario, setting_name, route_name
):
    setattr(runtime.settings, setting_name, "2/day")
    route = ROUTES_BY_NAME[route_name]

    first, _, last = [
        await route.send_request(api, route.build_request(scenario)) for _ in range(3)
    ]

    assert first.is_success
    assert get_refusal(last) == RATE_LIMITED
    assert int(last.headers["Retry-After"]) == last.json()["retryAfterSec"] > 0


def test_every_limit_setting_is_tested(runtime):
    setting_names = {name for name in type(runtime.settings).model_fields if "_limit_" in name}

    assert setting_names == {setting_name for setting_name, _ in LIMITED_ROUTES}


async def test_a_script_with_new_devices_books_only_the_spots_of_its_address(api, runtime, factory):
    [limit] = parse_limits(runtime.settings.spot_limit_per_address)
    party_count = limit.amount // MAX_PARTY_SIZE
    statuses = []
    for index in range(party_count + 1):
        if index % (MAX_CAPACITY // MAX_PARTY_SIZE) == 0:
            class_session = await factory.create_class(capacity=MAX_CAPACITY)
            phone = await register_phone(api)
        response = await post_booking(api, phone, class_session, partySize=MAX_PARTY_SIZE)
        statuses.append(response.status_code)

    assert statuses == [201] * party_count + [429]
    assert await get_spots_left(api, class_session) == MAX_CAPACITY


async def test_enlarging_a_party_counts_against_the_spot_limit(api, runtime, factory, client):
    runtime.settings.spot_limit_per_device = "3/day"
    booking = await factory.create_booking((await factory.create_class()).id, client.device)

    assert get_refusal(await put_booking(api, client, booking, partySize=4)) == RATE_LIMITED


async def test_a_client_past_the_spot_limit_can_still_cancel(api, runtime, factory, client):
    runtime.settings.spot_limit_per_device = "1/day"
    class_session = await factory.create_class()
    booking = await factory.create_booking(class_session.id, client.device)
    await post_booking(api, client, class_session, partySize=2)

    assert (await post_cancellation(api, client, booking)).status_code == 200


async def test_new_devices_cannot_flood_one_mailbox_with_codes(api):
    responses = [
        await api.post(
            "/restore/code",
            json={"email": " ANA@Example.com" if index % 2 else "ana@example.com"},
            headers=(await register_phone(api)).headers,
        )
        for index in range(5)
    ]

    assert [response.status_code for response in responses] == [204] * 4 + [429]


async def test_a_full_class_on_one_address_uses_at_most_half_of_each_limit(api, runtime, factory):
    for setting_name, _ in set(LIMITED_ROUTES):
        limits = parse_limits(getattr(type(runtime.settings)(), setting_name))
        halves = [f"{limit.amount // 2}/{limit.GRANULARITY.name}" for limit in limits]
        setattr(runtime.settings, setting_name, ";".join(halves))
    classes = [await factory.create_class(capacity=MAX_CAPACITY) for _ in range(2)]
    product = await factory.create_card_product()

    async def use_app(index):
        phone, email = await register_phone(api), f"client{index}@example.com"

        async def post_json(path, **body):
            headers = {**phone.headers, "Idempotency-Key": generate_id()}
            return await api.post(path, json=body, headers=headers)

        thread = (await post_json("/threads", studioId=classes[0].studio_id)).json()
        return [
            *[await post_booking(api, phone, row, email=email) for row in classes],
            await post_json(f"/threads/{thread['id']}/messages", text="Thank you"),
            await post_json("/cards/purchase", productId=product.id, **CONTACT),
            await post_json("/restore/code", email=email),
        ]

    results = await asyncio.gather(*map(use_app, range(MAX_CAPACITY)))

    assert {response.status_code for responses in results for response in responses} == {201, 204}


async def test_every_route_refuses_an_oversized_body(api, scenario):
    for route in API_ROUTES + BACK_OFFICE_ROUTES:
        if route.methods != ["GET"] and not route.name.endswith("/uploads"):
            request = route.build_request(scenario) | {"body": {"text": "a" * MAX_BODY_BYTES}}

            response = await route.send_request(api, request, route.methods[-1])

            assert response.status_code == 413, route.name


async def test_a_refused_oversized_request_changes_nothing(api, factory, client, reload_row):
    booking = await factory.create_booking((await factory.create_class()).id, client.device)

    response = await api.post(
        f"/bookings/{booking.id}/cancel",
        content=b" " * (MAX_BODY_BYTES + 1),
        headers=client.headers,
    )

    assert get_refusal(response) == (413, "content_too_large")
    assert (await reload_row(booking)).status == "confirmed"


async def test_an_endless_body_without_a_length_is_read_only_up_to_the_limit(api):
    sent_chunks = []

    async def generate_chunks():
        for _ in range(1000):
            sent_chunks.append(b" " * 1024)
            yield sent_chunks[-1]

    response = await api.post("/devices", content=generate_chunks())

    assert get_refusal(response) == (413, "content_too_large")
    assert sum(map(len, sent_chunks)) <= MAX_BODY_BYTES + 1024
