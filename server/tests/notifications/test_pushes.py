import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.factory import CONTACT
from lentur.auth.models import Account
from lentur.bookings.creation import create_client_booking
from lentur.bookings.schemas import BookingRequest
from lentur.delivery.sending import PUSH_TOKEN_WAIT
from lentur.delivery.service import deliver_emails, deliver_pushes
from lentur.notifications.models import Channel, DeliveryStatus, Notification
from lentur.notifications.outbox import readdress_pending_notifications
from lentur.schemas import Language
from tests.booking_requests import post_cancellation
from tests.notifications.support import (
    DEVICE_PATH,
    TRAINER_TOKEN,
    put_token,
    select_notifications,
)


async def update_trainer(runtime, class_session, **values):
    async with runtime.open_transaction() as session:
        await session.execute(
            update(Account).where(Account.id == class_session.trainer_id).values(values)
        )


async def test_confirmation_names_the_class_and_its_ticket(runtime, sender, booking):
    await deliver_pushes(runtime)

    [push] = sender.messages
    assert push.body == "Deep Stretch, Mon 11 Jan, 11:00 WITA at Lentur Canggu."
    assert push.data["bookingId"] == booking.id


async def test_push_uses_the_language_of_the_device(api, runtime, factory, sender, class_session):
    client = await factory.create_client(Language.INDONESIAN)
    await put_token(api, DEVICE_PATH, client.headers, "phone")
    await factory.create_booking(class_session.id, client.device)

    await deliver_pushes(runtime)

    assert sender.messages[0].body == "Deep Stretch, Sen 11 Jan, 11.00 WITA di Lentur Canggu."


async def test_trainer_is_alerted_to_a_new_booking_in_their_language(
    runtime, factory, sender, class_session, trainer_headers
):
    await update_trainer(runtime, class_session, language=Language.INDONESIAN)
    await factory.create_booking(class_session.id, party_size=3)

    await deliver_pushes(runtime)

    [push] = sender.messages
    assert push.body == "Ana Putri, 3 orang · Deep Stretch, Sen 11 Jan, 11.00 WITA"
    assert push.data["sessionId"] == class_session.id


async def test_trainer_is_alerted_to_a_cancellation(
    api, runtime, sender, trainer_headers, client, booking
):
    await post_cancellation(api, client, booking)

    await deliver_pushes(runtime)

    assert "trainer_booking_cancelled" in sender.list_types(TRAINER_TOKEN)


@pytest.mark.parametrize("values", [{"active": False}, {"auth_subject": "after-password-reset"}])
async def test_trainer_without_access_gets_no_push(
    runtime, sender, class_session, trainer_headers, booking, values
):
    await update_trainer(runtime, class_session, **values)

    await deliver_pushes(runtime)

    assert sender.list_types(TRAINER_TOKEN) == []


async def test_confirmation_waits_for_the_token_that_follows_the_first_booking(
    api, runtime, factory, sender, class_session, client
):
    await factory.create_booking(class_session.id, client.device)
    await deliver_pushes(runtime)

    await put_token(api, DEVICE_PATH, client.headers, "new-phone")
    await deliver_pushes(runtime)

    assert sender.list_types("new-phone") == ["booking_confirmed"]


async def test_push_to_a_device_that_never_registers_is_dropped(
    runtime, factory, sender, class_session, clock, fetch_rows
):
    await factory.create_booking(class_session.id)
    clock.shift(PUSH_TOKEN_WAIT)

    await deliver_pushes(runtime)

    [row] = await fetch_rows(select_notifications("booking_confirmed", Channel.PUSH))
    assert row.status is DeliveryStatus.DROPPED


async def test_rolled_back_booking_sends_nothing(
    runtime, sender, class_session, subscribed_client, trainer_headers, fetch_rows
):
    request = BookingRequest(session_id=class_session.id, party_size=1, **CONTACT)
    async with runtime.session_factory() as session:
        await create_client_booking(session, subscribed_client.device, request, "key")
        assert await session.scalar(select(Notification)) is not None
        await session.rollback()

    await deliver_pushes(runtime)
    await deliver_emails(runtime)

    assert sender.messages == []
    assert await fetch_rows(select(Notification)) == []


async def test_concurrent_jobs_send_each_push_once(
    runtime, factory, sender, class_session, trainer_headers
):
    for _ in range(10):
        await factory.create_booking(class_session.id)

    await asyncio.gather(*(deliver_pushes(runtime) for _ in range(4)))

    assert sender.list_types(TRAINER_TOKEN) == ["trainer_new_booking"] * 10


class TestReminder:
    @pytest.fixture(autouse=True)
    async def deliver_confirmation(self, runtime, sender, booking):
        await deliver_pushes(runtime)
        sender.messages.clear()

    @pytest.mark.parametrize(
        ("minutes_before_start", "expected_types"),
        [(121, []), (120, ["class_reminder"]), (1, ["class_reminder"]), (0, [])],
    )
    async def test_is_sent_from_two_hours_before_until_the_start(
        self, runtime, sender, class_session, clock, minutes_before_start, expected_types
    ):
        clock.move_to(class_session.starts_at - timedelta(minutes=minutes_before_start))

        await deliver_pushes(runtime)

        assert sender.list_types() == expected_types

    async def test_is_not_sent_after_a_cancellation(
        self, api, runtime, sender, class_session, client, booking, clock
    ):
        await post_cancellation(api, client, booking)
        clock.move_to(class_session.starts_at - timedelta(hours=2))

        await deliver_pushes(runtime)

        assert sender.messages == []

    async def test_follows_its_booking_to_another_phone(
        self, api, runtime, factory, sender, class_session, booking, clock
    ):
        new_client = await factory.create_client()
        await put_token(api, DEVICE_PATH, new_client.headers, "new-phone")
        async with runtime.open_transaction() as session:
            await readdress_pending_notifications(session, [booking.id], new_client.device.id)
        clock.move_to(class_session.starts_at - timedelta(hours=2))

        await deliver_pushes(runtime)

        assert [push.token for push in sender.messages] == ["new-phone"]
