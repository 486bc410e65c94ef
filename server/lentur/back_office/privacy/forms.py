from wtforms import BooleanField, Form
from wtforms.validators import InputRequired, ValidationError

from lentur.back_office.fields import EmailField, PhoneField


class ContactSearchForm(Form):
    phone = PhoneField("Phone", is_required=False)
    email = EmailField("Email", is_required=False)

    def validate_phone(self, field: PhoneField) -> None:
        if field.data is None and self.email.data is None and not self.email.process_errors:
            raise ValidationError("Enter a phone number, an email address or both.")


class ErasureForm(Form):
    is_confirmed = BooleanField(
        "I understand that this cannot be undone",
        validators=[InputRequired("Tick the box to erase this client's data.")],
    )
