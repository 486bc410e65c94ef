from datetime import datetime
from typing import Annotated, Self

from pydantic import AfterValidator, AliasPath, BeforeValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from lentur.bookings.models import BookingStatus, CancelledBy
from lentur.contact import Contact, Email, GuestName, Name, Phone
from lentur.schedule.models import MAX_PARTY_SIZE
from lentur.schedule.schemas import ClassSessionResponse, PartySize
from lentur.schemas import Amount, ApiModel, Identifier
from lentur.studios.schemas import StudioResponse

MAX_SERVICE_COUNT = 30


def drop_blank_names(names: list[str]) -> list[str]:
    return [name for name in names if name]


class ServiceRequest(ApiModel):
    service_id: Identifier
    qty: PartySize


class BookingOrder(ApiModel):
    """What is booked. A new booking and a change take the same fields."""

    session_id: Identifier
    party_size: PartySize
    guest_names: Annotated[list[GuestName], AfterValidator(drop_blank_names)] = Field(
        default=[], max_length=MAX_PARTY_SIZE
    )
    services: list[ServiceRequest] = Field(default=[], max_length=MAX_SERVICE_COUNT)
    member_card_id: Identifier | None = None
    expected_total: Amount | None = None

    @model_validator(mode="after")
    def validate_quantities(self) -> Self:
        if len(self.guest_names) > self.party_size:
            raise PydanticCustomError("too_many_guest_names", "guestNames exceeds partySize")
        if any(service.qty > self.party_size for service in self.services):
            raise PydanticCustomError("qty_exceeds_party_size", "qty exceeds partySize")
        if len({service.service_id for service in self.services}) < len(self.services):
            raise PydanticCustomError("duplicate_service", "A serviceId is listed twice")
        return self


class BookingRequest(BookingOrder, Contact):
    offer_id: Identifier | None = None


class DeskBookingRequest(BookingOrder):
    name: Name
    phone: Phone
    email: Email | None = None


class ServiceLineResponse(ApiModel):
    service_id: str
    name: str
    qty: int
    unit_price: int
    included: bool = Field(description="True if the member card makes this line free.")


# Empty once it has been erased.
ErasableText = Annotated[str, BeforeValidator(lambda value: value or "")]


class BookingResponse(ApiModel):
    id: str
    code: str
    session_id: str
    name: str
    phone: ErasableText
    email: ErasableText
    party_size: int
    guest_names: list[str]
    services: list[ServiceLineResponse]
    class_price: int
    member_card_id: str | None
    credits_used: int
    total: int
    amount_due: int = Field(description="Negative when the studio owes a refund.")
    status: BookingStatus
    cancelled_by: CancelledBy | None
    checked_in_at: datetime | None
    created_at: datetime
    session: ClassSessionResponse = Field(validation_alias="class_session")
    studio: StudioResponse = Field(validation_alias=AliasPath("class_session", "studio"))


class BookingPage(ApiModel):
    items: list[BookingResponse]
    next_cursor: str | None
    moved_booking_ids: list[str] = Field(
        description="The latest bookings that a restore moved from this phone to another."
    )
