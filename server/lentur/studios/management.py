"""Creating and changing studios and services. `timetable.protection` guards their classes."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.errors import DomainError, NotFoundError
from lentur.studios.models import Service, Studio


class ServiceNotFoundError(NotFoundError):
    code = "service_not_found"


class DuplicateNameError(DomainError):
    code = "duplicate_name"


@dataclass(frozen=True)
class StudioDetails:
    name: str
    timezone: str
    phone: str
    address: str


async def list_studios(session: AsyncSession) -> Sequence[Studio]:
    return (await session.scalars(select(Studio).order_by(Studio.active.desc(), Studio.name))).all()


async def require_unused_studio_name(
    session: AsyncSession, name: str, studio_id: str | None = None
) -> None:
    has_name = func.lower(Studio.name) == func.lower(name)
    if await session.scalar(select(Studio.id).where(has_name, Studio.id != studio_id)):
        raise DuplicateNameError("Another studio has this name")


async def create_studio(session: AsyncSession, details: StudioDetails) -> Studio:
    await require_unused_studio_name(session, details.name)
    studio = Studio(**asdict(details))
    session.add(studio)
    await session.flush()
    return studio


async def set_studio_details(session: AsyncSession, studio: Studio, details: StudioDetails) -> None:
    await require_unused_studio_name(session, details.name, studio.id)
    studio.name = details.name
    studio.timezone = details.timezone
    studio.phone = details.phone
    studio.address = details.address


def activate_studio(studio: Studio) -> None:
    studio.active = True


async def list_services(session: AsyncSession, studio_id: str) -> Sequence[Service]:
    statement = select(Service).where(Service.studio_id == studio_id)
    return (await session.scalars(statement.order_by(Service.active.desc(), Service.name))).all()


async def get_service(session: AsyncSession, service_id: str) -> Service:
    service = await session.get(Service, service_id)
    if service is None:
        raise ServiceNotFoundError(f"No service has id {service_id}")
    return service


async def save_service(
    session: AsyncSession, service: Service, *, name: str, unit_price: int
) -> None:
    """Insert or update `service`. Bookings keep the name and price that they were made with."""
    duplicate_id = await session.scalar(
        select(Service.id).where(
            Service.studio_id == service.studio_id,
            func.lower(Service.name) == func.lower(name),
            Service.id != service.id,
        )
    )
    if duplicate_id is not None:
        raise DuplicateNameError(f"Service {duplicate_id} of the same studio has this name")
    service.name = name
    service.unit_price = unit_price
    session.add(service)


def set_service_active(service: Service, is_active: bool) -> None:
    service.active = is_active
