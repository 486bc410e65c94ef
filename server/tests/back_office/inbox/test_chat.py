import html
import re

import pytest

from lentur.inbox.models import Sender, TranscriptFailure, TranscriptState
from tests.back_office.browser import get_page_text
from tests.inbox.support import get_messages, get_threads


async def test_inbox_without_chats_says_so(desk):
    assert "No chats yet" in get_page_text(await desk.get("/admin/inbox"))


async def test_unanswered_threads_come_first_the_longest_waiting_on_top(desk, chats):
    for sender, text in [
        (Sender.CLIENT, "Waited longest"),
        (Sender.CLIENT, "Waited briefly"),
        (Sender.STUDIO, "Answered last"),
    ]:
        await chats.create_text((await chats.create_thread()).id, sender, text)

    text = get_page_text(await desk.get("/admin/inbox"))

    assert re.search("Waited longest.*Waited briefly.*Answered last", text)


async def test_chat_shows_the_devices_bookings_and_cards(desk, factory, client, thread):
    class_session = await factory.create_class(title="Splits Lab")
    await factory.create_booking(class_session.id, client.device)
    await factory.create_member_card(client.device.id)

    text = get_page_text(await desk.get(f"/admin/inbox/{thread.id}"))

    assert re.search("Ana Putri.*Splits Lab.*Flex 5 5 credits left", text)


async def test_clients_markup_stays_text(desk, chats, thread):
    await chats.create_text(thread.id, Sender.CLIENT, "<b>Hello</b>")

    response = await desk.get(f"/admin/inbox/{thread.id}")

    assert "<b>Hello" not in response.text
    assert "<b>Hello</b>" in get_page_text(response)


async def test_earlier_messages_are_on_the_linked_page(desk, chats, thread):
    await chats.create_history(thread.id, 51)
    latest_page = await desk.get(f"/admin/inbox/{thread.id}")

    link = html.unescape(re.search(r'id="earlier" href="([^"]+)"', latest_page.text)[1])

    assert "Message 1 " not in get_page_text(latest_page)
    assert "Message 1 " in get_page_text(await desk.get(link))


async def test_reply_reaches_the_client(api, desk, client, thread):
    await desk.submit_form(f"/admin/inbox/{thread.id}", {"text": "Yes.\r\nSee you!", "nonce": "1"})

    [message] = await get_messages(api, client, thread)

    assert (message["from"], message["text"]) == ("studio", "Yes.\nSee you!")


async def test_reply_submitted_twice_is_sent_once(api, desk, client, thread):
    for _ in range(2):
        await desk.submit_form(f"/admin/inbox/{thread.id}", {"text": "Yes", "nonce": "1"})

    assert len(await get_messages(api, client, thread)) == 1


async def test_overlong_reply_is_refused_and_kept(desk, thread):
    response = await desk.submit_form(
        f"/admin/inbox/{thread.id}", {"text": "a" * 2001, "nonce": "1"}
    )

    assert response.status_code == 422
    assert f"Use at most 2000 characters. {'a' * 2001}" in get_page_text(response)


async def test_thread_that_needs_no_reply_stops_waiting(desk, chats, thread):
    await chats.create_text(thread.id, Sender.CLIENT, "Thanks!")

    response = await desk.submit_form(f"/admin/inbox/{thread.id}/answered")

    assert "Waiting for a reply" not in get_page_text(response)


async def test_admin_opens_a_chat_with_a_client_who_has_not_written(api, desk, factory, client):
    fields = {"device_id": client.device.id, "studio_id": (await factory.create_studio()).id}

    response = await desk.submit_form("/admin/inbox/open", fields)

    [thread] = await get_threads(api, client)
    assert response.url.path == f"/admin/inbox/{thread['id']}"


async def test_unknown_thread_is_not_found(desk):
    assert (await desk.get("/admin/inbox/unknown")).status_code == 404


@pytest.fixture
async def failed_message(chats, thread):
    return await chats.create_voice_message(
        thread.id,
        transcript_state=TranscriptState.FAILED,
        transcript_failure=TranscriptFailure.UNSUPPORTED_LANGUAGE,
    )


async def submit_transcript(desk, message, transcript):
    path = f"/admin/inbox/{message.thread_id}/messages/{message.id}/transcript"
    return await desk.submit_form(path, {"transcript": transcript})


async def test_failed_transcript_says_why_and_asks_for_it(desk, thread, failed_message):
    text = get_page_text(await desk.get(f"/admin/inbox/{thread.id}"))

    assert "understands only English. Please type the transcript." in text


async def test_typed_transcript_reaches_the_client(api, desk, client, thread, failed_message):
    await submit_transcript(desk, failed_message, "Silakan datang lebih awal.")

    [message] = await get_messages(api, client, thread)

    assert message["transcriptState"] == "ready"
    assert message["transcript"] == "Silakan datang lebih awal."


async def test_blank_transcript_is_refused(desk, failed_message):
    response = await submit_transcript(desk, failed_message, "  ")

    assert "Fill in this field." in get_page_text(response)


async def test_text_message_takes_no_transcript(desk, chats, thread):
    message = await chats.create_text(thread.id, Sender.CLIENT, "Hello")

    assert (await submit_transcript(desk, message, "Forged")).status_code == 404
