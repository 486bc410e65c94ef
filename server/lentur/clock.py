"""Current time and calendar-date arithmetic. Queries take times from here, never from SQL."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(zone: ZoneInfo) -> date:
    return datetime.now(zone).date()


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone)


def get_day_end(day: date, zone: ZoneInfo) -> datetime:
    """Return the exclusive end of `day`, which is the start of the next day."""
    return get_day_start(day + timedelta(days=1), zone)
