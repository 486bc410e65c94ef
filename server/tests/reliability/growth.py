"""Adds a row to every list that the scenario's users can open."""

from sqlalchemy import update

from dev.factory import CONTACT, Factory
from lentur.auth.models import Account, Role
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import lock_booking
from lentur.notifications.models import DeliveryStatus, Notification
from lentur.payments.models import PaymentMethod
from lentur.studios.models import Studio
from tests.reliability.scenario import create_chat, create_classes, create_closure, create_scenario


async def add_rows(app, api, scenario):
    runtime, values, device = app.state.runtime, scenario.values, scenario.client.device
    factory = Factory(runtime)
    # Another studio, with its own staff, clients, chat and deletion request.
    other_scenario = await create_scenario(app)
    async with runtime.open_transaction() as session:
        studio = await session.get_one(Studio, values["studio_id"])
        other_studio = await session.get_one(Studio, other_scenario.values["studio_id"])
        trainer = await session.get_one(Account, values["trainer_id"])
    admin = await factory.create_account(Role.FRONT_DESK)

    await create_classes(factory, studio, trainer, device)
    await create_classes(factory, studio, await factory.create_account(studios=[studio]), device)
    await create_chat(runtime, studio, admin, device)
    await create_chat(runtime, other_studio, admin, device)
    await create_closure(factory, studio)
    await factory.create_booking(values["class_id"], device, member_card_id=values["card_id"])
    await factory.create_booking(values["class_id"])
    await api.post(
        "/waitlist",
        json={"sessionId": values["class_id"], "partySize": 6, **CONTACT},
        headers=other_scenario.client.headers,
    )
    async with runtime.open_transaction() as session:
        booking = await lock_booking(session, values["booking_id"])
        await record_payment(
            session,
            booking,
            amount=1000,
            method=PaymentMethod.QRIS,
            taken_by=admin,
            expected_amount_due=booking.amount_due,
        )
        await session.execute(update(Notification).values(status=DeliveryStatus.FAILED))
