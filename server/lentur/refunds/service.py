"""Refunding a member card, which depends on both cards and bookings."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.models import Booking
from lentur.bookings.queries import BOOKINGS
from lentur.bookings.upcoming import build_upcoming_filter
from lentur.cards.credits import apply_ledger_entry, lock_member_card
from lentur.cards.desk import DeskTransaction, require_paid, require_unchanged_balance
from lentur.cards.models import CardStatus, LedgerEntry, LedgerReason, MemberCard
from lentur.errors import DomainError
from lentur.payments.models import Payment
from lentur.schedule.models import ClassSession


class CardInUseError(DomainError):
    code = "card_in_use"


class RefundExceedsPriceError(DomainError):
    code = "refund_exceeds_price"


async def list_upcoming_card_bookings(session: AsyncSession, card_id: str) -> Sequence[Booking]:
    bookings = await session.scalars(
        BOOKINGS.where(Booking.member_card_id == card_id, build_upcoming_filter()).order_by(
            ClassSession.starts_at
        )
    )
    return bookings.all()


def calculate_unspent_value(card: MemberCard) -> int:
    """Return the share of the price that the remaining credits stand for."""
    return card.price * min(card.credits_left, card.credits) // card.credits


async def refund_card(
    session: AsyncSession,
    card_id: str,
    *,
    amount: int,
    expected_credits_left: int,
    note: str,
    transaction: DeskTransaction,
) -> None:
    """Pay back `amount` and end the card. `expected_credits_left` is what the admin saw."""
    # A booking takes the same lock before it spends, so none can commit after the check below.
    card = await lock_member_card(session, card_id)
    require_paid(card)
    if bookings := await list_upcoming_card_bookings(session, card.id):
        booking_ids = ", ".join(booking.id for booking in bookings)
        raise CardInUseError(f"Member card {card.id} pays for upcoming bookings {booking_ids}")
    require_unchanged_balance(card, expected_credits_left)
    if not 0 <= amount <= card.price:
        raise RefundExceedsPriceError(f"amount {amount} is outside 0 to {card.price}")

    card.status = CardStatus.REFUNDED
    entry = LedgerEntry(
        credit_change=-card.credits_left,
        reason=LedgerReason.REFUND,
        admin_id=transaction.admin.id,
        note=note,
    )
    apply_ledger_entry(session, card, entry)
    if amount > 0:
        payment = Payment(
            member_card_id=card.id,
            studio_id=transaction.studio_id,
            taken_by_id=transaction.admin.id,
            amount=-amount,
            method=transaction.method,
        )
        session.add(payment)
    await session.flush()
