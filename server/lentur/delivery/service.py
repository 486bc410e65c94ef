"""The jobs that deliver due outbox rows, at least once each."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable

from sqlalchemy import func, select

from lentur.delivery.claims import (
    MAX_ATTEMPT_COUNT,
    Claim,
    claim_due_notifications,
    save_outcomes,
)
from lentur.delivery.errors import DeliveryError
from lentur.delivery.push_tokens import delete_invalid_tokens
from lentur.delivery.sending import send_email, send_push
from lentur.notifications.models import Channel, DeliveryStatus, FailureReason
from lentur.runtime import Runtime

logger = logging.getLogger(__name__)

SendFunction = Callable[[Runtime, Claim], Awaitable[None]]

PUSH_BATCH_SIZE = 20
# Each email opens a connection, and SMTP servers allow few at a time.
EMAIL_BATCH_SIZE = 4
# Shorter than the lease of a claim.
ATTEMPT_TIMEOUT_SECONDS = 45
MAX_RUN_SECONDS = 60
EMAIL_LOCK_NAME = "deliver_emails"


async def deliver_pushes(runtime: Runtime) -> None:
    await deliver_batches(runtime, Channel.PUSH, PUSH_BATCH_SIZE, send_push)


async def deliver_emails(runtime: Runtime) -> None:
    """Only one call runs at a time, so that a slow SMTP server cannot occupy every process."""
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(EMAIL_LOCK_NAME)))
    async with runtime.open_transaction() as session:
        if await session.scalar(try_lock):
            await deliver_batches(runtime, Channel.EMAIL, EMAIL_BATCH_SIZE, send_email)


async def deliver_batches(
    runtime: Runtime, channel: Channel, batch_size: int, send: SendFunction
) -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    async with runtime.engine.connect() as connection:
        while time.monotonic() < deadline:
            async with runtime.session_factory(bind=connection) as session, session.begin():
                claims = await claim_due_notifications(session, channel, batch_size)
            if not claims:
                return
            await asyncio.gather(*(attempt_delivery(runtime, claim, send) for claim in claims))
            invalid_tokens = [token for claim in claims for token in claim.invalid_tokens]
            async with runtime.session_factory(bind=connection) as session, session.begin():
                await save_outcomes(session, claims)
                await delete_invalid_tokens(session, invalid_tokens)


async def attempt_delivery(runtime: Runtime, claim: Claim, send: SendFunction) -> None:
    notification = claim.notification
    if notification.has_expired():
        claim.finish_delivery(DeliveryStatus.DROPPED)
    elif notification.attempt_count > MAX_ATTEMPT_COUNT:
        # The last attempt ended with its worker.
        claim.record_failure(DeliveryError(FailureReason.INTERNAL_ERROR))
    else:
        try:
            await asyncio.wait_for(send(runtime, claim), ATTEMPT_TIMEOUT_SECONDS)
        except DeliveryError as error:
            logger.warning("Notification %s was not delivered: %s", notification.id, error.reason)
            claim.record_failure(error)
        except TimeoutError:
            claim.record_failure(DeliveryError(FailureReason.UNAVAILABLE))
        except Exception:
            # The other rows of the batch must still be saved.
            logger.exception("Notification %s could not be sent", notification.id)
            claim.record_failure(DeliveryError(FailureReason.INTERNAL_ERROR))
