from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from lentur.auth.dependencies import TRAINER_ERRORS, CurrentTrainer
from lentur.bookings.errors import (
    AmountDueChangedError,
    BookingNotFoundError,
    PaymentExceedsAmountDueError,
)
from lentur.checkins import roster, service
from lentur.checkins.errors import ScanIdReusedError, ScanNotFoundError
from lentur.checkins.schemas import (
    CheckInRequest,
    CheckInResponse,
    PaymentRequest,
    PaymentResponse,
    RosterResponse,
)
from lentur.dependencies import DatabaseSession
from lentur.error_responses import declare_errors
from lentur.errors import InvalidRequestError
from lentur.schedule.errors import ClassNotFoundError
from lentur.schemas import CalendarDate, Identifier

router = APIRouter(tags=["roster"], responses=TRAINER_ERRORS)


@router.post(
    "/checkins",
    responses=declare_errors(ClassNotFoundError, InvalidRequestError, ScanIdReusedError),
)
async def check_in_ticket(
    request: CheckInRequest, session: DatabaseSession, trainer: CurrentTrainer
) -> CheckInResponse:
    """Check a ticket in to one of the trainer's classes. A refused ticket is a `result`."""
    return CheckInResponse.model_validate(await service.check_in_ticket(session, trainer, request))


@router.post(
    "/checkins/{scanId}/undo", status_code=204, responses=declare_errors(ScanNotFoundError)
)
async def undo_check_in(
    scan_id: Annotated[Identifier, Path(alias="scanId")],
    session: DatabaseSession,
    trainer: CurrentTrainer,
) -> None:
    """Revert the check-in that this scan made. A repeat leaves a later check-in as it is."""
    await service.undo_scan(session, trainer, scan_id)


@router.get("/trainer/roster")
async def get_roster(
    session: DatabaseSession,
    trainer: CurrentTrainer,
    first_day: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_day: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> RosterResponse:
    """List the trainer's classes of today and the next 7 days. `from` and `to` narrow that."""
    first_day, last_day = first_day or date.min, last_day or date.max
    if first_day > last_day:
        raise InvalidRequestError(f"from ({first_day}) is after to ({last_day})")
    return await roster.build_roster(session, trainer, first_day, last_day)


@router.post(
    "/trainer/bookings/{id}/payments",
    status_code=201,
    responses=declare_errors(
        BookingNotFoundError, AmountDueChangedError, PaymentExceedsAmountDueError
    ),
)
async def record_payment(
    booking_id: Annotated[Identifier, Path(alias="id")],
    request: PaymentRequest,
    session: DatabaseSession,
    trainer: CurrentTrainer,
) -> PaymentResponse:
    """Record money that the trainer took for a booking of one of their classes."""
    booking = await roster.record_trainer_payment(session, trainer, booking_id, request)
    return PaymentResponse.model_validate(booking)
