"""Finding the cards that the desk can apply to a booking, or has to collect payment for."""

from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.credits import is_valid_at
from lentur.cards.models import MemberCard
from lentur.schedule.models import ClassSession


async def list_applicable_cards(
    session: AsyncSession,
    class_session: ClassSession,
    service_ids: Collection[str],
    contacts: Collection[str | None],
) -> list[MemberCard]:
    """Return the usable cards that cover the class or one of `service_ids`, by expiry.

    `contacts` holds normalized phone numbers and emails; a card's owner must have one of them.
    """
    known_contacts = [contact for contact in contacts if contact]
    cards = await session.scalars(
        select(MemberCard)
        .where(
            MemberCard.owner_phone.in_(known_contacts) | MemberCard.owner_email.in_(known_contacts),
            MemberCard.credits_left > 0,
        )
        .order_by(MemberCard.expires_at)
    )
    return [
        card
        for card in cards
        if is_valid_at(card, class_session.starts_at)
        and (
            class_session.type in card.covered_class_types
            or not set(service_ids).isdisjoint(card.included_service_ids)
        )
    ]


async def count_cards_awaiting_payment(session: AsyncSession) -> int:
    return await session.scalar(select(func.count()).where(MemberCard.pay_by.is_not(None))) or 0
