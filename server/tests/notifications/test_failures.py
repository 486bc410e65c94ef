import math
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.adapters import Adapters
from lentur.clock import get_current_time
from lentur.delivery.claims import (
    LEASE_DURATION,
    MAX_ATTEMPT_COUNT,
    claim_due_notifications,
)
from lentur.delivery.errors import DeliveryError
from lentur.delivery.failures import (
    count_failed_deliveries,
    count_overdue_deliveries,
    dismiss_failed_deliveries,
    list_failed_deliveries,
    retry_failed_deliveries,
)
from lentur.delivery.service import deliver_emails, deliver_pushes
from lentur.delivery.tasks import RETENTION_PERIOD, prune_notifications
from lentur.notifications.models import Channel, DeliveryStatus, FailureReason, Notification
from lentur.notifications.outbox import Recipient, queue_notification
from tests.auth.support import create_trainer_headers
from tests.booking_requests import post_cancellation
from tests.notifications.support import (
    CLIENT_TOKEN,
    TRAINER_PATH,
    TRAINER_TOKEN,
    put_token,
    select_notifications,
)

UNAVAILABLE = DeliveryError(FailureReason.UNAVAILABLE)
CONFIRMATION_EMAIL = select_notifications("booking_confirmed", Channel.EMAIL)


async def run_in_transaction(runtime, function, *arguments):
    async with runtime.open_transaction() as session:
        return await function(session, *arguments)


async def test_retry_delay_doubles(runtime, sender, booking, clock, fetch_rows):
    sender.errors[booking.email] = [UNAVAILABLE] * 3
    delays = []

    for _ in range(3):
        await deliver_emails(runtime)
        [row] = await fetch_rows(CONFIRMATION_EMAIL)
        delays.append(row.due_at - get_current_time())
        clock.move_to(row.due_at)

    assert [math.ceil(delay.total_seconds() / 10) for delay in delays] == [1, 2, 4]


async def test_retry_waits_as_long_as_the_service_asks(runtime, sender, booking, clock):
    sender.errors[CLIENT_TOKEN] = [DeliveryError(FailureReason.UNAVAILABLE, timedelta(minutes=10))]
    await deliver_pushes(runtime)

    clock.shift(timedelta(minutes=9))
    await deliver_pushes(runtime)
    assert sender.messages == []

    clock.shift(timedelta(minutes=1))
    await deliver_pushes(runtime)
    assert sender.list_types() == ["booking_confirmed"]


async def test_retry_skips_the_phones_that_got_the_push(
    api, runtime, sender, class_session, trainer_headers, booking, clock
):
    headers = await create_trainer_headers(runtime, class_session.trainer_id)
    await put_token(api, TRAINER_PATH, headers, "tablet")
    sender.errors["tablet"] = [UNAVAILABLE]

    await deliver_pushes(runtime)
    clock.shift(timedelta(minutes=1))
    await deliver_pushes(runtime)

    assert (
        sender.list_types(TRAINER_TOKEN) == sender.list_types("tablet") == ["trainer_new_booking"]
    )


async def test_delivery_fails_after_the_last_attempt(runtime, sender, booking, clock, fetch_rows):
    sender.errors[booking.email] = [UNAVAILABLE] * MAX_ATTEMPT_COUNT

    for _ in range(MAX_ATTEMPT_COUNT):
        await deliver_emails(runtime)
        [row] = await fetch_rows(CONFIRMATION_EMAIL)
        clock.move_to(row.due_at)

    assert (row.status, row.failure_reason) == (DeliveryStatus.FAILED, FailureReason.UNAVAILABLE)


async def test_row_that_keeps_killing_workers_fails(runtime, sender, booking, clock, fetch_rows):
    for _ in range(MAX_ATTEMPT_COUNT):
        await run_in_transaction(runtime, claim_due_notifications, Channel.EMAIL, 1)
        clock.shift(LEASE_DURATION)

    await deliver_emails(runtime)

    [row] = await fetch_rows(CONFIRMATION_EMAIL)
    assert row.status is DeliveryStatus.FAILED


async def test_broken_template_does_not_stop_other_emails(runtime, sender, booking):
    async with runtime.open_transaction() as session:
        recipient = Recipient(email="budi@example.com")
        queue_notification(session, "unknown_kind", recipient, subject_id="1", context={})

    await deliver_emails(runtime)

    assert [message.recipient for message in sender.messages] == [booking.email]
    assert await run_in_transaction(runtime, count_failed_deliveries) == 1


async def test_reminder_cancelled_during_its_attempt_is_not_retried(
    api, runtime, sender, client, booking, clock, fetch_rows, monkeypatch
):
    async def cancel_and_fail(message):
        await post_cancellation(api, client, booking)
        raise UNAVAILABLE

    await deliver_pushes(runtime)
    monkeypatch.setattr(sender, "send_push", cancel_and_fail)
    clock.shift(timedelta(hours=1))

    await deliver_pushes(runtime)

    assert await fetch_rows(select_notifications("class_reminder", Channel.PUSH)) == []


async def test_rows_count_as_overdue_while_no_worker_runs(runtime, booking, clock):
    assert await run_in_transaction(runtime, count_overdue_deliveries) == 0

    clock.shift(timedelta(minutes=6))

    assert await run_in_transaction(runtime, count_overdue_deliveries) == 3


async def test_old_rows_are_pruned(runtime, sender, booking, clock, fetch_rows):
    await deliver_emails(runtime)
    clock.shift(RETENTION_PERIOD + timedelta(minutes=1))

    await prune_notifications(runtime)

    assert set(await fetch_rows(select(Notification.status))) == {DeliveryStatus.PENDING}


class TestWithoutSenders:
    @pytest.fixture(autouse=True)
    async def fail_confirmations(self, runtime, sender, booking):
        runtime.adapters = Adapters()
        await deliver_pushes(runtime)
        await deliver_emails(runtime)

    async def test_failures_name_the_recipient_and_the_cause(self, runtime):
        failures = await run_in_transaction(runtime, list_failed_deliveries, 10)

        assert [(failure.recipient, failure.explanation) for failure in failures] == [
            ("ana@example.com", "No mail server is set up."),
            ("Ana Putri", "No push service is set up."),
        ]

    async def test_retry_delivers_once_a_sender_is_set_up(self, runtime, sender):
        runtime.adapters = Adapters(mail_sender=sender)

        await run_in_transaction(runtime, retry_failed_deliveries)
        await deliver_emails(runtime)

        assert [message.recipient for message in sender.messages] == ["ana@example.com"]

    async def test_dismissed_failures_are_not_listed(self, runtime):
        await run_in_transaction(runtime, dismiss_failed_deliveries)

        assert await run_in_transaction(runtime, count_failed_deliveries) == 0

    async def test_context_is_erased_once_the_row_expires(self, runtime, clock, fetch_rows):
        clock.shift(timedelta(days=1))

        await prune_notifications(runtime)

        [row] = await fetch_rows(CONFIRMATION_EMAIL)
        assert row.context == {}
