from datetime import datetime

from pydantic import AliasPath, Field

from lentur.contact import Contact
from lentur.schedule.schemas import ClassSessionResponse, PartySize
from lentur.schemas import ApiModel, Identifier
from lentur.studios.schemas import StudioResponse
from lentur.waitlist.models import WaitlistStatus


class WaitlistRequest(Contact):
    session_id: Identifier
    party_size: PartySize


class WaitlistEntryResponse(ApiModel):
    id: str = Field(validation_alias=AliasPath("entry", "id"))
    party_size: int = Field(validation_alias=AliasPath("entry", "party_size"))
    status: WaitlistStatus = Field(validation_alias=AliasPath("entry", "status"))
    position: int = Field(description="1 for the first open entry of the class.")
    offer_id: str | None = Field(validation_alias=AliasPath("entry", "offer_id"))
    offer_expires_at: datetime | None = Field(
        validation_alias=AliasPath("entry", "offer_expires_at")
    )
    session: ClassSessionResponse = Field(validation_alias=AliasPath("entry", "class_session"))
    studio: StudioResponse = Field(validation_alias=AliasPath("entry", "class_session", "studio"))
