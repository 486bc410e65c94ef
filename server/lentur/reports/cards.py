"""Card sales, and the credits that clients have paid for and not yet spent."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, cast, distinct, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.models import CardStatus, MemberCard
from lentur.clock import get_current_time
from lentur.database import RupiahType
from lentur.payments.models import Payment
from lentur.reports.period import Period


@dataclass(frozen=True)
class CardSales:
    """The amounts are net of refunds."""

    package_name: str
    sold_count: int
    studio_amount: int
    store_amount: int

    @property
    def total_amount(self) -> int:
        return self.studio_amount + self.store_amount


@dataclass(frozen=True)
class UnspentCredits:
    package_name: str
    card_count: int
    credit_count: int
    # The credits at their cards' price per credit, and at most each card's price.
    amount: int


def build_studio_or_store_condition(period: Period) -> ColumnElement[bool]:
    """Match the period's payments at the studio, and those in the stores, which have no studio."""
    return period.build_condition(Payment.taken_at) & or_(
        Payment.studio_id == period.studio.id, Payment.studio_id.is_(None)
    )


async def list_card_sales(session: AsyncSession, period: Period) -> list[CardSales]:
    amount = func.sum(Payment.amount)
    rows = await session.execute(
        select(
            MemberCard.name,
            func.count(distinct(MemberCard.id)).filter(Payment.amount > 0),
            func.coalesce(amount.filter(Payment.studio_id.is_not(None)), 0),
            func.coalesce(amount.filter(Payment.studio_id.is_(None)), 0),
        )
        .join(Payment, Payment.member_card_id == MemberCard.id)
        .where(build_studio_or_store_condition(period))
        .group_by(MemberCard.name)
        .order_by(amount.desc(), MemberCard.name)
    )
    return [CardSales(*row) for row in rows]


async def list_unspent_credits(session: AsyncSession) -> list[UnspentCredits]:
    """Return today's balance for all studios, since a card works at each of them."""
    credit_count = func.sum(MemberCard.credits_left)
    paid_credit_count = func.least(MemberCard.credits_left, MemberCard.credits)
    amount = func.sum(MemberCard.price * paid_credit_count / MemberCard.credits)
    rows = await session.execute(
        select(MemberCard.name, func.count(), credit_count, cast(amount, RupiahType))
        .where(
            MemberCard.status == CardStatus.ACTIVE,
            MemberCard.expires_at > get_current_time(),
            MemberCard.credits_left > 0,
        )
        .group_by(MemberCard.name)
        .order_by(credit_count.desc(), MemberCard.name)
    )
    return [UnspentCredits(*row) for row in rows]
