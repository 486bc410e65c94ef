import pytest
from aiosmtpd.controller import Controller

from lentur.adapters import Adapters
from tests.auth.support import create_trainer_headers
from tests.notifications.support import (
    CLIENT_TOKEN,
    DEVICE_PATH,
    TRAINER_PATH,
    TRAINER_TOKEN,
    RecordingSender,
    SmtpHandler,
    put_token,
)
from tests.processes import find_free_port


@pytest.fixture
def sender(runtime):
    sender = RecordingSender()
    runtime.adapters = Adapters(push_sender=sender, mail_sender=sender)
    return sender


@pytest.fixture
async def class_session(factory):
    return await factory.create_class()


@pytest.fixture
async def subscribed_client(api, client):
    await put_token(api, DEVICE_PATH, client.headers, CLIENT_TOKEN)
    return client


@pytest.fixture
async def booking(factory, class_session, subscribed_client):
    return await factory.create_booking(class_session.id, subscribed_client.device)


@pytest.fixture
async def trainer_headers(api, runtime, class_session):
    """The sign-in of the class's trainer, on a phone with `TRAINER_TOKEN`."""
    headers = await create_trainer_headers(runtime, class_session.trainer_id)
    await put_token(api, TRAINER_PATH, headers, TRAINER_TOKEN)
    return headers


@pytest.fixture
def smtp_server():
    controller = Controller(
        SmtpHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    yield controller
    controller.stop()
