"""Whom a change affects, and the confirmation that it needs."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.models import Booking, BookingStatus
from lentur.errors import DomainError
from lentur.schedule.models import ClassSession
from lentur.waitlist.offers import list_open_entries


@dataclass(frozen=True)
class AffectedClass:
    title: str
    trainer_name: str
    local_start: datetime
    booked_count: int


@dataclass(frozen=True)
class Impact:
    classes: Sequence[AffectedClass]
    booking_count: int
    people_count: int
    credit_count: int
    paid_amount: int
    # Bookers without a phone in the app and without an email, whom the desk has to call.
    unreachable_count: int
    waitlist_count: int

    @property
    def client_count(self) -> int:
        return self.booking_count + self.waitlist_count


class ConfirmationRequiredError(DomainError):
    """Repeat the call with `confirmed_client_count` set to `impact.client_count`."""

    code = "confirmation_required"

    def __init__(self, impact: Impact) -> None:
        super().__init__(f"The change affects {impact.client_count} clients and is unconfirmed")
        self.impact = impact


async def measure_impact(
    session: AsyncSession,
    classes: Collection[ClassSession],
    *,
    notified_class_ids: Collection[str],
    waitlist_count: int = 0,
) -> Impact:
    totals = await session.execute(
        select(
            func.count(),
            func.coalesce(func.sum(Booking.party_size), 0),
            func.coalesce(func.sum(Booking.credits_used), 0),
            func.coalesce(func.sum(Booking.paid_amount), 0),
            func.count().filter(Booking.device_id.is_(None), Booking.email.is_(None)),
        ).where(
            Booking.session_id.in_(notified_class_ids), Booking.status != BookingStatus.CANCELLED
        )
    )
    affected_classes = [
        AffectedClass(row.title, row.trainer.name, row.local_start, row.booked_count)
        for row in classes
    ]
    return Impact(affected_classes, *totals.one(), waitlist_count=waitlist_count)


async def measure_cancellation(session: AsyncSession, classes: Collection[ClassSession]) -> Impact:
    class_ids = [class_session.id for class_session in classes]
    entries = await list_open_entries(session, *class_ids)
    return await measure_impact(
        session, classes, notified_class_ids=class_ids, waitlist_count=len(entries)
    )


def require_confirmation(impact: Impact, confirmed_client_count: int | None) -> None:
    """Refuse a change of several classes, or one that reaches clients, until it is confirmed.

    A booking made since the admin saw the count makes the confirmation stale.
    """
    needs_confirmation = impact.client_count > 0 or len(impact.classes) > 1
    if needs_confirmation and confirmed_client_count != impact.client_count:
        raise ConfirmationRequiredError(impact)
