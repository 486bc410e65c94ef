from fastapi import APIRouter

from lentur.dependencies import DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.privacy import deletion_requests
from lentur.privacy.schemas import DeletionStatusResponse

router = APIRouter(tags=["privacy"], responses=DEVICE_ERRORS)


@router.get("/deletion-request")
async def get_deletion_status(
    session: DatabaseSession, device: CurrentDevice
) -> DeletionStatusResponse:
    requested_at = await deletion_requests.get_request_time(session, device.id)
    return DeletionStatusResponse(requested_at=requested_at)


@router.put("/deletion-request")
async def request_deletion(
    session: DatabaseSession, device: CurrentDevice
) -> DeletionStatusResponse:
    """Ask the studio to erase what this device owns. Afterwards, calls answer `client_erased`."""
    await deletion_requests.file_deletion_request(session, device.id)
    return await get_deletion_status(session, device)


@router.delete("/deletion-request", status_code=204)
async def withdraw_deletion_request(session: DatabaseSession, device: CurrentDevice) -> None:
    await deletion_requests.withdraw_deletion_request(session, device.id)
