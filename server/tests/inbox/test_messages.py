import asyncio
import json
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.after_commit import ADMIN_AUDIENCE, LiveEvent, LiveTopic, get_effects
from lentur.inbox.messages import send_text
from lentur.inbox.models import Sender
from lentur.notifications.models import Notification
from lentur.notifications.rendering import build_push_data, render_push
from lentur.schemas import Language
from tests.booking_requests import get_refusal
from tests.inbox.support import get_message_page, get_messages, post_message


async def test_sent_text_is_listed_trimmed(api, client, thread):
    await post_message(api, client, thread, "  Halo 🙏\nAda kelas besok? ")

    [message] = await get_messages(api, client, thread)

    assert (message["from"], message["text"]) == ("client", "Halo 🙏\nAda kelas besok?")


async def test_concurrent_replays_send_one_message(api, client, thread):
    requests = (post_message(api, client, thread, key="key") for _ in range(5))

    responses = await asyncio.gather(*requests)

    [message] = await get_messages(api, client, thread)
    assert {response.json()["id"] for response in responses} == {message["id"]}


async def test_key_with_another_text_is_refused(api, client, thread):
    await post_message(api, client, thread, "First", key="key")

    response = await post_message(api, client, thread, "Second", key="key")

    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_text_of_the_maximum_length_is_accepted(api, client, thread):
    assert (await post_message(api, client, thread, "🙏" * 2000)).status_code == 201


@pytest.mark.parametrize("text", ["", " \n ", "a" * 2001, "a\0b", "\ud800", None])
async def test_invalid_text_is_refused(api, client, thread, text):
    headers = {**client.headers, "Idempotency-Key": "key", "Content-Type": "application/json"}

    response = await api.post(
        f"/threads/{thread.id}/messages", content=json.dumps({"text": text}), headers=headers
    )

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize("setting", ["message_limit_per_device", "message_limit_per_address"])
async def test_message_over_the_rate_limit_is_not_stored(api, runtime, client, thread, setting):
    setattr(runtime.settings, setting, "1/day")
    await post_message(api, client, thread)

    response = await post_message(api, client, thread)

    assert get_refusal(response) == (429, "rate_limited")
    assert len(await get_messages(api, client, thread)) == 1


async def test_replay_is_not_rate_limited(api, runtime, client, thread):
    runtime.settings.message_limit_per_device = "1/day"
    await post_message(api, client, thread, key="key")

    assert (await post_message(api, client, thread, key="key")).status_code == 201


async def test_pages_hold_every_message_once_latest_first(api, client, chats, thread):
    await chats.create_history(thread.id, 60)

    first_page = await get_message_page(api, client, thread)
    second_page = await get_message_page(api, client, thread, cursor=first_page["nextCursor"])

    texts = [message["text"] for message in first_page["items"] + second_page["items"]]
    assert texts == [f"Message {number}" for number in range(60, 0, -1)]
    assert second_page["nextCursor"] is None


async def test_order_holds_when_the_clock_steps_back(api, client, chats, thread, clock):
    await chats.create_text(thread.id, Sender.CLIENT, "Question")
    clock.shift(timedelta(minutes=-1))

    await chats.create_text(thread.id, Sender.STUDIO, "Answer")

    texts = [message["text"] for message in await get_messages(api, client, thread)]
    assert texts == ["Answer", "Question"]


async def test_message_is_published_to_its_device_and_the_admins(runtime, client, thread):
    async with runtime.open_transaction() as session:
        await send_text(session, thread.id, client.device, "Hello", "key")

    assert get_effects(session).live_events == {
        LiveEvent(client.device.id, LiveTopic.INBOX),
        LiveEvent(ADMIN_AUDIENCE, LiveTopic.INBOX),
    }


async def test_clients_own_message_causes_no_push(api, client, thread, fetch_rows):
    await post_message(api, client, thread)

    assert await fetch_rows(select(Notification)) == []


async def test_reply_queues_a_push_that_names_the_thread(client, chats, thread, fetch_rows):
    await chats.create_text(thread.id, Sender.STUDIO, "Yes")

    [push] = await fetch_rows(select(Notification))

    data = build_push_data(push.id, push.kind, push.context)
    assert push.device_id == client.device.id
    assert (data["threadId"], data["studioId"]) == (thread.id, thread.studio_id)


@pytest.mark.parametrize("language", Language)
async def test_push_of_a_text_shows_the_text(chats, thread, fetch_rows, language):
    await chats.create_text(thread.id, Sender.STUDIO, "Yes & <welcome>")

    [push] = await fetch_rows(select(Notification))

    assert render_push(push.kind, language, push.context) == ("Lentur Canggu", "Yes & <welcome>")


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [(Language.ENGLISH, "Sent you a voice message"), (Language.INDONESIAN, "Mengirim pesan suara")],
)
async def test_push_of_a_voice_message_names_its_kind(
    chats, thread, fetch_rows, language, expected_body
):
    await chats.create_voice_message(thread.id)

    [push] = await fetch_rows(select(Notification))

    assert render_push(push.kind, language, push.context)[1] == expected_body
