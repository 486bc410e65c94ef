"""Recording the money taken or refunded for a booking."""

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.bookings.announcements import publish_ticket_change
from lentur.bookings.errors import (
    AmountDueChangedError,
    PaymentExceedsAmountDueError,
    RefundExceedsPaymentsError,
)
from lentur.bookings.models import Booking
from lentur.payments.models import Payment, PaymentMethod


async def record_payment(
    session: AsyncSession,
    booking: Booking,
    *,
    amount: int,
    method: PaymentMethod,
    taken_by: Account,
    expected_amount_due: int,
) -> Payment:
    """Record a payment on the locked `booking`, or a refund if `amount` is negative.

    `expected_amount_due` is what the person saw, so a repeated submission is refused instead
    of being counted twice.
    """
    amount_due = booking.amount_due
    if expected_amount_due != amount_due:
        raise AmountDueChangedError(f"The amount due is now {amount_due}", amount_due=amount_due)
    if amount > max(amount_due, 0):
        raise PaymentExceedsAmountDueError(
            f"amount {amount} exceeds the amount due, {amount_due}", amount_due=amount_due
        )
    if -amount > booking.paid_amount:
        raise RefundExceedsPaymentsError(
            f"A refund of {-amount} exceeds the payments of {booking.paid_amount}"
        )
    payment = Payment(
        booking_id=booking.id,
        studio_id=booking.class_session.studio_id,
        taken_by_id=taken_by.id,
        amount=amount,
        method=method,
    )
    session.add(payment)
    booking.paid_amount += amount
    await session.flush()
    publish_ticket_change(session, booking)
    return payment
