from sqlalchemy import select

from lentur.devices.models import Device
from tests.booking_requests import get_refusal

REGISTRATION = {"deviceId": "phone-1", "platform": "android"}


async def register_device(api):
    token = (await api.post("/devices", json=REGISTRATION)).json()["deviceToken"]
    return {"Authorization": f"Bearer {token}"}


async def test_device_token_authorizes_client_calls(api):
    response = await api.get("/bookings", headers=await register_device(api))

    assert response.status_code == 200


async def test_device_token_is_stored_hashed(api, fetch_rows):
    headers = await register_device(api)

    [token_hash] = await fetch_rows(select(Device.token_hash))
    assert token_hash not in headers["Authorization"]


async def test_known_device_id_grants_no_access_to_bookings(api, factory, fetch_rows):
    await register_device(api)
    [device] = await fetch_rows(select(Device))
    await factory.create_booking((await factory.create_class()).id, device)

    response = await api.get("/bookings", headers=await register_device(api))

    assert response.json()["items"] == []


async def test_unknown_token_is_refused(api):
    response = await api.get("/bookings", headers={"Authorization": "Bearer unknown"})

    assert get_refusal(response) == (401, "invalid_token")


async def test_language_can_be_changed(api, client, reload_row):
    await api.patch("/devices/current", json={"language": "id"}, headers=client.headers)

    assert (await reload_row(client.device)).language == "id"


async def test_registrations_past_the_limit_are_refused(api, runtime):
    runtime.settings.registration_limit_per_address = "1/hour"
    await register_device(api)

    response = await api.post("/devices", json=REGISTRATION)

    assert get_refusal(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600
