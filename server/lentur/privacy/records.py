"""Finding the records of one client."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lentur.bookings.models import Booking, BookingStatus
from lentur.bookings.queries import BOOKINGS
from lentur.cards.credits import is_valid_at
from lentur.cards.models import MemberCard
from lentur.clock import get_current_time
from lentur.devices.service import require_registered_device
from lentur.inbox.contacts import CONTACT_RECORDS
from lentur.inbox.models import Thread
from lentur.inbox.threads import THREADS
from lentur.schedule.models import ClassSession
from lentur.schedule.service import has_ended
from lentur.waitlist.models import OPEN_STATUSES, WaitlistEntry

TextColumn = SQLColumnExpression[str | None]


@dataclass(frozen=True)
class ClientScope:
    """Everything that `device_ids` own, and every record that carries `phone` or `email`."""

    device_ids: Sequence[str] = ()
    phone: str | None = None
    email: str | None = None
    # Devices that hold records of this client and of someone else. They stay registered.
    shared_device_ids: Sequence[str] = ()

    @property
    def emails(self) -> list[str]:
        return [self.email] if self.email else []

    def build_filter(
        self, device_id: TextColumn, phone: TextColumn, email: TextColumn
    ) -> ColumnElement[bool]:
        return or_(
            device_id.in_(self.device_ids),
            phone.in_([self.phone] if self.phone else []),
            email.in_(self.emails),
        )


@dataclass(frozen=True)
class ClientRecords:
    bookings: Sequence[Booking]
    cards: Sequence[MemberCard]
    waitlist_entries: Sequence[WaitlistEntry]
    threads: Sequence[Thread]

    @property
    def upcoming_bookings(self) -> list[Booking]:
        """The bookings that an erasure cancels. A checked-in booking cannot be cancelled."""
        return [
            booking
            for booking in self.bookings
            if booking.status is BookingStatus.CONFIRMED and not has_ended(booking.class_session)
        ]

    @property
    def open_waitlist_entries(self) -> list[WaitlistEntry]:
        return [entry for entry in self.waitlist_entries if entry.status in OPEN_STATUSES]

    @property
    def unspent_credit_count(self) -> int:
        """Includes the credits that cancelling the upcoming bookings returns to these cards."""
        card_ids = {card.id for card in self.cards}
        return sum(
            card.credits_left for card in self.cards if is_valid_at(card, get_current_time())
        ) + sum(
            booking.credits_used
            for booking in self.upcoming_bookings
            if booking.member_card_id in card_ids
        )

    @property
    def names(self) -> list[str]:
        """More than one person's name shows that the contact details are shared."""
        names = {record.name for record in self.bookings}
        names.update(entry.name for entry in self.waitlist_entries)
        names.update(card.owner_name for card in self.cards)
        return sorted(names)

    @property
    def ids(self) -> list[str]:
        groups = (self.bookings, self.cards, self.waitlist_entries, self.threads)
        return [record.id for group in groups for record in group]


async def find_device_scope(session: AsyncSession, device_id: str) -> ClientScope:
    """Cover what the device owns, and nothing that merely shares its phone number or email."""
    await require_registered_device(session, device_id)
    return ClientScope(device_ids=[device_id])


async def find_contact_scope(
    session: AsyncSession, phone: str | None, email: str | None
) -> ClientScope:
    """Cover the records with `phone` or `email`, and the devices that hold no other records."""
    columns = CONTACT_RECORDS.c
    is_match = ClientScope(phone=phone, email=email).build_filter(
        columns.device_id, columns.phone, columns.email
    )
    matched_ids = set(await session.scalars(select(columns.device_id).where(is_match))) - {None}
    shared_ids = set(
        await session.scalars(
            select(columns.device_id).where(
                columns.device_id.in_(matched_ids),
                columns.phone.is_not(None),
                is_match.is_not(True),
            )
        )
    )
    return ClientScope(sorted(matched_ids - shared_ids), phone, email, sorted(shared_ids))


async def find_client_records(session: AsyncSession, scope: ClientScope) -> ClientRecords:
    """Return the records of `scope`. Bookings come with the latest class first."""
    bookings = await session.scalars(
        BOOKINGS.where(scope.build_filter(Booking.device_id, Booking.phone, Booking.email))
        .order_by(ClassSession.starts_at.desc())
        .execution_options(populate_existing=True)
    )
    cards = await session.scalars(
        select(MemberCard)
        .where(
            scope.build_filter(MemberCard.device_id, MemberCard.owner_phone, MemberCard.owner_email)
        )
        .order_by(MemberCard.created_at.desc())
    )
    entries = await session.scalars(
        select(WaitlistEntry)
        .where(
            scope.build_filter(WaitlistEntry.device_id, WaitlistEntry.phone, WaitlistEntry.email)
        )
        .options(joinedload(WaitlistEntry.class_session))
        .order_by(WaitlistEntry.sequence_number)
    )
    threads = await session.scalars(THREADS.where(Thread.device_id.in_(scope.device_ids)))
    return ClientRecords(bookings.all(), cards.all(), entries.all(), threads.all())
