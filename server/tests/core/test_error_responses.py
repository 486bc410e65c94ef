import json

import pytest

from dev.factory import CONTACT
from lentur.main import MAX_BODY_BYTES
from tests.booking_requests import get_refusal

JSON_HEADERS = {"Content-Type": "application/json", "Idempotency-Key": "key"}


async def test_unknown_path_has_an_error_code(api):
    assert get_refusal(await api.get("/unknown")) == (404, "not_found")


async def test_error_is_never_cached(api):
    assert (await api.get("/unknown")).headers["Cache-Control"] == "no-store"


async def test_oversized_body_has_an_error_code(api):
    response = await api.post("/devices", json={"deviceId": "x" * MAX_BODY_BYTES})

    assert get_refusal(response) == (413, "content_too_large")


async def test_validation_error_names_the_field_without_echoing_it(api):
    response = await api.post("/devices", json={"deviceId": "phone", "platform": "symbian"})

    assert response.json() == {
        "code": "invalid_request",
        "message": "Invalid platform (enum)",
        "fields": [{"field": "platform", "code": "enum"}],
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "An\0a"},
        {"name": "An\ud800a"},
        {"partySize": float("nan")},
        {"partySize": 10**30},
        {"expectedTotal": 10**30},
        {"sessionId": "\0"},
    ],
    ids=ascii,
)
async def test_unstorable_input_is_refused(api, client, fields):
    body = json.dumps({"sessionId": "class", "partySize": 1, **CONTACT, **fields})

    response = await api.post("/bookings", content=body, headers=client.headers | JSON_HEADERS)

    assert get_refusal(response) == (422, "invalid_request")


async def test_health_reports_ok(api):
    assert (await api.get("/health")).json() == {"status": "ok"}
