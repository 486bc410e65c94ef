"""Transactions of different features that meet on the same rows."""

import asyncio

from sqlalchemy import select, text

from dev.factory import CONTACT
from lentur.bookings.models import Booking
from lentur.cards.models import MemberCard
from lentur.privacy.erasure import erase_client
from lentur.privacy.records import ClientScope
from lentur.restore.transfer import transfer_records
from lentur.schedule.models import ClassSession
from lentur.schedule.service import lock_class
from tests.booking_requests import get_refusal, post_booking, put_booking
from tests.processes import wait_until
from tests.reliability.scenario import RESTORE_CODE, create_emailed_secrets

BLOCKED_TRANSACTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_tasks_in_order(runtime, *coroutines):
    """Start each coroutine once the earlier ones have finished or are waiting for a lock."""
    tasks = []

    async def are_all_blocked_or_done():
        async with runtime.engine.connect() as connection:
            blocked_count = await connection.scalar(BLOCKED_TRANSACTION_COUNT)
        return blocked_count + sum(task.done() for task in tasks) >= len(tasks)

    for coroutine in coroutines:
        tasks.append(asyncio.create_task(coroutine))
        await wait_until(are_all_blocked_or_done)
    return asyncio.gather(*tasks)


async def queue_behind_class_lock(runtime, class_session, *coroutines):
    async with runtime.open_transaction() as session:
        await lock_class(session, class_session.id)
        results = await start_tasks_in_order(runtime, *coroutines)
    return await results


async def erase_scope(runtime, **scope):
    async with runtime.open_transaction() as session:
        await erase_client(session, runtime.settings, ClientScope(**scope))


async def test_an_erasure_covers_a_booking_that_is_in_flight(
    api, runtime, factory, client, fetch_rows
):
    class_session = await factory.create_class()

    await queue_behind_class_lock(
        runtime,
        class_session,
        post_booking(api, client, class_session),
        erase_scope(runtime, device_ids=[client.device.id]),
    )

    assert await fetch_rows(select(Booking.email)) == [None]


async def test_a_booking_that_waits_for_an_erasure_is_refused(api, runtime, factory, client):
    class_session = await factory.create_class()
    await factory.create_booking(class_session.id, client.device)

    _, response = await queue_behind_class_lock(
        runtime,
        class_session,
        erase_scope(runtime, device_ids=[client.device.id]),
        post_booking(api, client, class_session),
    )

    assert get_refusal(response) == (410, "client_erased")


async def test_an_erasure_and_a_restore_of_one_email_do_not_deadlock(api, runtime, factory, client):
    class_session = await factory.create_class()
    await factory.create_booking(class_session.id)
    await create_emailed_secrets(runtime, await factory.create_account(), client.device)
    body = {"email": CONTACT["email"], "code": RESTORE_CODE}

    _, response = await queue_behind_class_lock(
        runtime,
        class_session,
        erase_scope(runtime, email=CONTACT["email"]),
        api.post("/restore", json=body, headers=client.headers),
    )

    assert get_refusal(response) == (409, "code_expired")


async def test_opposite_moves_and_card_swaps_do_not_deadlock(api, factory, client, fetch_rows):
    classes = [await factory.create_class() for _ in range(2)]
    cards = [await factory.create_member_card(client.device.id, credits=10) for _ in range(2)]
    bookings = [
        await factory.create_booking(
            classes[index % 2].id, client.device, member_card_id=cards[index % 2].id
        )
        for index in range(10)
    ]

    async def restore_to_same_device():
        async with factory.runtime.open_transaction() as session:
            await transfer_records(session, CONTACT["email"], client.device)

    _, *responses = await asyncio.gather(
        restore_to_same_device(),
        *(
            put_booking(
                api,
                client,
                booking,
                sessionId=classes[1 - index % 2].id,
                memberCardId=cards[1 - index % 2].id,
            )
            for index, booking in enumerate(bookings)
        ),
    )

    assert {response.status_code for response in responses} == {200}
    assert await fetch_rows(select(ClassSession.booked_count)) == [5, 5]
    assert await fetch_rows(select(MemberCard.credits_left)) == [5, 5]
