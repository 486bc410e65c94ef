"""Push and mail senders that keep their messages in Redis, where the dev API reads them."""

import base64
from typing import Generic, TypeVar

from pydantic import BaseModel
from redis.asyncio import Redis

from lentur.adapters import MailAttachment, MailMessage, PushMessage
from lentur.settings import Settings

MAX_MESSAGE_COUNT = 500


class SentPush(BaseModel):
    id: int
    token: str
    title: str
    body: str
    data: dict[str, str]


class SentMail(BaseModel):
    id: int
    to: str
    subject: str
    text: str
    # Its inline images are data URLs.
    html: str
    # Data URLs, by file name.
    attachments: dict[str, str]


MessageT = TypeVar("MessageT", SentPush, SentMail)


class MessageLog(Generic[MessageT]):
    def __init__(self, settings: Settings, redis: Redis, message_type: type[MessageT]) -> None:
        self.redis = redis
        self.message_type: type[MessageT] = message_type
        self.list_key = f"{settings.redis_key_prefix}:dev:{message_type.__name__}"
        # Outside `dev:`, so that ids keep increasing after the lists are deleted.
        self.counter_key = f"{settings.redis_key_prefix}:last-message-id"

    async def append_message(self, **fields: object) -> None:
        message_id = await self.redis.incr(self.counter_key)
        message = self.message_type.model_validate({"id": message_id, **fields})
        await self.redis.rpush(self.list_key, message.model_dump_json())
        await self.redis.ltrim(self.list_key, -MAX_MESSAGE_COUNT, -1)

    async def list_messages(self) -> list[MessageT]:
        """Return the oldest first."""
        entries = await self.redis.lrange(self.list_key, 0, -1)
        return [self.message_type.model_validate_json(entry) for entry in entries]


class FakePushSender:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.log = MessageLog(settings, redis, SentPush)

    async def send_push(self, message: PushMessage) -> None:
        await self.log.append_message(
            token=message.token, title=message.title, body=message.body, data=message.data
        )


def build_data_url(attachment: MailAttachment) -> str:
    return f"data:{attachment.media_type};base64,{base64.b64encode(attachment.content).decode()}"


class FakeMailSender:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self.log = MessageLog(settings, redis, SentMail)

    async def send_mail(self, message: MailMessage) -> None:
        html = message.html
        attachments = {}
        for attachment in message.attachments:
            if attachment.content_id is None:
                attachments[attachment.filename] = build_data_url(attachment)
            else:
                html = html.replace(f"cid:{attachment.content_id}", build_data_url(attachment))
        await self.log.append_message(
            to=message.recipient,
            subject=message.subject,
            text=message.text,
            html=html,
            attachments=attachments,
        )
