from datetime import datetime
from typing import Annotated

from pydantic import AliasPath, Field, StringConstraints

from lentur.cards.models import CardStatus, LedgerReason, PurchaseStatus
from lentur.contact import Contact
from lentur.schedule.models import ClassType
from lentur.schemas import ApiModel, Identifier, StorableText

MAX_RECEIPT_LENGTH = 60_000

Receipt = Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class IncludedService(ApiModel):
    name: str
    only_at: list[str] = Field(
        description="Studio names, or empty if every studio that offers the service includes it."
    )


class CardTermsResponse(ApiModel):
    name: str
    credits: int
    covered_class_types: list[ClassType]
    included_service_ids: list[str]
    included_services: list[IncludedService]
    valid_days: int
    price: int


class CardProductResponse(CardTermsResponse):
    id: str
    currency: str = "IDR"


class MemberCardResponse(CardTermsResponse):
    id: str
    product_id: str
    owner_email: str | None
    owner_phone: str | None
    credits_left: int
    status: CardStatus
    expires_at: datetime | None = Field(description="The first instant at which it is invalid.")
    pay_by: datetime | None = Field(
        description="Set while the card awaits payment at the studio: when it lapses."
    )
    payment_ref: str


class MemberCardPage(ApiModel):
    items: list[MemberCardResponse]
    next_cursor: str | None


class PurchaseRequest(Contact):
    product_id: Identifier
    receipt: Receipt | None = Field(
        default=None, description="The store's receipt. Without it, the client pays at the studio."
    )


class PurchaseResponse(ApiModel):
    payment_ref: str
    status: PurchaseStatus
    card: MemberCardResponse | None = Field(
        description="Null if the purchase ended unpaid, or the card is now on another phone."
    )


class CreditEntryClass(ApiModel):
    title: str
    starts_at: datetime
    timezone: str = Field(validation_alias=AliasPath("studio", "timezone"))


class CreditEntryResponse(ApiModel):
    id: str
    credit_change: int
    reason: LedgerReason
    created_at: datetime
    new_expires_at: datetime | None
    session: CreditEntryClass | None = Field(validation_alias="class_session")


class CreditEntryPage(ApiModel):
    items: list[CreditEntryResponse]
    next_cursor: str | None
