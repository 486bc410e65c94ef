"""What a trainer reads about their classes, and the payments that they take."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.bookings.errors import BookingNotFoundError
from lentur.bookings.models import Booking, BookingStatus, ServiceLine, calculate_amount_due
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import lock_booking
from lentur.checkins.models import SCAN_IN_EFFECT, Scan
from lentur.checkins.schemas import (
    PaymentRequest,
    RosterBooking,
    RosterClass,
    RosterResponse,
    RosterWaitlistEntry,
)
from lentur.clock import get_current_date, get_current_time
from lentur.payments.models import PaymentMethod
from lentur.schedule.models import ClassSession
from lentur.schedule.schemas import ClassSessionResponse
from lentur.schedule.service import CLASSES
from lentur.studios.schemas import StudioResponse
from lentur.waitlist.offers import list_open_entries

ROSTER_HORIZON = timedelta(days=7)
# Widens the query so that it holds the first and last day in every timezone.
TIMEZONE_MARGIN = timedelta(days=2)


async def list_roster_classes(
    session: AsyncSession, trainer: Account, first_day: date, last_day: date
) -> list[ClassSession]:
    """Return the classes from `first_day` to `last_day` that are within the roster's horizon."""
    now = get_current_time()
    classes = await session.scalars(
        CLASSES.where(
            ClassSession.trainer_id == trainer.id,
            ClassSession.starts_at.between(
                now - TIMEZONE_MARGIN, now + ROSTER_HORIZON + TIMEZONE_MARGIN
            ),
        ).order_by(ClassSession.starts_at, ClassSession.id)
    )

    def is_in_range(class_session: ClassSession) -> bool:
        today = get_current_date(class_session.studio.zone)
        day = class_session.local_date
        return today <= day <= today + ROSTER_HORIZON and first_day <= day <= last_day

    return list(filter(is_in_range, classes))


async def list_bookings_by_class(
    session: AsyncSession, class_ids: Collection[str]
) -> dict[str, list[RosterBooking]]:
    """Read plain rows: a week holds hundreds of bookings, and ORM objects are slow to build."""
    connection = await session.connection()
    is_listed = Booking.session_id.in_(class_ids)
    lines = await connection.execute(
        select(ServiceLine).join(Booking).where(is_listed).order_by(ServiceLine.name)
    )
    lines_by_booking = defaultdict(list)
    for line in map(dict, lines.mappings()):
        lines_by_booking[line["booking_id"]].append(line)

    rows = await connection.execute(
        select(Booking, Scan.id.label("scan_id"))
        .outerjoin(Scan, and_(Scan.booking_id == Booking.id, SCAN_IN_EFFECT))
        .where(is_listed)
        .order_by(Booking.name, Booking.id)
    )
    bookings_by_class = defaultdict(list)
    for row in map(dict, rows.mappings()):
        row["services"] = lines_by_booking[row["id"]]
        row["amount_due"] = calculate_amount_due(row["status"], row["total"], row["paid_amount"])
        bookings_by_class[row["session_id"]].append(RosterBooking.model_validate(row))
    return bookings_by_class


async def list_waitlist_by_class(
    session: AsyncSession, class_ids: Collection[str]
) -> dict[str, list[RosterWaitlistEntry]]:
    entries_by_class = defaultdict(list)
    for entry in await list_open_entries(session, *class_ids):
        entries_by_class[entry.session_id].append(RosterWaitlistEntry.model_validate(entry))
    return entries_by_class


def build_roster_class(
    class_session: ClassSession, bookings: list[RosterBooking], waitlist: list[RosterWaitlistEntry]
) -> RosterClass:
    return RosterClass(
        **dict(ClassSessionResponse.model_validate(class_session)),
        studio=StudioResponse.model_validate(class_session.studio),
        checked_in_count=sum(
            booking.party_size for booking in bookings if booking.status is BookingStatus.CHECKED_IN
        ),
        bookings=bookings,
        waitlist=waitlist,
    )


async def build_roster(
    session: AsyncSession, trainer: Account, first_day: date, last_day: date
) -> RosterResponse:
    generated_at = get_current_time()
    classes = await list_roster_classes(session, trainer, first_day, last_day)
    class_ids = [class_session.id for class_session in classes]
    bookings = await list_bookings_by_class(session, class_ids)
    waitlists = await list_waitlist_by_class(session, class_ids)
    return RosterResponse(
        generated_at=generated_at,
        classes=[
            build_roster_class(item, bookings.get(item.id, []), waitlists.get(item.id, []))
            for item in classes
        ],
    )


async def record_trainer_payment(
    session: AsyncSession, trainer: Account, booking_id: str, request: PaymentRequest
) -> Booking:
    booking = await lock_booking(session, booking_id)
    if booking.class_session.trainer_id != trainer.id:
        raise BookingNotFoundError(f"No booking has id {booking_id}")
    await record_payment(
        session,
        booking,
        amount=request.amount,
        method=PaymentMethod(request.method),
        taken_by=trainer,
        expected_amount_due=request.expected_amount_due,
    )
    return booking
