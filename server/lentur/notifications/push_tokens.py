"""The FCM tokens of devices and trainers."""

from collections.abc import Collection, Sequence

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import enqueue_after_commit
from lentur.auth.models import Account
from lentur.clock import get_current_time
from lentur.devices.models import Device, Platform
from lentur.notifications.models import Channel, DeliveryStatus, FailureReason, Notification, PushToken
from lentur.notifications.outbox import DELIVERY_JOB_NAMES


async def register_device_token(session: AsyncSession, device: Device, token: str) -> None:
    """Replace the token of `device`, and take `token` away from the phone's earlier devices."""
    await session.execute(
        delete(PushToken).where(PushToken.token == token, PushToken.device_id != device.id)
    )
    values = {"token": token, "registered_at": get_current_time()}
    await session.execute(
        insert(PushToken)
        .values(device_id=device.id, platform=device.platform, **values)
        .on_conflict_do_update(index_elements=[PushToken.device_id], set_=values)
    )
    await release_waiting_pushes(session, device)


async def release_waiting_pushes(session: AsyncSession, device: Device) -> None:
    """Make the pushes due that found no token for `device`."""
    await session.execute(
        update(Notification)
        .where(
            Notification.device_id == device.id,
            Notification.status == DeliveryStatus.PENDING,
            Notification.failure_reason == FailureReason.NO_PUSH_TOKEN,
        )
        .values(due_at=get_current_time(), failure_reason=None)
    )
    enqueue_after_commit(session, DELIVERY_JOB_NAMES[Channel.PUSH])


async def remove_device_token(session: AsyncSession, device: Device) -> None:
    await session.execute(delete(PushToken).where(PushToken.device_id == device.id))


async def register_trainer_token(
    session: AsyncSession, trainer: Account, token: str, platform: Platform
) -> None:
    """Add a phone of `trainer`, and take it away from whoever signed in on it before."""
    values = {
        "account_id": trainer.id,
        "auth_subject": trainer.auth_subject,
        "platform": platform,
        "registered_at": get_current_time(),
    }
    await session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(
            index_elements=[PushToken.token],
            index_where=PushToken.account_id.is_not(None),
            set_=values,
        )
    )


async def remove_trainer_token(session: AsyncSession, trainer: Account, token: str) -> None:
    await session.execute(
        delete(PushToken).where(PushToken.account_id == trainer.id, PushToken.token == token)
    )


async def delete_invalid_tokens(session: AsyncSession, tokens: Collection[str]) -> None:
    await session.execute(delete(PushToken).where(PushToken.token.in_(tokens)))


async def list_recipient_tokens(
    session: AsyncSession, notifications: Collection[Notification]
) -> Sequence[PushToken]:
    """Leave out the tokens of disabled accounts and of sign-ins that have ended."""
    device_tokens = select(PushToken).where(
        PushToken.device_id.in_({row.device_id for row in notifications if row.device_id})
    )
    trainer_tokens = (
        select(PushToken)
        .join(Account)
        .where(
            Account.id.in_({row.account_id for row in notifications if row.account_id}),
            Account.active,
            Account.auth_subject == PushToken.auth_subject,
        )
    )
    return [*await session.scalars(device_tokens), *await session.scalars(trainer_tokens)]
