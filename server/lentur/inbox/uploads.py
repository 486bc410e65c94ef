"""Storing an admin's upload, and recording the result of its conversion."""

from collections.abc import Sequence

import aiofiles
import aiofiles.os
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from lentur.after_commit import enqueue_after_commit
from lentur.auth.models import Account
from lentur.inbox.messages import append_message
from lentur.inbox.models import Message, MessageKind, Sender, Thread, Upload, UploadFailure
from lentur.inbox.storage import SOURCE_FILE_NAME, get_media_directory
from lentur.inbox.threads import get_thread, lock_thread, publish_inbox_change
from lentur.inbox.transcripts import request_transcript
from lentur.schemas import Language
from lentur.settings import Settings

CONVERSION_JOB_NAME = "media.convert_upload"
CHUNK_BYTES = 1024 * 1024
MAX_FILE_NAME_LENGTH = 120


async def store_upload(
    session: AsyncSession,
    settings: Settings,
    *,
    thread_id: str,
    admin: Account,
    file: UploadFile,
    language: Language,
) -> Upload:
    """Save `file` and queue its conversion. Its name is only displayed, never used as a path."""
    thread = await get_thread(session, thread_id)
    file_name = "".join(filter(str.isprintable, file.filename or ""))[:MAX_FILE_NAME_LENGTH]
    upload = Upload(thread_id=thread.id, author_id=admin.id, file_name=file_name, language=language)
    session.add(upload)
    await session.flush()

    directory = get_media_directory(settings, upload.id)
    await aiofiles.os.makedirs(directory)
    async with aiofiles.open(directory / SOURCE_FILE_NAME, "wb") as source_file:
        while chunk := await file.read(CHUNK_BYTES):
            await source_file.write(chunk)
    enqueue_after_commit(session, CONVERSION_JOB_NAME, upload.id)
    publish_inbox_change(session)
    return upload


async def list_uploads(session: AsyncSession, thread: Thread) -> Sequence[Upload]:
    statement = select(Upload).where(Upload.thread_id == thread.id).order_by(Upload.created_at)
    return (await session.scalars(statement)).all()


async def discard_upload(session: AsyncSession, thread_id: str, upload_id: str) -> None:
    """Dismiss a failed upload, or withdraw one that has not been sent yet."""
    await session.execute(delete(Upload).filter_by(id=upload_id, thread_id=thread_id))
    publish_inbox_change(session)


async def deliver_upload(session: AsyncSession, upload: Upload, message: Message) -> bool:
    """Replace `upload` with `message`. Return False if it was discarded or has failed by now."""
    thread = await lock_thread(session, upload.thread_id)
    deleted_id = await session.scalar(
        delete(Upload).filter_by(id=upload.id, failure=None).returning(Upload.id)
    )
    if deleted_id is None:
        return False
    message.id, message.sender, message.author_id = upload.id, Sender.STUDIO, upload.author_id
    if message.kind is MessageKind.VOICE:
        request_transcript(session, message, upload.language)
    await append_message(session, thread, message)
    return True


async def fail_upload(session: AsyncSession, upload_id: str, failure: UploadFailure) -> None:
    await session.execute(update(Upload).filter_by(id=upload_id).values(failure=failure))
    publish_inbox_change(session)
