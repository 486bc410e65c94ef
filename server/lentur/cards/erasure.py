"""Removing personal data from member cards. Their payments and ledger totals stay."""

from collections.abc import Collection

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.cards.credits import apply_ledger_entry
from lentur.cards.models import (
    CardPurchase,
    CardStatus,
    LedgerEntry,
    LedgerReason,
    MemberCard,
    PurchaseStatus,
)
from lentur.cards.settlement import close_unpaid_purchase
from lentur.clock import get_current_time

ERASED_OWNER_NAME = "Erased client"


async def erase_member_cards(
    session: AsyncSession, cards: Collection[MemberCard], device_ids: Collection[str]
) -> None:
    """Anonymize and end the locked `cards`. Pending ones are deleted.

    A purchase that ended unpaid has no card, so it is found by its requester in `device_ids`.
    """
    await session.execute(
        update(LedgerEntry)
        .where(LedgerEntry.member_card_id.in_([card.id for card in cards]))
        .values(note=None)
    )
    await session.execute(
        update(CardPurchase)
        .where(
            CardPurchase.payment_ref.in_([card.payment_ref for card in cards])
            | CardPurchase.requester_id.in_(device_ids)
        )
        .values(request_hash=None)
    )
    for card in cards:
        if card.status is CardStatus.PENDING:
            await close_unpaid_purchase(session, card, PurchaseStatus.CANCELLED)
        else:
            anonymize_card(session, card)
    await session.flush()


def anonymize_card(session: AsyncSession, card: MemberCard) -> None:
    if card.credits_left > 0:
        entry = LedgerEntry(credit_change=-card.credits_left, reason=LedgerReason.ADJUSTMENT)
        apply_ledger_entry(session, card, entry)
    if card.status is CardStatus.ACTIVE:
        card.status = CardStatus.EXPIRED
        card.expires_at = get_current_time()
    notify_device(session, card.device_id, LiveTopic.CARDS)
    card.owner_name = ERASED_OWNER_NAME
    card.owner_phone = card.owner_email = card.device_id = None
