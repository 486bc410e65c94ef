from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lentur.dependencies import DatabaseSession
from lentur.devices.models import Device
from lentur.devices.service import ClientErasedError, authenticate_device
from lentur.error_responses import declare_errors
from lentur.errors import InvalidTokenError

DEVICE_ERRORS = declare_errors(InvalidTokenError, ClientErasedError)

device_bearer = HTTPBearer(scheme_name="DeviceToken", auto_error=False)


async def get_current_device(
    request: Request,
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(device_bearer)],
) -> Device:
    if credentials is None:
        raise InvalidTokenError
    can_store_data = request.method in ("POST", "PUT")
    return await authenticate_device(session, credentials.credentials, lock=can_store_data)


CurrentDevice = Annotated[Device, Depends(get_current_device)]
