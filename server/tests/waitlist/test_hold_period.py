from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from lentur.waitlist.hold_period import calculate_hold_expiry

ZONE = ZoneInfo("Asia/Makassar")


def parse_local_time(day_and_time):
    return datetime.fromisoformat(f"2027-01-{day_and_time}").replace(tzinfo=ZONE)


@pytest.mark.parametrize(
    ("offered_at", "starts_at", "expected"),
    [
        pytest.param("11 10:00", "13 09:00", "11 10:30", id="daytime"),
        pytest.param("11 21:30", "13 09:00", "11 22:00", id="ends as quiet hours begin"),
        pytest.param("11 21:50", "13 09:00", "12 06:20", id="spans quiet hours"),
        pytest.param("11 23:00", "13 09:00", "12 06:30", id="before midnight"),
        pytest.param("12 03:00", "13 09:00", "12 06:30", id="after midnight"),
        pytest.param("11 08:50", "11 09:00", "11 09:00", id="stops at the start"),
    ],
)
def test_hold_expiry(offered_at, starts_at, expected):
    expiry = calculate_hold_expiry(parse_local_time(offered_at), parse_local_time(starts_at), ZONE)

    assert expiry == parse_local_time(expected)
