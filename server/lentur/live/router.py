import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket, status
from pydantic import ValidationError

from lentur.after_commit import PUBLIC_AUDIENCE
from lentur.auth.sign_ins import authenticate_access_token
from lentur.dependencies import AppRuntime
from lentur.devices.service import authenticate_device
from lentur.error_responses import DATABASE_ERRORS
from lentur.errors import DomainError
from lentur.live.connection import close_connection, serve_events
from lentur.live.hub import LiveHub
from lentur.live.schemas import SubscribeMessage
from lentur.runtime import Runtime

SUBSCRIBE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[dict[str, LiveHub]]:
    runtime: Runtime = app.state.runtime
    hub = LiveHub(str(runtime.settings.redis_url), runtime.dispatcher.live_channel)
    async with asyncio.TaskGroup() as group:
        relay = group.create_task(hub.relay_forever())
        yield {"live_hub": hub}
        relay.cancel()


router = APIRouter(lifespan=run_hub)


async def resolve_audiences(runtime: Runtime, message: SubscribeMessage) -> set[str]:
    """The database connection is released before the WebSocket starts to wait."""
    audiences = {PUBLIC_AUDIENCE}
    async with runtime.session_factory() as session:
        if message.device_token is not None:
            audiences.add((await authenticate_device(session, message.device_token)).id)
        if message.trainer_token is not None:
            sign_in = await authenticate_access_token(
                session, runtime.settings, message.trainer_token
            )
            audiences.add(sign_in.account_id)
    return audiences


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, runtime: AppRuntime) -> None:
    await websocket.accept()
    try:
        frame = await asyncio.wait_for(websocket.receive(), SUBSCRIBE_TIMEOUT_SECONDS)
        message = SubscribeMessage.model_validate_json(frame.get("text") or "")
        audiences = await resolve_audiences(runtime, message)
    except (TimeoutError, ValidationError, DomainError):
        await close_connection(websocket, status.WS_1008_POLICY_VIOLATION)
    except DATABASE_ERRORS:
        await close_connection(websocket, status.WS_1013_TRY_AGAIN_LATER)
    else:
        await serve_events(websocket, audiences, is_staff=message.trainer_token is not None)
