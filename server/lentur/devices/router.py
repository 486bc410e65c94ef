from fastapi import APIRouter

from lentur.dependencies import AppRuntime, ClientAddress, DatabaseSession
from lentur.devices import service
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.devices.schemas import DeviceRequest, DeviceResponse, DeviceUpdateRequest
from lentur.error_responses import declare_errors
from lentur.errors import RateLimitedError

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=201, responses=declare_errors(RateLimitedError))
async def register_device(
    request: DeviceRequest, session: DatabaseSession, runtime: AppRuntime, address: ClientAddress
) -> DeviceResponse:
    limit = runtime.settings.registration_limit_per_address
    await runtime.rate_limiter.enforce_limit(limit, "registrations", address)
    _, token = await service.register_device(session, request)
    return DeviceResponse(device_token=token)


@router.patch("/devices/current", status_code=204, responses=DEVICE_ERRORS)
async def update_device(request: DeviceUpdateRequest, device: CurrentDevice) -> None:
    """Set the language of this device's pushes and emails."""
    device.language = request.language
