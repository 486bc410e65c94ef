import asyncio

import pytest
from sqlalchemy import select

from lentur.payments.models import Payment


@pytest.fixture
def post_payment(api, booking, headers):
    async def send_payment(headers=headers, **fields):
        body = {"amount": 100_000, "method": "qris", "expectedAmountDue": 450_000, **fields}
        return await api.post(
            f"/trainer/bookings/{booking.id}/payments", json=body, headers=headers
        )

    return send_payment


async def test_payment_lowers_the_amount_due(post_payment):
    assert (await post_payment()).json() == {"amountDue": 350_000}


async def test_payment_records_the_method_and_the_trainer(post_payment, class_session, fetch_rows):
    await post_payment()

    [payment] = await fetch_rows(select(Payment))

    assert (payment.method, payment.taken_by_id) == ("qris", class_session.trainer_id)


async def test_concurrent_repeats_are_recorded_once(post_payment):
    responses = await asyncio.gather(post_payment(), post_payment(), post_payment())

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_amount_above_the_amount_due_is_refused(post_payment):
    assert (await post_payment(amount=450_001)).json()["code"] == "payment_exceeds_amount_due"


@pytest.mark.parametrize("fields", [{"amount": -50_000}, {"amount": 0}, {"method": "app_store"}])
async def test_refund_zero_and_store_method_are_refused(post_payment, fields):
    assert (await post_payment(**fields)).status_code == 422


async def test_another_trainer_cannot_record_a_payment(post_payment, other_headers):
    assert (await post_payment(other_headers)).status_code == 404
