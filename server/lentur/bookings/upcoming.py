"""The definition of an upcoming booking."""

from sqlalchemy import ColumnElement, and_, func

from lentur.bookings.models import Booking, BookingStatus
from lentur.clock import get_current_time
from lentur.schedule.models import ClassSession


def build_upcoming_filter() -> ColumnElement[bool]:
    """Match bookings that are not cancelled and whose joined class has not ended."""
    # The arguments are years, months, weeks, days, hours and minutes.
    duration = func.make_interval(0, 0, 0, 0, 0, ClassSession.duration_min)
    ends_at = ClassSession.starts_at + duration
    return and_(Booking.status != BookingStatus.CANCELLED, ends_at > get_current_time())
