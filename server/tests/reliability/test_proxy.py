"""The address that the limits count, in a real process whose FORWARDED_ALLOW_IPS is set."""

import pytest

from tests.reliability.servers import open_api, open_shared_api

# Documentation addresses, which only appear in headers and settings.
FIRST_CLIENT, SECOND_CLIENT, OTHER_PROXY = "192.0.2.1", "192.0.2.2", "192.0.2.100"
LIMIT = {"REGISTRATION_LIMIT_PER_ADDRESS": "1/day"}


@pytest.fixture(scope="module")
async def proxied_api(shared_app):
    """The test's connections come from the trusted proxy."""
    settings = shared_app.state.runtime.settings
    async with open_shared_api(settings, FORWARDED_ALLOW_IPS="127.0.0.1", **LIMIT) as api:
        yield api


async def register_devices(api, *forwarded_addresses):
    """Return the status of one registration for each X-Forwarded-For value."""
    body = {"deviceId": "phone", "platform": "ios"}
    return [
        (await api.post("/devices", json=body, headers={"X-Forwarded-For": address})).status_code
        for address in forwarded_addresses
    ]


async def test_each_client_behind_a_trusted_proxy_has_its_own_limit(proxied_api, runtime):
    statuses = await register_devices(proxied_api, FIRST_CLIENT, SECOND_CLIENT, FIRST_CLIENT)

    assert statuses == [201, 201, 429]


async def test_an_address_that_a_client_prepends_is_ignored(proxied_api, runtime):
    statuses = await register_devices(proxied_api, FIRST_CLIENT, f"{SECOND_CLIENT}, {FIRST_CLIENT}")

    assert statuses == [201, 429]


async def test_the_addresses_of_one_ipv6_subnet_share_a_limit(proxied_api, runtime):
    statuses = await register_devices(proxied_api, "2001:db8::1", "2001:db8::2", "2001:db8:1::1")

    assert statuses == [201, 429, 201]


async def test_a_malformed_forwarded_address_is_limited_like_any_other(proxied_api, runtime):
    assert await register_devices(proxied_api, "a:b:z", "a:b:z") == [201, 429]


async def test_the_header_of_an_untrusted_peer_is_ignored(runtime):
    async with open_api(runtime.settings, FORWARDED_ALLOW_IPS=OTHER_PROXY, **LIMIT) as api:
        assert await register_devices(api, FIRST_CLIENT, SECOND_CLIENT) == [201, 429]
