"""Erasing a client. Amounts, party sizes and attendance stay, as anonymous totals."""

from collections.abc import Collection

from sqlalchemy import delete, or_, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.bookings.announcements import publish_ticket_change
from lentur.bookings.cancellation import cancel_booking
from lentur.bookings.models import Booking, BookingTransfer
from lentur.cards.credits import lock_member_cards
from lentur.cards.erasure import ERASED_OWNER_NAME, erase_member_cards
from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.inbox.models import Message, Thread, Upload
from lentur.inbox.storage import delete_media
from lentur.inbox.threads import publish_inbox_change
from lentur.notifications.models import Notification, PushToken
from lentur.privacy.models import DeletionRequest
from lentur.privacy.records import ClientRecords, ClientScope, find_client_records
from lentur.restore.codes import delete_restore_codes
from lentur.schedule.service import lock_classes
from lentur.settings import Settings
from lentur.waitlist.models import WaitlistEntry
from lentur.waitlist.service import leave_waitlist


async def erase_client(session: AsyncSession, settings: Settings, scope: ClientScope) -> None:
    """Erase everything in `scope`. Repeating it changes nothing."""
    await lock_devices(session, scope.device_ids)
    # A restore locks its code before any class, booking or card, so this does too.
    await delete_restore_codes(session, scope.device_ids, scope.emails)
    records = await lock_client_records(session, scope)
    # Leaving first keeps the freed spots from being offered to the same client.
    for entry in records.open_waitlist_entries:
        await leave_waitlist(session, entry.id, None)
    for booking in records.upcoming_bookings:
        await cancel_booking(session, booking.id, None)

    anonymize_bookings(session, records.bookings)
    await erase_member_cards(session, records.cards, scope.device_ids)
    entry_ids = [entry.id for entry in records.waitlist_entries]
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.id.in_(entry_ids)))
    media_ids = await delete_threads(session, records.threads)
    await delete_notifications(session, scope, records)
    await anonymize_devices(session, scope.device_ids)
    publish_inbox_change(session)
    # Last, because files cannot be rolled back. A failure here rolls back the rows.
    await delete_media(settings, media_ids)


async def lock_devices(session: AsyncSession, device_ids: Collection[str]) -> None:
    """Wait for the devices' running writes, and hold back new ones."""
    statement = select(Device.id).where(Device.id.in_(device_ids)).order_by(Device.id)
    await session.execute(statement.with_for_update(key_share=True))


async def lock_client_records(session: AsyncSession, scope: ClientScope) -> ClientRecords:
    """Take the locks in the order of every other transaction: classes, bookings, cards."""
    records = await find_client_records(session, scope)
    class_ids = {booking.session_id for booking in records.upcoming_bookings}
    class_ids.update(entry.session_id for entry in records.open_waitlist_entries)
    await lock_classes(session, class_ids)
    await session.execute(
        select(Booking.id)
        .where(Booking.id.in_([booking.id for booking in records.bookings]))
        .order_by(Booking.id)
        .with_for_update(key_share=True)
    )
    paying_card_ids = [booking.member_card_id for booking in records.upcoming_bookings]
    await lock_member_cards(session, [*paying_card_ids, *(card.id for card in records.cards)])
    # A restore may have moved records to another device while this waited for the locks.
    return await find_client_records(session, scope)


def anonymize_bookings(session: AsyncSession, bookings: Collection[Booking]) -> None:
    for booking in bookings:
        booking.name = ERASED_OWNER_NAME
        booking.phone = booking.email = booking.request_hash = None
        booking.guest_names = []
        publish_ticket_change(session, booking)


async def delete_threads(session: AsyncSession, threads: Collection[Thread]) -> list[str]:
    """Delete threads with their messages and uploads, and return the ids of their media."""
    thread_ids = [thread.id for thread in threads]
    await session.execute(select(Thread.id).where(Thread.id.in_(thread_ids)).with_for_update())
    media_ids = await session.scalars(
        union_all(
            select(Message.id).where(Message.thread_id.in_(thread_ids), Message.text.is_(None)),
            select(Upload.id).where(Upload.thread_id.in_(thread_ids)),
        )
    )
    await session.execute(delete(Thread).where(Thread.id.in_(thread_ids)))
    return list(media_ids)


async def delete_notifications(
    session: AsyncSession, scope: ClientScope, records: ClientRecords
) -> None:
    """Also delete the trainers' pushes about the client, and those that the erasure queued."""
    await session.execute(
        delete(Notification).where(
            or_(
                Notification.device_id.in_(scope.device_ids),
                Notification.subject_id.in_(records.ids),
                # A trainer or an admin can be a client under the same email.
                Notification.email.in_(scope.emails) & Notification.account_id.is_(None),
            )
        )
    )


async def anonymize_devices(session: AsyncSession, device_ids: Collection[str]) -> None:
    """Keep only the token's hash, so that the phone's next request gets `client_erased`."""
    await session.execute(delete(PushToken).where(PushToken.device_id.in_(device_ids)))
    await session.execute(delete(DeletionRequest).where(DeletionRequest.device_id.in_(device_ids)))
    await session.execute(
        delete(BookingTransfer).where(BookingTransfer.former_device_id.in_(device_ids))
    )
    await session.execute(
        update(Device)
        .where(Device.id.in_(device_ids), Device.erased_at.is_(None))
        .values(reported_id="", erased_at=get_current_time())
    )
    for device_id in device_ids:
        notify_device(session, device_id, LiveTopic.INBOX)
