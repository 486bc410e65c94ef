"""The payments and refunds of a booking or a member card, earliest first."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lentur.payments.models import Payment

PAYMENTS = select(Payment).order_by(Payment.taken_at).options(joinedload(Payment.taken_by))


async def list_booking_payments(session: AsyncSession, booking_id: str) -> Sequence[Payment]:
    return (await session.scalars(PAYMENTS.where(Payment.booking_id == booking_id))).all()


async def list_card_payments(session: AsyncSession, card_id: str) -> Sequence[Payment]:
    return (await session.scalars(PAYMENTS.where(Payment.member_card_id == card_id))).all()
