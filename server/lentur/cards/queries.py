"""Reading member cards and their ledgers."""

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from lentur.cards.errors import CardNotFoundError
from lentur.cards.models import LedgerEntry, MemberCard
from lentur.devices.models import Device
from lentur.pagination import Cursor, Page, fetch_page
from lentur.schedule.models import ClassSession


async def get_member_card(
    session: AsyncSession, card_id: str, device: Device | None = None
) -> MemberCard:
    """Return a card of `device`, or any card if no `device` is given."""
    card = await session.get(MemberCard, card_id)
    if card is None or (device is not None and card.device_id != device.id):
        raise CardNotFoundError(f"No member card has id {card_id}")
    return card


async def fetch_card_page(
    session: AsyncSession, statement: Select[MemberCard], cursor: Cursor | None
) -> Page[MemberCard]:
    return await fetch_page(
        session,
        statement,
        sort_columns=(MemberCard.created_at, MemberCard.id),
        get_sort_key=lambda card: (card.created_at, card.id),
        cursor=cursor,
    )


async def list_device_cards(
    session: AsyncSession, device: Device, cursor: Cursor | None
) -> Page[MemberCard]:
    statement = select(MemberCard).where(MemberCard.device_id == device.id)
    return await fetch_card_page(session, statement, cursor)


async def list_ledger_entries(
    session: AsyncSession, card: MemberCard, cursor: Cursor | None
) -> Page[LedgerEntry]:
    return await fetch_page(
        session,
        select(LedgerEntry)
        .where(LedgerEntry.member_card_id == card.id)
        .options(
            joinedload(LedgerEntry.class_session).joinedload(ClassSession.studio),
            joinedload(LedgerEntry.admin),
        ),
        sort_columns=(LedgerEntry.created_at, LedgerEntry.id),
        get_sort_key=lambda entry: (entry.created_at, entry.id),
        cursor=cursor,
    )
