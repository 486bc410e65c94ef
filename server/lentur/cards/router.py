from fastapi import APIRouter
from sqlalchemy import select

from lentur.cards.models import MemberCard
from lentur.cards.schemas import MemberCardPage
from lentur.dependencies import DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.pagination import Cursor, fetch_page

router = APIRouter(tags=["cards"])


@router.get("/member-cards", responses=DEVICE_ERRORS)
async def list_member_cards(
    session: DatabaseSession, device: CurrentDevice, cursor: Cursor | None = None
) -> MemberCardPage:
    page = await fetch_page(
        session,
        select(MemberCard).where(MemberCard.device_id == device.id),
        sort_columns=(MemberCard.created_at, MemberCard.id),
        get_sort_key=lambda card: (card.created_at, card.id),
        cursor=cursor,
    )
    return MemberCardPage.model_validate(page)
