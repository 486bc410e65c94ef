"""Reading and locking bookings."""

from collections.abc import Collection, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from lentur.bookings.errors import BookingChangedError, BookingNotFoundError
from lentur.bookings.models import Booking, BookingStatus, BookingTransfer
from lentur.devices.models import Device
from lentur.pagination import Cursor, Page, fetch_page
from lentur.schedule.models import ClassSession
from lentur.schedule.service import lock_classes

MAX_MOVED_BOOKING_COUNT = 200

# Bookings with their services, class, studio and trainer.
BOOKINGS = (
    select(Booking)
    .join(Booking.class_session)
    .options(
        selectinload(Booking.services),
        contains_eager(Booking.class_session).options(
            joinedload(ClassSession.studio), joinedload(ClassSession.trainer)
        ),
    )
)


async def get_booking(
    session: AsyncSession, booking_id: str, device: Device | None = None
) -> Booking:
    """Return a booking of `device`, or any booking if no `device` is given."""
    statement = BOOKINGS.where(Booking.id == booking_id).execution_options(populate_existing=True)
    booking = await session.scalar(statement)
    if booking is None or (device is not None and booking.device_id != device.id):
        raise BookingNotFoundError(f"No booking has id {booking_id}")
    return booking


async def lock_booking(
    session: AsyncSession, booking_id: str, device: Device | None = None
) -> Booking:
    """Lock a booking without its class, for changes that leave the spots as they are."""
    await session.execute(
        select(Booking.id).where(Booking.id == booking_id).with_for_update(key_share=True)
    )
    return await get_booking(session, booking_id, device)


async def lock_booking_with_classes(
    session: AsyncSession,
    booking_id: str,
    device: Device | None,
    other_class_ids: Collection[str] = (),
) -> tuple[Booking, dict[str, ClassSession]]:
    """Lock the booking's class and `other_class_ids`, then the booking."""
    booking = await get_booking(session, booking_id, device)
    classes = await lock_classes(session, {booking.session_id, *other_class_ids})
    booking = await lock_booking(session, booking_id, device)
    if booking.session_id not in classes:
        raise BookingChangedError(f"Booking {booking_id} was moved concurrently; retry")
    return booking, classes


async def lock_active_bookings(
    session: AsyncSession, classes: Collection[ClassSession]
) -> Sequence[Booking]:
    """Lock the bookings that are not cancelled. The caller holds the locks of `classes`."""
    bookings = await session.scalars(
        BOOKINGS.where(
            Booking.session_id.in_([class_session.id for class_session in classes]),
            Booking.status != BookingStatus.CANCELLED,
        )
        .order_by(Booking.id)
        .with_for_update(of=Booking, key_share=True)
        .execution_options(populate_existing=True)
    )
    return bookings.all()


async def list_device_bookings(
    session: AsyncSession, device: Device, cursor: Cursor | None
) -> Page[Booking]:
    return await fetch_page(
        session,
        BOOKINGS.where(Booking.device_id == device.id),
        sort_columns=(ClassSession.starts_at, Booking.id),
        get_sort_key=lambda booking: (booking.class_session.starts_at, booking.id),
        cursor=cursor,
    )


async def list_moved_booking_ids(session: AsyncSession, device: Device) -> Sequence[str]:
    booking_ids = await session.scalars(
        select(BookingTransfer.booking_id)
        .join(Booking)
        .where(
            BookingTransfer.former_device_id == device.id,
            Booking.device_id.is_distinct_from(device.id),
        )
        .order_by(BookingTransfer.created_at.desc())
        .limit(MAX_MOVED_BOOKING_COUNT)
    )
    return booking_ids.all()
