"""Normalization and validation of names, phone numbers and emails.

The app applies the same rules; `cases/contact.json` pins both.
"""

import re
import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from lentur.schemas import ApiModel

DEFAULT_PHONE_REGION = "ID"
MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 60
MAX_GUEST_NAME_LENGTH = 40
MAX_RAW_INPUT_LENGTH = 320

# Zero-width spaces and direction marks, which come along with pasted text.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
PHONE_SEPARATORS = re.compile(r"[\s()./\-\u2010-\u2015]")
PHONE_DIGITS = re.compile(r"\+?[0-9]+")


def clean_text(text: str) -> str:
    """Drop invisible characters, collapse white space and compose accents."""
    return unicodedata.normalize("NFC", " ".join(INVISIBLE_CHARACTERS.sub("", text).split()))


def has_control_character(text: str) -> bool:
    return any(unicodedata.category(character) in ("Cc", "Cs") for character in text)


def normalize_name(text: str) -> str:
    name = clean_text(text)
    if not MIN_NAME_LENGTH <= len(name) <= MAX_NAME_LENGTH or has_control_character(name):
        raise PydanticCustomError("invalid_name", "Name must be 2–60 characters")
    return name


def normalize_guest_name(text: str) -> str:
    name = clean_text(text)
    if len(name) > MAX_GUEST_NAME_LENGTH or has_control_character(name):
        raise PydanticCustomError("invalid_guest_name", "Guest name must be at most 40 characters")
    return name


def parse_phone(text: str) -> str | None:
    """Return the E.164 form of `text`, or None if it is not a valid phone number."""
    digits = PHONE_SEPARATORS.sub("", clean_text(text))
    if not PHONE_DIGITS.fullmatch(digits):
        return None
    # Without the plus sign, 62811811234 would parse as a landline in area 0628.
    if digits.startswith("628"):
        digits = f"+{digits}"
    try:
        number = phonenumbers.parse(digits, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_phone(text: str) -> str:
    phone = parse_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "Invalid phone")
    return phone


def normalize_email(text: str) -> str:
    try:
        email = validate_email(clean_text(text), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "Invalid email") from error
    return email.normalized.lower()


RawInput = Annotated[str, StringConstraints(max_length=MAX_RAW_INPUT_LENGTH)]
Name = Annotated[RawInput, AfterValidator(normalize_name)]
GuestName = Annotated[RawInput, AfterValidator(normalize_guest_name)]
Phone = Annotated[RawInput, AfterValidator(normalize_phone)]
Email = Annotated[RawInput, AfterValidator(normalize_email)]


class Contact(ApiModel):
    name: Name
    phone: Phone
    email: Email
