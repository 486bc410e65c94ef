from io import BytesIO

import pytest
from openpyxl import load_workbook

from lentur.back_office.reports import record_exports
from lentur.bookings.models import BookingStatus, CancelledBy, ServiceLine

RISKY_TEXTS = ["=1+1", "{=A1}", "@SUM(A1)", "https://example.com/a", "007", "<r>Ana</r>"]


async def download_rows(browser, content, sheet_name=None):
    """Return each row as its cells by heading."""
    response = await browser.get("/admin/reports/export", params={"content": content})
    workbook = load_workbook(BytesIO(response.content))
    header, *rows = (workbook[sheet_name] if sheet_name else workbook.active).iter_rows()
    return [dict(zip([cell.value for cell in header], row, strict=True)) for row in rows]


def describe_cell(cell):
    return cell.value, cell.data_type, cell.hyperlink


@pytest.mark.parametrize("name", RISKY_TEXTS)
async def test_clients_name_stays_text(owner, history, name):
    await history.create_booking(name=name)

    [row] = await download_rows(owner, "bookings")

    assert describe_cell(row["Name"]) == (name, "s", None)


async def test_phone_stays_text(owner, history):
    await history.create_booking()

    [row] = await download_rows(owner, "bookings")

    assert describe_cell(row["Phone"]) == ("+6281234567890", "s", None)


async def test_start_is_a_date_in_the_studios_time(owner, history):
    await history.create_booking()

    [row] = await download_rows(owner, "bookings")

    assert row["Starts"].value.isoformat() == "2027-01-04T09:00:00"


async def test_unattended_booking_is_a_no_show_with_its_amount_due(owner, history):
    await history.create_booking(paid_amount=50_000)

    [row] = await download_rows(owner, "bookings")

    assert (row["Status"].value, row["Due"].value) == ("No-show", 100_000)


async def test_paid_cancellation_shows_the_refund_that_is_due(owner, history):
    await history.create_booking(
        paid_amount=150_000, status=BookingStatus.CANCELLED, cancelled_by=CancelledBy.CLIENT
    )

    [row] = await download_rows(owner, "bookings")

    assert (row["Status"].value, row["Due"].value) == ("Cancelled by the client", -150_000)


async def test_booking_lists_its_extras(owner, history, factory):
    mat = await factory.create_service(history.studio.id)
    line = ServiceLine(service_id=mat.id, name="Mat", qty=2, unit_price=20_000, included=False)
    await history.create_booking(party_size=2, services=[line])

    [row] = await download_rows(owner, "bookings")

    assert row["Extras"].value == "Mat × 2"


async def test_erased_contact_details_are_empty_cells(owner, history):
    await history.create_booking(phone=None, email=None)

    [row] = await download_rows(owner, "bookings")

    assert (row["Phone"].value, row["Email"].value) == (None, None)


async def test_export_holds_every_batch(owner, history, monkeypatch):
    monkeypatch.setattr(record_exports, "BATCH_SIZE", 2)
    for _ in range(5):
        await history.create_booking()

    assert len(await download_rows(owner, "bookings")) == 5


async def test_empty_period_exports_only_headings(owner, history):
    assert await download_rows(owner, "payments") == []


async def test_payments_hold_refunds_and_store_purchases(owner, history, factory):
    await history.create_payment(-50_000, taken_at=history.build_time(hour=8))
    await history.create_store_payment(await factory.create_member_card(None))

    rows = await download_rows(owner, "payments")

    assert [
        [row[name].value for name in ("Amount", "Method", "Class or card")] for row in rows
    ] == [
        [-50_000, "Cash", "Deep Stretch"],
        [650_000, "App store", "Flex 5"],
    ]


async def test_report_holds_occupancy_as_a_number(owner, history):
    await history.create_booking(party_size=4)

    [row] = await download_rows(owner, "report", "By class")

    assert (row["Occupancy"].value, row["Occupancy"].number_format) == (0.4, "0%")


async def test_class_title_stays_text_in_the_report(owner, history):
    await history.create_class(title="=1+1")

    [row] = await download_rows(owner, "report", "By class")

    assert describe_cell(row["Class"]) == ("=1+1", "s", None)


async def test_download_is_not_stored_by_caches(owner, history):
    response = await owner.get("/admin/reports/export?content=bookings")

    assert response.headers["cache-control"] == "no-store"
