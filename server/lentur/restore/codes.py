"""Issuing and redeeming the emailed codes that prove ownership of an email address."""

import hmac
import secrets
from collections.abc import Collection
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.errors import DomainError
from lentur.notifications.models import Channel
from lentur.notifications.outbox import (
    Recipient,
    discard_pending_notifications,
    queue_notification,
)
from lentur.restore.errors import CodeExpiredError, TooManyAttemptsError, WrongCodeError
from lentur.restore.models import RestoreCode
from lentur.restore.schemas import RestoreRequest
from lentur.restore.transfer import has_restorable_records

CODE_KIND = "restore_code"
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(code: str, device: Device, secret_key: SecretStr) -> str:
    """The hash is keyed, because a million candidates are trivial to enumerate."""
    message = f"{CODE_KIND}:{device.id}:{code}"
    return hmac.new(secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


async def issue_code(
    session: AsyncSession, device: Device, email: str, secret_key: SecretStr
) -> None:
    """Replace the device's code. An unknown `email` gets no mail, but behaves the same."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = get_current_time() + CODE_LIFETIME
    values = {
        "email": email,
        "code_hash": hash_code(code, device, secret_key),
        "failed_attempt_count": 0,
        "expires_at": expires_at,
    }
    await session.execute(
        insert(RestoreCode)
        .values(device_id=device.id, **values)
        .on_conflict_do_update(index_elements=[RestoreCode.device_id], set_=values)
    )
    await discard_pending_notifications(session, CODE_KIND, [device.id])
    if await has_restorable_records(session, email):
        queue_notification(
            session,
            CODE_KIND,
            Recipient(device_id=device.id, email=email),
            channels=[Channel.EMAIL],
            subject_id=device.id,
            context={"code": code},
            expires_at=expires_at,
        )


async def redeem_code(
    session: AsyncSession, device: Device, request: RestoreRequest, secret_key: SecretStr
) -> DomainError | None:
    """Consume the code, or return the refusal. Raising it would roll back the attempt count."""
    issued = await session.get(RestoreCode, device.id, with_for_update=True)
    if issued is None or issued.email != request.email or issued.expires_at <= get_current_time():
        return CodeExpiredError()
    if issued.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        return TooManyAttemptsError()
    if not hmac.compare_digest(issued.code_hash, hash_code(request.code, device, secret_key)):
        issued.failed_attempt_count += 1
        has_attempts_left = issued.failed_attempt_count < MAX_ATTEMPT_COUNT
        return WrongCodeError() if has_attempts_left else TooManyAttemptsError()
    await session.delete(issued)
    return None


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(RestoreCode).where(RestoreCode.expires_at <= get_current_time()))


async def delete_restore_codes(
    session: AsyncSession, device_ids: Collection[str], emails: Collection[str]
) -> None:
    await session.execute(
        delete(RestoreCode).where(
            or_(RestoreCode.device_id.in_(device_ids), RestoreCode.email.in_(emails))
        )
    )
