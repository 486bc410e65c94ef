from datetime import UTC, date, datetime

import pytest

from lentur.back_office.reports.charts import calculate_grid_step
from lentur.back_office.reports.periods import list_presets
from lentur.bookings.models import BookingStatus
from tests.back_office.browser import get_field_error, get_input_value, get_page_text


async def test_report_opens_with_its_main_figures(owner, history):
    booking = await history.create_booking(party_size=4, status=BookingStatus.CHECKED_IN)
    await history.create_payment(600_000, booking_id=booking.id)

    text = get_page_text(await owner.get("/admin/reports"))

    assert "Revenue Rp 600.000 No refunds Occupancy 40% 4 of 10 spots Attendance 100%" in text


async def test_report_shows_card_sales_and_unspent_credits(owner, history, factory):
    await history.create_store_payment(await factory.create_member_card(None))

    text = get_page_text(await owner.get("/admin/reports"))

    assert "Flex 5 1 sold Rp 650.000" in text
    assert "5 credits, worth Rp 650.000" in text


async def test_period_with_only_a_refund_shows_negative_revenue(owner, history):
    await history.create_payment(-150_000)

    assert "Revenue -Rp 150.000" in get_page_text(await owner.get("/admin/reports"))


async def test_empty_period_says_so(owner, history):
    assert "No classes held in this period" in get_page_text(await owner.get("/admin/reports"))


async def test_report_without_a_studio_leads_to_adding_one(owner):
    assert "Add a studio" in get_page_text(await owner.get("/admin/reports"))


async def test_default_period_ends_on_the_studios_today(owner, history, clock):
    clock.move_to(datetime(2027, 1, 11, 16, 30, tzinfo=UTC))

    assert get_input_value(await owner.get("/admin/reports"), "last_day") == "2027-01-12"


@pytest.mark.parametrize("path", ["/admin/reports", "/admin/reports/export"])
@pytest.mark.parametrize("last_day", ["2026-12-31", "2028-06-01", "9999-12-31", "soon", ""])
async def test_invalid_period_gets_an_error_beside_its_field(owner, history, path, last_day):
    response = await owner.get(path, params={"first_day": "2027-01-01", "last_day": last_day})

    assert get_field_error(response, "last_day")


@pytest.mark.parametrize("path", ["/admin/reports", "/admin/reports/export?content=bookings"])
async def test_front_desk_is_refused(desk, history, path):
    assert (await desk.get(path)).status_code == 403


def test_last_twelve_months_fit_the_limit_in_a_leap_year():
    first_day, last_day = list_presets(date(2028, 12, 31))["Last 12 months"]

    assert (first_day, (last_day - first_day).days + 1) == (date(2028, 1, 1), 366)


@pytest.mark.parametrize(
    ("maximum", "expected_step"), [(0, 1000), (8_000_000, 2_000_000), (8_000_001, 2_500_000)]
)
def test_grid_step_is_the_smallest_round_one(maximum, expected_step):
    assert calculate_grid_step(maximum) == expected_step
