"""Joining, reading and leaving a waitlist."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager, joinedload

from lentur.clock import get_current_time
from lentur.devices.models import Device
from lentur.schedule.announcements import publish_roster_change
from lentur.schedule.models import ClassSession
from lentur.schedule.service import lock_class, require_not_started, require_scheduled
from lentur.waitlist.errors import (
    AlreadyWaitlistedError,
    PartyExceedsCapacityError,
    SpotsAvailableError,
    WaitlistEntryNotFoundError,
)
from lentur.waitlist.models import OPEN_STATUSES, WaitlistEntry, WaitlistStatus
from lentur.waitlist.offers import close_entry, list_open_entries, update_offers
from lentur.waitlist.schemas import WaitlistRequest


@dataclass(frozen=True)
class RankedEntry:
    entry: WaitlistEntry
    position: int


async def join_waitlist(
    session: AsyncSession, device: Device, request: WaitlistRequest
) -> RankedEntry:
    """Add the device to the end of the list. Repeating the request returns the same entry."""
    class_session = await lock_class(session, request.session_id)
    require_scheduled(class_session)
    require_not_started(class_session)

    entries = await list_open_entries(session, class_session.id)
    for position, entry in enumerate(entries, start=1):
        if entry.device_id == device.id:
            if entry.party_size != request.party_size:
                raise AlreadyWaitlistedError(f"Already waiting with partySize {entry.party_size}")
            entry.class_session = class_session
            return RankedEntry(entry, position)

    if request.party_size > class_session.capacity:
        raise PartyExceedsCapacityError(f"partySize exceeds capacity {class_session.capacity}")
    if request.party_size <= class_session.spots_left:
        raise SpotsAvailableError(
            "The class has enough spots to book", spots_left=class_session.spots_left
        )
    entry = WaitlistEntry(
        class_session=class_session,
        device_id=device.id,
        name=request.name,
        phone=request.phone,
        email=request.email,
        party_size=request.party_size,
        status=WaitlistStatus.WAITING,
    )
    session.add(entry)
    await session.flush()
    publish_roster_change(session, class_session)
    return RankedEntry(entry, len(entries) + 1)


async def list_device_entries(session: AsyncSession, device: Device) -> list[RankedEntry]:
    """Return the open entries of `device` for classes that have not started."""
    other = aliased(WaitlistEntry)
    position = (
        select(func.count())
        .where(
            other.session_id == WaitlistEntry.session_id,
            other.status.in_(OPEN_STATUSES),
            other.sequence_number <= WaitlistEntry.sequence_number,
        )
        .scalar_subquery()
    )
    rows = await session.execute(
        select(WaitlistEntry, position)
        .join(WaitlistEntry.class_session)
        .where(
            WaitlistEntry.device_id == device.id,
            WaitlistEntry.status.in_(OPEN_STATUSES),
            ClassSession.starts_at > get_current_time(),
        )
        .order_by(ClassSession.starts_at)
        .options(
            contains_eager(WaitlistEntry.class_session).options(
                joinedload(ClassSession.studio), joinedload(ClassSession.trainer)
            )
        )
    )
    return [RankedEntry(*row) for row in rows]


async def leave_waitlist(session: AsyncSession, entry_id: str, device: Device | None) -> None:
    """Leave the list or decline its offer, idempotently. The desk passes no `device`."""
    entry = await session.get(WaitlistEntry, entry_id)
    if entry is None or (device is not None and entry.device_id != device.id):
        raise WaitlistEntryNotFoundError(f"No waitlist entry has id {entry_id}")
    class_session = await lock_class(session, entry.session_id)
    if entry in await list_open_entries(session, class_session.id):
        await close_entry(session, class_session, entry, WaitlistStatus.LEFT)
        await update_offers(session, class_session)


async def list_classes_with_expired_offers(session: AsyncSession) -> Sequence[str]:
    class_ids = await session.scalars(
        select(WaitlistEntry.session_id)
        .distinct()
        .where(
            WaitlistEntry.status == WaitlistStatus.OFFERED,
            WaitlistEntry.offer_expires_at <= get_current_time(),
        )
    )
    return class_ids.all()
