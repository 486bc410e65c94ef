"""Whether the desk is offered a booking's check-in."""

from lentur.bookings.models import Booking
from lentur.checkins.models import CheckInResult
from lentur.checkins.service import evaluate_ticket
from lentur.clock import get_current_time


def is_check_in_open(booking: Booking) -> bool:
    outcome = evaluate_ticket(booking, booking.class_session, get_current_time())
    return outcome.result is CheckInResult.CHECKED_IN
