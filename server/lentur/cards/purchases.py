"""Starting, reading and cancelling a purchase. `settlement` decides its result."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.after_commit import LiveTopic, notify_device
from lentur.auth.models import Account
from lentur.cards.catalogue import get_product
from lentur.cards.credits import calculate_expiry
from lentur.cards.errors import CardProductWithdrawnError, PurchaseNotFoundError
from lentur.cards.models import CardProduct, CardPurchase, CardStatus, MemberCard, PurchaseStatus
from lentur.cards.schemas import PurchaseRequest
from lentur.cards.settlement import (
    close_unpaid_purchase,
    lock_purchased_card,
    require_awaiting_payment,
)
from lentur.clock import get_current_time
from lentur.contact import Contact
from lentur.devices.models import Device
from lentur.errors import IdempotencyKeyReusedError
from lentur.idempotency import hash_request
from lentur.tokens import generate_id

STUDIO_PAYMENT_DAYS = 14
# The request itself checks the receipt. The periodic job takes over after this delay.
FIRST_RECHECK_DELAY = timedelta(seconds=10)


@dataclass(frozen=True)
class PurchaseResult:
    purchase: CardPurchase
    # None if the purchase ended unpaid.
    card: MemberCard | None
    is_replay: bool = False


async def start_purchase(
    session: AsyncSession,
    requester: Device | Account,
    request: PurchaseRequest,
    idempotency_key: str,
) -> PurchaseResult:
    """Create a pending card. The card of a desk sale, requested by an admin, has no device."""
    # Concurrent replays have no row to lock yet.
    lock_key = func.hashtextextended(f"card_purchase:{requester.id}:{idempotency_key}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    earlier_purchase = await session.scalar(
        select(CardPurchase).filter_by(requester_id=requester.id, idempotency_key=idempotency_key)
    )
    if earlier_purchase is not None:
        if earlier_purchase.request_hash != hash_request(request):
            raise IdempotencyKeyReusedError
        result = await get_purchase(session, earlier_purchase.payment_ref)
        return PurchaseResult(result.purchase, result.card, is_replay=True)

    product = await get_product(session, request.product_id)
    card = build_pending_card(product, request)
    card.device_id = requester.id if isinstance(requester, Device) else None
    purchase = CardPurchase(
        payment_ref=card.payment_ref,
        requester_id=requester.id,
        idempotency_key=idempotency_key,
        request_hash=hash_request(request),
    )
    if request.receipt is not None:
        # The store has taken the money, so a package withdrawn meanwhile is still honored.
        purchase.receipt = request.receipt
        purchase.next_check_at = get_current_time() + FIRST_RECHECK_DELAY
    elif product.active:
        card.pay_by = calculate_expiry(STUDIO_PAYMENT_DAYS)
    else:
        raise CardProductWithdrawnError(f"Card package {product.id} is no longer on sale")
    session.add_all([card, purchase])
    await session.flush()
    notify_device(session, card.device_id, LiveTopic.CARDS)
    return PurchaseResult(purchase, card)


def build_pending_card(product: CardProduct, owner: Contact) -> MemberCard:
    return MemberCard(
        product_id=product.id,
        name=product.name,
        credits=product.credits,
        covered_class_types=product.covered_class_types,
        included_service_ids=product.included_service_ids,
        valid_days=product.valid_days,
        price=product.price,
        owner_name=owner.name,
        owner_phone=owner.phone,
        owner_email=owner.email,
        status=CardStatus.PENDING,
        payment_ref=generate_id(),
    )


async def get_purchase(
    session: AsyncSession, payment_ref: str, device: Device | None = None
) -> PurchaseResult:
    """Return a purchase that `device` made or whose card it holds, or any if no `device`."""
    rows = await session.execute(
        select(CardPurchase, MemberCard)
        .outerjoin(MemberCard, MemberCard.payment_ref == CardPurchase.payment_ref)
        .where(CardPurchase.payment_ref == payment_ref)
        .execution_options(populate_existing=True)
    )
    row = rows.one_or_none()
    result = PurchaseResult(*row) if row else None
    if result is None or (device is not None and not is_visible_to(result, device)):
        raise PurchaseNotFoundError(f"No purchase has paymentRef {payment_ref}")
    return result


def is_visible_to(result: PurchaseResult, device: Device) -> bool:
    is_holder = result.card is not None and result.card.device_id == device.id
    return is_holder or result.purchase.requester_id == device.id


async def cancel_purchase(
    session: AsyncSession, payment_ref: str, device: Device | None
) -> CardPurchase:
    """Cancel a card that awaits payment at the studio, idempotently. The desk has no `device`."""
    card = await lock_purchased_card(session, payment_ref)
    purchase = (await get_purchase(session, payment_ref, device)).purchase
    if card is not None:
        if device is not None and card.device_id != device.id:
            raise PurchaseNotFoundError(f"The card of purchase {payment_ref} is on another device")
        require_awaiting_payment(card)
        await close_unpaid_purchase(session, card, PurchaseStatus.CANCELLED)
    return purchase
