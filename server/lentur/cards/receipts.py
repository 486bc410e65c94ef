"""Checking store receipts. No transaction is open while the verifier is called."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.adapters import ReceiptState, VerifiedReceipt
from lentur.cards.announcements import announce_declined_payment
from lentur.cards.models import CardPurchase, CardStatus, PurchaseStatus
from lentur.cards.purchases import FIRST_RECHECK_DELAY
from lentur.cards.settlement import activate_card, close_unpaid_purchase, lock_purchased_card
from lentur.clock import get_current_time
from lentur.payments.models import PaymentMethod
from lentur.runtime import Runtime

logger = logging.getLogger(__name__)

VERIFIER_TIMEOUT_SECONDS = 20
MAX_RECHECK_DELAY = timedelta(hours=1)
RECHECK_BATCH_SIZE = 10


async def check_store_purchase(runtime: Runtime, payment_ref: str) -> None:
    """Ask the store about a pending purchase. If it does not answer, the purchase stays pending."""
    async with runtime.open_transaction() as session:
        receipt = await session.scalar(
            select(CardPurchase.receipt).where(CardPurchase.payment_ref == payment_ref)
        )
    verifier = runtime.adapters.receipt_verifier
    if receipt is None or verifier is None:
        return
    try:
        async with asyncio.timeout(VERIFIER_TIMEOUT_SECONDS):
            verified_receipt = await verifier.verify_receipt(receipt)
    except Exception as error:
        # The exception's message may quote the receipt.
        logger.warning("ReceiptVerifier raised %s for %s", type(error).__name__, payment_ref)
        return
    async with runtime.open_transaction() as session:
        await apply_verification(session, payment_ref, verified_receipt)


async def apply_verification(
    session: AsyncSession, payment_ref: str, receipt: VerifiedReceipt | None
) -> None:
    card = await lock_purchased_card(session, payment_ref)
    if card is None or card.status is not CardStatus.PENDING:
        return
    if (
        receipt is None
        or receipt.state is ReceiptState.DECLINED
        or receipt.product_id != card.product_id
        or not await claim_transaction(session, payment_ref, receipt.transaction_id)
    ):
        announce_declined_payment(session, card)
        await close_unpaid_purchase(session, card, PurchaseStatus.DECLINED)
    elif receipt.state is ReceiptState.PURCHASED:
        await activate_card(session, card, PaymentMethod.APP_STORE)


async def claim_transaction(session: AsyncSession, payment_ref: str, transaction_id: str) -> bool:
    """Tie `transaction_id` to the purchase. Return False if another purchase has it."""
    try:
        async with session.begin_nested():
            await session.execute(
                update(CardPurchase)
                .where(CardPurchase.payment_ref == payment_ref)
                .values(transaction_id=transaction_id)
            )
    except IntegrityError:
        return False
    return True


async def claim_due_purchases(session: AsyncSession) -> Sequence[str]:
    """Return a batch of `payment_ref` values to check now, and schedule their next check.

    The delay is a tenth of the purchase's age, so an old purchase is checked less often.
    """
    now = get_current_time()
    rows = await session.scalars(
        select(CardPurchase)
        .where(CardPurchase.next_check_at <= now)
        .order_by(CardPurchase.next_check_at)
        .limit(RECHECK_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    purchases = rows.all()
    for purchase in purchases:
        delay = max((now - purchase.created_at) / 10, FIRST_RECHECK_DELAY)
        purchase.next_check_at = now + min(delay, MAX_RECHECK_DELAY)
    return [purchase.payment_ref for purchase in purchases]
