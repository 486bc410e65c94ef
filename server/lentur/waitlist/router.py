from typing import Annotated

from fastapi import APIRouter, Path

from lentur.dependencies import DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.devices.quotas import SpotQuota
from lentur.error_responses import declare_errors
from lentur.errors import RateLimitedError
from lentur.schedule.errors import ClassCancelledError, ClassNotFoundError, ClassStartedError
from lentur.schemas import Identifier
from lentur.waitlist import errors, service
from lentur.waitlist.schemas import WaitlistEntryResponse, WaitlistRequest

router = APIRouter(tags=["waitlist"], responses=DEVICE_ERRORS)


@router.post(
    "/waitlist",
    status_code=201,
    responses=declare_errors(
        ClassNotFoundError,
        ClassCancelledError,
        ClassStartedError,
        errors.AlreadyWaitlistedError,
        errors.PartyExceedsCapacityError,
        errors.SpotsAvailableError,
        RateLimitedError,
    ),
)
async def join_waitlist(
    request: WaitlistRequest, session: DatabaseSession, device: CurrentDevice, quota: SpotQuota
) -> WaitlistEntryResponse:
    """Join a class that has fewer spots left than `partySize`. Repeating it changes nothing."""
    ranked_entry = await service.join_waitlist(session, device, request)
    await quota.consume_spots(device, request.party_size)
    return WaitlistEntryResponse.model_validate(ranked_entry)


@router.get("/waitlist")
async def list_waitlist_entries(
    session: DatabaseSession, device: CurrentDevice
) -> list[WaitlistEntryResponse]:
    """List this device's waiting and offered entries for classes that have not started."""
    ranked_entries = await service.list_device_entries(session, device)
    return [WaitlistEntryResponse.model_validate(ranked_entry) for ranked_entry in ranked_entries]


@router.delete(
    "/waitlist/{id}", status_code=204, responses=declare_errors(errors.WaitlistEntryNotFoundError)
)
async def leave_waitlist(
    session: DatabaseSession,
    device: CurrentDevice,
    entry_id: Annotated[Identifier, Path(alias="id")],
) -> None:
    """Leave the list, or decline its offer, which then passes to the next entry."""
    await service.leave_waitlist(session, entry_id, device)
