import asyncio
import json
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from lentur.adapters import Adapters
from lentur.after_commit import PUBLIC_AUDIENCE, Effects, LiveEvent, LiveTopic
from lentur.main import create_app
from tests.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    wait_for_port,
    wait_until,
)

LAST_EVENT = LiveEvent(PUBLIC_AUDIENCE, LiveTopic.SCHEDULE, "end-of-test")


@asynccontextmanager
async def serve_api(settings):
    """Serve another API instance on a real socket. Provide its port and its runtime."""
    app = create_app(settings, Adapters())
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_config=None))
    serving = asyncio.create_task(server.serve())
    await wait_for_port(port)
    try:
        yield port, app.state.runtime
    finally:
        server.should_exit = True
        await serving


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def open_socket(port, first_message):
    websocket = await connect(f"ws://127.0.0.1:{port}/live", proxy=None)
    await websocket.send(first_message)
    return websocket


async def open_subscription(port, **credentials):
    """Return a ready socket. The server closes sockets until it has subscribed to Redis."""

    async def attempt_subscription():
        websocket = await open_socket(port, json.dumps(credentials))
        try:
            assert (await receive_message(websocket))["type"] == "ready"
        except ConnectionClosed:
            return None
        return websocket

    return await wait_until(attempt_subscription)


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return websocket.close_code


async def collect_topics(runtime, websocket):
    """Return the topics of the changes that were published before this call."""
    await runtime.dispatcher.dispatch_effects(Effects(live_events={LAST_EVENT}))
    changes = []
    while not any(change["studioId"] == LAST_EVENT.studio_id for change in changes):
        changes += (await receive_message(websocket))["changes"]
    return {change["topic"] for change in changes if change["studioId"] != LAST_EVENT.studio_id}
