"""Moving what belongs to an email address to a device."""

from collections.abc import Sequence

from sqlalchemy import Select, or_, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.bookings.announcements import schedule_reminder
from lentur.bookings.models import Booking, BookingTransfer
from lentur.bookings.queries import BOOKINGS
from lentur.bookings.upcoming import build_upcoming_filter
from lentur.cards.models import MemberCard
from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.notifications.outbox import readdress_pending_notifications
from lentur.restore.schemas import RestoreResponse
from lentur.schedule.models import ClassSession
from lentur.schedule.service import lock_classes
from lentur.waitlist.models import OPEN_STATUSES, WaitlistEntry

Record = Booking | MemberCard | WaitlistEntry


def select_cards(email: str) -> Select[MemberCard]:
    return select(MemberCard).where(MemberCard.owner_email == email)


def select_bookings(email: str) -> Select[Booking]:
    return BOOKINGS.where(Booking.email == email, build_upcoming_filter())


def select_waitlist_entries(email: str) -> Select[WaitlistEntry]:
    return (
        select(WaitlistEntry)
        .join(WaitlistEntry.class_session)
        .where(
            WaitlistEntry.email == email,
            WaitlistEntry.status.in_(OPEN_STATUSES),
            ClassSession.starts_at > get_current_time(),
        )
    )


async def has_restorable_records(session: AsyncSession, email: str) -> bool:
    statements = (select_cards(email), select_bookings(email), select_waitlist_entries(email))
    return bool(await session.scalar(select(or_(*(query.exists() for query in statements)))))


async def transfer_records(session: AsyncSession, email: str, device: Device) -> RestoreResponse:
    """Move the cards, upcoming bookings and open waitlist entries of `email` to `device`."""
    class_ids = await session.scalars(
        union(
            select_bookings(email).with_only_columns(Booking.session_id),
            select_waitlist_entries(email).with_only_columns(WaitlistEntry.session_id),
        )
    )
    classes = await lock_classes(session, class_ids.all())
    entry_query = select_waitlist_entries(email).where(WaitlistEntry.session_id.in_(classes))
    entries = (await session.scalars(entry_query)).all()
    booking_query = (
        select_bookings(email).order_by(Booking.id).with_for_update(of=Booking, key_share=True)
    )
    bookings = (await session.scalars(booking_query)).all()
    card_query = select_cards(email).order_by(MemberCard.id).with_for_update(key_share=True)
    cards = (await session.scalars(card_query)).all()

    await move_records(session, entries, device, LiveTopic.WAITLIST)
    await move_bookings(session, bookings, device)
    await move_records(session, cards, device, LiveTopic.CARDS)
    await session.flush()
    return RestoreResponse(
        card_count=len(cards), booking_count=len(bookings), waitlist_entry_count=len(entries)
    )


async def move_bookings(session: AsyncSession, bookings: Sequence[Booking], device: Device) -> None:
    desk_bookings = [booking for booking in bookings if booking.device_id is None]
    transfers = [
        {"former_device_id": booking.device_id, "booking_id": booking.id}
        for booking in bookings
        if booking.device_id not in (None, device.id)
    ]
    if transfers:
        await session.execute(insert(BookingTransfer).on_conflict_do_nothing(), transfers)
    await move_records(session, bookings, device, LiveTopic.BOOKINGS)
    # A desk booking has had no phone to remind.
    for booking in desk_bookings:
        schedule_reminder(session, booking)


async def move_records(
    session: AsyncSession, records: Sequence[Record], device: Device, topic: LiveTopic
) -> None:
    for record in records:
        notify_device(session, record.device_id, topic)
        notify_device(session, device.id, topic)
        record.device_id = device.id
    await readdress_pending_notifications(session, [record.id for record in records], device.id)
