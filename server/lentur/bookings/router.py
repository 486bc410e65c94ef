from typing import Annotated

from fastapi import APIRouter, Path

from lentur.bookings import cancellation, changes, creation, errors, queries
from lentur.bookings.schemas import BookingOrder, BookingPage, BookingRequest, BookingResponse
from lentur.cards.errors import CardNotFoundError, CardUnusableError
from lentur.dependencies import DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.devices.quotas import SpotQuota
from lentur.error_responses import declare_errors
from lentur.errors import IdempotencyKeyReusedError, InvalidRequestError, RateLimitedError
from lentur.idempotency import IdempotencyKey
from lentur.pagination import Cursor
from lentur.schedule.errors import ClassCancelledError, ClassNotFoundError, ClassStartedError
from lentur.schemas import Identifier
from lentur.waitlist.errors import OfferExpiredError, OfferNotFoundError

router = APIRouter(tags=["bookings"], responses=DEVICE_ERRORS)

BookingIdPath = Annotated[Identifier, Path(alias="id")]

ORDER_ERRORS = (
    ClassNotFoundError,
    ClassCancelledError,
    ClassStartedError,
    errors.BookingNotFoundError,
    errors.ClassFullError,
    errors.PriceChangedError,
    errors.ServiceNotOfferedError,
    CardNotFoundError,
    CardUnusableError,
    RateLimitedError,
)


@router.post(
    "/bookings",
    status_code=201,
    responses=declare_errors(
        *ORDER_ERRORS,
        OfferNotFoundError,
        OfferExpiredError,
        InvalidRequestError,
        IdempotencyKeyReusedError,
    ),
)
async def create_booking(
    request: BookingRequest,
    idempotency_key: IdempotencyKey,
    session: DatabaseSession,
    device: CurrentDevice,
    quota: SpotQuota,
) -> BookingResponse:
    """Book a class. A replay of the key returns the booking as it is now."""
    result = await creation.create_client_booking(session, device, request, idempotency_key)
    if not result.is_replay:
        await quota.consume_spots(device, request.party_size)
    return BookingResponse.model_validate(result.booking)


@router.get("/bookings")
async def list_bookings(
    session: DatabaseSession, device: CurrentDevice, cursor: Cursor | None = None
) -> BookingPage:
    """List this device's bookings, 50 a page, the latest class first."""
    page = await queries.list_device_bookings(session, device, cursor)
    return BookingPage(
        items=[BookingResponse.model_validate(booking) for booking in page.items],
        next_cursor=page.next_cursor,
        moved_booking_ids=list(await queries.list_moved_booking_ids(session, device)),
    )


@router.put(
    "/bookings/{id}",
    responses=declare_errors(
        *ORDER_ERRORS,
        errors.BookingCancelledError,
        errors.BookingCheckedInError,
        errors.BookingChangedError,
    ),
)
async def change_booking(
    booking_id: BookingIdPath,
    order: BookingOrder,
    session: DatabaseSession,
    device: CurrentDevice,
    quota: SpotQuota,
) -> BookingResponse:
    """Replace the party, extras, card or class of a booking. The ticket code stays the same.

    The booking's own spots and credits count as available, also in `spotsLeft` of `class_full`.
    Within its class, it keeps its booked class price and the unit prices of its extras; a move
    takes the current prices.
    """
    booking = await changes.change_booking(session, booking_id, order, device)
    await quota.consume_spots(device, order.party_size)
    return BookingResponse.model_validate(booking)


@router.post(
    "/bookings/{id}/cancel",
    responses=declare_errors(
        errors.BookingNotFoundError,
        errors.BookingCheckedInError,
        errors.BookingChangedError,
        ClassStartedError,
    ),
)
async def cancel_booking(
    booking_id: BookingIdPath, session: DatabaseSession, device: CurrentDevice
) -> BookingResponse:
    """Cancel until the class starts. Cancelling again returns the same result."""
    booking = await cancellation.cancel_booking(session, booking_id, device)
    return BookingResponse.model_validate(booking)
