"""The messages of the WebSocket. They say what to refetch, and hold no data."""

from datetime import date
from typing import Literal

from pydantic import Field

from lentur.after_commit import LiveTopic
from lentur.schemas import ApiModel, StorableText


class SubscribeMessage(ApiModel):
    """The client's first and only message. Tokens stay out of the URL, which proxies log."""

    device_token: StorableText | None = Field(default=None, max_length=256)
    trainer_token: StorableText | None = Field(default=None, max_length=1024)


class Change(ApiModel):
    topic: LiveTopic
    studio_id: str | None
    day: date | None


class ServerMessage(ApiModel):
    # `ready` comes once, and the client then refetches. `changes` is empty in a heartbeat.
    type: Literal["ready", "changes"]
    changes: list[Change] = Field(default_factory=list)
