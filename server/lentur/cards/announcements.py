"""The notifications that member cards cause."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.credits import CARD_ZONE, get_last_valid_time
from lentur.cards.models import MemberCard
from lentur.clock import get_current_time
from lentur.notifications.models import Channel
from lentur.notifications.outbox import Recipient, queue_notification
from lentur.payments.models import PaymentMethod

# For this long after a purchase the app polls, and shows a refusal itself.
APP_POLLING_PERIOD = timedelta(seconds=60)


def get_owner(card: MemberCard) -> Recipient:
    return Recipient(device_id=card.device_id, email=card.owner_email)


def build_card_context(card: MemberCard) -> dict[str, object]:
    return {
        "member_card_id": card.id,
        "card_name": card.name,
        "name": card.owner_name,
        "credits_left": card.credits_left,
        "timezone": CARD_ZONE.key,
        "last_valid_at": card.expires_at and get_last_valid_time(card.expires_at).isoformat(),
    }


def send_receipt(session: AsyncSession, card: MemberCard, method: PaymentMethod) -> None:
    context = {
        **build_card_context(card),
        "price": card.price,
        "payment_method": method,
        "payment_ref": card.payment_ref,
        "paid_at": get_current_time().isoformat(),
        "is_on_phone": card.device_id is not None,
    }
    queue_notification(
        session, "card_activated", get_owner(card), subject_id=card.id, context=context
    )


def announce_declined_payment(session: AsyncSession, card: MemberCard) -> None:
    if get_current_time() - card.created_at > APP_POLLING_PERIOD:
        queue_notification(
            session,
            "card_payment_declined",
            get_owner(card),
            channels=[Channel.PUSH],
            subject_id=card.id,
            context={"member_card_id": card.id, "card_name": card.name},
        )


def send_expiry_reminder(session: AsyncSession, card: MemberCard) -> None:
    queue_notification(
        session,
        "card_expiring",
        get_owner(card),
        subject_id=card.id,
        context=build_card_context(card),
        expires_at=card.expires_at,
    )
