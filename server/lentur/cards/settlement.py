"""Ending a pending purchase: it activates its card, or it leaves none."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.cards.announcements import send_receipt
from lentur.cards.credits import apply_ledger_entry, calculate_expiry
from lentur.cards.errors import NotAwaitingPaymentError
from lentur.cards.expiry import skip_due_reminder
from lentur.cards.models import (
    CardPurchase,
    CardStatus,
    LedgerEntry,
    LedgerReason,
    MemberCard,
    PurchaseStatus,
)
from lentur.clock import get_current_time
from lentur.payments.models import Payment, PaymentMethod


async def lock_purchased_card(session: AsyncSession, payment_ref: str) -> MemberCard | None:
    return await session.scalar(
        select(MemberCard)
        .where(MemberCard.payment_ref == payment_ref)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def require_awaiting_payment(card: MemberCard) -> None:
    if card.pay_by is None:
        raise NotAwaitingPaymentError("This card is not awaiting a payment at the studio")


async def activate_card(
    session: AsyncSession,
    card: MemberCard,
    method: PaymentMethod,
    *,
    studio_id: str | None = None,
    taken_by_id: str | None = None,
) -> None:
    """Record the payment of the locked, pending `card`, and grant its credits."""
    card.status = CardStatus.ACTIVE
    card.expires_at = calculate_expiry(card.valid_days)
    card.pay_by = None
    skip_due_reminder(card)
    entry = LedgerEntry(
        credit_change=card.credits, reason=LedgerReason.PURCHASE, admin_id=taken_by_id
    )
    apply_ledger_entry(session, card, entry)
    if card.price > 0:
        payment = Payment(
            member_card_id=card.id,
            studio_id=studio_id,
            taken_by_id=taken_by_id,
            amount=card.price,
            method=method,
        )
        session.add(payment)
    await set_purchase_result(session, card, PurchaseStatus.PAID)
    send_receipt(session, card, method)


async def close_unpaid_purchase(
    session: AsyncSession, card: MemberCard, status: PurchaseStatus
) -> None:
    """Delete the locked, pending `card`."""
    notify_device(session, card.device_id, LiveTopic.CARDS)
    await session.delete(card)
    await set_purchase_result(session, card, status)


async def set_purchase_result(
    session: AsyncSession, card: MemberCard, status: PurchaseStatus
) -> None:
    await session.execute(
        update(CardPurchase)
        .where(CardPurchase.payment_ref == card.payment_ref)
        .values(status=status, receipt=None, next_check_at=None)
    )


async def lapse_unpaid_cards(session: AsyncSession) -> None:
    cards = await session.scalars(
        select(MemberCard)
        .where(MemberCard.pay_by <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    for card in cards.all():
        await close_unpaid_purchase(session, card, PurchaseStatus.LAPSED)
