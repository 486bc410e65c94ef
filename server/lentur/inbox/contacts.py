"""Who is behind a device. A thread stores no contact details of its own."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import select, union_all
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.models import Booking
from lentur.cards.models import MemberCard
from lentur.waitlist.models import WaitlistEntry

# The contact details on every booking, card and waitlist entry.
CONTACT_RECORDS = union_all(
    select(Booking.device_id, Booking.name, Booking.phone, Booking.email, Booking.created_at),
    select(
        MemberCard.device_id,
        MemberCard.owner_name,
        MemberCard.owner_phone,
        MemberCard.owner_email,
        MemberCard.created_at,
    ),
    select(
        WaitlistEntry.device_id,
        WaitlistEntry.name,
        WaitlistEntry.phone,
        WaitlistEntry.email,
        WaitlistEntry.created_at,
    ),
).subquery()


@dataclass(frozen=True)
class DeviceContact:
    name: str
    phone: str
    email: str | None


async def find_device_contacts(
    session: AsyncSession, device_ids: Collection[str]
) -> dict[str, DeviceContact]:
    """Return the details that each device used last. A device that used none is omitted."""
    columns = CONTACT_RECORDS.c
    rows = await session.execute(
        select(columns.device_id, columns.name, columns.phone, columns.email)
        .where(columns.device_id.in_(device_ids), columns.phone.is_not(None))
        .ext(distinct_on(columns.device_id))
        .order_by(columns.device_id, columns.created_at.desc())
    )
    return {device_id: DeviceContact(*details) for device_id, *details in rows}
