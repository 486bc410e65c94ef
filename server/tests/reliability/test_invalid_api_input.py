"""Each parameter, header and field of each valid request, replaced in turn by invalid values."""

import copy
import re

import pytest

from tests.reliability.api_routes import API_ROUTES

INVALID_STRINGS = ["a\0b", "a\ud800b", "9" * 60_001]
INVALID_NUMBERS = [10**30, -(10**30), 2**63, 1e308, float("nan"), float("inf")]
INVALID_DATES = ["0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"]
INVALID_TIMES = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2027-01-11T24:61:00Z"]
CHECKED_HEADERS = ("Idempotency-Key",)


def list_invalid_values(valid_value):
    if isinstance(valid_value, int):
        return INVALID_NUMBERS + INVALID_STRINGS
    if re.fullmatch(r"\d{4}-\d\d-\d\d(T.*)?", valid_value or ""):
        return INVALID_DATES + INVALID_TIMES + INVALID_NUMBERS + INVALID_STRINGS
    return INVALID_STRINGS


def list_leaves(node, keys=()):
    """Return the keys that lead to each scalar within `node`, with that scalar."""
    if not isinstance(node, dict | list):
        return [(keys, node)]
    children = node.items() if isinstance(node, dict) else enumerate(node)
    return [leaf for key, child in children for leaf in list_leaves(child, (*keys, key))]


def replace_leaf(request, keys, value):
    node = changed_request = copy.deepcopy(request)
    for key in keys[:-1]:
        node = node[key]
    node[keys[-1]] = value
    return changed_request


def list_inputs(request):
    headers = {name: value for name, value in request["header"].items() if name in CHECKED_HEADERS}
    return list_leaves({**request, "header": headers, "body": request["body"] or {}})


def list_declared_inputs(specification, operation):
    inputs = {(parameter["in"], parameter["name"]) for parameter in operation.get("parameters", [])}
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schema = specification["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]
        inputs |= {("body", name) for name in schema["properties"]}
    return inputs


def test_the_valid_requests_set_every_declared_input(shared_app, scenario):
    specification = shared_app.openapi()
    for route in API_ROUTES:
        operations = specification["paths"].get(route.path_template, {})
        operation = operations.get(route.methods[0].lower(), {})
        inputs = {keys[:2] for keys, _ in list_inputs(route.build_request(scenario))}

        assert inputs == list_declared_inputs(specification, operation), route.name


async def test_an_invalid_value_in_any_input_is_refused(api, scenario):
    """`test_access` shows that each request succeeds while it is unchanged."""
    unrefused = []
    for route in API_ROUTES:
        request = route.build_request(scenario)
        for keys, valid_value in list_inputs(request):
            for value in list_invalid_values(valid_value):
                response = await route.send_request(api, replace_leaf(request, keys, value))
                if not response.is_client_error or "code" not in response.json():
                    unrefused.append((route.name, keys, ascii(value)[:40], response.status_code))

    assert unrefused == []


async def test_an_invalid_bearer_token_is_refused(api, scenario):
    for route in (route for route in API_ROUTES if route.access["anonymous"] == 401):
        request = route.build_request(scenario)
        for token in (*INVALID_STRINGS, "a.b.c", ""):
            request["header"]["Authorization"] = f"Bearer {token}"

            assert (await route.send_request(api, request)).status_code == 401, route.name


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe{", b"[" * 30_000, b'{"deviceId": %s}' % (b"9" * 5000), b'{"\\ud800": 1}'],
    ids=["truncated", "not UTF-8", "deeply nested", "5000 digits", "surrogate key"],
)
async def test_an_unreadable_body_is_refused(api, content):
    headers = {"Content-Type": "application/json"}

    response = await api.post("/devices", content=content, headers=headers)

    assert response.json()["code"] in ("bad_request", "invalid_request")
