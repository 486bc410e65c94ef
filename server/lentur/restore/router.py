from fastapi import APIRouter, Response

from lentur.dependencies import AppRuntime, ClientAddress, DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.error_responses import build_domain_error_response, declare_errors
from lentur.errors import RateLimitedError
from lentur.restore.codes import issue_code, redeem_code
from lentur.restore.errors import CodeExpiredError, TooManyAttemptsError, WrongCodeError
from lentur.restore.schemas import RestoreCodeRequest, RestoreRequest, RestoreResponse
from lentur.restore.transfer import transfer_records
from lentur.tokens import hash_token

CODE_LIMIT_PER_EMAIL = "4/hour;10/day"

router = APIRouter(tags=["restore"], responses=DEVICE_ERRORS)


@router.post("/restore/code", status_code=204, responses=declare_errors(RateLimitedError))
async def request_restore_code(
    request: RestoreCodeRequest,
    session: DatabaseSession,
    device: CurrentDevice,
    runtime: AppRuntime,
    address: ClientAddress,
) -> None:
    """Mail a 6-digit code. The response is the same for an unknown email."""
    settings, limiter = runtime.settings, runtime.rate_limiter
    await limiter.enforce_limit(settings.emailed_code_limit_per_address, "restore_codes", address)
    await limiter.enforce_limit(CODE_LIMIT_PER_EMAIL, "restore_codes", hash_token(request.email))
    await issue_code(session, device, request.email, settings.secret_key)


@router.post(
    "/restore",
    response_model=RestoreResponse,
    responses=declare_errors(WrongCodeError, CodeExpiredError, TooManyAttemptsError),
)
async def restore_records(
    request: RestoreRequest, session: DatabaseSession, device: CurrentDevice, runtime: AppRuntime
) -> RestoreResponse | Response:
    """Move the email's cards, upcoming bookings and waitlist entries to this device."""
    refusal = await redeem_code(session, device, request, runtime.settings.secret_key)
    if refusal is not None:
        return build_domain_error_response(refusal)
    return await transfer_records(session, request.email, device)
