"""The layout of `data.json` in a client's export. It names no admin."""

from datetime import datetime

from pydantic import AliasPath, Field

from lentur.bookings.schemas import ServiceLineResponse
from lentur.schemas import ApiModel


class ExportedDevice(ApiModel):
    reported_id: str
    platform: str
    language: str
    created_at: datetime


class ExportedClassRecord(ApiModel):
    id: str
    class_title: str = Field(validation_alias=AliasPath("class_session", "title"))
    starts_at: datetime = Field(validation_alias=AliasPath("class_session", "starts_at"))
    name: str
    phone: str | None
    email: str | None
    party_size: int
    status: str
    created_at: datetime


class ExportedBooking(ExportedClassRecord):
    studio: str = Field(validation_alias=AliasPath("class_session", "studio", "name"))
    guest_names: list[str]
    services: list[ServiceLineResponse]
    member_card_id: str | None
    credits_used: int
    total: int
    checked_in_at: datetime | None


class ExportedCard(ApiModel):
    id: str
    name: str
    owner_name: str
    owner_phone: str | None
    owner_email: str | None
    credits: int
    credits_left: int
    price: int
    status: str
    expires_at: datetime | None
    created_at: datetime


class ExportedLedgerEntry(ApiModel):
    member_card_id: str
    credit_change: int
    reason: str
    note: str | None
    created_at: datetime


class ExportedPayment(ApiModel):
    booking_id: str | None
    member_card_id: str | None
    amount: int
    method: str
    taken_at: datetime


class ExportedMessage(ApiModel):
    sender: str = Field(alias="from")
    kind: str
    text: str | None
    transcript: str | None
    # The path of the video or voice file within the archive.
    file: str | None = None
    sent_at: datetime


class ExportedChat(ApiModel):
    studio: str
    messages: list[ExportedMessage]


class ClientExport(ApiModel):
    exported_at: datetime
    devices: list[ExportedDevice]
    bookings: list[ExportedBooking]
    waitlist_entries: list[ExportedClassRecord]
    member_cards: list[ExportedCard]
    card_history: list[ExportedLedgerEntry]
    payments: list[ExportedPayment]
    chats: list[ExportedChat]
