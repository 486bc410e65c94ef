"""Finding member cards by what a client says at the desk."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.models import CardStatus, MemberCard
from lentur.cards.queries import fetch_card_page
from lentur.contact_search import SearchColumns
from lentur.pagination import Cursor, Page

SEARCH_COLUMNS = SearchColumns(
    name=MemberCard.owner_name,
    phone=MemberCard.owner_phone,
    email=MemberCard.owner_email,
    code=MemberCard.payment_ref,
)


async def search_member_cards(
    session: AsyncSession, query: str, status: CardStatus | None, cursor: Cursor | None
) -> Page[MemberCard]:
    statement = select(MemberCard)
    if query:
        statement = statement.where(SEARCH_COLUMNS.match_query(query))
    if status is not None:
        statement = statement.where(MemberCard.status == status)
    return await fetch_card_page(session, statement, cursor)
