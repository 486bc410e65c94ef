from fastapi import APIRouter, Response
from starlette.datastructures import UploadFile

from lentur.back_office.inbox.chat_page import load_thread_list, render_chat_page
from lentur.back_office.inbox.forms import ReplyForm, TranscriptForm, UploadForm
from lentur.back_office.pages import FORM_METHODS, AdminPage
from lentur.back_office.rendering import build_url
from lentur.dependencies import AppRuntime
from lentur.devices.service import require_registered_device
from lentur.inbox import threads, uploads
from lentur.inbox.limits import MAX_UPLOAD_BYTES
from lentur.inbox.messages import send_text
from lentur.inbox.transcripts import edit_transcript
from lentur.pagination import Cursor
from lentur.schemas import Identifier

router = APIRouter(prefix="/inbox")

# The boundaries and the other fields of the form.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def build_chat_path(thread_id: str) -> str:
    return f"/admin/inbox/{thread_id}"


@router.get("")
async def show_inbox(page: AdminPage, cursor: Cursor | None = None) -> Response:
    return await page.render("inbox/index.html", **await load_thread_list(page, cursor))


@router.post("/open")
async def open_chat(page: AdminPage) -> Response:
    """Start a chat with a client who has not written yet."""
    form = await page.request.form()
    device_id, studio_id = str(form.get("device_id")), str(form.get("studio_id"))
    await require_registered_device(page.session, device_id)
    thread = await threads.open_thread(page.session, device_id, studio_id)
    return page.redirect(build_chat_path(thread.id))


@router.api_route("/{thread_id}", methods=FORM_METHODS)
async def show_chat(
    page: AdminPage,
    runtime: AppRuntime,
    thread_id: Identifier,
    cursor: Cursor | None = None,
    before: Cursor | None = None,
) -> Response:
    """`cursor` pages through the threads, and `before` through the messages."""
    form = await page.load_form(ReplyForm)
    if page.validate_submission(form):
        await send_text(page.session, thread_id, page.admin, form.text.data, form.idempotency_key)
        return page.redirect(build_chat_path(thread_id))
    return await render_chat_page(
        page, runtime.settings, thread_id, form, list_cursor=cursor, message_cursor=before
    )


@router.post("/{thread_id}/answered")
async def mark_answered(page: AdminPage, thread_id: Identifier) -> Response:
    await threads.mark_thread_answered(page.session, thread_id)
    return page.redirect(build_chat_path(thread_id))


@router.post("/{thread_id}/uploads", max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_media(page: AdminPage, runtime: AppRuntime, thread_id: Identifier) -> Response:
    form = await page.load_form(UploadForm)
    file = (await page.request.form()).get("file")
    chat_path = build_chat_path(thread_id)
    if not isinstance(file, UploadFile) or not file.size:
        return page.redirect(chat_path, "That file is empty. Choose another one.", "danger")
    if not page.validate_submission(form):
        return page.redirect(chat_path, "Choose the spoken language.", "danger")
    await uploads.store_upload(
        page.session,
        runtime.settings,
        thread_id=thread_id,
        admin=page.admin,
        file=file,
        language=form.language.data,
    )
    return page.redirect(chat_path)


@router.post("/{thread_id}/uploads/{upload_id}/discard")
async def discard_upload(page: AdminPage, thread_id: Identifier, upload_id: Identifier) -> Response:
    await uploads.discard_upload(page.session, thread_id, upload_id)
    return page.redirect(build_chat_path(thread_id))


@router.post("/{thread_id}/messages/{message_id}/transcript")
async def save_transcript(
    page: AdminPage, thread_id: Identifier, message_id: Identifier, before: Cursor | None = None
) -> Response:
    """`before` selects the page of the history that shows the message."""
    chat_path = build_url(build_chat_path(thread_id), before=before)
    form = await page.load_form(TranscriptForm)
    if not page.validate_submission(form):
        return page.redirect(chat_path, form.transcript.errors[0], "danger")
    await edit_transcript(page.session, thread_id, message_id, form.transcript.data)
    return page.redirect(chat_path)
