from wtforms import BooleanField, Form, HiddenField, RadioField
from wtforms.validators import InputRequired, NoneOf, Regexp

from lentur.auth.models import Account
from lentur.back_office.card_packages.forms import MAX_CREDITS
from lentur.back_office.fields import (
    CountField,
    DayField,
    EmailField,
    LineField,
    NameField,
    PhoneField,
    RupiahField,
    build_enum_choices,
    build_row_choices,
)
from lentur.back_office.labels import STUDIO_PAYMENT_METHOD_LABELS
from lentur.back_office.studio_selection import StudioSelection
from lentur.cards.desk import DeskTransaction
from lentur.contact import Contact
from lentur.payments.models import PaymentMethod
from lentur.tokens import generate_id


class OwnerFields(Form):
    owner_name = NameField("Name")
    owner_phone = PhoneField("Phone")
    owner_email = EmailField(
        "Email", description="Whoever can read this mailbox can bring the card to their phone."
    )

    def build_contact(self) -> Contact:
        return Contact(
            name=self.owner_name.data, phone=self.owner_phone.data, email=self.owner_email.data
        )


class PaymentForm(Form):
    method = RadioField(
        "Payment method",
        choices=build_enum_choices(STUDIO_PAYMENT_METHOD_LABELS),
        coerce=PaymentMethod,
        validators=[InputRequired("Choose a payment method.")],
    )
    studio_id = RadioField("Studio", validators=[InputRequired("Choose a studio.")])

    def set_studios(self, selection: StudioSelection) -> None:
        self.studio_id.choices = build_row_choices(selection.studios)
        if self.studio_id.data is None and selection.current is not None:
            self.studio_id.data = selection.current.id

    def build_transaction(self, admin: Account) -> DeskTransaction:
        return DeskTransaction(self.method.data, self.studio_id.data, admin)


class SaleForm(OwnerFields, PaymentForm):
    product_id = RadioField("Package", validators=[InputRequired("Choose a package.")])
    # New for each blank form, so that submitting the same form again sells nothing more.
    idempotency_key = HiddenField(default=generate_id, validators=[Regexp(r"[0-9a-f]{24}\Z")])


class OwnerForm(OwnerFields):
    remove_from_device = BooleanField(
        "Take the card off the phone that has it now",
        description="Tick this if the wrong person may have it. The owner then restores it.",
    )


class ReasonForm(Form):
    note = LineField("Reason", max_length=200, description="Kept in the ledger. Only staff see it.")


class BalanceChangeForm(ReasonForm):
    """Carries the balance that its page showed, so that a repeated submission is refused."""

    shown_balance = HiddenField(validators=[Regexp(r"[0-9]{1,9}\Z")])

    def get_shown_balance(self) -> int:
        return int(str(self.shown_balance.data))

    def show_balance(self, credits_left: int) -> None:
        self.shown_balance.data = str(credits_left)


class CreditsForm(BalanceChangeForm):
    credit_change = CountField(
        "Credits to add",
        minimum=-MAX_CREDITS,
        maximum=MAX_CREDITS,
        description="Use a minus sign to remove credits, such as -2.",
        validators=[NoneOf([0], "Enter a number other than 0.")],
    )


class ExpiryForm(ReasonForm):
    last_valid_day = DayField("Last valid day", description="It ends at midnight, Jakarta time.")


class RefundForm(BalanceChangeForm, PaymentForm):
    amount = RupiahField("Amount to pay back")
