import pytest

from tests.live.support import open_subscription, serve_api


@pytest.fixture
async def live_server(runtime):
    async with serve_api(runtime.settings) as (port, server_runtime):
        await (await open_subscription(port)).close()
        yield port, server_runtime


@pytest.fixture
def port(live_server):
    return live_server[0]
