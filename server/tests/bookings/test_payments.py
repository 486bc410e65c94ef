import pytest

from lentur.auth.models import Role
from lentur.bookings import errors
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import lock_booking
from lentur.payments.models import PaymentMethod
from tests.booking_requests import get_bookings, post_cancellation


@pytest.fixture
async def record_cash(runtime, factory, booking):
    owner = await factory.create_account(Role.OWNER)

    async def record_cash_payment(amount, *, expected_amount_due):
        async with runtime.open_transaction() as session:
            await record_payment(
                session,
                await lock_booking(session, booking.id),
                amount=amount,
                method=PaymentMethod.CASH,
                taken_by=owner,
                expected_amount_due=expected_amount_due,
            )

    return record_cash_payment


async def test_payment_reduces_the_amount_due(api, client, record_cash):
    await record_cash(100_000, expected_amount_due=300_000)

    assert (await get_bookings(api, client))["items"][0]["amountDue"] == 200_000


async def test_cancelled_paid_booking_shows_the_refund_owed(api, client, booking, record_cash):
    await record_cash(300_000, expected_amount_due=300_000)

    assert (await post_cancellation(api, client, booking)).json()["amountDue"] == -300_000


async def test_repeated_submission_is_refused(record_cash):
    await record_cash(100_000, expected_amount_due=300_000)

    with pytest.raises(errors.AmountDueChangedError):
        await record_cash(100_000, expected_amount_due=300_000)


async def test_payment_above_the_amount_due_is_refused(record_cash):
    with pytest.raises(errors.PaymentExceedsAmountDueError):
        await record_cash(300_001, expected_amount_due=300_000)


async def test_refund_above_the_payments_is_refused(record_cash):
    await record_cash(100_000, expected_amount_due=300_000)

    with pytest.raises(errors.RefundExceedsPaymentsError):
        await record_cash(-100_001, expected_amount_due=200_000)
