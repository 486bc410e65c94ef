"""The state of a voice message's transcript."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import enqueue_after_commit
from lentur.inbox.errors import MessageNotFoundError
from lentur.inbox.models import Message, MessageKind, TranscriptFailure, TranscriptState
from lentur.inbox.threads import get_thread, publish_thread_change
from lentur.schemas import Language

TRANSCRIPTION_JOB_NAME = "media.transcribe_message"


def request_transcript(session: AsyncSession, message: Message, language: Language) -> None:
    message.language = language
    message.transcript_state = TranscriptState.PENDING
    enqueue_after_commit(session, TRANSCRIPTION_JOB_NAME, message.id)


async def record_transcription(
    session: AsyncSession, message_id: str, result: str | TranscriptFailure
) -> None:
    """Store an engine's result, unless an admin has typed the transcript in the meantime."""
    values = (
        {"transcript_state": TranscriptState.FAILED, "transcript_failure": result}
        if isinstance(result, TranscriptFailure)
        else {"transcript_state": TranscriptState.READY, "transcript": result}
    )
    thread_id = await session.scalar(
        update(Message)
        .filter_by(id=message_id, transcript_state=TranscriptState.PENDING)
        .values(values)
        .returning(Message.thread_id)
    )
    if thread_id is not None:
        publish_thread_change(session, await get_thread(session, thread_id))


async def edit_transcript(
    session: AsyncSession, thread_id: str, message_id: str, transcript: str
) -> None:
    """Store a transcript that an admin typed or corrected."""
    thread = await get_thread(session, thread_id)
    updated_id = await session.scalar(
        update(Message)
        .filter_by(id=message_id, thread_id=thread_id, kind=MessageKind.VOICE)
        .values(
            transcript=transcript, transcript_state=TranscriptState.READY, transcript_failure=None
        )
        .returning(Message.id)
    )
    if updated_id is None:
        raise MessageNotFoundError(f"Thread {thread_id} has no voice message {message_id}")
    publish_thread_change(session, thread)
