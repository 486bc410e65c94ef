"""The report as a spreadsheet, with one sheet for each of its tables."""

from calendar import day_name
from collections.abc import Iterable, Sequence
from typing import IO

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.back_office.labels import PAYMENT_METHOD_LABELS
from lentur.reports.period import Period
from lentur.reports.service import build_report
from lentur.reports.workbook import CellFormat, Column, Workbook, open_workbook

# Each column with the attribute that fills it.
CLASS_COLUMNS = {
    "class_count": Column("Classes", CellFormat.COUNT, 12),
    "hour_count": Column("Hours", CellFormat.DECIMAL, 12),
    "capacity": Column("Spots", CellFormat.COUNT, 12),
    "booked_count": Column("Booked", CellFormat.COUNT, 12),
    "occupancy": Column("Occupancy", CellFormat.PERCENT, 14),
    "attended_count": Column("Attended", CellFormat.COUNT, 12),
    "no_show_count": Column("No-shows", CellFormat.COUNT, 12),
    "attendance": Column("Attendance", CellFormat.PERCENT, 14),
    "cancelled_count": Column("Cancelled by clients", CellFormat.COUNT, 22),
}
REVENUE_COLUMNS = {
    "booking_amount": Column("Bookings", CellFormat.RUPIAH),
    "card_amount": Column("Cards", CellFormat.RUPIAH),
    "total_amount": Column("Revenue", CellFormat.RUPIAH),
    "refund_amount": Column("Refunds deducted", CellFormat.RUPIAH),
}
CARD_SALES_COLUMNS = {
    "sold_count": Column("Sold", CellFormat.COUNT),
    "studio_amount": Column("At the studio", CellFormat.RUPIAH),
    "store_amount": Column("In the app", CellFormat.RUPIAH),
}
UNSPENT_CREDIT_COLUMNS = {
    "card_count": Column("Cards", CellFormat.COUNT),
    "credit_count": Column("Credits", CellFormat.COUNT),
    "amount": Column("Value", CellFormat.RUPIAH),
}
PACKAGE_COLUMN = Column("Package", width=26)


async def export_report(session: AsyncSession, period: Period, output_file: IO[bytes]) -> None:
    report = await build_report(session, period)
    classes, revenue = report.classes, report.revenue
    starts = [
        (f"{day_name[weekday]} {hour:02}:00", figures)
        for (weekday, hour), figures in classes.by_start.items()
    ]
    methods = [(PAYMENT_METHOD_LABELS[method], row) for method, row in revenue.by_method.items()]
    sales = [(row.package_name, row) for row in report.card_sales]
    unspent_credits = [(row.package_name, row) for row in report.unspent_credits]
    date_column = (
        Column("Month", CellFormat.MONTH) if revenue.is_monthly else Column("Day", CellFormat.DATE)
    )
    async with open_workbook(output_file) as workbook:
        for name, key_column, columns, items in (
            ("Attendance", Column("Studio"), CLASS_COLUMNS, [(period.studio.name, classes.total)]),
            ("By class", Column("Class", width=26), CLASS_COLUMNS, classes.by_title),
            ("By weekday and hour", Column("Starts"), CLASS_COLUMNS, starts),
            ("By trainer", Column("Trainer", width=26), CLASS_COLUMNS, classes.by_trainer),
            ("Revenue", date_column, REVENUE_COLUMNS, revenue.by_date.items()),
            ("Revenue by method", Column("Method"), REVENUE_COLUMNS, methods),
            ("Card sales", PACKAGE_COLUMN, CARD_SALES_COLUMNS, sales),
            ("Unspent credits", PACKAGE_COLUMN, UNSPENT_CREDIT_COLUMNS, unspent_credits),
        ):
            await write_table(workbook, name, key_column, columns, items)


async def write_table(
    workbook: Workbook,
    sheet_name: str,
    key_column: Column,
    column_by_attribute: dict[str, Column],
    items: Iterable[Sequence[object]],
) -> None:
    sheet = workbook.add_sheet(sheet_name, [key_column, *column_by_attribute.values()])
    await sheet.append_rows(
        [key, *(getattr(figures, name) for name in column_by_attribute)] for key, figures in items
    )
