import asyncio
import os
import subprocess
import sys
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.sample_media import SPEECH_PATH, write_video
from lentur.after_commit import JobCall, get_effects
from lentur.clock import get_current_time
from lentur.inbox import media_jobs
from lentur.inbox.media_jobs import convert_upload
from lentur.inbox.models import Upload, UploadFailure
from lentur.inbox.storage import get_media_directory
from lentur.inbox.sweeps import delete_orphaned_media, sweep_media_jobs, sweep_uploads
from lentur.inbox.uploads import CONVERSION_JOB_NAME, discard_upload
from lentur.notifications.models import Notification
from tests.inbox.support import get_messages, list_media_files


@pytest.fixture
async def upload(chats, thread):
    return await chats.create_upload(thread.id, SPEECH_PATH)


@pytest.fixture
async def rejected_upload(runtime, chats, thread, tmp_path):
    (tmp_path / "note.m4a").write_text("Not a recording")
    upload = await chats.create_upload(thread.id, tmp_path / "note.m4a")
    await convert_upload(runtime, upload.id)
    return upload


async def discard_in_transaction(runtime, upload):
    async with runtime.open_transaction() as session:
        await discard_upload(session, upload.thread_id, upload.id)


def set_media_age(runtime, media_id, age):
    timestamp = (get_current_time() - age).timestamp()
    os.utime(get_media_directory(runtime.settings, media_id), (timestamp, timestamp))


async def test_upload_is_hidden_until_it_is_converted(api, client, thread, upload):
    assert await get_messages(api, client, thread) == []


async def test_converted_voice_note_awaits_its_transcript(api, runtime, client, thread, upload):
    await convert_upload(runtime, upload.id)

    [message] = await get_messages(api, client, thread)
    assert (message["kind"], message["durationSec"]) == ("voice", 4)
    assert message["transcriptState"] == "pending"


async def test_converted_video_has_a_poster_and_no_transcript(api, client, chats, thread, tmp_path):
    await chats.create_media_message(thread.id, write_video(tmp_path / "clip.mov"))

    [message] = await get_messages(api, client, thread)

    assert (message["kind"], message["transcriptState"]) == ("video", "none")
    assert (await api.get(message["posterUrl"])).headers["content-type"] == "image/jpeg"


async def test_original_is_deleted_after_the_conversion(runtime, upload):
    await convert_upload(runtime, upload.id)

    assert [path.name for path in list_media_files(runtime)] == ["voice.m4a"]


async def test_repeated_jobs_send_one_message(api, runtime, client, thread, upload):
    await asyncio.gather(convert_upload(runtime, upload.id), convert_upload(runtime, upload.id))
    await convert_upload(runtime, upload.id)

    [message] = await get_messages(api, client, thread)
    assert (await api.get(message["mediaUrl"])).status_code == 200


async def test_rejected_file_never_reaches_the_client(
    api, client, thread, rejected_upload, fetch_rows
):
    assert await get_messages(api, client, thread) == []
    assert await fetch_rows(select(Notification)) == []


async def test_rejected_file_is_deleted(runtime, rejected_upload):
    assert list_media_files(runtime) == []


async def test_server_fault_fails_the_upload(runtime, upload, reload_row, monkeypatch):
    def fail_to_write(*_):
        raise OSError("No space left on device")

    monkeypatch.setattr(media_jobs, "convert_media", fail_to_write)

    await convert_upload(runtime, upload.id)

    assert (await reload_row(upload)).failure is UploadFailure.CONVERSION_ERROR


async def test_upload_discarded_during_its_conversion_is_not_sent(
    api, runtime, client, thread, upload, monkeypatch
):
    run_conversion = media_jobs.run_conversion

    async def convert_then_discard(directory):
        result = await run_conversion(directory)
        await discard_in_transaction(runtime, upload)
        return result

    monkeypatch.setattr(media_jobs, "run_conversion", convert_then_discard)

    await convert_upload(runtime, upload.id)

    assert await get_messages(api, client, thread) == []
    assert list_media_files(runtime) == []


async def test_sweep_enqueues_a_lost_conversion(runtime, upload):
    async with runtime.session_factory.begin() as session:
        await sweep_uploads(session)

    assert get_effects(session).job_calls == {JobCall(CONVERSION_JOB_NAME, (upload.id,))}


@pytest.mark.parametrize(("minutes", "expected_failure"), [(9, None), (11, UploadFailure.TIMEOUT)])
async def test_sweep_fails_a_conversion_after_its_time_limit(
    runtime, upload, clock, reload_row, minutes, expected_failure
):
    async with runtime.open_transaction() as session:
        await session.execute(update(Upload).values(conversion_started_at=get_current_time()))
    clock.shift(timedelta(minutes=minutes))

    await sweep_media_jobs(runtime)

    assert (await reload_row(upload)).failure is expected_failure


async def test_old_directory_without_a_row_is_deleted(runtime, upload):
    await discard_in_transaction(runtime, upload)
    set_media_age(runtime, upload.id, timedelta(hours=2))

    await delete_orphaned_media(runtime)

    assert list_media_files(runtime) == []


async def test_new_directory_without_a_row_is_kept(runtime, upload):
    await discard_in_transaction(runtime, upload)
    set_media_age(runtime, upload.id, timedelta(minutes=1))

    await delete_orphaned_media(runtime)

    assert len(list_media_files(runtime)) == 1


async def test_old_directory_of_a_message_is_kept(runtime, upload):
    await convert_upload(runtime, upload.id)
    set_media_age(runtime, upload.id, timedelta(days=400))

    await delete_orphaned_media(runtime)

    assert len(list_media_files(runtime)) == 1


def test_api_process_loads_no_media_library():
    program = "import sys, lentur.production; print({'av', 'pocketsphinx'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", program], text=True) == "set()\n"
