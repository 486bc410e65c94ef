import pytest
from sqlalchemy import select

from dev.sample_media import SPEECH_PATH
from lentur.inbox.limits import MAX_UPLOAD_BYTES
from lentur.inbox.media_jobs import convert_upload
from lentur.inbox.models import Upload
from lentur.schemas import Language
from tests.back_office.browser import get_page_text
from tests.inbox.support import list_media_files

SPEECH = SPEECH_PATH.read_bytes()


async def submit_upload(browser, thread, content=SPEECH, file_name="note.opus", language="en"):
    path = f"/admin/inbox/{thread.id}/uploads"
    return await browser.submit_form(
        path, {"language": language}, files={"file": (file_name, content)}
    )


async def post_unread_body(browser, thread, declared_size):
    """Return the response, and whether the server asked for any of the body."""
    reads = []

    async def stream_body():
        reads.append(True)
        yield b"--boundary--\r\n"

    headers = {
        "Content-Type": "multipart/form-data; boundary=boundary",
        "Content-Length": str(declared_size),
    }
    response = await browser.post(
        f"/admin/inbox/{thread.id}/uploads",
        content=stream_body(),
        headers=headers,
        follow_redirects=False,
    )
    return response, bool(reads)


async def test_upload_is_shown_as_converting(desk, thread):
    assert "Converting note.opus…" in get_page_text(await submit_upload(desk, thread))


async def test_upload_keeps_the_chosen_language(desk, thread, fetch_rows):
    await submit_upload(desk, thread, language="id")

    assert await fetch_rows(select(Upload.language)) == [Language.INDONESIAN]


async def test_file_of_several_megabytes_is_stored_whole(runtime, desk, thread):
    content = bytes(range(256)) * 12_000

    await submit_upload(desk, thread, content)

    assert list_media_files(runtime)[0].read_bytes() == content


async def test_file_name_is_not_used_as_a_path(runtime, desk, thread):
    await submit_upload(desk, thread, file_name="../../note.opus")

    assert [path.name for path in list_media_files(runtime)] == ["source"]


async def test_oversized_upload_is_refused_before_it_is_read(desk, thread):
    response, was_read = await post_unread_body(desk, thread, 2 * MAX_UPLOAD_BYTES)

    assert (response.status_code, was_read) == (413, False)


async def test_anonymous_upload_is_not_read(visitor, thread):
    response, was_read = await post_unread_body(visitor, thread, 14)

    assert (response.headers["location"], was_read) == ("/admin/sign-in", False)


@pytest.mark.parametrize(
    ("values", "expected_text"),
    [
        ({"content": b""}, "That file is empty."),
        ({"language": "fr"}, "Choose the spoken language."),
    ],
)
async def test_invalid_upload_is_refused(runtime, desk, thread, values, expected_text):
    response = await submit_upload(desk, thread, **values)

    assert expected_text in get_page_text(response)
    assert list_media_files(runtime) == []


@pytest.fixture
async def rejected_upload(runtime, desk, thread, fetch_rows):
    await submit_upload(desk, thread, b"Not a recording", "notes.txt")
    [upload] = await fetch_rows(select(Upload))
    await convert_upload(runtime, upload.id)
    return upload


async def test_rejected_file_gets_a_clear_error(desk, thread, rejected_upload):
    text = get_page_text(await desk.get(f"/admin/inbox/{thread.id}"))

    assert "notes.txt was not sent. It is not a video or a sound recording" in text


async def test_error_can_be_dismissed(desk, thread, rejected_upload):
    response = await desk.submit_form(
        f"/admin/inbox/{thread.id}/uploads/{rejected_upload.id}/discard"
    )

    assert "notes.txt" not in get_page_text(response)
