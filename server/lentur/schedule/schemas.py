from datetime import datetime
from typing import Annotated, Literal

from pydantic import AliasPath, ConfigDict, Field, Strict

from lentur.schedule.models import MAX_PARTY_SIZE, ClassStatus, ClassType
from lentur.schemas import ApiModel

PartySize = Annotated[int, Strict(), Field(ge=1, le=MAX_PARTY_SIZE)]


class ClassSessionResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: str
    studio_id: str
    type: ClassType
    title: str
    description: str
    trainer_id: str
    trainer_name: str = Field(validation_alias=AliasPath("trainer", "name"))
    starts_at: datetime
    duration_min: int
    capacity: int
    booked_count: int
    spots_left: int = Field(description="Capacity less the booked spots and waitlist holds.")
    price: int
    currency: Literal["IDR"] = "IDR"
    status: ClassStatus
