from fastapi import APIRouter

from lentur.auth.dependencies import TRAINER_ERRORS, CurrentSignIn
from lentur.delivery.push_tokens import release_waiting_pushes, remove_token, save_token
from lentur.delivery.schemas import PushTokenRequest
from lentur.dependencies import DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.notifications.models import PushToken

router = APIRouter(tags=["pushTokens"])


@router.put("/devices/current/push-token", status_code=204, responses=DEVICE_ERRORS)
async def save_device_push_token(
    request: PushTokenRequest, device: CurrentDevice, session: DatabaseSession
) -> None:
    """Register or replace the token of this device."""
    await save_token(session, PushToken.device_id, device.id, request)
    await release_waiting_pushes(session, device.id)


@router.delete("/devices/current/push-token", status_code=204, responses=DEVICE_ERRORS)
async def remove_device_push_token(device: CurrentDevice, session: DatabaseSession) -> None:
    await remove_token(session, PushToken.device_id, device.id)


@router.put("/trainer/push-token", status_code=204, responses=TRAINER_ERRORS)
async def save_trainer_push_token(
    request: PushTokenRequest, sign_in: CurrentSignIn, session: DatabaseSession
) -> None:
    """Register or replace the token of this sign-in. Signing out removes it."""
    await save_token(session, PushToken.sign_in_id, sign_in.id, request)


@router.delete("/trainer/push-token", status_code=204, responses=TRAINER_ERRORS)
async def remove_trainer_push_token(sign_in: CurrentSignIn, session: DatabaseSession) -> None:
    await remove_token(session, PushToken.sign_in_id, sign_in.id)
