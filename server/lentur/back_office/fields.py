"""Form fields that parse what people type, and show it unchanged after an error."""

import re
from collections.abc import Callable, Iterable, Mapping
from datetime import date
from enum import StrEnum
from typing import Any, ClassVar, Protocol, TypedDict, TypeVar, Unpack

from markupsafe import Markup
from pydantic import TypeAdapter
from wtforms import Field, SelectChoice, SelectMultipleField, widgets
from wtforms.form import BaseForm
from wtforms.validators import StopValidation

from lentur import contact
from lentur.back_office.rupiah import parse_rupiah
from lentur.formatting import format_phone, format_rupiah
from lentur.schemas import MAX_AMOUNT, CalendarDate

EnumT = TypeVar("EnumT", bound=StrEnum)

CHOICE_REQUIRED_TEXT = "Choose one of the options."
CALENDAR_DATE = TypeAdapter[date](CalendarDate)


class FieldOptions(TypedDict, total=False):
    description: str
    default: object
    render_kw: dict[str, Any]
    validators: list[Callable[[Any, Any], object]]


class ParsedField(Field):
    """`data` is the result of `parse_text`, or `empty_value` if an optional field is blank."""

    widget: Callable[..., Markup] = widgets.TextInput()
    input_attributes: ClassVar[dict[str, str]] = {}
    empty_value: ClassVar[object] = None
    max_length = contact.MAX_RAW_INPUT_LENGTH

    def __init__(
        self, label: str, *, is_required: bool = True, **options: Unpack[FieldOptions]
    ) -> None:
        super().__init__(label, **options)
        self.flags.required = is_required
        self.flags.optional = not is_required
        self.render_kw = self.input_attributes | (self.render_kw or {})

    def clean_input(self, text: str) -> str:
        return contact.clean_text(text)

    def parse_text(self, text: str) -> object:
        """Raise ValueError, with a message for the user, if `text` is not valid."""
        return text

    def format_data(self) -> str:
        return str(self.data)

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = self.empty_value
        text = self.clean_input(valuelist[0]) if valuelist else ""
        if len(text) > self.max_length:
            raise ValueError(f"Use at most {self.max_length} characters.")
        if text:
            self.data = self.parse_text(text)
        elif self.flags.required:
            raise ValueError("Fill in this field.")

    def pre_validate(self, form: BaseForm) -> None:
        if self.process_errors:
            raise StopValidation

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self.format_data()


class LineField(ParsedField):
    empty_value = ""

    def __init__(
        self,
        label: str,
        *,
        max_length: int = 80,
        is_required: bool = True,
        **options: Unpack[FieldOptions],
    ) -> None:
        super().__init__(label, is_required=is_required, **options)
        self.max_length = max_length

    def parse_text(self, text: str) -> str:
        if contact.has_control_character(text.replace("\n", "")):
            raise ValueError("Remove the special characters, or type the text again.")
        return text


class ParagraphField(LineField):
    widget: Callable[..., Markup] = widgets.TextArea()

    def clean_input(self, text: str) -> str:
        return "\n".join(contact.clean_text(line) for line in text.splitlines()).strip()


class NameField(ParsedField):
    def parse_text(self, text: str) -> str:
        try:
            return contact.normalize_name(text)
        except ValueError as error:
            raise ValueError("Enter a name of 2–60 characters.") from error


class PhoneField(ParsedField):
    widget = widgets.TelInput()

    def parse_text(self, text: str) -> str:
        phone = contact.parse_phone(text)
        if phone is None:
            raise ValueError("Enter a phone number such as 0812-3456-7890 or +61 412 345 678.")
        return phone

    def format_data(self) -> str:
        return format_phone(self.data)


class EmailField(ParsedField):
    widget = widgets.EmailInput()

    def parse_text(self, text: str) -> str:
        try:
            return contact.normalize_email(text)
        except ValueError as error:
            raise ValueError("Enter an email address such as name@example.com.") from error


class CountField(ParsedField):
    widget = widgets.NumberInput()

    def __init__(
        self,
        label: str,
        *,
        minimum: int,
        maximum: int,
        is_required: bool = True,
        **options: Unpack[FieldOptions],
    ) -> None:
        super().__init__(label, is_required=is_required, **options)
        self.flags.min = self.minimum = minimum
        self.flags.max = self.maximum = maximum

    def parse_text(self, text: str) -> int:
        if not re.fullmatch(r"[+-]?[0-9]+", text) or not self.minimum <= int(text) <= self.maximum:
            raise ValueError(f"Enter a whole number from {self.minimum} to {self.maximum}.")
        return int(text)


class RupiahField(ParsedField):
    input_attributes: ClassVar = {"inputmode": "numeric", "autocomplete": "off"}

    def __init__(
        self,
        label: str,
        *,
        minimum: int = 0,
        is_required: bool = True,
        **options: Unpack[FieldOptions],
    ) -> None:
        super().__init__(label, is_required=is_required, **options)
        self.minimum = minimum

    def parse_text(self, text: str) -> int:
        amount = parse_rupiah(text)
        if amount is None:
            raise ValueError("Write the full amount in whole rupiah, such as 150.000.")
        if not self.minimum <= amount <= MAX_AMOUNT:
            lowest, highest = format_rupiah(self.minimum), format_rupiah(MAX_AMOUNT)
            raise ValueError(f"Enter an amount from {lowest} to {highest}.")
        return amount

    def format_data(self) -> str:
        return format_rupiah(self.data)


class DayField(ParsedField):
    widget = widgets.DateInput()

    def parse_text(self, text: str) -> date:
        try:
            return CALENDAR_DATE.validate_python(date.fromisoformat(text))
        except ValueError as error:
            raise ValueError("Choose a date between the years 2000 and 2099.") from error


class CheckboxListField(SelectMultipleField):
    option_widget = widgets.CheckboxInput()


class NamedRow(Protocol):
    @property
    def id(self) -> str: ...

    @property
    def name(self) -> str: ...


def build_row_choices(rows: Iterable[NamedRow]) -> list[SelectChoice]:
    return [SelectChoice(row.id, row.name) for row in rows]


def build_enum_choices(labels: Mapping[EnumT, str]) -> list[SelectChoice]:
    return [SelectChoice(member.value, label) for member, label in labels.items()]
