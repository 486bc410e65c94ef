"""Recovery from lost jobs, killed workers and interrupted uploads."""

import asyncio
from datetime import datetime, timedelta
from itertools import islice
from pathlib import Path

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import enqueue_after_commit
from lentur.clock import get_current_time
from lentur.inbox.limits import MEDIA_JOB_QUEUE_LIMIT, MEDIA_JOB_TIME_LIMIT
from lentur.inbox.models import Message, TranscriptFailure, TranscriptState, Upload, UploadFailure
from lentur.inbox.storage import delete_media, get_media_root
from lentur.inbox.transcripts import TRANSCRIPTION_JOB_NAME, record_transcription
from lentur.inbox.uploads import CONVERSION_JOB_NAME, fail_upload
from lentur.runtime import Runtime

# A newer directory may belong to an upload whose transaction is still open.
MIN_ORPHAN_AGE = timedelta(hours=1)
ORPHAN_BATCH_SIZE = 1000


def is_overdue(queued_at: datetime, started_at: datetime | None) -> bool:
    if started_at is None:
        return get_current_time() > queued_at + MEDIA_JOB_QUEUE_LIMIT
    return get_current_time() > started_at + MEDIA_JOB_TIME_LIMIT


async def sweep_media_jobs(runtime: Runtime) -> None:
    """Fail the overdue jobs, and enqueue again those that have not started."""
    async with runtime.open_transaction() as session:
        await sweep_uploads(session)
        await sweep_transcripts(session)


async def sweep_uploads(session: AsyncSession) -> None:
    for upload in await session.scalars(select(Upload).filter_by(failure=None)):
        if is_overdue(upload.created_at, upload.conversion_started_at):
            await fail_upload(session, upload.id, UploadFailure.TIMEOUT)
        elif upload.conversion_started_at is None:
            enqueue_after_commit(session, CONVERSION_JOB_NAME, upload.id)


async def sweep_transcripts(session: AsyncSession) -> None:
    statement = select(Message).filter_by(transcript_state=TranscriptState.PENDING)
    for message in await session.scalars(statement):
        if is_overdue(message.sent_at, message.transcription_started_at):
            await record_transcription(session, message.id, TranscriptFailure.TIMEOUT)
        elif message.transcription_started_at is None:
            enqueue_after_commit(session, TRANSCRIPTION_JOB_NAME, message.id)


async def delete_orphaned_media(runtime: Runtime) -> None:
    """Delete the directories that belong to neither a message nor an open upload."""
    media_ids = iter(await asyncio.to_thread(list_old_media_ids, get_media_root(runtime.settings)))
    while batch := set(islice(media_ids, ORPHAN_BATCH_SIZE)):
        statement = union_all(
            select(Message.id).where(Message.id.in_(batch)),
            select(Upload.id).where(Upload.id.in_(batch), Upload.failure.is_(None)),
        )
        async with runtime.open_transaction() as session:
            used_ids = set(await session.scalars(statement))
        await delete_media(runtime.settings, batch - used_ids)


def list_old_media_ids(media_root: Path) -> list[str]:
    cutoff = (get_current_time() - MIN_ORPHAN_AGE).timestamp()
    return [path.name for path in media_root.glob("*/") if path.stat().st_mtime < cutoff]
