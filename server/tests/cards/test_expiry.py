import asyncio
from datetime import date, datetime

import pytest

from lentur.auth.models import Role
from lentur.cards.desk import change_expiry
from lentur.cards.tasks import process_card_deadlines
from tests.card_requests import build_receipt, buy_card


@pytest.fixture
def run_job_at(runtime, clock):
    async def run_job_at_time(jakarta_time):
        clock.move_to(datetime.fromisoformat(f"{jakarta_time}+07:00"))
        await process_card_deadlines(runtime)

    return run_job_at_time


@pytest.mark.parametrize(
    ("time", "expected_status"), [("2027-02-10T23:59", "active"), ("2027-02-11T00:00", "expired")]
)
async def test_card_expires_at_the_end_of_its_last_day(
    card, run_job_at, reload_row, time, expected_status
):
    await run_job_at(time)

    assert (await reload_row(card)).status == expected_status


@pytest.mark.usefixtures("card")
@pytest.mark.parametrize(
    ("time", "expected_count"),
    [("2027-02-03T08:59", 0), ("2027-02-03T09:00", 1), ("2027-02-11T00:00", 0)],
)
async def test_reminder_is_due_from_the_morning_seven_days_before_the_last_day(
    run_job_at, list_notifications, time, expected_count
):
    await run_job_at(time)

    assert len(await list_notifications("card_expiring", channel="push")) == expected_count


@pytest.mark.usefixtures("card")
async def test_reminder_is_sent_once_by_repeated_and_concurrent_runs(
    run_job_at, list_notifications
):
    await asyncio.gather(run_job_at("2027-02-03T09:00"), run_job_at("2027-02-03T09:00"))
    await run_job_at("2027-02-04T09:00")

    assert len(await list_notifications("card_expiring", channel="email")) == 1


async def test_card_without_credits_gets_no_reminder(
    client, factory, run_job_at, list_notifications
):
    card = await factory.create_member_card(client.device.id, credits=1)
    class_session = await factory.create_class()
    await factory.create_booking(class_session.id, client.device, member_card_id=card.id)

    await run_job_at("2027-02-03T09:00")

    assert await list_notifications("card_expiring", channel="email") == []


async def test_extended_card_is_reminded_again(
    card, factory, runtime, run_job_at, list_notifications
):
    admin = await factory.create_account(Role.OWNER)
    await run_job_at("2027-02-03T09:00")
    async with runtime.open_transaction() as session:
        await change_expiry(
            session, card.id, last_valid_day=date(2027, 3, 10), note="Injury", admin=admin
        )

    await run_job_at("2027-03-03T09:00")

    assert len(await list_notifications("card_expiring", channel="email")) == 2


@pytest.mark.usefixtures("store")
async def test_card_valid_for_a_week_gets_no_reminder_after_its_receipt(
    api, client, factory, run_job_at, list_notifications
):
    product = await factory.create_card_product(valid_days=6)
    await buy_card(api, client, product, receipt=build_receipt(product))

    await run_job_at("2027-01-11T10:00")

    assert await list_notifications("card_expiring", channel="email") == []
