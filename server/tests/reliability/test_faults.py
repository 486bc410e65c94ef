import asyncio
import json
import signal
from contextlib import AsyncExitStack

import pytest
from fastapi import status
from pydantic import PostgresDsn

from dev.factory import Factory
from lentur.adapters import Adapters
from lentur.migrations.runner import migrate_database
from lentur.runtime import Runtime
from tests.live.support import open_socket, serve_api, wait_for_close_code
from tests.processes import find_free_port, kill_process_group
from tests.reliability.booking_load import BookingLoad
from tests.reliability.servers import create_cluster, create_http_client, open_api, run_api

UNAVAILABLE = (503, "service_unavailable")


async def test_a_killed_api_loses_and_doubles_no_booking(runtime, factory):
    port = find_free_port()
    async with AsyncExitStack() as stack:
        process = await stack.enter_async_context(run_api(runtime.settings, port))
        load = BookingLoad(await stack.enter_async_context(create_http_client(port)), factory)

        async with load.run_clients():
            kill_process_group(process)
            await load.wait_for_failures()
            await stack.enter_async_context(run_api(runtime.settings, port))

    assert load.refusals == set()
    await load.assert_stored_once()


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["clean", "crash"])
async def test_a_database_restart_answers_503_and_loses_no_booking(runtime, stop_signal):
    async with AsyncExitStack() as stack:
        cluster = stack.enter_context(create_cluster())
        first_run = await stack.enter_async_context(AsyncExitStack())
        await first_run.enter_async_context(cluster.run_server(stop_signal))
        settings = runtime.settings.model_copy(update={"database_url": PostgresDsn(cluster.url)})
        await asyncio.to_thread(migrate_database, settings.database_url)
        cluster_runtime = Runtime(settings, Adapters(), is_pooled=False)
        stack.push_async_callback(cluster_runtime.close)
        api = await stack.enter_async_context(open_api(settings))
        load = BookingLoad(api, Factory(cluster_runtime))

        async with load.run_clients():
            await first_run.aclose()
            await load.wait_for_failures()
            await stack.enter_async_context(cluster.run_server())

        assert (load.refusals, load.connection_error_count) == ({UNAVAILABLE}, 0)
        await load.assert_stored_once()


@pytest.fixture
async def port_without_database(runtime, tmp_path):
    """A stopped server removes its socket file, as a stopped container loses its host name."""
    database_url = PostgresDsn(f"postgresql://localhost/lentur?host={tmp_path}")
    settings = runtime.settings.model_copy(update={"database_url": database_url})
    async with serve_api(settings) as (port, _):
        yield port


@pytest.mark.parametrize("path", ["/studios", "/admin/password/token"])
async def test_an_unreachable_database_address_answers_503(port_without_database, path):
    async with create_http_client(port_without_database) as api:
        assert (await api.get(path)).status_code == 503


async def test_a_socket_is_told_to_retry_while_the_database_is_down(port_without_database, client):
    websocket = await open_socket(port_without_database, json.dumps({"deviceToken": client.token}))

    assert await wait_for_close_code(websocket) == status.WS_1013_TRY_AGAIN_LATER
