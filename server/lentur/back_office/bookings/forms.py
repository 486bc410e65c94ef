"""The forms with which the desk books, changes a booking and records money."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from wtforms import Field, Form, HiddenField, IntegerField, RadioField, SelectChoice
from wtforms.validators import InputRequired, Optional, Regexp, ValidationError
from wtforms.widgets import HiddenInput

from lentur.back_office.fields import (
    CHOICE_REQUIRED_TEXT,
    CountField,
    EmailField,
    NameField,
    ParagraphField,
    PhoneField,
    RupiahField,
    build_enum_choices,
)
from lentur.back_office.filters import format_count
from lentur.back_office.labels import STUDIO_PAYMENT_METHOD_LABELS
from lentur.bookings.models import ServiceLine
from lentur.bookings.schemas import MAX_SERVICE_COUNT, ServiceRequest
from lentur.cards.models import MemberCard
from lentur.contact import MAX_GUEST_NAME_LENGTH
from lentur.formatting import format_rupiah
from lentur.payments.models import PaymentMethod
from lentur.schedule.models import MAX_PARTY_SIZE
from lentur.studios.models import Service
from lentur.tokens import generate_id

EXTRA_PREFIX = "extra_"
NO_CARD = "none"
IDENTIFIER_PATTERN = r"[0-9a-z-]{1,64}\Z"


class OrderForm(Form):
    party_size = CountField("People", minimum=1, maximum=MAX_PARTY_SIZE, default=1)
    guest_names = ParagraphField(
        "Guest names", max_length=500, is_required=False, description="One name on each line."
    )

    def list_extra_fields(self) -> list[Field]:
        return [field for field in self if field.name.startswith(EXTRA_PREFIX)]

    def list_guest_names(self) -> list[str]:
        return [name for name in self.guest_names.data.splitlines() if name]

    def list_service_requests(self) -> list[ServiceRequest]:
        return [
            ServiceRequest(service_id=field.name.removeprefix(EXTRA_PREFIX), qty=field.data)
            for field in self.list_extra_fields()
            if field.data
        ]

    def build_order_values(self) -> dict[str, Any]:
        """Return the fields that this form gives a `BookingOrder`."""
        return {
            "party_size": self.party_size.data,
            "guest_names": self.list_guest_names(),
            "services": self.list_service_requests(),
        }

    def validate_guest_names(self, field: Field) -> None:
        names = self.list_guest_names()
        if any(len(name) > MAX_GUEST_NAME_LENGTH for name in names):
            raise ValidationError(f"A name can have at most {MAX_GUEST_NAME_LENGTH} characters.")
        if self.party_size.data and len(names) > self.party_size.data:
            raise ValidationError("There are more names than people.")


class DeskBookingForm(OrderForm):
    name = NameField("Name", render_kw={"autocomplete": "off"})
    phone = PhoneField("Phone", render_kw={"autocomplete": "off"})
    email = EmailField(
        "Email",
        is_required=False,
        description="The ticket is sent here.",
        render_kw={"autocomplete": "off"},
    )
    # The view checks it, since the choices depend on the submitted phone and email.
    member_card_id = RadioField(
        "Member card", [Optional(), Regexp(IDENTIFIER_PATTERN)], choices=[], validate_choice=False
    )
    idempotency_key = HiddenField(validators=[Regexp(IDENTIFIER_PATTERN)], default=generate_id)


class PaymentForm(Form):
    amount = RupiahField("Amount", minimum=1)
    method = RadioField(
        "Method",
        choices=build_enum_choices(STUDIO_PAYMENT_METHOD_LABELS),
        coerce=PaymentMethod,
        invalid_choice_message=CHOICE_REQUIRED_TEXT,
        invalid_value_message=CHOICE_REQUIRED_TEXT,
    )
    expected_amount_due = IntegerField(validators=[InputRequired()], widget=HiddenInput())


OrderFormT = TypeVar("OrderFormT", bound=OrderForm)


def validate_extra_quantity(form: OrderForm, field: Field) -> None:
    if not field.data:
        return
    if form.party_size.data and field.data > form.party_size.data:
        raise ValidationError("At most one for each person.")
    if len(form.list_service_requests()) > MAX_SERVICE_COUNT:
        raise ValidationError(f"Choose at most {MAX_SERVICE_COUNT} different extras.")


def add_extra_fields(
    form_class: type[OrderFormT],
    extras_by_service_id: Mapping[str, Service | ServiceLine],
    quantities_by_name: Mapping[str, int],
) -> type[OrderFormT]:
    """Return a subclass of `form_class` with a quantity field for each extra."""
    fields = {
        f"{EXTRA_PREFIX}{service_id}": CountField(
            extra.name,
            minimum=0,
            maximum=MAX_PARTY_SIZE,
            is_required=False,
            default=quantities_by_name.get(extra.name, 0),
            description=f"{format_rupiah(extra.unit_price)} each",
            validators=[validate_extra_quantity],
        )
        for service_id, extra in extras_by_service_id.items()
    }
    return type(form_class.__name__, (form_class,), fields)


def build_card_choices(cards: Sequence[MemberCard]) -> list[SelectChoice]:
    choices = [
        SelectChoice(
            card.id,
            f"{card.name} of {card.owner_name}, {format_count(card.credits_left, 'credit')} left",
        )
        for card in cards
    ]
    return [*choices, SelectChoice(NO_CARD, "No card")]
