"""Endpoints with which acceptance tests set up and inspect the database.

A POST body holds column values in camelCase; `dev.factory` supplies the rest.
"""

from datetime import datetime

from fastapi import APIRouter

from dev.acceptance.factory import ColumnValues, RowFactory
from dev.databases import delete_all_data
from dev.logins import TEST_PASSWORD
from dev.seed import seed_database
from lentur.auth.models import Account, Role
from lentur.bookings.cancellation import cancel_booking
from lentur.bookings.models import Booking
from lentur.bookings.queries import BOOKINGS
from lentur.bookings.schemas import BookingResponse
from lentur.clock import get_current_time
from lentur.dependencies import AppRuntime, DatabaseSession
from lentur.schedule.announcements import publish_class_change
from lentur.schedule.schemas import ClassSessionResponse
from lentur.schedule.service import get_class, lock_class
from lentur.studios.schemas import ServiceResponse, StudioResponse

router = APIRouter()


@router.post("/reset")
async def reset_database(runtime: AppRuntime) -> None:
    await delete_all_data(runtime)


@router.get("/time")
async def get_time() -> datetime:
    return get_current_time()


@router.get("/database-url")
async def get_database_url(runtime: AppRuntime) -> str:
    return str(runtime.settings.database_url)


@router.post("/sample-data")
async def create_sample_data(session: DatabaseSession) -> None:
    await seed_database(session, past_days=7, future_days=8)


@router.post("/studios")
async def create_studio(values: ColumnValues, factory: RowFactory) -> StudioResponse:
    return StudioResponse.model_validate(await factory.create_studio(**values))


@router.post("/services")
async def create_service(values: ColumnValues, factory: RowFactory) -> ServiceResponse:
    return ServiceResponse.model_validate(await factory.create_service(**values))


@router.post("/accounts")
async def create_account(values: ColumnValues, factory: RowFactory) -> dict[str, str]:
    account = await factory.create_account(Role(values.pop("role", Role.TRAINER)), **values)
    return {
        "id": account.id,
        "name": account.name,
        "email": account.email,
        "password": TEST_PASSWORD,
    }


@router.patch("/accounts/{account_id}")
async def update_account(account_id: str, values: ColumnValues, session: DatabaseSession) -> None:
    account = await session.get_one(Account, account_id)
    for name, value in values.items():
        setattr(account, name, value)


@router.post("/classes")
async def create_class(
    values: ColumnValues, factory: RowFactory, session: DatabaseSession
) -> ClassSessionResponse:
    class_session = await factory.create_class(**values)
    return ClassSessionResponse.model_validate(await get_class(session, class_session.id))


@router.patch("/classes/{class_id}")
async def update_class(class_id: str, values: ColumnValues, session: DatabaseSession) -> None:
    """Set columns without notifying anyone, such as to put a booked class in the past."""
    class_session = await lock_class(session, class_id)
    for name, value in values.items():
        setattr(class_session, name, value)
    publish_class_change(session, class_session)


@router.post("/bookings")
async def create_booking(values: ColumnValues, factory: RowFactory) -> BookingResponse:
    """Book from a new device. The body holds fields of POST /bookings."""
    return BookingResponse.model_validate(await factory.create_booking(**values))


@router.get("/bookings")
async def list_bookings(session: DatabaseSession) -> list[BookingResponse]:
    bookings = await session.scalars(BOOKINGS.order_by(Booking.created_at))
    return [BookingResponse.model_validate(booking) for booking in bookings]


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking_at_desk(booking_id: str, session: DatabaseSession) -> None:
    await cancel_booking(session, booking_id, None)
