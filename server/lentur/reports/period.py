"""The studio and days that a report covers."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func

from lentur.clock import get_day_end, get_day_start
from lentur.errors import InvalidRequestError
from lentur.studios.models import Studio

MAX_PERIOD_DAY_COUNT = 366


class InvalidPeriodError(InvalidRequestError):
    code = "invalid_period"


@dataclass(frozen=True)
class Period:
    """Both days are inclusive, in the studio's timezone."""

    studio: Studio
    first_day: date
    last_day: date

    def __post_init__(self) -> None:
        if not 1 <= self.day_count <= MAX_PERIOD_DAY_COUNT:
            raise InvalidPeriodError(
                f"A period has 1 to {MAX_PERIOD_DAY_COUNT} days, not {self.day_count}"
            )

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def build_condition(self, column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return and_(
            column >= get_day_start(self.first_day, self.studio.zone),
            column < get_day_end(self.last_day, self.studio.zone),
        )

    def convert_to_local(self, column: SQLColumnExpression[datetime]) -> ColumnElement[datetime]:
        """Return `column` as the studio's wall-clock time, without a timezone."""
        return func.timezone(self.studio.timezone, column)
