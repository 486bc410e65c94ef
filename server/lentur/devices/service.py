from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.devices.models import Device
from lentur.devices.schemas import DeviceRequest
from lentur.errors import DomainError, InvalidTokenError, NotFoundError
from lentur.tokens import generate_token, hash_token

DEVICE_BY_TOKEN_HASH = select(Device).where(Device.token_hash == bindparam("token_hash"))
LOCKED_DEVICE_BY_TOKEN_HASH = DEVICE_BY_TOKEN_HASH.with_for_update(read=True)


class ClientErasedError(DomainError):
    status_code = 410
    code = "client_erased"


class DeviceNotFoundError(NotFoundError):
    code = "device_not_found"


async def register_device(session: AsyncSession, request: DeviceRequest) -> tuple[Device, str]:
    """Insert a device, also for a known `deviceId`, and return it with its bearer token."""
    token = generate_token()
    device = Device(
        reported_id=request.device_id,
        platform=request.platform,
        language=request.language,
        token_hash=hash_token(token),
    )
    session.add(device)
    await session.flush()
    return device, token


async def authenticate_device(session: AsyncSession, token: str, *, lock: bool = False) -> Device:
    """With `lock`, an erasure of the device runs before or after this transaction, never during.

    The lock is shared, so the requests of one device do not wait for each other.
    """
    statement = LOCKED_DEVICE_BY_TOKEN_HASH if lock else DEVICE_BY_TOKEN_HASH
    device = await session.scalar(statement, {"token_hash": hash_token(token)})
    if device is None:
        raise InvalidTokenError
    if device.erased_at is not None:
        raise ClientErasedError("The data of this device was erased; register a new device")
    return device


async def require_registered_device(session: AsyncSession, device_id: str) -> None:
    device = await session.get(Device, device_id)
    if device is None or device.erased_at is not None:
        raise DeviceNotFoundError(f"No device has id {device_id}, or it is already erased")
