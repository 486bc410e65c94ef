"""Cancelling bookings, by the client or by the studio."""

from collections.abc import Collection

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.announcements import (
    discard_reminders,
    notify_client,
    notify_trainer,
    publish_booking_change,
)
from lentur.bookings.changes import require_not_checked_in
from lentur.bookings.models import Booking, BookingStatus, CancelledBy
from lentur.bookings.orders import record_credit_change
from lentur.bookings.queries import lock_booking_with_classes
from lentur.cards.credits import extend_for_returned_credits, lock_member_cards
from lentur.cards.models import LedgerReason
from lentur.devices.models import Device
from lentur.schedule.service import require_not_started
from lentur.waitlist.offers import update_offers


async def cancel_booking(session: AsyncSession, booking_id: str, device: Device | None) -> Booking:
    """Cancel idempotently. The desk passes no `device`, and may cancel after the start."""
    booking, _ = await lock_booking_with_classes(session, booking_id, device)
    if booking.status is BookingStatus.CANCELLED:
        return booking
    require_not_checked_in(booking)
    if device is None:
        await release_bookings(session, [booking], CancelledBy.STUDIO)
        notify_client(session, "booking_cancelled", booking)
    else:
        require_not_started(booking.class_session)
        await release_bookings(session, [booking], CancelledBy.CLIENT)
    notify_trainer(session, "trainer_booking_cancelled", booking, booking.class_session)
    await update_offers(session, booking.class_session)
    return booking


async def release_bookings(
    session: AsyncSession, bookings: Collection[Booking], cancelled_by: CancelledBy
) -> None:
    """Mark locked `bookings` of locked classes cancelled, and return their spots and credits."""
    cards = await lock_member_cards(session, [booking.member_card_id for booking in bookings])
    for booking in bookings:
        booking.status = BookingStatus.CANCELLED
        booking.cancelled_by = cancelled_by
        booking.checked_in_at = booking.checked_in_by_id = None
        booking.class_session.booked_count -= booking.party_size
        publish_booking_change(session, booking)
        if booking.member_card_id is not None and booking.credits_used > 0:
            card = cards[booking.member_card_id]
            record_credit_change(
                session, card, booking, booking.credits_used, LedgerReason.CANCELLATION
            )
            if cancelled_by is CancelledBy.STUDIO:
                extend_for_returned_credits(card)
    await discard_reminders(session, bookings)
