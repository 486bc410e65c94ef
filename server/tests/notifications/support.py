import asyncio
from email import message_from_bytes, policy

from aiosmtpd.handlers import Debugging
from sqlalchemy import select
from typing_extensions import override

from dev.sent_messages import list_pushes
from lentur.notifications.models import Notification

CLIENT_TOKEN = "client-phone"
TRAINER_TOKEN = "trainer-phone"
DEVICE_PATH = "/devices/current/push-token"
TRAINER_PATH = "/trainer/push-token"


class RecordingSender:
    """Records messages. It first raises the errors queued for a push token or an address."""

    def __init__(self):
        self.messages = []
        self.errors = {}

    def record_message(self, target, message):
        if self.errors.get(target):
            raise self.errors[target].pop(0)
        self.messages.append(message)

    async def send_push(self, message):
        self.record_message(message.token, message)

    async def send_mail(self, message):
        self.record_message(message.recipient, message)

    def list_types(self, token=CLIENT_TOKEN):
        return [message.data["type"] for message in self.messages if message.token == token]


class SmtpHandler(Debugging):
    """An aiosmtpd handler that keeps the messages which it accepts."""

    def __init__(self):
        super().__init__()
        self.messages = []
        self.reply = "250 OK"
        self.should_hang = False
        self.is_hanging = False

    @override
    async def handle_DATA(self, server, session, envelope):
        if self.should_hang:
            self.is_hanging = True
            await asyncio.Event().wait()
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


async def put_token(api, path, headers, token):
    response = await api.put(path, json={"token": token, "platform": "ios"}, headers=headers)
    assert response.status_code == 204


def select_notifications(kind, channel):
    return select(Notification).where(Notification.kind == kind, Notification.channel == channel)


async def list_dev_push_types(runtime, token=CLIENT_TOKEN):
    return [push.data["type"] for push in await list_pushes(runtime, token)]
