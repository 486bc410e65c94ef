"""Changing a booking's party, extras, card or class."""

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.announcements import (
    notify_client,
    notify_trainer,
    publish_booking_change,
    publish_ticket_change,
    reschedule_reminders,
)
from lentur.bookings.errors import BookingCancelledError, BookingCheckedInError
from lentur.bookings.models import Booking, BookingStatus
from lentur.bookings.orders import apply_order
from lentur.bookings.queries import lock_booking_with_classes
from lentur.bookings.schemas import BookingOrder, ServiceRequest
from lentur.cards.models import LedgerReason
from lentur.devices.models import Device
from lentur.schedule.announcements import publish_class_change
from lentur.schedule.service import require_not_started, require_scheduled
from lentur.waitlist.offers import update_offers


async def change_booking(
    session: AsyncSession, booking_id: str, order: BookingOrder, device: Device | None
) -> Booking:
    """Replace the order of a confirmed booking. The desk passes no `device`.

    Within its class a booking keeps its booked prices; a move takes the current ones.
    """
    booking, classes = await lock_booking_with_classes(
        session, booking_id, device, [order.session_id]
    )
    source_class, target_class = booking.class_session, classes[order.session_id]
    require_not_cancelled(booking)
    require_not_checked_in(booking)
    require_not_started(source_class)
    require_scheduled(target_class)
    require_not_started(target_class)
    previous_order = build_current_order(booking)

    source_class.booked_count -= booking.party_size
    is_move = target_class is not source_class
    if is_move:
        notify_trainer(session, "trainer_booking_cancelled", booking, source_class)
        publish_class_change(session, source_class)
        booking.class_session = target_class
        booking.class_price = target_class.price
        booking.services = []
    await apply_order(session, booking, order, device, LedgerReason.BOOKING_CHANGE)

    # A retry of a change that already succeeded notifies nobody.
    if build_current_order(booking) != previous_order:
        publish_booking_change(session, booking)
        notify_client(session, "booking_changed", booking)
        trainer_kind = "trainer_new_booking" if is_move else "trainer_booking_changed"
        notify_trainer(session, trainer_kind, booking, target_class)
    if is_move:
        await reschedule_reminders(session, [booking])
    await update_offers(session, source_class)
    return booking


async def set_booking_card(session: AsyncSession, booking_id: str, card_id: str | None) -> Booking:
    """Apply or remove a member card at the desk, also after the check-in."""
    booking, _ = await lock_booking_with_classes(session, booking_id, None)
    require_not_cancelled(booking)
    order = build_current_order(booking).model_copy(update={"member_card_id": card_id})
    booking.class_session.booked_count -= booking.party_size
    await apply_order(session, booking, order, None, LedgerReason.BOOKING_CHANGE)
    publish_ticket_change(session, booking)
    return booking


def build_current_order(booking: Booking) -> BookingOrder:
    return BookingOrder(
        session_id=booking.session_id,
        party_size=booking.party_size,
        guest_names=booking.guest_names,
        services=[ServiceRequest.model_validate(line) for line in booking.services],
        member_card_id=booking.member_card_id,
    )


def require_not_cancelled(booking: Booking) -> None:
    if booking.status is BookingStatus.CANCELLED:
        raise BookingCancelledError(f"Booking {booking.id} is cancelled")


def require_not_checked_in(booking: Booking) -> None:
    if booking.status is BookingStatus.CHECKED_IN:
        raise BookingCheckedInError(f"Booking {booking.id} is already checked in")
