"""Creating bookings, from the app and at the desk."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.announcements import (
    notify_client,
    notify_trainer,
    publish_booking_change,
    schedule_reminder,
)
from lentur.bookings.models import (
    IDEMPOTENCY_CONSTRAINT_NAME,
    Booking,
)
from lentur.bookings.orders import apply_order
from lentur.bookings.queries import get_booking
from lentur.bookings.schemas import BookingRequest, DeskBookingRequest
from lentur.cards.models import LedgerReason
from lentur.devices.models import Device
from lentur.errors import IdempotencyKeyReusedError
from lentur.idempotency import hash_request
from lentur.notifications.outbox import batch_notifications
from lentur.schedule.models import ClassSession
from lentur.schedule.service import (
    lock_class,
    require_not_ended,
    require_not_started,
    require_scheduled,
)
from lentur.waitlist.offers import accept_offer, update_offers

REQUEST_BY_KEY = select(Booking.id, Booking.request_hash).where(
    Booking.origin_device_id == bindparam("device_id"),
    Booking.idempotency_key == bindparam("idempotency_key"),
)


@dataclass(frozen=True)
class BookingResult:
    booking: Booking
    is_replay: bool


async def create_client_booking(
    session: AsyncSession, device: Device, request: BookingRequest, idempotency_key: str
) -> BookingResult:
    request_hash = hash_request(request)
    # The lock also serializes concurrent replays, which name the same class.
    class_session = await lock_class(session, request.session_id)
    parameters = {"device_id": device.id, "idempotency_key": idempotency_key}
    connection = await session.connection()
    earlier_request = (await connection.execute(REQUEST_BY_KEY, parameters)).one_or_none()
    if earlier_request is not None:
        if earlier_request.request_hash != request_hash:
            raise IdempotencyKeyReusedError
        return BookingResult(await get_booking(session, earlier_request.id, device), is_replay=True)

    require_scheduled(class_session)
    require_not_started(class_session)
    if request.offer_id is not None:
        await accept_offer(session, class_session, device.id, request.offer_id)

    booking = build_booking(class_session, request)
    booking.device_id = booking.origin_device_id = device.id
    booking.idempotency_key = idempotency_key
    booking.request_hash = request_hash
    try:
        await apply_order(session, booking, request, device, LedgerReason.BOOKING)
    except IntegrityError as error:
        # A concurrent request used the key for another class.
        if IDEMPOTENCY_CONSTRAINT_NAME in str(error.orig):
            raise IdempotencyKeyReusedError from error
        raise

    await announce_booking(session, booking)
    if request.offer_id is not None:
        # A party smaller than the offer leaves spots for the next entry.
        await update_offers(session, class_session)
    return BookingResult(booking, is_replay=False)


async def create_desk_booking(session: AsyncSession, request: DeskBookingRequest) -> Booking:
    """Book for a caller or a walk-in, until the class ends."""
    class_session = await lock_class(session, request.session_id)
    require_scheduled(class_session)
    require_not_ended(class_session)
    booking = build_booking(class_session, request)
    await apply_order(session, booking, request, None, LedgerReason.BOOKING)
    await announce_booking(session, booking)
    return booking


def build_booking(
    class_session: ClassSession, request: BookingRequest | DeskBookingRequest
) -> Booking:
    return Booking(
        class_session=class_session,
        class_price=class_session.price,
        name=request.name,
        phone=request.phone,
        email=request.email,
        services=[],
    )


async def announce_booking(session: AsyncSession, booking: Booking) -> None:
    publish_booking_change(session, booking)
    async with batch_notifications(session):
        notify_client(session, "booking_confirmed", booking)
        notify_trainer(session, "trainer_new_booking", booking, booking.class_session)
        schedule_reminder(session, booking)
