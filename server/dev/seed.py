"""Inserts the sample data. Ids derive from names and dates, so a second run adds only new days."""

from datetime import date, datetime, timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev import sample_data
from dev.logins import FRONT_DESK_EMAIL, OWNER_EMAIL, TEST_PASSWORD_HASH
from dev.sample_data import SampleStudio, WeeklySlot
from lentur.auth.models import Account, Role
from lentur.bookings.models import Booking, BookingStatus, ServiceLine
from lentur.cards.models import CardProduct
from lentur.checkins.models import CheckInResult, Scan
from lentur.clock import get_current_date, get_current_time
from lentur.payments.models import STUDIO_PAYMENT_METHODS, Payment
from lentur.schedule.models import ClassSession
from lentur.studios.models import Service, Studio
from lentur.tokens import generate_id, hash_token

ATTENDANCE_RATE = 0.9
MAT_RENTAL_RATE = 0.4
# Demand for a class falls to zero this many days ahead.
BOOKING_HORIZON_DAYS = 10


def derive_id(*parts: object) -> str:
    return hash_token(repr(parts))[:24]


async def seed_database(session: AsyncSession, past_days: int = 14, future_days: int = 28) -> None:
    if await session.get(Studio, derive_id(sample_data.STUDIOS[0].name)) is None:
        await seed_catalogue(session)
    existing_class_ids = set(await session.scalars(select(ClassSession.id)))
    for sample_studio in sample_data.STUDIOS:
        studio = await session.get_one(Studio, derive_id(sample_studio.name))
        today = get_current_date(studio.zone)
        days = [today + timedelta(days=offset) for offset in range(-past_days, future_days + 1)]
        classes = [
            build_class(studio, slot, day)
            for day in days
            for slot in sample_studio.slots
            if day.weekday() in slot.weekdays
        ]
        await seed_classes(session, [row for row in classes if row.id not in existing_class_ids])


async def seed_catalogue(session: AsyncSession) -> None:
    session.add(build_account(Role.OWNER, "Wulan Sari", OWNER_EMAIL))
    session.add(build_account(Role.FRONT_DESK, "Komang Adi", FRONT_DESK_EMAIL))
    for sample_studio in sample_data.STUDIOS:
        await seed_studio(session, sample_studio)
    for name, credit_count, class_type, services, valid_days, price in sample_data.CARD_PACKAGES:
        product = CardProduct(
            id=derive_id(name),
            name=name,
            credits=credit_count,
            covered_class_types=[class_type],
            included_service_ids=[
                derive_id(derive_id(studio.name), service_name)
                for studio in sample_data.STUDIOS
                for service_name in services
            ],
            valid_days=valid_days,
            price=price,
        )
        session.add(product)


async def seed_studio(session: AsyncSession, sample: SampleStudio) -> None:
    studio = Studio(
        id=derive_id(sample.name),
        name=sample.name,
        timezone=sample.timezone,
        phone=sample.phone,
        address=sample.address,
    )
    for trainer_name in {slot.trainer_name for slot in sample.slots}:
        email = f"{trainer_name.split()[0].lower()}@example.com"
        trainer = build_account(Role.TRAINER, trainer_name, email)
        trainer.studios = [studio]
        session.add(trainer)
    await session.flush()
    session.add_all(
        Service(id=derive_id(studio.id, name), studio_id=studio.id, name=name, unit_price=price)
        for name, price in sample_data.SERVICE_PRICES.items()
    )


def build_account(role: Role, name: str, email: str) -> Account:
    return Account(
        id=derive_id(name), role=role, name=name, email=email, password_hash=TEST_PASSWORD_HASH
    )


def build_class(studio: Studio, slot: WeeklySlot, day: date) -> ClassSession:
    return ClassSession(
        id=derive_id(studio.id, day, slot.start_time),
        studio_id=studio.id,
        trainer_id=derive_id(slot.trainer_name),
        starts_at=datetime.combine(day, slot.start_time, studio.zone),
        booked_count=0,
        **vars(slot.class_format),
    )


async def seed_classes(session: AsyncSession, classes: list[ClassSession]) -> None:
    bookings = [booking for class_session in classes for booking in build_bookings(class_session)]
    session.add_all([*classes, *bookings])
    await session.flush()
    for booking in bookings:
        if booking.status is BookingStatus.CHECKED_IN:
            session.add_all([build_scan(booking), build_payment(booking)])


def build_bookings(class_session: ClassSession) -> list[Booking]:
    random = Random(class_session.id)
    days_ahead = max((class_session.starts_at - get_current_time()).days, 0)
    demand = random.uniform(0.35, 1.05) * max(1 - days_ahead / BOOKING_HORIZON_DAYS, 0)
    target_count = min(round(class_session.capacity * demand), class_session.capacity)
    bookings = []
    for name in random.sample(sample_data.CLIENT_NAMES, target_count):
        party_size = min(
            random.choice((1, 1, 1, 2, 2, 3)), target_count - class_session.booked_count
        )
        if party_size > 0:
            class_session.booked_count += party_size
            bookings.append(build_booking(class_session, name, party_size, random))
    return bookings


def build_booking(
    class_session: ClassSession, name: str, party_size: int, random: Random
) -> Booking:
    client_index = sample_data.CLIENT_NAMES.index(name)
    booking = Booking(
        id=generate_id(),
        class_session=class_session,
        name=name,
        phone=f"+6281255501{client_index:02}",
        email=f"{name.split()[-1].lower()}@example.com",
        party_size=party_size,
        guest_names=[],
        class_price=class_session.price,
        credits_used=0,
        total=class_session.price * party_size,
        created_at=min(class_session.starts_at, get_current_time())
        - timedelta(minutes=random.randint(30, 4000)),
    )
    if random.random() < MAT_RENTAL_RATE:
        mat = ServiceLine(
            service_id=derive_id(class_session.studio_id, "Mat"),
            name="Mat",
            qty=party_size,
            unit_price=sample_data.SERVICE_PRICES["Mat"],
            included=False,
        )
        booking.services = [mat]
        booking.total += mat.qty * mat.unit_price
    if class_session.starts_at < get_current_time() and random.random() < ATTENDANCE_RATE:
        booking.status = BookingStatus.CHECKED_IN
        booking.checked_in_at = class_session.starts_at - timedelta(minutes=random.randint(1, 20))
        booking.checked_in_by_id = class_session.trainer_id
        booking.paid_amount = booking.total
    return booking


def build_scan(booking: Booking) -> Scan:
    return Scan(
        account_id=booking.checked_in_by_id,
        booking_id=booking.id,
        result=CheckInResult.CHECKED_IN,
        checked_in_at=booking.checked_in_at,
    )


def build_payment(booking: Booking) -> Payment:
    return Payment(
        booking_id=booking.id,
        studio_id=booking.class_session.studio_id,
        taken_by_id=booking.checked_in_by_id,
        amount=booking.paid_amount,
        method=Random(booking.name).choice(STUDIO_PAYMENT_METHODS),
        taken_at=booking.checked_in_at,
    )
