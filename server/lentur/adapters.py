"""Interfaces to outside systems. An entry point passes their implementations in."""

import enum
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Protocol

from lentur.schemas import Language


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: Mapping[str, str]
    expires_at: datetime | None = None


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None: ...


@dataclass(frozen=True)
class MailAttachment:
    filename: str
    media_type: str
    content: bytes
    content_id: str | None = None


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str
    html: str
    attachments: Sequence[MailAttachment] = ()


class MailSender(Protocol):
    async def send_mail(self, message: MailMessage) -> None: ...


class ReceiptState(enum.StrEnum):
    PURCHASED = "purchased"
    PENDING = "pending"
    DECLINED = "declined"


@dataclass(frozen=True)
class VerifiedReceipt:
    transaction_id: str
    product_id: str
    state: ReceiptState


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return None if the store does not recognize `receipt`; raise if it cannot be reached."""


class Transcriber(Protocol):
    def supports_language(self, language: Language) -> bool: ...

    def transcribe_audio(self, wav_path: Path, language: Language) -> str:
        """Return the words in `wav_path`, a 16 kHz mono 16-bit file. This call blocks."""


@dataclass(frozen=True)
class Adapters:
    """A None adapter is not configured: its feature reports that instead of working."""

    push_sender: PushSender | None = None
    mail_sender: MailSender | None = None
    receipt_verifier: ReceiptVerifier | None = None
    transcriber: Transcriber | None = None
