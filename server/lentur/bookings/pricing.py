"""The price of a booking. The app applies the same rules; `cases/pricing.json` pins both."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass


@dataclass(frozen=True)
class PricedService:
    service_id: str
    unit_price: int
    qty: int


@dataclass(frozen=True)
class CardCoverage:
    credits_left: int
    covered_class_types: Collection[str]
    included_service_ids: Collection[str]


NO_COVERAGE = CardCoverage(credits_left=0, covered_class_types=(), included_service_ids=())


@dataclass(frozen=True)
class Price:
    credits_used: int
    total: int


def calculate_price(
    *,
    class_type: str,
    class_price: int,
    party_size: int,
    services: Iterable[PricedService],
    coverage: CardCoverage,
) -> Price:
    is_class_covered = class_type in coverage.covered_class_types
    credits_used = min(coverage.credits_left, party_size) if is_class_covered else 0
    services_total = sum(
        service.unit_price * service.qty
        for service in services
        if service.service_id not in coverage.included_service_ids
    )
    return Price(credits_used, class_price * (party_size - credits_used) + services_total)
