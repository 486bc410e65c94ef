"""One attempt to send a claimed push or email."""

import re
from datetime import timedelta

from lentur.adapters import PushMessage
from lentur.clock import get_current_time
from lentur.delivery.claims import Claim
from lentur.delivery.errors import DeliveryError, InvalidPushTokenError
from lentur.errors import RateLimitedError
from lentur.notifications.models import DeliveryStatus, FailureReason
from lentur.notifications.rendering import build_push_data, render_email, render_push
from lentur.runtime import Runtime
from lentur.tokens import hash_token

# The app asks for permission after the first booking, so its token follows its first push.
PUSH_TOKEN_WAIT = timedelta(minutes=5)
PUSH_TOKEN_RECHECK_DELAY = timedelta(minutes=1)

# Anyone can cause these emails to any address, by typing it into a booking.
LIMITED_EMAIL_KINDS = ("booking_confirmed", "booking_changed", "waitlist_offer")
EMAIL_LIMIT_PER_MAILBOX = "20/hour;40/day"


async def send_push(runtime: Runtime, claim: Claim) -> None:
    notification = claim.notification
    if not claim.push_tokens:
        handle_missing_token(claim)
        return
    sender = runtime.adapters.push_sender
    if sender is None:
        raise DeliveryError(FailureReason.NOT_CONFIGURED)

    title, body = render_push(notification.kind, claim.language, notification.context)
    data = build_push_data(notification.id, notification.kind, notification.context)
    errors = []
    for push_token in claim.push_tokens:
        if push_token.id in notification.delivered_token_ids:
            continue
        message = PushMessage(push_token.token, title, body, data, notification.expires_at)
        try:
            await sender.send_push(message)
        except InvalidPushTokenError:
            claim.invalid_tokens.append(push_token.token)
        except DeliveryError as error:
            errors.append(error)
        else:
            notification.delivered_token_ids.append(push_token.id)
    if errors:
        raise next(filter(DeliveryError.is_transient, errors), errors[0])
    was_delivered = bool(notification.delivered_token_ids)
    claim.finish_delivery(DeliveryStatus.SENT if was_delivered else DeliveryStatus.DROPPED)


def handle_missing_token(claim: Claim) -> None:
    notification = claim.notification
    now = get_current_time()
    if notification.device_id is not None and now < notification.created_at + PUSH_TOKEN_WAIT:
        claim.postpone_delivery(FailureReason.NO_PUSH_TOKEN, now + PUSH_TOKEN_RECHECK_DELAY)
    else:
        claim.finish_delivery(DeliveryStatus.DROPPED)


async def send_email(runtime: Runtime, claim: Claim) -> None:
    notification = claim.notification
    sender = runtime.adapters.mail_sender
    if sender is None:
        raise DeliveryError(FailureReason.NOT_CONFIGURED)
    address = notification.email
    is_limited = notification.kind in LIMITED_EMAIL_KINDS and notification.attempt_count == 1
    if address is None or (is_limited and not await consume_mailbox_quota(runtime, address)):
        claim.finish_delivery(DeliveryStatus.DROPPED)
        return
    await sender.send_mail(
        render_email(notification.kind, claim.language, notification.context, address)
    )
    claim.finish_delivery(DeliveryStatus.SENT)


async def consume_mailbox_quota(runtime: Runtime, address: str) -> bool:
    """Return False if the quota is used up. Dots and +tags do not make another mailbox."""
    mailbox = re.sub(r"\+[^@]*|\.", "", address.lower())
    try:
        await runtime.rate_limiter.enforce_limit(
            EMAIL_LIMIT_PER_MAILBOX, "mailbox", hash_token(mailbox)
        )
    except RateLimitedError:
        return False
    return True
