"""Writing notifications. They are delivered only if the caller's transaction commits."""

from collections.abc import AsyncIterator, Collection, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import enqueue_after_commit
from lentur.clock import get_current_time
from lentur.notifications.models import Channel, DeliveryStatus, Notification

DELIVERY_JOB_NAMES = {Channel.PUSH: "deliver_pushes", Channel.EMAIL: "deliver_emails"}
# An admin can retry a failed row, so it counts as undelivered.
IS_UNDELIVERED = Notification.status.in_([DeliveryStatus.PENDING, DeliveryStatus.FAILED])
INSERT_NOTIFICATION = insert(Notification)
BATCH_KEY = "notification_batch"


@dataclass(frozen=True)
class Recipient:
    """Gets a push if it has a device or an account, and an email if it has an address."""

    device_id: str | None = None
    account_id: str | None = None
    email: str | None = None

    def is_reachable(self, channel: Channel) -> bool:
        if channel is Channel.EMAIL:
            return self.email is not None
        return self.device_id is not None or self.account_id is not None


def queue_notification(
    session: AsyncSession,
    kind: str,
    recipient: Recipient,
    *,
    channels: Collection[Channel] = (Channel.PUSH, Channel.EMAIL),
    subject_id: str,
    context: Mapping[str, object],
    due_at: datetime | None = None,
    expires_at: datetime | None = None,
) -> None:
    """Add a row for each of `channels` that reaches `recipient`. `due_at` defaults to now."""
    for channel in filter(recipient.is_reachable, channels):
        values = {
            "channel": channel,
            "kind": kind,
            "device_id": recipient.device_id,
            "account_id": recipient.account_id,
            "email": recipient.email if channel is Channel.EMAIL else None,
            "subject_id": subject_id,
            "context": dict(context),
            "due_at": due_at or get_current_time(),
            "expires_at": expires_at,
        }
        if BATCH_KEY in session.info:
            session.info[BATCH_KEY].append(values)
        else:
            session.add(Notification(**values))
        if due_at is None:
            enqueue_after_commit(session, DELIVERY_JOB_NAMES[channel])


@asynccontextmanager
async def batch_notifications(session: AsyncSession) -> AsyncIterator[None]:
    """Insert what the block queues when it ends. Skipping the ORM saves a tenth of a booking."""
    session.info[BATCH_KEY] = []
    try:
        yield
    finally:
        rows = session.info.pop(BATCH_KEY)
    if rows:
        connection = await session.connection()
        await connection.execute(INSERT_NOTIFICATION, rows)


async def discard_pending_notifications(
    session: AsyncSession, kind: str, subject_ids: Collection[str]
) -> None:
    await session.execute(
        delete(Notification).where(
            Notification.subject_id.in_(subject_ids),
            Notification.kind == kind,
            IS_UNDELIVERED,
        )
    )


async def readdress_pending_notifications(
    session: AsyncSession, subject_ids: Collection[str], device_id: str
) -> None:
    """Send a client's undelivered notifications about `subject_ids` to `device_id` instead."""
    await session.execute(
        update(Notification)
        .where(
            Notification.subject_id.in_(subject_ids),
            Notification.account_id.is_(None),
            IS_UNDELIVERED,
        )
        .values(device_id=device_id)
    )
