import pytest

from lentur.back_office.rupiah import parse_rupiah


@pytest.mark.parametrize(
    "text",
    [
        "150000",
        "150.000",
        "150,000",
        "150 000",
        "Rp 150.000",
        "Rp150.000,-",
        "rp. 150.000",
        "IDR 150,000.00",
        "Rp 150.000,00",
    ],
)
def test_amount_is_read_as_people_type_it(text):
    assert parse_rupiah(text) == 150_000


@pytest.mark.parametrize(
    "text", ["150.00", "1,5", "1.500,000", "150.000,50", "15.0000", "0.150", "150k", "-5", "Rp"]
)
def test_ambiguous_amount_is_not_guessed(text):
    assert parse_rupiah(text) is None
