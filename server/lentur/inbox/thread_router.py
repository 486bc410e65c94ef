from typing import Annotated

from fastapi import APIRouter, Path

from lentur.dependencies import AppRuntime, ClientAddress, DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.error_responses import declare_errors
from lentur.errors import IdempotencyKeyReusedError, InvalidRequestError, RateLimitedError
from lentur.idempotency import IdempotencyKey
from lentur.inbox import messages, threads
from lentur.inbox.errors import MessageNotFoundError, ThreadNotFoundError
from lentur.inbox.schemas import (
    MessagePage,
    MessageRequest,
    MessageResponse,
    ReadReceiptRequest,
    ThreadRequest,
    ThreadResponse,
)
from lentur.pagination import Cursor
from lentur.schemas import Identifier
from lentur.studios.service import StudioNotFoundError

router = APIRouter(tags=["inbox"], responses=DEVICE_ERRORS)

ThreadIdPath = Annotated[Identifier, Path(alias="id")]


@router.get("/threads")
async def list_threads(
    session: DatabaseSession, device: CurrentDevice, runtime: AppRuntime
) -> list[ThreadResponse]:
    """List this device's threads, at most one for each studio, the latest first."""
    summaries = await threads.list_device_threads(session, device)
    return [ThreadResponse.from_summary(summary, runtime.settings) for summary in summaries]


@router.post("/threads", responses=declare_errors(StudioNotFoundError))
async def open_thread(
    request: ThreadRequest, session: DatabaseSession, device: CurrentDevice, runtime: AppRuntime
) -> ThreadResponse:
    """Return this device's thread with a studio, and create it if there is none."""
    thread = await threads.open_thread(session, device.id, request.studio_id)
    [summary] = await threads.summarize_threads(session, [thread])
    return ThreadResponse.from_summary(summary, runtime.settings)


@router.get("/threads/{id}/messages", responses=declare_errors(ThreadNotFoundError))
async def list_messages(
    thread_id: ThreadIdPath,
    session: DatabaseSession,
    device: CurrentDevice,
    runtime: AppRuntime,
    cursor: Cursor | None = None,
) -> MessagePage:
    """List a thread's messages, 50 a page, the latest first."""
    thread = await threads.get_thread(session, thread_id, device)
    page = await messages.list_messages(session, thread, cursor)
    return MessagePage(
        items=[MessageResponse.from_message(message, runtime.settings) for message in page.items],
        next_cursor=page.next_cursor,
    )


@router.post(
    "/threads/{id}/messages",
    status_code=201,
    responses=declare_errors(
        ThreadNotFoundError, InvalidRequestError, IdempotencyKeyReusedError, RateLimitedError
    ),
)
async def send_message(
    thread_id: ThreadIdPath,
    request: MessageRequest,
    idempotency_key: IdempotencyKey,
    session: DatabaseSession,
    device: CurrentDevice,
    runtime: AppRuntime,
    address: ClientAddress,
) -> MessageResponse:
    """Send a text. A replay of the key returns the same message."""
    settings, limiter = runtime.settings, runtime.rate_limiter
    result = await messages.send_text(session, thread_id, device, request.text, idempotency_key)
    if not result.is_replay:
        await limiter.enforce_limit(settings.message_limit_per_device, "messages", device.id)
        await limiter.enforce_limit(settings.message_limit_per_address, "messages", address)
    return MessageResponse.from_message(result.message, settings)


@router.post(
    "/threads/{id}/read",
    status_code=204,
    responses=declare_errors(ThreadNotFoundError, MessageNotFoundError),
)
async def mark_thread_read(
    thread_id: ThreadIdPath,
    request: ReadReceiptRequest,
    session: DatabaseSession,
    device: CurrentDevice,
) -> None:
    """Mark the messages up to `messageId` as seen."""
    await messages.mark_thread_read(session, thread_id, device, request.message_id)
