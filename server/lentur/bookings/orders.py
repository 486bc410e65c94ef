"""Applying an order to a booking: the rules that a new booking and a change share."""

from collections import Counter
from collections.abc import Mapping, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.bookings.errors import ClassFullError, PriceChangedError, ServiceNotOfferedError
from lentur.bookings.models import Booking, ServiceLine
from lentur.bookings.pricing import NO_COVERAGE, CardCoverage, PricedService, calculate_price
from lentur.bookings.schemas import BookingOrder, ServiceRequest
from lentur.cards.credits import apply_ledger_entry, is_valid_at, lock_member_cards
from lentur.cards.errors import CardNotFoundError, CardUnusableError
from lentur.cards.models import LedgerEntry, LedgerReason, MemberCard
from lentur.devices.models import Device
from lentur.schedule.models import ClassSession
from lentur.studios.service import list_active_services


async def apply_order(
    session: AsyncSession,
    booking: Booking,
    order: BookingOrder,
    device: Device | None,
    ledger_reason: LedgerReason,
) -> None:
    """Take the spots and credits of `order` in the locked `booking.class_session`, and save.

    The spots that `booking` held must already be released. The desk passes no `device`, and
    may use any card.
    """
    class_session = booking.class_session
    if order.party_size > class_session.spots_left:
        raise ClassFullError(class_session.spots_left)

    lines = await build_service_lines(session, booking, order.services)
    cards = await lock_member_cards(session, [booking.member_card_id, order.member_card_id])
    credit_changes: Counter[str] = Counter()
    if booking.member_card_id is not None:
        credit_changes[booking.member_card_id] += booking.credits_used

    coverage = NO_COVERAGE
    if order.member_card_id is not None:
        card = get_own_card(cards, order.member_card_id, device)
        coverage = get_card_coverage(card, class_session, returned_credits=credit_changes[card.id])
    price = calculate_price(
        class_type=class_session.type,
        class_price=booking.class_price,
        party_size=order.party_size,
        services=[PricedService(line.service_id, line.unit_price, line.qty) for line in lines],
        coverage=coverage,
    )
    if order.expected_total not in (None, price.total):
        raise PriceChangedError(price.total)

    for line in lines:
        line.included = line.service_id in coverage.included_service_ids
    class_session.booked_count += order.party_size
    booking.party_size = order.party_size
    booking.guest_names = order.guest_names
    booking.services = lines
    booking.member_card_id = order.member_card_id
    booking.credits_used = price.credits_used
    booking.total = price.total
    session.add(booking)
    await session.flush()

    if order.member_card_id is not None:
        credit_changes[order.member_card_id] -= price.credits_used
    for card_id, credit_change in credit_changes.items():
        record_credit_change(session, cards[card_id], booking, credit_change, ledger_reason)


def record_credit_change(
    session: AsyncSession,
    card: MemberCard,
    booking: Booking,
    credit_change: int,
    reason: LedgerReason,
) -> None:
    if credit_change != 0:
        entry = LedgerEntry(
            credit_change=credit_change,
            reason=reason,
            booking_id=booking.id,
            session_id=booking.session_id,
        )
        apply_ledger_entry(session, card, entry)


async def build_service_lines(
    session: AsyncSession, booking: Booking, requests: Sequence[ServiceRequest]
) -> list[ServiceLine]:
    """Price `requests`. A service that `booking` already has keeps its booked unit price."""
    if not requests:
        return []
    services = await list_active_services(session, booking.class_session.studio_id)
    offered = {service.id: (service.name, service.unit_price) for service in services}
    offered |= {line.service_id: (line.name, line.unit_price) for line in booking.services}

    lines = []
    for request in requests:
        if request.service_id not in offered:
            raise ServiceNotOfferedError(f"The studio does not offer service {request.service_id}")
        name, unit_price = offered[request.service_id]
        lines.append(
            ServiceLine(
                service_id=request.service_id, name=name, qty=request.qty, unit_price=unit_price
            )
        )
    return sorted(lines, key=lambda line: line.name)


def get_own_card(
    cards: Mapping[str, MemberCard], card_id: str, device: Device | None
) -> MemberCard:
    card = cards.get(card_id)
    if card is None or (device is not None and card.device_id != device.id):
        raise CardNotFoundError(f"No member card has id {card_id}")
    return card


def get_card_coverage(
    card: MemberCard, class_session: ClassSession, returned_credits: int
) -> CardCoverage:
    credits_left = card.credits_left + returned_credits
    if credits_left == 0 or not is_valid_at(card, class_session.starts_at):
        raise CardUnusableError(
            f"Member card {card.id} has no credits, is not active or expires before the class"
        )
    return CardCoverage(credits_left, card.covered_class_types, card.included_service_ids)
