"""The definition of an upcoming booking."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, literal

from lentur.bookings.models import Booking, BookingStatus
from lentur.clock import get_current_time
from lentur.schedule.models import ClassSession


def build_upcoming_filter() -> ColumnElement[bool]:
    """Match bookings that are not cancelled and whose joined class has not ended."""
    ends_at = ClassSession.starts_at + literal(timedelta(minutes=1)) * ClassSession.duration_min
    return and_(Booking.status != BookingStatus.CANCELLED, ends_at > get_current_time())
