"""What moving a class does to the check-ins that it already has."""

from collections.abc import Collection

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.queries import lock_active_bookings
from lentur.checkins.service import CHECK_IN_LEAD_TIME, revert_check_in
from lentur.schedule.models import ClassSession


async def revert_early_check_ins(session: AsyncSession, classes: Collection[ClassSession]) -> None:
    """Revert the check-ins that precede the new check-in window of the locked `classes`."""
    for booking in await lock_active_bookings(session, classes):
        window_start = booking.class_session.starts_at - CHECK_IN_LEAD_TIME
        if booking.checked_in_at is not None and booking.checked_in_at < window_start:
            await revert_check_in(session, booking)
