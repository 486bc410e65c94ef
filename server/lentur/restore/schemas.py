from pydantic import Field

from lentur.contact import Email
from lentur.schemas import ApiModel


class RestoreCodeRequest(ApiModel):
    email: Email


class RestoreRequest(RestoreCodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")


class RestoreResponse(ApiModel):
    """What the email has on this device now, including what was already there."""

    card_count: int
    booking_count: int
    waitlist_entry_count: int
