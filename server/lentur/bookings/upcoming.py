"""The definition of an upcoming booking."""

from sqlalchemy import ColumnElement, and_

from lentur.bookings.models import Booking, BookingStatus
from lentur.clock import get_current_time
from lentur.schedule.models import ClassSession


def build_upcoming_filter() -> ColumnElement[bool]:
    """Match bookings that are not cancelled and whose joined class has not ended."""
    return and_(
        Booking.status != BookingStatus.CANCELLED, ClassSession.ends_at > get_current_time()
    )
