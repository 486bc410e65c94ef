"""Deliveries that need an admin's attention."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import enqueue_after_commit
from lentur.auth.models import Account
from lentur.clock import get_current_time
from lentur.delivery.claims import IS_PENDING
from lentur.notifications.models import Channel, DeliveryStatus, FailureReason, Notification
from lentur.notifications.outbox import DELIVERY_JOB_NAMES

OVERDUE_AFTER = timedelta(minutes=5)
IS_FAILED = Notification.status == DeliveryStatus.FAILED

SERVICE_NAMES = {Channel.PUSH: "push service", Channel.EMAIL: "mail server"}
EXPLANATIONS = {
    FailureReason.NOT_CONFIGURED: "No {service} is set up.",
    FailureReason.CREDENTIALS_REJECTED: "The {service} refused Lentur’s sign-in details.",
    FailureReason.MESSAGE_REJECTED: "The {service} refused the message. Check the address.",
    FailureReason.UNAVAILABLE: "The {service} could not be reached.",
    FailureReason.INTERNAL_ERROR: "Lentur could not send the message.",
}


@dataclass(frozen=True)
class FailedDelivery:
    id: str
    channel: Channel
    # Such as "Booking confirmed".
    description: str
    # An email address or a name.
    recipient: str
    explanation: str
    failed_at: datetime
    can_retry: bool


async def list_failed_deliveries(session: AsyncSession, limit: int) -> Sequence[FailedDelivery]:
    """Return the latest failures first."""
    rows = await session.execute(
        select(Notification, Account.name)
        .outerjoin(Account)
        .where(IS_FAILED)
        .order_by(Notification.due_at.desc())
        .limit(limit)
    )
    return [describe_failure(notification, account_name) for notification, account_name in rows]


def describe_failure(notification: Notification, account_name: str | None) -> FailedDelivery:
    explanation = EXPLANATIONS[notification.failure_reason or FailureReason.INTERNAL_ERROR]
    client_name = notification.context.get("name", "A client")
    return FailedDelivery(
        id=notification.id,
        channel=notification.channel,
        description=notification.kind.replace("_", " ").capitalize(),
        recipient=notification.email or account_name or client_name,
        explanation=explanation.format(service=SERVICE_NAMES[notification.channel]),
        failed_at=notification.due_at,
        can_retry=not notification.has_expired(),
    )


async def count_failed_deliveries(session: AsyncSession) -> int:
    return await session.scalar(select(func.count()).where(IS_FAILED)) or 0


async def count_overdue_deliveries(session: AsyncSession) -> int:
    """More than 0 means that the worker, the scheduler or Redis is not running."""
    is_overdue = Notification.due_at < get_current_time() - OVERDUE_AFTER
    return await session.scalar(select(func.count()).where(IS_PENDING, is_overdue)) or 0


async def retry_failed_deliveries(session: AsyncSession) -> None:
    """Make every failed row pending again. The worker drops those that have expired."""
    await session.execute(
        update(Notification)
        .where(IS_FAILED)
        .values(
            status=DeliveryStatus.PENDING,
            due_at=get_current_time(),
            attempt_count=0,
            failure_reason=None,
        )
    )
    for job_name in DELIVERY_JOB_NAMES.values():
        enqueue_after_commit(session, job_name)


async def dismiss_failed_deliveries(session: AsyncSession) -> None:
    await session.execute(
        update(Notification)
        .where(IS_FAILED)
        .values(status=DeliveryStatus.DROPPED, context={}, email=None)
    )
