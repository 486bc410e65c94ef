from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.errors import NotFoundError
from lentur.studios.models import Service, Studio

ACTIVE_SERVICES = (
    select(Service)
    .where(Service.studio_id == bindparam("studio_id"), Service.active)
    .order_by(Service.name)
)


class StudioNotFoundError(NotFoundError):
    code = "studio_not_found"


async def list_active_studios(session: AsyncSession) -> Sequence[Studio]:
    return (await session.scalars(select(Studio).where(Studio.active).order_by(Studio.name))).all()


async def get_studio(session: AsyncSession, studio_id: str) -> Studio:
    studio = await session.get(Studio, studio_id)
    if studio is None:
        raise StudioNotFoundError(f"No studio has id {studio_id}")
    return studio


async def list_active_services(session: AsyncSession, studio_id: str) -> Sequence[Service]:
    return (await session.scalars(ACTIVE_SERVICES, {"studio_id": studio_id})).all()
