"""Endpoints with which acceptance tests set up chats."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy import select

from dev.acceptance.factory import ColumnValues
from dev.chat_factory import ChatFactory
from dev.sample_media import write_video
from lentur.dependencies import AppRuntime, DatabaseSession
from lentur.devices.models import Device
from lentur.inbox.models import Sender
from lentur.privacy.deletion_requests import file_deletion_request

router = APIRouter()


async def get_chat_factory(runtime: AppRuntime) -> ChatFactory:
    return ChatFactory(runtime)


Chats = Annotated[ChatFactory, Depends(get_chat_factory)]


@router.post("/threads")
async def create_thread(
    values: ColumnValues, chats: Chats, session: DatabaseSession
) -> dict[str, str]:
    """The thread belongs to the device that registered last, or with `isNewDevice` to a new one."""
    latest_device = await session.scalar(select(Device).order_by(Device.created_at.desc()))
    device = None if values.get("is_new_device") else latest_device
    thread = await chats.create_thread(device, values["studio_id"])
    return {"id": thread.id, "deviceId": thread.device_id}


@router.post("/threads/{thread_id}/texts")
async def create_text(thread_id: str, values: ColumnValues, chats: Chats) -> None:
    await chats.create_text(thread_id, Sender(values["from"]), values["text"])


@router.post("/threads/{thread_id}/history")
async def create_history(thread_id: str, values: ColumnValues, chats: Chats) -> None:
    await chats.create_history(thread_id, values["message_count"])


@router.post("/threads/{thread_id}/videos")
async def create_video(thread_id: str, values: ColumnValues, chats: Chats) -> None:
    """Upload a generated video, which the worker then converts."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "Warm-up.mov"
        write_video(path, duration_sec=values["duration_sec"], rotation=values["rotation"])
        await chats.create_upload(thread_id, path)


@router.post("/threads/{thread_id}/voice-messages")
async def create_voice_message(thread_id: str, values: ColumnValues, chats: Chats) -> None:
    """Add a voice message whose transcript has the given columns. No engine runs on it."""
    await chats.create_voice_message(thread_id, **values)


@router.post("/devices/{device_id}/deletion-request")
async def create_deletion_request(device_id: str, session: DatabaseSession) -> None:
    await file_deletion_request(session, device_id)
