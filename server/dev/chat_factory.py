"""Committed threads, messages and uploads, for the server tests and the acceptance server."""

import asyncio
from dataclasses import asdict
from datetime import timedelta
from io import BytesIO
from pathlib import Path

import aiofiles.os
from starlette.datastructures import UploadFile

from dev.factory import Factory
from dev.sample_media import SPEECH_PATH
from lentur.auth.models import Role
from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.inbox.conversion import convert_media
from lentur.inbox.media_jobs import convert_upload
from lentur.inbox.messages import append_message
from lentur.inbox.models import Message, MessageKind, Sender, Thread, Upload
from lentur.inbox.storage import get_media_directory
from lentur.inbox.threads import lock_thread, open_thread
from lentur.inbox.uploads import store_upload
from lentur.runtime import Runtime
from lentur.schemas import Language
from lentur.tokens import generate_id


class ChatFactory:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.factory = Factory(runtime)

    async def create_thread(
        self, device: Device | None = None, studio_id: str | None = None
    ) -> Thread:
        device = device or (await self.factory.create_client()).device
        studio_id = studio_id or (await self.factory.create_studio()).id
        async with self.runtime.open_transaction() as session:
            return await open_thread(session, device.id, studio_id)

    async def create_text(self, thread_id: str, sender: Sender, text: str) -> Message:
        message = Message(sender=sender, kind=MessageKind.TEXT, text=text)
        async with self.runtime.open_transaction() as session:
            await append_message(session, await lock_thread(session, thread_id), message)
        return message

    async def create_history(self, thread_id: str, message_count: int) -> None:
        """Add "Message 1" to "Message N", an hour apart, from alternating senders. All are read."""
        now = get_current_time()
        async with self.runtime.open_transaction() as session:
            thread = await lock_thread(session, thread_id)
            thread.last_message_at = thread.client_read_at = now
            session.add_all(
                Message(
                    thread_id=thread_id,
                    sender=Sender.CLIENT if number % 2 else Sender.STUDIO,
                    kind=MessageKind.TEXT,
                    text=f"Message {number}",
                    sent_at=now - timedelta(hours=message_count - number),
                )
                for number in range(1, message_count + 1)
            )

    async def create_upload(
        self, thread_id: str, path: Path, language: Language = Language.ENGLISH
    ) -> Upload:
        """Store an upload without converting it."""
        admin = await self.factory.create_account(Role.FRONT_DESK, name="Putu Ariani")
        file = UploadFile(BytesIO(await asyncio.to_thread(path.read_bytes)), filename=path.name)
        async with self.runtime.open_transaction() as session:
            return await store_upload(
                session,
                self.runtime.settings,
                thread_id=thread_id,
                admin=admin,
                file=file,
                language=language,
            )

    async def create_media_message(
        self, thread_id: str, path: Path, language: Language = Language.ENGLISH
    ) -> Message:
        """Store and convert an upload. The transcript of a voice message is pending."""
        upload = await self.create_upload(thread_id, path, language)
        await convert_upload(self.runtime, upload.id)
        async with self.runtime.session_factory() as session:
            return await session.get_one(Message, upload.id)

    async def create_voice_message(self, thread_id: str, **values: object) -> Message:
        """Add the spoken sample without queueing a transcription. `values` are column values."""
        message_id = generate_id()
        directory = get_media_directory(self.runtime.settings, message_id)
        await aiofiles.os.makedirs(directory)
        media = await asyncio.to_thread(convert_media, SPEECH_PATH, directory)
        message = Message(
            id=message_id,
            sender=Sender.STUDIO,
            transcription_started_at=get_current_time(),
            **asdict(media) | values,
        )
        async with self.runtime.open_transaction() as session:
            await append_message(session, await lock_thread(session, thread_id), message)
        return message
