"""What the inbox page shows."""

from functools import partial

from fastapi import Response

from lentur.back_office.inbox.forms import ReplyForm, UploadForm
from lentur.back_office.inbox.labels import TRANSCRIPT_FAILURE_TEXTS, UPLOAD_FAILURE_TEXTS
from lentur.back_office.pages import AdminPageContext
from lentur.bookings.queries import list_device_bookings
from lentur.cards.queries import list_device_cards
from lentur.devices.models import Device
from lentur.inbox import limits, threads
from lentur.inbox.contacts import find_device_contacts
from lentur.inbox.media_urls import build_media_path, build_poster_path
from lentur.inbox.messages import list_messages
from lentur.inbox.uploads import list_uploads
from lentur.pagination import Cursor
from lentur.privacy.deletion_requests import get_request_time
from lentur.settings import Settings


async def load_thread_list(page: AdminPageContext, cursor: Cursor | None) -> dict[str, object]:
    return {
        "unanswered": await threads.list_unanswered_threads(page.session),
        "answered": await threads.list_answered_threads(page.session, cursor),
    }


async def render_chat_page(
    page: AdminPageContext,
    settings: Settings,
    thread_id: str,
    reply_form: ReplyForm,
    *,
    list_cursor: Cursor | None,
    message_cursor: Cursor | None,
) -> Response:
    session = page.session
    thread = await threads.get_thread(session, thread_id)
    device = await session.get_one(Device, thread.device_id)
    return await page.render(
        "inbox/chat.html",
        **await load_thread_list(page, list_cursor),
        thread=thread,
        messages=await list_messages(session, thread, message_cursor),
        uploads=await list_uploads(session, thread),
        contact=(await find_device_contacts(session, [device.id])).get(device.id),
        device=device,
        bookings=await list_device_bookings(session, device, None),
        cards=await list_device_cards(session, device, None),
        deletion_requested_at=await get_request_time(session, device.id),
        reply_form=reply_form,
        upload_form=UploadForm(data={"language": device.language}),
        build_media_path=partial(build_media_path, settings),
        build_poster_path=partial(build_poster_path, settings),
        limits=limits,
        transcript_failure_texts=TRANSCRIPT_FAILURE_TEXTS,
        upload_failure_texts=UPLOAD_FAILURE_TEXTS,
    )
