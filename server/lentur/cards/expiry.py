"""Expiring cards, and reminding their owners beforehand."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.cards.announcements import send_expiry_reminder
from lentur.cards.models import CardStatus, MemberCard
from lentur.clock import get_current_time

# A card expires at midnight, so this is 09:00 Jakarta time, 7 days before its last day.
REMINDER_LEAD_TIME = timedelta(days=7, hours=15)


async def lock_active_cards(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[MemberCard]:
    """Cards that another transaction has locked are left for the next run."""
    cards = await session.scalars(
        select(MemberCard)
        .where(MemberCard.status == CardStatus.ACTIVE, *conditions)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return cards.all()


async def expire_cards(session: AsyncSession) -> None:
    """Unspent credits stay on the card, so that an extension makes them usable again."""
    for card in await lock_active_cards(session, MemberCard.expires_at <= get_current_time()):
        card.status = CardStatus.EXPIRED
        notify_device(session, card.device_id, LiveTopic.CARDS)


async def send_expiry_reminders(session: AsyncSession) -> None:
    now = get_current_time()
    cards = await lock_active_cards(
        session,
        MemberCard.credits_left > 0,
        MemberCard.expires_at > now,
        MemberCard.expires_at <= now + REMINDER_LEAD_TIME,
        MemberCard.reminded_expires_at.is_distinct_from(MemberCard.expires_at),
    )
    for card in cards:
        card.reminded_expires_at = card.expires_at
        send_expiry_reminder(session, card)


def skip_due_reminder(card: MemberCard) -> None:
    """Keep a reminder from directly following the receipt of a card with a short validity."""
    if card.expires_at is not None and card.expires_at <= get_current_time() + REMINDER_LEAD_TIME:
        card.reminded_expires_at = card.expires_at
