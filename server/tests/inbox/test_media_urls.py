from datetime import timedelta

import pytest

from lentur.inbox.storage import delete_media
from tests.booking_requests import get_refusal
from tests.inbox.support import get_messages, list_media_files


@pytest.fixture
async def message(api, client, chats, thread):
    await chats.create_voice_message(thread.id)
    return (await get_messages(api, client, thread))[0]


async def test_url_serves_the_file_without_a_token(api, runtime, message):
    response = await api.get(message["mediaUrl"])

    assert response.headers["content-type"] == "audio/mp4"
    assert response.content == list_media_files(runtime)[0].read_bytes()


async def test_range_request_gets_only_its_bytes(api, message):
    response = await api.get(message["mediaUrl"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.content)) == (206, 2)


async def test_url_is_the_same_after_a_refetch(api, client, thread, message, clock):
    clock.shift(timedelta(hours=1))

    assert (await get_messages(api, client, thread))[0]["mediaUrl"] == message["mediaUrl"]


async def test_url_from_the_end_of_a_period_lasts_12_hours(api, client, thread, message, clock):
    clock.shift(timedelta(hours=11, minutes=59))
    url = (await get_messages(api, client, thread))[0]["mediaUrl"]
    clock.shift(timedelta(hours=12))

    assert (await api.get(url)).status_code == 200


async def test_url_expires_within_24_hours(api, message, clock):
    clock.shift(timedelta(hours=24))

    assert get_refusal(await api.get(message["mediaUrl"])) == (403, "invalid_media_url")


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("expires=", "expires=1"), ("signature=", "signature=A"), ("voice.m4a", "video.mp4")],
)
async def test_altered_url_is_refused(api, message, original, replacement):
    response = await api.get(message["mediaUrl"].replace(original, replacement))

    assert get_refusal(response) == (403, "invalid_media_url")


async def test_signature_is_not_valid_for_another_message(api, chats, message):
    other_message = await chats.create_voice_message((await chats.create_thread()).id)

    response = await api.get(message["mediaUrl"].replace(message["id"], other_message.id))

    assert get_refusal(response) == (403, "invalid_media_url")


async def test_deleted_file_is_not_found(api, runtime, message):
    await delete_media(runtime.settings, [message["id"]])

    assert get_refusal(await api.get(message["mediaUrl"])) == (404, "media_not_found")
