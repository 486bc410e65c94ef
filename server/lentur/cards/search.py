"""Finding member cards by what a client says at the desk."""

import re

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.models import CardStatus, MemberCard
from lentur.cards.queries import fetch_card_page
from lentur.contact import PHONE_DIGITS, PHONE_SEPARATORS
from lentur.pagination import Cursor, Page


def build_search_filter(query: str) -> ColumnElement[bool]:
    """Match a part of the owner's name, email or phone number, or a whole `payment_ref`."""
    pattern = "%" + re.sub(r"([%_\\])", r"\\\1", query) + "%"
    conditions = [
        MemberCard.owner_name.ilike(pattern),
        MemberCard.owner_email.ilike(pattern),
        MemberCard.payment_ref == query,
    ]
    digits = PHONE_SEPARATORS.sub("", query)
    if PHONE_DIGITS.fullmatch(digits):
        # The E.164 form has no trunk prefix.
        conditions.append(MemberCard.owner_phone.contains(digits.removeprefix("0")))
    return or_(*conditions)


async def search_member_cards(
    session: AsyncSession, query: str, status: CardStatus | None, cursor: Cursor | None
) -> Page[MemberCard]:
    statement = select(MemberCard)
    if query:
        statement = statement.where(build_search_filter(query))
    if status is not None:
        statement = statement.where(MemberCard.status == status)
    return await fetch_card_page(session, statement, cursor)
