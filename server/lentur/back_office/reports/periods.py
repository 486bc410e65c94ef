"""Choosing the days of a report."""

from datetime import date, timedelta
from typing import Self

from fastapi import Request
from starlette.datastructures import QueryParams
from wtforms import Form

from lentur.back_office.fields import DayField
from lentur.clock import get_current_date
from lentur.reports.period import MAX_PERIOD_DAY_COUNT, InvalidPeriodError, Period
from lentur.studios.models import Studio

DEFAULT_PRESET = "Last 30 days"


def list_presets(today: date) -> dict[str, tuple[date, date]]:
    month_start = today.replace(day=1)
    previous_month_end = month_start - timedelta(days=1)
    next_month_start = (month_start + timedelta(days=31)).replace(day=1)
    return {
        "Last 7 days": (today - timedelta(days=6), today),
        DEFAULT_PRESET: (today - timedelta(days=29), today),
        "This month": (month_start, today),
        "Last month": (previous_month_end.replace(day=1), previous_month_end),
        "Last 12 months": (next_month_start.replace(year=next_month_start.year - 1), today),
    }


class PeriodForm(Form):
    first_day = DayField("From")
    last_day = DayField("To")

    @classmethod
    def from_query(cls, request: Request, studio: Studio) -> Self:
        first_day, last_day = list_presets(get_current_date(studio.zone))[DEFAULT_PRESET]
        defaults = {"first_day": str(first_day), "last_day": str(last_day)}
        return cls(QueryParams({**defaults, **request.query_params}))

    def build_period(self, studio: Studio) -> Period | None:
        """Return None, with the reason in the form's errors, if the days are not valid."""
        if not self.validate():
            return None
        try:
            return Period(studio, self.first_day.data, self.last_day.data)
        except InvalidPeriodError:
            self.last_day.errors = [
                f"Choose a day on or after the first, for at most {MAX_PERIOD_DAY_COUNT} days."
            ]
            return None
