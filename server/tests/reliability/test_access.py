"""Every route for every role. A route without a row in the tables fails the first test."""

import json
import re

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed, InvalidStatus

from dev.databases import delete_redis_keys
from tests.back_office.browser import get_page_text
from tests.live.support import open_subscription, receive_message, serve_api
from tests.reliability.api_routes import API_ROUTES, PUBLIC
from tests.reliability.back_office_routes import ANY_ADMIN, BACK_OFFICE_ROUTES, OWNER, SIGN_IN
from tests.reliability.routes import ALLOWED, ROLES, get_route_name, list_app_routes

REFUSED = "refused"
# A socket without a token receives the public events only.
SOCKET_ACCESS = {
    "WS /live": PUBLIC | {"disabled_trainer": REFUSED},
    "WS /admin/live": dict.fromkeys(ROLES, REFUSED) | {"front_desk": ALLOWED, "owner": ALLOWED},
}
API_READS = [route for route in API_ROUTES if route.methods == ["GET"]]
API_WRITES = [route for route in API_ROUTES if route not in API_READS]


def classify_page_response(response, route):
    is_redirected = response.headers.get("location", "").startswith("/admin/sign-in")
    if is_redirected and route.access != PUBLIC:
        return SIGN_IN
    # A write also reached its view if its empty form, or its record's state, was refused.
    statuses = (200,) if response.request.method == "GET" else (200, 303, 409, 422)
    return ALLOWED if response.status_code in statuses else response.status_code


async def get_socket_outcome(port, path, headers):
    token = headers.get("Authorization", "").removeprefix("Bearer ")
    # Only a trainer's token, a JWT, holds dots.
    message = {"trainerToken" if "." in token else "deviceToken": token or None}
    options = {"origin": f"http://127.0.0.1:{port}", "additional_headers": headers, "proxy": None}
    try:
        async with connect(f"ws://127.0.0.1:{port}{path}", **options) as websocket:
            if path == "/live":
                await websocket.send(json.dumps(message))
            assert (await receive_message(websocket))["type"] == "ready"
    except (ConnectionClosed, InvalidStatus):
        return REFUSED
    return ALLOWED


def test_the_tables_list_exactly_the_routes_of_the_app(shared_app):
    listed_names = [*SOCKET_ACCESS, *map(get_route_name, API_ROUTES + BACK_OFFICE_ROUTES)]

    assert set(listed_names) ^ list_app_routes(shared_app.routes).keys() == set()


async def get_api_outcomes(api, runtime, scenario, route):
    settings, outcomes = runtime.settings, {}
    for role in ROLES:
        delete_redis_keys(str(settings.redis_url), f"{settings.redis_key_prefix}:limits*")
        response = await route.send_request(api, route.build_request(scenario, role))
        outcomes[role] = ALLOWED if response.is_success else response.status_code
    return outcomes


async def test_each_api_read_admits_only_its_roles(api, runtime, scenario):
    for route in API_READS:
        assert await get_api_outcomes(api, runtime, scenario, route) == route.access, route.name


@pytest.mark.parametrize("route", API_WRITES, ids=get_route_name)
async def test_api_write_admits_only_its_roles(api, runtime, scenario, route):
    assert await get_api_outcomes(api, runtime, scenario, route) == route.access


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("role", ROLES)
async def test_each_back_office_route_admits_only_its_roles(api, scenario, role, method):
    routes = [route for route in BACK_OFFICE_ROUTES if method in route.methods]
    outcomes = {}
    for route in routes:
        response = await route.send_request(api, route.build_request(scenario, role), method)
        outcomes[route.name] = classify_page_response(response, route)

    assert outcomes == {route.name: route.access[role] for route in routes}


@pytest.mark.parametrize("name", SOCKET_ACCESS)
async def test_socket_admits_only_its_roles(runtime, scenario, name):
    async with serve_api(runtime.settings) as (port, _):
        await (await open_subscription(port)).close()
        outcomes = {
            role: await get_socket_outcome(port, name.split()[1], scenario.headers_by_role[role])
            for role in ROLES
        }

    assert outcomes == SOCKET_ACCESS[name]


async def test_another_client_or_trainer_reads_nothing_of_the_client(api, scenario):
    private_names = ("booking_id", "ticket_code", "entry_id", "card_id", "thread_id", "device_id")
    private_values = [scenario.values[name] for name in private_names] + ["Ana Putri"]

    for route in API_READS:
        for role in ("anonymous", "other_client", "other_trainer"):
            response = await route.send_request(api, route.build_request(scenario, role))
            if response.is_success:
                assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize("token_role", [None, "anonymous"], ids=["no token", "foreign token"])
async def test_every_back_office_write_needs_its_sessions_csrf_token(api, scenario, token_role):
    for route in (route for route in BACK_OFFICE_ROUTES if "POST" in route.methods):
        request = route.build_request(scenario, "owner")
        del request["header"]["X-CSRF-Token"]
        if token_role is not None:
            request["header"]["X-CSRF-Token"] = scenario.headers_by_role[token_role]["X-CSRF-Token"]

        response = await route.send_request(api, request, "POST")

        assert response.status_code == 403, route.name
        assert "This form has expired" in get_page_text(response)


async def test_front_desk_pages_link_to_no_owner_page(api, scenario):
    owner_paths = {
        route.build_url(route.build_request(scenario)).partition("?")[0]
        for route in BACK_OFFICE_ROUTES
        if route.access == OWNER
    }
    linked_paths = set()
    for route in BACK_OFFICE_ROUTES:
        if route.access == ANY_ADMIN and "GET" in route.methods:
            response = await route.send_request(api, route.build_request(scenario, "front_desk"))
            linked_paths.update(re.findall(r'(?:href|action)="([^"?#]*)', response.text))

    assert "/admin/bookings" in linked_paths
    assert linked_paths & owner_paths == set()
