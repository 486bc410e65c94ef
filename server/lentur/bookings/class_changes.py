"""What happens to bookings when the studio cancels or edits their class.

The caller holds the locks of the classes and has already changed them.
"""

from collections.abc import Collection, Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.announcements import (
    notify_client,
    publish_ticket_change,
    reschedule_reminders,
)
from lentur.bookings.cancellation import release_bookings
from lentur.bookings.models import CancelledBy
from lentur.bookings.queries import lock_active_bookings
from lentur.schedule.models import ClassSession
from lentur.waitlist.offers import cancel_waitlist, update_offers


async def cancel_class_bookings(session: AsyncSession, classes: Collection[ClassSession]) -> None:
    """Cancel the bookings and waitlists of cancelled `classes`, and tell their clients."""
    bookings = await lock_active_bookings(session, classes)
    await release_bookings(session, bookings, CancelledBy.STUDIO)
    for booking in bookings:
        notify_client(session, "class_cancelled", booking)
    for class_session in classes:
        await cancel_waitlist(session, class_session)


async def announce_class_edits(
    session: AsyncSession,
    classes: Collection[ClassSession],
    *,
    previous_start_by_class_id: Mapping[str, datetime],
    notified_class_ids: Collection[str],
) -> None:
    """Refresh the tickets, reminders and offers of edited `classes`.

    Clients of a class whose start changed are told that it moved. Clients of the other
    `notified_class_ids` are told that it changed, such as to a substitute trainer.
    """
    bookings = await lock_active_bookings(session, classes)
    for booking in bookings:
        publish_ticket_change(session, booking)
        previous_start = previous_start_by_class_id[booking.session_id]
        if previous_start != booking.class_session.starts_at:
            notify_client(
                session, "class_moved", booking, previous_starts_at=previous_start.isoformat()
            )
        elif booking.session_id in notified_class_ids:
            notify_client(session, "class_changed", booking)
    await reschedule_reminders(session, bookings)
    for class_session in classes:
        await update_offers(session, class_session)
