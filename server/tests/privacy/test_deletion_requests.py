from datetime import timedelta

from lentur.privacy.deletion_requests import list_open_deletion_requests
from tests.privacy.support import erase_device


async def list_requests(runtime):
    async with runtime.session_factory() as session:
        return await list_open_deletion_requests(session)


async def test_new_device_has_no_request(api, client):
    response = await api.get("/deletion-request", headers=client.headers)

    assert response.json() == {"requestedAt": None}


async def test_request_is_listed_with_the_clients_name(api, runtime, client, factory):
    await factory.create_booking((await factory.create_class()).id, client.device)

    await api.put("/deletion-request", headers=client.headers)

    [request] = await list_requests(runtime)
    assert (request.device_id, request.contact.name) == (client.device.id, "Ana Putri")


async def test_repeated_request_keeps_its_first_time(api, client, clock):
    first = await api.put("/deletion-request", headers=client.headers)
    clock.shift(timedelta(days=1))

    second = await api.put("/deletion-request", headers=client.headers)

    assert second.json()["requestedAt"] == first.json()["requestedAt"] is not None


async def test_withdrawn_request_is_not_listed(api, runtime, client):
    await api.put("/deletion-request", headers=client.headers)

    await api.delete("/deletion-request", headers=client.headers)

    assert await list_requests(runtime) == []


async def test_erasure_closes_the_request(api, runtime, client):
    await api.put("/deletion-request", headers=client.headers)

    await erase_device(runtime, client.device)

    assert await list_requests(runtime) == []
