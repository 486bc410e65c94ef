from datetime import datetime

from lentur.cards.models import CardStatus
from lentur.schedule.models import ClassType
from lentur.schemas import ApiModel


class MemberCardResponse(ApiModel):
    id: str
    product_id: str
    name: str
    credits: int
    credits_left: int
    covered_class_types: list[ClassType]
    included_service_ids: list[str]
    status: CardStatus
    expires_at: datetime | None
    payment_ref: str


class MemberCardPage(ApiModel):
    items: list[MemberCardResponse]
    next_cursor: str | None
