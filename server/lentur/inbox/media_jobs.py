"""Conversion and transcription. Only the worker imports this.

A job first claims its row, so a repeated call does nothing. The work itself runs outside any
transaction. `sweeps` ends the jobs of a killed worker.
"""

import asyncio
import logging
from contextlib import suppress
from dataclasses import asdict
from pathlib import Path
from tempfile import TemporaryDirectory

import aiofiles.os
from sqlalchemy import update

from lentur.adapters import Transcriber
from lentur.clock import get_current_time
from lentur.inbox.conversion import convert_media, write_speech_wav
from lentur.inbox.errors import RejectedMediaError, ThreadNotFoundError
from lentur.inbox.limits import MAX_TRANSCRIPT_LENGTH
from lentur.inbox.models import Message, TranscriptFailure, TranscriptState, Upload, UploadFailure
from lentur.inbox.storage import SOURCE_FILE_NAME, MediaFileName, delete_media, get_media_directory
from lentur.inbox.transcripts import record_transcription
from lentur.inbox.uploads import deliver_upload, fail_upload
from lentur.runtime import Runtime
from lentur.schemas import Language

logger = logging.getLogger(__name__)


async def convert_upload(runtime: Runtime, upload_id: str) -> None:
    async with runtime.open_transaction() as session:
        upload = await session.scalar(
            update(Upload)
            .filter_by(id=upload_id, failure=None, conversion_started_at=None)
            .values(conversion_started_at=get_current_time())
            .returning(Upload)
        )
    if upload is None:
        return

    result = await run_conversion(get_media_directory(runtime.settings, upload_id))
    is_delivered = False
    # The client may have been erased during the conversion.
    with suppress(ThreadNotFoundError):
        async with runtime.open_transaction() as session:
            if isinstance(result, UploadFailure):
                await fail_upload(session, upload_id, result)
            else:
                is_delivered = await deliver_upload(session, upload, result)
    if not is_delivered:
        await delete_media(runtime.settings, [upload_id])


async def run_conversion(directory: Path) -> Message | UploadFailure:
    source_path = directory / SOURCE_FILE_NAME
    try:
        media = await asyncio.to_thread(convert_media, source_path, directory)
        await aiofiles.os.remove(source_path)
    except RejectedMediaError as error:
        return error.failure
    except Exception:
        logger.exception("Conversion of upload %s failed", directory.name)
        return UploadFailure.CONVERSION_ERROR
    return Message(**asdict(media))


async def transcribe_message(runtime: Runtime, message_id: str) -> None:
    async with runtime.open_transaction() as session:
        language = await session.scalar(
            update(Message)
            .filter_by(
                id=message_id,
                transcript_state=TranscriptState.PENDING,
                transcription_started_at=None,
            )
            .values(transcription_started_at=get_current_time())
            .returning(Message.language)
        )
    if language is None:
        return

    voice_path = get_media_directory(runtime.settings, message_id) / MediaFileName.VOICE
    result = await run_transcription(runtime.adapters.transcriber, voice_path, language)
    async with runtime.open_transaction() as session:
        await record_transcription(session, message_id, result)


async def run_transcription(
    transcriber: Transcriber | None, voice_path: Path, language: Language
) -> str | TranscriptFailure:
    # An engine invents words in its own language for speech in any other.
    if transcriber is None or not transcriber.supports_language(language):
        return TranscriptFailure.UNSUPPORTED_LANGUAGE
    try:
        text = await asyncio.to_thread(recognize_speech, transcriber, voice_path, language)
    except TimeoutError:
        return TranscriptFailure.TIMEOUT
    except Exception:
        logger.exception("Transcription of message %s failed", voice_path.parent.name)
        return TranscriptFailure.ENGINE_ERROR
    transcript = "".join(filter(str.isprintable, " ".join(text.split())))
    return transcript[:MAX_TRANSCRIPT_LENGTH] or TranscriptFailure.NO_SPEECH


def recognize_speech(transcriber: Transcriber, voice_path: Path, language: Language) -> str:
    # Inside the message's directory, so that an erasure also covers a killed job's copy.
    with TemporaryDirectory(dir=voice_path.parent, ignore_cleanup_errors=True) as directory:
        wav_path = Path(directory) / "speech.wav"
        # Both engines invent words for silence.
        has_sound = write_speech_wav(voice_path, wav_path)
        return transcriber.transcribe_audio(wav_path, language) if has_sound else ""
