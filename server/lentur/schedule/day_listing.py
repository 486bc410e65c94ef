"""The schedule of one day: the most frequent request, answered with one statement."""

from datetime import date

from pydantic import TypeAdapter
from sqlalchemy import Date, DateTime, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lentur.auth.models import Account
from lentur.schedule.models import ClassSession
from lentur.schedule.schemas import ClassSessionResponse
from lentur.studios.models import Studio
from lentur.studios.service import StudioNotFoundError

CLASS_LIST = TypeAdapter(list[ClassSessionResponse])

DAY = bindparam("day", type_=Date)
IS_STUDIO = Studio.id == bindparam("studio_id")
TIMEZONE = select(Studio.timezone).where(IS_STUDIO).scalar_subquery()

CLASSES_OF_DAY = (
    select(
        *ClassSession.__table__.columns,
        ClassSession.spots_left.label("spots_left"),
        Account.name.label("trainer_name"),
    )
    .join(Account, Account.id == ClassSession.trainer_id)
    .where(
        ClassSession.studio_id == bindparam("studio_id"),
        ClassSession.starts_at >= func.timezone(TIMEZONE, cast(DAY, DateTime)),
        ClassSession.starts_at < func.timezone(TIMEZONE, cast(DAY + 1, DateTime)),
    )
    .order_by(ClassSession.starts_at, ClassSession.id)
)
STUDIO_ID = select(Studio.id).where(IS_STUDIO)


async def list_classes_of_day(
    connection: AsyncConnection, studio_id: str, day: date
) -> list[ClassSessionResponse]:
    result = await connection.execute(CLASSES_OF_DAY, {"studio_id": studio_id, "day": day})
    classes = CLASS_LIST.validate_python([row._asdict() for row in result.all()])
    if not classes and await connection.scalar(STUDIO_ID, {"studio_id": studio_id}) is None:
        raise StudioNotFoundError(f"No studio has id {studio_id}")
    return classes
