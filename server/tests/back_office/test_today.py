from datetime import UTC, datetime, timedelta

import pytest

from lentur.cards.models import CardStatus
from lentur.clock import get_current_time
from lentur.notifications.models import Channel, DeliveryStatus, FailureReason, Notification
from lentur.privacy.models import DeletionRequest
from lentur.schedule.models import CancellationReason, ClassStatus
from tests.back_office.browser import get_page_text


async def get_today_text(browser):
    return get_page_text(await browser.get("/admin/"))


@pytest.fixture
async def paid_booking(desk, factory):
    """A party of 2 that has paid Rp 100.000 of Rp 300.000 in cash."""
    booking = await factory.create_booking((await factory.create_class()).id, party_size=2)
    fields = {"amount": "100.000", "method": "cash", "expected_amount_due": "300000"}
    await desk.submit_form(f"/admin/bookings/{booking.id}/payment", fields)
    return booking


@pytest.fixture
async def failed_delivery(factory):
    notification = Notification(
        channel=Channel.EMAIL,
        kind="booking_confirmed",
        email="ana@example.com",
        subject_id="booking",
        context={},
        status=DeliveryStatus.FAILED,
        failure_reason=FailureReason.NOT_CONFIGURED,
        due_at=get_current_time(),
    )
    return await factory.save_row(notification)


async def test_empty_database_shows_the_checklist(owner):
    assert "Add a studio" in await get_today_text(owner)


async def test_checklist_ends_with_the_first_class(owner, factory):
    await factory.create_class()

    assert "Welcome to Lentur" not in await get_today_text(owner)


async def test_class_shows_its_counts_and_amount_to_collect(desk, paid_booking, clock):
    clock.move_to(paid_booking.class_session.starts_at - timedelta(minutes=5))
    await desk.submit_form(f"/admin/bookings/{paid_booking.id}/check-in")

    assert "11:00 Deep Stretch Made Wirawan 2/10 2 Rp 200.000" in await get_today_text(desk)


async def test_payments_are_totalled_by_method(desk, paid_booking):
    assert "Cash Rp 100.000 QRIS Rp 0" in await get_today_text(desk)


async def test_payments_of_yesterday_are_left_out(desk, paid_booking, clock):
    clock.shift(timedelta(days=1))

    assert "Taken today Rp 0" in await get_today_text(desk)


async def test_each_studio_has_its_own_today(desk, factory, clock):
    await factory.create_studio()
    await factory.create_studio(name="Kemang", timezone="Asia/Jakarta")
    clock.move_to(datetime(2027, 1, 11, 16, 30, tzinfo=UTC))

    text = await get_today_text(desk)

    assert "Lentur Canggu Tue 12 Jan · WITA" in text
    assert "Lentur Kemang Mon 11 Jan · WIB" in text


async def test_nothing_needs_attention_on_an_ordinary_day(desk, paid_booking):
    assert "Needs attention" not in await get_today_text(desk)


async def test_refund_owed_needs_attention(desk, paid_booking):
    await desk.submit_form(f"/admin/bookings/{paid_booking.id}/cancel")

    assert "Ana Putri is owed a refund of Rp 100.000" in await get_today_text(desk)


async def test_overdue_deliveries_need_attention(desk, paid_booking, clock):
    clock.shift(timedelta(minutes=10))

    assert "Emails and pushes are not going out" in await get_today_text(desk)


async def test_failed_delivery_shows_its_cause(desk, failed_delivery):
    assert "No mail server is set up" in await get_today_text(desk)


@pytest.mark.parametrize(
    ("action", "status"), [("retry", DeliveryStatus.PENDING), ("dismiss", DeliveryStatus.DROPPED)]
)
async def test_failed_delivery_is_resolved(desk, failed_delivery, reload_row, action, status):
    await desk.submit_form(f"/admin/deliveries/{action}")

    assert (await reload_row(failed_delivery)).status is status


async def test_only_an_owner_sees_a_deletion_request(owner, desk, factory, client):
    await factory.save_row(DeletionRequest(device_id=client.device.id))

    assert "asked for their data to be deleted" in await get_today_text(owner)
    assert "asked for their data to be deleted" not in await get_today_text(desk)


async def test_card_to_be_paid_at_the_studio_needs_attention(desk, factory):
    pay_by = get_current_time() + timedelta(days=14)
    await factory.create_member_card(None, status=CardStatus.PENDING, pay_by=pay_by)

    assert "1 member card is to be paid at the studio" in await get_today_text(desk)


async def test_class_without_a_trainer_needs_attention(desk, factory):
    await factory.create_class(
        status=ClassStatus.CANCELLED, cancellation_reason=CancellationReason.TRAINER_UNAVAILABLE
    )

    assert "1 class needs another trainer" in await get_today_text(desk)


async def test_class_of_a_deactivated_studio_needs_no_trainer(desk, factory):
    await factory.create_class(
        studio_id=(await factory.create_studio(active=False)).id,
        status=ClassStatus.CANCELLED,
        cancellation_reason=CancellationReason.TRAINER_UNAVAILABLE,
    )

    assert "needs another trainer" not in await get_today_text(desk)
