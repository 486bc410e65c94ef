"""The FCM tokens of devices and trainers."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from lentur.after_commit import enqueue_after_commit
from lentur.auth.models import Account, RefreshToken
from lentur.clock import get_current_time
from lentur.delivery.schemas import PushTokenRequest
from lentur.notifications.models import (
    Channel,
    DeliveryStatus,
    FailureReason,
    Notification,
    PushToken,
)
from lentur.notifications.outbox import DELIVERY_JOB_NAMES

# `PushToken.device_id` or `PushToken.sign_in_id`.
OwnerColumn = InstrumentedAttribute[str | None]


async def save_token(
    session: AsyncSession, owner_column: OwnerColumn, owner_id: str, request: PushTokenRequest
) -> None:
    """Replace the owner's token, and take it from the phone's earlier owners of the same sort."""
    await session.execute(
        delete(PushToken).where(PushToken.token == request.token, owner_column != owner_id)
    )
    values = {"token": request.token, "platform": request.platform}
    await session.execute(
        insert(PushToken)
        .values({owner_column.key: owner_id, **values})
        .on_conflict_do_update(index_elements=[owner_column], set_=values)
    )


async def remove_token(session: AsyncSession, owner_column: OwnerColumn, owner_id: str) -> None:
    await session.execute(delete(PushToken).where(owner_column == owner_id))


async def release_waiting_pushes(session: AsyncSession, device_id: str) -> None:
    """Make the pushes due that found no token for `device_id`."""
    await session.execute(
        update(Notification)
        .where(
            Notification.device_id == device_id,
            Notification.status == DeliveryStatus.PENDING,
            Notification.failure_reason == FailureReason.NO_PUSH_TOKEN,
        )
        .values(due_at=get_current_time(), failure_reason=None)
    )
    enqueue_after_commit(session, DELIVERY_JOB_NAMES[Channel.PUSH])


async def delete_invalid_tokens(session: AsyncSession, tokens: Collection[str]) -> None:
    await session.execute(delete(PushToken).where(PushToken.token.in_(tokens)))


async def list_tokens_by_owner(
    session: AsyncSession, notifications: Collection[Notification]
) -> defaultdict[str | None, list[PushToken]]:
    """Key the recipients' tokens by device id or account id. A disabled account has none."""
    device_tokens = select(PushToken.device_id, PushToken).where(
        PushToken.device_id.in_({row.device_id for row in notifications if row.device_id})
    )
    trainer_tokens = (
        select(Account.id, PushToken)
        .join_from(PushToken, RefreshToken)
        .join(RefreshToken.account)
        .where(
            Account.id.in_({row.account_id for row in notifications if row.account_id}),
            Account.active,
            Account.auth_subject == RefreshToken.auth_subject,
            RefreshToken.expires_at > get_current_time(),
        )
    )
    tokens_by_owner = defaultdict(list)
    for owner_id, token in await session.execute(device_tokens):
        tokens_by_owner[owner_id].append(token)
    for owner_id, token in await session.execute(trainer_tokens):
        tokens_by_owner[owner_id].append(token)
    return tokens_by_owner
