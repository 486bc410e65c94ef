"""Jinja filters. A time is always shown in the zone that the template passes."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from lentur import formatting
from lentur.back_office.labels import (
    CLASS_TYPE_LABELS,
    LANGUAGE_LABELS,
    PAYMENT_METHOD_LABELS,
    ROLE_LABELS,
)
from lentur.clock import get_current_date, get_current_time


def format_amount(amount: int) -> str:
    """A line never breaks between "Rp" and the digits."""
    return formatting.format_rupiah(amount).replace(" ", "\N{NO-BREAK SPACE}")


def convert_to_date(value: date, zone: ZoneInfo | None) -> date:
    if not isinstance(value, datetime):
        return value
    if zone is None:
        raise ValueError("zone is required to format a datetime")
    return value.astimezone(zone).date()


def format_day(value: date, zone: ZoneInfo | None = None) -> str:
    return formatting.format_day(convert_to_date(value, zone))


def format_date(value: date, zone: ZoneInfo | None = None) -> str:
    return formatting.format_date(convert_to_date(value, zone))


def format_clock_time(moment: datetime, zone: ZoneInfo) -> str:
    """Return "07:00", for a page that names the timezone elsewhere."""
    return f"{moment.astimezone(zone):%H:%M}"


def format_datetime(moment: datetime, zone: ZoneInfo) -> str:
    """Return "Mon 11 Jan, 07:00 WITA", with the year unless it is the current one."""
    year = moment.astimezone(zone).year
    if year == get_current_date(zone).year:
        return formatting.format_datetime(moment, zone)
    return f"{format_day(moment, zone)} {year}, {formatting.format_time(moment, zone)}"


def format_zone(zone: ZoneInfo) -> str:
    """Return "WITA"."""
    return f"{get_current_time().astimezone(zone):%Z}"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "1 class" or "2 classes"."""
    return f"{count} {singular if count == 1 else plural or f'{singular}s'}"


FILTERS = {
    "rupiah": format_amount,
    "phone": formatting.format_phone,
    "day": format_day,
    "date": format_date,
    "time": format_clock_time,
    "zoned_time": formatting.format_time,
    "datetime": format_datetime,
    "zone": format_zone,
    "count_of": format_count,
    "role": ROLE_LABELS.__getitem__,
    "language": LANGUAGE_LABELS.__getitem__,
    "class_type": CLASS_TYPE_LABELS.__getitem__,
    "payment_method": PAYMENT_METHOD_LABELS.__getitem__,
}
