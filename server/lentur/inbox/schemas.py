from datetime import datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints

from lentur.inbox.limits import MAX_TEXT_LENGTH
from lentur.inbox.media_urls import build_media_path, build_poster_path
from lentur.inbox.models import Message, MessageKind, Sender, TranscriptState
from lentur.inbox.threads import ThreadSummary
from lentur.schemas import ApiModel, Identifier, reject_unstorable_text
from lentur.settings import Settings

TrimmedText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]


class ThreadRequest(ApiModel):
    studio_id: Identifier


class MessageRequest(ApiModel):
    text: Annotated[TrimmedText, AfterValidator(reject_unstorable_text)]


class ReadReceiptRequest(ApiModel):
    message_id: Identifier


class MessageResponse(ApiModel):
    id: str
    thread_id: str
    sender: Sender = Field(alias="from")
    kind: MessageKind
    text: str | None
    media_url: str | None = None
    poster_url: str | None = None
    duration_sec: int | None
    width: int | None
    height: int | None
    sent_at: datetime
    transcript: str | None
    transcript_state: TranscriptState
    # Lets the app match a message whose send timed out with its local copy.
    idempotency_key: str | None

    @classmethod
    def from_message(cls, message: Message, settings: Settings) -> Self:
        response = cls.model_validate(message)
        if media_path := build_media_path(settings, message):
            response.media_url = settings.build_public_url(media_path)
        if poster_path := build_poster_path(settings, message):
            response.poster_url = settings.build_public_url(poster_path)
        return response


class MessagePage(ApiModel):
    items: list[MessageResponse]
    next_cursor: str | None


class ThreadResponse(ApiModel):
    id: str
    studio_id: str
    client_device_id: str
    client_email: str | None
    last_message_at: datetime
    last_message: MessageResponse | None
    unread_count: int

    @classmethod
    def from_summary(cls, summary: ThreadSummary, settings: Settings) -> Self:
        thread, last_message = summary.thread, summary.last_message
        return cls(
            id=thread.id,
            studio_id=thread.studio_id,
            client_device_id=thread.device_id,
            client_email=summary.contact and summary.contact.email,
            last_message_at=thread.last_message_at,
            last_message=last_message and MessageResponse.from_message(last_message, settings),
            unread_count=summary.unread_count,
        )
