from datetime import UTC, datetime
from typing import Literal

from pydantic import AwareDatetime, ConfigDict, Field

from lentur.bookings.models import BookingStatus
from lentur.bookings.schemas import ServiceLineResponse
from lentur.checkins.models import CheckInResult
from lentur.schedule.schemas import ClassSessionResponse
from lentur.schemas import MAX_AMOUNT, ApiModel, Identifier, StorableText
from lentur.studios.schemas import StudioResponse
from lentur.waitlist.models import WaitlistStatus

# The capacity of the largest QR code, in characters.
MAX_CODE_LENGTH = 7089
# Wide enough for any phone's clock, however wrong.
MIN_SCAN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_SCAN_TIME = datetime(2200, 1, 1, tzinfo=UTC)


class CheckInRequest(ApiModel):
    code: StorableText = Field(max_length=MAX_CODE_LENGTH)
    session_id: Identifier
    scanned_at: AwareDatetime = Field(
        ge=MIN_SCAN_TIME, le=MAX_SCAN_TIME, description="A future time is clamped to now."
    )
    scan_id: Identifier = Field(description="Random. A replay returns the first result.")


class ScannedBooking(ApiModel):
    id: str
    name: str
    party_size: int
    amount_due: int = Field(description="Negative when the studio owes a refund.")


class CheckInResponse(ApiModel):
    result: CheckInResult
    checked_in_at: datetime | None
    booking: ScannedBooking | None = Field(description="Null unless it belongs to the class.")


class RosterBooking(ScannedBooking):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    code: str
    phone: str | None = Field(description="Null after the client's data was erased.")
    guest_names: list[str]
    services: list[ServiceLineResponse]
    credits_used: int
    status: BookingStatus
    checked_in_at: datetime | None
    scan_id: str | None = Field(None, description="The scan that an undo of this check-in names.")


class RosterWaitlistEntry(ApiModel):
    id: str
    name: str
    phone: str
    party_size: int
    status: WaitlistStatus
    offer_expires_at: datetime | None


class RosterClass(ClassSessionResponse):
    studio: StudioResponse
    checked_in_count: int = Field(description="People, not bookings.")
    bookings: list[RosterBooking] = Field(description="By name, cancelled ones included.")
    waitlist: list[RosterWaitlistEntry] = Field(description="The open entries, earliest first.")


class RosterResponse(ApiModel):
    generated_at: datetime
    classes: list[RosterClass]


class PaymentRequest(ApiModel):
    amount: int = Field(strict=True, ge=1, le=MAX_AMOUNT)
    method: Literal["cash", "qris", "transfer", "bank_card"]
    expected_amount_due: int = Field(
        strict=True,
        ge=-MAX_AMOUNT,
        le=MAX_AMOUNT,
        description="The amount due that the trainer saw, so that a repeat is refused.",
    )


class PaymentResponse(ApiModel):
    amount_due: int
