import pytest

from lentur.bookings.pricing import NO_COVERAGE, CardCoverage, Price, PricedService, calculate_price
from tests.shared_cases import load_cases


def build_coverage(card):
    if card is None:
        return NO_COVERAGE
    return CardCoverage(card["creditsLeft"], card["coveredClassTypes"], card["includedServiceIds"])


@pytest.mark.parametrize("case", load_cases("pricing.json"), ids=lambda case: case["name"])
def test_price_matches_shared_case(case):
    price = calculate_price(
        class_type=case["classType"],
        class_price=case["classPrice"],
        party_size=case["partySize"],
        services=[
            PricedService(line["serviceId"], line["unitPrice"], line["qty"])
            for line in case["services"]
        ],
        coverage=build_coverage(case["card"]),
    )

    assert price == Price(case["expected"]["creditsUsed"], case["expected"]["total"])
