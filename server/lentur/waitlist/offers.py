"""Offering free spots to the waitlist. Every function needs the lock of the class."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.clock import get_current_time
from lentur.notifications.outbox import (
    Recipient,
    discard_pending_notifications,
    queue_notification,
)
from lentur.schedule.announcements import build_class_context, publish_class_change
from lentur.schedule.models import ClassSession, ClassStatus
from lentur.schedule.service import has_started
from lentur.tokens import generate_id
from lentur.waitlist.errors import OfferExpiredError, OfferNotFoundError
from lentur.waitlist.hold_period import calculate_hold_expiry
from lentur.waitlist.models import OPEN_STATUSES, WaitlistEntry, WaitlistStatus

OFFER_KIND = "waitlist_offer"


async def list_open_entries(session: AsyncSession, *class_ids: str) -> Sequence[WaitlistEntry]:
    """Return the waiting and offered entries of the classes, earliest first."""
    entries = await session.scalars(
        select(WaitlistEntry)
        .where(WaitlistEntry.session_id.in_(class_ids), WaitlistEntry.status.in_(OPEN_STATUSES))
        .order_by(WaitlistEntry.sequence_number)
        .execution_options(populate_existing=True)
    )
    return entries.all()


async def update_offers(session: AsyncSession, class_session: ClassSession) -> None:
    """Release expired holds, then offer the free spots to the earliest entries that fit.

    Call it whenever the spots, the capacity or the start of `class_session` change.
    """
    entries = await list_open_entries(session, class_session.id)
    for entry in entries:
        # Any change can shift the positions that the clients see.
        notify_device(session, entry.device_id, LiveTopic.WAITLIST)
        if entry.offer_expires_at is not None:
            entry.offer_expires_at = min(entry.offer_expires_at, class_session.starts_at)
        if has_offer_expired(entry):
            await close_entry(session, class_session, entry, WaitlistStatus.EXPIRED)

    if class_session.status is ClassStatus.CANCELLED or has_started(class_session):
        return
    for entry in entries:
        if entry.status is WaitlistStatus.WAITING and entry.party_size <= class_session.spots_left:
            make_offer(session, class_session, entry)


async def accept_offer(
    session: AsyncSession, class_session: ClassSession, device_id: str, offer_id: str
) -> None:
    """Release the held spots so that the caller can book them in the same transaction."""
    entry = await session.scalar(
        select(WaitlistEntry).where(
            WaitlistEntry.offer_id == offer_id,
            WaitlistEntry.device_id == device_id,
            WaitlistEntry.session_id == class_session.id,
        )
    )
    if entry is None:
        raise OfferNotFoundError(f"Class {class_session.id} has no offer {offer_id}")
    if entry.status is not WaitlistStatus.OFFERED or has_offer_expired(entry):
        raise OfferExpiredError(f"Offer {offer_id} is no longer open")
    await close_entry(session, class_session, entry, WaitlistStatus.BOOKED)


async def close_entry(
    session: AsyncSession, class_session: ClassSession, entry: WaitlistEntry, status: WaitlistStatus
) -> None:
    was_offered = entry.status is WaitlistStatus.OFFERED
    entry.status = status
    notify_device(session, entry.device_id, LiveTopic.WAITLIST)
    publish_class_change(session, class_session)
    if was_offered:
        class_session.held_count -= entry.party_size
        await discard_pending_notifications(session, OFFER_KIND, [entry.id])


async def cancel_waitlist(session: AsyncSession, class_session: ClassSession) -> None:
    """Close every open entry of a cancelled class, and tell its client."""
    for entry in await list_open_entries(session, class_session.id):
        await close_entry(session, class_session, entry, WaitlistStatus.CLASS_CANCELLED)
        queue_notification(
            session,
            "waitlist_class_cancelled",
            Recipient(device_id=entry.device_id, email=entry.email),
            subject_id=entry.id,
            context=build_entry_context(class_session, entry),
            expires_at=class_session.ends_at,
        )


def has_offer_expired(entry: WaitlistEntry) -> bool:
    return entry.offer_expires_at is not None and entry.offer_expires_at <= get_current_time()


def make_offer(session: AsyncSession, class_session: ClassSession, entry: WaitlistEntry) -> None:
    expires_at = calculate_hold_expiry(
        get_current_time(), class_session.starts_at, class_session.studio.zone
    )
    entry.status = WaitlistStatus.OFFERED
    entry.offer_id = generate_id()
    entry.offer_expires_at = expires_at
    class_session.held_count += entry.party_size
    publish_class_change(session, class_session)
    queue_notification(
        session,
        OFFER_KIND,
        Recipient(device_id=entry.device_id, email=entry.email),
        subject_id=entry.id,
        context={
            **build_entry_context(class_session, entry),
            "offer_expires_at": expires_at.isoformat(),
        },
        expires_at=expires_at,
    )


def build_entry_context(class_session: ClassSession, entry: WaitlistEntry) -> dict[str, object]:
    return {
        **build_class_context(class_session),
        "waitlist_entry_id": entry.id,
        "name": entry.name,
        "party_size": entry.party_size,
    }
