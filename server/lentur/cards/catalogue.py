"""Card packages, and the names of the services that they include."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards.errors import CardProductNotFoundError
from lentur.cards.models import CardProduct, CardTerms
from lentur.cards.schemas import IncludedService
from lentur.studios.models import Service, Studio

PRODUCTS = select(CardProduct).order_by(
    CardProduct.active.desc(), CardProduct.covered_class_types, CardProduct.price, CardProduct.id
)


@dataclass(frozen=True)
class OfferedService:
    id: str
    name: str
    studio_name: str


async def list_products(session: AsyncSession) -> Sequence[CardProduct]:
    return (await session.scalars(PRODUCTS)).all()


async def list_active_products(session: AsyncSession) -> Sequence[CardProduct]:
    return (await session.scalars(PRODUCTS.where(CardProduct.active))).all()


async def get_product(session: AsyncSession, product_id: str) -> CardProduct:
    product = await session.get(CardProduct, product_id)
    if product is None:
        raise CardProductNotFoundError(f"No card package has id {product_id}")
    return product


async def list_offered_services(session: AsyncSession) -> list[OfferedService]:
    rows = await session.execute(
        select(Service.id, Service.name, Studio.name)
        .join(Studio)
        .where(Service.active, Studio.active)
        .order_by(Service.name, Studio.name)
    )
    return [OfferedService(*row) for row in rows]


def describe_included_services(
    terms: CardTerms, offered_services: Sequence[OfferedService]
) -> list[IncludedService]:
    """Name each included service once, although every studio has its own row for it."""
    services_by_name = defaultdict(list)
    for service in offered_services:
        services_by_name[service.name].append(service)

    descriptions = []
    for name, services in services_by_name.items():
        studio_names = [
            service.studio_name for service in services if service.id in terms.included_service_ids
        ]
        if studio_names:
            only_at = studio_names if len(studio_names) < len(services) else []
            descriptions.append(IncludedService(name=name, only_at=only_at))
    return descriptions
