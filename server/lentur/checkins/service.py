"""Checking bookings in, and undoing that.

Only the booking is locked, because a check-in leaves the spots of its class as they are.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lentur.after_commit import LiveTopic, notify_device
from lentur.auth.models import Account
from lentur.bookings.announcements import publish_ticket_change
from lentur.bookings.models import Booking, BookingStatus
from lentur.bookings.queries import lock_booking
from lentur.checkins.errors import ScanIdReusedError, ScanNotFoundError
from lentur.checkins.models import SCAN_IN_EFFECT, CheckInResult, Scan
from lentur.checkins.schemas import CheckInRequest
from lentur.clock import get_current_time
from lentur.schedule.announcements import publish_roster_change
from lentur.schedule.errors import ClassNotFoundError
from lentur.schedule.models import ClassSession
from lentur.tokens import generate_id

CHECK_IN_LEAD_TIME = timedelta(minutes=60)

LockedBooking = aliased(
    Booking,
    select(Booking)
    .where(Booking.code == bindparam("code"))
    .with_for_update(key_share=True)
    .subquery(),
)
# One row if the trainer teaches the class. It holds the locked booking of the code, or None.
CLASS_AND_BOOKING = (
    select(ClassSession, LockedBooking)
    .outerjoin(LockedBooking, true())
    .where(
        ClassSession.id == bindparam("class_id"), ClassSession.trainer_id == bindparam("trainer_id")
    )
)
INSERT_SCAN = insert(Scan).on_conflict_do_nothing(index_elements=[Scan.id]).returning(Scan.id)


@dataclass(frozen=True)
class CheckInOutcome:
    result: CheckInResult
    checked_in_at: datetime | None
    # None unless the ticket belongs to the class.
    booking: Booking | None


def evaluate_ticket(
    booking: Booking | None, class_session: ClassSession, scanned_at: datetime
) -> CheckInOutcome:
    """The app's `evaluateTicket` applies the same rules to its cached roster."""
    if booking is None:
        return CheckInOutcome(CheckInResult.UNKNOWN_TICKET, None, None)
    if booking.session_id != class_session.id:
        return CheckInOutcome(CheckInResult.WRONG_CLASS, None, None)
    if booking.status is BookingStatus.CANCELLED:
        return CheckInOutcome(CheckInResult.CANCELLED, None, booking)
    if booking.status is BookingStatus.CHECKED_IN:
        return CheckInOutcome(CheckInResult.ALREADY_CHECKED_IN, booking.checked_in_at, booking)
    if scanned_at < class_session.starts_at - CHECK_IN_LEAD_TIME:
        return CheckInOutcome(CheckInResult.TOO_EARLY, None, booking)
    if scanned_at > class_session.ends_at:
        return CheckInOutcome(CheckInResult.TOO_LATE, None, booking)
    return CheckInOutcome(CheckInResult.CHECKED_IN, scanned_at, booking)


async def record_scan(
    session: AsyncSession,
    scan_id: str,
    account: Account,
    class_session: ClassSession,
    outcome: CheckInOutcome,
) -> CheckInOutcome:
    """Store and apply `outcome`, or return the first outcome if `scan_id` is already stored."""
    booking = outcome.booking
    values = {
        "id": scan_id,
        "account_id": account.id,
        "booking_id": booking.id if booking else None,
        "result": outcome.result,
        "checked_in_at": outcome.checked_in_at,
    }
    connection = await session.connection()
    if await connection.scalar(INSERT_SCAN, values) is None:
        return await get_first_outcome(session, scan_id, account)
    if booking is not None and outcome.result is CheckInResult.CHECKED_IN:
        booking.status = BookingStatus.CHECKED_IN
        booking.checked_in_at = outcome.checked_in_at
        booking.checked_in_by_id = account.id
        notify_device(session, booking.device_id, LiveTopic.BOOKINGS)
        publish_roster_change(session, class_session)
    return outcome


async def get_first_outcome(
    session: AsyncSession, scan_id: str, account: Account
) -> CheckInOutcome:
    scan = await session.get_one(Scan, scan_id)
    if scan.account_id != account.id:
        raise ScanIdReusedError(f"scanId {scan_id} was used by another account")
    booking = await session.get(Booking, scan.booking_id) if scan.booking_id else None
    return CheckInOutcome(scan.result, scan.checked_in_at, booking)


async def check_in_ticket(
    session: AsyncSession, trainer: Account, request: CheckInRequest
) -> CheckInOutcome:
    parameters = {"class_id": request.session_id, "trainer_id": trainer.id, "code": request.code}
    row = (await session.execute(CLASS_AND_BOOKING, parameters)).one_or_none()
    if row is None:
        raise ClassNotFoundError(f"The trainer has no class with id {request.session_id}")
    class_session, booking = row
    scanned_at = min(request.scanned_at, get_current_time())
    outcome = evaluate_ticket(booking, class_session, scanned_at)
    return await record_scan(session, request.scan_id, trainer, class_session, outcome)


async def check_in_at_desk(
    session: AsyncSession, admin: Account, booking_id: str
) -> CheckInOutcome:
    """Check in a booking of any class, under the same rules as a scan."""
    booking = await lock_booking(session, booking_id)
    outcome = evaluate_ticket(booking, booking.class_session, get_current_time())
    return await record_scan(session, generate_id(), admin, booking.class_session, outcome)


async def undo_scan(session: AsyncSession, trainer: Account, scan_id: str) -> None:
    """Revert the check-in that `scan_id` made in a class of `trainer`, if it is still in effect."""
    scan = await session.get(Scan, scan_id)
    if scan is not None and scan.booking_id is not None:
        booking = await lock_booking(session, scan.booking_id)
        if booking.class_session.trainer_id == trainer.id:
            # A concurrent undo may have committed while this one waited for the lock.
            await session.refresh(scan)
            if scan.result is CheckInResult.CHECKED_IN and scan.undone_at is None:
                await revert_check_in(session, booking)
            return
    raise ScanNotFoundError(f"No booking of the trainer's classes has scanId {scan_id}")


async def undo_check_in_at_desk(session: AsyncSession, booking_id: str) -> Booking:
    booking = await lock_booking(session, booking_id)
    await revert_check_in(session, booking)
    return booking


async def revert_check_in(session: AsyncSession, booking: Booking) -> None:
    """Return the locked `booking` to confirmed, if it is checked in."""
    if booking.status is not BookingStatus.CHECKED_IN:
        return
    booking.status = BookingStatus.CONFIRMED
    booking.checked_in_at = booking.checked_in_by_id = None
    await session.execute(
        update(Scan)
        .where(Scan.booking_id == booking.id, SCAN_IN_EFFECT)
        .values(undone_at=get_current_time())
        .execution_options(synchronize_session=False)
    )
    publish_ticket_change(session, booking)
