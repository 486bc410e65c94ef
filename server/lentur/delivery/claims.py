"""The states of an outbox row during delivery.

A claim moves `due_at` past a lease and commits, so no row stays locked while it is sent. If the
worker dies, the row is due again when the lease ends.
"""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy import func, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.clock import get_current_time
from lentur.delivery.errors import DeliveryError
from lentur.delivery.push_tokens import list_tokens_by_owner
from lentur.devices.models import Device
from lentur.notifications.models import (
    Channel,
    DeliveryStatus,
    FailureReason,
    Notification,
    PushToken,
)
from lentur.schemas import Language

LEASE_DURATION = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=10)
# With a doubling delay, the attempts span about an hour and a half.
MAX_ATTEMPT_COUNT = 10
# A literal lets a prepared statement use the partial index of pending rows.
IS_PENDING = Notification.status == literal_column("'pending'")


@dataclass
class Claim:
    """A claimed row, detached from its session. Its attempt ends with one of the methods."""

    notification: Notification
    language: Language
    push_tokens: list[PushToken] = field(default_factory=list)
    invalid_tokens: list[str] = field(default_factory=list)

    def finish_delivery(self, status: DeliveryStatus) -> None:
        """Also erase what may be secret or personal."""
        self.notification.status = status
        self.notification.due_at = get_current_time()
        self.notification.failure_reason = None
        self.notification.context = {}
        self.notification.email = None

    def postpone_delivery(self, reason: FailureReason, due_at: datetime) -> None:
        self.notification.failure_reason = reason
        self.notification.due_at = due_at

    def record_failure(self, error: DeliveryError) -> None:
        attempt_count = self.notification.attempt_count
        if error.is_transient() and attempt_count < MAX_ATTEMPT_COUNT:
            delay = max(FIRST_RETRY_DELAY * 2 ** (attempt_count - 1), error.retry_after)
            self.postpone_delivery(error.reason, get_current_time() + delay)
        else:
            self.notification.status = DeliveryStatus.FAILED
            self.notification.failure_reason = error.reason
            self.notification.due_at = get_current_time()


async def claim_due_notifications(
    session: AsyncSession, channel: Channel, limit: int
) -> list[Claim]:
    now = get_current_time()
    rows = await session.execute(
        select(Notification, func.coalesce(Device.language, Account.language))
        .outerjoin(Device, Notification.device_id == Device.id)
        .outerjoin(Account, Notification.account_id == Account.id)
        .where(IS_PENDING, Notification.channel == channel, Notification.due_at <= now)
        .order_by(Notification.due_at)
        .limit(limit)
        .with_for_update(of=Notification, skip_locked=True)
    )
    claims = [Claim(notification, language or Language.ENGLISH) for notification, language in rows]
    for claim in claims:
        claim.notification.attempt_count += 1
        claim.notification.due_at = now + LEASE_DURATION
    if claims and channel is Channel.PUSH:
        tokens = await list_tokens_by_owner(session, [claim.notification for claim in claims])
        for claim in claims:
            claim.push_tokens = tokens[
                claim.notification.device_id or claim.notification.account_id
            ]
    return claims


async def save_outcomes(session: AsyncSession, claims: list[Claim]) -> None:
    """A row that was discarded during its attempt stays deleted."""
    column_names = (
        "status",
        "due_at",
        "failure_reason",
        "context",
        "email",
        "delivered_token_ids",
    )
    await session.execute(
        update(Notification).where(IS_PENDING).execution_options(synchronize_session=None),
        [
            {name: getattr(claim.notification, name) for name in ("id", *column_names)}
            for claim in claims
        ],
    )
