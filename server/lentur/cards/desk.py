"""What admins do with member cards. `lentur.refunds` refunds them."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.auth.models import Account
from lentur.cards.credits import CARD_ZONE, apply_ledger_entry, is_erased, lock_member_card
from lentur.cards.errors import (
    BalanceChangedError,
    CardErasedError,
    CardNotFoundError,
    CardNotPaidError,
    ExpiryInPastError,
    ExpiryUnchangedError,
    InsufficientCreditsError,
)
from lentur.cards.models import CardStatus, LedgerEntry, LedgerReason, MemberCard
from lentur.cards.purchases import start_purchase
from lentur.cards.schemas import PurchaseRequest
from lentur.cards.settlement import activate_card, require_awaiting_payment
from lentur.clock import get_current_date, get_day_end
from lentur.contact import Contact
from lentur.payments.models import PaymentMethod


@dataclass(frozen=True)
class DeskTransaction:
    """How, where and through whom money changed hands."""

    method: PaymentMethod
    studio_id: str
    admin: Account


async def sell_card(
    session: AsyncSession,
    request: PurchaseRequest,
    transaction: DeskTransaction,
    idempotency_key: str,
) -> MemberCard:
    """Sell an active card. A replay of `idempotency_key` returns the card that it sold."""
    result = await start_purchase(session, transaction.admin, request, idempotency_key)
    if result.card is None:
        raise CardNotFoundError(f"Purchase {result.purchase.payment_ref} has no card")
    if not result.is_replay:
        await record_card_payment(session, result.card.id, transaction)
    return result.card


async def record_card_payment(
    session: AsyncSession, card_id: str, transaction: DeskTransaction
) -> MemberCard:
    card = await lock_member_card(session, card_id)
    require_awaiting_payment(card)
    await activate_card(
        session,
        card,
        transaction.method,
        studio_id=transaction.studio_id,
        taken_by_id=transaction.admin.id,
    )
    return card


async def correct_owner(
    session: AsyncSession, card_id: str, owner: Contact, *, remove_from_device: bool
) -> None:
    """`remove_from_device` takes the card off its phone until `owner.email` restores it."""
    card = await lock_member_card(session, card_id)
    require_not_erased(card)
    card.owner_name, card.owner_phone, card.owner_email = owner.name, owner.phone, owner.email
    notify_device(session, card.device_id, LiveTopic.CARDS)
    if remove_from_device:
        card.device_id = None
    await session.flush()


async def adjust_credits(
    session: AsyncSession,
    card_id: str,
    *,
    credit_change: int,
    expected_credits_left: int,
    note: str,
    admin: Account,
) -> None:
    """`expected_credits_left` is what the admin saw, so a repeated submission is refused."""
    card = await lock_member_card(session, card_id)
    require_paid(card)
    require_not_erased(card)
    require_unchanged_balance(card, expected_credits_left)
    if card.credits_left + credit_change < 0:
        raise InsufficientCreditsError(
            f"credit_change {credit_change} exceeds credits_left {card.credits_left}",
            credits_left=card.credits_left,
        )
    entry = LedgerEntry(
        credit_change=credit_change, reason=LedgerReason.ADJUSTMENT, admin_id=admin.id, note=note
    )
    apply_ledger_entry(session, card, entry)
    await session.flush()


async def change_expiry(
    session: AsyncSession, card_id: str, *, last_valid_day: date, note: str, admin: Account
) -> None:
    """An expired card becomes active again. Existing bookings keep their credits."""
    card = await lock_member_card(session, card_id)
    require_paid(card)
    require_not_erased(card)
    if last_valid_day < get_current_date(CARD_ZONE):
        raise ExpiryInPastError(f"last_valid_day {last_valid_day} is in the past")
    expires_at = get_day_end(last_valid_day, CARD_ZONE)
    if expires_at == card.expires_at:
        raise ExpiryUnchangedError(f"last_valid_day is already {last_valid_day}")
    card.expires_at = expires_at
    card.status = CardStatus.ACTIVE
    entry = LedgerEntry(
        credit_change=0,
        reason=LedgerReason.EXPIRY_CHANGE,
        new_expires_at=expires_at,
        admin_id=admin.id,
        note=note,
    )
    apply_ledger_entry(session, card, entry)
    await session.flush()


def require_paid(card: MemberCard) -> None:
    if card.status in (CardStatus.PENDING, CardStatus.REFUNDED):
        raise CardNotPaidError(f"Member card {card.id} is {card.status}")


def require_not_erased(card: MemberCard) -> None:
    if is_erased(card):
        raise CardErasedError(f"The owner of member card {card.id} was erased")


def require_unchanged_balance(card: MemberCard, expected_credits_left: int) -> None:
    if card.credits_left != expected_credits_left:
        raise BalanceChangedError(
            f"credits_left is {card.credits_left}, not the expected {expected_credits_left}",
            credits_left=card.credits_left,
        )
