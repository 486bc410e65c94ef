import asyncio

import pytest

from lentur.inbox.models import Sender
from lentur.inbox.threads import count_unanswered_threads
from tests.booking_requests import get_refusal
from tests.inbox.support import get_threads, post_message


async def post_thread(api, client, studio_id):
    return await api.post("/threads", json={"studioId": studio_id}, headers=client.headers)


async def post_read_receipt(api, client, thread, message):
    path = f"/threads/{thread.id}/read"
    return await api.post(path, json={"messageId": message.id}, headers=client.headers)


async def test_client_without_a_booking_opens_a_thread(api, client, factory):
    studio = await factory.create_studio()

    thread = (await post_thread(api, client, studio.id)).json()

    assert (thread["studioId"], thread["clientEmail"]) == (studio.id, None)


async def test_concurrent_opens_give_one_thread_per_studio(api, client, factory):
    studio = await factory.create_studio()

    responses = await asyncio.gather(*(post_thread(api, client, studio.id) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_unknown_studio_has_no_thread(api, client):
    assert get_refusal(await post_thread(api, client, "unknown")) == (404, "studio_not_found")


async def test_list_shows_the_last_message(api, client, chats, thread):
    await chats.create_text(thread.id, Sender.CLIENT, "Hello")
    await chats.create_text(thread.id, Sender.STUDIO, "Welcome")

    [listed] = await get_threads(api, client)

    assert listed["lastMessage"]["text"] == "Welcome"


async def test_client_email_is_that_of_the_latest_booking(api, client, factory, thread):
    class_session = await factory.create_class()
    await factory.create_booking(class_session.id, client.device, email="old@example.com")
    await factory.create_booking(class_session.id, client.device, email="new@example.com")

    [listed] = await get_threads(api, client)

    assert listed["clientEmail"] == "new@example.com"


async def test_list_omits_the_threads_of_other_devices(api, factory, thread):
    assert await get_threads(api, await factory.create_client()) == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "messages", None),
        ("POST", "messages", {"text": "Hello"}),
        ("POST", "read", {"messageId": "any"}),
    ],
)
async def test_thread_of_another_device_is_not_found(api, factory, thread, method, path, body):
    headers = {**(await factory.create_client()).headers, "Idempotency-Key": "key"}

    response = await api.request(method, f"/threads/{thread.id}/{path}", json=body, headers=headers)

    assert get_refusal(response) == (404, "thread_not_found")


async def test_unread_count_counts_only_replies(api, client, chats, thread):
    await post_message(api, client, thread)
    await chats.create_text(thread.id, Sender.STUDIO, "Yes")
    await chats.create_text(thread.id, Sender.STUDIO, "See you")

    [listed] = await get_threads(api, client)

    assert listed["unreadCount"] == 2


async def test_reply_after_the_receipts_message_stays_unread(api, client, chats, thread):
    seen = await chats.create_text(thread.id, Sender.STUDIO, "Yes")
    await chats.create_text(thread.id, Sender.STUDIO, "See you")

    await post_read_receipt(api, client, thread, seen)

    assert (await get_threads(api, client))[0]["unreadCount"] == 1


async def test_late_receipt_marks_nothing_unread(api, client, chats, thread):
    first = await chats.create_text(thread.id, Sender.STUDIO, "Yes")
    second = await chats.create_text(thread.id, Sender.STUDIO, "See you")
    await post_read_receipt(api, client, thread, second)

    await post_read_receipt(api, client, thread, first)

    assert (await get_threads(api, client))[0]["unreadCount"] == 0


async def test_receipt_for_a_message_of_another_thread_is_refused(api, client, chats, thread):
    other_message = await chats.create_text((await chats.create_thread()).id, Sender.STUDIO, "Hi")

    response = await post_read_receipt(api, client, thread, other_message)

    assert get_refusal(response) == (404, "message_not_found")


@pytest.mark.parametrize(
    ("senders", "expected_count"),
    [
        ([], 0),
        ([Sender.CLIENT, Sender.CLIENT], 1),
        ([Sender.CLIENT, Sender.STUDIO], 0),
        ([Sender.STUDIO, Sender.CLIENT], 1),
    ],
)
async def test_thread_is_unanswered_while_the_client_wrote_last(
    runtime, chats, thread, senders, expected_count
):
    for sender in senders:
        await chats.create_text(thread.id, sender, "Hello")

    async with runtime.session_factory() as session:
        assert await count_unanswered_threads(session) == expected_count
