from wtforms import BooleanField, Form
from wtforms.validators import DataRequired

from lentur.back_office.fields import (
    CheckboxListField,
    CountField,
    LineField,
    RupiahField,
    build_enum_choices,
)
from lentur.back_office.labels import CLASS_TYPE_LABELS

MAX_CREDITS = 500
MAX_VALID_DAYS = 1095


class CardPackageForm(Form):
    name = LineField("Name", max_length=40, render_kw={"placeholder": "Flex 10"})
    credits = CountField(
        "Credits", minimum=1, maximum=MAX_CREDITS, description="One credit admits one person."
    )
    valid_days = CountField(
        "Valid for (days)",
        minimum=1,
        maximum=MAX_VALID_DAYS,
        description="Counted from the payment.",
    )
    price = RupiahField("Price")
    covered_class_types = CheckboxListField(
        "Classes that the credits pay for",
        choices=build_enum_choices(CLASS_TYPE_LABELS),
        validators=[DataRequired("Choose at least one type of class.")],
    )
    included_service_ids = CheckboxListField(
        "Included services", description="Free for the whole party. Tick them for each studio."
    )
    active = BooleanField(
        "On sale",
        default=True,
        description="Cards that were already bought keep their terms, whatever you change here.",
    )
