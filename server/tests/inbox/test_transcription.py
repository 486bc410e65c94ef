import threading
import wave
from datetime import timedelta
from io import BytesIO

import httpx2
import pytest
from pydantic import HttpUrl
from werkzeug import Response

from dev.sample_media import SILENCE, SPEECH_PATH, write_audio
from lentur.adapters import Adapters
from lentur.after_commit import JobCall, get_effects
from lentur.inbox.media_jobs import transcribe_message
from lentur.inbox.models import TranscriptFailure, TranscriptState
from lentur.inbox.sweeps import sweep_media_jobs, sweep_transcripts
from lentur.inbox.transcription import WhisperTranscriber, create_transcriber
from lentur.inbox.transcripts import TRANSCRIPTION_JOB_NAME, edit_transcript, record_transcription
from lentur.schemas import Language
from tests.inbox.support import list_media_files

INFERENCE_PATH = "/v1/audio/transcriptions"


@pytest.fixture
def transcribe_sample(runtime, chats, thread, reload_row):
    async def send_and_transcribe(path=SPEECH_PATH, language=Language.ENGLISH, transcriber=None):
        runtime.adapters = Adapters(transcriber=transcriber or create_transcriber(runtime.settings))
        message = await chats.create_media_message(thread.id, path, language)
        await transcribe_message(runtime, message.id)
        return await reload_row(message)

    return send_and_transcribe


@pytest.fixture
def whisper(runtime, httpserver):
    """The endpoint of a loopback mock of whisper-server, set as TRANSCRIPTION_URL."""
    runtime.settings.transcription_url = HttpUrl(httpserver.url_for(INFERENCE_PATH))
    return httpserver.expect_request(INFERENCE_PATH, method="POST")


def get_failure(message):
    assert (message.transcript_state, message.transcript) == (TranscriptState.FAILED, None)
    return message.transcript_failure


async def test_built_in_engine_transcribes_english(transcribe_sample):
    message = await transcribe_sample()

    assert message.transcript_state is TranscriptState.READY
    assert message.transcript.endswith("ten minutes early and bring a bottle of water")


async def test_built_in_engine_does_not_run_on_indonesian(transcribe_sample):
    message = await transcribe_sample(language=Language.INDONESIAN)

    assert get_failure(message) is TranscriptFailure.UNSUPPORTED_LANGUAGE


async def test_silence_gets_no_invented_words(transcribe_sample, tmp_path):
    message = await transcribe_sample(write_audio(tmp_path / "silence.m4a", signal=SILENCE))

    assert get_failure(message) is TranscriptFailure.NO_SPEECH


async def test_whisper_transcribes_indonesian(transcribe_sample, whisper):
    whisper.respond_with_json({"text": " Silakan datang\n lebih awal.\n"})

    message = await transcribe_sample(language=Language.INDONESIAN)

    assert message.transcript == "Silakan datang lebih awal."


async def test_whisper_gets_the_language_and_16_khz_mono_audio(transcribe_sample, whisper):
    received = {}

    def record_request(request):
        with wave.open(BytesIO(request.files["file"].read())) as audio:
            received.update(request.form.to_dict(), audio_format=audio.getparams()[:3])
        return Response('{"text": "Halo"}')

    whisper.respond_with_handler(record_request)

    await transcribe_sample(language=Language.INDONESIAN)

    assert received == {
        "model": "whisper-1",
        "language": "id",
        "response_format": "json",
        "audio_format": (1, 2, 16_000),
    }


@pytest.mark.parametrize(
    ("status", "body"),
    [(200, '{"error": "failed to read WAV"}'), (200, "<html>"), (200, "[]"), (500, "{}")],
)
async def test_whisper_failure_ends_in_failed(transcribe_sample, whisper, status, body):
    whisper.respond_with_data(body, status)

    assert get_failure(await transcribe_sample()) is TranscriptFailure.ENGINE_ERROR


async def test_whisper_timeout_ends_in_failed(runtime, transcribe_sample, whisper):
    is_finished = threading.Event()
    whisper.respond_with_handler(lambda _: Response(str(is_finished.wait())))
    transcriber = WhisperTranscriber(str(runtime.settings.transcription_url), httpx2.Timeout(0.1))

    try:
        message = await transcribe_sample(transcriber=transcriber)
    finally:
        is_finished.set()

    assert get_failure(message) is TranscriptFailure.TIMEOUT


async def test_transcription_leaves_no_copy_of_the_audio(runtime, transcribe_sample, whisper):
    whisper.respond_with_json({"text": "Hello"})

    await transcribe_sample()

    assert [path.name for path in list_media_files(runtime)] == ["voice.m4a"]


async def test_late_result_does_not_replace_a_typed_transcript(runtime, chats, thread, reload_row):
    message = await chats.create_media_message(thread.id, SPEECH_PATH)

    async with runtime.open_transaction() as session:
        await edit_transcript(session, thread.id, message.id, "Typed")
        await record_transcription(session, message.id, "Recognized")

    assert (await reload_row(message)).transcript == "Typed"


async def test_sweep_enqueues_a_lost_transcription(runtime, chats, thread):
    message = await chats.create_media_message(thread.id, SPEECH_PATH)

    async with runtime.session_factory.begin() as session:
        await sweep_transcripts(session)

    assert get_effects(session).job_calls == {JobCall(TRANSCRIPTION_JOB_NAME, (message.id,))}


async def test_sweep_fails_the_transcript_of_a_killed_worker(
    runtime, chats, thread, clock, reload_row
):
    message = await chats.create_voice_message(thread.id, transcript_state=TranscriptState.PENDING)
    clock.shift(timedelta(minutes=11))

    await sweep_media_jobs(runtime)

    assert get_failure(await reload_row(message)) is TranscriptFailure.TIMEOUT


async def test_sweep_fails_a_transcript_that_no_worker_starts(
    runtime, chats, thread, clock, reload_row
):
    message = await chats.create_media_message(thread.id, SPEECH_PATH)
    clock.shift(timedelta(minutes=61))

    await sweep_media_jobs(runtime)

    assert get_failure(await reload_row(message)) is TranscriptFailure.TIMEOUT
