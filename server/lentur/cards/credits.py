"""Locking member cards and changing their credits."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.cards.errors import CardNotFoundError
from lentur.cards.models import CardStatus, LedgerEntry, MemberCard
from lentur.clock import get_current_date, get_day_end

CARD_ZONE = ZoneInfo("Asia/Jakarta")
RETURNED_CREDIT_VALID_DAYS = 7


def calculate_expiry(valid_days: int) -> datetime:
    """Return the end of the day that is `valid_days` after today, Jakarta time."""
    return get_day_end(get_current_date(CARD_ZONE) + timedelta(days=valid_days), CARD_ZONE)


def get_last_valid_time(expires_at: datetime) -> datetime:
    """Return the Jakarta time just before the exclusive `expires_at`, for showing its date."""
    return (expires_at - timedelta(seconds=1)).astimezone(CARD_ZONE)


async def lock_member_cards(
    session: AsyncSession, card_ids: Iterable[str | None]
) -> dict[str, MemberCard]:
    """Lock cards in ascending id order, after any class or booking. Unknown ids are omitted."""
    distinct_ids = {card_id for card_id in card_ids if card_id is not None}
    if not distinct_ids:
        return {}
    cards = await session.scalars(
        select(MemberCard)
        .where(MemberCard.id.in_(distinct_ids))
        .order_by(MemberCard.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {card.id: card for card in cards}


async def lock_member_card(session: AsyncSession, card_id: str) -> MemberCard:
    card = (await lock_member_cards(session, [card_id])).get(card_id)
    if card is None:
        raise CardNotFoundError(f"No member card has id {card_id}")
    return card


def is_valid_at(card: MemberCard, instant: datetime) -> bool:
    return (
        card.status is CardStatus.ACTIVE
        and card.expires_at is not None
        and instant < card.expires_at
    )


def is_erased(card: MemberCard) -> bool:
    return card.owner_phone is None


def apply_ledger_entry(session: AsyncSession, card: MemberCard, entry: LedgerEntry) -> None:
    """Record `entry` on the locked `card`. Nothing else may change `credits_left`."""
    entry.member_card_id = card.id
    card.credits_left += entry.credit_change
    session.add(entry)
    notify_device(session, card.device_id, LiveTopic.CARDS)


def extend_for_returned_credits(card: MemberCard) -> None:
    """Keep the credits that a studio's cancellation returned usable for at least 7 days."""
    if card.expires_at is None or card.status is CardStatus.REFUNDED or is_erased(card):
        return
    card.expires_at = max(card.expires_at, calculate_expiry(RETURNED_CREDIT_VALID_DAYS))
    card.status = CardStatus.ACTIVE
