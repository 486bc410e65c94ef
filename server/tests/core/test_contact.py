import pytest
from pydantic import TypeAdapter, ValidationError

from lentur.contact import Email, GuestName, Name, Phone
from tests.shared_cases import load_cases

CASES = load_cases("contact.json")


def normalize_or_none(field_type, text):
    try:
        return TypeAdapter(field_type).validate_python(text)
    except ValidationError:
        return None


@pytest.mark.parametrize("case", CASES["phones"], ids=repr)
def test_phone_matches_shared_case(case):
    assert normalize_or_none(Phone, case["input"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["names"], ids=repr)
def test_name_matches_shared_case(case):
    assert normalize_or_none(Name, case["input"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["guestNames"], ids=repr)
def test_guest_name_matches_shared_case(case):
    assert normalize_or_none(GuestName, case["input"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["emails"], ids=repr)
def test_email_matches_shared_case(case):
    assert normalize_or_none(Email, case["input"]) == case["expected"]
