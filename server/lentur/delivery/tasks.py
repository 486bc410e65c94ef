from datetime import timedelta

from sqlalchemy import delete, update

from lentur.clock import get_current_time
from lentur.delivery.failures import IS_FAILED
from lentur.delivery.service import deliver_emails, deliver_pushes
from lentur.jobs import Job
from lentur.notifications.models import Channel, DeliveryStatus, Notification
from lentur.notifications.outbox import DELIVERY_JOB_NAMES
from lentur.runtime import Runtime

SWEEP_INTERVAL = timedelta(seconds=5)
RETENTION_PERIOD = timedelta(days=30)


async def prune_notifications(runtime: Runtime) -> None:
    """Delete old rows, and erase the context of failed rows that can no longer be retried."""
    now = get_current_time()
    async with runtime.open_transaction() as session:
        await session.execute(
            delete(Notification).where(
                Notification.status != DeliveryStatus.PENDING,
                Notification.due_at < now - RETENTION_PERIOD,
            )
        )
        await session.execute(
            update(Notification)
            .where(IS_FAILED, Notification.expires_at <= now, Notification.context != {})
            .values(context={})
        )


JOBS = [
    Job(DELIVERY_JOB_NAMES[Channel.PUSH], deliver_pushes, interval=SWEEP_INTERVAL),
    Job(DELIVERY_JOB_NAMES[Channel.EMAIL], deliver_emails, interval=SWEEP_INTERVAL),
    Job("prune_notifications", prune_notifications, interval=timedelta(hours=1)),
]
