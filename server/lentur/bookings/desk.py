"""The front desk's view of bookings: who attends a class, and what is owed either way."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.creation import create_desk_booking
from lentur.bookings.models import Booking, BookingStatus
from lentur.bookings.queries import BOOKINGS
from lentur.bookings.schemas import DeskBookingRequest
from lentur.clock import get_current_time
from lentur.idempotency import hash_request
from lentur.schedule.models import ClassSession
from lentur.schedule.service import has_ended, lock_class

REFUND_REMINDER_PERIOD = timedelta(days=14)
MAX_LISTED_REFUND_COUNT = 20


@dataclass(frozen=True)
class Attendance:
    """The counts are people, not bookings."""

    booked_count: int
    checked_in_count: int
    no_show_count: int
    amount_to_collect: int


def is_no_show(booking: Booking) -> bool:
    return booking.status is BookingStatus.CONFIRMED and has_ended(booking.class_session)


def summarize_attendance(bookings: Iterable[Booking]) -> Attendance:
    active = [booking for booking in bookings if booking.status is not BookingStatus.CANCELLED]
    return Attendance(
        booked_count=sum(booking.party_size for booking in active),
        checked_in_count=sum(
            booking.party_size for booking in active if booking.status is BookingStatus.CHECKED_IN
        ),
        no_show_count=sum(booking.party_size for booking in active if is_no_show(booking)),
        amount_to_collect=sum(max(booking.amount_due, 0) for booking in active),
    )


async def list_class_bookings(
    session: AsyncSession, class_ids: Collection[str]
) -> defaultdict[str, list[Booking]]:
    """Return the bookings by class id, in name order with the cancelled ones last."""
    bookings = await session.scalars(
        BOOKINGS.where(Booking.session_id.in_(class_ids)).order_by(
            Booking.status == BookingStatus.CANCELLED, Booking.name, Booking.id
        )
    )
    bookings_by_class_id = defaultdict(list)
    for booking in bookings:
        bookings_by_class_id[booking.session_id].append(booking)
    return bookings_by_class_id


async def list_overpaid_bookings(
    session: AsyncSession, studio_ids: Collection[str]
) -> Sequence[Booking]:
    """Return the bookings of recent and upcoming classes for which a refund is owed."""
    class_ids = select(ClassSession.id).where(
        ClassSession.studio_id.in_(studio_ids),
        ClassSession.starts_at > get_current_time() - REFUND_REMINDER_PERIOD,
    )
    bookings = await session.scalars(
        BOOKINGS.where(
            # With a join in place of the array, PostgreSQL scans the bookings of all years.
            Booking.session_id == any_(func.array(class_ids.correlate(None).scalar_subquery())),
            Booking.paid_amount > 0,
            or_(Booking.status == BookingStatus.CANCELLED, Booking.paid_amount > Booking.total),
        )
        .order_by(ClassSession.starts_at)
        .limit(MAX_LISTED_REFUND_COUNT)
    )
    return bookings.all()


async def find_submitted_booking(
    session: AsyncSession, request: DeskBookingRequest, idempotency_key: str
) -> Booking | None:
    """Lock the class, which waits for a concurrent submission, and return the booking it made."""
    await lock_class(session, request.session_id)
    return await session.scalar(
        select(Booking).where(
            Booking.session_id == request.session_id,
            Booking.idempotency_key == idempotency_key,
            Booking.request_hash == hash_request(request),
            Booking.status != BookingStatus.CANCELLED,
        )
    )


async def submit_desk_booking(
    session: AsyncSession, request: DeskBookingRequest, idempotency_key: str
) -> Booking:
    """Book once for each `idempotency_key` and `request`.

    The same key with another request is a new booking: the desk went back and typed the next one.
    """
    booking = await find_submitted_booking(session, request, idempotency_key)
    if booking is None:
        booking = await create_desk_booking(session, request)
        booking.idempotency_key = idempotency_key
        booking.request_hash = hash_request(request)
    return booking
