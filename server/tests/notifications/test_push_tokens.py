import pytest
from sqlalchemy import select

from lentur.auth.models import Account
from lentur.auth.sign_ins import create_access_token, create_sign_in
from lentur.delivery.errors import InvalidPushTokenError
from lentur.delivery.service import deliver_pushes
from lentur.notifications.models import PushToken
from tests.auth.support import build_bearer_headers, create_trainer_headers
from tests.notifications.support import (
    CLIENT_TOKEN,
    DEVICE_PATH,
    TRAINER_PATH,
    TRAINER_TOKEN,
    put_token,
)

TOKENS = select(PushToken.token)


async def test_new_token_replaces_the_old_one(api, subscribed_client, fetch_rows):
    await put_token(api, DEVICE_PATH, subscribed_client.headers, "refreshed")

    assert await fetch_rows(TOKENS) == ["refreshed"]


async def test_token_moves_to_the_device_that_registered_it_last(
    api, factory, subscribed_client, fetch_rows
):
    new_client = await factory.create_client()

    await put_token(api, DEVICE_PATH, new_client.headers, CLIENT_TOKEN)

    assert await fetch_rows(select(PushToken.device_id)) == [new_client.device.id]


async def test_device_removes_only_its_own_token(
    api, subscribed_client, trainer_headers, fetch_rows
):
    await api.delete(DEVICE_PATH, headers=subscribed_client.headers)

    assert await fetch_rows(TOKENS) == [TRAINER_TOKEN]


async def test_trainer_removes_only_their_own_token(
    api, subscribed_client, trainer_headers, fetch_rows
):
    await api.delete(TRAINER_PATH, headers=trainer_headers)

    assert await fetch_rows(TOKENS) == [CLIENT_TOKEN]


async def test_one_phone_gets_both_client_and_trainer_pushes(
    api, runtime, sender, trainer_headers, booking
):
    await put_token(api, TRAINER_PATH, trainer_headers, CLIENT_TOKEN)

    await deliver_pushes(runtime)

    assert sorted(sender.list_types()) == ["booking_confirmed", "trainer_new_booking"]


async def test_phone_stops_getting_the_pushes_of_its_previous_trainer(
    api, runtime, factory, sender, trainer_headers, booking
):
    next_trainer = await factory.create_account()
    headers = await create_trainer_headers(runtime, next_trainer.id)
    await put_token(api, TRAINER_PATH, headers, TRAINER_TOKEN)

    await deliver_pushes(runtime)

    assert sender.list_types(TRAINER_TOKEN) == []


async def test_signing_out_removes_the_token_of_that_phone_only(
    api, runtime, class_session, trainer_headers, fetch_rows
):
    async with runtime.open_transaction() as session:
        trainer = await session.get_one(Account, class_session.trainer_id)
        sign_in, refresh_token = await create_sign_in(session, trainer)
    headers = build_bearer_headers(create_access_token(runtime.settings, sign_in))
    await put_token(api, TRAINER_PATH, headers, "second-phone")

    await api.post("/auth/logout", headers=build_bearer_headers(refresh_token))

    assert await fetch_rows(TOKENS) == [TRAINER_TOKEN]


async def test_unregistered_token_is_deleted(runtime, sender, trainer_headers, booking, fetch_rows):
    sender.errors[CLIENT_TOKEN] = [InvalidPushTokenError()]

    await deliver_pushes(runtime)

    assert await fetch_rows(TOKENS) == [TRAINER_TOKEN]


@pytest.mark.parametrize("token", ["", "a\0b", "two words", "a" * 2049], ids=len)
async def test_malformed_token_is_refused(api, client, token):
    body = {"token": token, "platform": "ios"}

    response = await api.put(DEVICE_PATH, json=body, headers=client.headers)

    assert response.status_code == 422


async def test_client_cannot_register_a_trainer_token(api, client):
    body = {"token": CLIENT_TOKEN, "platform": "ios"}

    response = await api.put(TRAINER_PATH, json=body, headers=client.headers)

    assert response.status_code == 401
