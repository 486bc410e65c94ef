from datetime import date, datetime, timedelta

import pytest

from dev.factory import CONTACT
from lentur.bookings.models import Booking, BookingStatus
from lentur.payments.models import Payment, PaymentMethod
from lentur.reports.period import Period
from lentur.reports.service import build_report
from lentur.schedule.models import ClassSession

FIRST_DAY, LAST_DAY = date(2027, 1, 4), date(2027, 1, 11)


class History:
    """Writes past records of one studio. The default time is Monday 4 January 2027, 09:00."""

    def __init__(self, factory, studio, trainer):
        self.factory = factory
        self.studio = studio
        self.trainer = trainer

    def build_time(self, day=4, hour=9, minute=0):
        return datetime(2027, 1, day, hour, minute, tzinfo=self.studio.zone)

    async def create_class(self, **values):
        defaults = {
            "studio_id": self.studio.id,
            "trainer_id": self.trainer.id,
            "starts_at": self.build_time(),
        }
        return await self.factory.create_class(**defaults | values)

    async def create_booking(self, class_session=None, **values):
        class_session = class_session or await self.create_class()
        defaults = {
            **CONTACT,
            "session_id": class_session.id,
            "party_size": 1,
            "guest_names": [],
            "class_price": 150_000,
            "credits_used": 0,
            "total": 150_000,
            "status": BookingStatus.CONFIRMED,
            "created_at": class_session.starts_at - timedelta(days=1),
        }
        booking = Booking(**defaults | values)
        async with self.factory.runtime.open_transaction() as session:
            session.add(booking)
            if booking.status is not BookingStatus.CANCELLED:
                row = await session.get_one(ClassSession, class_session.id)
                row.booked_count += booking.party_size
        return booking

    async def create_payment(self, amount, **values):
        defaults = {
            "studio_id": self.studio.id,
            "method": PaymentMethod.CASH,
            "taken_at": self.build_time(),
        }
        if not {"booking_id", "member_card_id"} & values.keys():
            defaults["booking_id"] = (await self.create_booking()).id
        return await self.factory.save_row(Payment(amount=amount, **defaults | values))

    async def create_store_payment(self, card):
        return await self.create_payment(
            card.price, member_card_id=card.id, studio_id=None, method=PaymentMethod.APP_STORE
        )

    async def build_report(self, first_day=FIRST_DAY, last_day=LAST_DAY):
        async with self.factory.runtime.session_factory() as session:
            return await build_report(session, Period(self.studio, first_day, last_day))


@pytest.fixture
async def history(factory):
    return History(factory, await factory.create_studio(), await factory.create_account())
