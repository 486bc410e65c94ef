import asyncio

import pytest
from sqlalchemy import select

from lentur.payments.models import Payment
from tests.back_office.browser import get_field_error, get_input_value, get_page_text

PAYMENT_FIELDS = {"amount": "Rp 150.000", "method": "qris", "expected_amount_due": "150000"}
REFUND_FIELDS = PAYMENT_FIELDS | {"expected_amount_due": "-150000"}


@pytest.fixture
async def path(factory):
    booking = await factory.create_booking((await factory.create_class()).id)
    return f"/admin/bookings/{booking.id}"


@pytest.fixture
async def cancelled_path(desk, path):
    """The page of a booking that was paid and then cancelled."""
    await desk.submit_form(f"{path}/payment", PAYMENT_FIELDS)
    await desk.submit_form(f"{path}/cancel")
    return path


async def test_payment_form_proposes_the_amount_due(desk, path):
    assert get_input_value(await desk.get(path), "amount") == "Rp 150.000"


async def test_payment_is_listed_with_its_method_and_taker(desk, path):
    response = await desk.submit_form(f"{path}/payment", PAYMENT_FIELDS)

    assert "QRIS Mon 11 Jan, 08:00 WITA · Putu Ariani Rp 150.000" in get_page_text(response)


async def test_part_payment_leaves_the_rest_due(desk, path):
    response = await desk.submit_form(f"{path}/payment", PAYMENT_FIELDS | {"amount": "100,000"})

    assert "Paid Rp 100.000 Due Rp 50.000" in get_page_text(response)


async def test_double_submit_records_one_payment(desk, path, fetch_rows):
    fields = PAYMENT_FIELDS | {"amount": "50.000"}

    await asyncio.gather(*[desk.submit_form(f"{path}/payment", fields) for _ in range(2)])

    assert await fetch_rows(select(Payment.amount)) == [50_000]


async def test_stale_form_is_shown_again_with_the_current_amount_due(desk, path):
    fields = PAYMENT_FIELDS | {"amount": "50.000"}
    await desk.submit_form(f"{path}/payment", fields)

    response = await desk.submit_form(f"{path}/payment", fields)

    assert "the amount due has just changed" in get_page_text(response)
    assert get_input_value(response, "expected_amount_due") == "100000"


@pytest.mark.parametrize(
    ("field_name", "value", "error"),
    [
        ("amount", "200.000", "That is more than is due."),
        ("amount", "0", "Enter an amount from Rp 1 to Rp 1.000.000.000."),
        ("method", "app_store", "Choose one of the options."),
    ],
)
async def test_unusable_payment_is_explained(desk, path, field_name, value, error):
    response = await desk.submit_form(f"{path}/payment", PAYMENT_FIELDS | {field_name: value})

    assert get_field_error(response, field_name) == error


async def test_cancelled_booking_shows_the_refund_owed(desk, cancelled_path):
    assert "Refund owed Rp 150.000" in get_page_text(await desk.get(cancelled_path))


async def test_only_an_owner_is_offered_the_refund(owner, desk, cancelled_path):
    assert "/refund" in (await owner.get(cancelled_path)).text
    assert "/refund" not in (await desk.get(cancelled_path)).text


async def test_refund_is_a_negative_payment(owner, cancelled_path, fetch_rows):
    await owner.submit_form(f"{cancelled_path}/refund", REFUND_FIELDS)

    assert sorted(await fetch_rows(select(Payment.amount))) == [-150_000, 150_000]


async def test_refund_cannot_exceed_the_payments(owner, cancelled_path):
    response = await owner.submit_form(
        f"{cancelled_path}/refund", REFUND_FIELDS | {"amount": "150.001"}
    )

    assert get_field_error(response, "amount") == "That is more than was paid."
