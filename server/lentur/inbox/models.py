import enum
from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lentur.auth.models import Account
from lentur.database import Base, CreationTime, PrimaryKey
from lentur.devices.models import Device
from lentur.schemas import Language
from lentur.studios.models import Studio


class Sender(enum.StrEnum):
    CLIENT = "client"
    STUDIO = "studio"


class MessageKind(enum.StrEnum):
    TEXT = "text"
    VIDEO = "video"
    VOICE = "voice"


class TranscriptState(enum.StrEnum):
    NONE = "none"
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class TranscriptFailure(enum.StrEnum):
    UNSUPPORTED_LANGUAGE = "unsupported_language"
    NO_SPEECH = "no_speech"
    ENGINE_ERROR = "engine_error"
    TIMEOUT = "timeout"


class UploadFailure(enum.StrEnum):
    NOT_MEDIA = "not_media"
    TOO_LONG = "too_long"
    CONVERSION_ERROR = "conversion_error"
    TIMEOUT = "timeout"


class Thread(Base):
    """The chat between one device and one studio. Messages are added under its lock."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("device_id", "studio_id"),
        Index(None, "last_message_at", "id"),
        Index(None, "unanswered_since", postgresql_where=text("unanswered_since IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    device_id: Mapped[str] = mapped_column(ForeignKey(Device.id))
    studio_id: Mapped[str] = mapped_column(ForeignKey(Studio.id))
    # The time at which the thread was opened, until it has a message.
    last_message_at: Mapped[CreationTime]
    # The time of the first client message that has no reply.
    unanswered_since: Mapped[datetime | None]
    # The `sent_at` of the latest message that the client has seen.
    client_read_at: Mapped[CreationTime]

    studio: Mapped[Studio] = relationship(lazy="raise", innerjoin=True)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sender", "idempotency_key"),
        Index(None, "thread_id", "sent_at", "id"),
        Index(None, "sent_at", postgresql_where=text("transcript_state = 'pending'")),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[str] = mapped_column(ForeignKey(Thread.id, ondelete="CASCADE"))
    sender: Mapped[Sender]
    author_id: Mapped[str | None] = mapped_column(ForeignKey(Account.id))
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    idempotency_key: Mapped[str | None]
    # Strictly increasing within a thread.
    sent_at: Mapped[datetime]

    duration_sec: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]

    language: Mapped[Language | None]
    transcript: Mapped[str | None]
    transcript_state: Mapped[TranscriptState] = mapped_column(default=TranscriptState.NONE)
    transcript_failure: Mapped[TranscriptFailure | None]
    transcription_started_at: Mapped[datetime | None]

    author: Mapped[Account | None] = relationship(lazy="raise")


class Upload(Base):
    """A file that awaits conversion or has failed it. Conversion replaces it with a message."""

    __tablename__ = "uploads"

    # The message takes over this id, which also names the media directory.
    id: Mapped[PrimaryKey]
    thread_id: Mapped[str] = mapped_column(ForeignKey(Thread.id, ondelete="CASCADE"), index=True)
    author_id: Mapped[str] = mapped_column(ForeignKey(Account.id))
    file_name: Mapped[str]
    language: Mapped[Language]
    failure: Mapped[UploadFailure | None]
    created_at: Mapped[CreationTime]
    conversion_started_at: Mapped[datetime | None]
