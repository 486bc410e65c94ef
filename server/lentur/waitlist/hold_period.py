"""How long offered spots are held."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

HOLD_DURATION = timedelta(minutes=30)
QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(6)


def calculate_hold_expiry(offered_at: datetime, starts_at: datetime, zone: ZoneInfo) -> datetime:
    """Count 30 minutes from `offered_at`, skipping 22:00 to 06:00 and stopping at `starts_at`."""
    day = offered_at.astimezone(zone).date()
    morning = datetime.combine(day, QUIET_HOURS_END, zone)
    evening = datetime.combine(day, QUIET_HOURS_START, zone)
    expires_at = min(max(offered_at, morning), evening) + HOLD_DURATION
    if expires_at > evening:
        expires_at = morning + timedelta(days=1) + (expires_at - evening)
    return min(expires_at, starts_at)
