"""Serving events to one accepted WebSocket."""

import asyncio
from collections.abc import Collection
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState

from lentur.live.hub import LiveHub, Subscriber
from lentur.live.schemas import Change, ServerMessage

HEARTBEAT_INTERVAL_SECONDS = 25
# Bounds how often a burst of bookings makes one client refetch.
MIN_MESSAGE_INTERVAL_SECONDS = 0.3
# Staff then reconnect and authenticate again, which ends the events of a disabled account.
STAFF_CONNECTION_SECONDS = 15 * 60


async def serve_events(websocket: WebSocket, audiences: Collection[str], *, is_staff: bool) -> None:
    """Send the events of `audiences`. While Redis is down, close so that the client polls."""
    hub: LiveHub = websocket.state.live_hub
    if not hub.is_disconnected.is_set():
        with hub.open_subscription(audiences) as subscriber:
            async with asyncio.TaskGroup() as group:
                tasks = [
                    group.create_task(send_changes(websocket, subscriber)),
                    group.create_task(websocket.receive()),
                    group.create_task(hub.is_disconnected.wait()),
                ]
                timeout = STAFF_CONNECTION_SECONDS if is_staff else None
                await asyncio.wait(tasks, timeout=timeout, return_when=asyncio.FIRST_COMPLETED)
                for task in tasks:
                    task.cancel()
    await close_connection(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def send_changes(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        await send_message(websocket, ServerMessage(type="ready"))
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await subscriber.has_events.wait()
            changes = [Change.model_validate(event) for event in subscriber.take_events()]
            await send_message(websocket, ServerMessage(type="changes", changes=changes))
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)


async def send_message(websocket: WebSocket, message: ServerMessage) -> None:
    await websocket.send_text(message.model_dump_json(by_alias=True))


async def close_connection(websocket: WebSocket, code: int) -> None:
    """Do nothing if the client has already gone."""
    if WebSocketState.DISCONNECTED not in (websocket.client_state, websocket.application_state):
        with suppress(WebSocketDisconnect):
            await websocket.close(code)
