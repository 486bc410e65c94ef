"""The forms of the schedule."""

import re
from calendar import day_abbr, day_name
from collections.abc import Sequence
from dataclasses import fields
from datetime import time

from wtforms import BooleanField, Form, RadioField, SelectChoice, SelectField, widgets
from wtforms.validators import InputRequired

from lentur.auth.models import Account
from lentur.back_office.fields import (
    CheckboxListField,
    CountField,
    DayField,
    LineField,
    ParagraphField,
    ParsedField,
    RupiahField,
    build_enum_choices,
    build_row_choices,
)
from lentur.back_office.labels import CLASS_TYPE_LABELS
from lentur.schedule.models import (
    MAX_CAPACITY,
    MAX_PRIVATE_CAPACITY,
    ClassSession,
    ClassType,
    SeriesRule,
)
from lentur.timetable.drafts import MAX_DURATION_MIN, MIN_DURATION_MIN, ClassDraft
from lentur.timetable.locking import Scope

CLOCK_TIME = re.compile(r"([01]?[0-9]|2[0-3])[:.]([0-5][0-9])(:00)?")
MAX_CLIENT_COUNT = 1_000_000


class ClockTimeField(ParsedField):
    widget = widgets.TimeInput()

    def parse_text(self, text: str) -> time:
        match = CLOCK_TIME.fullmatch(text)
        if match is None:
            raise ValueError("Enter a time such as 07:00 or 17:30.")
        return time(int(match[1]), int(match[2]))

    def format_data(self) -> str:
        return f"{self.data:%H:%M}"


class ChangeForm(Form):
    """The buttons of the confirmation page submit these fields."""

    confirmed_client_count = CountField("", minimum=0, maximum=MAX_CLIENT_COUNT, is_required=False)
    is_going_back = BooleanField()


class TrainerForm(Form):
    trainer_id = SelectField("Trainer", [InputRequired("Choose a trainer.")])

    def set_trainers(self, trainers: Sequence[Account]) -> None:
        """A prompt comes first, unless there is nothing to choose between."""
        prompt = [SelectChoice("", "Choose a trainer")] if len(trainers) != 1 else []
        self.trainer_id.choices = [*prompt, *build_row_choices(trainers)]


class ClassForm(TrainerForm):
    title = LineField("Title", max_length=60, render_kw={"placeholder": "Deep Stretch"})
    type = RadioField(
        "Type",
        choices=build_enum_choices(CLASS_TYPE_LABELS),
        coerce=ClassType,
        default=ClassType.GROUP,
    )
    description = ParagraphField(
        "Description", max_length=600, is_required=False, description="Clients read it in the app."
    )
    day = DayField("Date")
    start_time = ClockTimeField("Start time")
    duration_min = CountField(
        "Minutes", minimum=MIN_DURATION_MIN, maximum=MAX_DURATION_MIN, default=60
    )
    capacity = CountField(
        "Spots",
        minimum=1,
        maximum=MAX_CAPACITY,
        description=f"Up to {MAX_CAPACITY}, or {MAX_PRIVATE_CAPACITY} in a private class.",
    )
    price = RupiahField("Price per person", render_kw={"placeholder": "Rp 150.000"})

    def build_draft(self) -> ClassDraft:
        return ClassDraft(**{field.name: self[field.name].data for field in fields(ClassDraft)})


class NewClassForm(ClassForm):
    is_weekly = BooleanField("Repeat every week")
    weekdays = CheckboxListField(
        "Days",
        choices=[SelectChoice(str(index), name) for index, name in enumerate(day_abbr)],
        coerce=int,
        description="With no day ticked, the class repeats on the weekday of its date.",
    )
    last_day = DayField(
        "Last day",
        is_required=False,
        description="Without one, classes are always on the schedule 8 weeks ahead.",
    )


class EditClassForm(ClassForm, ChangeForm):
    scope = RadioField(
        "Apply to",
        coerce=Scope,
        default=Scope.CLASS,
        description="Later classes take only what you change here.",
    )


class SubstituteForm(TrainerForm, ChangeForm):
    pass


class ClosureForm(ChangeForm):
    first_day = DayField("First closed day")
    last_day = DayField("Last closed day", is_required=False, description="Empty for one day.")
    reason = LineField(
        "Reason",
        max_length=60,
        description="Only your team sees it.",
        render_kw={"placeholder": "Nyepi"},
    )


def build_scope_labels(
    class_session: ClassSession, rules: Sequence[SeriesRule]
) -> dict[Scope, str]:
    """Return the scopes that differ for `class_session`, whose series has `rules`."""
    labels = {Scope.CLASS: "This class only"}
    for rule in rules:
        if rule.id == class_session.rule_id and len(rules) > 1:
            labels[Scope.WEEKDAY] = f"This and later {day_name[rule.next_day.weekday()]}s"
    if rules:
        labels[Scope.SERIES] = "This and all later classes"
    return labels
