"""The notifications and live events that bookings cause."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.bookings.models import Booking
from lentur.clock import get_current_time
from lentur.notifications.models import Channel
from lentur.notifications.outbox import (
    Recipient,
    discard_pending_notifications,
    queue_notification,
)
from lentur.schedule.announcements import (
    build_class_context,
    publish_class_change,
    publish_roster_change,
)
from lentur.schedule.models import ClassSession

REMINDER_KIND = "class_reminder"
REMINDER_LEAD_TIME = timedelta(hours=2)


def publish_ticket_change(session: AsyncSession, booking: Booking) -> None:
    """Refresh the client's ticket and the trainer's roster."""
    notify_device(session, booking.device_id, LiveTopic.BOOKINGS)
    publish_roster_change(session, booking.class_session)


def publish_booking_change(session: AsyncSession, booking: Booking) -> None:
    """Refresh the ticket, the roster and the spot count on the schedule."""
    publish_ticket_change(session, booking)
    publish_class_change(session, booking.class_session)


def notify_client(
    session: AsyncSession, kind: str, booking: Booking, **extra_context: object
) -> None:
    """Send the client a push and an email, unless the class has ended by then."""
    context = {
        **build_class_context(booking.class_session),
        "booking_id": booking.id,
        "code": booking.code,
        "name": booking.name,
        "party_size": booking.party_size,
        "services": [{"name": line.name, "qty": line.qty} for line in booking.services],
        "credits_used": booking.credits_used,
        "amount_due": booking.amount_due,
        **extra_context,
    }
    queue_notification(
        session,
        kind,
        Recipient(device_id=booking.device_id, email=booking.email),
        subject_id=booking.id,
        context=context,
        expires_at=booking.class_session.ends_at,
    )


def notify_trainer(
    session: AsyncSession, kind: str, booking: Booking, class_session: ClassSession
) -> None:
    context = {
        **build_class_context(class_session),
        "name": booking.name,
        "party_size": booking.party_size,
    }
    queue_notification(
        session,
        kind,
        Recipient(account_id=class_session.trainer_id),
        subject_id=booking.id,
        context=context,
        expires_at=class_session.ends_at,
    )


def schedule_reminder(session: AsyncSession, booking: Booking) -> None:
    class_session = booking.class_session
    due_at = class_session.starts_at - REMINDER_LEAD_TIME
    if due_at >= get_current_time():
        queue_notification(
            session,
            REMINDER_KIND,
            Recipient(device_id=booking.device_id),
            channels=[Channel.PUSH],
            subject_id=booking.id,
            context={**build_class_context(class_session), "booking_id": booking.id},
            due_at=due_at,
            expires_at=class_session.starts_at,
        )


async def discard_reminders(session: AsyncSession, bookings: Collection[Booking]) -> None:
    await discard_pending_notifications(
        session, REMINDER_KIND, [booking.id for booking in bookings]
    )


async def reschedule_reminders(session: AsyncSession, bookings: Collection[Booking]) -> None:
    await discard_reminders(session, bookings)
    for booking in bookings:
        schedule_reminder(session, booking)
